import { spanBetween } from '../../dates/months';
import type { Calendar } from '../../dates/calendar';
import { addDays, type DayNumber } from '../../dates/types';

export const CHILDREN = ['boy', 'girl'] as const;
export type Child = (typeof CHILDREN)[number];

/** A boy is fed in an even month of life from the sixth, a girl in an odd one from the fifth. */
const FEEDING_MONTHS = { boy: [6, 8, 10, 12], girl: [5, 7, 9, 11] } as const;

/** A month of a child's life. The first begins at birth, so the sixth begins when five are complete. */
export interface FeedingMonth {
  readonly nth: (typeof FEEDING_MONTHS)[Child][number];
  readonly firstDay: DayNumber;
  readonly lastDay: DayNumber;
}

export function feedingMonths(calendar: Calendar, birth: DayNumber, child: Child): FeedingMonth[] {
  const length = Math.min(367, calendar.lastDay - birth + 1);
  const monthOfEachDay = Array.from({ length }, (_, age) => {
    const { years, months } = spanBetween(calendar, birth, addDays(birth, age));
    return years * 12 + months + 1;
  });
  return FEEDING_MONTHS[child]
    .filter((nth) => monthOfEachDay.includes(nth))
    .map((nth) => ({
      nth,
      firstDay: addDays(birth, monthOfEachDay.indexOf(nth)),
      lastDay: addDays(birth, monthOfEachDay.lastIndexOf(nth)),
    }));
}

export const feedingMonthOn = (months: readonly FeedingMonth[], day: DayNumber) =>
  months.find(({ firstDay, lastDay }) => day >= firstDay && day <= lastDay);
