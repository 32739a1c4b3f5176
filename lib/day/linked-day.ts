import type { Calendar } from '@/core/dates/calendar';
import type { DateProblem } from '@/core/dates/errors';
import { isDateProblem, parseDate } from '@/core/dates/parse';
import type { DayNumber } from '@/core/dates/types';

/** The day that a link's BS date names, or why it names none. */
export function linkedDay(calendar: Calendar, parameter: unknown): DayNumber | DateProblem {
  const date = parseDate(String(parameter), 'BS', undefined, calendar);
  return isDateProblem(date) ? date : calendar.locate(date);
}
