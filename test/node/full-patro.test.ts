import fc from 'fast-check';
import { calculateAstas } from '@/almanac/sky/planets';
import { shivaVasa, suitsRudri } from '@/core/almanac/panchanga/vasa';
import { DAY_MS } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';
import { dayAt, monthAt } from '@/core/day/day';
import { courseOf } from '@/core/day/elements';
import { dinamanaOf, sinceSunrise } from '@/core/day/ghadi';
import { astasOf, comingIngresses, grahasOf } from '@/core/day/grahas';
import { lagnasOf } from '@/core/day/lagnas';
import { holds, localDayHolding, localDayOf } from '@/core/day/local-day';
import { moonFastOf, moonTimesOf } from '@/core/day/moon';
import { paranaAfter, paranasOf, paranaWindow } from '@/core/day/parana';
import { choghadiyasOf, horasOf, kaalsOf } from '@/core/day/periods';
import { samvatsOf } from '@/core/day/samvat';
import { sankrantiOf } from '@/core/day/sankranti';
import { bhadrasOf, panchakOf, vasasOf } from '@/core/day/vasa';
import { seasonOf } from '@/core/day/year';
import { CITIES } from '@/core/places/list';
import { degreesPast, signOf } from '@/core/sky/grahas';
import { LUMINARIES } from '@/core/sky/methods';
import { moonriseIn, moonsetIn } from '@/core/sky/moon-times';
import { risesThroughZero } from '@/core/sky/search';
import { KATHMANDU } from '@/core/sky/sun-times';
import { anandadiName, samvatsaraName } from '@/core/almanac/panchanga/cycle-names';
import nepal from '../fixtures/patro/nepal.json';
import programs from '../fixtures/patro/programs.json';
import { almanac, cityNamed, dayOn, inNepal, median, minutesApart, numberOf } from '../support/patro';

const { calendar, panchanga } = almanac;
const adOf = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);
const eventsOf = (pattern) => nepal.events.filter(({ event }) => pattern.test(event));
const daysOf = (year, city) =>
  Array.from({ length: 12 }, (_, index) => monthAt({ almanac, city }, { year, month: index + 1 })).flat();

describe("against the committee's tables", () => {
  test('each sankranti is on its printed day, within a minute', () => {
    expect(nepal.sankrantis).toHaveLength(24);
    for (const { bs, sign, time } of nepal.sankrantis) {
      const date = adOf(calendar.dayOfIso(bs));
      const ours = sankrantiOf(dayOn(adOf(packClock(inNepal(date, time)).day)));
      expect(ours.sign).toBe(sign);
      expect(minutesApart(ours.at, inNepal(date, time))).toBeLessThanOrEqual(1);
    }
  });

  test('each lagna starts within two minutes', () => {
    const gaps = nepal.lagnas.flatMap(({ date, starts }) =>
      lagnasOf(dayOn(date)).map(({ number, start }) =>
        minutesApart(start, inNepal(date, starts[number - 1])),
      ),
    );
    expect(gaps).toHaveLength(132);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(2);
  });

  test('the grahas are in the printed sign but once, and within 94′', () => {
    const pairs = nepal.grahas.flatMap((row) =>
      grahasOf(dayOn(row.date))
        .filter(({ graha }) => graha in row)
        .map((ours) => ({ ...ours, date: row.date, printed: row[ours.graha] })),
    );
    const gaps = pairs.map(({ longitude, printed }) =>
      Math.round(Math.abs(degreesPast(longitude, printed)) * 60),
    );
    const otherSign = pairs.filter(({ sign, printed }) => sign !== signOf(printed));
    expect(pairs.length).toBeGreaterThanOrEqual(300);
    expect(median(gaps)).toBeLessThanOrEqual(24);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(94);
    expect(otherSign.map(({ date, graha }) => `${date} ${graha}`)).toEqual(['2025-12-20 venus']);
  });

  test('published astas are shown as published, and calculated ones lie within three days', () => {
    const span = { start: Date.parse('2023-01-01'), end: Date.parse('2027-01-01') };
    const gaps = eventsOf(/asta|udaya/).map(({ date, event }) => {
      const [planet, side] = [event.split('-')[0], event.endsWith('asta') ? 'sets' : 'rises'];
      // That of 2023 was at 03:42 of the next morning.
      const day = numberOf(date) + (date.startsWith('2023') ? 1 : 0);
      expect(astasOf(dayOn(date)).find((asta) => asta.planet === planet)[side]).toEqual({
        day,
        published: true,
      });
      return calculateAstas(planet, span)
        .map((asta) => asta[side].day - day)
        .find((gap) => Math.abs(gap) < 15);
    });
    expect(gaps).toEqual([3, -2, 2, -3, 0]);
  });
});

