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
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { reminderLink, reminderTitle } from '@/lib/muhurat/wording';
import { useServices } from '@/lib/runtime/runtime';

/**
 * Day Detail's "Add reminder". On a day that was opened from a muhurat's card, it is for that muhurat.
 * It asks only on a day that is marked for a wedding or the like.
 */
export function AddReminderButton({ day, ...look }: { day: Day; label: string; className: string }) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  const { clock } = useServices();
  const link = useLocalSearchParams();
  const [asking, setAsking] = useState(false);
  const muhurats = muhuratsOf(day);
  const marked = muhurats.filter(({ rite }) => MARKED_RITES.includes(rite));
  const plainReminder = `/reminder/new?date=${isoDate(day.date)}`;

  function open(form: Href) {
    setAsking(false);
    router.navigate(form);
  }

  function add() {
    const meant = muhurats.find(({ rite }) => rite === link.muhurat);
    if (meant) open(reminderLink(meant, clock.now(), f));
    else if (marked.length > 0) setAsking(true);
    else open(plainReminder);
  }

  return (
    <>
      <Button variant="primary" icon="add-outline" onPress={add} {...look} />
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
                title={reminderTitle(muhurat, f)}
                detail={f.timeRange(window, day.number)}
                onPress={() => open(reminderLink(muhurat, window.start, f))}
              />
            )),
          )}
        </RowsCard>
      </Sheet>
    </>
  );
}
