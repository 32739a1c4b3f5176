import { Platform } from 'react-native';
import { PhoneCalendarSettings } from '@/components/phone-calendar/PhoneCalendarSettings';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Rows';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useAction } from '@/lib/query/use-action';
import { sendTest } from '@/lib/ringing/checks';
import { ringingStrings } from '@/lib/ringing/strings';
import { useRuntime, useToast } from '@/lib/runtime/runtime';
import type { SettingsPage } from '@/lib/services/notifications';
import { Checks } from './Checks';

interface Risk {
  name: 'hibernation' | 'battery' | 'switchedOff' | 'focus' | 'whileOpen';
  icon: IconName;
  page?: SettingsPage;
}

/** What stops a notification without the app being able to tell. */
const RISKS: Partial<Record<typeof Platform.OS, Risk[]>> = {
  android: [
    { name: 'hibernation', icon: 'moon-outline', page: 'app' },
    { name: 'battery', icon: 'battery-half-outline', page: 'battery' },
    { name: 'switchedOff', icon: 'power-outline' },
  ],
  ios: [{ name: 'focus', icon: 'moon-outline', page: 'app' }],
  web: [{ name: 'whileOpen', icon: 'globe-outline' }],
};

export function RingingScreen() {
  const t = useStrings(ringingStrings);
  const runtime = useRuntime();
  const toast = useToast();
  const { openSettings } = runtime.services.notifications;
  const test = useAction(() => sendTest(runtime).then(() => toast({ message: t.testSent })), t.testFailed);

  return (
    <Screen title={t.title}>
      <Checks />
      <Button
        variant="primary"
        icon="notifications-outline"
        label={t.test}
        busy={test.isPending}
        onPress={() => test.start()}
      />
      <Section title={t.risks}>
        <RowsCard inset="icon">
          {RISKS[Platform.OS]?.map(({ name, icon, page }) => (
            <Row
              key={name}
              icon={icon}
              title={t[name]}
              detail={t[`${name}Hint`]}
              onPress={page && (() => openSettings?.(page))}
            />
          ))}
        </RowsCard>
      </Section>
      <PhoneCalendarSettings />
    </Screen>
  );
}
