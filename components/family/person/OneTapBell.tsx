import { IconButton } from '@/components/ui/Button';
import type { ReminderLink } from '@/core/reminders/link';
import { dayStrings } from '@/lib/family/strings/days';
import { useStrings } from '@/lib/i18n/use-i18n';
import { addReminder, useLinkedReminder } from '@/lib/reminders/linked';
import { reminderStrings } from '@/lib/reminders/strings';
import { useRuntime } from '@/lib/runtime/runtime';

/** Saves a reminder with no form. Once there is one, it is filled, and opens that one. */
export function OneTapBell({
  link,
  subject = link.title,
}: {
  link: ReminderLink & { title: string };
  subject?: string;
}) {
  const t = useStrings(dayStrings);
  const { isSet } = useStrings(reminderStrings);
  const runtime = useRuntime();
  const { reminder, open } = useLinkedReminder(link);
  return (
    <IconButton
      label={reminder ? isSet(subject) : t.remind(subject)}
      icon={reminder ? 'notifications' : 'notifications-outline'}
      onPress={reminder ? open : () => void addReminder(runtime, link)}
    />
  );
}
