import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isoDate } from '@/core/dates/iso';
import { packInstant } from '@/core/dates/zone';
import { openFestivals, openHolidays } from '@/core/almanac/festivals/open';
import { checkFestivals, checkHolidays } from '@/core/almanac/festivals/check';
import { encodeIntegers } from '@/core/almanac/columns/column';
import { openPackFile, SOURCES } from '../bundled';
import { buildFestivals } from './build';

const base = openPackFile();
const { calendar } = base;
const iso = ({ day }) => day && isoDate(calendar.toBs(day));

/** Builds from our tables with an editor's rows added. */
function buildWith(rows) {
  const sources = mkdtempSync(join(tmpdir(), 'festivals-'));
  try {
    cpSync(SOURCES, sources, { recursive: true });
    for (const [table, text] of Object.entries(rows)) appendFileSync(join(sources, table), `${text}\n`);
    return buildFestivals({ ...base, sources });
  } finally {
    rmSync(sources, { recursive: true });
  }
}

test('a published date replaces the rule’s, and takes its followers and its holiday along', () => {
  const byRule = base.festivals.next('teej', calendar.year(2084).firstDay).day;
  const moved = iso({ day: byRule + 1 });
  const built = buildWith({ 'festivals/published.csv': `${moved},teej,09:30,patro` });
  const year = openFestivals(built.festivals, base).inYear(2084);
  const daysOf = (id) => year.filter(({ festival }) => festival.id === id);
  expect(daysOf('teej')).toMatchObject([{ day: byRule + 1, sait: packInstant(byRule + 1, 570) }]);
  expect(daysOf('dar-khane-din')).toMatchObject([{ day: byRule }]);
  expect(
    iso(
      openHolidays(built.holidays, base)
        .inYear(2084)
        .find(({ id }) => id === 'teej'),
    ),
  ).toBe(moved);
});

test('a new notice replaces the year’s expected holidays', () => {
  const built = buildWith({
    'holidays/notices.csv': '2084,Home Ministry,गृह मन्त्रालय',
    'holidays/days.csv': '2084,dashain,2084-06-20,2084-06-21,gazetted\n2084,eid-al-fitr,,,undated',
  });
  const holidays = openHolidays(built.holidays, base);
  expect(holidays.source(2084).en).toBe('Home Ministry');
  expect(holidays.inYear(2084).map(iso)).toEqual(['2084-06-20', '2084-06-21', undefined]);
  expect(holidays.on(calendar.dayOfIso('2084-06-21'))).toHaveLength(1);
});

test.each([
  ['festivals/festivals.csv', 'teej,minor,A,क,BS 01-01,,,', /The id teej is already on line/],
  ['festivals/festivals.csv', 'a,minor,A,क,with nothing,,,', /No festival has the id "nothing"/],
  ['festivals/festivals.csv', 'a,minor,A,क,with b,,,\nb,minor,B,ख,with a,,,', /in a circle/],
  ['festivals/festivals.csv', 'a,major,A,क,BS 01-01,,,', /about\.csv/],
  ['festivals/published.csv', '2084-01-05,tej,,', /has no "tej"/],
  ['festivals/published.csv', '2084-01-05,teej,,', /no day within 35 days/],
  ['festivals/published.csv', '2083-05-30,teej,,', /another day/],
  ['holidays/days.csv', '2084,teej,2084-05-18,,gazetted', /notices\.csv has no 2084/],
  ['holidays/days.csv', '2083,election,2082-05-18,,gazetted', /not in 2083/],
  ['holidays/days.csv', '2083,election,2083-05-18,2083-05-17,gazetted', /after the first/],
  ['holidays/days.csv', '2083,election,,,gazetted', /needs its date/],
  ['holidays/days.csv', '2083,dashain,2083-07-02,,gazetted', /already on line/],
  ['holidays/days.csv', '2083,eid-al-fitr,2083-11-26,,reported', /published\.csv too/],
  ['holidays/notices.csv', '2084,A,क', /no holiday for 2084/],
  ['holidays/holidays.csv', 'a,national,,A,,,', /both languages/],
  ['holidays/weekends.csv', '2084-01-01,Caturday', /Sunday, Monday/],
])('%s refuses %j, naming the line and the cause', (table, row, cause) => {
  expect(() => buildWith({ [table]: row })).toThrow(new RegExp(`${table}, line \\d+: .*${cause.source}`));
});

test('a pack whose columns point outside their lists or years is refused', () => {
  const { festivals, holidays } = buildWith({});
  const withFestivals = (column) => () => [
    ...checkFestivals({ ...festivals, years: festivals.years.with(3, encodeIntegers(column)) }, base),
  ];
  const withHolidays = (column) => () => [
    ...checkHolidays({ ...holidays, years: [{ year: 2083, days: encodeIntegers(column) }] }, base),
  ];
  expect(withFestivals([5, 0])).not.toThrow();
  for (const column of [[5, 9999], [400, 0], [5]]) expect(withFestivals(column)).toThrow();
  expect(withHolidays([5, 0, 0])).not.toThrow();
  for (const column of [
    [5, 999, 0],
    [400, 0, 0],
    [5, 0],
  ])
    expect(withHolidays(column)).toThrow();
});
