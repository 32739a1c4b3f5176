import { useState } from 'react';
import { View } from 'react-native';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { BsMonth } from '@/core/dates/calendar';
import { dayToAd } from '@/core/dates/gregorian';
import { addDays, bsDate } from '@/core/dates/types';
import { adMonthShortName } from '@/core/dates/names';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { calendarStrings } from '@/lib/calendar/strings';
import type { useShownMonth } from '@/lib/calendar/use-shown-month';
import { commonStrings } from '@/lib/i18n/common-strings';
import type { Formatter } from '@/lib/i18n/formatter';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useStartDay } from '@/lib/time/use-time';

/** A tear-off calendar leaf that returns to today. */
export function TodayLeaf({ onPress }: { onPress(): void }) {
  const t = useStrings(calendarStrings);
  const { today } = useStrings(commonStrings);
  const f = useFormat();
  const { day } = useAlmanac().calendar.toBs(useStartDay());
  return (
    <Touch
      aria-label={`${today} ${f.number(day)}, ${t.goToToday}`}
      onPress={onPress}
      className="min-h-11 min-w-11 self-center overflow-hidden rounded-lg border border-hairline bg-card"
    >
      <Text variant="cell" tone="on-brand" className="bg-brand px-1 text-center font-semibold">
        {today}
      </Text>
      <Text variant="heading" className="px-1 pt-px text-center">
        {f.number(day)}
      </Text>
    </Touch>
  );
}

/** "Dec 2026 – Jan 2027". */
function adSpan({ firstDay, days }: BsMonth, f: Formatter): string {
  const first = dayToAd(firstDay);
  const last = dayToAd(addDays(firstDay, days - 1));
  const firstYear = first.year === last.year ? '' : ` ${first.year}`;
  return f.digits(
    `${f.name(adMonthShortName(first.month))}${firstYear} – ${f.name(adMonthShortName(last.month))}\u00a0${last.year}`,
  );
}

export function DateBar({
  shown,
  show,
  step,
  canStep,
  onToday,
}: ReturnType<typeof useShownMonth> & { onToday(): void }) {
  const t = useStrings(calendarStrings);
  const { choose } = useStrings(commonStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const [picking, setPicking] = useState(false);
  const { year, month } = shown;
  return (
    <View className="flex-row gap-2">
      <TodayLeaf onPress={onToday} />
      <Stepper
        className="flex-1 md:max-w-[400px]"
        value={`${f.month('BS', month)} ${f.number(year)}`}
        detail={calendar.hasYear(year) ? adSpan(calendar.month(year, month), f) : undefined}
        previous={{ label: t.previousMonth, disabled: !canStep(-1), onPress: () => step(-1) }}
        next={{ label: t.nextMonth, disabled: !canStep(1), onPress: () => step(1) }}
        choose={{ label: choose.month, onPress: () => setPicking(true) }}
      />
      <DateSheet
        visible={picking}
        mode="month"
        pastEnds
        value={bsDate(year, month, 1)}
        onDone={show}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}