describe("against newspapers' columns", () => {
  const having = (field) =>
    nepal.columns.filter((row) => field in row).map((row) => [row[field], dayOn(row.date), row.date]);
  const palasFrom = (printed, { ghadi, pala }) =>
    ghadi * 60 + pala - printed.split(':').reduce((g, p) => g * 60 + +p);
  const misses = (field, fits) =>
    having(field).flatMap(([printed, day, date]) => (fits(printed, day, date) ? [] : date));
  const plain = ({ en }) => en.toLowerCase();
  const endsNear = (series) => (printed, day) =>
    Math.abs(palasFrom(printed, sinceSunrise(day, courseOf(day, series).atSunrise.end))) <= 5;

  test.each([
    ['moonSign', 21, (sign, day) => courseOf(day, 'moonSign').atSunrise.number === sign, []],
    [
      'moonSignEnd',
      7,
      (time, day, date) => minutesApart(courseOf(day, 'moonSign').atSunrise.end, inNepal(date, time)) <= 2,
      ['2020-12-21', '2021-02-07'],
    ],
    ['ritu', 19, (ritu, day) => seasonOf(day).ritu === ritu, []],
    ['ayana', 14, (ayana, day) => seasonOf(day).ayana === ayana, []],
    ['tithi', 5, endsNear('tithi'), []],
    ['nakshatra', 4, endsNear('nakshatra'), []],
    ['dinamana', 6, (printed, day) => Math.abs(palasFrom(printed, dinamanaOf(day))) <= 3, ['2020-03-25']],
    ['anandadi', 14, (name, day) => plain(anandadiName(vasasOf(day).anandadi)) === name, []],
    ['moonDirection', 3, (direction, day) => vasasOf(day).moonDirection === direction, []],
    [
      'samvatsara',
      16,
      (name, day) => plain(samvatsaraName(samvatsOf(day).samvatsara)) === name,
      ['2020-03-25', '2020-04-01'],
    ],
  ])('%s, on %i days', (field, count, fits, known) => {
    expect(having(field)).toHaveLength(count);
    expect(misses(field, fits)).toEqual(known);
  });

  test.each(nepal.samvatsaras)('$year is $name', ({ year, number, name }) => {
    expect(samvatsOf(dayAt({ almanac }, calendar.month(year, 6).firstDay))).toEqual({
      samvatsara: number,
      shaka: year - 135,
    });
    expect(plain(samvatsaraName(number))).toBe(name);
  });

  test('single reports', () => {
    const wednesday = dayOn('2020-08-26');
    const between = (start, end) => ({
      start: inNepal('2020-08-26', start),
      end: inNepal('2020-08-26', end),
    });
    expect(kaalsOf(wednesday)).toMatchObject({ yamaganda: between('07:17', '08:53') });
    expect(
      minutesApart(kaalsOf(wednesday).rahuKaal.start, inNepal('2020-08-26', '12:05')),
    ).toBeLessThanOrEqual(1);
    expect(vasasOf(wednesday).dishaShula).toBe('north');
    expect(panchakOf(dayOn('2019-07-18'))).toBeUndefined();
    expect(packClock(panchakOf(dayOn('2019-07-23')).start).day).toBe(numberOf('2019-07-19'));
    const at = (periods, date, time) =>
      periods(dayOn(date)).find((period) => holds(period, inNepal(date, time)));
    expect(at((day) => choghadiyasOf(day).day, '2025-10-23', '11:39').name).toBe('chara');
    expect(at(lagnasOf, '2025-10-23', '11:39').number).toBe(9);
    expect(at(lagnasOf, '2020-11-16', '11:37').number).toBe(10);
    const saturn = comingIngresses(dayOn('2022-01-01')).find(({ planet }) => planet === 'saturn');
    expect([adOf(packClock(saturn.at).day), saturn.sign]).toEqual(['2022-04-29', 11]);
  });
});

