import type { DayNumber } from '@/core/dates/types';

export function DayMuhurats(_: { day: DayNumber }) {
  return null;
}
