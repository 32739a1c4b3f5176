import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SOURCES } from '@/almanac/bundled';
import { buildEclipses } from '@/almanac/sky/eclipses';
import { eclipses } from '@/core/almanac/eclipses/section';
import { isoTime } from '@/core/dates/iso';
import { DAY_MS } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';
import { dayAt } from '@/core/day/day';
import { eclipseOf, eclipsesIn, sightingAt } from '@/core/day/eclipse';
import { CITIES } from '@/core/places/list';
import { kindOf, magnitudeOf } from '@/core/sky/eclipse-types';
import { contactsAt, coverAt } from '@/core/sky/eclipses';
import { KATHMANDU } from '@/core/sky/sun-times';
import { MakeTime, Observer, SearchLocalSolarEclipse } from 'astronomy-engine';
import pack from '@/assets/pack.json';
import nasa from '../fixtures/patro/nasa.json';
import nepal from '../fixtures/patro/nepal.json';
import { almanac, cityNamed, dayOn, inNepal, median, minutesApart, numberOf } from '../support/patro';

const worldOn = (date) =>
  almanac.eclipses.during({ start: inNepal(date, '00:00'), end: inNepal(date, '36:00') })[0];
const clock = (instant) => isoTime(packClock(instant).minute);
const between = (first, last) => ({ firstDay: numberOf(first), lastDay: numberOf(last) });

describe("against NASA's canon", () => {
  const span = { start: Date.parse('1913-04-13'), end: Date.parse('2044-04-13') };
  /** The canon is in Terrestrial Time. */
  const terrestrial = (instant) => Date.UTC(2000, 0, 1, 12) + MakeTime(new Date(instant)).tt * DAY_MS;
  const packed = (body) => almanac.eclipses.during(span).filter((eclipse) => eclipse.body === body);

  test.each([
    ['moon', nasa.lunar.flat(), 15],
    ['sun', nasa.solar.flat(), 9],
  ])('the pack has every eclipse of the %s', (body, canon, seconds) => {
    const ours = packed(body);
    expect(ours.map(({ kind }) => kind)).toEqual(
      canon.map(([, kind]) => (kind === 'hybrid' ? 'total' : kind)),
    );
    const gaps = ours.map(({ greatest }, index) =>
      minutesApart(terrestrial(greatest), Date.parse(`${canon[index][0]}Z`)),
    );
    expect(Math.round(Math.max(...gaps) * 60)).toBeLessThanOrEqual(seconds);
  });

  test('lunar contacts and depths', () => {
    const pairs = packed('moon').flatMap((ours, index) =>
      ours.umbra ? [[ours, ...nasa.lunar.flat()[index].slice(2)]] : [],
    );
    const gaps = pairs.map(
      ([{ umbra }, minutes]) => Math.abs(minutesApart(umbra.start, umbra.end) - minutes) / 2,
    );
    expect(+median(gaps).toFixed(1)).toBeLessThanOrEqual(0.4);
    expect(+Math.max(...gaps).toFixed(1)).toBeLessThanOrEqual(2.6);
    for (const [{ greatest }, , magnitude] of pairs)
      expect(Math.abs(magnitudeOf(coverAt('moon', greatest, KATHMANDU)) - magnitude)).toBeLessThan(0.01);
  });

  test("cities' solar contacts and depths", () => {
    const seconds = nasa.local.flatMap((row) => {
      const ours = contactsAt(worldOn(row.date), row);
      const cover = coverAt('sun', ours.madhya, row);
      expect(kindOf(cover) !== 'partial').toBe(!!row.central || row.place === 'Dhule');
      // A central eclipse's magnitude is given as the ratio of the two discs.
      if (row.madhya) expect(row.central ? cover.radius : magnitudeOf(cover)).toBeCloseTo(row.magnitude, 2);
      return ['sparsha', 'moksha']
        .filter((contact) => row[contact])
        .map(
          (contact) =>
            Math.abs(
              ((ours[contact] - Date.parse(`${row.date}T${row[contact]}Z`) + 1.5 * DAY_MS) % DAY_MS) -
                DAY_MS / 2,
            ) / 1000,
        );
    });
    expect(seconds).toHaveLength(99);
    expect(Math.round(Math.max(...seconds))).toBeLessThanOrEqual(7);
  });
});

