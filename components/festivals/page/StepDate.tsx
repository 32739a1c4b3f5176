import { Art } from '@/components/art/Art';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { dayAt } from '@/core/day/day';
import { dayOffOf } from '@/core/day/holidays';
import type { DaySpan } from '@/core/festivals/season-steps';
import { useDayContext } from '@/lib/day/use-day';
import { dateAbroad } from '@/lib/day/words/both-days';
import { spansText } from '@/lib/calendar/spans';
import { holidayLabel } from '@/lib/day/words/holidays';
import { useFormat } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useColours, useIsDark } from '@/lib/theme/use-theme';

/** A holiday's mark, as in the month's grid: solid, or dashed where it is only expected. */
export function HolidayFoot({ width, expected }: { width: number; expected: boolean }) {
  const line = { d: `M1 1.5H${width - 1}`, stroke: useColours().red };
  const stroke = expected ? { strokeWidth: 1.5, strokeDasharray: '3 4.5' } : { strokeWidth: 2 };
  return <Art drawing={{ width, height: 3, shapes: [{ ...line, ...stroke }] }} />;
}

const NUMERALS = { main: 'screen', festival: 'heading', between: 'label' } as const;

/** Nepali writes the AD month in full. */
const WIDTHS = { en: 'w-[4.75rem]', ne: 'w-[5.5rem]' };

interface StepDateProps {
  span: DaySpan;
  kind: keyof typeof NUMERALS;
  /** For a season that runs into a second BS month. */
  withMonth: boolean;
}

/** The BS day over the AD date. */
export function StepDate({ span, kind, withMonth }: StepDateProps) {
  const f = useFormat();
  const context = useDayContext();
  const dark = useIsDark();
  const { calendar } = context.almanac;
  const first = dayAt(context, span.firstDay);
  const { isOff, holiday, expected } = dayOffOf(first);
  const ends = [...new Set([span.firstDay, span.lastDay])].map((day) => calendar.toBs(day));
  const washed = holiday === 'mine' && kind !== 'main' && !(expected && dark);
  return (
    <View className={classes('my-1 max-w-[36%] items-center py-1', WIDTHS[f.language])}>
      {washed && (
        <View className={classes('absolute inset-0 rounded-lg bg-red-wash', expected && 'opacity-50')} />
      )}
      <Text variant={NUMERALS[kind]} tone={isOff ? 'red' : 'ink'} className="-mb-0.5 text-center font-bold">
        {ends.map(({ day }) => f.number(day)).join('–')}
      </Text>
      {withMonth && (
        <Text variant="small" tone={isOff ? 'red' : 'ink'} className="text-center font-semibold">
          {[...new Set(ends.map(({ month }) => f.month('BS', month)))].join('–')}
        </Text>
      )}
      <Text variant="small" tone="soft" className="text-center">
        {ends.length === 1 ? dateAbroad(span.firstDay, f) : spansText(calendar, 'AD', [span], f)}
      </Text>
      {holiday && (
        <View
          role="img"
          aria-label={holidayLabel(first, f)}
          className="absolute inset-x-0 bottom-0 items-center"
        >
          <HolidayFoot width={holiday === 'mine' ? 43 : 13} expected={expected} />
        </View>
      )}
    </View>
  );
}
