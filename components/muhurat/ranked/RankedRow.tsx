import { memo } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import type { RankedDay } from '@/core/muhurat/ranking';
import { useStrings } from '@/lib/i18n/use-i18n';
import { checksSummary, scoreOf } from '@/lib/muhurat/ranking-words';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useVenue } from '@/lib/muhurat/venue';
import { windowHours } from '@/lib/muhurat/wording';
import { AdDate } from '../AdDate';

interface RankedRowProps extends RankedDay {
  place: number;
  tag?: string;
  onOpen(muhurat: RankedDay['muhurat']): void;
}

export const RankedRow = memo(function RankedRow({
  muhurat,
  window,
  checks,
  passed,
  place,
  tag,
  onOpen,
}: RankedRowProps) {
  const t = useStrings(muhuratStrings);
  const { f, name } = useVenue();
  const { day } = muhurat;
  const passesAll = passed === checks.length;
  return (
    <Touch
      testID="ranked-day"
      className="flex-row items-center gap-2 py-2 pl-3 pr-2.5"
      onPress={() => onOpen(muhurat)}
    >
      <View className="mr-1 min-h-[34px] min-w-[34px] items-center justify-center rounded-full bg-well">
        <Text variant="link" tone="soft" className="pt-0.5">
          {f.number(place)}
        </Text>
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className="min-w-[6rem] flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="row" className="font-bold">
              {f.bsShort(day)}
            </Text>
            <AdDate day={day} />
          </View>
          <Text variant="link" className="font-normal">
            {[window ? windowHours(window, day, f) : t.noWindow(name), tag].filter(Boolean).join(' · ')}
          </Text>
          {window && (
            <Text
              variant="caption"
              tone={passesAll ? 'soft' : 'saffron'}
              className={passesAll ? undefined : 'font-semibold'}
            >
              {checksSummary(checks, f)}
            </Text>
          )}
        </View>
        {window && (
          <View className="items-end gap-0.5">
            <Text variant="link" tone="brand">
              {scoreOf(checks, f)}
            </Text>
            <Meter shape="dots" value={passed} max={checks.length} />
          </View>
        )}
      </View>
      <Icon name="chevron-forward-outline" tone="soft" size={16} />
    </Touch>
  );
});
