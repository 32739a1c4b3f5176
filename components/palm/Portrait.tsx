import { HeroCard } from '@/components/art/HeroCard';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { PalmAnalysis } from '@/core/api/palm';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { palmStrings } from '@/lib/palm/strings';
import { HandDrawing } from './HandDrawing';

/** Opens a reading. One that was saved without a portrait is headed by its hand. */
export function Portrait({
  analysis: { hand, portrait },
  savedAt,
}: {
  analysis: PalmAnalysis;
  savedAt?: string;
}) {
  const t = useStrings(palmStrings);
  const f = useFormat();
  return (
    <HeroCard testID="portrait" className="gap-1.5 px-5 py-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" tone="hero-soft">
            {[portrait && t.hands[hand], savedAt].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="result" tone="white" level={2}>
            {portrait ? f.name({ en: portrait.title, ne: portrait.titleNe }) : t.hands[hand]}
          </Text>
        </View>
        <View className="w-[52px]">
          <HandDrawing onHero hand={hand} height={60} />
        </View>
      </View>
      {portrait && <Text tone="white">{f.name({ en: portrait.text, ne: portrait.textNe })}</Text>}
    </HeroCard>
  );
}
