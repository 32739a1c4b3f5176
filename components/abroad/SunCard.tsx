import type { DayNumber } from '@/core/dates/types';

export function SunCard(_: { day: DayNumber }) {
  return null;
}
