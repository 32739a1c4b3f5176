import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { dayToAd } from '@/core/dates/gregorian';
import { adMonthShortName } from '@/core/dates/names';
import { addDays, type DayNumber } from '@/core/dates/types';
import { isWeeklyDayOff } from '@/core/day/holidays';
import { useDayContext } from '@/lib/day/use-day';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { inASeries } from '@/lib/muhurat/ranking-words';
import { emptyRuns, type MuhuratMonth } from '@/lib/muhurat/selection';
import { muhuratStrings } from '@/lib/muhurat/strings';
import type { Finder } from '@/lib/muhurat/use-finder';
import { classes } from '@/lib/theme/classes';
import { ListBadge } from '../ListBadge';

interface MonthRowProps extends MuhuratMonth {
  year: number;
  selected: boolean;
  ruled: boolean;
  onPress(): void;
}

/** The whole row is the target, as its dates are too small for a thumb. */
function MonthRow({ year, month, muhurats, selected, ruled, onPress }: MonthRowProps) {
  const f = useFormat();
  const context = useDayContext();
  const { firstDay, days } = context.almanac.calendar.month(year, month);
  const adMonth = (day: DayNumber) => f.name(adMonthShortName(dayToAd(day).month));
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={classes(
        'min-h-11 flex-row flex-wrap content-center items-center gap-x-1 rounded-lg px-2 py-1',
        selected ? 'bg-brand' : 'bg-card',
      )}
    >
      {ruled && <View className="absolute inset-x-2 top-0 h-px bg-hairline" />}
      <View className={f.language === 'ne' ? 'w-[5.25rem]' : 'w-[3.75rem]'}>
        <Text variant="label" tone={selected ? 'on-brand' : 'ink'}>
          {f.month('BS', month)}
        </Text>
        <Text variant="small" tone={selected ? 'on-brand' : 'soft'} className="-mt-0.5">
          {`${adMonth(firstDay)}–${adMonth(addDays(firstDay, days - 1))}`}
        </Text>
      </View>
      <View className="min-w-[7rem] flex-1 flex-row flex-wrap gap-0.5">
        {[...new Set(muhurats.map(({ day }) => day))].map((day) => {
          const isWeekend = isWeeklyDayOff({ ...context, number: day });
          return (
            <Text
              key={day}
              variant="caption"
              tone={selected ? (isWeekend ? 'hero-red' : 'white') : isWeekend ? 'red' : 'ink'}
              className={classes(
                'min-w-[1.5rem] overflow-hidden rounded-md pb-0.5 pt-1 text-center',
                isWeekend ? 'font-bold' : 'font-normal',
                selected ? 'bg-hero-card' : isWeekend ? 'bg-red-wash' : 'bg-well',
              )}
            >
              {f.number(day - firstDay + 1)}
            </Text>
          );
        })}
      </View>
    </Touch>
  );
}

interface YearCardProps {
  finder: Finder;
  months: readonly MuhuratMonth[];
  selected: number;
  onSelect(month: number): void;
}

/** The whole year at a glance, a row to a month. */
export function YearCard({ finder, months, selected, onSelect }: YearCardProps) {
  const t = useStrings(muhuratStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const { days, standing, ceremony, year } = finder;
  const count = [f.number(days.length), days.length === 1] as const;
  const gaps = emptyRuns(months).map(({ first, last }) =>
    [...new Set([first, last])].map((month) => f.month('BS', month)).join('–'),
  );
  return (
    <Card testID="muhurat-year" className="p-1.5 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-2 pr-1">
        <Text variant="heading" level={2} className="pt-0.5">
          {standing === 'possible' ? t.possibleDays(...count) : t.datesFor(...count, t.kinds[ceremony])}
        </Text>
        <ListBadge finder={finder} />
      </View>
      <View role="radiogroup" aria-label={common.month}>
        {months.map((each, index) => (
          <MonthRow
            key={each.month}
            {...each}
            year={year}
            selected={each.month === selected}
            ruled={index > 0 && each.month !== selected && months[index - 1]!.month !== selected}
            onPress={() => onSelect(each.month)}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-end gap-x-3 px-2 pb-1 pt-1.5">
        <Text variant="small" tone="soft" className="min-w-[8rem] flex-1">
          {gaps.length > 0 && !finder.isFiltered && t.noneIn(inASeries(gaps, t.or))}
        </Text>
        <Text variant="small" tone="red" className="font-bold">
          {t.weekend}
        </Text>
      </View>
    </Card>
  );
}
