import type { Instant } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { sinceSunrise, type GhadiPala } from '@/core/day/ghadi';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';

const strings = defineStrings({
  en: {
    length: (ghadi: string, pala: string) => `${ghadi} ghadi ${pala} pala`,
    until: (length: string) => `until ${length}`,
  },
  ne: { length: (ghadi, pala) => `${ghadi} घडी ${pala} पला`, until: (length) => `${length}सम्म` },
});

export const ghadiPalaWords = ({ ghadi, pala }: GhadiPala, f: Formatter) =>
  strings[f.language].length(f.number(ghadi), f.number(pala));

/**
 * An element's end: "until 9:08 am", or "ended 9:08 am" if that is before `now`.
 * By the user's setting it is "until 5 ghadi 28 pala" after the city's sunrise, as a patro prints it.
 */
export function endWords(day: Day, end: Instant, f: Formatter, now?: Instant): string {
  const since = f.ghadiPala && sinceSunrise(day, end);
  if (!since) return (now && end <= now ? f.ended : f.until)(end, day.number);
  const length = ghadiPalaWords(since, f);
  return strings[f.language].until(since.day === day.number ? length : `${f.bsShort(since.day)}, ${length}`);
}
