import { memo, type ComponentProps } from 'react';

import { IconBox } from '@/components/ui/LeadingBox';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { DateBlock, Pill } from '@/components/ui/Tiles';
import type { TouchProps } from '@/components/ui/Touch';
import { eventClock, type AgendaItem } from '@/core/reminders/agenda';
import { isProvisional, skippedYears } from '@/core/reminders/occurrences';
import { useDayContext } from '@/lib/day/use-day';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { reminderStrings } from '@/lib/reminders/strings';
import {
  clockLabel,
  headline,
  joined,
  nepalTimeNote,
  repeatLabel,
  skipNote,
  untilLabel,
  yearsLabel,
} from '@/lib/reminders/wording';
import { useToday } from '@/lib/time/use-time';

const SOON_DAYS = 1;

/** Further off than this, a date needs its year more than a count of days. */
const NEAR_DAYS = 30;

type Props = Pick<ComponentProps<typeof Row>, 'onPress'> &
  Pick<TouchProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
    item: AgendaItem;
    /** Two lines, for Home. */
    brief?: boolean;
    /** In a third of a wide Home, where the count of days has no room. */
    narrow?: boolean;
  };

/** When a reminder next falls, on the user's own clock, and why. */
export const ReminderRow = memo(function ReminderRow({ item, brief, narrow, ...touch }: Props) {
  const t = useStrings(reminderStrings);
  const f = useFormat();
  const today = useToday();
  const context = useDayContext();
  const { almanac, city } = context;
  const { reminder, occurrence } = item;
  const allMajor = reminder.repeat === 'majorFestivals';
  const title = allMajor ? t.series.majorFestivals : headline(item, f);
  const note = !brief && !!reminder.note && (
    <Text variant="caption" numberOfLines={2}>
      {reminder.note}
    </Text>
  );
  if (!occurrence) {
    return (
      <Row
        {...touch}
        title={title}
        detail={t.noDate}
        leading={<IconBox icon="hourglass-outline" tone="soft" />}
      >
        {note}
      </Row>
    );
  }

  const { day } = eventClock(reminder, occurrence.day, f.zone);
  const away = day - today;
  const near = Math.abs(away) <= NEAR_DAYS;
  const years = yearsLabel(item, almanac, f);
  const date = `${f.weekdayShort(day)}, ${near ? f.adShort(day) : f.ad(day)}`;
  const clock = clockLabel({ reminder, occurrence }, f);
  const when = joined(
    brief ? `${f.weekday(day)}, ${clock}` : joined(date, clock),
    nepalTimeNote(reminder, occurrence.day, f),
    brief && years,
  );
  const why = brief
    ? allMajor && headline(item, f)
    : joined(
        years,
        allMajor ? headline(item, f) : repeatLabel(item, almanac, f),
        untilLabel(reminder, f),
        reminder.follows === 'city' && city && t.citysDay(f.name(city.name)),
      );
  const caution =
    !brief &&
    joined(
      away >= 0 && isProvisional(almanac, occurrence.day) && t.provisional,
      skipNote(reminder, skippedYears(context, reminder, today, 1), f),
    );
  const soon = away >= 0 && away <= SOON_DAYS;
  const countdown = soon ? (
    <Pill tone="saffron" label={f.daysAway(away)} />
  ) : (
    (brief || near) && f.daysAway(away)
  );
  return (
    <Row
      {...touch}
      title={title}
      detail={when}
      leading={<DateBlock day={day} />}
      aside={!narrow && countdown}
      trailing={narrow ? false : undefined}
    >
      {!!why && (
        <Text variant="caption" tone="soft">
          {why}
        </Text>
      )}
      {!!caution && (
        <Text variant="caption" tone="saffron">
          {caution}
        </Text>
      )}
      {note}
    </Row>
  );
});
