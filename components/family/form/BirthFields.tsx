import { useState, type ReactNode } from 'react';
import { CityList } from '@/components/places/CityList';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/date-sheet/DateControls';
import { PickerField } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/time-sheet/TimeSheet';
import { View } from '@/components/ui/View';
import type { PersonDraft } from '@/core/family/draft';
import { familyStrings } from '@/lib/family/strings/family';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

interface BirthFieldsProps {
  draft: PersonDraft;
  error?: string;
  onChange(changed: Partial<PersonDraft>): void;
}

export function BirthFields({ draft, error, onChange }: BirthFieldsProps) {
  const t = useStrings(familyStrings);
  const f = useFormat();
  const [choosing, setChoosing] = useState(false);

  const clearable = (key: 'day' | 'time' | 'place', label: string, field: ReactNode) => (
    <View className="flex-row gap-1">
      <View className="flex-1">{field}</View>
      {draft[key] !== undefined && (
        <IconButton
          label={t.clear(label)}
          icon="close-outline"
          className="-mr-2 mt-[1.45rem]"
          onPress={() => onChange({ [key]: undefined })}
        />
      )}
    </View>
  );

  return (
    <Card className="gap-3">
      {clearable(
        'day',
        t.birthDate,
        <DateField
          label={t.birthDate}
          value={draft.day}
          error={error}
          onChange={(day) => onChange({ day })}
        />,
      )}
      {clearable(
        'time',
        t.birthTime,
        <TimeField label={t.birthTime} value={draft.time} onChange={(time) => onChange({ time })} />,
      )}
      {clearable(
        'place',
        t.birthPlace,
        <PickerField
          label={t.birthPlace}
          value={draft.place ? f.name(draft.place.name) : t.choosePlace}
          icon="location-outline"
          onPress={() => setChoosing(true)}
        />,
      )}
      <Text variant="caption" tone="soft">
        {t.birthHint}
      </Text>
      <Sheet tall visible={choosing} title={t.birthPlace} onClose={() => setChoosing(false)}>
        <CityList
          label={t.birthPlace}
          chosenId={draft.place?.id}
          onChoose={(place) => {
            onChange({ place });
            setChoosing(false);
          }}
        />
      </Sheet>
    </Card>
  );
}
