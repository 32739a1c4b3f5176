import { Notice, Skeleton } from '@/components/ui/States';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';

/** Stands where a town's times will be, while their code loads or if it could not. */
export function AwaitingTown({
  retry,
  blocks = ['h-28', 'h-28'],
}: {
  retry?: () => void;
  blocks?: string[];
}) {
  const t = useStrings(muhuratStrings);
  const common = useStrings(commonStrings);
  return retry ? (
    <Notice error message={t.notLoaded} action={{ label: common.retry, onPress: retry }} />
  ) : (
    <Skeleton blocks={blocks} />
  );
}
