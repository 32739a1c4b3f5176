import { memo } from 'react';
import { useOpenDay } from '@/components/day/use-open-day';
import type { HolidayRun } from '@/core/almanac/festivals/holiday-runs';
import { NATIONAL } from '@/core/almanac/festivals/types';
import { addDays, type DayNumber } from '@/core/dates/types';
import type { ListedDay } from '@/core/office/calendar/year';
import { motifOf } from '@/lib/art/festival-motif';
import { listedName } from '@/lib/festivals/holiday-words';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { MotifBox } from '../art/FestivalBox';
import { Row } from '../ui/Rows';
import { DateBlock, Pill } from '../ui/Tiles';
import { View } from '../ui/View';
import { NoDateBlock } from './NoDateBlock';

export const HolidayRow = memo(function HolidayRow({ run }: { run: HolidayRun<ListedDay> }) {
  const { id, festivalId, scope, day, days, basis, entry } = run;
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const openDay = useOpenDay();
  const isOff = entry ? entry.kind === 'holiday' || entry.kind === 'vacation' : scope.id === NATIONAL;
  const motif = !entry && motifOf(festivalId ?? id);
  const when = (first: DayNumber) =>
    days > 1
      ? [first, addDays(first, days - 1)]
          .map((end) => `${f.weekdayShort(end)}, ${f.adShort(end)}`)
          .join(' – ')
      : f.adLine(first);
  // Most days are the nation's, so only the others' scope stands out.
  const national = !entry && scope.id === NATIONAL;
  const pills = [
    !national && (
      <Pill key="scope" tone={isOff ? 'red' : entry ? 'brand' : 'soft'} label={f.name(scope.name)} />
    ),
    basis === 'expected' && <Pill key="basis" tone="saffron" label={t.expected} />,
    basis === 'reported' && <Pill key="basis" tone="soft" label={t.reported} />,
    day !== undefined && days > 1 && (
      <Pill key="length" label={`${t.days(f.number(days))}, ${t.until(f.bsShort(addDays(day, days - 1)))}`} />
    ),
  ].filter(Boolean);
  return (
    <Row
      title={listedName(run, f)}
      detail={[day !== undefined && when(day), national && f.name(scope.name)].filter(Boolean).join(' · ')}
      trailing={motif ? <MotifBox name={motif} /> : false}
      {...(day === undefined
        ? { leading: <NoDateBlock /> }
        : {
            leading: <DateBlock day={day} holiday={isOff} />,
            onPress: () => openDay(day),
          })}
    >
      {pills.length > 0 && <View className="mt-1 flex-row flex-wrap gap-1.5">{pills}</View>}
    </Row>
  );
});
