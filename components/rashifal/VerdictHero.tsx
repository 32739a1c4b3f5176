import { HeroCard } from '@/components/art/HeroCard';
import { Medallion } from '@/components/art/Motif';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { TOP_RATING } from '@/core/api/rashifal-period';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { signTitle } from '@/lib/rashifal/sign-title';
import { rashifalStrings } from '@/lib/rashifal/strings';
import type { Reading } from '@/lib/rashifal/use-reading';
import { Rashi } from './Rashi';

export function VerdictHero({
  sign,
  reading: { date, current, verdict },
}: {
  sign: number;
  reading: Reading;
}) {
  const t = useStrings(rashifalStrings);
  const f = useFormat();
  return (
    <HeroCard className="flex-row flex-wrap items-center gap-3 py-4 pl-5 pr-4">
      <View className="max-w-full grow basis-[10rem]">
        <Text variant="link" tone="hero-soft">
          {current ? date : t.earlier(date)}
        </Text>
        <Text variant={verdict ? 'row' : 'result'} tone="white" level={2}>
          {f.name(signTitle(sign))}
        </Text>
        {verdict && (
          <>
            <Text variant="result" tone="white" className="pt-1">
              {verdict.words}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Meter onHero value={verdict.rating} max={TOP_RATING} />
              <Text variant="caption" tone="hero-soft" className="pt-0.5">
                {verdict.score}
              </Text>
            </View>
          </>
        )}
      </View>
      <Medallion size={96}>
        <View>
          <Rashi onPaper sign={sign} size={58} />
        </View>
      </Medallion>
    </HeroCard>
  );
}
