import {
  HorizonFromVector,
  MakeTime,
  Observer,
  RotateVector,
  Rotation_ECL_HOR,
  Spherical,
  VectorFromSphere,
} from 'astronomy-engine';
import { KATHMANDU } from './sun-times';
import { kalamsha, lagnaStarts } from './horizon';
import { ayanamsa } from './planets';

test.each(['1950-03-01', '2027-01-07', '2034-08-15'])(
  'each sign’s first point is on the eastern horizon as its lagna starts, on %s',
  (date) => {
    const observer = new Observer(KATHMANDU.latitude, KATHMANDU.longitude, 0);
    const starts = lagnaStarts(Date.parse(date));
    starts.forEach(({ sign, start }, index) => {
      const time = MakeTime(new Date(start));
      const point = new Spherical(0, (sign - 1) * 30 + ayanamsa(Date.UTC(2000, 0, 1)), 1);
      const seen = HorizonFromVector(
        RotateVector(Rotation_ECL_HOR(time, observer), VectorFromSphere(point, time)),
        null,
      );
      expect(Math.abs(seen.lat)).toBeLessThan(0.02);
      expect(seen.lon).toBeLessThan(180);
      expect(sign).toBe(((starts[0].sign + index - 1) % 12) + 1);
    });
  },
);

test('Venus sets with the Sun in mid-October 2026, though 15° from it, because it lies far to the south', () => {
  expect(kalamsha('venus', Date.parse('2026-10-15'))).toBeLessThan(7.5);
  expect(kalamsha('venus', Date.parse('2026-11-05'))).toBeGreaterThan(15);
});
