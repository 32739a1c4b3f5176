import { readFileSync } from 'node:fs';
import { BUNDLED_PACK } from '@/almanac/bundled';
import { decodeHolidays, encodeFestivals, encodeHolidays } from '../festivals/columns';
import { CEREMONIES } from '../muhurat/types';
import { openPack, SECTIONS } from './open';

const read = (file) => JSON.parse(readFileSync(file, 'utf8'));
const bundledPack = read(BUNDLED_PACK);
const bundled = openPack(bundledPack);
const day = (iso) => bundled.calendar.dayOfIso(iso);

/** The first release's sample, which holds 2082 and 2083 alone, after an edit to it or to the bundled pack. */
function openSample(edit = () => {}) {
  const [sample, newer] = [read('test/fixtures/stored/pack-v1.json'), read(BUNDLED_PACK)];
  edit(sample, newer);
  return openPack(sample, newer);
}

function yearOf({ calendar, panchanga, festivals, holidays, muhurats, status, entry }, year) {
  const { firstDay, lastDay } = calendar.year(year);
  const days = Array.from({ length: lastDay - firstDay + 1 }, (_, at) => firstDay + at);
  return {
    status: status(year),
    days: days.map(entry).map((each) => ({ ...each, festivals: each.festivals.toSorted() })),
    weekends: days.filter(holidays.isWeeklyDayOff),
    months: panchanga.lunarMonths(year),
    saits: festivals.inYear(year).flatMap(({ sait }) => sait ?? []),
    unsettled: festivals.inYear(year).filter(({ unsettled }) => unsettled).length,
    holidays: holidays
      .inYear(year)
      .map(({ id, day, basis, scope }) => `${day} ${id} ${basis} ${scope.id}`)
      .sort(),
    muhurats: CEREMONIES.flatMap((each) => [muhurats.published(year, each), muhurats.possible(year, each)]),
  };
}

test.each([1970, 2079, 2081, 2084, 2085, bundled.calendar.lastYear])(
  'an older pack borrows %i whole',
  (year) => {
    expect(yearOf(openSample(), year)).toEqual(yearOf(bundled, year));
  },
);

test('a pack that lacks nothing is unchanged', () => {
  const same = openPack(read(BUNDLED_PACK), bundledPack);
  expect(same.festivals.all()).toEqual(bundled.festivals.all());
  for (const year of [2083, 2084]) {
    expect(yearOf(same, year)).toEqual(yearOf(bundled, year));
    expect(same.holidays.inYear(year)).toEqual(bundled.holidays.inYear(year));
  }
});

test('a pack without sections takes each from the bundled one', () => {
  const bare = openSample((sample) => SECTIONS.forEach(([name]) => delete sample[name]));
  expect(Object.keys(bare)).toEqual(Object.keys(bundled));
  expect(yearOf(bare, 2083)).toEqual({ ...yearOf(bundled, 2083), status: bare.status(2083) });
  expect(bare.status(2083).approval.reference).toBe('Sample 1');
});

test('its own corrections win: a name, a moved festival, a withdrawn holiday and muhurat list', () => {
  const { version, festivals, holidays, muhurats } = openSample(({ festivals, holidays, muhurats }) => {
    const place = festivals.list.findIndex(({ id }) => id === 'teej');
    festivals.list[place].name.en = 'Tij';
    delete festivals.list[place].about;
    festivals.years[1] = encodeFestivals([{ day: day('2083-05-30'), place }], day('2083-01-01'));
    holidays.years[1].days = '';
    muhurats.lists = [];
  });
  expect(version).toBe(1);
  const teej = festivals.next('teej', day('2083-01-01'));
  expect([teej.day, teej.festival.name.en, teej.festival.about]).toEqual([
    day('2083-05-30'),
    'Tij',
    undefined,
  ]);
  expect(holidays.on(day('2083-01-01'))).toEqual([]);
  expect(muhurats.published(2083, 'bibaha')).toEqual([]);
});

describe('what a later release adds', () => {
  const name = { ne: 'नयाँ', en: 'New' };
  const newYear = day('2083-01-01');

  function add(_, { festivals, holidays }) {
    festivals.list.find(({ id }) => id === 'teej').colour = 'red';
    const place = festivals.list.push({ id: 'new-fair', name, rank: 'major' }) - 1;
    festivals.years[113] = encodeFestivals([{ day: newYear, place }], newYear);
    holidays.scopes.push({ id: 'new-group', name });
    const dayOff = {
      day: newYear,
      place: holidays.list.push({ id: 'new-day', name, scope: 'new-group' }) - 1,
      basis: 'gazetted',
    };
    const row = holidays.years.find(({ year }) => year === 2083);
    row.days = encodeHolidays([...decodeHolidays(row.days, newYear), dayOff], bundled.calendar.year(2083));
  }

  test('shows in an older pack’s own years: a field, a festival and a holiday group', () => {
    const { festivals, holidays, entry } = openSample(add);
    expect(festivals.next('teej', newYear)).toMatchObject({
      day: day('2083-05-29'),
      festival: { colour: 'red' },
    });
    expect(entry(newYear).festivals.slice(0, 2)).toEqual(['nepali-new-year', 'new-fair']);
    expect(holidays.scopes()).toContainEqual({ id: 'new-group', name });
    expect(holidays.on(newYear).map(({ id }) => id)).toEqual(['nepali-new-year', 'new-day']);
  });

  test('keeps its AD day where the older pack has moved the new year', () => {
    const { holidays, entry } = openSample((sample, newer) => {
      add(sample, newer);
      sample.years[0].months = '223222101012';
      sample.years[1].months = '123222101011';
    });
    expect(entry(newYear - 1).bsDate).toBe('2082-12-30');
    expect(holidays.inYear(2082)).toContainEqual(expect.objectContaining({ id: 'new-day', day: newYear }));
    expect(holidays.inYear(2083).map(({ id }) => id)).not.toContain('new-day');
  });
});

test('no years are borrowed past an end on which the two packs disagree', () => {
  const { calendar } = openSample((sample) => (sample.years[1].months = '223222101010'));
  expect([calendar.firstYear, calendar.lastYear]).toEqual([1970, 2083]);
});

test('2100 ends where the first release ended it, so that its packs can borrow later years', () => {
  expect(bundled.entry(bundled.calendar.year(2100).lastDay).adDate).toBe('2044-04-13');
});
