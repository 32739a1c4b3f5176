import { useDeferredValue, useMemo, useRef } from 'react';
import { FlatList } from 'react-native';
import { View } from '@/components/ui/View';
import { festivalSearchAt, type KeptMatch } from '@/core/day/festival-search';
import { foundSeasons } from '@/core/festivals/found-seasons';
import { useDayContext } from '@/lib/day/use-day';
import { seasonCardWords } from '@/lib/festival-pages/words';
import { festivalStrings } from '@/lib/festivals/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { eclipsesAskedFor } from '@/lib/patro/eclipse-search';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { badgeStrings } from '@/lib/sources/badge-strings';
import { useStartDay, useToday } from '@/lib/time/use-time';
import { SeasonCards } from '../calendar/SeasonCards';
import { EclipseResults } from '../patro/EclipseResults';
import { ExportButton } from '../print/ExportButton';
import { Screen, useContentStyle } from '../shell/Screen';
import { SectionHeading } from '../ui/Card';
import { SearchField } from '../ui/Field';
import { QuietBadge } from '../ui/QuietBadge';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { MatchRow } from './MatchRow';

export function FestivalsScreen() {
  const t = useStrings(festivalStrings);
  const common = useStrings(commonStrings);
  const badge = useStrings(badgeStrings);
  const f = useFormat();
  const context = useDayContext();
  const { almanac } = context;
  const today = useToday();
  const thisYear = almanac.calendar.toBs(useStartDay()).year;
  const content = useContentStyle();
  const [typed, setTyped] = useKeptState('festivals.query', '');
  const query = useDeferredValue(typed.trim());
  const search = useMemo(() => festivalSearchAt(context, today), [context, today]);
  const matches = useMemo(() => search(query), [search, query]);
  const seasons = useMemo(
    () => foundSeasons(context, today, query, matches).map((run) => seasonCardWords(context, run, f)),
    [context, today, query, matches, f],
  );
  const eclipses = eclipsesAskedFor(query);
  const provisional = matches.some(
    ({ day }) =>
      day !== undefined && almanac.status(almanac.calendar.toBs(day).year).panchanga === 'provisional',
  );
  const list = useRef<FlatList<KeptMatch>>(null);

  function type(text: string) {
    setTyped(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  /** The whole list has a card for each month. Results go by how well they fit, so they share one. */
  function headingAt(index: number): string | undefined {
    const match = matches[index];
    if (!match) return undefined;
    if (query) return '';
    if (match.day === undefined) return t.withoutDate;
    const { year, month } = almanac.calendar.toBs(match.day);
    return `${f.month('BS', month)} ${f.number(year)}`;
  }

  return (
    <Screen
      title={common.screens.festivals}
      kind="tool"
      scroll={false}
      action={<ExportButton list="festivals" year={thisYear} />}
    >
      <View style={[content, { paddingBottom: 8, gap: 12 }]}>
        <SearchField label={t.search} placeholder={t.searchExample} value={typed} onChangeText={type} />
        <Text variant="label" tone="soft" level={2} aria-live="polite" className="px-0.5">
          {query ? t.results(f.number(seasons.length + matches.length + eclipses.length)) : t.comingUp}
        </Text>
      </View>
      <FlatList
        ref={list}
        data={matches}
        keyExtractor={({ festival }) => festival.id}
        renderItem={({ item, index }) => {
          const heading = headingAt(index);
          const first = heading !== headingAt(index - 1);
          return (
            <>
              {first && !!heading && <SectionHeading title={heading} />}
              <MatchRow {...item} first={first} last={heading !== headingAt(index + 1)} />
            </>
          );
        }}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[content, { paddingTop: 0 }]}
        ListHeaderComponent={
          <>
            <EclipseResults bodies={eclipses} className="mb-3" />
            {seasons.length > 0 && (
              <View className={query ? 'mb-3' : 'mb-1'}>
                <SeasonCards seasons={seasons} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          eclipses.length > 0 ? null : <EmptyState icon="search-outline" message={t.noMatch} />
        }
        ListFooterComponent={
          provisional ? (
            <QuietBadge label={badge.provisional} notes={[t.provisional]} className="mt-2" />
          ) : null
        }
      />
    </Screen>
  );
}
