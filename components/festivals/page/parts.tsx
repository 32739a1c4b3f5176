import { router } from 'expo-router';
import { Entries } from '@/components/karmakanda/Entries';
import { Screen } from '@/components/shell/Screen';
import { SourceBadge } from '@/components/sources/SourceBadge';
import { Button, IconButton } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { EmptyState } from '@/components/ui/States';
import { View } from '@/components/ui/View';
import type { Festival } from '@/core/almanac/festivals/types';
import type { KeptFestival } from '@/core/day/kept';
import { useDayContext } from '@/lib/day/use-day';
import { polarNote } from '@/lib/day/words/both-days';
import { saitLines } from '@/lib/day/words/saits';
import { holidayListNotes } from '@/lib/festivals/holiday-words';
import { openGreeting } from '@/lib/festival-pages/links';
import { pageStrings } from '@/lib/festival-pages/strings';
import { festivalStrings } from '@/lib/festivals/strings';
import { hasGreeting } from '@/lib/greetings/wishes';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { textsForFestivals } from '@/lib/karmakanda/catalog';
import { useLinkedReminder } from '@/lib/reminders/linked';
import { useShareText } from '@/lib/sharing/use-sharing';
import { useToday } from '@/lib/time/use-time';

export function ShareDates({ message }: { message(): string }) {
  const t = useStrings(pageStrings);
  const share = useShareText();
  return (
    <IconButton
      variant="quiet-on-hero"
      icon="share-social-outline"
      label={t.shareDates}
      onPress={() => share(message())}
    />
  );
}

export function Actions({ festival, year }: { festival: Festival; year: number }) {
  const t = useStrings(pageStrings);
  const { reminder, open } = useLinkedReminder({ festival: festival.id });
  return (
    <View className="flex-row flex-wrap gap-2">
      {hasGreeting(festival) && (
        <Button
          variant="primary"
          icon="paper-plane-outline"
          label={t.greet}
          className="grow"
          onPress={() => openGreeting(festival.id, year)}
        />
      )}
      <Button
        icon={reminder ? 'notifications' : 'notifications-outline'}
        label={reminder ? t.reminderSet : t.remind}
        className="grow"
        onPress={open}
      />
    </View>
  );
}

export function Sait({ kept }: { kept: KeptFestival }) {
  const [first, second] = saitLines(useDayContext(), kept, useFormat(), useToday());
  if (!first) return null;
  return (
    <RowsCard>
      <Row icon="time-outline" title={first} detail={second} />
    </RowsCard>
  );
}

export function Reading({ ids }: { ids: readonly string[] }) {
  const t = useStrings(pageStrings);
  const entries = textsForFestivals(ids);
  if (entries.length === 0) return null;
  return (
    <Section title={t.toRead}>
      <Entries entries={entries} />
    </Section>
  );
}

export function PageBadge({ year, days }: { year: number; days: readonly KeptFestival[] }) {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const context = useDayContext();
  const mayMove = days.some(({ unsettled }) => unsettled);
  return (
    <SourceBadge
      year={year}
      {...(mayMove && { label: t.mayMove, tone: 'saffron' })}
      notes={[
        mayMove && t.unsettled,
        ...holidayListNotes(context, year, undefined, f),
        polarNote(context, days, f),
      ]}
    />
  );
}

export function MissingYear({ title }: { title: string }) {
  const t = useStrings(pageStrings);
  const common = useStrings(commonStrings);
  return (
    <Screen title={title}>
      <EmptyState
        icon="calendar-outline"
        message={common.yearUnavailable}
        action={{ label: t.showNext, onPress: () => router.setParams({ year: undefined }) }}
      />
    </Screen>
  );
}
