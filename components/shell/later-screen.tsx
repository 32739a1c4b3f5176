import { useQuery } from '@tanstack/react-query';
import { createElement, memo, useState } from 'react';
import { EmptyState, Skeleton } from '@/components/ui/States';
import { commonStrings } from '@/lib/i18n/common-strings';
import { faultStrings } from '@/lib/i18n/fault-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { loadWholePack } from '@/lib/packs/bundled';
import type * as screens from './later-screens';
import { Screen } from './Screen';

/** Outlives the runtime, so that Settings stays in view through "Delete all local data". */
let loaded: typeof screens | undefined;

/** They may read any year, so they come with the whole pack. */
async function loadScreens() {
  [loaded] = await Promise.all([import('./later-screens'), loadWholePack()]);
  return loaded;
}

/** Like any query, this one is tried again when the connection returns. */
const useLaterScreens = () =>
  useQuery({
    queryKey: ['later-screens'],
    queryFn: loadScreens,
    initialData: loaded,
    // Looking through the module would run the code of every screen.
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: Infinity,
  });

/** Draws nothing. Fetches the other screens before the user asks for one. */
export function ScreensLoader() {
  useLaterScreens();
  return null;
}

function NotLoaded({ retry }: { retry(): void }) {
  const t = useStrings(faultStrings);
  const common = useStrings(commonStrings);
  return (
    <Screen title={t.notLoaded}>
      <EmptyState
        icon="cloud-offline-outline"
        message={t.connectOnce}
        action={{ label: common.retry, onPress: retry }}
      />
    </Screen>
  );
}

function Awaited({ name }: { name: keyof typeof screens }) {
  const { data, isError, refetch } = useLaterScreens();
  if (data) return createElement(data[name]);
  if (isError) return <NotLoaded retry={() => void refetch()} />;
  return (
    <Screen title={null}>
      <Skeleton blocks={['my-3 h-8 w-1/2', 'h-40', 'h-24']} />
    </Screen>
  );
}

/** A route for a screen that a browser gets after the first one. It ignores the router's redrawing. */
export function laterScreen(name: keyof typeof screens) {
  return memo(function LaterScreen() {
    const [atHand] = useState(() => loaded);
    return atHand ? createElement(atHand[name]) : <Awaited name={name} />;
  });
}
