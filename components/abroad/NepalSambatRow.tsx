import type { DayNumber } from '@/core/dates/types';

export function NepalSambatRow(_: { day: DayNumber }) {
  return null;
}
