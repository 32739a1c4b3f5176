import { IconButton } from '@/components/ui/Button';
import type { Day } from '@/core/day/day';
import { dayMessage } from '@/lib/day/message';
import { dayStrings } from '@/lib/day/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useShareText } from '@/lib/sharing/use-sharing';

export function ShareDayButton({ day }: { day: Day }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const share = useShareText();
  return (
    <IconButton label={t.share} icon="share-social-outline" onPress={() => void share(dayMessage(day, f))} />
  );
}
