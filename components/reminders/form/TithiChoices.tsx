import { RowsCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Labelled } from '@/components/ui/Labelled';
import { OptionRow } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { Instant } from '@/core/dates/types';
import { NEPAL_ZONE, wallClock } from '@/core/dates/zone';
import { coming } from '@/core/reminders/agenda';
import { chosenTithi, settled, tithisOfDraft } from '@/core/reminders/draft';
import { savedDay, skippedYears } from '@/core/reminders/occurrences';
import { fromTithiKey, type TithiOfDay } from '@/core/reminders/tithi-key';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { usePresent } from '@/lib/reminders/use-reminders';
import { joined, skipNote, tithiLabel } from '@/lib/reminders/wording';
import { useToday } from '@/lib/time/use-time';

import type { DraftProps } from './DraftDateField';
import { ShraddhaRows } from './ShraddhaRows';
import { TithiField } from './TithiField';

/** How far ahead the form names the years that a rule skips. */
const YEARS_CHECKED = 10;

function Occasion({ draft: { rite = 'puja', repeat }, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  return (
    <Labelled label={t.occasion}>
      <RowsCard role="radiogroup" aria-label={t.occasion}>
        {(['puja', 'shraddha'] as const).map((option) => (
          <OptionRow
            key={option}
            title={t[repeat === 'monthlyTithi' ? 'monthlyRites' : 'rites'][option]}
            detail={t.riteHints[option]}
            selected={option === rite}
            onPress={() => onChange({ rite: option })}
          />
        ))}
      </RowsCard>
    </Labelled>
  );
}

function TithisOfDate({ draft, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const tithis = tithisOfDraft(almanac, draft);
  const chosen = chosenTithi(draft, almanac);
  const label = tithis.length > 1 ? t.whichTithi : t.tithi;

  function timeWithinDay(instant: Instant) {
    const { day, minute } = wallClock(instant, NEPAL_ZONE);
    return day === savedDay(almanac.calendar, draft.bsDate) ? f.clockOnDate(minute) : undefined;
  }

  function hours({ span }: TithiOfDay) {
    const [start, end] = [span.start, span.end].map(timeWithinDay);
    if (start) return end ? `${start} – ${end}` : t.from(start);
    return end ? t.until(end) : t.allDay;
  }

  return (
    <Labelled label={label} hint={t.whichHint[draft.rite ?? 'puja']}>
      <RowsCard role="radiogroup" aria-label={label}>
        {tithis.map((tithi) => (
          <OptionRow
            key={tithi.key}
            title={tithiLabel(tithi.key, f)}
            detail={joined(hours(tithi), tithi.atSunrise && t.atSunrise)}
            selected={tithi.key === chosen}
            onPress={() => onChange({ tithiKey: tithi.key })}
          />
        ))}
      </RowsCard>
    </Labelled>
  );
}

function MonthRules({ draft, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  const f = useFormat();
  const present = usePresent();
  const today = useToday();
  const fields = settled(draft, present);
  if (!fields) return null;
  return (
    <Labelled label={t.monthRule}>
      <RowsCard role="radiogroup" aria-label={t.monthRule}>
        {(['lunar', 'calendar'] as const).map((monthRule) => {
          const rule = { ...fields, monthRule, sorha: false, moves: undefined };
          const skips = skipNote(rule, skippedYears(present, rule, today, YEARS_CHECKED), f);
          return (
            <OptionRow
              key={monthRule}
              title={t.monthRules[monthRule]}
              detail={coming(rule, 3, present)
                .map(({ day }) => f.bs(day).replace(/ /g, '\u00a0'))
                .join(', ')}
              selected={monthRule === fields.monthRule}
              onPress={() => onChange({ monthRule })}
            >
              {monthRule === 'calendar' && (
                <Text variant="caption" tone={skips ? 'saffron' : 'soft'}>
                  {skips ?? t.maySkip}
                </Text>
              )}
            </OptionRow>
          );
        })}
      </RowsCard>
    </Labelled>
  );
}

/** All that a repeat by tithi asks. */
export function TithiChoices({ draft, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  const tithiKey = chosenTithi(draft, useAlmanac());
  const yearly = draft.repeat === 'yearlyTithi';
  return (
    <>
      <Occasion draft={draft} onChange={onChange} />
      <Labelled label={t.findTithi}>
        <ChoiceChips
          fill
          label={t.findTithi}
          options={[
            { value: false, label: t.fromDate },
            { value: true, label: t.byName },
          ]}
          value={draft.named}
          onChange={(named) => onChange({ named })}
        />
      </Labelled>
      {draft.named && tithiKey ? (
        <TithiField monthly={!yearly} value={tithiKey} onChange={(namedTithi) => onChange({ namedTithi })} />
      ) : (
        <>
          <TithisOfDate draft={draft} onChange={onChange} />
          {yearly && <MonthRules draft={draft} onChange={onChange} />}
        </>
      )}
      {yearly && tithiKey && fromTithiKey(tithiKey).adhik && <Notice message={t.adhikHint} />}
      {yearly && draft.rite === 'shraddha' && <ShraddhaRows draft={draft} onChange={onChange} />}
    </>
  );
}
