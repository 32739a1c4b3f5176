import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import type { HeldMuhurat } from '@/core/muhurat/held';
import { useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useVenue } from '@/lib/muhurat/venue';
import { lagnaNames, windowHours } from '@/lib/muhurat/wording';

/** A day's good times with their lagnas. A tap asks for the reasoning. */
export function Windows({ muhurat, onPress }: { muhurat: HeldMuhurat; onPress(): void }) {
  const t = useStrings(muhuratStrings);
  const { f, name } = useVenue();
  return (
    <Touch
      accessibilityHint={t.why}
      className="min-h-11 grow rounded-lg bg-well px-2.5 py-1.5"
      onPress={onPress}
    >
      {muhurat.windows.map((window) => (
        <View key={window.start} className="min-h-8 flex-row flex-wrap content-center items-center gap-x-2">
          <Icon
            name={window.daytime ? 'sunny-outline' : 'moon-outline'}
            tone={window.daytime ? 'saffron' : 'brand'}
            size={16}
          />
          <Text variant="label" className="shrink pt-0.5">
            {windowHours(window, muhurat.day, f)}
          </Text>
          <Text variant="caption" tone="soft" className="grow pt-0.5 text-right">
            {lagnaNames(window, f)}
          </Text>
        </View>
      ))}
      {muhurat.windows.length === 0 && (
        <Text variant="caption" tone="soft" className="py-1.5">
          {t.noWindow(name)}
        </Text>
      )}
    </Touch>
  );
}
