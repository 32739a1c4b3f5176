import fc from 'fast-check';
import { MINUTE_MS, nearestMinute } from '../dates/types';
import { moonriseIn, moonsetIn, moonTimesIn } from './moon-times';

test('a day’s moonrise and moonset are the full search’s, to the minute, anywhere', () => {
  const degrees = (most) => fc.integer({ min: -most * 10, max: most * 10 }).map((tenths) => tenths / 10);
  const places = fc.record({ latitude: degrees(70), longitude: degrees(180) });
  const minutes = fc.noBias(fc.integer({ min: -29_000_000, max: 54_000_000 }));
  fc.assert(
    fc.property(fc.noBias(places), minutes, (place, minute) => {
      const day = { start: minute * MINUTE_MS, end: (minute + 1442) * MINUTE_MS };
      const [moonrise, moonset] = [moonriseIn(place, day), moonsetIn(place, day)].map(
        (found) => found && nearestMinute(found),
      );
      expect(moonTimesIn(place, day)).toEqual({ moonrise, moonset });
    }),
    { seed: 2083, numRuns: 1000 },
  );
});
