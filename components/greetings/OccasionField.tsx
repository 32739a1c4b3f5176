import { router } from 'expo-router';
import { useState } from 'react';
import { FestivalBox } from '@/components/art/FestivalBox';
import { TurnDates } from '@/components/festivals/TurnDates';
import { PickerChip } from '@/components/ui/Choices';
import { OptionList } from '@/components/ui/OptionList';
import { OptionRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import type { Festival } from '@/core/almanac/festivals/types';
import { useDayContext } from '@/lib/day/use-day';
import { dateAbroad } from '@/lib/day/words/both-days';
import { festivalStrings } from '@/lib/festivals/strings';
import { comingOccasions } from '@/lib/greetings/occasions';
import { greetingStrings } from '@/lib/greetings/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useStartDay } from '@/lib/time/use-time';

function Occasions({ chosen, onChosen }: { chosen: Festival; onChosen(): void }) {
  const t = useStrings(greetingStrings);
  const { notAnnounced } = useStrings(festivalStrings);
  const f = useFormat();
  return (
    <OptionList
      label={t.festival}
      data={comingOccasions(useDayContext(), useStartDay())}
      keyExtractor={({ festival }) => festival.id}
      renderItem={({ item: { festival, kept, year } }) => (
        <OptionRow
          title={f.name(festival.name)}
          detail={!kept && notAnnounced}
          leading={<FestivalBox festival={festival} day={kept?.day} />}
          selected={festival.id === chosen.id}
          onPress={() => {
            router.setParams({ festival: festival.id, year: `${year}` });
            onChosen();
          }}
        >
          {kept && <TurnDates kept={kept} dates={[f.bs(kept.day), dateAbroad(kept.day, f)]} />}
        </OptionRow>
      )}
    />
  );
}

/** Names the card's festival, and offers the coming ones. The choice goes into the link. */
export function OccasionField({ chosen }: { chosen: Festival }) {
  const t = useStrings(greetingStrings);
  const f = useFormat();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <PickerChip
        icon="flower-outline"
        label={t.festival}
        value={f.name(chosen.name)}
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={open} title={t.choose} onClose={close}>
        <Occasions chosen={chosen} onChosen={close} />
      </Sheet>
    </>
  );
}
