import { Moon } from '@/components/art/Moon';
import type { Day } from '@/core/day/day';
import { tithiOf } from '@/core/day/tithi';
import { phaseAt, phaseOfTithi } from '@/lib/art/moon';
import { useNow } from '@/lib/time/use-time';

interface MoonProps {
  day: Day;
  size: number;
  halo?: boolean;
}

const isSouthern = ({ city }: Day) => !!city && city.latitude < 0;

/** The Moon of the day's tithi, the way up that the user's city sees it. */
export function DayMoon({ day, ...look }: MoonProps) {
  return <Moon phase={phaseOfTithi(tithiOf(day).number)} southern={isSouthern(day)} {...look} />;
}

/** The Moon as it is this minute. */
export function PresentMoon({ day, ...look }: MoonProps) {
  return <Moon phase={phaseAt(day.almanac.panchanga, useNow())} southern={isSouthern(day)} {...look} />;
}
