import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useServices, useToast } from '@/lib/runtime/runtime';

/** Copies text, and tells the user how it went. */
export function useCopyText() {
  const { clipboard } = useServices();
  const toast = useToast();
  const t = useStrings(commonStrings);
  return (text: string) =>
    clipboard.copy(text).then(
      () => toast({ message: t.copied }),
      () => toast({ message: t.notCopied, tone: 'error' }),
    );
}

/** Shares text, and tells the user if it was only copied or could not be shared. */
export function useShareText() {
  const { sharing } = useServices();
  const toast = useToast();
  const t = useStrings(commonStrings);
  return (text: string) =>
    sharing.shareText(text).then(
      (outcome) => (outcome === 'copied' ? toast({ message: t.copied }) : undefined),
      () => toast({ message: t.notShared, tone: 'error' }),
    );
}
