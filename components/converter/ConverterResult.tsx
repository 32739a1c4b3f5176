import { HeroCard, HeroFacts } from '@/components/art/HeroCard';
import { useOpenDay } from '@/components/day/use-open-day';
import { SourceBadge } from '@/components/sources/SourceBadge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { isoDate } from '@/core/dates/iso';
import type { DayNumber, Era } from '@/core/dates/types';
import { useDay } from '@/lib/day/use-day';
import { elementStrings } from '@/lib/day/words/elements';
import { lunarDateLine } from '@/lib/day/words/tithi';
import { converterStrings } from '@/lib/converter/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useCopyText } from '@/lib/sharing/use-sharing';
import { cautionOf } from '@/lib/sources/status-text';

/** A day's date in `era`, over its tithi. */
export function ConverterResult({ day: number, era }: { day: DayNumber; era: Era }) {
  const t = useStrings(converterStrings);
  const common = useStrings(commonStrings);
  const { tithi } = useStrings(elementStrings);
  const f = useFormat();
  const copy = useCopyText();
  const openDay = useOpenDay();
  const day = useDay(number);
  const { almanac } = day;
  const date = almanac.calendar.toDate(era, number);
  const mayMove = !!cautionOf(almanac.status(day.date.year), f);
  return (
    <HeroCard
      className="items-center px-4 pb-4 pt-5"
      foot={
        <>
          <HeroFacts facts={[{ label: tithi, value: lunarDateLine(day, f) }]} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="gold"
              icon="copy-outline"
              label={common.copy}
              className="grow"
              onPress={() => copy(f.date(date))}
            />
            <Button
              variant="on-hero"
              icon="calendar-outline"
              label={t.openDay}
              className="grow"
              onPress={() => openDay(number)}
            />
          </View>
        </>
      }
    >
      <View testID="converted" aria-live="polite" className="max-w-full items-center">
        <Text variant="link" tone="gold">
          {f.era(era)}
        </Text>
        <Text
          variant={f.language === 'ne' ? 'hero' : 'result'}
          tone="white"
          selectable
          className="text-center"
        >
          {f.date(date)}
        </Text>
        <Text variant="heading" tone="white">
          {f.weekday(number)}
        </Text>
        <Text tone="hero-soft" selectable>
          {f.digits(isoDate(date))}
        </Text>
      </View>
      {mayMove && <SourceBadge year={day.date.year} tone="on-hero" className="-mb-2 self-center" />}
    </HeroCard>
  );
}
