import { addDays, type DayNumber } from '../../dates/types';
import { citySunTimes } from '../../places/city-sun';
import type { City } from '../../places/types';
import { cached } from '../columns/cached';
import type { Panchanga } from '../panchanga/types';

/** The sun by which a day is kept. A pack's panchanga is Kathmandu's. */
export type Sun = Pick<Panchanga, 'sunrise' | 'sunset'>;

export interface LocalSun extends Sun {
  /** Whether a day within `reach` of this one lacks its sunrise or its sunset. Do not ask for those. */
  isPolarNear(day: DayNumber, reach: number): boolean;
}

/** The midnight sun reaches 66°, since the air lifts it. */
const ALWAYS_SETS_BELOW = 65.5;
const DAYS_KEPT = 400;

export function localSunOf(city: City): LocalSun {
  const timesOn = cached((day: DayNumber) => citySunTimes(city, day), DAYS_KEPT);
  return {
    sunrise: (day) => timesOn(day).sunrise!,
    sunset: (day) => timesOn(day).sunset!,
    isPolarNear(middle, reach) {
      if (Math.abs(city.latitude) < ALWAYS_SETS_BELOW) return false;
      for (let day = addDays(middle, -reach); day <= middle + reach; day++) {
        const { sunrise, sunset } = timesOn(day);
        if (sunrise === undefined || sunset === undefined) return true;
      }
      return false;
    },
  };
}
