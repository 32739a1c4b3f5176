import type { RefObject } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { router } from 'expo-router';
import { RiteLink } from '@/components/karmakanda/RiteLink';
import { Button } from '@/components/ui/Button';
import { EmptyState, Notice } from '@/components/ui/States';
import type { Ceremony } from '@/core/almanac/muhurat/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useFinder } from '@/lib/muhurat/use-finder';
import { useParty } from '@/lib/muhurat/use-party';
import { useReducedMotion } from '@/lib/theme/use-theme';
import { AwaitingTown } from './AwaitingTown';
import { Filters, showYear } from './Filters';
import { RankedDays } from './ranked/RankedDays';
import { YearDays } from './year/YearDays';

/** The header, the tab bar, and a month's heading with its first card. */
const ROOM_FOR_A_CARD = 380;

interface ListingProps {
  ceremony: Ceremony;
  year: number;
  scroller: RefObject<ScrollView | null>;
  onShortlisted(): void;
}

/** One ceremony's year: by month, or ranked once someone is chosen. */
export function Listing({ ceremony, year, scroller, onShortlisted }: ListingProps) {
  const t = useStrings(muhuratStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const { height } = useWindowDimensions();
  const still = useReducedMotion();
  const party = useParty(ceremony);
  const finder = useFinder(ceremony, year, party);
  const { days, atVenue } = finder;
  const hasList = days.length > 0 || finder.isFiltered;

  function reveal(top: number) {
    const y = top + ROOM_FOR_A_CARD - height;
    if (y > 0) scroller.current?.scrollTo({ y, animated: !still });
  }

  function goOn() {
    showYear(year + 1);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  function dates() {
    const shared = { finder, party, onShortlisted };
    if (days.length === 0) {
      const action = finder.isFiltered ? { label: t.clearFilters, onPress: finder.clearFilters } : undefined;
      return <EmptyState icon="sparkles-outline" message={t.empty} action={action} />;
    }
    if (party.people.length === 0) return <YearDays {...shared} onReveal={reveal} />;
    return atVenue ? <RankedDays {...shared} atVenue={atVenue} /> : <AwaitingTown retry={finder.retry} />;
  }

  return (
    <>
      <Filters finder={finder} party={party} />
      {days.length > 0 && finder.passedCount === days.length && <Notice message={t.allPassed} />}
      {dates()}
      <RiteLink ceremony={ceremony === 'other' ? finder.otherRite : ceremony} />
      {hasList && calendar.hasYear(year + 1) && <Button label={t.onTo(f.number(year + 1))} onPress={goOn} />}
      {hasList && finder.standing === 'published' && (
        <Button
          variant="quiet"
          icon="download-outline"
          label={common.screens.print}
          onPress={() => router.navigate(`/print?what=muhurats&year=${year}&ceremony=${ceremony}`)}
        />
      )}
    </>
  );
}
