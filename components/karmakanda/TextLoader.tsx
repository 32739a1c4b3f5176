import { useQuery } from '@tanstack/react-query';
import { Notice } from '@/components/ui/States';
import { View } from '@/components/ui/View';
import type { KarmakandaText } from '@/core/karmakanda/open';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { usePreferences } from '@/lib/karmakanda/preferences';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { Reader } from './Reader';

/** Loads a text and shows it in the reader. `name` tells it from every other text. */
export function TextLoader({ name, open }: { name: string; open(): Promise<KarmakandaText> }) {
  const t = useStrings(karmakandaStrings);
  const common = useStrings(commonStrings);
  const { loaded } = usePreferences();
  const { data, isError, refetch } = useQuery({
    queryKey: ['karmakanda', 'text', name],
    // The reader waits for the stored size and bookmark, so that it is laid out once.
    queryFn: async () => (await Promise.all([open(), loaded]))[0],
    staleTime: Infinity,
  });
  if (data) return <Reader key={name} text={data} />;
  if (!isError) return null;
  return (
    <View className="p-4">
      <Notice error message={t.notOpened} action={{ label: common.retry, onPress: refetch }} />
    </View>
  );
}
