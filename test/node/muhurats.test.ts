import { spawnSync } from 'node:child_process';
import { NextLunarEclipse, SearchLunarEclipse } from 'astronomy-engine';
import fc from 'fast-check';
import { openPackFile, SOURCES } from '@/almanac/bundled';
import { possibleDays } from '@/almanac/muhurat/possible';
import { readPublishedLists } from '@/almanac/muhurat/published';
import { siderealSign } from '@/core/sky/planets';
import pack from '@/assets/pack.json';
import { isoDate } from '@/core/dates/iso';
import { MINUTE_MS } from '@/core/dates/types';
import { feedingMonths } from '@/core/almanac/muhurat/pasni';
import { checkMuhurats } from '@/core/almanac/muhurat/schema';
import { CEREMONIES, NAMED_CEREMONIES } from '@/core/almanac/muhurat/types';
import { karanaName } from '@/core/almanac/panchanga/names';
import { readSelection } from '@/lib/muhurat/selection';

const almanac = openPackFile();
const { calendar, panchanga, muhurats } = almanac;
const lists = readPublishedLists(SOURCES, calendar);
const years = Array.from({ length: 21 }, (_, index) => 2070 + index);
const all = years.flatMap((year) =>
  CEREMONIES.flatMap((ceremony) => [
    ...muhurats.published(year, ceremony),
    ...muhurats.possible(year, ceremony),
  ]),
);
const weddings = all.filter(({ rite }) => rite === 'bibaha');

describe('the pack', () => {
  test('holds every published day', () => {
    expect(lists.flatMap(({ days }) => days)).toHaveLength(995);
    expect(all.filter(({ standing }) => standing === 'published')).toHaveLength(995);
    for (const { rite, days } of lists)
      expect(days.filter((day) => !muhurats.on(day).some((muhurat) => muhurat.rite === rite))).toEqual([]);
  });

  test('has possible days for 2082 to 2090 exactly where no list is published, and never dots them', () => {
    for (const year of years.filter((year) => year >= 2082))
      for (const ceremony of NAMED_CEREMONIES)
        expect(muhurats.possible(year, ceremony).length > 0).toBe(
          muhurats.published(year, ceremony).length === 0,
        );
    for (const { day } of muhurats.possible(2084, 'bibaha'))
      expect([muhurats.isMarked(day), muhurats.on(day)]).toEqual([false, []]);
  });

  test('has no wedding window while the Sun is in a closed month’s sign', () => {
    const signs = weddings.flatMap(({ windows }) =>
      windows.flatMap((window) => panchanga.during('sunSign', window).map(({ number }) => number)),
    );
    expect(new Set(signs)).toEqual(new Set([1, 2, 3, 8, 10, 11]));
  });

  test('dots a wedding day, but not a day with only rudri or hom', () => {
    expect(muhurats.isMarked(calendar.dayOfIso('2083-10-12'))).toBe(true);
    const day = calendar.dayOfIso('2083-09-25');
    expect(muhurats.on(day).map(({ rite }) => rite)).toContain('rudri');
    expect(muhurats.isMarked(day)).toBe(false);
  });

  test('gives each day windows of a ghadi or more, in order, inside its own hours, with reasons', () => {
    const faulty = all.filter(({ day, rite, windows }) => {
      const last = rite === 'bibaha' ? panchanga.sunrise(day + 1) : panchanga.sunset(day);
      const isSound = ({ start, end, lagnas, nakshatras }, index) =>
        start >= (windows[index - 1]?.end ?? panchanga.sunrise(day)) &&
        end <= last &&
        end - start >= 24 * MINUTE_MS &&
        lagnas.length > 0 &&
        nakshatras.length > 0;
      return windows.length === 0 || !windows.every(isSound);
    });
    expect(faulty).toEqual([]);
  });

  test('finds a published or possible muhurat by its day and rite', () => {
    for (const muhurat of all.filter((_, index) => index % 50 === 0))
      expect(muhurats.find(muhurat.day, muhurat.rite)).toEqual(muhurat);
    expect(muhurats.find(calendar.dayOfIso('2083-09-23'), 'bibaha')).toBeUndefined();
  });

  test.each([
    ['cut-off windows', (list) => [{ ...list, windows: list.windows.slice(0, 40) }]],
    ['a day outside the year', (list) => [{ ...list, days: `gZ${list.days.slice(1)}` }]],
    ['a year outside the calendar', (list) => [{ ...list, year: 2200 }]],
    ['a list given twice', (list) => [list, list]],
  ])('is refused with %s', (_, damage) => {
    expect(() => checkMuhurats(pack.muhurats, almanac)).not.toThrow();
    expect(() => checkMuhurats({ lists: damage(pack.muhurats.lists[0]) }, almanac)).toThrow();
  });
});

