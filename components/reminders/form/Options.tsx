import { useState } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/date-sheet/DateControls';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { SwitchRow } from '@/components/ui/Rows';
import { isoDate } from '@/core/dates/iso';
import { addDays, clampDay, DAY_MINUTES, latest, type DayNumber } from '@/core/dates/types';
import { isNepalZone } from '@/core/dates/zone';
import { savedDay } from '@/core/reminders/occurrences';
import { MAX_NOTE_LENGTH, YEARLY_REPEATS } from '@/core/reminders/reminder';
import { isAnniversary } from '@/core/reminders/years';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { reminderStrings } from '@/lib/reminders/strings';
import { leadLabel } from '@/lib/reminders/wording';
import { useStartDay } from '@/lib/time/use-time';

import type { DraftProps } from './DraftDateField';

const LEADS = [0, 15, 60, DAY_MINUTES, 3 * DAY_MINUTES, 7 * DAY_MINUTES];

export function LeadChoices({ draft, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  const f = useFormat();
  const [leads] = useState(() => [...new Set([...LEADS, draft.leadMinutes])].sort((a, b) => a - b));
  return (
    <Labelled label={t.lead}>
      <ChoiceChips<number | 'silent'>
        label={t.lead}
        options={[
          ...leads.map((value) => ({ value, label: leadLabel(value, f) })),
          { value: 'silent', label: t.silent },
        ]}
        value={draft.silent ? 'silent' : draft.leadMinutes}
        onChange={(lead) =>
          onChange(lead === 'silent' ? { silent: true } : { silent: false, leadMinutes: lead })
        }
      />
    </Labelled>
  );
}

export function NoteField({ draft: { note = '' }, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  const f = useFormat();
  return (
    <Field
      multiline
      label={useStrings(reminderStrings).note}
      inputClassName="min-h-[4.5rem]"
      value={note}
      error={note.trim().length > MAX_NOTE_LENGTH ? t.noteLimit(f.number(MAX_NOTE_LENGTH)) : undefined}
      onChangeText={(text) => onChange({ note: text })}
    />
  );
}

/** The switches that this draft has a use for: Nepal's clock, a count of years, an end. */
export function Switches({ draft, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const today = useStartDay();
  const { calendar } = almanac;
  const { repeat, until } = draft;
  const hasOwnClock = !isNepalZone(f.zone) && !draft.silent;
  if (!hasOwnClock && repeat === 'none') return null;

  const endOn = (day: DayNumber) => onChange({ until: isoDate(calendar.toBs(clampDay(day, calendar))) });
  const aYearOn = addDays(latest(savedDay(calendar, draft.bsDate) ?? today, today), 365);
  return (
    <RowsCard>
      {hasOwnClock && (
        <SwitchRow
          title={t.nepalTime}
          detail={t.ownTime(f.zoneLabel)}
          value={!!draft.nepalTime}
          onChange={(nepalTime) => onChange({ nepalTime })}
        />
      )}
      {YEARLY_REPEATS.includes(repeat) && !(repeat === 'yearlyTithi' && draft.named) && (
        <SwitchRow
          title={t.countYears}
          detail={t.countYearsHint}
          value={isAnniversary(almanac, draft)}
          onChange={(countsYears) => onChange({ countsYears })}
        />
      )}
      {repeat !== 'none' && (
        <SwitchRow
          title={t.ends}
          value={!!until}
          onChange={(ends) => (ends ? endOn(aYearOn) : onChange({ until: undefined }))}
        />
      )}
      {repeat !== 'none' && !!until && (
        <DateField
          label={t.lastDay}
          className="px-4 py-3"
          value={savedDay(calendar, until)}
          onChange={endOn}
        />
      )}
    </RowsCard>
  );
}
