import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/States';
import { commonStrings } from '@/lib/i18n/common-strings';
import { faultStrings } from '@/lib/i18n/fault-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { loadWholePack } from '@/lib/packs/bundled';
import { laterCode } from '@/lib/query/later-code';
import type * as later from './later-screens';

/** They may read any year, so they come with the whole pack. */
export const useLaterScreens = laterCode(async () => {
  const [screens] = await Promise.all([import('./later-screens'), loadWholePack()]);
  return screens;
});

export function useNotLoaded(retry: () => void) {
  const { notLoaded, connectOnce } = useStrings(faultStrings);
  const action = { label: useStrings(commonStrings).retry, onPress: retry };
  return { title: notLoaded, message: connectOnce, action };
}

/** Shows its children while the other screens download, or else says that they could not. */
export function Awaited({ children }: { children: ReactNode }) {
  const { failed, retry } = useLaterScreens(false);
  const { message, action } = useNotLoaded(retry);
  return failed ? <Notice message={message} action={action} /> : children;
}

interface LaterPartProps {
  /** For a part whose absence would leave a gap. Only such a part tells of a failed download. */
  meanwhile?: ReactNode;
  children(parts: typeof later): ReactNode;
}

/** A part of Home or Calendar that comes with the other screens. */
export function LaterPart({ meanwhile, children }: LaterPartProps) {
  const { code } = useLaterScreens(false);
  if (code) return <code.QueryProvider>{children(code)}</code.QueryProvider>;
  return meanwhile && <Awaited>{meanwhile}</Awaited>;
}
