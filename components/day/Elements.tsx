import { RowsCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import type { DayNumber } from '@/core/dates/types';
import { karanaName, nakshatraName, rashiName, tithiName, yogaName } from '@/core/almanac/panchanga/names';
import { lunarDateName } from '@/core/almanac/panchanga/lunar-date';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dayStrings } from '@/lib/day/strings';
import { sunDay } from '@/lib/day/sun-day';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

export const SERIES_NAMES = {
  tithi: tithiName,
  nakshatra: nakshatraName,
  yoga: yogaName,
  karana: karanaName,
  moonSign: rashiName,
};

/** What holds at sunrise and when it ends, then whatever follows before the next sunrise. */
export function SeriesRow({ series, day }: { series: keyof typeof SERIES_NAMES; day: DayNumber }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const { panchanga } = useAlmanac();
  const whole = sunDay(panchanga, day);
  const [first, ...later] = panchanga.during(series, whole);
  if (!first) return null;

  const name =
    series === 'tithi'
      ? lunarDateName(panchanga.lunarMonthAt(whole.start), first.number)
      : SERIES_NAMES[series](first.number);
  const sequels = later.map(({ number, end }) => {
    const sequel = f.name(SERIES_NAMES[series](number));
    return end <= whole.end ? t.thenUntil(sequel, f.time(end, day)) : t.next(sequel);
  });
  return (
    <DetailRow
      label={t[series]}
      value={f.name(name)}
      hint={[t.until(f.time(first.end, day)), ...sequels].join('\n')}
    />
  );
}

export function FiveElements({ day }: { day: DayNumber }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  return (
    <>
      <RowsCard testID="elements">
        <SeriesRow series="tithi" day={day} />
        <DetailRow label={t.vara} value={f.weekday(day)} />
        <SeriesRow series="nakshatra" day={day} />
        <SeriesRow series="yoga" day={day} />
        <SeriesRow series="karana" day={day} />
      </RowsCard>
      <Text variant="caption" tone="soft">
        {t.timesIn(f.zoneLabel)}
      </Text>
    </>
  );
}
