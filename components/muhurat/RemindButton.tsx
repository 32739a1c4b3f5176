import { ReminderBell } from '@/components/reminders/ReminderBell';
import type { HeldMuhurat } from '@/core/muhurat/held';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useVenue } from '@/lib/muhurat/venue';
import { nextWindow, reminderLink, subjectOf } from '@/lib/muhurat/wording';
import { useServices } from '@/lib/runtime/runtime';

/** The bell for a day's next window. A day that has none in the town has no bell. */
export function RemindButton({ muhurat }: { muhurat: HeldMuhurat }) {
  const t = useStrings(muhuratStrings);
  const venue = useVenue();
  const { calendar } = useAlmanac();
  const window = nextWindow(muhurat, useServices().clock.now());
  if (!window) return null;
  return (
    <ReminderBell
      link={reminderLink(muhurat, window, venue, calendar).params}
      subject={subjectOf(muhurat, venue.f)}
      addLabel={t.remind}
    />
  );
}
