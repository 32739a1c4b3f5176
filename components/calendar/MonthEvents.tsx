import { memo } from 'react';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { DateBlock } from '@/components/ui/Tiles';
import type { DayNumber } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { dayOffOf, officeEntriesOf } from '@/core/day/holidays';
import { occasionsOf } from '@/core/day/occasions';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { calendarStrings } from '@/lib/calendar/strings';
import { holidayLabel } from '@/lib/day/words/holidays';
import { occasionNames } from '@/lib/day/words/occasions';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

interface MonthEventsProps {
  days: readonly Day[];
  onPress(day: DayNumber): void;
}

export const MonthEvents = memo(function MonthEvents({ days, onPress }: MonthEventsProps) {
  const t = useStrings(calendarStrings);
  const f = useFormat();
  const { holidays } = useAlmanac();
  const eventful = days.filter((day) => occasionsOf(day).length + officeEntriesOf(day).length > 0);
  if (!eventful[0]) return null;
  return (
    <Section title={t.thisMonth}>
      <RowsCard>
        {eventful.map((day, place) => (
          <Row
            key={place}
            leading={<DateBlock day={day.number} holiday={dayOffOf(day).holiday === 'mine'} />}
            title={[...occasionNames(day, f), ...officeEntriesOf(day).map(({ name }) => name)].join(' · ')}
            detail={`${f.weekday(day.number)}, ${f.adShort(day.number)}`}
            onPress={() => onPress(day.number)}
          >
            {!!holidayLabel(day, f) && (
              <Text variant="caption" tone="red">
                {holidayLabel(day, f)}
              </Text>
            )}
          </Row>
        ))}
      </RowsCard>
      {eventful[0].date.year < holidays.firstYear && (
        <Text variant="caption" tone="soft">
          {t.noNotice}
        </Text>
      )}
    </Section>
  );
});
