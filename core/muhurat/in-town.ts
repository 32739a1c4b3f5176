// This needs the ephemeris, so the app loads it only when a town other than Kathmandu is shown.
import { withElements } from '../almanac/muhurat/open';
import type { Muhurat } from '../almanac/muhurat/types';
import type { Almanac } from '../almanac/pack/types';
import type { Panchanga } from '../almanac/panchanga/types';
import { addDays, addMs, DAY_MS, type DayNumber } from '../dates/types';
import { isNepalZone } from '../dates/zone';
import { citySunTimes } from '../places/city-sun';
import type { City } from '../places/types';
import { lagnaDegree } from '../sky/lagna';
import { heldWindow, type HeldMuhurat } from './held';
import { touchesNight } from './windows/seasons';
import { bestWindows, FORGIVEN, judgeDay } from './windows/windows';

/** The panchanga with the town's sun, from one day's sunrise to the next. Nothing where there is no lagna. */
function underSunOf(town: City, panchanga: Panchanga, day: DayNumber): Panchanga | undefined {
  const { sunrise, sunset } = citySunTimes(town, day);
  const nextSunrise = citySunTimes(town, addDays(day, 1)).sunrise;
  if (!sunrise || !sunset || !nextSunrise || lagnaDegree(sunrise, town) === undefined) return undefined;
  return { ...panchanga, sunrise: (asked) => (asked === day ? sunrise : nextSunrise), sunset: () => sunset };
}

/** The pack lists eclipses, which saves the search that its builder has to make. */
function hasEclipseAtNight({ eclipses }: Almanac, panchanga: Panchanga, day: DayNumber): boolean {
  const start = panchanga.sunrise(day);
  return eclipses
    .during({ start, end: addMs(start, 2 * DAY_MS) })
    .some(({ umbra }) => umbra && touchesNight(panchanga, day, umbra));
}

const withoutWindows = (muhurat: Muhurat, town: City) => ({ ...muhurat, town, windows: [], relaxed: [] });

/** The same date's windows by a town's own sunrise and lagna. */
export function heldInTown(almanac: Almanac, muhurat: Muhurat, town: City): HeldMuhurat {
  const { day, rite } = muhurat;
  const { calendar, status } = almanac;
  const panchanga = underSunOf(town, almanac.panchanga, day);
  if (!panchanga) return withoutWindows(muhurat, town);
  const { windows, relaxed } = bestWindows(day, judgeDay({ calendar, panchanga, status }, rite, day, town));

  // A list vouches for its dates in Nepal. Abroad the date holds other hours, and may miss the nakshatra.
  if (muhurat.standing === 'possible' || !isNepalZone(town.zone)) {
    const mayRelax = [...FORGIVEN, ...muhurat.relaxed];
    if (relaxed.some((rule) => !mayRelax.includes(rule)) || hasEclipseAtNight(almanac, panchanga, day))
      return withoutWindows(muhurat, town);
  }
  const sunset = panchanga.sunset(day);
  return {
    ...muhurat,
    town,
    relaxed,
    windows: windows.map((window) => heldWindow(withElements(panchanga, window), sunset)),
  };
}