describe('wedding windows', () => {
  test('keep the nakshatra, tithi and bhadra rules unless they say otherwise', () => {
    const faulty = weddings.filter(({ windows, relaxed }) =>
      windows.some((window) => {
        const breaks = {
          nakshatra: window.nakshatras.some(
            (each) => ![4, 5, 10, 12, 13, 15, 17, 19, 21, 26, 27].includes(each),
          ),
          tithi: window.tithis.some((each) => each >= 28),
          bhadra: panchanga.during('karana', window).some(({ number }) => karanaName(number).en === 'Vishti'),
        };
        return Object.keys(breaks).some((rule) => breaks[rule] && !relaxed.includes(rule));
      }),
    );
    expect(faulty).toEqual([]);
  });

  test('with nothing relaxed have no planet in the seventh house', () => {
    const strict = muhurats.published(2083, 'bibaha').filter(({ relaxed }) => relaxed.length === 0);
    expect(strict.length).toBeGreaterThan(25);
    for (const { start, lagnas } of strict.flatMap(({ windows }) => windows)) {
      const signs = ['mars', 'mercury', 'jupiter', 'venus', 'saturn', 'rahu', 'ketu'].map((graha) =>
        siderealSign(graha, start),
      );
      expect(signs).not.toContain(((lagnas[0] + 5) % 12) + 1);
    }
  });

  test('never meet an eclipse of the Moon', () => {
    const windows = weddings.flatMap(({ id, windows }) => windows.map((window) => ({ id, ...window })));
    let eclipse = SearchLunarEclipse(new Date('2025-04-14'));
    for (; eclipse.peak.date < new Date('2034-04-14'); eclipse = NextLunarEclipse(eclipse.peak)) {
      const [peak, half] = [eclipse.peak.date.getTime(), eclipse.sd_partial * MINUTE_MS];
      expect(
        windows.filter(({ start, end }) => half > 0 && start < peak + half && end > peak - half),
      ).toEqual([]);
    }
  });

  test('by the rules alone find 85% of published days, and 60% of what they find is published', () => {
    const bibaha = lists.filter(({ rite }) => rite === 'bibaha');
    const published = bibaha.flatMap(({ days }) => days);
    const found = bibaha.flatMap(({ year }) => possibleDays(almanac, year, 'bibaha'));
    const both = found.filter(({ day }) => published.includes(day)).length;
    expect(both / published.length).toBeGreaterThan(0.85);
    expect(both / found.length).toBeGreaterThan(0.6);
  });
});

describe('the muhurats command', () => {
  const run = (...args) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'almanac/cli.ts', 'muhurats', ...args], {
      encoding: 'utf8',
    });
  const datesOf = ({ stdout }) =>
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).bsDate);

  test('prints the pack’s possible days', () => {
    expect(datesOf(run('२०८४', 'Bibaha'))).toEqual(
      muhurats.possible(2084, 'bibaha').map(({ bsDate }) => bsDate),
    );
  });

  test.each([
    ['1970', 'bibaha'],
    ['2130', 'other'],
  ])('answers for %s %s', (year, ceremony) => {
    expect(datesOf(run(year, ceremony))[0]).toMatch(new RegExp(`^${year}-`));
  });

  test.each([
    [['2131', 'bibaha'], /1970 to 2130/],
    [['2084', 'party'], /bibaha, pasni/],
    [['2084'], /a BS year and a ceremony/],
  ])('refuses %j', (args, cause) => {
    expect(run(...args)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(cause) });
  });
});

describe('a child’s feeding months', () => {
  const months = (birth, child) =>
    feedingMonths(calendar, calendar.dayOfIso(birth), child).map(({ nth, firstDay, lastDay }) => [
      nth,
      isoDate(calendar.toBs(firstDay)),
      isoDate(calendar.toBs(lastDay)),
    ]);

  test('are even from the sixth for a boy, and odd from the fifth for a girl', () => {
    expect(months('2083-05-10', 'boy').slice(0, 2)).toEqual([
      [6, '2083-10-10', '2083-11-09'],
      [8, '2083-12-10', '2084-01-09'],
    ]);
    expect(months('2083-05-10', 'girl')[0]).toEqual([5, '2083-09-10', '2083-10-09']);
  });

  test('stop where the calendar does', () => {
    expect(months('2130-06-01', 'boy').map(([nth]) => nth)).toEqual([6]);
    expect(months('2130-12-01', 'girl')).toEqual([]);
  });
});

describe('a link to the Muhurat screen', () => {
  test('is read in any case and either digits, with defaults for what it leaves out', () => {
    expect(readSelection({ ceremony: ' Pasni', year: '२०८२' }, calendar, () => 2083)).toEqual({
      ceremony: 'pasni',
      year: 2082,
    });
    expect(readSelection({}, calendar, () => 2083)).toEqual({ ceremony: 'bibaha', year: 2083 });
  });

  test('never yields a ceremony or year that the pack lacks', () => {
    const parameter = fc.oneof(
      fc.string(),
      fc.integer({ min: 1900, max: 2200 }).map(String),
      fc.array(fc.string()),
    );
    fc.assert(
      fc.property(fc.record({ ceremony: parameter, year: parameter }), (link) => {
        const { ceremony, year } = readSelection(link, calendar, () => 2083);
        return (
          [undefined, ...CEREMONIES].includes(ceremony) && (year === undefined || calendar.hasYear(year))
        );
      }),
      { seed: 2083 },
    );
  });
});
