import { instantAt, isNepalZone, wallClock, type WallClock } from '@/core/dates/zone';
import { departuresOf } from '@/core/karmakanda/departures';
import type { SankalpaForm } from '@/core/karmakanda/open';
import { composeSankalpa, type Performer } from '@/core/karmakanda/sankalpa';
import { citySunTimes } from '@/core/places/city-sun';
import { useCity } from '@/lib/places/city';
import { useAlmanac } from '../almanac/use-almanac';
import { useNow, useZone } from '../time/use-time';
import { usePreference } from './preferences';

/** Minutes after midnight. It stands for sunrise abroad, where there is no city or the sun does not rise. */
const USUAL_SUNRISE = 6 * 60;

export function usePerformer(): Performer {
  const zone = useZone();
  return {
    gotra: usePreference('gotra'),
    name: usePreference('name'),
    place: usePreference('place'),
    speaker: usePreference('speaker'),
    land: usePreference('land') ?? (isNepalZone(zone) ? 'nepal' : 'abroad'),
  };
}

/** The sankalpa for a time on the zone's clock, or for now. It has no lines where the pack lacks the day. */
export function useSankalpa(form: SankalpaForm, chosen: WallClock | undefined) {
  const almanac = useAlmanac();
  const zone = useZone();
  const now = useNow();
  const city = useCity();
  const performer = usePerformer();
  const instant = chosen ? instantAt(chosen, zone) : now;
  const { day } = wallClock(instant, zone);
  if (!almanac.calendar.hasDay(day)) return { instant, day };
  const sunrise = isNepalZone(zone)
    ? almanac.panchanga.sunrise(day)
    : ((city?.zone === zone ? citySunTimes(city, day).sunrise : undefined) ??
      instantAt({ day, minute: USUAL_SUNRISE }, zone));
  return {
    instant,
    day,
    lines: composeSankalpa(form, almanac, { instant, day, sunrise }, performer),
    departures: departuresOf(almanac.panchanga, { instant, day, sunrise }),
    status: almanac.status(almanac.calendar.toBs(day).year),
  };
}
