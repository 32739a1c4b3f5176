import { useState } from 'react';
import type { DateProblem } from '@/core/dates/errors';
import { isDateProblem, parseEitherDate } from '@/core/dates/parse';
import type { CivilDate, Era } from '@/core/dates/types';
import { isUnfinished, wasPasted } from '@/core/dates/typing';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useLayout } from '@/lib/theme/use-theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';
import { DayGrid, OptionGrid, sequence } from './Grids';
import { TypedDateField } from './TypedDateField';

const YEARS_A_PAGE = 20;

/** How many days are offered in a BS year that the pack lacks. */
const UNKNOWN_MONTH_DAYS = 30;

interface DateSheetProps<E extends Era> {
  visible: boolean;
  /** The finest part that is chosen. */
  mode: 'year' | 'month' | 'day';
  value: CivilDate<E>;
  title?: string;
  /** Also offers the year before the pack and the year after it; the caller says that they are not available. */
  pastEnds?: boolean;
  onDone(date: CivilDate<E>): void;
  onClose(): void;
}

/** The app's one date picker. Only Done commits. */
export function DateSheet<E extends Era>({
  visible,
  mode,
  value,
  title,
  pastEnds,
  onDone,
  onClose,
}: DateSheetProps<E>) {
  const t = useStrings(commonStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const { isWide } = useLayout();
  const [typed, setTyped] = useState<{ text: string; problem?: DateProblem; halfTyped?: boolean }>();
  const [changes, setChanges] = useState<Partial<CivilDate<E>>>({});
  const [listedYear, setListedYear] = useState<number>();
  const [wasVisible, setWasVisible] = useState(visible);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) {
      setTyped(undefined);
      setChanges({});
      setListedYear(undefined);
    }
  }

  const margin = pastEnds ? 1 : 0;
  const firstYear = calendar.toDate(value.era, calendar.firstDay).year - margin;
  const lastYear = calendar.toDate(value.era, calendar.lastDay).year + margin;
  const wanted = { ...value, ...changes };
  const year = Math.min(Math.max(wanted.year, firstYear), lastYear);
  const days = calendar.daysInMonth(value.era, year, wanted.month) ?? UNKNOWN_MONTH_DAYS;
  const draft = { ...wanted, year, day: Math.min(wanted.day, days) };
  const allowed = (date: CivilDate) =>
    pastEnds || mode !== 'day' || typeof calendar.locate(date) === 'number';
  const ready = allowed(draft) && !typed?.problem;

  function change(part: Partial<CivilDate<E>>) {
    setTyped(undefined);
    setChanges({ ...changes, ...part });
  }

  function type(text: string) {
    if (!text.trim()) return setTyped({ text });
    const parsed = parseEitherDate(text, value.era, calendar);
    const day = isDateProblem(parsed) ? parsed : calendar.locate(parsed);
    if (typeof day !== 'number') {
      const halfTyped = isUnfinished(day) && !wasPasted(typed?.text ?? '', text);
      return setTyped({ text, problem: day, halfTyped });
    }
    setTyped({ text });
    setChanges({ ...calendar.toDate(value.era, day), era: value.era });
    setListedYear(undefined);
  }

  const pageYear = listedYear ?? (mode === 'year' ? year : undefined);
  function yearPage(anchor: number) {
    const start = anchor - (anchor % YEARS_A_PAGE);
    const from = Math.max(start, firstYear);
    const to = Math.min(start + YEARS_A_PAGE - 1, lastYear);
    return (
      <>
        <Stepper
          value={f.digits(`${from} – ${to}`)}
          previous={{
            label: t.earlierYears,
            disabled: from === firstYear,
            onPress: () => setListedYear(from - 1),
          }}
          next={{ label: t.laterYears, disabled: to === lastYear, onPress: () => setListedYear(to + 1) }}
          choose={{ label: t.back, onPress: () => setListedYear(undefined) }}
        />
        <OptionGrid
          label={t.year}
          columns={4}
          options={sequence(from, to).map((each) => ({ value: each, label: f.number(each) }))}
          value={year}
          onChange={(chosen) => {
            change({ year: chosen });
            setListedYear(undefined);
          }}
        />
      </>
    );
  }

  function finish() {
    if (!ready) return;
    onDone(draft);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title ?? t.choose[mode]}
      onClose={onClose}
      footer={<Button variant="primary" label={t.done} disabled={!ready} onPress={finish} />}
    >
      {/* At a desk, typing a date is quicker than finding its year. */}
      {isWide && mode === 'day' && (
        <TypedDateField
          era={value.era}
          value={typed?.text ?? ''}
          error={typed?.problem && !typed.halfTyped ? f.problem(typed.problem) : undefined}
          onChangeText={type}
          onBlur={() => setTyped((last) => last && { ...last, halfTyped: false })}
          onSubmitEditing={finish}
        />
      )}
      {pageYear !== undefined ? (
        yearPage(pageYear)
      ) : (
        <>
          <Stepper
            value={`${f.number(year)} ${f.era(value.era)}`}
            previous={{
              label: t.previousYear,
              disabled: year === firstYear,
              onPress: () => change({ year: year - 1 }),
            }}
            next={{
              label: t.nextYear,
              disabled: year === lastYear,
              onPress: () => change({ year: year + 1 }),
            }}
            choose={{ label: t.choose.year, onPress: () => setListedYear(year) }}
          />
          <OptionGrid
            label={t.month}
            columns={3}
            options={sequence(1, 12).map((month) => ({ value: month, label: f.month(value.era, month) }))}
            value={draft.month}
            onChange={(month) => change({ month })}
          />
          {mode === 'day' && (
            <DayGrid
              date={draft}
              isPossible={(day) => day <= days && allowed({ ...draft, day })}
              onChange={(day) => change({ day })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
