import { ReminderBell } from '@/components/reminders/ReminderBell';
import type { Muhurat } from '@/core/almanac/muhurat/types';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { reminderLink, subjectOf } from '@/lib/muhurat/wording';
import { useServices } from '@/lib/runtime/runtime';

export function RemindButton({ muhurat }: { muhurat: Muhurat }) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  const { clock } = useServices();
  return (
    <ReminderBell
      link={reminderLink(muhurat, clock.now(), f).params}
      subject={subjectOf(muhurat, f)}
      addLabel={t.remind}
    />
  );
}
