import { useState } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Choices';
import { Labelled } from '@/components/ui/Labelled';
import { OptionRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { View } from '@/components/ui/View';
import { settled } from '@/core/reminders/draft';
import { FIRST_REPEATS, OWN_REPEATS, type Repeat } from '@/core/reminders/reminder';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { reminderStrings } from '@/lib/reminders/strings';
import { usePresent } from '@/lib/reminders/use-reminders';
import { repeatLabel } from '@/lib/reminders/wording';

import type { DraftProps } from './DraftDateField';

const MORE_REPEATS: readonly Repeat[] = OWN_REPEATS.slice(FIRST_REPEATS.length);
const SHORTEST_MONTH = 29;

export function RepeatChoices({ draft, onChange }: DraftProps) {
  const t = useStrings(formStrings);
  const { series } = useStrings(reminderStrings);
  const f = useFormat();
  const present = usePresent();
  const [choosing, setChoosing] = useState(false);
  const names: Partial<Record<Repeat, string>> = { ...series, ...t.repeats };

  /** What that repeat would come to with this draft's date: "Every Friday". */
  function meaning(repeat: Repeat) {
    const reminder = settled({ ...draft, repeat }, present);
    return reminder && repeatLabel({ reminder }, present.almanac, f);
  }

  function hint() {
    if (draft.repeat === 'monthlyBs' && Number(draft.bsDate.slice(-2)) > SHORTEST_MONTH) return t.shortMonths;
    const leapDay = draft.repeat === 'yearlyAd' && settled(draft, present)?.adDate?.endsWith('02-29');
    return leapDay ? t.leapDay : undefined;
  }

  function choose(repeat: Repeat) {
    onChange({ repeat });
    setChoosing(false);
  }

  const shown: Repeat[] = [
    ...(draft.festivalId ? (['festival'] as const) : []),
    ...FIRST_REPEATS,
    ...MORE_REPEATS.filter((repeat) => repeat === draft.repeat),
  ];
  return (
    <Labelled label={t.repeat} hint={hint()}>
      <View role="radiogroup" aria-label={t.repeat} className="flex-row flex-wrap gap-2">
        {shown.map((repeat) => (
          <Chip
            key={repeat}
            role="radio"
            label={names[repeat] ?? (meaning(repeat) || draft.title)}
            selected={repeat === draft.repeat}
            onPress={() => choose(repeat)}
          />
        ))}
        <Chip
          role="button"
          aria-checked={undefined}
          icon="ellipsis-horizontal"
          label={t.more}
          selected={false}
          onPress={() => setChoosing(true)}
        />
      </View>
      <Sheet visible={choosing} title={t.moreRepeats} onClose={() => setChoosing(false)}>
        <RowsCard role="radiogroup" aria-label={t.moreRepeats}>
          {MORE_REPEATS.map((repeat) => (
            <OptionRow
              key={repeat}
              title={names[repeat]!}
              detail={repeat in series ? undefined : meaning(repeat)}
              selected={repeat === draft.repeat}
              onPress={() => choose(repeat)}
            />
          ))}
        </RowsCard>
      </Sheet>
    </Labelled>
  );
}
