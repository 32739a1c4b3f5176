import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { View } from '@/components/ui/View';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { packStrings } from '@/lib/packs/strings';
import { packUpdatesOf, type UpdateOutcome } from '@/lib/packs/updates';
import { onChanceToConnect } from '@/lib/query/connection';
import { useRuntime } from '@/lib/runtime/runtime';

export function PackSettings() {
  const t = useStrings(packStrings);
  const f = useFormat();
  const { version, calendar } = useAlmanac();
  const runtime = useRuntime();
  const { data: outcome, isPending, mutate } = useMutation({ mutationFn: packUpdatesOf(runtime).check });
  // Finishes the check that was asked for, so that "offline" does not outlast its cause.
  useEffect(() => {
    if (outcome === 'offline') return onChanceToConnect(runtime.services, () => mutate());
  }, [outcome, mutate, runtime]);

  return (
    <Section title={t.title}>
      <Card className="p-0">
        <Row
          icon="cube-outline"
          title={t.version(f.number(version))}
          detail={t.covers(f.digits(`${calendar.firstYear}–${calendar.lastYear}`))}
        />
        <View aria-live="polite" className="gap-3 px-4 pb-4">
          <Button label={t.check} icon="cloud-download-outline" busy={isPending} onPress={mutate} />
          {outcome && <Outcome outcome={outcome} version={f.number(version)} />}
        </View>
      </Card>
    </Section>
  );
}

function Outcome({ outcome, version }: { outcome: UpdateOutcome; version: string }) {
  const t = useStrings(packStrings);
  if (outcome === 'installed' || outcome === 'up-to-date') {
    const message = outcome === 'installed' ? t.installed(version) : t.upToDate;
    return <Notice icon="checkmark-circle-outline" message={message} />;
  }
  return <Notice error message={`${t.failures[outcome]} ${t.unchanged}`} />;
}
