import { Moon } from '@/components/art/Moon';
import { Motif } from '@/components/art/Motif';
import { Icon } from '@/components/ui/Icon';
import { IconBox, LeadingBox } from '@/components/ui/LeadingBox';
import { tithiOf } from '@/core/day/tithi';
import { phaseOfTithi } from '@/lib/art/moon';
import { useDay } from '@/lib/day/use-day';
import { useStartDay } from '@/lib/time/use-time';
import type { GroupKey, Tool } from './tools';

const TONES = { family: 'saffron', daily: 'brand', office: 'soft' } as const;

function TodaysMoon() {
  return <Moon phase={phaseOfTithi(tithiOf(useDay(useStartDay())).number)} size={28} />;
}

/** A tool's picture, in its group's colour. */
export function ToolBox({ tool: { icon, art }, group }: { tool: Tool; group: GroupKey }) {
  if (group !== 'almanac') return <IconBox icon={icon} tone={TONES[group]} />;
  return (
    <LeadingBox ground="teal">
      {!art && <Icon name={icon} tone="gold" size={24} />}
      {art && (art === 'moon' ? <TodaysMoon /> : <Motif name={art} size={36} onTeal />)}
    </LeadingBox>
  );
}
