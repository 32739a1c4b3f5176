import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import type { Day } from '@/core/day/day';
import { publishedMuhurats } from '@/core/day/muhurats';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import type { FactWords } from './fact';

const strings = defineStrings({ en: { muhurat: 'Muhurat' }, ne: { muhurat: 'साइत' } });

/** The ceremonies for which the day is published. Away from the app, a possible day would pass for one. */
export function muhuratWords(day: Day, f: Formatter): FactWords | undefined {
  const rites = publishedMuhurats(day).map(({ rite }) => f.name(CEREMONY_NAMES[rite]));
  return rites.length > 0 ? { label: strings[f.language].muhurat, value: rites.join(', ') } : undefined;
}
