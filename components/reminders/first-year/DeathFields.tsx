import { useState } from 'react';

import { CityList } from '@/components/places/CityList';
import { PickerField } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TimeSheet } from '@/components/ui/time-sheet/TimeSheet';
import { View } from '@/components/ui/View';
import { NEPAL_ZONE } from '@/core/dates/zone';
import type { City } from '@/core/places/types';
import { minuteOf, type Death } from '@/core/reminders/reminder';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { firstYearStrings } from '@/lib/reminders/first-year/strings';

import { DraftDateField, type DraftProps } from '../form/DraftDateField';

/** The time decides the tithi, so it has no default. */
const NOT_YET_TOLD: Death = { time: '', zone: NEPAL_ZONE, place: { ne: 'नेपाल', en: 'Nepal' } };

export function DeathFields({ draft, onChange }: DraftProps) {
  const t = useStrings(firstYearStrings);
  const f = useFormat();
  const [picking, setPicking] = useState<'time' | 'place'>();
  const death = draft.death ?? NOT_YET_TOLD;
  const close = () => setPicking(undefined);

  function choosePlace({ name, zone }: City) {
    onChange({ death: { ...death, place: name, zone } });
    close();
  }

  return (
    <>
      <DraftDateField label={t.date} draft={draft} onChange={onChange} />
      <View className="gap-1">
        <View className="flex-row flex-wrap gap-3">
          <PickerField
            label={t.time}
            value={death.time ? f.clockOnDate(minuteOf(death.time)) : t.choose}
            icon="time-outline"
            className="max-w-full grow"
            onPress={() => setPicking('time')}
          />
          <PickerField
            label={t.place}
            value={f.name(death.place)}
            icon="location-outline"
            className="max-w-full grow"
            onPress={() => setPicking('place')}
          />
        </View>
        <Text variant="caption" tone="soft">
          {t.clockHint}
        </Text>
      </View>
      <TimeSheet
        visible={picking === 'time'}
        title={t.time}
        value={death.time || '12:00'}
        onDone={(time) => onChange({ death: { ...death, time } })}
        onClose={close}
      />
      <Sheet tall visible={picking === 'place'} title={t.place} onClose={close}>
        <CityList label={t.place} onChoose={choosePlace} />
      </Sheet>
    </>
  );
}
