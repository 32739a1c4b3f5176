import type { DayNumber } from '@/core/dates/types';

export function DayFestivals(_: { day: DayNumber }) {
  return null;
}
