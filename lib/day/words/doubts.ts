import type { Day } from '@/core/day/day';
import { festivalMayMove } from '@/core/day/festivals';
import { yearStatusOf } from '@/core/day/year';
import { festivalStrings } from '@/lib/festivals/strings';
import type { Formatter } from '@/lib/i18n/formatter';
import { cautionOf, standingOf } from '@/lib/sources/status-text';

/** All that may yet change about the day, for a reader who does not see the screen's badge. */
export function doubtLines(day: Day, f: Formatter): string[] {
  const status = yearStatusOf(day);
  return [
    status.panchanga === 'provisional' && standingOf(status, f),
    cautionOf(status, f),
    festivalMayMove(day) && festivalStrings[f.language].unsettled,
  ].filter((line) => typeof line === 'string');
}
