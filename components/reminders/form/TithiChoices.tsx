import { View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Labelled } from '@/components/ui/Labelled';
import { OptionRow, SwitchRow } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { isoDate } from '@/core/dates/iso';
import type { Instant } from '@/core/dates/types';
import { NEPAL_ZONE, wallClock } from '@/core/dates/zone';
import { coming } from '@/core/reminders/agenda';
import { chosenTithi, tithisOfDraft } from '@/core/reminders/draft';
import { savedDay } from '@/core/reminders/occurrences';
import type { MonthRule } from '@/core/reminders/reminder';
import { fromTithiKey, type TithiOfDay } from '@/core/reminders/tithi-key';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { usePresent } from '@/lib/reminders/use-reminders';
import { joined, tithiLabel } from '@/lib/reminders/wording';
import { useStartDay } from '@/lib/time/use-time';

import { DraftDateField, type DraftProps } from './DraftDateField';

import { TithiField } from './TithiField';

function Occasion({ draft: { rite = 'puja', sorha = false }, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  return (
    <Labelled label={t.occasion}>
      <RowsCard>
        <View role="radiogroup" aria-label={t.occasion}>
          {(['puja', 'shraddha'] as const).map((option) => (
            <OptionRow
              key={option}
              title={t.rites[option]}
              detail={t.riteHints[option]}
              selected={option === rite}
              onPress={() => onChange({ rite: option })}
            />
          ))}
        </View>
        {rite === 'shraddha' && (
          <SwitchRow
            title={t.sorha}
            detail={t.sorhaHint}
            value={sorha}
            onChange={(on) => onChange({ sorha: on })}
          />
        )}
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
    return day === savedDay(almanac.calendar, draft.bsDate) ? f.clock(minute) : undefined;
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
  const datesBy = (monthRule: MonthRule) =>
    coming({ ...draft, monthRule, sorha: false, moves: [] }, 3, present).map(({ day }) => f.bs(day));
  return (
    <Labelled label={t.monthRule}>
      <RowsCard role="radiogroup" aria-label={t.monthRule}>
        {(['lunar', 'calendar'] as const).map((monthRule) => (
          <OptionRow
            key={monthRule}
            title={t.monthRules[monthRule]}
            detail={datesBy(monthRule)
              .map((date) => date.replace(/ /g, '\u00a0'))
              .join(', ')}
            selected={monthRule === (draft.monthRule ?? 'lunar')}
            onPress={() => onChange({ monthRule })}
          />
        ))}
      </RowsCard>
    </Labelled>
  );
}

/** All that "yearly by tithi" asks. */
export function TithiChoices({ draft, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  const almanac = useAlmanac();
  const today = isoDate(almanac.calendar.toBs(useStartDay()));
  const tithiKey = chosenTithi(draft, almanac);

  function setNamed(named: boolean) {
    if (named === !!draft.named) return;
    if (!named) return onChange({ named, tithiKey: undefined });
    // A named tithi is kept from now on, so a later date must not hold it back.
    const bsDate = draft.bsDate < today && tithisOfDraft(almanac, draft).length > 0 ? draft.bsDate : today;
    onChange({
      named,
      bsDate,
      tithiKey: tithiKey ?? chosenTithi({ ...draft, bsDate, rite: 'puja' }, almanac),
    });
  }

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
          value={!!draft.named}
          onChange={setNamed}
        />
      </Labelled>
      {draft.named && tithiKey ? (
        <TithiField value={tithiKey} onChange={(key) => onChange({ tithiKey: key })} />
      ) : (
        <>
          <DraftDateField draft={draft} onChange={onChange} />
          <TithisOfDate draft={draft} onChange={onChange} />
          {tithiKey && <MonthRules draft={{ ...draft, tithiKey }} onChange={onChange} />}
        </>
      )}
      {tithiKey && fromTithiKey(tithiKey).adhik && <Notice message={t.adhikHint} />}
    </>
  );
}
