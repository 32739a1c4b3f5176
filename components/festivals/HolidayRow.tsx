import { View } from 'react-native';
import type { HolidayRun } from '@/core/almanac/festivals/holiday-runs';
import { NATIONAL } from '@/core/almanac/festivals/types';
import { addDays } from '@/core/dates/types';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { Row } from '../ui/Rows';
import { DateBlock, Pill } from '../ui/Tiles';
import { NoDateBlock } from './NoDateBlock';
import { useOpenDay } from '@/components/day/use-open-day';

export function HolidayRow({ name, scope, day, days, basis }: HolidayRun) {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const openDay = useOpenDay();
  const forEveryone = scope.id === NATIONAL && basis !== 'expected';
  const pills = (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      <Pill tone={forEveryone ? 'red' : 'soft'} label={f.name(scope.name)} />
      {basis === 'expected' && <Pill tone="saffron" label={t.expected} />}
      {basis === 'reported' && <Pill tone="soft" label={t.reported} />}
      {day !== undefined && days > 1 && (
        <Pill label={`${t.days(f.number(days))}, ${t.until(f.bsShort(addDays(day, days - 1)))}`} />
      )}
    </View>
  );
  if (day === undefined)
    return (
      <Row title={f.name(name)} leading={<NoDateBlock />}>
        {pills}
      </Row>
    );
  return (
    <Row
      title={f.name(name)}
      detail={
        days > 1
          ? [day, addDays(day, days - 1)]
              .map((end) => `${f.weekdayShort(end)}, ${f.adShort(end)}`)
              .join(' – ')
          : `${f.weekday(day)}, ${f.ad(day)}`
      }
      leading={<DateBlock day={day} holiday={forEveryone} />}
      trailing={false}
      onPress={() => openDay(day)}
    >
      {pills}
    </Row>
  );
}
