import { QuietBadge } from '@/components/ui/QuietBadge';
import { useStrings } from '@/lib/i18n/use-i18n';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { swasthaniStrings } from '@/lib/karmakanda/swasthani/strings';

export function RetellingBadge() {
  const t = useStrings(swasthaniStrings);
  const { caution } = useStrings(karmakandaStrings);
  return <QuietBadge label={t.retelling} notes={[t.aboutRetelling, t.aboutDays, caution]} />;
}
