import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { DateBlock } from '@/components/ui/Tiles';
import type { DayNumber } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { holidayLabel } from '@/lib/calendar/holiday-label';
import type { DayGlance } from '@/lib/calendar/month';
import { calendarStrings } from '@/lib/calendar/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { memo } from 'react';

interface MonthEventsProps {
  days: readonly DayGlance[];
  onPress(day: DayNumber): void;
}

export const MonthEvents = memo(function MonthEvents({ days, onPress }: MonthEventsProps) {
  const t = useStrings(calendarStrings);
  const f = useFormat();
  const { calendar, holidays } = useAlmanac();
  const eventful = days.filter(({ occasions }) => occasions.length > 0);
  if (!eventful[0]) return null;
  return (
    <Section title={t.thisMonth}>
      <RowsCard>
        {eventful.map((glance, place) => (
          <Row
            key={place}
            leading={<DateBlock day={glance.day} holiday={glance.holiday === 'national'} />}
            title={glance.occasions.map(f.name).join(' · ')}
            detail={`${f.weekday(glance.day)}, ${f.adShort(glance.day)}`}
            onPress={() => onPress(glance.day)}
          >
            {glance.holiday && (
              <Text variant="caption" tone="red">
                {holidayLabel(glance, f)}
              </Text>
            )}
          </Row>
        ))}
      </RowsCard>
      {!holidays.hasNotice(calendar.toBs(eventful[0].day).year) && (
        <Text variant="caption" tone="soft">
          {t.noNotice}
        </Text>
      )}
    </Section>
  );
});
