import { useState } from 'react';
import type { DateProblem } from '@/core/dates/errors';
import { isDateProblem, parseEitherDate } from '@/core/dates/parse';
import type { CivilDate, Era } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useStartDay } from '@/lib/time/use-time';

interface Entry {
  /** What the pickers show. Its era is the direction. */
  readonly date: CivilDate;
  readonly text: string;
  /** Why the text is not a date. */
  readonly problem?: DateProblem;
}

/** Text that names its own era, such as "1 May 2021", turns the converter round. */
function withText(date: CivilDate, text: string): Entry {
  if (!text.trim()) return { date, text };
  const parsed = parseEitherDate(text, date.era);
  return isDateProblem(parsed) ? { date, text, problem: parsed } : { date: parsed, text };
}

export function useConverter(linked: string) {
  const { calendar } = useAlmanac();
  const startDay = useStartDay();
  const [entry, setEntry] = useState(() => withText(calendar.toBs(startDay), linked));
  const outcome = entry.problem ?? calendar.locate(entry.date);

  return {
    date: entry.date,
    text: entry.text,
    /** The day, or why there is none. */
    outcome,
    type: (text: string) => setEntry(withText(entry.date, text)),
    pick: (date: CivilDate) => setEntry({ date, text: '' }),
    /** Typed figures are read again in the new era; otherwise the result becomes the input. */
    turn(era: Era) {
      if (era === entry.date.era) return;
      const sameDay = calendar.toDate(era, typeof outcome === 'number' ? outcome : startDay);
      const reread = withText(sameDay, entry.text === linked ? '' : entry.text);
      setEntry(reread.date.era === era ? reread : { date: sameDay, text: '' });
    },
  };
}
