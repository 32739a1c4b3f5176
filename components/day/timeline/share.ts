import type { Instant, Interval } from '@/core/dates/types';

/** How far along the timeline an instant lies, from 0 to 1. */
export const shareAt = ({ start, end }: Interval, instant: Instant) =>
  Math.min(Math.max((instant - start) / (end - start), 0), 1);
