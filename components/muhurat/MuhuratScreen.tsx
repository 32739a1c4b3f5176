import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { type ScrollView } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { readSelection, yearToOpen } from '@/lib/muhurat/selection';
import { useShortlist } from '@/lib/muhurat/shortlist';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useVenue } from '@/lib/muhurat/venue';
import { useToast } from '@/lib/runtime/runtime';
import { useStartDay } from '@/lib/time/use-time';
import { CeremonyChips, showYear } from './Filters';
import { Listing } from './Listing';
import { ShortlistSheet } from './ShortlistSheet';
import { TownButton } from './TownButton';

export function MuhuratScreen() {
  const t = useStrings(muhuratStrings);
  const common = useStrings(commonStrings);
  const { f, isOnUsersClock } = useVenue();
  const toast = useToast();
  const almanac = useAlmanac();
  const { calendar } = almanac;
  const scroller = useRef<ScrollView>(null);
  const starred = useShortlist().length;
  const [shortlistOpen, setShortlistOpen] = useState(false);
  const openShortlist = () => setShortlistOpen(true);

  const today = useStartDay();
  const { ceremony, year } = readSelection(useLocalSearchParams(), calendar, (each) =>
    yearToOpen(almanac, each, today),
  );

  // Under large text the town moves below the heading.
  const title = (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="max-w-full pt-0.5">
        <Text variant={isOnUsersClock ? 'title' : 'heading'} level={1}>
          {common.screens.muhurat}
        </Text>
        {!isOnUsersClock && (
          <Text variant="caption" tone="soft">
            {f.zoneLabel}
          </Text>
        )}
      </View>
      <TownButton />
    </View>
  );

  return (
    <Screen
      title={title}
      kind="tool"
      width="cards"
      scrollRef={scroller}
      action={
        <IconButton
          label={`${t.shortlist} (${f.number(starred)})`}
          icon={starred > 0 ? 'star' : 'star-outline'}
          onPress={openShortlist}
        />
      }
    >
      <CeremonyChips ceremony={ceremony} />
      {!ceremony && <EmptyState icon="sparkles-outline" message={t.unknownCeremony} />}
      {ceremony && !year && (
        <EmptyState
          icon="sparkles-outline"
          message={common.yearUnavailable}
          action={{ label: t.showThisYear, onPress: () => showYear(calendar.toBs(today).year) }}
        />
      )}
      {ceremony && !!year && (
        <Listing
          ceremony={ceremony}
          year={year}
          scroller={scroller}
          onShortlisted={() =>
            toast({ message: t.shortlisted, action: { label: t.open, onPress: openShortlist } })
          }
        />
      )}
      <ShortlistSheet visible={shortlistOpen} onClose={() => setShortlistOpen(false)} />
    </Screen>
  );
}
