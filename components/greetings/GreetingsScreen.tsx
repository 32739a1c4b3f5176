import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/States';
import { isSolemn } from '@/lib/art/festival-motif';
import { useDayContext } from '@/lib/day/use-day';
import { useLinkedYear } from '@/lib/festival-pages/links';
import { comingOccasions, occasionOf } from '@/lib/greetings/occasions';
import { greetingStrings } from '@/lib/greetings/strings';
import { hasGreeting } from '@/lib/greetings/wishes';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useStartDay } from '@/lib/time/use-time';
import { Greeting } from './Greeting';

export function GreetingsScreen() {
  const t = useStrings(greetingStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const context = useDayContext();
  const today = useStartDay();
  const { festival: id } = useLocalSearchParams<{ festival?: string }>();
  const year = useLinkedYear();
  const festival = context.almanac.festivals.byId(id ?? '');
  const yearMissing = year !== undefined && !context.almanac.calendar.hasYear(year);
  const occasion = useMemo(() => {
    if (!id) return comingOccasions(context, today).find((each) => each.festival.rank === 'major');
    return festival && hasGreeting(festival) && !yearMissing && occasionOf(context, festival, today, year);
  }, [context, today, id, festival, year, yearMissing]);
  const noCard = festival && isSolemn(festival.id) ? t.solemn(f.name(festival.name)) : t.noCard;

  return (
    <Screen title={common.screens.greetings} kind="tool" width="cards">
      {occasion ? (
        <Greeting occasion={occasion} />
      ) : (
        <EmptyState
          icon="mail-outline"
          message={yearMissing ? common.yearUnavailable : noCard}
          action={{
            label: t.showComing,
            onPress: () => router.setParams({ festival: undefined, year: undefined }),
          }}
        />
      )}
    </Screen>
  );
}
