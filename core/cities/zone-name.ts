import { presentZoneName } from '../dates/zone';
import type { Bilingual } from '../text/language';
import { CITIES } from './list';

/** The city after which a zone is named, in Nepali too where our list of cities has it. */
export function zoneName(zone: string): Bilingual {
  const present = presentZoneName(zone);
  const en = present.replace(/.*\//, '').replace(/_/g, ' ');
  const inZone = CITIES.filter((city) => city.zone === present);
  return (
    inZone.flatMap(({ name, region }) => [name, region]).find((name) => name.en === en) ?? { en, ne: en }
  );
}
