import type { Instant } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import type { Formatter } from '@/lib/i18n/formatter';
import { elementWords } from './elements';
import { tithiWords } from './tithi';

/** "Shukla Dwitiya". */
export function tithiTitle(day: Day, f: Formatter): string {
  const { paksha, names } = tithiWords(day, f);
  return `${paksha} ${names[0]}`;
}

/** When the day's tithi ends; then any skipped tithi, which no other day will show. */
export const tithiEndLines = (day: Day, f: Formatter, now?: Instant) =>
  elementWords(day, 'tithi', f, { withNext: false, now }).details ?? [];
