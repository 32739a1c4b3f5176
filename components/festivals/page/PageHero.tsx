import { WideArt } from '@/components/art/Art';
import { HeroCard, HeroFacts } from '@/components/art/HeroCard';
import { Moon } from '@/components/art/Moon';
import { Medallion } from '@/components/art/Motif';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { dashainHillside, hillside } from '@/lib/art/festive';
import type { MotifName } from '@/lib/art/motif';
import type { PageFact } from '@/lib/festival-pages/words';

interface PageHeroProps {
  name: string;
  countdown?: string;
  date: string;
  adDate?: string;
  /** What stands on the hill: Dashain's swing, a motif, or the moon at that phase. */
  art?: 'swing' | MotifName | { phase: number };
  facts?: readonly PageFact[];
}

/** A longer name would not fit beside the art in the largest type. */
const SHORT_NAME = 9;

export function PageHero({ name, countdown, date, adDate, art, facts }: PageHeroProps) {
  return (
    <HeroCard bleed className="min-h-[244px]" foot={facts && <HeroFacts facts={facts} />}>
      <WideArt
        draw={art === 'swing' ? dashainHillside : hillside}
        className="absolute inset-x-0 -bottom-px"
      />
      <View className="flex-row flex-wrap gap-x-2 px-5 pb-14">
        <View className="max-w-full grow basis-[11rem]">
          {countdown && (
            <Text variant="label" tone="hero-soft">
              {countdown}
            </Text>
          )}
          <Text variant={name.length > SHORT_NAME ? 'result' : 'date-en'} tone="white" level={1}>
            {name}
          </Text>
          <Text variant="row" tone="white">
            {date}
          </Text>
          {adDate && <Text tone="hero-soft">{adDate}</Text>}
        </View>
        {/* The swing is part of the hillside; its box only keeps the words off it. */}
        {art && (
          <View className="ml-auto h-[124px] w-[112px] items-center justify-center">
            {typeof art === 'object' ? (
              <Moon halo phase={art.phase} size={68} />
            ) : (
              art !== 'swing' && <Medallion halo name={art} size={112} />
            )}
          </View>
        )}
      </View>
    </HeroCard>
  );
}
