import { ECLIPSED_BODIES, type EclipsedBody } from '@/core/sky/eclipse-types';
import { createSearch } from '@/core/text/search';

const NAMES = {
  sun: ['Solar eclipse', 'Surya grahan', 'सूर्य ग्रहण', 'Sutak'],
  moon: ['Lunar eclipse', 'Chandra grahan', 'चन्द्र ग्रहण', 'Sutak'],
};

let search: ((query: string) => EclipsedBody[]) | undefined;

/** Which eclipses a search asks for, if any. */
export function eclipsesAskedFor(query: string): EclipsedBody[] {
  if (query.trim().length < 3) return [];
  search ??= createSearch(ECLIPSED_BODIES, (body) => NAMES[body]);
  return search(query);
}
