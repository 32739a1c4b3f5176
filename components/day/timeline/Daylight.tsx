import { Fragment } from 'react';
import { Art } from '@/components/art/Art';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { addDays } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { localDayOf, localDayOn } from '@/core/day/local-day';
import type { Timeline } from '@/core/day/timeline';
import { tithiOf } from '@/core/day/tithi';
import { dayAndNight } from '@/lib/art/day-and-night';
import { phaseOfTithi } from '@/lib/art/moon';
import { dayStrings } from '@/lib/day/strings';
import { ownSunWords } from '@/lib/day/words/sun';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useColours } from '@/lib/theme/use-theme';
import { shareAt } from './share';

interface DaylightProps {
  day: Day;
  whole: Timeline;
}

/** The city's day and night. */
export function DaylightStrip({ day, whole, width }: DaylightProps & { width: number }) {
  const parts = whole.light.map(({ start, end, isDay }) => ({
    from: shareAt(whole, start),
    to: shareAt(whole, end),
    isDay,
  }));
  const look = { phase: phaseOfTithi(tithiOf(day).number), daylight: useColours()['saffron-wash'] };
  return (
    <View className="flex-1 overflow-hidden rounded-md">
      <Art drawing={dayAndNight(width, parts, look)} width="100%" preserveAspectRatio="none" />
    </View>
  );
}

/** Sunrise, sunset and the next sunrise. The gaps between them give way, so they never collide. */
export function SunMarks({ day, whole }: DaylightProps) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const { sunrise, sunset } = localDayOf(day);
  const marks = [
    { label: t.sunrise, at: sunrise, align: 'items-start' },
    { label: t.sunset, at: sunset, align: 'items-center' },
    { label: t.nextSunrise, at: localDayOn(day, addDays(day.number, 1)).sunrise, align: 'items-end' },
  ].flatMap(({ at, ...mark }) => (at === undefined ? [] : { ...mark, at, share: shareAt(whole, at) }));
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-0.5">
      {marks.length === 0 && (
        <Text variant="cell" tone="soft">
          {ownSunWords(day, f).facts[0]?.hint}
        </Text>
      )}
      {marks.map(({ label, at, share, align }, index) => (
        <Fragment key={label}>
          {share > 0 && <View style={{ flexGrow: share - (marks[index - 1]?.share ?? 0) }} />}
          <View className={align}>
            <Text variant="cell" tone="soft">
              {label}
            </Text>
            <Text variant="cell" className="font-semibold">
              {f.time(at)}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
