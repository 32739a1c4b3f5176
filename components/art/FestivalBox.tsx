import { IconBox, LeadingBox } from '@/components/ui/LeadingBox';
import { DateBlock } from '@/components/ui/Tiles';
import type { Festival } from '@/core/almanac/festivals/types';
import type { DayNumber } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { emblemOf } from '@/lib/art/festival-motif';
import { phaseAt, phaseOfTithi } from '@/lib/art/moon';
import { isAlwaysRed, type MotifName } from '@/lib/art/motif';
import { Moon } from './Moon';
import { Motif } from './Motif';

export function MotifBox({ name }: { name: MotifName }) {
  return (
    <LeadingBox ground={isAlwaysRed(name) ? 'paper' : name === 'flag' ? 'red' : 'saffron'}>
      <Motif name={name} size={38} />
    </LeadingBox>
  );
}

const TITHI_OF = { ekadashi: 11, purnima: 15, aunsi: 30 };

/** Leads a festival's row: its motif, the flag or its moon. One that takes none shows its date. */
export function FestivalBox({
  festival,
  day,
}: {
  festival: Pick<Festival, 'id' | 'series' | 'vaishnavaOf'>;
  day?: DayNumber;
}) {
  const { panchanga } = useAlmanac();
  const emblem = emblemOf(festival);
  if (!emblem)
    return day === undefined ? <IconBox icon="calendar-outline" tone="soft" /> : <DateBlock day={day} />;
  if (emblem !== 'moon') return <MotifBox name={emblem} />;
  const { series = 'ekadashi' } = festival;
  // Only its day tells whether an Ekadashi's moon waxes or wanes.
  const phase =
    series === 'ekadashi' && day !== undefined
      ? phaseAt(panchanga, panchanga.sunrise(day))
      : phaseOfTithi(TITHI_OF[series]);
  return (
    <LeadingBox ground="teal">
      <Moon phase={phase} size={26} />
    </LeadingBox>
  );
}
