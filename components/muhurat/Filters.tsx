import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip, PickerChip } from '@/components/ui/Choices';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import type { FeedingMonth } from '@/core/almanac/muhurat/pasni';
import { CEREMONIES, OTHER_RITES, type Ceremony } from '@/core/almanac/muhurat/types';
import { bsDate, latest } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import type { Finder } from '@/lib/muhurat/use-finder';
import type { Party } from '@/lib/muhurat/use-party';
import { useToday } from '@/lib/time/use-time';
import { PartyChip } from './PartyChip';

export const showYear = (year: number) => router.setParams({ year: `${year}` });

/** How much of the row stays in view before the chip that a link chose. */
const CHIP_LEAD = 170;

export function CeremonyChips({ ceremony }: { ceremony: Ceremony | undefined }) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  const row = useRef<ScrollView>(null);
  return (
    <ScrollView ref={row} horizontal showsHorizontalScrollIndicator={false} className="-mx-4 -mb-1 grow-0">
      <View role="radiogroup" aria-label={t.ceremony} className="flex-row gap-1.5 px-4">
        {CEREMONIES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={f.name(CEREMONY_NAMES[each])}
            selected={each === ceremony}
            className="px-2.5"
            onLayout={({ nativeEvent: { layout } }) => {
              if (each === ceremony)
                row.current?.scrollTo({ x: Math.max(0, layout.x - CHIP_LEAD), animated: false });
            }}
            onPress={() => router.setParams({ ceremony: each })}
          />
        ))}
      </View>
    </ScrollView>
  );
}

function FeedingMonths({ months }: { months: readonly FeedingMonth[] }) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  return (
    <Card className="w-full px-3.5 py-2.5">
      {months.map(({ nth, firstDay, lastDay }) => (
        <View key={nth} className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" tone="soft">
            {t.monthsOfLife[nth]}
          </Text>
          <Text variant="caption">{`${f.bsShort(firstDay)} – ${f.bs(lastDay)}`}</Text>
        </View>
      ))}
    </Card>
  );
}

/** The year, the people and, for "Other", the rite. */
export function Filters({ finder, party }: { finder: Finder; party: Party }) {
  const common = useStrings(commonStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const today = useToday();
  const [choosingYear, setChoosingYear] = useState(false);
  const months = party.feedingMonths ?? [];

  function turnToFeedingYear() {
    const next = months.find(({ lastDay }) => lastDay >= today);
    const day = next ? latest(next.firstDay, today) : months[0]?.firstDay;
    if (day !== undefined) showYear(calendar.toBs(day).year);
  }

  return (
    <View className="flex-row flex-wrap gap-x-1.5 gap-y-2">
      <PickerChip label={common.year} value={f.number(finder.year)} onPress={() => setChoosingYear(true)} />
      <PartyChip party={party} onChosen={turnToFeedingYear} />
      {months.length > 0 && <FeedingMonths months={months} />}
      {finder.ceremony === 'other' && (
        <View className="w-full flex-row flex-wrap gap-1.5">
          {OTHER_RITES.map((rite) => (
            <Chip
              key={rite}
              label={f.name(CEREMONY_NAMES[rite])}
              className="min-w-[40%] grow md:min-w-11 md:grow-0"
              selected={rite === finder.otherRite}
              onPress={() => finder.setOtherRite(rite === finder.otherRite ? undefined : rite)}
            />
          ))}
        </View>
      )}
      <DateSheet
        visible={choosingYear}
        mode="year"
        value={bsDate(finder.year, 1, 1)}
        onDone={({ year }) => showYear(year)}
        onClose={() => setChoosingYear(false)}
      />
    </View>
  );
}
