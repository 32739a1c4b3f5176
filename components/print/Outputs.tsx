import { useMemo, useState } from 'react';
import { ScopeFilter } from '@/components/festivals/ScopeFilter';
import { RowsCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { YearStepper } from '@/components/ui/date-sheet/DateControls';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { SwitchRow } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { addDays, bsDate, type BsDate, type DayNumber } from '@/core/dates/types';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import { CEREMONIES } from '@/core/almanac/muhurat/types';
import { calendarStrings } from '@/lib/calendar/strings';
import { festivalStrings } from '@/lib/festivals/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { holidayList } from '@/lib/print/holiday-list';
import { festivalsOf, holidaysOf, muhuratsOf } from '@/lib/print/lists';
import { monthCautions, monthTitle } from '@/lib/print/month';
import type { PrintContext } from '@/lib/print/page';
import { panchangaTable } from '@/lib/print/panchanga-table';
import type { Selection } from '@/lib/print/selection';
import { wallCalendar } from '@/lib/print/wall-calendar';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { FileButtons, PrintButtons } from './OutputButtons';

interface OutputProps {
  context: PrintContext;
  selection: Selection;
  onChange(part: Partial<Selection>): void;
}

export function MonthOutput({ context, selection, onChange }: OutputProps) {
  const common = useStrings(commonStrings);
  const { previousMonth, nextMonth } = useStrings(calendarStrings);
  const [choosing, setChoosing] = useState(false);
  const { calendar } = context.almanac;
  const month = calendar.month(selection.year, selection.month);
  const goTo = (date: BsDate) => onChange({ year: date.year, month: date.month });
  const stepTo = (label: string, day: DayNumber) => ({
    label,
    disabled: !calendar.hasDay(day),
    onPress: () => goTo(calendar.toBs(day)),
  });

  return (
    <>
      <Stepper
        value={monthTitle(context, month)}
        previous={stepTo(previousMonth, addDays(month.firstDay, -1))}
        next={stepTo(nextMonth, addDays(month.firstDay, month.days))}
        choose={{ label: common.choose.month, onPress: () => setChoosing(true) }}
      />
      <DateSheet
        visible={choosing}
        mode="month"
        value={bsDate(selection.year, selection.month, 1)}
        onDone={goTo}
        onClose={() => setChoosing(false)}
      />
      <PrintButtons
        makeJob={() => (selection.what === 'calendar' ? wallCalendar : panchangaTable)(context, month)}
      />
      {monthCautions(context, month).map((caution) => (
        <Notice key={caution} message={caution} />
      ))}
    </>
  );
}

export function YearOutput({ context, selection, onChange }: OutputProps) {
  const { almanac, f, t } = context;
  const { what, year, ceremony } = selection;
  const scope = almanac.holidays.scopes().find(({ id }) => id === selection.scope);
  const { noticeNotOut } = useStrings(festivalStrings);
  const [withMinor, setWithMinor] = useKeptState('print.withMinor', false);
  const list = useMemo(() => {
    if (what === 'holidays') return holidaysOf(context, year, scope);
    return what === 'festivals' ? festivalsOf(context, year, withMinor) : muhuratsOf(context, year, ceremony);
  }, [context, what, year, withMinor, ceremony, scope]);

  return (
    <>
      <YearStepper year={year} onChange={(chosen) => onChange({ year: chosen })} />
      {what === 'holidays' && (
        <ScopeFilter value={scope} onChange={(chosen) => onChange({ scope: chosen?.id })} />
      )}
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
        <Notice message={t.nothing} />
      ) : (
        <>
          {what === 'holidays' && <PrintButtons makeJob={() => holidayList(context, year, scope)} />}
          <FileButtons context={context} list={list} />
          <Text
            variant="caption"
            tone="soft"
          >{`${list.title} · ${t.entries(f.number(list.entries.length))}`}</Text>
          {what === 'holidays' && !almanac.holidays.hasNotice(year) && (
            <Notice message={noticeNotOut(f.number(year))} />
          )}
        </>
      )}
    </>
  );
}
