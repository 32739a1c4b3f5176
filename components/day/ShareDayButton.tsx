import { IconButton } from '@/components/ui/Button';
import type { DayNumber } from '@/core/dates/types';
import { useCity } from '@/lib/abroad/city';
import { dayText } from '@/lib/day/message';
import { abroadStrings } from '@/lib/abroad/strings';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useShareText } from '@/lib/sharing/use-sharing';

export function ShareDayButton({ day }: { day: DayNumber }) {
  const t = useStrings(abroadStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const city = useCity();
  const share = useShareText();
  return (
    <IconButton
      label={t.shareDay}
      icon="share-social-outline"
      onPress={() => void share(dayText(almanac, city, day, f))}
    />
  );
}
