import type { DayNumber } from '@/core/dates/types';

export function ShareDayButton(_: { day: DayNumber }) {
  return null;
}
