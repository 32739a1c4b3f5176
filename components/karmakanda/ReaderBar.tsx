import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePinnedBar } from '@/components/shell/pinned-bar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { View } from '@/components/ui/View';
import { useStrings } from '@/lib/i18n/use-i18n';
import { TEXT_SIZES, usePreference, usePreferences, useRoman } from '@/lib/karmakanda/preferences';
import { karmakandaStrings } from '@/lib/karmakanda/strings';

function SizeButton({ by }: { by: -1 | 1 }) {
  const t = useStrings(karmakandaStrings);
  const { update } = usePreferences();
  const size = TEXT_SIZES[TEXT_SIZES.indexOf(usePreference('size')) + by];
  const label = `${t.letter}${by < 0 ? '−' : '+'}`;
  return (
    <Button
      label={label}
      aria-label={`${label}, ${by < 0 ? t.smaller : t.larger}`}
      disabled={!size}
      className="min-w-11 px-2 py-1"
      onPress={() => update({ size })}
    />
  );
}

/** Takes the tab bar's place, within reach of a thumb. */
export function ReaderBar({ onContents }: { onContents(): void }) {
  const t = useStrings(karmakandaStrings);
  const { bottom } = useSafeAreaInsets();
  const { update } = usePreferences();
  const roman = useRoman();
  const measure = usePinnedBar();
  return (
    <View onLayout={measure} className="border-t border-hairline bg-page" style={{ paddingBottom: bottom }}>
      <View className="w-full max-w-[680px] flex-row flex-wrap gap-2 self-center px-3 py-2">
        <Button icon="list-outline" label={t.contents} className="grow px-2 py-1" onPress={onContents} />
        <SizeButton by={-1} />
        <SizeButton by={1} />
        <Chip
          role="switch"
          label={t.roman}
          icon={roman ? 'checkmark-outline' : 'text-outline'}
          selected={roman}
          className="grow px-2"
          onPress={() => update({ roman: !roman })}
        />
      </View>
    </View>
  );
}
