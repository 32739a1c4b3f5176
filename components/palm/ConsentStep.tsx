import { HeroCard } from '@/components/art/HeroCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/LeadingBox';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useStrings } from '@/lib/i18n/use-i18n';
import { palmStrings } from '@/lib/palm/strings';
import { HandDrawing } from './HandDrawing';

function Term({ icon, children }: { icon: IconName; children: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconBox round icon={icon} />
      <Text className="flex-1">{children}</Text>
    </View>
  );
}

export function ConsentStep({ onAgree }: { onAgree(): void }) {
  const t = useStrings(palmStrings);
  return (
    <>
      <HeroCard className="flex-row items-center gap-3 py-3 pl-5 pr-3">
        <Text variant="title" tone="white" level={2} className="flex-1">
          {t.intro}
        </Text>
        <View className="w-[96px]">
          <HandDrawing onHero hand="right" height={112} />
        </View>
      </HeroCard>
      <Card className="gap-3">
        <Term icon="cloud-upload-outline">{t.consent}</Term>
        <Term icon="lock-closed-outline">{t.staysHere}</Term>
        <Term icon="book-outline">{t.tradition}</Term>
        <Button variant="primary" label={t.agree} onPress={onAgree} className="mt-1" />
      </Card>
    </>
  );
}
