import { useState } from 'react';
import { DAY_PERIODS, faceHour, hoursOf, periodAt, type DayPeriod } from '@/core/dates/clock';
import { isoTime } from '@/core/dates/iso';
import { parseTime } from '@/core/dates/parse-time';
import { minuteOf } from '@/core/reminders/reminder';
import { twoDigits } from '@/core/text/digits';
import { pickerStrings } from '@/lib/i18n/picker-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { Segments } from '../Choices';
import { OptionGrid, sequence } from '../date-sheet/Grids';
import { Field, PickerField } from '../Field';
import { Labelled } from '../Labelled';
import { PickerFooter } from '../PickerFooter';
import { Sheet } from '../Sheet';
import { useSheetState } from '../use-sheet-state';
import { View } from '../View';

const ROUND_MINUTES = sequence(0, 11).map((step) => step * 5);

interface TimeSheetProps {
  visible: boolean;
  title: string;
  /** "HH:MM". */
  value: string;
  onDone(time: string): void;
  onClose(): void;
}

/** The app's one time picker. A time is picked or typed, and only Done commits. */
export function TimeSheet({ visible, title, value, onDone, onClose }: TimeSheetProps) {
  const t = useStrings(pickerStrings);
  const f = useFormat();
  const [picked = minuteOf(value), setPicked] = useSheetState<number>(visible);
  const [typed, setTyped] = useSheetState<{ text: string; finished?: boolean }>(visible);

  const read = typed?.text.trim() ? parseTime(typed.text, f.hourCycle) : picked;
  const problem = typeof read === 'number' ? undefined : read;
  // A time that lacks only its part of the day already shows its hour and minute.
  const figures = typed && problem === 'needs-period' ? parseTime(typed.text, '24') : read;
  const time = typeof figures === 'number' ? figures : picked;
  const hour = Math.floor(time / 60);
  const minute = time % 60;

  const periods = DAY_PERIODS[f.language];
  const period = f.hourCycle === '12' ? periodAt(hour, periods) : undefined;
  const padded = (number: number) => ({ value: number, label: f.digits(twoDigits(number)) });
  const hours = period
    ? hoursOf(period).map((each) => ({ value: each, label: f.number(faceHour(each)) }))
    : sequence(0, 23).map(padded);
  // A muhurat or a birth can be at any minute, which then joins the round ones.
  const minutes = [...new Set([...ROUND_MINUTES, minuteOf(value) % 60, minute])].sort((a, b) => a - b);

  function pick(nextHour: number, nextMinute: number) {
    setTyped(undefined);
    setPicked(nextHour * 60 + nextMinute);
  }

  const pickPeriod = (next: DayPeriod) =>
    pick(hoursOf(next).find((each) => faceHour(each) === faceHour(hour)) ?? next.firstHour, minute);

  function choosePeriod(next: DayPeriod) {
    if (typed && problem === 'needs-period')
      setTyped({ text: `${typed.text.trim()} ${next.name}`, finished: true });
    else pickPeriod(next);
  }

  function finish() {
    if (problem) return;
    onDone(isoTime(time));
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={
        <PickerFooter value={problem ? undefined : f.clock(time)} disabled={!!problem} onDone={finish} />
      }
    >
      <Field
        label={t.typeTime}
        hint={problem === 'needs-period' ? t.timeProblems[problem] : t.timeExample}
        error={problem && typed?.finished ? t.timeProblems[problem] : undefined}
        value={typed?.text ?? ''}
        maxLength={40}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => setTyped({ text })}
        onBlur={() => setTyped((last) => last && { ...last, finished: true })}
        onSubmitEditing={finish}
      />
      {period && (
        <Segments
          label={t.period}
          options={periods.map((each) => ({ value: each, label: each.name }))}
          value={problem === 'needs-period' ? undefined : period}
          onChange={choosePeriod}
        />
      )}
      <Labelled
        label={t.hour}
        hint={period && hour < period.firstHour && !problem ? t.afterMidnight : undefined}
      >
        <View className="min-h-[92px]">
          <OptionGrid
            label={t.hour}
            columns={hours.length < 12 ? 4 : 6}
            options={hours}
            value={hour}
            onChange={(next) => pick(next, minute)}
          />
        </View>
      </Labelled>
      <Labelled label={t.minute}>
        <OptionGrid
          label={t.minute}
          columns={6}
          options={minutes.map(padded)}
          value={minute}
          onChange={(next) => pick(hour, next)}
        />
      </Labelled>
    </Sheet>
  );
}

interface TimeFieldProps {
  label: string;
  /** "HH:MM". */
  value: string | undefined;
  className?: string;
  onChange(time: string): void;
}

export function TimeField({ label, value, className, onChange }: TimeFieldProps) {
  const t = useStrings(pickerStrings);
  const f = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={value ? f.clock(minuteOf(value)) : t.chooseTime}
        icon="time-outline"
        className={className}
        onPress={() => setOpen(true)}
      />
      <TimeSheet
        visible={open}
        title={label}
        value={value || '06:00'}
        onDone={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
