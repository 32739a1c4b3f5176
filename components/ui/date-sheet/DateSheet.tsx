import { adMonthShortName } from '@/core/dates/names';
import { ERAS, type CivilDate, type Era } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { pickerStrings } from '@/lib/i18n/picker-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { Segments } from '../Choices';
import { PickerFooter } from '../PickerFooter';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';
import { useSheetState } from '../use-sheet-state';
import { View } from '../View';
import { DayGrid, OptionGrid, sequence } from './Grids';
import { summaryOf, type DateMode } from './summary';
import { TypedDateField } from './TypedDateField';
import { useDateDraft } from './use-date-draft';
import { YearPage } from './YearPage';

interface DateSheetProps<E extends Era> {
  visible: boolean;
  mode: DateMode;
  value: CivilDate<E>;
  title?: string;
  /** Also offers the year before the pack and the year after it; the caller says that they are not available. */
  pastEnds?: boolean;
  /** Gets the date in the era of `value`, whichever it was chosen in. */
  onDone(date: CivilDate<E>): void;
  onClose(): void;
}

/** The app's one date picker. A day is picked or typed, in BS or AD. Only Done commits. */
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
  const words = useStrings(pickerStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const draft = useDateDraft(value, visible, pastEnds ? 1 : 0);
  const { date, firstYear, lastYear, typed, pick } = draft;
  const { era, year } = date;
  const [listedYear = mode === 'year' ? year : undefined, setListedYear] = useSheetState<number>(visible);

  const allowed = (each: CivilDate) =>
    mode !== 'day' || (pastEnds && era === value.era) || typeof calendar.locate(each) === 'number';
  const ready = allowed(date) && !typed?.problem;

  function finish() {
    if (!ready) return;
    const chosen = era === value.era ? date : calendar.toDate(value.era, calendar.toDay(date));
    onDone({ ...chosen, era: value.era });
    onClose();
  }

  const monthName = (month: number) => (era === 'AD' ? f.name(adMonthShortName(month)) : f.month(era, month));
  const summary = typed?.problem ? undefined : summaryOf(date, mode, calendar, f);
  return (
    <Sheet
      visible={visible}
      title={title ?? t.choose[mode]}
      onClose={onClose}
      footer={<PickerFooter {...summary} disabled={!ready} onDone={finish} />}
    >
      {mode === 'day' && (
        <TypedDateField
          era={era}
          value={typed?.text ?? ''}
          error={typed?.problem && !typed.halfTyped ? f.problem(typed.problem) : undefined}
          onChangeText={(text) => {
            draft.type(text);
            setListedYear(undefined);
          }}
          onBlur={draft.finishTyping}
          onSubmitEditing={finish}
        />
      )}
      {listedYear !== undefined ? (
        <YearPage
          around={listedYear}
          firstYear={firstYear}
          lastYear={lastYear}
          value={year}
          onTurn={setListedYear}
          onChange={(chosen) => {
            pick({ year: chosen });
            setListedYear(undefined);
          }}
        />
      ) : (
        <>
          <View className="flex-row flex-wrap gap-2">
            {mode === 'day' && (
              <View className="grow">
                <Segments
                  label={words.calendar}
                  options={ERAS.map((each) => ({ value: each, label: f.era(each) }))}
                  value={era}
                  onChange={draft.turn}
                />
              </View>
            )}
            <Stepper
              className="max-w-full grow basis-[11rem]"
              value={mode === 'day' ? f.number(year) : f.inEra(f.number(year), era)}
              previous={{
                label: t.previousYear,
                disabled: year === firstYear,
                onPress: () => pick({ year: year - 1 }),
              }}
              next={{
                label: t.nextYear,
                disabled: year === lastYear,
                onPress: () => pick({ year: year + 1 }),
              }}
              choose={{ label: t.choose.year, onPress: () => setListedYear(year) }}
            />
          </View>
          <OptionGrid
            label={t.month}
            columns={4}
            options={sequence(1, 12).map((month) => ({ value: month, label: monthName(month) }))}
            value={date.month}
            onChange={(month) => pick({ month })}
          />
          {mode === 'day' && (
            <DayGrid
              date={date}
              isPossible={(day) => day <= draft.daysInMonth && allowed({ ...date, day })}
              onChange={(day) => pick({ day })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