describe('against other programs', () => {
  test("the Moon rises and sets in timeanddate's minute", () => {
    const events = eventsOf(/^moon/);
    expect(events).toHaveLength(12);
    for (const { date, event, start } of events) {
      const ours = (event === 'moonrise' ? moonriseIn : moonsetIn)(KATHMANDU, {
        start: inNepal(date, '00:00'),
        end: inNepal(date, '24:00'),
      });
      expect(packClock(ours)).toEqual(packClock(inNepal(date, start)));
    }
  });

  test('and within 8 seconds of the Swiss Ephemeris, in six cities', () => {
    const seconds = programs.moon.flatMap((place) =>
      place.afterRiseSet.flatMap((row) => {
        const [start, rise, set] = row.map(Date.parse);
        const ahead = { start, end: start + 2 * DAY_MS };
        return [moonriseIn(place, ahead) - rise, moonsetIn(place, ahead) - set].map(
          (ms) => Math.abs(ms) / 1000,
        );
      }),
    );
    expect(seconds).toHaveLength(140);
    expect(Math.round(Math.max(...seconds))).toBeLessThanOrEqual(8);
  });

  test.each(programs.ingresses)('the pack has every ingress of $planet', ({ planet, enters }) => {
    const times = Object.keys(enters).map(Date.parse);
    const ours = almanac.planets.ingresses(planet, { start: times[0] - DAY_MS, end: times.at(-1) + DAY_MS });
    // The list runs past the calendar.
    const count = Math.max(ours.length, times.filter((at) => at < calendar.lastDay * DAY_MS).length);
    expect(ours.map(({ sign }) => sign)).toEqual(Object.values(enters).slice(0, count));
    const worst = Math.max(...ours.map(({ at }, index) => minutesApart(at, times[index])));
    expect(worst).toBeLessThanOrEqual(
      { mars: 4, mercury: 4, venus: 17, jupiter: 59, saturn: 100, rahu: 100 }[planet],
    );
  });

  test("on modern tithis, the parana rule gives Drik Panchang's windows", () => {
    const { sun, moon } = LUMINARIES.modern;
    const gaps = programs.paranas.flatMap(({ date, start, end }) => {
      const { daylight } = localDayOf(dayOn(date));
      const near = { start: daylight.start - 3 * DAY_MS, end: daylight.start + 2 * DAY_MS };
      const from = panchanga.at('tithi', daylight.start).number <= 15 ? 132 : 312;
      const reaches = (angle) => risesThroughZero((at) => degreesPast(angle, moon(at) - sun(at)), near);
      const ours = paranaWindow({ start: reaches(from), end: reaches(from + 12) }, daylight);
      return [minutesApart(ours.start, inNepal(date, start)), minutesApart(ours.end, inNepal(date, end))];
    });
    expect(gaps).toHaveLength(2 * 73);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(2.2);
  });
});

test("Shiva's good seats are the rudri's tithis, and Aunsi", () => {
  const tithis = Array.from({ length: 30 }, (_, index) => index + 1);
  expect(tithis.filter((tithi) => suitsRudri(shivaVasa(tithi))).join(' ')).toBe(
    '2 5 6 7 9 12 13 14 16 19 20 21 23 26 27 28 30',
  );
});

