import type { Calendar } from '@/core/dates/calendar';
import type { DateProblem } from '@/core/dates/errors';
import { isDateProblem, parseEitherDate } from '@/core/dates/parse';
import type { CivilDate } from '@/core/dates/types';

export interface Entry {
  /** What the pickers show. Its era is the direction. */
  readonly date: CivilDate;
  readonly text: string;
  /** Why the text is not a date. */
  readonly problem?: DateProblem;
}

/** Text that names its own era, such as "1 May 2021", turns the converter round. */
export function withText(calendar: Calendar, date: CivilDate, text: string): Entry {
  if (!text.trim()) return { date, text };
  const parsed = parseEitherDate(text, date.era, calendar);
  return isDateProblem(parsed) ? { date, text, problem: parsed } : { date: parsed, text };
}

const LAST_WORD = /[a-z\u0900-\u0963]+$/i;

/** Passes over the word being typed after a date, since "Ad" may be the start of "Aditbar" and no era. */
export function withTextSoFar(calendar: Calendar, date: CivilDate, text: string): Entry {
  const before = withText(calendar, date, text.replace(LAST_WORD, ''));
  return before.text.trim() && !before.problem ? { date: before.date, text } : withText(calendar, date, text);
}
