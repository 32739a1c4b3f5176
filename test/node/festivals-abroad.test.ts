import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { observanceDay } from '@/core/almanac/observance/observance';
import { almanacAt } from '@/core/almanac/pack/at-city';
import { DAY_MS } from '@/core/dates/types';
import { isNepalZone } from '@/core/dates/zone';
import { CITIES } from '@/core/places/list';
import { WORLD_CITIES } from '@/core/places/world';
import { KATHMANDU } from '@/core/sky/sun-times';

const almanac = openPackFile();
const { calendar, festivals } = almanac;
const dayOf = (ad) => Date.parse(ad) / DAY_MS;
const ad = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);
const city = (name) => WORLD_CITIES.find((each) => each.name.en === name);
const keptIn = (name, id, from, pack = almanac) =>
  almanacAt(pack, city(name)).festivals.next(id, dayOf(from));

describe('the tika days announced for cities abroad', () => {
  function missed(pack) {
    return almanac.citySaits.flatMap(({ id, city: cityId, day }) => {
      const place = CITIES.find((each) => each.id === cityId);
      return almanacAt(pack, place).festivals.next(id, day - 5).day === day ? [] : `${cityId} ${ad(day)}`;
    });
  }

  test('the rule alone gives 40 of the 41', () => {
    expect(almanac.citySaits.length).toBe(41);
    expect(missed({ ...almanac, citySaits: [] })).toEqual(['gb-london 2019-10-07']);
  });

  test('an announced day overrules the rule', () => {
    expect(missed(almanac)).toEqual([]);
  });

  test('a city has only a sait that was announced for it', () => {
    expect(keptIn('New York', 'vijaya-dashami', '2022-09-01').sait).toBe(
      Date.parse('2022-10-04T11:11-04:00'),
    );
    expect(keptIn('Boston', 'vijaya-dashami', '2022-09-01').sait).toBeUndefined();
  });
});

test.each([
  ['Pokhara', '2027-10-10'],
  ['Sydney', '2027-10-10'],
  ['London', '2027-10-09'],
  ['New York', '2027-10-09'],
])('the tika of 2084 in %s is on %s', (name, date) => {
  expect(ad(keptIn(name, 'vijaya-dashami', '2027-01-09').day)).toBe(date);
  const byTithi = observanceDay(almanacAt(almanac, city(name)), 2084, {
    month: 6,
    tithi: 10,
    part: 'sunrise',
  });
  expect(ad(byTithi)).toBe(date);
});

test('a pack from before the rules travelled borrows them, with the seasons and short names', () => {
  const old = openPackFile('test/fixtures/stored/pack-v1.json');
  const tika = keptIn('New York', 'vijaya-dashami', '2027-01-09', old);
  expect([ad(tika.day), tika.festival.shortName.en, old.seasons.length]).toEqual(['2027-10-09', 'Tika', 4]);
});

test('nothing changes in Nepal, and Kathmandu’s sun gives the pack’s own days', () => {
  for (const town of CITIES.filter(({ zone }) => isNepalZone(zone)))
    expect(almanacAt(almanac, town)).toBe(almanac);
  const recalculated = almanacAt(almanac, { ...KATHMANDU, zone: 'Asia/Kolkata' }).festivals;
  const listed = (from, year) => from.inYear(year).map(({ festival, day }) => `${festival.id} ${day}`);
  for (const year of [calendar.firstYear, 2020, 2076, 2079, 2080, 2081, 2082, 2083, 2085, calendar.lastYear])
    expect(listed(recalculated, year)).toEqual(listed(festivals, year));
});

test('the polar night and the midnight sun keep Nepal’s day', () => {
  for (const id of ['yomari-punhi', 'nirjala-ekadashi'])
    expect(keptIn('Tromsø', id, '2027-04-14')).toMatchObject({
      day: festivals.next(id, dayOf('2027-04-14')).day,
      polar: true,
    });
  expect(keptIn('Tromsø', 'vijaya-dashami', '2027-04-14').polar).toBeUndefined();
});

const rootOf = ({ rule, nepalOnly }) =>
  nepalOnly ? 'Nepal only' : rule.to ? rootOf(festivals.byId(rule.to)) : rule.kind;

/** All that is wrong with a city's year. */
function faultsOf(place, year) {
  const own = almanacAt(almanac, place).festivals;
  const faults = [];
  for (const inNepal of festivals.inYear(year)) {
    const { festival } = inNepal;
    const { day } = own.counterpart(inNepal);
    const fault = (what) => faults.push(`${festival.id} of ${year} in ${place.id} ${what}`);
    const keeps = (id, on) => own.on(on).filter((each) => each.festival.id === id).length;
    if (festival.vaishnavaOf) {
      if (keeps(festival.vaishnavaOf, day - keeps(festival.id, day)) !== 1) fault('has left its Ekadashi');
      continue;
    }
    if (keeps(festival.id, day) !== 1 || keeps(festival.id, day - 1) + keeps(festival.id, day + 1))
      fault('has not one day');
    if (Math.abs(day - inNepal.day) > (/tithi/.test(rootOf(festival)) ? 1 : 0)) fault('has moved too far');
    const leader =
      festival.rule.to && !festival.nepalOnly && festivals.next(festival.rule.to, inNepal.day - 5);
    if (leader && own.counterpart(leader).day - leader.day !== day - inNepal.day)
      fault('has left its leader');
  }
  for (const { id, days } of almanac.seasons) {
    const dates = days.map(({ festival }) => own.next(festival, calendar.year(year).firstDay).day);
    if (dates.some((day, at) => day < dates[at - 1]))
      faults.push(`${id} of ${year} in ${place.id} is out of order`);
  }
  return faults;
}

describe('each observance has one day near Nepal’s, only tithis move, and seasons keep their order', () => {
  const abroad = CITIES.filter(({ zone }) => !isNepalZone(zone));
  const anyYear = fc.integer({ min: calendar.firstYear, max: calendar.lastYear });

  test('in every city', () => {
    const years = fc.sample(anyYear, { seed: 2083, numRuns: abroad.length });
    expect(abroad.flatMap((place, at) => faultsOf(place, years[at]))).toEqual([]);
  });

  test('by the date line, the poles and changing clocks, in published years and at the pack’s ends', () => {
    const places = ['Pago Pago', 'Kiritimati', 'Tromsø', 'Longyearbyen', 'New York'].map(city);
    const years = [
      calendar.firstYear,
      2076,
      2077,
      2078,
      2079,
      2080,
      2081,
      2082,
      2083,
      2085,
      calendar.lastYear,
    ];
    expect(years.flatMap((year) => places.flatMap((place) => faultsOf(place, year)))).toEqual([]);
  });
});
