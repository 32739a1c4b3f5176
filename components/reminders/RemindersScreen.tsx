import { router } from 'expo-router';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { Screen, useContentStyle } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/Button';
import { RowsCard, SectionHeading } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/Field';
import { Row } from '@/components/ui/Rows';
import { EmptyState } from '@/components/ui/States';
import { PanRoot } from '@/components/ui/swipe/Pan';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { wallClock } from '@/core/dates/zone';
import type { AgendaItem } from '@/core/reminders/agenda';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { reminderStrings } from '@/lib/reminders/strings';
import { deleteWithUndo, useAgenda, useReminders } from '@/lib/reminders/use-reminders';
import { useSearch } from '@/lib/reminders/use-search';
import { useRuntime, useServices } from '@/lib/runtime/runtime';
import { classes } from '@/lib/theme/classes';

import { FaultBanners, PermissionBanner, PlaceQuestion, ShiftsBanner } from './Banners';
import { ReminderRow } from './ReminderRow';
import { SwipeToDelete } from './SwipeToDelete';

const GROUPS = ['upcoming', 'undated', 'past'] as const;
type Line = AgendaItem | (typeof GROUPS)[number];

const add = () => router.navigate('/reminder/new');

const ListLine = memo(function ListLine({
  line,
  first,
  last,
}: {
  line: Line;
  first: boolean;
  last: boolean;
}) {
  const t = useStrings(reminderStrings);
  const common = useStrings(commonStrings);
  const runtime = useRuntime();
  if (typeof line === 'string') return <SectionHeading title={t[line]} />;

  const { reminder } = line;
  const remove = () => deleteWithUndo(runtime, reminder);
  return (
    <SwipeToDelete
      className={classes(
        'border-x border-b border-hairline',
        first && 'rounded-t-xl border-t',
        last && 'rounded-b-xl',
      )}
      testID={`swipe-${reminder.id}`}
      onDelete={remove}
    >
      {(atRest) => (
        <ReminderRow
          item={line}
          onPress={() => atRest && router.navigate(`/reminder/${reminder.id}`)}
          accessibilityActions={[{ name: 'delete', label: common.delete }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
        />
      )}
    </SwipeToDelete>
  );
});

function Footer() {
  const t = useStrings(reminderStrings);
  const f = useFormat();
  const whileOpen = useServices().notifications.reach === 'while-open';
  const setUntil = useReminders('setUntil');
  const note = whileOpen ? t.whileOpen : setUntil && t.setUntil(f.bs(wallClock(setUntil, f.zone).day));
  return (
    <View className="gap-4 pt-4">
      <RowsCard>
        <Row
          icon="flower-outline"
          title={t.firstYear}
          detail={t.firstYearHint}
          onPress={() => router.navigate('/first-year')}
        />
      </RowsCard>
      {!!note && (
        <Text variant="caption" tone="soft" className="text-center">
          {note}
        </Text>
      )}
    </View>
  );
}

export function RemindersScreen() {
  const t = useStrings(reminderStrings);
  const { screens } = useStrings(commonStrings);
  const { newReminder } = useStrings(formStrings);
  const ready = useReminders('status') === 'ready';
  const agenda = useAgenda();
  const hasAny = useReminders('reminders').length > 0;
  const [query, setQuery] = useState('');
  const found = useSearch(useDeferredValue(query));
  const lines = useMemo(
    () =>
      GROUPS.flatMap((group): Line[] => {
        const items = agenda[group].filter(({ reminder }) => !found || found.has(reminder));
        return items.length > 0 ? [group, ...items] : [];
      }),
    [agenda, found],
  );
  const isRow = (index: number) => typeof lines[index] === 'object';
  return (
    <Screen
      kind="tab"
      title={screens.reminders}
      scroll={false}
      action={
        <IconButton variant="primary" icon="add-outline" label={t.add} className="mr-2" onPress={add} />
      }
    >
      <PanRoot style={{ flex: 1 }}>
        <FlatList
          data={lines}
          keyExtractor={(line) => (typeof line === 'string' ? line : line.reminder.notificationId)}
          renderItem={({ item, index }) => (
            <ListLine line={item} first={!isRow(index - 1)} last={!isRow(index + 1)} />
          )}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          contentContainerStyle={useContentStyle()}
          ListHeaderComponent={
            <View className="gap-2">
              {(hasAny || query !== '') && (
                <SearchField label={t.search} value={query} onChangeText={setQuery} />
              )}
              <PermissionBanner needed={agenda.upcoming.some(({ reminder }) => !reminder.silent)} />
              <ShiftsBanner />
              <PlaceQuestion upcoming={agenda.upcoming} />
              <FaultBanners />
            </View>
          }
          ListEmptyComponent={
            found ? (
              <EmptyState icon="search-outline" message={t.noMatch} />
            ) : ready ? (
              <EmptyState
                icon="notifications-outline"
                message={t.empty}
                action={{ label: newReminder, onPress: add }}
              />
            ) : null
          }
          ListFooterComponent={found ? undefined : Footer}
        />
      </PanRoot>
    </Screen>
  );
}
