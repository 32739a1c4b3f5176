import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useServices, useToast } from '@/lib/runtime/runtime';

/** Copying and sharing text, each telling the user how it went. */
export function useExchange() {
  const { exchange } = useServices();
  const toast = useToast();
  const t = useStrings(commonStrings);
  return {
    copy: (text: string) =>
      exchange.copy(text).then(
        () => toast({ message: t.copied }),
        () => toast({ message: t.notCopied, tone: 'error' }),
      ),
    share: (text: string) =>
      exchange.shareText(text).then(
        (outcome) => (outcome === 'copied' ? toast({ message: t.copied }) : undefined),
        () => toast({ message: t.notShared, tone: 'error' }),
      ),
  };
}
