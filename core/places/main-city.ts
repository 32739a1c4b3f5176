import { addMs, DAY_MS, type Instant } from '../dates/types';
import { isUsableZone, offsetAt, presentZoneName } from '../dates/zone';
import { CITIES } from './list';
import type { City } from './types';
import { WORLD_CITIES } from './world';
import { namesakeOf } from './zone-name';

/** UTC, GMT and Etc/GMT+5 are clocks, and say nothing of where one lives. */
const NAMES_NO_PLACE = /UTC|GMT|^[+-]/;

/** For an old name such as US/Eastern. */
function cityWithSameClock(zone: string, now: Instant): City | undefined {
  if (!isUsableZone(zone)) return undefined;
  const clockOf = (each: string) => [now, addMs(now, 182 * DAY_MS)].map((at) => offsetAt(at, each)).join();
  const clock = clockOf(zone);
  return CITIES.find((city) => isUsableZone(city.zone) && clockOf(city.zone) === clock);
}

/** Where a user of a time zone most likely lives. */
export function mainCityOf(zone: string, now: Instant): City | undefined {
  if (NAMES_NO_PLACE.test(zone)) return undefined;
  const present = presentZoneName(zone);
  // The short list nearly always answers, and then start-up need not build the long one.
  return (
    CITIES.find((city) => city.zone === present) ??
    WORLD_CITIES.find((city) => city.zone === present) ??
    WORLD_CITIES.find(({ name }) => name.en === namesakeOf(present)) ??
    cityWithSameClock(zone, now)
  );
}
