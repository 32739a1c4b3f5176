import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { Screen } from '@/components/shell/Screen';
import { openTab } from '@/components/shell/TabBar';
import { Card } from '@/components/ui/Card';
import { useFirstScreenful } from '@/components/ui/first-screenful';
import { EmptyState, Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { otherEra } from '@/core/dates/types';
import {
  canReach,
  linkedMonth,
  monthHolding,
  monthLink,
  rangeOf,
  spanIn,
  yearLink,
} from '@/lib/calendar/months';
import { calendarStrings } from '@/lib/calendar/strings';
import { monthsOfYear, type SmallMonth } from '@/lib/calendar/year-model';
import { useDayContext } from '@/lib/day/use-day';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useSetting } from '@/lib/runtime/use-settings';
import { classes } from '@/lib/theme/classes';
import { useLayout } from '@/lib/theme/use-theme';
import { useStartDay, useToday } from '@/lib/time/use-time';
import { YearBadge } from '../YearBadge';
import { SmallGrid, useSmallGridStyles } from './SmallGrid';

const LEAST = { above: 120, frame: 92, week: 21, festivals: 22 };

const leastHeight = ({ column, days, festivals }: SmallMonth) =>
  LEAST.frame + Math.ceil((column + days.length) / 7) * LEAST.week + (festivals ? LEAST.festivals : 0);

function Months({ months }: { months: readonly SmallMonth[] }) {
  const language = useSetting('language');
  const styles = useSmallGridStyles();
  const { isTablet } = useLayout();
  // A phone has two in a row, so the second stands for both. A tablet shows most of the year at once.
  const heightOf = (place: number) => (isTablet || place % 2 === 0 ? 0 : leastHeight(months[place]!));
  const cards = months.map((each) => (
    <Card
      key={each.month.month}
      onPress={() => openTab(`/calendar?month=${monthLink(each.month)}`)}
      className={classes(
        'min-w-[8.5rem] grow basis-2/5 px-1.5 py-2.5 md:min-w-[11rem] md:basis-[22%] md:px-3',
        each.days.some(({ kind }) => kind === 'today') && 'border-brand',
      )}
    >
      <Text variant="heading" className="px-1.5">
        {each.name}
      </Text>
      <Text variant="small" tone="soft" className="px-1.5">
        {each.span}
      </Text>
      <SmallGrid month={each} language={language} styles={styles} />
      {!!each.festivals && (
        <Text variant="small" tone="saffron" className="px-1.5 pt-1.5 font-semibold">
          {each.festivals}
        </Text>
      )}
    </Card>
  ));
  return (
    <View className="flex-row flex-wrap gap-2 md:gap-3">
      {useFirstScreenful(cards, LEAST.above, heightOf)}
    </View>
  );
}

/** Twelve months of either calendar at a glance. Each opens in the Calendar. */
export function YearScreen() {
  const t = useStrings(calendarStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const context = useDayContext();
  const { calendar } = context.almanac;
  const today = useToday();
  const current = monthHolding(calendar, useSetting('monthEra'), useStartDay());
  const linked = linkedMonth(`${useLocalSearchParams().year}-01`);
  const { era, year } = linked ?? current;
  const months = useMemo(
    () => monthsOfYear(context, { era, year }, f, today),
    [context, era, f, today, year],
  );
  const days = months[0] && {
    firstDay: rangeOf(calendar, months[0].month)!.firstDay,
    lastDay: rangeOf(calendar, months.at(-1)!.month)!.lastDay,
  };

  const step = (label: string, to: number) => ({
    label,
    disabled: !canReach(calendar, { era, year: to }),
    onPress: () => router.setParams({ year: yearLink({ era, year: to }) }),
  });
  return (
    <Screen
      width="cards"
      title={f.inEra(f.number(year), era)}
      subtitle={days && spanIn(otherEra(era), calendar, days, f)}
      arrows={{ previous: step(common.previousYear, year - 1), next: step(common.nextYear, year + 1) }}
    >
      {!linked && <Notice message={t.badYear} />}
      {days ? (
        <>
          <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
            <YearBadge year={calendar.toBs(days.lastDay).year} />
            {months.some((month) => month.days.some(({ kind }) => kind === 'expected')) && (
              <Text variant="caption" tone="soft">
                {t.underlined}
              </Text>
            )}
          </View>
          <Months months={months} />
        </>
      ) : (
        <EmptyState icon="calendar-outline" message={common.yearUnavailable} />
      )}
    </Screen>
  );
}
