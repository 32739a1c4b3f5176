import { wholeBlocks } from '@/core/almanac/columns/events';
import type { Calendar } from '@/core/dates/calendar';
import { addDays } from '@/core/dates/types';
import { packInstant } from '@/core/dates/zone';

/** Enough for an asta that is under way on the first day, and for what is coming on the last. */
const MARGIN_DAYS = 120;

/** The time for which the pack lists the sky's events. */
export const eventSpan = ({ firstDay, lastDay }: Calendar) =>
  wholeBlocks({
    start: packInstant(addDays(firstDay, -MARGIN_DAYS), 0),
    end: packInstant(addDays(lastDay, MARGIN_DAYS), 0),
  });
