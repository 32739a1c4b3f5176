import type { DateProblem } from '@/core/dates/errors';
import { isDateProblem, parseEitherDate } from '@/core/dates/parse';
import type { CivilDate, Era } from '@/core/dates/types';
import { isUnfinished, wasPasted } from '@/core/dates/typing';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useSheetState } from '../use-sheet-state';

/** How many days are offered in a BS year that the pack lacks. */
const UNKNOWN_MONTH_DAYS = 30;

interface Typed {
  text: string;
  /** How its bare numbers are read. */
  era: Era;
  problem?: DateProblem;
  halfTyped?: boolean;
}

/** The date in an open date sheet, as it is picked, typed, or turned to the other era. */
export function useDateDraft(value: CivilDate, visible: boolean, extraYears: number) {
  const { calendar } = useAlmanac();
  const [typed, setTyped] = useSheetState<Typed>(visible);
  const [wanted = value, setWanted] = useSheetState<CivilDate>(visible);

  const firstYear = calendar.toDate(wanted.era, calendar.firstDay).year - extraYears;
  const lastYear = calendar.toDate(wanted.era, calendar.lastDay).year + extraYears;
  const year = Math.min(Math.max(wanted.year, firstYear), lastYear);
  const daysInMonth = calendar.daysInMonth(wanted.era, year, wanted.month) ?? UNKNOWN_MONTH_DAYS;
  const date: CivilDate = { ...wanted, year, day: Math.min(wanted.day, daysInMonth) };

  function read(text: string, era: Era): CivilDate | DateProblem {
    const parsed = parseEitherDate(text, era, calendar);
    const day = isDateProblem(parsed) ? parsed : calendar.locate(parsed);
    return typeof day === 'number' ? parsed : day;
  }

  function pick(part: Partial<CivilDate>) {
    setTyped(undefined);
    setWanted({ ...wanted, ...part });
  }

  return {
    date,
    firstYear,
    lastYear,
    daysInMonth,
    typed,
    pick,

    type(text: string) {
      // Text keeps the era that it began in, since "Ad" on its way to "Aditbar" turns the sheet for a moment.
      const continues = typed?.text && text && (text.startsWith(typed.text) || typed.text.startsWith(text));
      const era = continues ? typed.era : date.era;
      if (!text.trim()) return setTyped({ text, era });
      const found = read(text, era);
      if (isDateProblem(found)) {
        const halfTyped = isUnfinished(found) && !wasPasted(typed?.text ?? '', text);
        return setTyped({ text, era, problem: found, halfTyped });
      }
      setTyped({ text, era });
      setWanted(found);
    },

    finishTyping: () => setTyped((last) => last && { ...last, halfTyped: false }),

    /** Typed numbers such as 1996-03-14 are read again in the new era. A picked date stays the same day. */
    turn(era: Era) {
      if (era === date.era) return;
      const reread = typed && read(typed.text, era);
      if (reread && !isDateProblem(reread) && reread.era === era) {
        setTyped({ text: typed.text, era });
        return setWanted(reread);
      }
      const day = calendar.locate(date);
      const nearestEnd = year - firstYear < lastYear - year ? calendar.firstDay : calendar.lastDay;
      pick(calendar.toDate(era, typeof day === 'number' ? day : nearestEnd));
    },
  };
}
