import type { Day } from '@/core/day/day';
import { tithiOf } from '@/core/day/tithi';
import type { Formatter } from '@/lib/i18n/formatter';
import { elementWords } from './elements';
import { tithiWords } from './tithi';

/** "Shukla Dwitiya". */
export function tithiTitle(day: Day, f: Formatter): string {
  const { paksha, names } = tithiWords(day, f);
  return `${paksha} ${names[0]}`;
}

/** When the day's tithi ends; then any skipped tithi, which no other day will show. */
export const tithiEndLines = (day: Day, f: Formatter) =>
  (elementWords(day, 'tithi', f).details ?? []).slice(0, tithiOf(day).skipped ? 2 : 1);
