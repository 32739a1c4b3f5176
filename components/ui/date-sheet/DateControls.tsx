import { useState } from 'react';
import { bsDate, otherEra, type DayNumber, type Era } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useStartDay } from '@/lib/time/use-time';
import { PickerField } from '../Field';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { View } from '../View';
import { DateSheet } from './DateSheet';

interface DateFieldProps {
  label: string;
  value: DayNumber | undefined;
  /** The era that it shows and opens in. */
  era?: Era;
  error?: string;
  className?: string;
  onChange(day: DayNumber): void;
}

/** A field for one of the pack's days, with its date in the other calendar beneath. */
export function DateField({ label, value, era = 'BS', error, className, onChange }: DateFieldProps) {
  const t = useStrings(commonStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const startDay = useStartDay();
  const [open, setOpen] = useState(false);
  const chosen = value !== undefined && calendar.hasDay(value);
  const date = calendar.toDate(era, chosen ? value : startDay);
  const other = otherEra(era);
  const note = error || (chosen && f.inEra(f.date(calendar.toDate(other, value)), other));
  return (
    <View className={classes('gap-1', className)}>
      <PickerField
        label={label}
        value={chosen ? f.date(date) : t.choose.day}
        icon="calendar-outline"
        onPress={() => setOpen(true)}
      />
      {!!note && (
        <Text variant="caption" tone={error ? 'red' : 'soft'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
      <DateSheet
        visible={open}
        mode="day"
        title={label}
        value={date}
        onDone={(picked) => onChange(calendar.toDay(picked))}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

/** Steps through the pack's BS years. */
export function YearStepper({
  year,
  onChange,
  className,
}: {
  year: number;
  onChange(year: number): void;
  className?: string;
}) {
  const t = useStrings(commonStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Stepper
        className={className}
        value={f.inEra(f.number(year), 'BS')}
        previous={{
          label: t.previousYear,
          disabled: year <= calendar.firstYear,
          onPress: () => onChange(year - 1),
        }}
        next={{ label: t.nextYear, disabled: year >= calendar.lastYear, onPress: () => onChange(year + 1) }}
        choose={{ label: t.choose.year, onPress: () => setOpen(true) }}
      />
      <DateSheet
        visible={open}
        mode="year"
        value={bsDate(year, 1, 1)}
        onDone={(date) => onChange(date.year)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
