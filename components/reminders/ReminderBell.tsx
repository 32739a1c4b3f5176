import { IconButton } from '@/components/ui/Button';
import type { ReminderLink } from '@/core/reminders/link';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useLinkedReminder } from '@/lib/reminders/linked';
import { reminderStrings } from '@/lib/reminders/strings';

interface ReminderBellProps {
  link: ReminderLink;
  /** What it is for, and the label until it has a reminder. */
  subject: string;
  addLabel(subject: string): string;
  variant?: 'quiet-on-hero';
  className?: string;
}

/** Starts a reminder. Once there is one, it is filled, and opens that one. */
export function ReminderBell({ link, subject, addLabel, ...look }: ReminderBellProps) {
  const t = useStrings(reminderStrings);
  const { reminder, open } = useLinkedReminder(link);
  return (
    <IconButton
      label={reminder ? t.isSet(subject) : addLabel(subject)}
      icon={reminder ? 'notifications' : 'notifications-outline'}
      onPress={open}
      {...look}
    />
  );
}
