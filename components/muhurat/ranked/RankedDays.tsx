import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { View } from '@/components/ui/View';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import { feedingMonthOn } from '@/core/almanac/muhurat/pasni';
import type { Muhurat } from '@/core/almanac/muhurat/types';
import type { HeldMuhurat } from '@/core/muhurat/held';
import { rankDays } from '@/core/muhurat/ranking';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { rankingStrings } from '@/lib/muhurat/ranking-strings';
import { muhuratStrings } from '@/lib/muhurat/strings';
import type { Finder } from '@/lib/muhurat/use-finder';
import type { Party } from '@/lib/muhurat/use-party';
import type { AtVenue } from '@/lib/muhurat/venue';
import { ListBadge } from '../ListBadge';
import { openDayOf } from '../open-day';
import { ReasonsSheet } from '../ReasonsSheet';
import { StarButton } from '../StarButton';
import { BestDay } from './BestDay';
import { RankedRow } from './RankedRow';

/** These fill a screen, and are drawn before the rest of a new ranking. */
const FIRST_ROWS = 8;

interface RankedDaysProps {
  finder: Finder;
  party: Party;
  atVenue: AtVenue;
  onShortlisted(): void;
}

/** Days that can no longer be chosen, or lie outside a baby's months, are ranked apart, after the others. */
function useGroups({
  finder: { days, passedCount },
  party: { people, feedingMonths },
  atVenue,
}: RankedDaysProps) {
  const { panchanga } = useAlmanac();
  return useMemo(() => {
    const ranked = (some: readonly Muhurat[]) => rankDays(panchanga, some.map(atVenue), people);
    const isDue = ({ day }: Muhurat) => !feedingMonths || !!feedingMonthOn(feedingMonths, day);
    const firstOpen = passedCount === days.length ? 0 : passedCount;
    const open = days.slice(firstOpen);
    return {
      open: ranked(open.filter(isDue)),
      otherMonths: ranked(open.filter((each) => !isDue(each))),
      passed: ranked(days.slice(0, firstOpen)),
    };
  }, [atVenue, days, feedingMonths, panchanga, passedCount, people]);
}

/** Every day of the year for the chosen people, the best first. */
export function RankedDays(props: RankedDaysProps) {
  const { finder, party, onShortlisted } = props;
  const t = useStrings(muhuratStrings);
  const ranking = useStrings(rankingStrings);
  const f = useFormat();
  const groups = useGroups(props);
  const isWhole = useDeferredValue<unknown>(groups, null) === groups;
  const [explained, setExplained] = useState<{ muhurat: HeldMuhurat; visible: boolean }>();
  const explain = useCallback(
    (muhurat: HeldMuhurat, visible = true) => setExplained({ muhurat, visible }),
    [],
  );

  function tagOf({ day, rite, ceremony }: HeldMuhurat) {
    const month = feedingMonthOn(party.feedingMonths ?? [], day);
    return ceremony === 'other' ? f.name(CEREMONY_NAMES[rite]) : month && t.monthsOfLife[month.nth];
  }

  const [best] = groups.open;
  const inOrder = Object.values(groups).flat();
  const sections = [
    { title: ranking.nextBest[finder.standing], rows: groups.open.slice(best?.window ? 1 : 0) },
    { title: ranking.groups.otherMonths, rows: groups.otherMonths },
    { title: ranking.groups.passed, rows: groups.passed },
  ].filter(({ rows }) => rows.length > 0);
  const badge = <ListBadge finder={finder} people={party.people} />;

  return (
    <>
      {best?.window && (
        <BestDay
          {...best}
          window={best.window}
          tag={tagOf(best.muhurat)}
          onPress={() => explain(best.muhurat)}
          onShortlisted={onShortlisted}
        />
      )}
      {sections.length === 0 && badge}
      {sections.map(({ title, rows }, index) => (
        <Section key={title} title={title} action={index === 0 && badge}>
          <RowsCard inset="icon">
            {(isWhole ? rows : rows.slice(0, FIRST_ROWS)).map((row) => (
              <RankedRow
                key={row.muhurat.id}
                {...row}
                place={inOrder.indexOf(row) + 1}
                tag={tagOf(row.muhurat)}
                onOpen={explain}
              />
            ))}
          </RowsCard>
        </Section>
      ))}
      {explained && (
        <ReasonsSheet
          {...explained}
          people={party.people}
          onClose={() => explain(explained.muhurat, false)}
          footer={
            <View className="flex-row flex-wrap gap-2">
              <StarButton muhurat={explained.muhurat} variant="secondary" />
              <Button
                variant="primary"
                label={t.openDay}
                className="grow basis-[7rem]"
                onPress={() => {
                  explain(explained.muhurat, false);
                  openDayOf(explained.muhurat);
                }}
              />
            </View>
          }
        />
      )}
    </>
  );
}
