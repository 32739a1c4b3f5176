import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStrings } from '@/lib/i18n/use-i18n';
import { palmStrings } from '@/lib/palm/strings';
import { HandDrawing } from './HandDrawing';

function Term({ icon, children }: { icon: IconName; children: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} tone="brand" />
      <Text className="flex-1">{children}</Text>
    </View>
  );
}

export function ConsentStep({ onAgree }: { onAgree(): void }) {
  const t = useStrings(palmStrings);
  return (
    <Card className="gap-3">
      <HandDrawing hand="right" height={104} />
      <Text variant="heading" level={2} className="text-center">
        {t.intro}
      </Text>
      <Term icon="cloud-upload-outline">{t.consent}</Term>
      <Term icon="lock-closed-outline">{t.staysHere}</Term>
      <Term icon="book-outline">{t.tradition}</Term>
      <Button variant="primary" label={t.agree} onPress={onAgree} className="mt-1" />
    </Card>
  );
}
