import zoneAt from '@photostructure/tz-lookup';
import { Body, Observer, SearchAltitude } from 'astronomy-engine';
import { openPackFile } from '@/almanac/bundled';
import { cityTithi } from '@/core/day/city-tithi';
import { dayAt } from '@/core/day/day';
import { citySun, kathmanduSun } from '@/core/day/sun';
import { citySunTimes } from '@/core/places/city-sun';
import { CITIES } from '@/core/places/list';
import { mainCityOf } from '@/core/places/main-city';
import { findCities, WORLD_CITIES } from '@/core/places/world';
import { zoneName, ZONES_BY_COUNTRY } from '@/core/places/zone-name';
import { DAY_MS, MINUTE_MS } from '@/core/dates/types';
import { instantAt, isNepalZone, offsetAt, wallClock } from '@/core/dates/zone';
import { nepalSambat } from '@/core/almanac/panchanga/nepal-sambat';
import { KATHMANDU } from '@/core/sky/sun-times';

const almanac = openPackFile();
const { calendar, panchanga, festivals } = almanac;
const dayOf = (ad) => Date.parse(ad) / DAY_MS;
const city = (id) => CITIES.find((each) => each.id === id);
const dayIn = (city, ad) => dayAt({ almanac, city }, dayOf(ad));
const NOW = Date.parse('2027-01-07');

describe('the list of cities', () => {
  test('has all 77 districts, distinct ids and names in both scripts', () => {
    expect(new Set(CITIES.filter(({ zone }) => isNepalZone(zone)).map(({ region }) => region.en)).size).toBe(
      77,
    );
    expect(new Set(CITIES.map(({ id }) => id)).size).toBe(CITIES.length);
    for (const { name, region } of CITIES) expect(name.ne + region.ne).toMatch(/^[\u0900-\u097f ]+$/);
  });

  test('gives each city the clock that a map of time zones has at or beside its coordinates', () => {
    const clocksOf = (zone) => [NOW, NOW + 182 * DAY_MS].map((at) => offsetAt(at, zone)).join();
    // The map is coarse along borders, where many Terai towns lie.
    const steps = [0, -0.1, 0.1];
    const misplaced = CITIES.filter(({ latitude, longitude, zone }) =>
      steps.every((north) =>
        steps.every((east) => clocksOf(zoneAt(latitude + north, longitude + east)) !== clocksOf(zone)),
      ),
    );
    expect(misplaced).toEqual([]);
  });

  test.each([
    ['pokhra', 'np-pokhara'],
    ['कास्की', 'np-pokhara'],
    ['chitwan', 'np-bharatpur'],
    ['birganj', 'np-birgunj'],
    ['सिड्नी', 'au-sydney'],
    ['texas', 'us-dallas'],
    ['NYC', 'us-new-york'],
    ['GMT', 'gb-london'],
    ['Australia/Sydney', 'au-sydney'],
    ['नैरोबी', 'zone-africa-nairobi'],
    ['UK', 'gb-london'],
    ['korea', 'kr-seoul'],
    ['tromso', 'no-tromso'],
    ['Tromsø', 'no-tromso'],
  ])('finds %s', (query, id) => {
    expect(findCities(query)[0].id).toBe(id);
  });

  test.each([
    ['America/Chicago', 'us-dallas'],
    ['Asia/Calcutta', 'in-delhi'],
    ['Asia/Katmandu', 'np-kathmandu'],
    ['Australia/Perth', 'au-perth'],
    ['America/Boise', 'zone-america-boise'],
    ['America/Buenos_Aires', 'zone-america-argentina-buenos-aires'],
    ['US/Eastern', 'us-new-york'],
    ['UTC', undefined],
    ['Mars/Olympus', undefined],
  ])('suggests a city for %s', (zone, id) => {
    expect(mainCityOf(zone, NOW)?.id).toBe(id);
  });

  test('every zone has a main city of its own, named in both scripts', () => {
    const zones = ZONES_BY_COUNTRY.flatMap((country) => Object.keys(country.zones));
    expect(zones.filter((zone) => mainCityOf(zone, NOW).zone !== zone)).toEqual([]);
    expect(WORLD_CITIES.filter(({ name }) => /[a-z]/i.test(name.ne))).toEqual([]);
    expect(new Set(WORLD_CITIES.map(({ id }) => id)).size).toBe(WORLD_CITIES.length);
    const namesakes = CITIES.filter(({ zone, name }) => zoneName(zone).en === name.en);
    expect(namesakes.map(({ zone }) => zoneName(zone))).toEqual(namesakes.map(({ name }) => name));
  });

  test('the sun rises on the city’s own date, also where the date line bends or has moved', () => {
    const pacific = WORLD_CITIES.filter(({ longitude }) => Math.abs(longitude) > 130);
    const wrong = ['1990-03-20', '2027-03-20']
      .map(dayOf)
      .flatMap((day) =>
        pacific.filter((each) => wallClock(citySunTimes(each, day).sunrise, each.zone).day !== day),
      );
    expect(wrong).toEqual([]);
  });
});

