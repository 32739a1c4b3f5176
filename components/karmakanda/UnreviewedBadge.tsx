import { QuietBadge } from '@/components/ui/QuietBadge';
import { useStrings } from '@/lib/i18n/use-i18n';
import { karmakandaStrings } from '@/lib/karmakanda/strings';

export function UnreviewedBadge() {
  const t = useStrings(karmakandaStrings);
  return <QuietBadge label={t.unreviewed} notes={[t.caution, t.tradition]} />;
}
