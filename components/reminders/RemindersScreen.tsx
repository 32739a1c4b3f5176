import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Screen, useContentStyle } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { wallClock } from '@/core/dates/zone';
import type { AgendaItem } from '@/core/reminders/agenda';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { reminderStrings } from '@/lib/reminders/strings';
import { deleteWithUndo, useAgenda, useReminders } from '@/lib/reminders/use-reminders';
import { useRuntime, useServices } from '@/lib/runtime/runtime';

import { FaultBanners, PermissionBanner, ShiftsBanner } from './Banners';
import { ReminderRow } from './ReminderRow';
import { SwipeToDelete } from './SwipeToDelete';

const GROUPS = ['upcoming', 'undated', 'past'] as const;
type Line = AgendaItem | (typeof GROUPS)[number];

const add = () => router.navigate('/reminder/new');

const ListLine = memo(function ListLine({ line }: { line: Line }) {
  const t = useStrings(reminderStrings);
  const common = useStrings(commonStrings);
  const runtime = useRuntime();
  if (typeof line === 'string') return <Section title={t[line]} />;

  const { reminder } = line;
  const remove = () => deleteWithUndo(runtime, reminder);
  return (
    <View className="pt-2">
      <SwipeToDelete testID={`swipe-${reminder.id}`} onDelete={remove}>
        {(atRest) => (
          <ReminderRow
            item={line}
            onPress={() => atRest && router.navigate(`/reminder/${reminder.id}`)}
            accessibilityActions={[{ name: 'delete', label: common.delete }]}
            onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
          />
        )}
      </SwipeToDelete>
    </View>
  );
});

function Limits() {
  const t = useStrings(reminderStrings);
  const f = useFormat();
  const whileOpen = useServices().notifications.reach === 'while-open';
  const setUntil = useReminders('setUntil');
  const note = whileOpen ? t.whileOpen : setUntil && t.setUntil(f.bs(wallClock(setUntil, f.zone).day));
  return note ? (
    <Text variant="caption" tone="soft" className="pt-4 text-center">
      {note}
    </Text>
  ) : null;
}

export function RemindersScreen() {
  const t = useStrings(reminderStrings);
  const { screens } = useStrings(commonStrings);
  const { newReminder } = useStrings(formStrings);
  const ready = useReminders('status') === 'ready';
  const agenda = useAgenda();
  const lines = useMemo(
    () => GROUPS.flatMap((group): Line[] => (agenda[group].length > 0 ? [group, ...agenda[group]] : [])),
    [agenda],
  );
  return (
    <Screen
      kind="tab"
      title={screens.reminders}
      scroll={false}
      action={
        <IconButton variant="primary" icon="add-outline" label={t.add} className="mr-2" onPress={add} />
      }
    >
      <GestureHandlerRootView>
        <FlatList
          data={lines}
          keyExtractor={(line) => (typeof line === 'string' ? line : line.reminder.notificationId)}
          renderItem={({ item }) => <ListLine line={item} />}
          windowSize={5}
          contentContainerStyle={useContentStyle()}
          ListHeaderComponent={
            <View className="gap-2">
              <PermissionBanner needed={agenda.upcoming.length > 0} />
              <ShiftsBanner />
              <FaultBanners />
            </View>
          }
          ListEmptyComponent={
            ready ? (
              <EmptyState
                icon="notifications-outline"
                message={t.empty}
                action={{ label: newReminder, onPress: add }}
              />
            ) : null
          }
          ListFooterComponent={Limits}
        />
      </GestureHandlerRootView>
    </Screen>
  );
}
