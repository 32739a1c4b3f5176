import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/use-i18n';

export function Progress({ label, share }: { label: string; share: number }) {
  const f = useFormat();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="mt-3 gap-2"
    >
      <Text tone="soft">{`${label} · ${f.number(percent)}%`}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-hairline">
        <View className="h-2 bg-brand" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
