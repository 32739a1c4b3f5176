import { EclipticGeoMoon, SunPosition } from 'astronomy-engine';
import { ayanamsa, siderealLongitude, siderealSign } from './planets';

test('the ayanamsa is the 23°15′ that defines it on 21 March 1956', () => {
  expect(ayanamsa(Date.UTC(1956, 2, 21))).toBeCloseTo(23.25, 2);
});

test.each(['1915-06-01', '2027-01-07', '2044-03-01'])('tropical less ayanamsa is sidereal on %s', (date) => {
  const at = Date.parse(date);
  const sidereal = (tropical) => (tropical - ayanamsa(at) + 360) % 360;
  expect(Math.abs(siderealLongitude('sun', at) - sidereal(SunPosition(new Date(at)).elon))).toBeLessThan(
    0.01,
  );
  expect(Math.abs(siderealLongitude('moon', at) - sidereal(EclipticGeoMoon(new Date(at)).lon))).toBeLessThan(
    0.01,
  );
});

test.each([
  ['jupiter', '2024-05-01', 1, 2],
  ['jupiter', '2025-05-14', 2, 3],
  ['saturn', '2025-03-29', 11, 12],
  ['rahu', '2025-05-18', 12, 11],
  ['ketu', '2025-05-18', 6, 5],
])('%s changes sign on %s, as almanacs announced', (graha, date, from, to) => {
  expect(siderealSign(graha, Date.parse(`${date}T00:00+05:45`))).toBe(from);
  expect(siderealSign(graha, Date.parse(`${date}T23:59+05:45`))).toBe(to);
});
