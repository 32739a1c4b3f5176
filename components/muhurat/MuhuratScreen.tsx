import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { readSelection } from '@/lib/muhurat/selection';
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
  const { calendar } = useAlmanac();
  const scroller = useRef<ScrollView>(null);
  const starred = useShortlist().length;
  const [shortlistOpen, setShortlistOpen] = useState(false);
  const openShortlist = () => setShortlistOpen(true);

  const thisYear = calendar.toBs(useStartDay()).year;
  const { ceremony, year } = readSelection(useLocalSearchParams(), calendar, thisYear);

  return (
    <Screen
      title={common.screens.muhurat}
      subtitle={isOnUsersClock ? undefined : f.zoneLabel}
      kind="tool"
      width="cards"
      scrollRef={scroller}
      action={
        <>
          <TownButton />
          <IconButton
            label={`${t.shortlist} (${f.number(starred)})`}
            icon={starred > 0 ? 'star' : 'star-outline'}
            onPress={openShortlist}
          />
        </>
      }
    >
      <CeremonyChips ceremony={ceremony} />
      {!ceremony && <EmptyState icon="sparkles-outline" message={t.unknownCeremony} />}
      {ceremony && !year && (
        <EmptyState
          icon="sparkles-outline"
          message={common.yearUnavailable}
          action={{ label: t.showThisYear, onPress: () => showYear(thisYear) }}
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
