import { EmptyState } from '@/components/ui/States';
import { commonStrings } from '@/lib/i18n/common-strings';
import { faultStrings } from '@/lib/i18n/fault-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { Screen } from './Screen';
import { openTab } from './TabBar';

export function NotFoundScreen() {
  const t = useStrings(faultStrings);
  const { goHome } = useStrings(commonStrings);
  return (
    <Screen title={t.notFound}>
      <EmptyState
        icon="compass-outline"
        message={t.noSuchPage}
        action={{ label: goHome, onPress: () => openTab('/') }}
      />
    </Screen>
  );
}
