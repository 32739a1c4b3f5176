import { router } from 'expo-router';
import { useState } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { fromIsoDate, isoDate } from '@/core/dates/iso';
import { DAY_MINUTES } from '@/core/dates/types';
import { blankDraft, startDay } from '@/core/reminders/draft';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { firstYearStrings } from '@/lib/reminders/first-year/strings';
import { usePresent, useReminders } from '@/lib/reminders/use-reminders';

import { FirstYearForm } from './FirstYearForm';

/** Lays out a new first year, and leads to those that are saved. */
export function FirstYearScreen() {
  const t = useStrings(firstYearStrings);
  const f = useFormat();
  const present = usePresent();
  const saved = useReminders('reminders').filter(({ repeat }) => repeat === 'firstYear');
  const [initial] = useState(() => {
    const bsDate = isoDate(present.almanac.calendar.toBs(startDay(present)));
    return { ...blankDraft({ bsDate, repeat: 'firstYear' }, present), leadMinutes: DAY_MINUTES };
  });
  return (
    <FirstYearForm initial={initial}>
      {saved.length > 0 && (
        <RowsCard inset="icon">
          {saved.map(({ id, title, bsDate }) => (
            <Row
              key={id}
              icon="bookmark"
              title={title}
              detail={t.savedFrom(f.date(fromIsoDate('BS', bsDate)!))}
              onPress={() => router.navigate(`/reminder/${id}`)}
            />
          ))}
        </RowsCard>
      )}
      <Text tone="soft">{t.intro}</Text>
    </FirstYearForm>
  );
}
