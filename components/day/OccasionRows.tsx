import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { FestivalBox } from '@/components/art/FestivalBox';
import { KeptNotes } from '@/components/festivals/KeptNotes';
import { IconBox } from '@/components/ui/LeadingBox';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/core/day/day';
import { vaishnavasFastNextDay } from '@/core/day/festivals';
import type { Listed } from '@/core/day/listed';
import { OFFICE_KIND_NAMES, type OfficeEntry } from '@/core/day/office';
import { dayOffStrings } from '@/lib/day/words/holidays';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useOpenFestival } from './use-open-festival';

type RowLook = Pick<ComponentProps<typeof Row>, 'leading' | 'aside' | 'trailing' | 'className'>;

interface OccasionRowProps extends RowLook {
  day: Day;
  listed: Listed;
}

/** A festival, which opens its page, or a holiday that has none. */
export function OccasionRow({ day, listed: { name, kept, holidays }, ...row }: OccasionRowProps) {
  const t = useStrings(dayOffStrings);
  const { smartaDay } = useStrings(festivalStrings);
  const f = useFormat();
  const openFestival = useOpenFestival();
  const scopes = holidays.map(({ scope }) => f.name(scope.name)).join(', ');
  return (
    <Row
      title={f.name(name)}
      detail={kept && vaishnavasFastNextDay(day, kept.festival) && smartaDay}
      leading={
        kept ? (
          <FestivalBox festival={kept.festival} day={day.number} />
        ) : (
          <IconBox icon="calendar-clear-outline" tone="red" />
        )
      }
      onPress={() => (kept ? openFestival(kept) : router.navigate(`/holidays?year=${day.date.year}`))}
      {...row}
    >
      {holidays[0] && (
        <Text variant="caption" tone="red" className="font-semibold">
          {`${holidays[0].basis === 'expected' ? t.expectedHoliday : t.holiday}: ${scopes}`}
        </Text>
      )}
      {kept && <KeptNotes context={day} kept={kept} variant="caption" />}
    </Row>
  );
}

/** A holiday, vacation, event or working day of the user's office. */
export function OfficeRow({
  entry: { kind, name },
  round,
  aside,
}: {
  entry: OfficeEntry;
  round?: boolean;
  aside?: string;
}) {
  const closed = kind === 'holiday' || kind === 'vacation';
  return (
    <Row
      title={name}
      detail={useFormat().name(OFFICE_KIND_NAMES[kind])}
      leading={<IconBox round={round} icon="business-outline" tone={closed ? 'red' : 'brand'} />}
      aside={aside}
      onPress={() => router.navigate('/office')}
    />
  );
}
