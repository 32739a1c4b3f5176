import { useLayoutEffect, useRef } from 'react';
import {
  Platform,
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { useDrawRest } from '@/components/ui/first-screenful';
import { partsToFill } from '@/lib/theme/parts-to-fill';

const HOLD_STILL = { minIndexForVisible: 0 };

/**
 * Scrolls a list to a part, if given. Until the user scrolls on, it draws only a screenful from there and the
 * part before, which holds the list still while the blanks above are filled.
 */
export function useListOpenedAt(opensAt: number | undefined, above: number, leastHeights: readonly number[]) {
  const jumps = opensAt !== undefined;
  const start = opensAt ?? 0;
  const ref = useRef<ScrollView>(null);
  const openedAt = useRef<number>(undefined);
  const drawRest = useDrawRest();
  const isWhole = !drawRest;
  const scrolledBy = useRef(0);
  const isPlaced = useRef(false);
  const end = start + partsToFill(useWindowDimensions().height - above, leastHeights.slice(start));
  // Such a list may stop short of its place, and show earlier parts.
  const endsInSight = end === leastHeights.length;

  // Browsers lack `maintainVisibleContentPosition`, and report a layout only once it has been shown.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web' || !jumps || isPlaced.current) return;
    isPlaced.current = isWhole;
    const parts = (ref.current!.getInnerViewNode() as HTMLElement).children;
    openedAt.current = (parts[start] as HTMLElement).offsetTop;
    ref.current!.scrollTo({ y: openedAt.current + scrolledBy.current, animated: false });
  }, [isWhole, jumps, start]);

  function onStartLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (openedAt.current !== undefined) return;
    openedAt.current = layout.y;
    ref.current?.scrollTo({ y: layout.y, animated: false });
  }

  function onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrolledBy.current = contentOffset.y - (openedAt.current ?? 0);
    if (Math.abs(scrolledBy.current) > 1) drawRest?.();
  }

  return {
    isDrawn: (place: number) => isWhole || endsInSight || (place >= start - 1 && place < end),
    onLayoutOf: (place: number) => (place === opensAt ? onStartLayout : undefined),
    scrollProps: {
      ref,
      onScroll: isWhole ? undefined : onScroll,
      maintainVisibleContentPosition: HOLD_STILL,
    },
  };
}
