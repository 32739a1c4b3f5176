import type { DayNumber } from '@/core/dates/types';

export function LocalTithiNote(_: { day: DayNumber }) {
  return null;
}
