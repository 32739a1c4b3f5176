import { useFormat } from '@/lib/i18n/use-i18n';
import { Meter } from './Meter';
import { Text } from './Text';
import { View } from './View';

/** What is being done, and the share of it that is done. */
export function Progress({ label, share }: { label: string; share: number }) {
  const f = useFormat();
  const percent = Math.floor(share * 100);
  return (
    <View className="mt-3 gap-2">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" aria-live="polite" className="shrink">
          {label}
        </Text>
        {percent < 100 && <Text tone="soft">{`${f.number(percent)}%`}</Text>}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Meter shape="bar" value={percent} max={100} />
      </View>
    </View>
  );
}
