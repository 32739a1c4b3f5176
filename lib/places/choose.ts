import { isUsableZone, presentZoneName, RENAMED_ZONES } from '@/core/dates/zone';
import type { City } from '@/core/places/types';
import { cityChoiceOf } from '@/lib/runtime/place';
import type { Runtime } from '@/lib/runtime/runtime';
import { DEVICE_ZONE } from '@/lib/runtime/settings';
import type { LocatedZone } from '@/lib/services/system';

export interface PlaceChoice {
  /** An IANA name, or DEVICE_ZONE. */
  readonly zone: string;
  /** Without one, the zone's main city is used. */
  readonly city?: City | null;
  readonly useLocation?: boolean;
}

/** The name, present or former, under which this device knows a zone. */
function knownName(zone: string): string | undefined {
  const former = Object.keys(RENAMED_ZONES).filter((name) => RENAMED_ZONES[name] === zone);
  return [zone, ...former].find(isUsableZone);
}

/** Sets the city and the zone together. False, with nothing changed, if this device does not know the zone. */
export function choosePlace(
  runtime: Runtime,
  { zone, city = null, useLocation = false }: PlaceChoice,
): boolean {
  const timeZone = zone === DEVICE_ZONE ? zone : knownName(zone);
  if (!timeZone) return false;
  void runtime.settings.update({ timeZone, useLocation });
  void cityChoiceOf(runtime).update({ city });
  return true;
}

/** The location tells only the zone, so a chosen city within it stays. Failing that, the device's zone is used. */
export function choiceFromLocation(runtime: Runtime, located: LocatedZone): PlaceChoice {
  const useLocation = located.kind === 'found';
  const zone = useLocation ? located.zone : runtime.services.system.timeZone();
  const { city } = cityChoiceOf(runtime).store.getState();
  return {
    zone: useLocation ? zone : DEVICE_ZONE,
    useLocation,
    city: city?.zone === presentZoneName(zone) ? city : null,
  };
}
