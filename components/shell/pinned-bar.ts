import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { createStore, useStore } from 'zustand';
import { perRuntime, useRuntime } from '@/lib/runtime/runtime';

const barOf = perRuntime(() => createStore<{ height: number } | undefined>(() => undefined));

/** The height of the bar at the foot of the screen in front, or 0. */
export const usePinnedBarHeight = () => useStore(barOf(useRuntime()), (bar) => bar?.height ?? 0);

/** The `onLayout` of such a bar, which keeps toasts above it. It is measured, since large text wraps it. */
export function usePinnedBar() {
  const inFront = barOf(useRuntime());
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const bar = { height };
      inFront.setState(bar, true);
      return () => {
        // The next screen's bar may have come first.
        if (inFront.getState() === bar) inFront.setState(undefined, true);
      };
    }, [height, inFront]),
  );
  return ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height);
}
