import { Image } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { palmStrings } from '@/lib/palm/strings';

export function UploadStep({ uri, sent, onCancel }: { uri: string; sent: number; onCancel(): void }) {
  const t = useStrings(palmStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const percent = Math.floor(sent * 100);
  const doing = percent < 100 ? t.sending : t.reading;

  return (
    <Card className="gap-3">
      <View aria-hidden className="overflow-hidden rounded-lg bg-well">
        <Image source={{ uri }} resizeMode="contain" style={{ height: 260 }} />
      </View>
      <View className="flex-row justify-between gap-3">
        <Text variant="label" aria-live="polite" className="shrink">
          {doing}
        </Text>
        {percent < 100 && <Text tone="soft">{f.number(percent)}%</Text>}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={doing}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-hairline"
      >
        <View className="h-2 rounded-full bg-brand" style={{ width: `${percent}%` }} />
      </View>
      <Button label={common.cancel} onPress={onCancel} className="mt-1" />
    </Card>
  );
}
