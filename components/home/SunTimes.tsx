import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/core/day/day';
import { citySun, kathmanduSun } from '@/core/day/sun';
import { ownSunWords, type SunFact } from '@/lib/day/words/sun';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useNow } from '@/lib/time/use-time';

/** The part of today's daylight that has passed. Nothing where the sun does not both rise and set. */
export function useSunProgress(today: Day): number | undefined {
  const now = useNow();
  const { sunrise, sunset } = citySun(today) ?? kathmanduSun(today);
  return sunrise === undefined || sunset === undefined ? undefined : (now - sunrise) / (sunset - sunrise);
}

interface SunTimesProps {
  day: Day;
  onHero?: boolean;
  /** Stands between the two times. */
  children?: ReactNode;
}

/** Home's one set of sun times, for a row that wraps. */
export function SunTimes({ day, onHero, children }: SunTimesProps) {
  const f = useFormat();
  const { clock, facts } = ownSunWords(day, f);
  const [sunrise, sunset] = facts as [SunFact, SunFact];
  const soft = onHero ? 'hero-soft' : 'soft';
  const sun = citySun(day);
  const note = (words?: string) => (
    <Text variant="caption" tone={soft} className="w-full text-center">
      {words}
    </Text>
  );
  if (sun && sun.sunrise === undefined && sun.sunset === undefined) return note(sunrise.hint);

  const time = ({ label, value, hint }: SunFact) => (
    <Text variant="caption" tone={soft}>
      {`${label} `}
      <Text variant="caption" tone={onHero ? 'white' : 'ink'} className="font-semibold">
        {value}
      </Text>
      {!!hint && ` (${hint})`}
    </Text>
  );
  return (
    <>
      {time(sunrise)}
      {children}
      {time(sunset)}
      {clock !== f.zoneLabel && day.city?.zone !== f.zone && note(clock)}
    </>
  );
}
