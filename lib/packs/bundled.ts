import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import head from '@/assets/pack-head.json';
import { completePack, type PackHead, type PackRest } from '@/core/almanac/pack/pieces';
import type { DayRange } from '@/core/day/eclipses-near';

/** The pack that came with the app. Until `loadWholePack` resolves, reading a far year from it throws. */
export const bundledPack = head as unknown as PackHead;

/** How the rest of that pack stands. Like loaded code, it outlives the runtime. */
export const packRest = createStore<{ status: 'loading' | 'failed' | 'ready' }>(() => ({
  status: 'loading',
}));

export const isPackWhole = () => packRest.getState().status === 'ready';

/** Rejects in a browser that cannot fetch the rest, and may then be called again. A phone has it at once. */
export async function loadWholePack(): Promise<void> {
  const rest = await import('@/assets/pack-rest.json').catch((error: unknown) => {
    packRest.setState({ status: 'failed' });
    throw error;
  });
  if (isPackWhole()) return;
  completePack(bundledPack, rest.default as unknown as PackRest);
  packRest.setState({ status: 'ready' });
}

/** For a caller that learns the outcome from `packRest`. */
export const tryForWholePack = () => loadWholePack().catch(() => undefined);

/** Whether Home and Calendar must wait for the rest of the pack before they show these days. */
export const isAwaited = (days: DayRange | undefined) =>
  !!days &&
  !isPackWhole() &&
  (days.firstDay < bundledPack.nearDays.firstDay || days.lastDay > bundledPack.nearDays.lastDay);

export const useIsAwaited = (days: DayRange | undefined) => useStore(packRest, () => isAwaited(days));
