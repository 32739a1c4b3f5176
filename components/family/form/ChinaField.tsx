import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { nakshatraName, rashiName } from '@/core/almanac/panchanga/names';
import { SIGNS } from '@/core/api/rashifal-period';
import type { China } from '@/core/family/person';
import { nakshatraOf, padaOf, quartersOfChina, valuesOf } from '@/core/family/quarters';
import { familyStrings } from '@/lib/family/strings/family';
import { pickerStrings } from '@/lib/family/strings/picker';
import { chinaLine } from '@/lib/family/words/star';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { NumberChoices } from '../picker/NumberChoices';

/** A rashi, then only the nakshatras and padas that it holds, so that the three always agree. */
export function ChinaField({ value, onChange }: { value: China; onChange(china: China): void }) {
  const t = useStrings(familyStrings);
  const { done } = useStrings(commonStrings);
  const words = useStrings(pickerStrings);
  const f = useFormat();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const { rashi, nakshatra, pada } = value;
  return (
    <View className="gap-1">
      <PickerField
        label={t.moon}
        value={chinaLine(value, f) || t.asCalculated}
        onPress={() => setOpen(true)}
      />
      <Text variant="caption" tone="soft">
        {t.chinaHint}
      </Text>
      <Sheet
        visible={open}
        title={t.moon}
        onClose={close}
        footer={<Button variant="primary" label={done} onPress={close} />}
      >
        <NumberChoices
          label={words.rashi}
          numbers={SIGNS}
          nameOf={rashiName}
          value={rashi}
          onChange={(chosen) => onChange({ rashi: chosen, nakshatra: undefined, pada: undefined })}
        />
        {!!rashi && (
          <NumberChoices
            label={words.nakshatra}
            numbers={valuesOf(quartersOfChina({ rashi }), nakshatraOf)}
            nameOf={nakshatraName}
            value={nakshatra}
            onChange={(chosen) => onChange({ rashi, nakshatra: chosen, pada: undefined })}
          />
        )}
        {!!nakshatra && (
          <NumberChoices
            label={words.pada}
            numbers={quartersOfChina({ rashi, nakshatra }).map(padaOf)}
            value={pada}
            onChange={(chosen) => onChange({ rashi, nakshatra, pada: chosen })}
          />
        )}
      </Sheet>
    </View>
  );
}
