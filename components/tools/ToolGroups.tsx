import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDay } from '@/lib/day/use-day';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useReading } from '@/lib/rashifal/use-reading';
import { useSetting } from '@/lib/runtime/use-settings';
import { classes } from '@/lib/theme/classes';
import { useLayout } from '@/lib/theme/use-theme';
import { toolStrings, type ToolKey } from '@/lib/tools/strings';
import { liveSubtitles, type Subtitle } from '@/lib/tools/subtitles';
import { useStartDay, useToday } from '@/lib/time/use-time';
import { useLastLink } from './last-link';
import { ToolBox } from './ToolBox';
import { TOOL_GROUPS, type GroupKey, type Tool } from './tools';

function useSubtitles(rating: number | undefined) {
  const { subtitles } = useStrings(toolStrings);
  const f = useFormat();
  const sign = useSetting('homeSign');
  const day = useDay(useStartDay());
  // A wrong clock can put today outside the pack.
  const known = useToday() === day.number;
  const live = useMemo(
    () => (known ? liveSubtitles(day, f, sign, rating) : {}),
    [day, f, known, sign, rating],
  );
  return (key: ToolKey): Subtitle => live[key] ?? { text: subtitles[key] ?? '' };
}

/** The most tiles in a row, chosen so that a group's rows come out as even as they can. */
function columnsFor(count: number, isTablet: boolean): number {
  if (isTablet) return Math.ceil(count / Math.ceil(count / 4));
  return count % 3 === 0 ? 3 : 2;
}

interface TileProps {
  tool: Tool;
  group: GroupKey;
  subtitle: Subtitle;
  columns: number;
  /** The picture over the title, with no subtitle. */
  upright: boolean;
}

function Tile({ tool, group, subtitle, columns, upright }: TileProps) {
  const title = useStrings(commonStrings).screens[tool.key];
  const lastLink = useLastLink();
  return (
    <Card
      onPress={() => router.navigate(lastLink(tool.href))}
      // The least width caps the columns; the basis grows with the text, and so makes them fewer.
      style={{ minWidth: `${100 / (columns + 1)}%` }}
      className={classes(
        'max-w-full grow items-center',
        upright
          ? 'min-h-[94px] basis-[6.25rem] gap-1.5 px-1 pb-2 pt-3.5'
          : 'min-h-[70px] basis-[9.75rem] flex-row gap-2 py-2 pl-2.5 pr-1 md:min-h-20 md:gap-3 md:pl-4',
      )}
    >
      <ToolBox tool={tool} group={group} />
      {upright ? (
        <Text variant="link" className="text-center">
          {title}
        </Text>
      ) : (
        <View className="flex-1 pt-0.5">
          <Text variant="label">{title}</Text>
          {!!subtitle.text && (
            <Text variant="caption" tone={subtitle.red ? 'red' : 'soft'}>
              {subtitle.text}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}

const Groups = memo(function Groups({ rating }: { rating: number | undefined }) {
  const t = useStrings(toolStrings);
  const { isTablet } = useLayout();
  const subtitleOf = useSubtitles(rating);
  return TOOL_GROUPS.map(([group, tools]) => {
    // The almanac's tiles always keep the room for their news.
    const columns = group === 'almanac' && !isTablet ? 2 : columnsFor(tools.length, isTablet);
    const layout = { group, columns, upright: columns === 3 && !isTablet };
    return (
      <Section key={group} title={t.groups[group]}>
        <View className="flex-row flex-wrap gap-2">
          {tools.map((tool) => (
            <Tile key={tool.key} tool={tool} subtitle={subtitleOf(tool.key)} {...layout} />
          ))}
        </View>
      </Section>
    );
  });
});

/** Only the rating is handed on, so that the tiles are not drawn again at each step of a download. */
export function ToolGroups() {
  const { reading } = useReading('daily', useSetting('homeSign'));
  return <Groups rating={reading?.current ? reading.verdict?.rating : undefined} />;
}
