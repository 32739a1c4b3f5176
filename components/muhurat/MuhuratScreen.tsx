import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { RiteLink } from '@/components/karmakanda/RiteLink';
import { ExportButton } from '@/components/print/ExportButton';
import { Screen, useContentStyle } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { YearStepper } from '@/components/ui/date-sheet/DateControls';
import { EmptyState, Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import { feedingMonthOn } from '@/core/almanac/muhurat/pasni';
import { CEREMONIES } from '@/core/almanac/muhurat/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { listLines, readSelection, type ListLine } from '@/lib/muhurat/selection';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useFinder } from '@/lib/muhurat/use-finder';
import { useToast } from '@/lib/runtime/runtime';
import { useLayout } from '@/lib/theme/use-theme';
import { useStartDay } from '@/lib/time/use-time';
import { Filters } from './Filters';
import { PossibleNote, PublishedNote } from './ListNotes';
import { MuhuratCard } from './MuhuratCard';
import { ShortlistSheet } from './ShortlistSheet';

const showYear = (year: number) => router.setParams({ year: `${year}` });

export function MuhuratScreen() {
  const t = useStrings(muhuratStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const toast = useToast();
  const { calendar } = useAlmanac();
  const content = useContentStyle('cards');
  const columns = useLayout().isTablet ? 2 : 1;
  const list = useRef<FlatList<ListLine>>(null);
  const [shortlistOpen, setShortlistOpen] = useState(false);

  const thisYear = calendar.toBs(useStartDay()).year;
  const { ceremony, year } = readSelection(useLocalSearchParams(), calendar, thisYear);
  const finder = useFinder(ceremony, year, showYear);

  const onShortlisted = useCallback(
    () => toast({ message: t.shortlisted, action: { label: t.open, onPress: () => setShortlistOpen(true) } }),
    [t, toast],
  );

  function emptyState() {
    if (!ceremony) return { message: t.unknownCeremony };
    if (!year)
      return {
        message: common.yearUnavailable,
        action: { label: t.showThisYear, onPress: () => showYear(thisYear) },
      };
    if (finder.offersPossible)
      return { message: t.empty, action: { label: t.showPossible, onPress: finder.showPossible } };
    if (finder.isFiltered)
      return { message: t.empty, action: { label: t.clearFilters, onPress: finder.clearFilters } };
    return { message: t.empty };
  }

  const header = (
    <View className="gap-2">
      <View role="radiogroup" aria-label={t.ceremony} className="flex-row flex-wrap gap-2">
        {CEREMONIES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={f.name(CEREMONY_NAMES[each])}
            selected={each === ceremony}
            className="min-w-[26%] grow md:min-w-11"
            onPress={() => router.setParams({ ceremony: each })}
          />
        ))}
      </View>
      <Filters finder={finder} ceremony={ceremony} onOpenShortlist={() => setShortlistOpen(true)}>
        {!!year && (
          <YearStepper
            year={year}
            onChange={showYear}
            className="max-w-full grow basis-[12.5rem] md:grow-0 md:basis-64"
          />
        )}
      </Filters>
      <RiteLink ceremony={ceremony === 'other' ? finder.otherRite : ceremony} />
      {ceremony && !!year && <PublishedNote ceremony={ceremony} year={year} />}
      {finder.showsPossible && <PossibleNote />}
      {finder.allPassed && <Notice message={t.allPassed} />}
      {finder.earlierCount > 0 && (
        <Button
          variant="quiet"
          icon="chevron-up-outline"
          className="-mb-3"
          label={t.showEarlier(f.number(finder.earlierCount))}
          onPress={finder.showEarlier}
        />
      )}
    </View>
  );

  const footer = (
    <View className="mt-6 gap-3">
      {!!year && calendar.hasYear(year + 1) && (finder.shown.length > 0 || finder.isFiltered) && (
        <Button
          label={t.onTo(f.number(year + 1))}
          onPress={() => {
            showYear(year + 1);
            list.current?.scrollToOffset({ offset: 0, animated: false });
          }}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={common.screens.muhurat}
      kind="tool"
      width="cards"
      scroll={false}
      action={
        !!year && finder.hasPublished && <ExportButton list="muhurats" year={year} ceremony={ceremony} />
      }
    >
      <FlatList
        ref={list}
        data={listLines(finder.shown, calendar, columns)}
        contentContainerStyle={content}
        initialNumToRender={6}
        windowSize={7}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState icon="sparkles-outline" {...emptyState()} />}
        ListFooterComponent={footer}
        renderItem={({ item: line }) => (
          <View className="mt-3 gap-2">
            {line.opensMonth && (
              <Text variant="heading" level={2} className="mt-1">
                {f.month('BS', line.month)}
              </Text>
            )}
            <View className="flex-row gap-3">
              {line.muhurats.map((muhurat) => (
                <MuhuratCard
                  key={muhurat.id}
                  muhurat={muhurat}
                  monthOfLife={feedingMonthOn(finder.feedingMonths ?? [], muhurat.day)?.nth}
                  onShortlisted={onShortlisted}
                />
              ))}
              {line.muhurats.length < columns && <View className="flex-1" />}
            </View>
          </View>
        )}
      />
      <ShortlistSheet visible={shortlistOpen} onClose={() => setShortlistOpen(false)} />
    </Screen>
  );
}
