import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { Button } from './Button';
import { Text } from './Text';
import { View } from './View';

interface PickerFooterProps {
  value?: string;
  detail?: string;
  disabled: boolean;
  onDone(): void;
}

/** The choice so far, beside the button that commits it. */
export function PickerFooter({ value, detail, disabled, onDone }: PickerFooterProps) {
  const t = useStrings(commonStrings);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 border-t border-hairline pt-3">
      <View testID="picked" aria-live="polite" className="max-w-full grow basis-[8rem]">
        {!!value && (
          <Text variant="heading" tone="brand">
            {value}
          </Text>
        )}
        {!!detail && (
          <Text variant="caption" tone="soft">
            {detail}
          </Text>
        )}
      </View>
      <Button variant="primary" label={t.done} disabled={disabled} className="min-w-24" onPress={onDone} />
    </View>
  );
}
