import { RowsCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { coming } from '@/core/reminders/agenda';
import { settled } from '@/core/reminders/draft';
import { sorhaException } from '@/core/reminders/sorha';
import { fromTithiKey } from '@/core/reminders/tithi-key';
import type { Rule } from '@/core/reminders/reminder';
import { useStrings } from '@/lib/i18n/use-i18n';
import { shraddhaStrings } from '@/lib/reminders/shraddha-strings';
import { usePresent } from '@/lib/reminders/use-reminders';

import type { DraftProps } from './DraftDateField';

/** What only an annual shraddha asks. Each disputed rule gets its line only where it decides a date. */
export function ShraddhaRows({ draft, onChange }: DraftProps) {
  const t = useStrings(shraddhaStrings);
  const present = usePresent();
  const fields = settled(draft, present);
  const date = fields?.tithiKey ? fromTithiKey(fields.tithiKey) : undefined;
  const exception = date && sorhaException(date);
  const nextWith = (change: Partial<Rule>) =>
    fields && coming({ ...fields, moves: undefined, ...change }, 1, present)[0]?.day;
  const sorhaBeforeBarakhi = nextWith({ firstSorha: true }) !== nextWith({ firstSorha: false });
  const annual = nextWith({ sorha: false });
  const { panchanga } = present.almanac;
  const inAdhik = annual !== undefined && panchanga.lunarMonthAt(panchanga.sunset(annual)).adhik;
  return (
    <>
      <RowsCard>
        {!draft.named && (
          <SwitchRow
            title={t.fromDeath}
            detail={t.fromDeathHint}
            value={draft.dateHadCome}
            onChange={(dateHadCome) => onChange({ dateHadCome })}
          />
        )}
        <SwitchRow
          title={t.sorha}
          detail={exception ? t.exceptions[exception] : t.sorhaHint}
          value={!!draft.sorha}
          onChange={(sorha) => onChange({ sorha })}
        />
        {sorhaBeforeBarakhi && (
          <SwitchRow
            title={t.firstSorha}
            detail={t.firstSorhaHint}
            value={!!draft.firstSorha}
            onChange={(firstSorha) => onChange({ firstSorha })}
          />
        )}
      </RowsCard>
      {inAdhik && annual !== nextWith({ sorha: false, fromDeath: false }) && (
        <Notice message={t.adhikBarakhi} />
      )}
    </>
  );
}
