import fc from 'fast-check';
import { TOP_SPEED } from '@/core/sky/chart';
import { signOf } from '@/core/sky/grahas';
import { daylightOf } from '@/core/almanac/panchanga/day-parts';
import { siderealLongitude } from '@/core/sky/planets';
import { KATHMANDU } from '@/core/sky/sun-times';
import { sunLongitude } from '@/core/sky/surya-siddhanta';
import { openPackFile } from '@/almanac/bundled';
import { isPlanetOnArc, planetSign } from '@/core/muhurat/windows/planet-places';
import { stretchesOf } from '@/core/muhurat/windows/stretches';

const bundled = openPackFile();
const modernFrom2085 = {
  ...bundled,
  status: (year) => ({ ...bundled.status(year), ...(year >= 2085 && { method: 'modern' }) }),
};
const modernSun = (instant) => siderealLongitude('sun', instant);

test.each([
  ['2084-07-15', sunLongitude, modernSun],
  ['2085-07-15', modernSun, sunLongitude],
])('the Sun of %s follows the method of its year', (date, ownMethod, otherMethod) => {
  const day = bundled.calendar.dayOfIso(date);
  const [{ start, end, sun, middle }] = stretchesOf(
    modernFrom2085,
    day,
    daylightOf(bundled.panchanga, day),
    KATHMANDU,
  );
  expect(sun(middle)).toBeCloseTo(ownMethod((start + end) / 2), 6);
  expect(sun(middle)).not.toBeCloseTo(otherMethod((start + end) / 2), 1);
});

test('a planet is placed rightly from earlier readings, in whatever order the moments come', () => {
  const steps = fc.array(fc.integer({ min: -300, max: 600 }), { minLength: 40, maxLength: 40 });
  const planets = fc.constantFrom(...Object.keys(TOP_SPEED));
  fc.assert(
    fc.property(planets, fc.integer({ min: 0, max: 800_000 }), steps, (planet, firstHour, hours) => {
      let instant = firstHour * 3_600_000;
      for (const step of hours) {
        instant += step * 3_600_000;
        const longitude = siderealLongitude(planet, instant);
        // Between two midnights a planet is taken to move evenly, which is this close.
        if (Math.abs((longitude % 10) - 5) > 4.95) continue;
        const from = longitude - (longitude % 10);
        const next = (from + 10) % 360;
        expect(planetSign(planet, instant)).toBe(signOf(longitude));
        expect(isPlanetOnArc(planet, instant, { from: next, to: next + 10 })).toBe(false);
        expect(isPlanetOnArc(planet, instant, { from, to: from + 10 })).toBe(true);
      }
    }),
    { seed: 2084, numRuns: 60 },
  );
});
