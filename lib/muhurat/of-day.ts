import type { DayNumber } from '@/core/dates/types';
import { NAMED_CEREMONIES, type Muhurat } from '@/core/almanac/muhurat/types';
import type { Almanac } from '@/core/almanac/pack/types';

/** What Day Detail lists: the published muhurats, then the ceremonies for which it is a possible day. */
export function muhuratsOfDay({ muhurats }: Almanac, day: DayNumber): Muhurat[] {
  const found = NAMED_CEREMONIES.flatMap((rite) => muhurats.find(day, rite) ?? []);
  return [...muhurats.on(day), ...found.filter(({ standing }) => standing === 'possible')];
}
