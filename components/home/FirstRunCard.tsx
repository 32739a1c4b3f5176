import { useState } from 'react';
import { PlaceSheet } from '@/components/places/PlaceSheet';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PickerChip, Segments } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { homeStrings } from '@/lib/home/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { usePlace } from '@/lib/places/city';
import { useUpdateSettings } from '@/lib/runtime/use-settings';
import { useLanguageChoice } from '@/lib/settings/use-language-choice';

/** Offers the language and the city. Each choice applies at once, and the card, once closed, never returns. */
export function FirstRunCard() {
  const t = useStrings(homeStrings);
  const update = useUpdateSettings();
  const language = useLanguageChoice();
  const place = useFormat().name(usePlace().name);
  // Undefined until the first tap, which keeps the sheet's code out of start-up.
  const [choosing, setChoosing] = useState<boolean>();
  return (
    <Card testID="first-run" className="px-3 pb-3 pt-0">
      <View className="-mr-3 flex-row items-center justify-between pl-0.5">
        <Text variant="row" level={2} className="shrink pt-0.5">
          {t.welcome}
        </Text>
        <IconButton
          label={t.closeWelcome}
          icon="close-outline"
          onPress={() => void update({ welcomed: true })}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <View className="max-w-full grow basis-[9.75rem]">
          <Segments {...language} />
        </View>
        <PickerChip
          label={t.city}
          value={place}
          icon="location-outline"
          className="grow gap-1 px-2"
          onPress={() => setChoosing(true)}
        />
      </View>
      {choosing !== undefined && <PlaceSheet visible={choosing} onClose={() => setChoosing(false)} />}
    </Card>
  );
}
