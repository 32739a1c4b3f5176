import { openPackFile } from '@/almanac/bundled';
import { isoMonth } from '@/core/dates/iso';
import { packClock, packInstant } from '@/core/dates/zone';
import printedDays from '../fixtures/almanac/printed-days.json';
import printedTithis from '../fixtures/almanac/printed-tithis.json';

// What published patros print; docs/almanac.md credits them and explains each disagreement. "-" is a gap in them.
const { calendar, panchanga, entry, status } = openPackFile();

const printed = Object.entries(printedDays).map(([date, line]) => {
  const [sunrise, sunset, tithiNumber, tithiEnd, nakshatraNumber, nakshatraEnd, yogaNumber, karana] =
    line.split(' ');
  return {
    date,
    day: calendar.dayOfIso(date),
    sunrise,
    sunset,
    tithiNumber,
    tithiEnd,
    nakshatraNumber,
    nakshatraEnd,
    yogaNumber,
    karana,
  };
});

function minutesOff(field, ours) {
  return printed
    .filter((row) => row[field] !== '-')
    .map((row) => {
      const [hour, minute] = row[field].split(':').map(Number);
      return {
        date: row.date,
        off: Math.abs(ours(row.day) - packInstant(row.day, hour * 60 + minute)) / 60_000,
      };
    });
}

test('each printed month starts on the printed AD date', () => {
  for (const [month, { starts }] of Object.entries(printedTithis))
    expect(entry(calendar.dayOfIso(`${month}-01`)).adDate).toBe(starts);
});

test('the tithi at sunrise is the printed one on all but two of 2,164 days', () => {
  const days = Object.entries(printedTithis).flatMap(([month, { tithis }]) =>
    tithis
      .split(' ')
      .flatMap((tithi, index) =>
        tithi === '-'
          ? []
          : [{ tithi: Number(tithi), ours: entry(calendar.dayOfIso(`${month}-01`) + index) }],
      ),
  );
  expect(days).toHaveLength(2164);
  expect(days.filter(({ tithi, ours }) => tithi !== ours.tithiNumber).map(({ ours }) => ours.bsDate)).toEqual(
    ['2077-10-25', '2081-07-09'],
  );
});

test.each([
  ['tithiNumber', []],
  ['nakshatraNumber', []],
  ['yogaNumber', ['2083-01-12', '2083-01-25', '2083-05-23']],
  ['karana', ['2083-11-10']],
])('%s differs from the 2083 patro only on %j', (field, dates) => {
  expect(
    printed.filter((row) => row[field] !== String(entry(row.day)[field])).map(({ date }) => date),
  ).toEqual(dates);
});

test.each([
  ['tithiEnd', 168, { date: '2083-03-15', off: 4 }],
  ['nakshatraEnd', 167, { date: '2083-09-06', off: 2 }],
])('%s is within a minute of all %i printed times but one', (field, count, exception) => {
  const errors = minutesOff(field, (day) => entry(day)[field]);
  expect(errors).toHaveLength(count);
  expect(errors.filter(({ off }) => off > 1)).toEqual([exception]);
});

test.each(['sunrise', 'sunset'])('%s is within two minutes of every printed one', (event) => {
  const errors = minutesOff(event, panchanga[event]);
  expect(errors).toHaveLength(126);
  expect(errors.filter(({ off }) => off > 2)).toEqual([]);
});

test('published months start on the day of their sankranti, but for eleven that lie on the boundary', () => {
  const misses = [];
  for (let year = calendar.firstYear; year <= calendar.lastYear; year++) {
    for (let month = 1; status(year).months === 'published' && month <= 12; month++) {
      const { firstDay } = calendar.month(year, month);
      const { number, start } = panchanga.at('sunSign', panchanga.sunrise(firstDay + 10));
      let { day } = packClock(start);
      if (month === 4 && start < panchanga.sunrise(day)) day--;
      if (month === 10 && start >= panchanga.sunset(day)) day++;
      if (day !== firstDay || number !== month) misses.push(isoMonth(year, month));
    }
  }
  expect(misses.join(' ')).toBe(
    '2008-12 2014-03 2018-09 2024-04 2029-05 2035-02 2035-10 2046-11 2051-04 2066-12 2073-11',
  );
});
