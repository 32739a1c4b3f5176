import { memo } from 'react';
import { View } from '@/components/ui/View';
import type { KeptMatch } from '@/core/day/festival-search';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dateAbroad } from '@/lib/day/words/both-days';
import { openFestival } from '@/lib/festival-pages/links';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useToday } from '@/lib/time/use-time';
import { FestivalBox } from '../art/FestivalBox';
import { ReminderBell } from '../reminders/ReminderBell';
import { Row } from '../ui/Rows';
import { Text } from '../ui/Text';
import { TurnDates } from './TurnDates';

/** A festival in the list. `first` and `last` round the card that its neighbours share. */
export const MatchRow = memo(function MatchRow({
  festival,
  next,
  first,
  last,
}: KeptMatch & { first: boolean; last: boolean }) {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const today = useToday();
  const { calendar } = useAlmanac();
  // Only within the coming year does the AD year go without saying.
  const isNear = next && next.day >= today && next.day < today + 365;
  const row = {
    title: f.name(festival.name),
    leading: <FestivalBox festival={festival} day={next?.day} />,
    onPress: () => openFestival(festival.id, next && calendar.toBs(next.day).year),
  };
  return (
    <View
      className={classes(
        'border-x border-hairline bg-card',
        first && 'rounded-t-xl border-t',
        last && 'rounded-b-xl border-b',
      )}
    >
      {!first && <View className="ml-[68px] h-px bg-hairline" />}
      {next ? (
        <Row
          {...row}
          aside={
            <Text
              variant="caption"
              tone={festival.rank === 'major' ? 'saffron' : 'soft'}
              className="font-semibold"
            >
              {f.daysAway(next.cityDay - today)}
            </Text>
          }
        >
          <TurnDates
            kept={next}
            dates={[f.bs(next.day), isNear ? dateAbroad(next.day, f) : f.ad(next.day)]}
          />
        </Row>
      ) : (
        <View className="flex-row items-center pr-1.5">
          <Row
            {...row}
            className="flex-1"
            trailing={false}
            detail={festival.dating === 'announced' ? t.notAnnounced : t.noLaterDate}
          />
          <ReminderBell link={{ festival: festival.id }} subject={row.title} addLabel={t.remind} />
        </View>
      )}
    </View>
  );
});
