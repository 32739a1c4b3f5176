import { RowsCard } from '@/components/ui/Card';
import { Labelled } from '@/components/ui/Labelled';
import { OptionRow } from '@/components/ui/Rows';
import { dependsOnPlace } from '@/core/reminders/place';
import { followsSchema } from '@/core/reminders/reminder';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { reminderStrings } from '@/lib/reminders/strings';
import { usePresent } from '@/lib/reminders/use-reminders';
import { bothDates, joined, stepLabel } from '@/lib/reminders/wording';

import type { ReminderFormState } from './use-reminder-form';

/** Abroad: Nepal's day or the city's, each with its date where the two first differ. */
export function PlaceChoice({ form: { draft, difference, follows, onChange } }: { form: ReminderFormState }) {
  const t = useStrings(formStrings);
  const { nepalsDay, citysDay } = useStrings(reminderStrings);
  const f = useFormat();
  const present = usePresent();
  if (!present.city || !dependsOnPlace(draft, present) || !(difference || follows)) return null;

  const titles = { nepal: nepalsDay, city: citysDay(f.name(present.city.name)) };
  return (
    <Labelled label={t.whoseDay} hint={difference ? t.whyDaysDiffer : t.daysAgree}>
      <RowsCard role="radiogroup" aria-label={t.whoseDay}>
        {followsSchema.options.map((option) => (
          <OptionRow
            key={option}
            title={titles[option]}
            detail={
              difference &&
              joined(difference.step && stepLabel(difference.step, f), bothDates(difference[option], f))
            }
            selected={option === follows}
            onPress={() => onChange({ follows: option })}
          />
        ))}
      </RowsCard>
    </Labelled>
  );
}
