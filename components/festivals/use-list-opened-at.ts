import { useRef, useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { partsToFill } from '@/lib/theme/parts-to-fill';
import { DRAWS_LISTS_WHOLE } from '../ui/first-screenful';

const HOLD_STILL = { minIndexForVisible: 0 };

/**
 * Scrolls a list to its part `start`. Until the user scrolls on, it draws only a screenful from there and the
 * part before, which holds the list still while the blanks above are filled.
 */
export function useListOpenedAt(start: number, leastHeights: readonly number[]) {
  const ref = useRef<ScrollView>(null);
  const openedAt = useRef<number>(undefined);
  const [isWhole, setWhole] = useState(DRAWS_LISTS_WHOLE);
  const end = start + partsToFill(useWindowDimensions().height, leastHeights.slice(start));
  // Such a list may stop short of its place, and show earlier parts.
  const endsInSight = end === leastHeights.length;

  function onStartLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (openedAt.current !== undefined) return;
    openedAt.current = layout.y;
    ref.current?.scrollTo({ y: layout.y, animated: false });
  }

  function onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (Math.abs(contentOffset.y - (openedAt.current ?? 0)) > 1) setWhole(true);
  }

  return {
    isDrawn: (place: number) => isWhole || endsInSight || (place >= start - 1 && place < end),
    onStartLayout,
    scrollProps: {
      ref,
      onScroll: isWhole ? undefined : onScroll,
      maintainVisibleContentPosition: HOLD_STILL,
    },
  };
}
