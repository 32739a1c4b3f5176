import { Pill } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import type { Day } from '@/core/day/day';
import { dayOffOf } from '@/core/day/holidays';
import { holidayLabel } from '@/lib/day/words/holidays';
import { useFormat } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';

/** A hero's holiday flag: red when the user has the day off, and dashed while that is only expected. */
export function HolidayPill({ day }: { day: Day }) {
  const label = holidayLabel(day, useFormat());
  if (!label) return null;
  const { holiday, expected } = dayOffOf(day);
  return (
    <View
      className={classes(
        'mt-1.5 max-w-full',
        expected && 'rounded-[14px] border border-dashed border-hero-red',
      )}
    >
      <Pill label={label} tone={holiday === 'mine' && !expected ? 'red-on-hero' : 'on-hero'} />
    </View>
  );
}
