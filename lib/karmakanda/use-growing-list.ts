import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  Platform,
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

/** Rows average more than this many points, even on a wide screen at the smallest size. */
const SHORT_ROW = 70;
const REST_MS = 200;

/** A row that shows less than this many points has been read. */
const SLIVER = 16;

const HOLD_STILL = { minIndexForVisible: 0 };

/**
 * Draws the rows around `startAt`, and more above or below as the reader nears either end. `onPlace` hears
 * which row is being read whenever scrolling rests.
 *
 * A FlatList can open at a row of unknown height only by drawing every row before it, and in a browser it
 * loses its measurements when rows are added above.
 */
export function useGrowingList(count: number, startAt: number, onPlace: (index: number) => void) {
  const screen = useWindowDimensions().height;
  const batch = Math.ceil(screen / SHORT_ROW);
  const ref = useRef<ScrollView>(null);
  const [start] = useState(startAt);
  const [{ from, to }, setDrawn] = useState({ from: Math.max(start - batch, 0), to: start + batch });
  const [arrived, setArrived] = useState(start === 0);
  const heights = useRef<number[]>([]);
  const scrolled = useRef({ above: 0, below: 0 });
  const movedOn = useRef(start === 0);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(resting.current), []);

  // Browsers lack `maintainVisibleContentPosition`, and their own anchoring is off at the very top.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web' || scrolled.current.below === 0) return;
    const node = ref.current!.getScrollableNode() as HTMLElement;
    const y = node.scrollHeight - scrolled.current.below;
    if (Math.abs(node.scrollTop - y) > 1) ref.current!.scrollTo({ y, animated: false });
  }, [from]);

  function fillBelow(contentHeight: number) {
    // A screen that another one covers has no height.
    if (to < count && contentHeight > 0 && contentHeight - scrolled.current.above < 2 * screen)
      setDrawn({ from, to: to + batch });
  }

  function rowAtTop() {
    let row = from;
    for (let y = scrolled.current.above + SLIVER; y >= (heights.current[row] ?? Infinity); row++)
      y -= heights.current[row]!;
    return Math.min(row, count - 1);
  }

  /** The last rows can never reach the top. At the end, it is the one that was asked for, or else the last. */
  function rowBeingRead(atEnd: boolean) {
    const top = rowAtTop();
    if (!atEnd || top > start) movedOn.current = true;
    if (!atEnd) return top;
    return movedOn.current ? count - 1 : start;
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { y } = nativeEvent.contentOffset;
    const { height } = nativeEvent.contentSize;
    if (height === 0) return;
    scrolled.current = { above: y, below: height - y };
    if (from > 0 && y < screen) setDrawn({ from: Math.max(from - batch, 0), to });
    else fillBelow(height);
    clearTimeout(resting.current);
    const atEnd = to >= count && height - y - nativeEvent.layoutMeasurement.height < SLIVER;
    resting.current = setTimeout(() => onPlace(rowBeingRead(atEnd)), REST_MS);
  }

  function onRowLayout(row: number, { nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) heights.current[row] = layout.height;
    if (arrived || row !== start) return;
    ref.current?.scrollTo({ y: layout.y, animated: false });
    setArrived(true);
  }

  return {
    from,
    to,
    /** False until it has scrolled to its first row. */
    arrived,
    onRowLayout,
    scrollProps: {
      ref,
      onScroll,
      scrollEventThrottle: 1,
      onContentSizeChange: (_width: number, height: number) => fillBelow(height),
      maintainVisibleContentPosition: HOLD_STILL,
    },
  };
}
