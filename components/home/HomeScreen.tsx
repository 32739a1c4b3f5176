import { MonthPanel } from '@/components/calendar/MonthPanel';
import { AwaitedYears } from '@/components/packs/AwaitedYears';
import { PlaceButton } from '@/components/places/PlaceButton';
import { NextRemindersCard } from '@/components/reminders/NextRemindersCard';
import { LaterPart } from '@/components/shell/LaterPart';
import { Screen } from '@/components/shell/Screen';
import { FurtherDown } from '@/components/ui/first-screenful';
import { EmptyState } from '@/components/ui/States';
import { View } from '@/components/ui/View';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { homeStrings } from '@/lib/home/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useIsAwaited } from '@/lib/packs/bundled';
import { useSetting } from '@/lib/runtime/use-settings';
import { classes } from '@/lib/theme/classes';
import { useLayout } from '@/lib/theme/use-theme';
import { useToday } from '@/lib/time/use-time';
import { Today } from './Today';
import { Wordmark } from './Wordmark';

/** Under large text the place moves below the name. */
function HomeHeader() {
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between">
      <Wordmark />
      <PlaceButton />
    </View>
  );
}

/** The least heights of what lies above the reminders on a phone: always, and at times. */
const ABOVE = { always: 650, welcome: 110, horoscope: 60 };

function Reminders({ underToday }: { underToday: boolean }) {
  const welcome = useSetting('welcomed') ? 0 : ABOVE.welcome;
  const horoscope = useSetting('homeSign') ? ABOVE.horoscope : 0;
  const { isTablet } = useLayout();
  return (
    <FurtherDown top={underToday && !isTablet ? ABOVE.always + welcome + horoscope : 0}>
      <NextRemindersCard />
    </FurtherDown>
  );
}

export function HomeScreen() {
  const t = useStrings(homeStrings);
  const { yearUnavailable } = useStrings(commonStrings);
  const f = useFormat();
  const today = useToday();
  const hasToday = useAlmanac().calendar.hasDay(today);
  const isAwaited = useIsAwaited({ firstDay: today, lastDay: today });
  const withMonth = useLayout().isWide && hasToday;
  const horoscope = <LaterPart>{({ HoroscopeCard }) => <HoroscopeCard />}</LaterPart>;
  return (
    <Screen kind="tab" width="full" title={withMonth ? null : <HomeHeader />}>
      <View className="gap-3 md:flex-row md:items-start md:gap-5 lg:pt-4">
        <View className={classes('gap-3', withMonth ? 'w-[376px]' : 'md:flex-1')}>
          {hasToday && isAwaited ? (
            <AwaitedYears />
          ) : hasToday ? (
            <Today today={today} />
          ) : (
            <EmptyState icon="time-outline" message={`${yearUnavailable} ${t.wrongClock(f.ad(today))}`} />
          )}
          {withMonth && horoscope}
        </View>
        <View className="gap-3 md:flex-1">
          {withMonth ? <MonthPanel /> : horoscope}
          <Reminders underToday={hasToday && !isAwaited} />
        </View>
      </View>
    </Screen>
  );
}
