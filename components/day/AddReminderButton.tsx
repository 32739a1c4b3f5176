import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { MARKED_RITES } from '@/core/almanac/muhurat/types';
import { isoDate } from '@/core/dates/iso';
import type { Day } from '@/core/day/day';
import { muhuratsOf } from '@/core/day/muhurats';
import { useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useAtVenue, useVenue } from '@/lib/muhurat/venue';
import { nextWindow, reminderLink, reminderTitle } from '@/lib/muhurat/wording';
import { useServices } from '@/lib/runtime/runtime';

/**
 * Day Detail's "Add reminder". On a day that was opened from a muhurat's card, it is for that muhurat.
 * It asks only on a day that is marked for a wedding or the like.
 */
export function AddReminderButton({ day, ...look }: { day: Day; label: string; className: string }) {
  const t = useStrings(muhuratStrings);
  const venue = useVenue();
  const { calendar } = day.almanac;
  const { clock } = useServices();
  const link = useLocalSearchParams();
  const [asking, setAsking] = useState(false);
  const { atVenue, retry } = useAtVenue(muhuratsOf(day).length > 0);
  const muhurats = atVenue
    ? muhuratsOf(day)
        .map(atVenue)
        .filter(({ windows }) => windows.length > 0)
    : [];
  const isLoading = muhuratsOf(day).length > 0 && !atVenue && !retry;
  const marked = muhurats.filter(({ rite }) => MARKED_RITES.includes(rite));
  const plainReminder = `/reminder/new?date=${isoDate(day.date)}`;

  function open(form: Href) {
    setAsking(false);
    router.navigate(form);
  }

  function add() {
    const meant = muhurats.find(({ rite }) => rite === link.muhurat);
    if (meant) open(reminderLink(meant, nextWindow(meant, clock.now()), venue, calendar));
    else if (marked.length > 0) setAsking(true);
    else open(plainReminder);
  }

  return (
    <>
      <Button variant="primary" icon="add-outline" busy={isLoading} onPress={add} {...look} />
      <Sheet
        visible={asking}
        title={t.remindOfWhat}
        onClose={() => setAsking(false)}
        footer={<Button icon="create-outline" label={t.somethingElse} onPress={() => open(plainReminder)} />}
      >
        <RowsCard>
          {marked.flatMap((muhurat) =>
            muhurat.windows.map((window) => (
              <Row
                key={`${muhurat.id} ${window.start}`}
                icon="time-outline"
                title={reminderTitle(muhurat, venue)}
                detail={venue.f.timeRange(window, day.number)}
                onPress={() => open(reminderLink(muhurat, window, venue, calendar))}
              />
            )),
          )}
        </RowsCard>
      </Sheet>
    </>
  );
}