describe('a city’s day', () => {
  test('is within a minute of astronomy-engine in every city, at the solstices and an equinox', () => {
    const wrong = CITIES.flatMap((each) =>
      ['2027-03-20', '2027-06-21', '2027-12-22'].flatMap((date) => {
        const noon = instantAt({ day: dayOf(date), minute: 12 * 60 + 30 }, each.zone);
        const observer = new Observer(each.latitude, each.longitude, 0);
        const agrees = (ours, direction) => {
          const theirs = SearchAltitude(
            Body.Sun,
            observer,
            direction,
            new Date(noon),
            -direction * 0.52,
            -34 / 60,
          );
          return theirs ? Math.abs(ours - theirs.date.getTime()) < MINUTE_MS : ours === undefined;
        };
        const { sunrise, sunset } = citySun(dayIn(each, date));
        return agrees(sunrise, 1) && agrees(sunset, -1) ? [] : [`${each.id} ${date}`];
      }),
    );
    expect(wrong).toEqual([]);
  });

  test('at Kathmandu’s coordinates is the pack’s own', () => {
    for (let day = dayOf('2030-01-01'); day < dayOf('2031-01-01'); day += 7)
      expect(citySun(dayAt({ almanac, city: KATHMANDU }, day))).toEqual(
        kathmanduSun(dayAt({ almanac }, day)),
      );
  });

  test('has no Rahu kaal and no tithi of its own in the polar night', () => {
    expect(citySun(dayIn(city('no-tromso'), '2027-01-07'))).toEqual({ upAtNoon: false });
    expect(cityTithi(dayIn(city('no-tromso'), '2027-01-07'))).toBeUndefined();
  });

  test('names the tithi at its sunrise only where that is not Nepal’s', () => {
    // Pratipada ends at 15:43 in Nepal on 18 April, two hours before the sun rises in Dallas.
    expect(cityTithi(dayIn(city('us-dallas'), '2026-04-18'))).toBe(2);
    expect(cityTithi(dayIn(city('us-dallas'), '2026-04-14'))).toBeUndefined();
  });
});

describe('Nepal Sambat', () => {
  test.each([
    ['2026-11-09', 1146, 'Kaulaga Amai'],
    ['2026-11-10', 1147, 'Kachhalathwa Paru'],
    ['2027-01-07', 1147, 'Thinlaga Amai'],
    ['2026-04-14', 1146, 'Chaulaga Dwadashi'],
    ['2026-05-18', 1146, 'Analathwa Dwitiya'],
    ['2018-07-27', 1138, 'Dillathwa Punhi'],
  ])('on %s is %i %s', (date, year, name) => {
    expect(nepalSambat(panchanga, dayOf(date))).toMatchObject({ year, name: { en: name } });
  });

  test('turns at Mha Puja in every year of the calendar', () => {
    const wrong = [];
    for (let year = calendar.firstYear; year <= calendar.lastYear; year++) {
      const { day } = festivals.next('mha-puja', calendar.year(year).firstDay);
      const around = [day - 2, day + 1].map((each) => nepalSambat(panchanga, each).year);
      if (around.join() !== [year - 937, year - 936].join()) wrong.push(year);
    }
    expect(wrong).toEqual([]);
  });
});