describe("against the committee's announcements", () => {
  const calculated = nepal.eclipses.map((row) => [row, sightingAt(worldOn(row.date), KATHMANDU)]);

  test('calculation alone gives each kind, and all but five times within a minute', () => {
    expect(calculated.map(([, ours]) => ours.kind)).toEqual(nepal.eclipses.map(({ kind }) => kind));
    const misses = calculated.flatMap(([row, ours]) =>
      Object.entries({ ...ours, rises: ours.inSight.start, sets: ours.inSight.end })
        .filter(([name]) => /^\d\d:/.test(row[name]))
        .map(([name, at]) => [row.date, name, (at - inNepal(row.date, row[name])) / 60_000])
        .filter(([, , minutes]) => Math.abs(minutes) > 1),
    );
    expect(misses).toEqual([
      ['2018-01-31', 'madhya', -2],
      ['2018-01-31', 'rises', -19],
      ['2020-06-21', 'sparsha', 4],
      ['2020-06-21', 'madhya', 3],
      ['2022-10-25', 'moksha', -6],
    ]);
  });

  test('the rule gives each announced start of sutak, as nearly as it gives the contact', () => {
    const gaps = calculated
      .filter(([row]) => row.sutak)
      .map(
        ([row, ours]) =>
          ours.inSight.start -
          ours.sutak.start -
          (inNepal(row.date, row.rises ?? row.sparsha) - Date.parse(`${row.sutak}+05:45`)),
      );
    expect(gaps).toEqual(Array(9).fill(0));
  });

  test('Nepal is shown the announced times, and other countries their own', () => {
    for (const row of nepal.eclipses) {
      const { seen } = eclipseOf(dayOn(row.date));
      for (const contact of ['sparsha', 'madhya', 'moksha'].filter((name) => row[name]))
        expect(seen[contact]).toBe(inNepal(row.date, row[contact]));
      if (row.sutak) expect(seen.sutak.start).toBe(Date.parse(`${row.sutak}+05:45`));
    }
    expect(eclipseOf(dayOn('2020-06-21', cityNamed('Pokhara'))).seen.announced).toBe(true);
    expect(eclipseOf(dayOn('2020-06-21', cityNamed('Doha'))).seen.announced).toBe(false);
  });

  test('sutak runs from the sunset before a Sun that rises eclipsed, and to the sunrise after one that sets so', () => {
    expect(eclipseOf(dayOn('2016-03-08')).seen.sutak.start).toBe(
      almanac.panchanga.sunset(numberOf('2016-03-08')),
    );
    expect(eclipseOf(dayOn('2022-10-26')).seen.sutak.end).toBe(
      almanac.panchanga.sunrise(numberOf('2022-10-26')),
    );
  });
});

test("Kathmandu's next eclipses", () => {
  const seen = eclipsesIn({ almanac }, between('2027-01-09', '2030-07-01')).filter((eclipse) => eclipse.seen);
  expect(seen.map(({ day, seen }) => [day, seen.kind, seen.slight])).toEqual([
    [numberOf('2027-08-02'), 'partial', true],
    [numberOf('2028-07-06'), 'partial', false],
    [numberOf('2028-12-31'), 'total', false],
    [numberOf('2029-12-21'), 'total', false],
    [numberOf('2030-06-01'), 'partial', false],
    [numberOf('2030-06-15'), 'partial', false],
  ]);
  expect([seen[0].seen.sparsha, seen[0].seen.moksha].map(clock)).toEqual(['16:27', '17:12']);
});

test.each(['2021-05-26', '2027-02-21', '2042-09-29'])(
  'the eclipse of %s is not kept in Kathmandu',
  (date) => {
    expect(eclipseOf(dayOn(date))).toMatchObject({ day: numberOf(date), seen: undefined });
  },
);

test("cities see the solar eclipses that the ephemeris's own search finds", () => {
  for (const city of CITIES.filter((_, index) => index % 8 === 0)) {
    const found = SearchLocalSolarEclipse(
      new Date('2027-01-09'),
      new Observer(city.latitude, city.longitude, 0),
    );
    const peak = found.peak.time.date.getTime();
    const [world] = almanac.eclipses.during({ start: peak - DAY_MS, end: peak + DAY_MS });
    const { sparsha, inSight, sutak } = sightingAt(world, city);
    expect(minutesApart(sparsha, found.partial_begin.time.date)).toBeLessThan(1);
    expect(sutak.start < inSight.start && inSight.start <= inSight.end && inSight.end <= sutak.end).toBe(
      true,
    );
  }
});

describe('a new announcement', () => {
  function build(row) {
    const sources = mkdtempSync(join(tmpdir(), 'eclipses-'));
    try {
      cpSync(join(SOURCES, 'sky'), join(sources, 'sky'), { recursive: true });
      writeFileSync(join(sources, 'sky/eclipse-kinds.csv'), 'ad_date,kind\n');
      writeFileSync(
        join(sources, 'sky/eclipses-announced.csv'),
        `ad_date,sutak,sparsha,madhya,moksha\n${row}\n`,
      );
      return buildEclipses({ sources, calendar: between('2027-01-01', '2028-01-01') });
    } finally {
      rmSync(sources, { recursive: true });
    }
  }

  test('overrides our times and can call off the sutak, in a pack that borrows its other years', () => {
    const section = eclipses.fill(build('2027-08-02,None,4:30 pm,,१७:१०'), pack.eclipses);
    const newer = { almanac: { ...almanac, eclipses: eclipses.open(section) } };
    const { seen } = eclipseOf(dayAt(newer, numberOf('2027-08-02')));
    expect([clock(seen.sparsha), clock(seen.moksha), seen.sutak, seen.slight]).toEqual([
      '16:30',
      '17:10',
      undefined,
      false,
    ]);
    expect(section.world.blocks.split(' ')).toHaveLength(pack.eclipses.world.blocks.split(' ').length);
  });

  test.each([
    ['2027-08-05,none,,,', 'There is no eclipse on AD 2027-08-05.'],
    ['2027-08-02,,4:27,,', 'sparsha is hours from the eclipse'],
    ['2027-08-02,,17:12,,16:27', 'Expected sutak, sparsha, madhya and moksha in that order.'],
  ])('is refused as %s', (row, cause) => expect(() => build(row)).toThrow(`line 2: ${cause}`));
});
