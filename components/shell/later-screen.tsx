import { createElement, memo, type ReactNode } from 'react';
import { EmptyState, Notice, Skeleton } from '@/components/ui/States';
import { commonStrings } from '@/lib/i18n/common-strings';
import { faultStrings } from '@/lib/i18n/fault-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { loadWholePack } from '@/lib/packs/bundled';
import { laterCode } from '@/lib/query/later-code';
import type * as later from './later-screens';
import { Screen } from './Screen';

/** They may read any year, so they come with the whole pack. */
export const useLaterScreens = laterCode(async () => {
  const [screens] = await Promise.all([import('./later-screens'), loadWholePack()]);
  return screens;
});

function useNotLoaded(retry: () => void) {
  const { notLoaded, connectOnce } = useStrings(faultStrings);
  const action = { label: useStrings(commonStrings).retry, onPress: retry };
  return { title: notLoaded, message: connectOnce, action };
}

function ScreenNotLoaded({ retry }: { retry(): void }) {
  const { title, ...advice } = useNotLoaded(retry);
  return (
    <Screen title={title}>
      <EmptyState icon="cloud-offline-outline" {...advice} />
    </Screen>
  );
}

function PartNotLoaded({ retry }: { retry(): void }) {
  const { message, action } = useNotLoaded(retry);
  return <Notice message={message} action={action} />;
}

/** A route for a screen that a browser gets after the first one. It ignores the router's redrawing. */
export function laterScreen(name: keyof typeof later & `${string}Screen`) {
  return memo(function LaterScreen() {
    const { code, failed, retry } = useLaterScreens();
    if (code) return <code.QueryProvider>{createElement(code[name])}</code.QueryProvider>;
    if (failed) return <ScreenNotLoaded retry={retry} />;
    return (
      <Screen title={null}>
        <Skeleton blocks={['my-3 h-8 w-1/2', 'h-40', 'h-24']} />
      </Screen>
    );
  });
}

interface LaterPartProps {
  /** For a part whose absence would leave a gap. Only such a part tells of a failed download. */
  meanwhile?: ReactNode;
  children(parts: typeof later): ReactNode;
}

/** A part of Home or Calendar that comes with the other screens. */
export function LaterPart({ meanwhile, children }: LaterPartProps) {
  const { code, failed, retry } = useLaterScreens(false);
  if (code) return <code.QueryProvider>{children(code)}</code.QueryProvider>;
  return meanwhile && failed ? <PartNotLoaded retry={retry} /> : meanwhile;
}
