import { moonLongitude, sunLongitude } from './surya-siddhanta';

test.each([
  ['1950-01-01T00:00Z', 256.7187, 38.5422],
  ['2000-01-01T12:00Z', 256.2704, 198.1698],
  ['2025-04-14T00:00Z', 359.9956, 191.431],
  ['2027-01-07T00:00Z', 261.9155, 252.9325],
  ['2040-06-30T18:00Z', 74.7077, 333.3477],
])('at %s the Sun is at %f° and the Moon at %f°', (moment, sun, moon) => {
  expect(sunLongitude(Date.parse(moment))).toBeCloseTo(sun, 3);
  expect(moonLongitude(Date.parse(moment))).toBeCloseTo(moon, 3);
});
