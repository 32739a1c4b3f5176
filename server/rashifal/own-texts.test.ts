import fc from 'fast-check';
import { rashiName } from '@/core/almanac/panchanga/names';
import { BUNDLED_ALMANAC } from './almanac';
import { readOwnTexts } from './own-texts';

const ROW = { period: 'daily', date: '2083-09-23', sign: '1', nepali: 'शुभ', english: 'Good' };
const read = (...rows) =>
  readOwnTexts(
    rows.map((row, index) => ({ line: index + 2, values: { ...ROW, ...row } })),
    BUNDLED_ALMANAC.calendar,
  );
const slots = (...rows) => [...read(...rows).texts.keys()];

test.each([
  '१ २ ३ ४ ५ ६ ७ ८ ९ १० ११ १२',
  'मेष बृष मिथुन कर्क सिंह कन्या तुला बृश्चिक धनु मकर कुंभ मीन',
  'mesh Brish mithun karkat Singha Kanya TULA Brischik dhanu makar kumbha Meen',
  'Aries Taurus Gemini Cancer Leo Virgo Libra Scorpio Sagittarius Capricorn Aquarius Pisces',
])('the signs may be written as %s', (names) => {
  const signs = names.split(' ');
  expect(slots(...signs.map((sign) => ({ sign })))).toEqual(
    signs.map((_, index) => `2083-09-23 ${rashiName(index + 1).en}`),
  );
});

test.each([
  ['दैनिक', '२३ पुस २०८३', '2083-09-23'],
  ['Monthly', '2083/9', '2083-09'],
  ['monthly', 'Poush 2083', '2083-09'],
  ['मासिक', '२०८३ पुस', '2083-09'],
  ['monthly', '2083-09-01', '2083-09'],
  ['yearly', '२०८३', '2083'],
])('%s %s is %s', (period, date, key) => {
  expect(slots({ period, date })).toEqual([`${key} Mesha`]);
});

test.each([
  [{ period: 'weekly' }, 'The period "weekly"'],
  [{ sign: '13' }, 'The sign "13"'],
  [{ sign: '' }, 'The sign ""'],
  [{ date: '2083-09' }, 'The date is "2083-09"'],
  [{ date: '01/02/2083' }, 'Either number could be the month'],
  [{ period: 'monthly', date: 'Sep-83' }, 'The date is "Sep-83"'],
  [{ sign: '2', english: 'a'.repeat(10_001) }, 'at most 10000 characters'],
  [{}, '2083-09-23 Mesha is already on line 2'],
])('fault %# is named, and the good row kept', (row, cause) => {
  const { texts, faults } = read({}, row);
  expect([texts.size, faults]).toEqual([1, [expect.stringMatching(new RegExp(`^Line 3: .*${cause}`))]]);
});

test('any row is either taken or named as a fault', () => {
  const cell = (...usual) =>
    fc.oneof(
      fc.constantFrom(...usual),
      fc.string({ unit: 'grapheme' }),
      fc.stringMatching(/^20\d\d(-\d\d?){0,2}$/),
    );
  fc.assert(
    fc.property(
      fc.record({ period: cell('daily', 'monthly', 'yearly'), date: cell('2083-09-23'), sign: cell('3') }),
      (row) => {
        const { texts, faults } = read(row);
        return texts.size + faults.length === 1;
      },
    ),
    { seed: 2083, numRuns: 1000 },
  );
});
