import { HeroCard } from '@/components/art/HeroCard';
import { Medallion } from '@/components/art/Motif';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { HeldWindow } from '@/core/muhurat/held';
import type { RankedDay } from '@/core/muhurat/ranking';
import { INKS } from '@/lib/art/drawing/inks';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { rankingStrings } from '@/lib/muhurat/ranking-strings';
import { byPerson, checksSummary, scoreOf } from '@/lib/muhurat/ranking-words';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useVenue } from '@/lib/muhurat/venue';
import { muhuratMessage, windowHours } from '@/lib/muhurat/wording';
import { useShareText } from '@/lib/sharing/use-sharing';
import { StarButton } from '../StarButton';
import { CheckMarks } from './Checks';

interface BestDayProps extends RankedDay {
  window: HeldWindow;
  /** The month of life, or the rite where the list has several. */
  tag?: string;
  onPress(): void;
  onShortlisted(): void;
}

export function BestDay({ muhurat, window, checks, passed, tag, onPress, onShortlisted }: BestDayProps) {
  const t = useStrings(rankingStrings);
  const { possibleDay } = useStrings(muhuratStrings);
  const common = useStrings(commonStrings);
  const venue = useVenue();
  const { f } = venue;
  const shareText = useShareText();
  const names = byPerson(checks).map(({ who }) => who.name);
  const score = scoreOf(checks, f);
  const tags = [muhurat.standing === 'possible' && possibleDay, tag].filter(Boolean).join(' · ');

  function share() {
    const heading = `${t.bestFor(names.join(t.and))} · ${score}\n${checksSummary(checks, f)}`;
    void shareText(muhuratMessage(heading, [{ ...muhurat, windows: [window] }], venue));
  }

  const foot = (
    <>
      <CheckMarks checks={checks} />
      {passed < checks.length && (
        <Text variant="caption" tone="hero-soft" className="-mt-1 px-1">
          {checksSummary(checks, f)}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <StarButton muhurat={muhurat} variant="gold" onShortlisted={onShortlisted} />
        <Button
          variant="on-hero"
          icon="share-social-outline"
          label={common.share}
          className="grow basis-[7rem]"
          onPress={share}
        />
      </View>
    </>
  );
  return (
    <HeroCard
      toran
      testID="best-day"
      foot={foot}
      className="flex-row flex-wrap items-center gap-2 px-5 pb-4 pt-9"
      onPress={onPress}
    >
      <View className="min-w-[7.5rem] flex-1">
        <Text variant="link" tone="gold">
          {`${names.length > 1 ? t.bestForBoth : t.bestFor(names[0]!)} · ${score}`}
        </Text>
        <Text fit variant="hero" tone="white">
          {f.bsShort(muhurat.day)}
        </Text>
        <Text tone="hero-soft" className="-mt-1">
          {f.adLine(muhurat.day)}
        </Text>
        <Text variant="label" tone="white">
          {windowHours(window, muhurat.day, f)}
        </Text>
        {!!tags && (
          <Text variant="caption" tone="hero-soft">
            {tags}
          </Text>
        )}
      </View>
      <Medallion halo name="kalash" size={96} line={INKS.red} />
    </HeroCard>
  );
}
