import { Image } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Progress } from '@/components/ui/Progress';
import { View } from '@/components/ui/View';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { palmStrings } from '@/lib/palm/strings';

export function UploadStep({ uri, sent, onCancel }: { uri: string; sent: number; onCancel(): void }) {
  const t = useStrings(palmStrings);
  const common = useStrings(commonStrings);

  return (
    <Card>
      <View aria-hidden className="overflow-hidden rounded-lg bg-well">
        <Image source={{ uri }} resizeMode="contain" style={{ height: 260 }} />
      </View>
      <Progress label={sent < 1 ? t.sending : t.reading} share={sent} />
      <Button label={common.cancel} onPress={onCancel} className="mt-4" />
    </Card>
  );
}
