import { NepalSambatRow } from '@/components/abroad/NepalSambatRow';
import { RowsCard, Section } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/Rows';
import type { DayNumber } from '@/core/dates/types';
import { rituName } from '@/core/almanac/panchanga/names';
import { AYANA_NAMES, ayanaOf, rituOf } from '@/core/almanac/panchanga/day-parts';
import { lunarDateAt, shownMonthName } from '@/core/almanac/panchanga/lunar-date';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dayStrings } from '@/lib/day/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { SeriesRow } from './Elements';

export function MoonAndSeason({ day }: { day: DayNumber }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const { calendar, panchanga } = useAlmanac();
  const { month, tithi } = lunarDateAt(panchanga, panchanga.sunrise(day));
  const bsMonth = calendar.toBs(day).month;
  return (
    <Section title={t.moonAndSeason}>
      <RowsCard>
        <DetailRow label={t.lunarMonth} value={f.name(shownMonthName(month, tithi))} />
        <SeriesRow series="moonSign" day={day} />
        <DetailRow
          label={t.ritu}
          value={f.name(rituName(rituOf(bsMonth)))}
          hint={f.name(AYANA_NAMES[ayanaOf(bsMonth)])}
        />
        <NepalSambatRow day={day} />
      </RowsCard>
    </Section>
  );
}
