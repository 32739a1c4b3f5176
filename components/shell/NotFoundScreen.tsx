import { HeroCard, Horizon } from '@/components/art/HeroCard';
import { Moon } from '@/components/art/Moon';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { phaseOfTithi } from '@/lib/art/moon';
import { commonStrings } from '@/lib/i18n/common-strings';
import { faultStrings } from '@/lib/i18n/fault-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { Screen } from './Screen';
import { openTab } from './TabBar';

export function NotFoundScreen() {
  const t = useStrings(faultStrings);
  const { goHome } = useStrings(commonStrings);
  return (
    <Screen title={t.notFound}>
      <HeroCard
        foot={<Button variant="gold" icon="home-outline" label={goHome} onPress={() => openTab('/')} />}
      >
        <View className="items-center gap-5 px-5 pb-3 pt-10">
          <Moon halo phase={phaseOfTithi(27)} size={64} />
          <Text variant="row" tone="white" className="text-center">
            {t.noSuchPage}
          </Text>
        </View>
        <Horizon />
      </HeroCard>
    </Screen>
  );
}
