import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  Platform,
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { partsToFill } from '@/lib/theme/parts-to-fill';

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
export function useGrowingList(
  leastHeights: readonly number[],
  startAt: number,
  onPlace: (index: number) => void,
) {
  const screen = useWindowDimensions().height;
  const count = leastHeights.length;
  const screenAfter = (row: number) => row + partsToFill(screen, leastHeights.slice(row));
  const screenBefore = (row: number) => row - partsToFill(screen, leastHeights.slice(0, row).reverse());
  const ref = useRef<ScrollView>(null);
  const [start] = useState(startAt);
  const [{ from, to }, setDrawn] = useState(() => ({ from: screenBefore(start), to: screenAfter(start) }));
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
    // A text that has just opened needs no screenful in reserve.
    const wanted = scrolled.current.above > 0 ? 2 * screen : screen;
    // A screen that another one covers has no height.
    if (to < count && contentHeight > 0 && contentHeight - scrolled.current.above < wanted)
      setDrawn({ from, to: screenAfter(to) });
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
    if (from > 0 && y < screen) setDrawn({ from: screenBefore(from), to });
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
