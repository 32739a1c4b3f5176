import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { useStrings } from '@/lib/i18n/use-i18n';
import { schedulerOf } from '@/lib/reminders/scheduler';
import { useChecks } from '@/lib/ringing/checks';
import { ringingStrings } from '@/lib/ringing/strings';
import { useRuntime } from '@/lib/runtime/runtime';

const PASSED = { icon: 'checkmark-circle-outline' } as const;
const FAILED = { icon: 'alert-circle-outline', tone: 'red' } as const;

/** The permission and the channel, each with the way to mend it. */
export function Checks() {
  const t = useStrings(ringingStrings);
  const runtime = useRuntime();
  const { data, isError } = useChecks();
  if (!data) return isError ? <Notice error message={t.notChecked} /> : null;

  const { permission, channel } = data;
  const { openSettings } = runtime.services.notifications;
  const permissionRow = {
    granted: PASSED,
    unsupported: FAILED,
    undetermined: { ...FAILED, detail: t.allow, onPress: schedulerOf(runtime).askPermission },
    denied: openSettings
      ? { ...FAILED, detail: t.mend, onPress: () => openSettings('notifications') }
      : { ...FAILED, detail: t.inBrowser },
  }[permission];
  const channelRow =
    channel === 'loud' ? PASSED : { ...FAILED, detail: t.mend, onPress: () => openSettings?.('channel') };

  return (
    <Section title={t.checks}>
      <RowsCard inset="icon">
        <Row title={t.permission[permission]} {...permissionRow} />
        {channel && permission === 'granted' && <Row title={t.channel[channel]} {...channelRow} />}
      </RowsCard>
    </Section>
  );
}
