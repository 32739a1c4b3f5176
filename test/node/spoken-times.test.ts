import fc from 'fast-check';
import { HOUR_CYCLES } from '@/core/dates/clock';
import { parseTime } from '@/core/dates/parse-time';
import { instantAt, NEPAL_ZONE } from '@/core/dates/zone';
import { openPackFile } from '@/almanac/bundled';
import { createFormatter } from '@/lib/i18n/formatter';

const { calendar } = openPackFile();
const today = calendar.dayOfIso('2083-09-25');
const speaking = (language, more) =>
  createFormatter({
    language,
    numerals: language === 'ne' ? 'devanagari' : 'latin',
    zone: NEPAL_ZONE,
    calendar,
    today,
    ...more,
  });
const en = speaking('en');
const ne = speaking('ne');
const at = (hour, minute, daysOn = 0) =>
  instantAt({ day: today + daysOn, minute: hour * 60 + minute }, NEPAL_ZONE);

test.each([
  [0, 0, '12:00 am', 'राति १२:००'],
  [3, 59, '3:59 am', 'राति ३:५९'],
  [4, 0, '4:00 am', 'बिहान ४:००'],
  [12, 0, '12:00 pm', 'दिउँसो १२:००'],
  [17, 24, '5:24 pm', 'साँझ ५:२४'],
  [20, 0, '8:00 pm', 'राति ८:००'],
])('%i:%i is said as %s', (hour, minute, ...said) => {
  expect([en, ne].map((f) => f.clock(hour * 60 + minute))).toEqual(said);
});

test.each([
  [at(7, 2), at(11, 13), '7:02 – 11:13 am', 'बिहान ७:०२ – ११:१३'],
  [at(10, 54), at(12, 13), '10:54 am – 12:13 pm', 'बिहान १०:५४ – दिउँसो १२:१३'],
  [at(23, 0), at(1, 5, 1), '11:00 pm – 26 Poush, 1:05 am', 'राति ११:०० – २६ पुस, बिहान १:०५'],
  [at(3, 44, 1), at(6, 43, 1), '26 Poush, 3:44 – 6:43 am', '२६ पुस, बिहान ३:४४ – ६:४३'],
])('a range names each period and date once (%#)', (start, end, ...said) => {
  expect([en, ne].map((f) => f.timeRange({ start, end }, today))).toEqual(said);
});

test('an end is tomorrow only when seen from today', () => {
  expect(en.until(at(5, 30, 1), today)).toBe('until 5:30 am tomorrow');
  expect(ne.until(at(5, 30, 1), today)).toBe('भोलि बिहान ५:३० बजेसम्म');
  expect(ne.until(at(1, 29, 1), today)).toBe('भोलि बिहान १:२९ बजेसम्म');
  expect(en.until(at(5, 30, 2), today + 1)).toBe('until 27 Poush, 5:30 am');
  expect(en.until(at(9, 8, 1), today + 1)).toBe('until 9:08 am');
  expect(speaking('en', { today: undefined, hourCycle: '24' }).until(at(5, 30, 1), today)).toBe(
    'until 26 Poush, 05:30',
  );
});

test('every time that the app says is read back as itself', () => {
  for (const language of ['en', 'ne'])
    for (const hourCycle of HOUR_CYCLES) {
      const f = speaking(language, { hourCycle });
      const minutes = [...Array(1440).keys()];
      for (const say of [f.clock, f.clockOnDate])
        expect(minutes.map((minute) => parseTime(say(minute), hourCycle))).toEqual(minutes);
    }
});

test.each([
  [
    17 * 60 + 24,
    [
      '5:24PM',
      '5.24 p.m.',
      '524p',
      '1724',
      ' १७ः२४ ',
      'बेलुका ५:२४ बजे',
      'साँझ ५ बजेर २४ मिनेट',
      '5 24 in the evening',
    ],
  ],
  [5 * 60 + 30, ['05:30', 'बिहान साढे ५ बजे', 'bihana 5:30 baje']],
  [11 * 60 + 45, ['बिहान पौने १२', 'दिउँसो ११:४५']],
  [12 * 60 + 45, ['दिउँसो पौने १']],
  ['needs-period', ['5:30', '12', 'साढे ७']],
  ['unreadable', ['', '24:00', '5:60', '5:3', '17:00 am', 'साँझ १', '5:30 or 6', '2083-09-25']],
])('typed times give %s', (expected, texts) => {
  expect(texts.map((text) => parseTime(text, '12'))).toEqual(texts.map(() => expected));
});

test('whatever is typed gives a minute of the day or a reason', () => {
  const piece = fc.constantFrom(...'0125९:. ', 'pm', 'राति', 'पौने', 'साढे', 'बजे');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 6 }), fc.constantFrom(...HOUR_CYCLES), (pieces, hourCycle) => {
      const read = parseTime(pieces.join(''), hourCycle);
      return typeof read === 'string' || (Number.isInteger(read) && read >= 0 && read < 1440);
    }),
    { seed: 2083, numRuns: 2000 },
  );
});
