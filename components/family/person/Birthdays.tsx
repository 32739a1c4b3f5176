import { router } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { lunarDateName } from '@/core/almanac/panchanga/lunar-date';
import type { Birth } from '@/core/family/birth';
import { birthdaysOf } from '@/core/family/birthdays';
import type { Person } from '@/core/family/person';
import { placeOf } from '@/core/reminders/occurrences';
import { BIRTHDAY_SOURCE } from '@/core/reminders/reminder';
import { useDayContext } from '@/lib/day/use-day';
import { dayStrings } from '@/lib/family/strings/days';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { dayChoiceOf } from '@/lib/reminders/records';
import { useReminders } from '@/lib/reminders/use-reminders';
import { useRuntime } from '@/lib/runtime/runtime';
import { useToday } from '@/lib/time/use-time';
import { OneTapBell } from './OneTapBell';

const ICONS = { yearlyBs: 'gift-outline', yearlyTithi: 'moon-outline', yearlyAd: 'globe-outline' } as const;

export function Birthdays({ person, birth }: { person: Person; birth: Birth }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const follows = useStore(dayChoiceOf(useRuntime()).store).follows ?? undefined;
  // Abroad, the day that is shown is the one on which its bell would ring.
  const almanac = placeOf(useDayContext(), { follows });
  const today = useToday();
  const birthdays = useMemo(
    () => birthdaysOf(almanac, person.id, birth, today),
    [almanac, person.id, birth, today],
  );
  const outdated = useReminders('reminders').filter(
    ({ personId, source }) =>
      personId === person.id &&
      source?.startsWith(BIRTHDAY_SOURCE) &&
      !birthdays.some(({ link }) => link.source === source),
  );
  return (
    <Section title={t.birthday}>
      <RowsCard inset="icon">
        {birthdays.map(({ repeat, tithi, next, link }) => {
          const by = tithi
            ? `${t.by[repeat]} · ${f.name(lunarDateName(tithi.month, tithi.tithi))}`
            : t.by[repeat];
          const dateOf = repeat === 'yearlyAd' ? f.adShort : f.bsShort;
          const when = next !== undefined && `${dateOf(next)} · ${f.daysAway(next - today)}`;
          return (
            <Row
              key={link.source}
              icon={ICONS[repeat]}
              title={when || by}
              detail={when && by}
              className="pr-1"
              trailing={
                <OneTapBell
                  link={{ ...link, title: t.birthdayOf[repeat](person.name) }}
                  subject={`${t.birthday}, ${by}`}
                />
              }
            />
          );
        })}
        {outdated.map(({ id, title }) => (
          <Row
            key={id}
            icon="alert-circle-outline"
            title={title}
            detail={t.outdated}
            onPress={() => router.navigate(`/reminder/${id}`)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
