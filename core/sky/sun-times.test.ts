import { Body, Observer, SearchAltitude } from 'astronomy-engine';
import fc from 'fast-check';
import { adToDay } from '../dates/gregorian';
import { isoTime } from '../dates/iso';
import { DAY_MS } from '../dates/types';
import { packClock } from '../dates/zone';
import { KATHMANDU, kathmanduSunTimes, sunTimes } from './sun-times';

const day = (year, month, day) => adToDay({ year, month, day });
const anyDay = fc.integer({ min: day(1913, 1, 1), max: day(2044, 12, 31) });
const TROMSO = { latitude: 69.65, longitude: 18.96 };

function secondsFromEphemeris(place, day) {
  const observer = new Observer(place.latitude, place.longitude, 0);
  const noon = (day + 0.5 - place.longitude / 360) * DAY_MS;
  const search = (direction, from) =>
    SearchAltitude(Body.Sun, observer, direction, new Date(from), 0.5, -34 / 60).date.getTime();
  const { sunrise, sunset } = sunTimes(place, day);
  return (
    Math.max(Math.abs(sunrise - search(1, noon - DAY_MS / 2)), Math.abs(sunset - search(-1, noon))) / 1000
  );
}

test('gives the times that the patro prints for Kathmandu', () => {
  const { sunrise, sunset } = kathmanduSunTimes(day(2027, 1, 7));
  expect([sunrise, sunset].map((at) => isoTime(packClock(at + 30_000).minute))).toEqual(['06:57', '17:23']);
});

test('is within 4 seconds of a full ephemeris in Kathmandu, in every year of the calendar', () => {
  fc.assert(
    fc.property(anyDay, (day) => secondsFromEphemeris(KATHMANDU, day) < 4),
    { seed: 2083, numRuns: 300 },
  );
});

test('is within 10 seconds of it anywhere up to 62° from the equator', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 10, max: limit * 10 }).map((tenths) => tenths / 10);
  const anyPlace = fc.record({ latitude: degrees(62), longitude: degrees(180) });
  fc.assert(
    fc.property(anyPlace, anyDay, (place, day) => secondsFromEphemeris(place, day) < 10),
    { seed: 2083, numRuns: 300 },
  );
});

test('tells the polar night from the midnight sun', () => {
  expect(sunTimes(TROMSO, day(2026, 12, 21))).toEqual({ upAtNoon: false });
  expect(sunTimes(TROMSO, day(2027, 6, 21))).toEqual({ upAtNoon: true });
});

test('sunrises and sunsets take turns through a polar year', () => {
  const events = [];
  for (let each = day(2027, 1, 1); each < day(2028, 1, 1); each++) {
    const { sunrise, sunset } = sunTimes(TROMSO, each);
    if (sunrise) events.push({ rising: true, at: sunrise });
    if (sunset) events.push({ rising: false, at: sunset });
  }
  expect(events.length).toBeGreaterThan(480);
  events.forEach(({ rising, at }, index) => {
    expect(rising).toBe(index % 2 === 0);
    expect(at).toBeGreaterThan(events[index - 1]?.at ?? 0);
  });
});
