import { useMemo, useState } from 'react';
import { HolidaysBadge } from '@/components/festivals/HolidaysBadge';
import { ScopeFilter } from '@/components/festivals/ScopeFilter';
import { RowsCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { YearStepper } from '@/components/ui/date-sheet/DateControls';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { QuietBadge } from '@/components/ui/QuietBadge';
import { SwitchRow } from '@/components/ui/Rows';
import { EmptyState } from '@/components/ui/States';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import type { BsMonth } from '@/core/dates/calendar';
import { addDays, bsDate, type BsDate, type DayNumber } from '@/core/dates/types';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import { CEREMONIES } from '@/core/almanac/muhurat/types';
import { linkedScope } from '@/core/office/calendar/year';
import { calendarStrings } from '@/lib/calendar/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { holidayList } from '@/lib/print/holiday-list';
import { festivalsOf, holidaysOf, muhuratsOf } from '@/lib/print/lists';
import { monthCautions, monthsOf } from '@/lib/print/month';
import type { PrintContext } from '@/lib/print/page';
import { panchangaTable } from '@/lib/print/panchanga-table';
import { LAYOUTS, type Selection } from '@/lib/print/selection';
import { printStrings } from '@/lib/print/strings';
import { twelveMonths, wallCalendar } from '@/lib/print/wall-calendar';
import { yearSheet } from '@/lib/print/year-sheet';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import type { PrintJob } from '@/lib/services/printer';
import { FileButtons, PrintButtons } from './OutputButtons';
import { Preview } from './Preview';

export interface OutputProps {
  /** In the printout's language, which need not be the screen's. */
  context: PrintContext;
  selection: Selection;
  onChange(part: Partial<Selection>): void;
}

/** A printout of some months: its preview, its buttons, and what its foot warns of. */
function Printout({ context, job, months }: { context: PrintContext; job: PrintJob; months: BsMonth[] }) {
  const t = useStrings(printStrings);
  const f = useFormat();
  const cautions = months.flatMap((month) => monthCautions({ ...context, f, t }, month));
  return (
    <>
      <Preview job={job} />
      <PrintButtons job={job} />
      {cautions.length > 0 && <QuietBadge label={t.beforePrinting} notes={cautions} />}
    </>
  );
}

export function MonthOutput({ context, selection, onChange }: OutputProps) {
  const common = useStrings(commonStrings);
  const { previousMonth, nextMonth } = useStrings(calendarStrings);
  const f = useFormat();
  const [choosing, setChoosing] = useState(false);
  const { calendar } = context.almanac;
  const { what, year, month: number } = selection;
  const month = useMemo(() => calendar.month(year, number), [calendar, year, number]);
  const job = useMemo(
    () => (what === 'calendar' ? wallCalendar : panchangaTable)(context, month),
    [context, what, month],
  );
  const goTo = (date: BsDate) => onChange({ year: date.year, month: date.month });
  const stepTo = (label: string, day: DayNumber) => ({
    label,
    disabled: !calendar.hasDay(day),
    onPress: () => goTo(calendar.toBs(day)),
  });

  return (
    <>
      <Stepper
        value={`${f.month('BS', number)} ${f.number(year)}`}
        previous={stepTo(previousMonth, addDays(month.firstDay, -1))}
        next={stepTo(nextMonth, addDays(month.firstDay, month.days))}
        choose={{ label: common.choose.month, onPress: () => setChoosing(true) }}
      />
      <DateSheet
        visible={choosing}
        mode="month"
        value={bsDate(year, number, 1)}
        onDone={goTo}
        onClose={() => setChoosing(false)}
      />
      <Printout context={context} job={job} months={[month]} />
    </>
  );
}

function WholeYearOutput({ context, selection: { year, layout }, onChange }: OutputProps) {
  const job = useMemo(
    () => (layout === 'year' ? yearSheet : twelveMonths)(context, year),
    [context, layout, year],
  );
  return (
    <>
      <YearStepper year={year} onChange={(chosen) => onChange({ year: chosen })} />
      <Printout context={context} job={job} months={monthsOf(context, year)} />
    </>
  );
}

export function CalendarOutput(props: OutputProps) {
  const t = useStrings(printStrings);
  const { layout } = props.selection;
  return (
    <>
      <ChoiceChips
        fill
        label={t.layout}
        options={LAYOUTS.map((value) => ({ value, label: t.layouts[value] }))}
        value={layout}
        onChange={(chosen) => props.onChange({ layout: chosen })}
      />
      {layout === 'month' ? <MonthOutput {...props} /> : <WholeYearOutput {...props} />}
    </>
  );
}

export function ListOutput({ context, selection, onChange }: OutputProps) {
  const t = useStrings(printStrings);
  const f = useFormat();
  const { what, year, ceremony } = selection;
  const scope = useMemo(() => linkedScope(context.dayContext, selection.scope), [context, selection.scope]);
  const [withMinor, setWithMinor] = useKeptState('print.withMinor', false);
  const list = useMemo(() => {
    if (what === 'holidays') return holidaysOf(context, year, scope);
    return what === 'festivals' ? festivalsOf(context, year, withMinor) : muhuratsOf(context, year, ceremony);
  }, [context, what, year, withMinor, ceremony, scope]);
  const job = useMemo(
    () => what === 'holidays' && holidayList(context, year, scope),
    [context, what, year, scope],
  );

  return (
    <>
      <YearStepper year={year} onChange={(chosen) => onChange({ year: chosen })} />
      {what === 'holidays' && <ScopeFilter value={scope} onChange={(id) => onChange({ scope: id })} />}
      {what === 'festivals' && (
        <RowsCard>
          <SwitchRow title={t.withMinor} value={withMinor} onChange={setWithMinor} />
        </RowsCard>
      )}
      {what === 'muhurats' && (
        <ChoiceChips
          label={t.ceremony}
          options={CEREMONIES.map((value) => ({ value, label: f.name(CEREMONY_NAMES[value]) }))}
          value={ceremony}
          onChange={(chosen) => onChange({ ceremony: chosen })}
        />
      )}
      {list.entries.length === 0 ? (
        <EmptyState icon="document-outline" message={t.nothing} />
      ) : (
        <>
          {job && <Preview job={job} />}
          {job && <PrintButtons job={job} />}
          <FileButtons context={context} list={list} />
          <Text
            variant="caption"
            tone="soft"
            className="text-center"
          >{`${list.title} · ${t.entries(f.number(list.entries.length))}`}</Text>
          {job && <HolidaysBadge year={year} scope={scope} />}
        </>
      )}
    </>
  );
}
