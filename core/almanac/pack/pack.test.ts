import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { BUNDLED_PACK } from '@/almanac/bundled';
import { decodeIntegers, decodeMoments, encodeIntegers, encodeMoments } from '../columns/column';
import { PackError } from './format';
import { STORED_SERIES } from '../panchanga/year-columns';
import { openPack } from './open';
import { validatePack } from './schema';

const text = readFileSync(BUNDLED_PACK, 'utf8');

function changed(change) {
  const pack = JSON.parse(text);
  change(pack);
  return pack;
}

function refusal(open, json) {
  try {
    open(json);
  } catch (error) {
    if (error instanceof PackError) return `${error.problem}: ${error.message}`;
    throw error;
  }
}

test('columns give back what went in', () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), (values) => {
      const moments = values.map((minutes) => minutes * 60_000);
      expect(decodeIntegers(encodeIntegers(values))).toEqual(values);
      expect([...decodeMoments(encodeMoments(moments, 120_000), 120_000)]).toEqual(moments);
    }),
    { seed: 2083 },
  );
  expect(encodeIntegers([0, 1, -1, 15, 16, -511])).toBe('ACDegB/f');
});

test('the bundled pack is valid, and says how far each year can be trusted', () => {
  const { calendar, status } = validatePack(JSON.parse(text));
  expect([calendar.firstYear, calendar.lastYear]).toEqual([1970, 2130]);
  expect([1991, 2062, 2074, 2075, 2083, 2084].map((year) => Object.values(status(year)).join(' '))).toEqual([
    'disputed calculated surya-siddhanta',
    'disputed calculated surya-siddhanta',
    'published calculated surya-siddhanta',
    'published checked surya-siddhanta',
    'published checked surya-siddhanta',
    'provisional provisional surya-siddhanta',
  ]);
  expect(() => status(2131)).toThrow('covers BS 1970-01-01 to 2130-12-30');
});

test("opening and converting read no column, and a day's panchanga reads only its own year", () => {
  const read = new Set();
  const watch = (year) =>
    new Proxy(year, {
      get(target, field) {
        if (!['year', 'months', 'status'].includes(field)) read.add(target.year);
        return target[field];
      },
    });
  const { calendar, panchanga } = openPack(changed((pack) => (pack.years = pack.years.map(watch))));
  const day = calendar.dayOfIso('2083-01-01');
  expect(read.size).toBe(0);
  expect(panchanga.at('tithi', panchanga.sunrise(day)).number).toBe(27);
  expect([...read]).toEqual([2083]);
});

test('fields that the app does not know are ignored', () => {
  const later = changed((pack) => {
    for (const part of [
      pack,
      pack.years[113],
      pack.years[113].status,
      pack.festivals,
      pack.holidays,
      pack.muhurats,
    ])
      part.comets = [{ name: 'Halley' }];
  });
  expect(validatePack(later).entry(20_825)).toEqual(openPack(JSON.parse(text)).entry(20_825));
});

test.each([openPack, validatePack])('%p refuses a newer format, and what is no pack', (open) => {
  expect(refusal(open, { format: 2, years: 'elsewhere' })).toBe(
    'newer-format: The pack has format 2; this app reads format 1.',
  );
  for (const json of [null, 'pack', [], {}, { format: '1' }, { format: 1 }, { format: 1, years: [] }])
    expect(refusal(open, json)).toMatch(/^bad-schema/);
});

test.each([
  ['version is missing or malformed', (pack) => (pack.version = 1.5)],
  ['years.3.months is missing or malformed', ({ years }) => (years[3].months = '22322210101')],
  ['years.3.yoga is missing or malformed', ({ years }) => delete years[3].yoga],
  [
    'years.3.status.approval.reference is missing',
    ({ years }) => (years[3].status.approval = { authority: 'A', date: '2082-01-01' }),
  ],
  ['BS 1973: the year is missing', ({ years }) => years.splice(3, 1)],
  ['BS 1973: A column cannot hold "é"', ({ years }) => (years[3].yoga += 'é')],
  ['BS 1973: A column ends inside a number', ({ years }) => (years[3].yoga += 'g')],
  [
    'BS 1973: karana does not cover the year',
    ({ years }) => (years[3].karana = years[3].karana.slice(0, -10)),
  ],
  ['BS 1973: sunset lacks an evening', ({ years }) => (years[3].sunset = years[3].sunset.slice(0, -1))],
  [
    'BS 1973: nakshatra does not continue the year before',
    ({ years }) => (years[3].nakshatra = years[3].nakshatra.replace(/^\d+/, (first) => (first % 27) + 1)),
  ],
  [
    'BS 1973: lunarMonth has a month out of turn',
    ({ years }) => (years[3].lunarMonth = years[3].lunarMonth.replace(',5,', ',5a,')),
  ],
])('validation says: %s', (message, damage) => {
  expect(refusal(validatePack, changed(damage))).toContain(`bad-schema: The pack is damaged. ${message}`);
});

test('one wrong character among the times of any series is caught', () => {
  const column = fc.constantFrom(...STORED_SERIES, 'lunarMonth');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5 }), column, fc.nat(), (index, name, place) => {
      const damaged = changed(({ years }) => {
        const [labels, times] = years[index][name].split(':');
        const at = place % times.length;
        years[index][name] =
          `${labels}:${times.slice(0, at)}${times[at] === 'K' ? 'M' : 'K'}${times.slice(at + 1)}`;
      });
      expect(refusal(validatePack, damaged)).toMatch(/^bad-schema/);
    }),
    { seed: 2083, numRuns: 60 },
  );
});
