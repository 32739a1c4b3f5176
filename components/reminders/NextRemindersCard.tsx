import { router } from 'expo-router';

import { AwaitedYears } from '@/components/packs/AwaitedYears';
import { openTab } from '@/components/shell/TabBar';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { View } from '@/components/ui/View';
import { useStrings } from '@/lib/i18n/use-i18n';
import { reminderStrings } from '@/lib/reminders/strings';
import { useAgenda, useOpenQuestion, useReminders, useShifts } from '@/lib/reminders/use-reminders';
import { useLayout } from '@/lib/theme/use-theme';

import { ReminderRow } from './ReminderRow';

const add = () => router.navigate('/reminder/new');
const openList = () => openTab('/reminders');

export function NextRemindersCard() {
  const t = useStrings(reminderStrings);
  const status = useReminders('status');
  const permission = useReminders('permission') ?? 'granted';
  const shifted = useShifts().length > 0;
  const next = useAgenda().next.slice(0, 3);
  const question = useOpenQuestion(next);
  const { isWide } = useLayout();
  if (status === 'loading') return <AwaitedYears message="remindersNotLoaded" meanwhile={null} />;

  const warning =
    (status === 'failed' && t.notLoaded) ||
    (shifted && t.shifted) ||
    (question && t.chooseDay) ||
    (next.length > 0 && permission !== 'granted' && t.permission[permission]);
  return (
    <Section
      title={t.next}
      link={next.length > 0 ? { label: t.addShort, icon: 'add-outline', onPress: add } : undefined}
    >
      {isWide && !warning && next.length > 0 ? (
        <View testID="next-reminders" className="flex-row flex-wrap gap-2">
          {next.map((item) => (
            <RowsCard key={item.reminder.id} className="grow basis-[14rem] justify-center">
              <ReminderRow brief narrow item={item} onPress={openList} />
            </RowsCard>
          ))}
        </View>
      ) : (
        <RowsCard inset="box" testID="next-reminders">
          {warning && <Row icon="alert-circle-outline" tone="saffron" title={warning} onPress={openList} />}
          {next.map((item) => (
            <ReminderRow key={item.reminder.id} brief item={item} onPress={openList} />
          ))}
          {status === 'ready' && next.length === 0 && (
            <Row icon="notifications-outline" title={t.add} detail={t.noneComing} onPress={add} />
          )}
        </RowsCard>
      )}
    </Section>
  );
}
