import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { addDays, type DayNumber } from '@/core/dates/types';
import type { OwnEvents } from '@/core/reminders/own-events';
import { modelsOf, type MonthModel, type MonthModels } from '@/lib/calendar/month-model';
import { canReach, holds, monthAfter, rangeOf, type Month } from '@/lib/calendar/months';
import type { MonthState } from '@/lib/calendar/use-chosen-month';
import { useShownMonth, type MonthActions } from '@/lib/calendar/use-shown-month';
import { useDayContext } from '@/lib/day/use-day';
import type { Formatter } from '@/lib/i18n/formatter';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useIsAwaited } from '@/lib/packs/bundled';
import { useOwnEvents } from '@/lib/reminders/use-own-events';
import { useEclipseMarks } from '@/lib/patro/use-eclipse-marks';
import { runInSlices } from '@/lib/runtime/run-in-slices';
import { useStartDay, useToday } from '@/lib/time/use-time';
import { useGridStyles, type GridStyles } from './grid/styles';

interface Shown {
  readonly month: Month;
  /** Missing for a month that the pack lacks, or that a browser is still fetching. */
  readonly model?: MonthModel;
  readonly models: MonthModels;
  readonly eclipses: ReadonlyMap<DayNumber, string>;
  readonly holdsToday: boolean;
  readonly hasPrevious: boolean;
  readonly hasNext: boolean;
  readonly badLink: boolean;
  readonly styles: GridStyles;
  readonly f: Formatter;
}

const ShownContext = createContext<Shown | undefined>(undefined);
const ActionsContext = createContext<MonthActions | undefined>(undefined);

/** Draws its caller again with each change of month. */
export const useShown = () => use(ShownContext)!;

export const useMonthActions = () => use(ActionsContext)!;

const LONGEST_MONTH = 32;

/** Thousands of reminders would hold up the turn into another year, so that year is laid out beforehand. */
function usePreparedNeighbours(own: OwnEvents, model?: MonthModel) {
  useEffect(() => {
    if (!model) return;
    const ends = [addDays(model.lastDay, LONGEST_MONTH), addDays(model.firstDay, -LONGEST_MONTH)];
    const stops = ends.map((day) => runInSlices(own.prepare(day), () => undefined));
    return () => stops.forEach((stop) => stop());
  }, [own, model]);
}

interface ShownMonthProps {
  state: MonthState;
  /** The grid's, which decides how much a cell says. */
  width: number;
  children: ReactNode;
}

/** Hands the month to the parts that show it, so that the screen around them is not drawn again. */
export function ShownMonth({ state, width, children }: ShownMonthProps) {
  const { month, badLink, actions } = useShownMonth(state);
  const context = useDayContext();
  const f = useFormat();
  const own = useOwnEvents();
  const today = useToday();
  const startDay = useStartDay();
  const styles = useGridStyles(width, f.language);
  const { roomy } = styles;
  const models = useMemo(() => modelsOf({ context, f, own, today, roomy }), [context, f, own, roomy, today]);
  const { calendar } = context.almanac;
  const model = useIsAwaited(rangeOf(calendar, month)) ? undefined : models(month);
  usePreparedNeighbours(own, model);
  const eclipses = useEclipseMarks(model);

  const shown = useMemo(
    () => ({
      month,
      model,
      models,
      eclipses,
      holdsToday: !!model && holds(model, startDay),
      hasPrevious: canReach(calendar, monthAfter(month, -1)),
      hasNext: canReach(calendar, monthAfter(month, 1)),
      badLink,
      styles,
      f,
    }),
    [badLink, calendar, eclipses, f, model, models, month, startDay, styles],
  );
  return (
    <ActionsContext value={actions}>
      <ShownContext value={shown}>{children}</ShownContext>
    </ActionsContext>
  );
}
