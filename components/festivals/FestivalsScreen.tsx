import { memo, useDeferredValue, useMemo, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { festivalSearchAt, type KeptMatch } from '@/core/day/festival-search';
import { useDayContext } from '@/lib/day/use-day';
import { otherDayLine } from '@/lib/day/words/both-days';
import { festivalStrings } from '@/lib/festivals/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { eclipsesAskedFor } from '@/lib/patro/eclipse-search';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { classes } from '@/lib/theme/classes';
import { useStartDay, useToday } from '@/lib/time/use-time';
import { EclipseResults } from '../patro/EclipseResults';
import { ExportButton } from '../print/ExportButton';
import { ReminderBell } from '../reminders/ReminderBell';
import { Screen, useContentStyle } from '../shell/Screen';
import { SearchField } from '../ui/Field';
import { Row } from '../ui/Rows';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { DateBlock } from '../ui/Tiles';
import { NoDateBlock } from './NoDateBlock';
import { useOpenDay } from '@/components/day/use-open-day';

export function FestivalsScreen() {
  const t = useStrings(festivalStrings);
  const common = useStrings(commonStrings);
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
  const eclipses = eclipsesAskedFor(query);
  const provisional = matches.some(
    ({ next }) => next && almanac.status(almanac.calendar.toBs(next.day).year).panchanga === 'provisional',
  );
  const list = useRef<FlatList<KeptMatch>>(null);

  function type(text: string) {
    setTyped(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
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
        <Text variant="label" tone="soft" level={2} aria-live="polite">
          {query ? t.results(f.number(matches.length + eclipses.length)) : t.comingUp}
        </Text>
      </View>
      <FlatList
        ref={list}
        data={matches}
        keyExtractor={({ festival }) => festival.id}
        renderItem={({ item, index }) => (
          <MatchRow {...item} first={index === 0} last={index === matches.length - 1} />
        )}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[content, { paddingTop: 0 }]}
        ListHeaderComponent={<EclipseResults bodies={eclipses} className="mb-3" />}
        ListEmptyComponent={
          eclipses.length > 0 ? null : <EmptyState icon="search-outline" message={t.noMatch} />
        }
        ListFooterComponent={
          provisional ? (
            <Text variant="caption" tone="soft" className="pt-3">
              {t.provisional}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

const MatchRow = memo(function MatchRow({
  festival,
  next,
  first,
  last,
}: KeptMatch & { first: boolean; last: boolean }) {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const today = useToday();
  const openDay = useOpenDay();
  const context = useDayContext();
  const row = {
    title: f.name(festival.name),
    className: classes(
      'border-x border-b border-hairline bg-card',
      first && 'rounded-t-xl border-t',
      last && 'rounded-b-xl',
    ),
  };
  if (!next)
    return (
      <View className={classes('flex-row items-center pr-1.5', row.className)}>
        <Row
          title={row.title}
          className="flex-1"
          leading={<NoDateBlock />}
          detail={festival.dating === 'announced' ? t.notAnnounced : t.noLaterDate}
        />
        <ReminderBell link={{ festival: festival.id }} subject={row.title} addLabel={t.remind} />
      </View>
    );
  const { day, unsettled } = next;
  const otherDay = otherDayLine(context, next, f);
  return (
    <Row {...row} leading={<DateBlock day={day} />} trailing={false} onPress={() => openDay(day)}>
      {/* Apart, so that a line never ends between a day and its month. */}
      <View className="flex-row flex-wrap">
        {[`${f.bs(day)} · `, f.ad(day)].map((date) => (
          <Text key={date} variant="caption" tone="soft">
            {date}
          </Text>
        ))}
      </View>
      <Text variant="caption" tone="saffron" className="font-semibold">
        {[f.daysAway(day - today), f.weekday(day), unsettled && t.mayMove].filter(Boolean).join(' · ')}
      </Text>
      {otherDay && (
        <Text variant="link" tone="brand">
          {otherDay}
        </Text>
      )}
    </Row>
  );
});