test("Sunday's night runs from Shubha to Shubha, and its last hora leads to Monday's lord", () => {
  const sunday = dayOn('2027-01-10');
  expect(
    choghadiyasOf(sunday)
      .night.map(({ name }) => name)
      .join(' '),
  ).toBe('shubha amrita chara roga kala labha udvega shubha');
  const [today, tomorrow] = [sunday, dayOn('2027-01-11')].map(horasOf);
  expect([today.day[0].name, today.night.at(-1).name, tomorrow.day[0].name]).toEqual([
    'sun',
    'mercury',
    'moon',
  ]);
});

test('a Makara sankranti after sunset has the whole next day for its punyakal', () => {
  const day = dayOn('2027-01-15');
  expect(sankrantiOf(day)).toMatchObject({ sign: 10, punyakal: localDayOf(day).daylight });
  expect(sankrantiOf(dayOn('2027-01-16'))).toBeUndefined();
});

test.each([undefined, 'New York', 'Sydney'])(
  'each Chaturthi has one moonrise, and each Ekadashi a parana on both days: %s',
  (name) => {
    const days = daysOf(2083, name && cityNamed(name));
    const fasts = days.filter((day) => moonFastOf(day)?.event === 'moonrise');
    expect(fasts.length).toBeGreaterThanOrEqual(12);
    fasts.slice(1).forEach((day, index) => expect([29, 30]).toContain(day.number - fasts[index].number));
    for (const day of fasts) expect(moonFastOf(day).at).toBe(moonTimesOf(day).moonrise);
    const windows = days
      .flatMap(paranasOf)
      .filter(({ fastDay }) => fastDay >= days[0].number)
      .map(({ window }) => window.start);
    expect(new Set(windows).size).toBeGreaterThanOrEqual(24);
    expect(windows).toHaveLength(2 * new Set(windows).size);
  },
);

test('any day in any city has facts that hold together, in the polar night and at both ends of the calendar', () => {
  const anyDay = fc.integer({ min: calendar.firstDay, max: calendar.lastDay });
  const north = CITIES.reduce((a, b) => (a.latitude > b.latitude ? a : b));
  const examples = [undefined, north, cityNamed('Auckland'), cityNamed('New York')].flatMap((city) =>
    [calendar.firstDay, calendar.lastDay, numberOf('2026-12-21'), numberOf('2027-06-21')].map((day) => [
      day,
      city,
    ]),
  );
  const property = fc.property(anyDay, fc.constantFrom(...CITIES), (number, city) => {
    const day = dayAt({ almanac, city }, number);
    const { whole, daylight, night } = localDayOf(day);
    for (const periods of daylight && night ? [choghadiyasOf(day), horasOf(day)] : []) {
      const all = [...periods.day, ...periods.night];
      expect([whole.start, ...all.map(({ end }) => end)]).toEqual([
        ...all.map(({ start }) => start),
        whole.end,
      ]);
      expect([whole.start, whole.end - 1].map((at) => localDayHolding(day, at).number)).toEqual([
        number,
        number,
      ]);
    }
    const intervals = [...bhadrasOf(day), panchakOf(day), sankrantiOf(day)?.punyakal, paranaAfter(day)];
    for (const { start, end } of intervals.filter(Boolean)) expect(end).toBeGreaterThan(start);
    expect([0, 12]).toContain(lagnasOf(day).length);
    const grahas = grahasOf(day);
    expect(grahas[1].sign).toBe(panchanga.at('moonSign', whole.start).number);
    for (const { planet, sign } of comingIngresses(day))
      expect([1, 11]).toContain((sign - grahas.find(({ graha }) => graha === planet).sign + 12) % 12);
  });
  fc.assert(property, { seed: 2083, numRuns: 300, examples });
});
