import { weekdayOf } from '@/core/dates/gregorian';
import type { CivilDate } from '@/core/dates/types';
import { weekdayShortName } from '@/core/dates/names';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { Chip, type ChoiceProps } from '../Choices';
import { Text } from '../Text';
import { View } from '../View';

export const sequence = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

const COLUMN_WIDTHS = { 3: 'min-w-[33.3%]', 4: 'min-w-[25%]', 6: 'min-w-[16.6%]' };

/** Chips in even columns; a label too long for its column, at a large text size, takes more room. */
export function OptionGrid<T>({
  label,
  options,
  value,
  onChange,
  columns,
}: ChoiceProps<T> & { columns: keyof typeof COLUMN_WIDTHS }) {
  return (
    <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
      {options.map((option) => (
        <View key={option.label} className={classes('max-w-full p-0.5', COLUMN_WIDTHS[columns])}>
          <Chip
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            className="px-1"
          />
        </View>
      ))}
    </View>
  );
}

interface DayGridProps {
  date: CivilDate;
  isPossible(day: number): boolean;
  onChange(day: number): void;
}

export function DayGrid({ date, isPossible, onChange }: DayGridProps) {
  const t = useStrings(commonStrings);
  const f = useFormat();
  const first = useAlmanac().calendar.locate({ ...date, day: 1 });
  const hasWeekdays = typeof first === 'number';
  return (
    // Always six weeks high, so that the year's arrows stay under the finger.
    <View
      role="radiogroup"
      aria-label={t.day}
      className="-mx-2.5 min-h-[281px] flex-row flex-wrap content-start"
    >
      {hasWeekdays &&
        sequence(0, 6).map((weekday) => (
          <Text key={weekday} variant="cell" tone="soft" aria-hidden className="w-[14.28%] text-center">
            {f.name(weekdayShortName(weekday))}
          </Text>
        ))}
      {hasWeekdays && <View style={{ width: `${weekdayOf(first) * 14.28}%` }} />}
      {sequence(1, date.era === 'BS' ? 32 : 31).map((day) => (
        <Chip
          key={day}
          role="radio"
          label={f.number(day)}
          selected={day === date.day}
          disabled={!isPossible(day)}
          onPress={() => onChange(day)}
          className={classes('w-[14.28%] min-w-0 border-0 px-0', day !== date.day && 'bg-page')}
        />
      ))}
    </View>
  );
}
