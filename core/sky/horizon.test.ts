import {
  HorizonFromVector,
  MakeTime,
  Observer,
  RotateVector,
  Rotation_ECL_HOR,
  Spherical,
  VectorFromSphere,
} from 'astronomy-engine';
import fc from 'fast-check';
import { KATHMANDU } from './sun-times';
import { kalamsha, lagnaStarts } from './horizon';
import { ayanamsa } from './planets';

test('anywhere outside the polar circles, the signs start in turn, each on the eastern horizon', () => {
  const degrees = (most) => fc.integer({ min: -most * 10, max: most * 10 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(1913, 0), max: Date.UTC(2045, 0) }),
      fc.record({ latitude: degrees(66.5), longitude: degrees(180) }),
      (after, place) => {
        const observer = new Observer(place.latitude, place.longitude, 0);
        const starts = lagnaStarts(after, place);
        expect(starts).toHaveLength(12);
        starts.forEach(({ sign, start }, index) => {
          const time = MakeTime(new Date(start));
          const point = new Spherical(0, (sign - 1) * 30 + ayanamsa(Date.UTC(2000, 0, 1)), 1);
          const seen = HorizonFromVector(
            RotateVector(Rotation_ECL_HOR(time, observer), VectorFromSphere(point, time)),
            null,
          );
          expect(start).toBeGreaterThanOrEqual(after);
          expect(Math.abs(seen.lat)).toBeLessThan(0.02);
          expect(seen.lon).toBeLessThan(180);
          expect(sign).toBe(((starts[0].sign + index - 1) % 12) + 1);
        });
      },
    ),
    { seed: 2083, examples: [[Date.parse('2027-01-07'), KATHMANDU]] },
  );
});

test('Tromsø, inside the Arctic Circle, has no table of lagnas', () => {
  expect(lagnaStarts(Date.parse('2027-01-07'), { latitude: 69.65, longitude: 18.96 })).toEqual([]);
});

test('Venus sets with the Sun in mid-October 2026, though 15° from it, because it lies far to the south', () => {
  expect(kalamsha('venus', Date.parse('2026-10-15'), KATHMANDU)).toBeLessThan(7.5);
  expect(kalamsha('venus', Date.parse('2026-11-05'), KATHMANDU)).toBeGreaterThan(15);
});

test('on that same evening Sydney, in the south, still sees Venus', () => {
  const sydney = { latitude: -33.87, longitude: 151.21 };
  expect(kalamsha('venus', Date.parse('2026-10-15'), sydney)).toBeGreaterThan(15);
});
