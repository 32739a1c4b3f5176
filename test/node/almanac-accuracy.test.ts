import { openPackFile } from '@/almanac/bundled';
import { packClock, packInstant } from '@/core/dates/zone';
import printedDays from '../fixtures/almanac/published-days.json';
import printedTithis from '../fixtures/almanac/published-tithis.json';

// The README beside the fixtures lists each disagreement. "-" is a gap in what was published.
const { calendar, panchanga, entry, status } = openPackFile();

const printed = Object.entries(printedDays).map(([date, line]) => {
  const [sunrise, sunset, tithiNumber, tithiEnd, nakshatraNumber, nakshatraEnd, yogaNumber, karana] =
    line.split(' ');
  return {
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
      return Math.abs(ours(row.day) - packInstant(row.day, hour * 60 + minute)) / 60_000;
    });
}

const share = (items, holds) => items.filter(holds).length / items.length;

test('each printed month starts on the printed AD date', () => {
  for (const [month, { starts }] of Object.entries(printedTithis))
    expect(entry(calendar.dayOfIso(`${month}-01`)).adDate).toBe(starts);
});

test('the tithi at sunrise is the published one on at least 99.8% of days', () => {
  const days = Object.entries(printedTithis).flatMap(([month, { tithis }]) =>
    tithis
      .split(' ')
      .flatMap((tithi, index) =>
        tithi === '-'
          ? []
          : [{ tithi: Number(tithi), ours: entry(calendar.dayOfIso(`${month}-01`) + index) }],
      ),
  );
  expect(share(days, ({ tithi, ours }) => tithi === ours.tithiNumber)).toBeGreaterThanOrEqual(0.998);
});

test.each([
  ['tithiNumber', 0.99],
  ['nakshatraNumber', 0.99],
  ['yogaNumber', 0.98],
  ['karana', 0.99],
])('%s agrees with the 2083 patro on a share of days of at least %d', (field, floor) => {
  expect(share(printed, (row) => row[field] === String(entry(row.day)[field]))).toBeGreaterThanOrEqual(floor);
});

test.each(['tithiEnd', 'nakshatraEnd'])(
  '%s is within a minute of 99%% of published times, and five of all',
  (field) => {
    const errors = minutesOff(field, (day) => entry(day)[field]);
    expect(share(errors, (minutes) => minutes <= 1)).toBeGreaterThanOrEqual(0.99);
    expect(Math.max(...errors)).toBeLessThanOrEqual(5);
  },
);

test.each(['sunrise', 'sunset'])('%s is within two minutes of every published one', (event) => {
  expect(share(minutesOff(event, panchanga[event]), (minutes) => minutes <= 2)).toBe(1);
});

test('at least 98.5% of published months start on the day of their sankranti', () => {
  const agreements = [];
  for (let year = calendar.firstYear; year <= calendar.lastYear; year++) {
    for (let month = 1; status(year).months === 'published' && month <= 12; month++) {
      const { firstDay } = calendar.month(year, month);
      const { number, start } = panchanga.at('sunSign', panchanga.sunrise(firstDay + 10));
      let { day } = packClock(start);
      if (month === 4 && start < panchanga.sunrise(day)) day--;
      if (month === 10 && start >= panchanga.sunset(day)) day++;
      agreements.push(day === firstDay && number === month);
    }
  }
  expect(share(agreements, Boolean)).toBeGreaterThanOrEqual(0.985);
});
