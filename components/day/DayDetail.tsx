import { RiteLink } from '@/components/karmakanda/RiteLink';
import { FullPatro } from '@/components/patro/FullPatro';
import { PatroCards } from '@/components/patro/PatroCards';
import { FurtherDown, ROW_HEIGHT } from '@/components/ui/first-screenful';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Day } from '@/core/day/day';
import { holidaysOf } from '@/core/day/holidays';
import { leadingFestival } from '@/core/day/leading';
import { listedOn } from '@/core/day/listed';
import { muhuratsOf } from '@/core/day/muhurats';
import { useFormat } from '@/lib/i18n/use-i18n';
import { DayActions } from './DayActions';
import { DayBadge } from './DayBadge';
import { DayEvents } from './DayEvents';
import { DayFestivalHero, TithiHero } from './DayHero';
import { ElementTiles } from './ElementTiles';
import { SUN_CARD_HEIGHT, SunCard } from './SunCard';
import { Timeline } from './timeline/Timeline';

/** Least heights. Above the tiles lie the header, the hero and the buttons. */
const LEAST = { above: 280, heroFoot: 80, tile: 82, timeline: 295 };

function DateHeading({ day: { date, number } }: { day: Day }) {
  const f = useFormat();
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-0.5">
      <Text variant="title" level={2}>
        {f.date(date)}
      </Text>
      <Text variant="caption" tone="soft">{`${f.weekday(number)}, ${f.ad(number)}`}</Text>
    </View>
  );
}

/** All that is known of a day. It is `dated` beside the grid, where no header names it. */
export function DayDetail({ day, dated }: { day: Day; dated?: boolean }) {
  const lead = leadingFestival(day);
  const withTithi = !!lead || holidaysOf(day).length > 0;
  const hasOthers = listedOn(day).some(({ id }) => id !== lead?.festival.id);
  const rowCount = (hasOthers ? 1 : 0) + muhuratsOf(day).length;
  const tilesTop = LEAST.above + (lead ? LEAST.heroFoot : 0) + rowCount * ROW_HEIGHT;
  const timelineTop = tilesTop + (withTithi ? 3 : 2) * LEAST.tile;
  const underTimeline = timelineTop + LEAST.timeline;
  return (
    <>
      {dated && <DateHeading day={day} />}
      {lead ? <DayFestivalHero day={day} kept={lead} /> : <TithiHero day={day} />}
      <DayEvents day={day} />
      <DayActions day={day} />
      <PatroCards day={day} />
      <FurtherDown top={tilesTop}>
        <ElementTiles day={day} withTithi={withTithi} />
      </FurtherDown>
      <FurtherDown top={timelineTop}>
        <Timeline day={day} />
      </FurtherDown>
      <FurtherDown top={underTimeline}>
        <SunCard day={day} />
        {lead && <RiteLink festival={lead.festival.id} />}
        <FullPatro day={day} top={underTimeline + (day.city ? SUN_CARD_HEIGHT : 0)} />
        <DayBadge day={day} />
      </FurtherDown>
    </>
  );
}
