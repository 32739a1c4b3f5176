import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { RowsCard, Section } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useStrings } from '@/lib/i18n/use-i18n';
import type { CalendarChoices } from '@/lib/phone-calendar/choices';
import { phoneCalendarStrings } from '@/lib/phone-calendar/strings';
import { calendarSyncOf } from '@/lib/phone-calendar/sync';
import { useRuntime, useServices } from '@/lib/runtime/runtime';

function Switches({ sync }: { sync: NonNullable<ReturnType<typeof calendarSyncOf>> }) {
  const t = useStrings(phoneCalendarStrings);
  const choices = useStore(sync.choices);
  const { problem } = useStore(sync.status);
  const { openSettings } = useServices().system;
  const switchFor = (choice: keyof CalendarChoices) => ({
    title: t[choice],
    value: choices[choice],
    onChange: (wanted: boolean) => void sync.choose(choice, wanted),
  });

  return (
    <Section title={t.title}>
      <RowsCard>
        <SwitchRow icon="calendar-outline" detail={t.remindersHint} {...switchFor('reminders')} />
        {choices.reminders && (
          <SwitchRow icon="alarm-outline" detail={t.alertsHint} {...switchFor('alerts')} />
        )}
        <SwitchRow icon="sparkles-outline" {...switchFor('festivals')} />
      </RowsCard>
      {problem && (
        <Notice
          message={t.problems[problem]}
          action={openSettings && { label: t.openSettings, onPress: openSettings }}
        />
      )}
      {Platform.OS === 'ios' && (
        <Text variant="caption" tone="soft">
          {t.iCloud}
        </Text>
      )}
    </Section>
  );
}

/** Draws nothing in a browser, which has the .ics file instead. */
export function PhoneCalendarSettings() {
  const sync = calendarSyncOf(useRuntime());
  return sync ? <Switches sync={sync} /> : null;
}
