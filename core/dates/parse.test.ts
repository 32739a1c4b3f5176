import fc from 'fast-check';
import { adMonthName, adMonthShortName, bsMonthName, weekdayName, weekdayShortName } from './names';
import { lunarMonthName } from '../almanac/panchanga/names';
import { toDevanagariDigits } from '../text/digits';
import { isDateProblem, parseDate } from './parse';
import { adDate, bsDate } from './types';

const seeded = { seed: 2083, numRuns: 500 };

test.each([
  '2078-01-18',
  '२०७८/१/१८',
  '2078.01.18',
  '२०७८।०१।१८',
  ' 2078 - 1 - 18 ',
  '2078–01–18',
  "'2078-01-18",
  '\u200e2078/\u200e01/\u200e18',
  '20780118',
  '18012078',
  '18/1/2078',
  '1/18/2078 0:00',
  '2078-01-18T10:30:00',
  '18 Baisakh 2078',
  '18-BAISHAKH-2078',
  '18Baisakh2078',
  'Saturday, the 18th of Vaiśākha, 2078 B.S.',
  'Baishakh 18, 2078BS',
  '2078 Baisakh 18 gate, Sanibar',
  '२०७८ साल बैशाख १८ गते',
  'वि.सं. २०७८ वैशाख १८, शनिवार',
  'मिति: बि. सं. २०७८/०१/१८',
  'मितिः २०७८।०१।१८ गते १०:३० बजे',
  '०७८/१/१८',
  '18 Baisakh 078',
  '२०७८ सालको वैशाख १८ गतेका दिन',
  'संवत् २०७८ वैशाख १८',
  'इति सम्वत् २०७८ साल वैशाख १८ गते रोज ७ शुभम्।',
])('reads %s as BS', (text) => expect(parseDate(text, 'BS')).toEqual(bsDate(2078, 1, 18)));

test.each([
  'July 1st, 2021',
  'July 1, 2021 at 10:30 AM',
  'ईस्वी संवत् २०२१ जुलाई १',
  'Thu 01-Jul-2021 9:05 PM',
  '2021-07-01T00:00:00.000Z',
  '2021-07-01T23:10+05:45',
  '1 July 2021 A.D.',
  'सन् २०२१ जुलाई १',
  '१ जुलाई. २०२१ ई.सं.',
])('reads %s as AD', (text) => expect(parseDate(text, 'AD')).toEqual(adDate(2021, 7, 1)));

test.each([
  [2, 'Jeth Jeshtha Jyeshtha Jesth जेष्ठ'],
  [3, 'Ashadh Ashad Aashar Ashar Asaar अषाढ असार'],
  [4, 'Saun Sawan Shravan Srawan Shraawan श्रावन'],
  [5, 'Bhadau Bhadrapada भाद्र'],
  [6, 'Asoj Ashoj Aswin Aashwin Ashvin अशोज'],
  [7, 'Kattik Katik Karthik कार्तीक'],
  [8, 'Mansir Mangshir Marga Mangseer मङ्सिर मंसीर मंग्सिर'],
  [9, 'Push Pus Paush Pausha Poos पूस पुष'],
  [11, 'Fagun Phagun Phalgun फाल्गुण'],
  [12, 'Chait Chaitra चैत्र'],
])('knows the spellings of month %i', (month, spellings) => {
  for (const name of spellings.split(' '))
    expect([name, parseDate(`5 ${name} 2080`, 'BS')]).toEqual([name, bsDate(2080, month, 5)]);
});

test('reads every month and weekday name that the app writes', () => {
  const lists = [
    ['BS', bsMonthName],
    ['BS', lunarMonthName],
    ['AD', adMonthName],
    ['AD', adMonthShortName],
  ] as const;
  for (const language of ['ne', 'en'])
    for (const [era, name] of lists)
      for (let month = 1; month <= 12; month++)
        for (const weekday of [weekdayName, weekdayShortName]) {
          const text = `${weekday(month % 7)[language]}, 9 ${name(month)[language]} 2030`;
          expect([text, parseDate(text, era)]).toEqual([text, { era, year: 2030, month, day: 9 }]);
        }
});

test.each([
  ['01/02/2078', 'ambiguous-order'],
  ['01022078', 'ambiguous-order'],
  ['78/1/18', 'short-year'],
  ['18/1/207', 'short-year'],
  ['1/2/078', 'ambiguous-order'],
  ['नेपाल संवत् २०७८/१/१८', 'unreadable'],
  ['18 Baisakh 78', 'short-year'],
  ['2078-13-01', 'no-such-month'],
  ['18 May 2021', 'other-era'],
  ['2021-05-18 AD', 'other-era'],
  ['5 Ash 2080', 'unreadable'],
  ['Baisakh 2078', 'unreadable'],
  ['18 Baisakh Jestha 2078', 'unreadable'],
  ['2078-01-18 to 2078-01-20', 'unreadable'],
  ['2078-01-18T18:15Z', 'unreadable'],
  ['44317', 'unreadable'],
  ['', 'unreadable'],
])('refuses %s as %s', (text, kind) => expect(parseDate(text, 'BS')).toMatchObject({ kind }));

test('follows a stated order, even into a month that does not exist', () => {
  expect(parseDate('01/02/2078', 'BS', 'day-first')).toEqual(bsDate(2078, 2, 1));
  expect(parseDate('01/02/2078', 'BS', 'month-first')).toEqual(bsDate(2078, 1, 2));
  expect(parseDate('2078/01/02', 'BS', 'day-first')).toEqual(bsDate(2078, 1, 2));
  expect(parseDate('18/01/2078', 'BS', 'month-first')).toEqual({ kind: 'no-such-month', month: 18 });
});

test('without an order, a date in any layout is read rightly or called ambiguous', () => {
  const number = (min, max) => fc.integer({ min, max });
  const separators = fc.constantFrom('-', '/', '.', ' ', '।', ' / ', '_', ', ');
  fc.assert(
    fc.property(
      number(1970, 2100),
      number(1, 12),
      number(1, 32),
      separators,
      number(0, 2),
      fc.boolean(),
      (y, m, d, by, layout, nepali) => {
        const text = [
          [y, m, d],
          [d, m, y],
          [m, d, y],
        ][layout].join(by);
        const ambiguous = layout > 0 && d <= 12 && d !== m;
        expect(parseDate(nepali ? toDevanagariDigits(text) : text, 'BS')).toEqual(
          ambiguous ? { kind: 'ambiguous-order' } : bsDate(y, m, d),
        );
      },
    ),
    seeded,
  );
});

test('any text gives a whole date or a problem', () => {
  const pieces = fc.constantFrom(
    '2078',
    '1',
    '१८',
    '-',
    '/',
    ' ',
    'Magh',
    'may',
    'BS',
    'गते',
    ':',
    'T',
    'constructor',
  );
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces })), (text) => {
      const parsed = parseDate(text, 'BS');
      if (isDateProblem(parsed)) return typeof parsed.kind === 'string';
      return [parsed.year, parsed.month, parsed.day].every(Number.isInteger) && parsed.month <= 12;
    }),
    seeded,
  );
});
