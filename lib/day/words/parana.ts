import type { Day } from '@/core/day/day';
import { paranaAfter } from '@/core/day/parana';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';

const strings = defineStrings({ en: { parana: 'Break the fast' }, ne: { parana: 'पारण' } });

/** "Break the fast: 5 Magh, 6:56 – 9:03 am", for one who keeps an Ekadashi on that day. */
export function paranaLine(fast: Day, f: Formatter): string | undefined {
  const window = paranaAfter(fast);
  return window && `${strings[f.language].parana}: ${f.timeRange(window, fast.number)}`;
}
