import { createElement, memo } from 'react';
import { EmptyState, Skeleton } from '@/components/ui/States';
import type * as later from './later-screens';
import { useLaterScreens, useNotLoaded } from './LaterPart';
import { Screen } from './Screen';

function ScreenNotLoaded({ retry }: { retry(): void }) {
  const { title, ...advice } = useNotLoaded(retry);
  return (
    <Screen title={title}>
      <EmptyState icon="cloud-offline-outline" {...advice} />
    </Screen>
  );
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
