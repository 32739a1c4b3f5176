/** @jsxImportSource react */
import {
  createContext,
  startTransition,
  use,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  AccessibilityInfo,
  Dimensions,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { partsToFill } from '@/lib/theme/parts-to-fill';

/** A browser's own Find and Print read the whole page, so there the rest follows the first screen unasked. */
export const DRAWS_LISTS_WHOLE = Platform.OS === 'web';

/** The least heights of a Row and of a section's heading. */
export const ROW_HEIGHT = 58;
export const HEADING_HEIGHT = 44;

/** Draws the rest of the page. It is missing once the page is whole. */
const DrawRestContext = createContext<(() => void) | undefined>(undefined);

/** Gives the way to draw the rest of a page, until that has been done. A screen reader gets it at once. */
export function useDrawRest() {
  const [isWhole, setWhole] = useState(false);
  const drawRest = useCallback(() => setWhole(true), []);
  useEffect(() => {
    if (DRAWS_LISTS_WHOLE) startTransition(drawRest);
    else void AccessibilityInfo.isScreenReaderEnabled().then((enabled) => enabled && drawRest());
  }, [drawRest]);
  return isWhole ? undefined : drawRest;
}

/** Tells the long lists inside it when the user first scrolls. */
export function ListsScrollView({ children, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const drawRest = useDrawRest();
  return (
    <ScrollView {...props} onScroll={drawRest}>
      <DrawRestContext value={drawRest}>{children}</DrawRestContext>
    </ScrollView>
  );
}

/** Holds the place of what is not yet drawn. It gives way at once if it would show. */
export function Blank({ height }: { height: number }) {
  const drawRest = use(DrawRestContext);
  const view = useRef<View>(null);
  function giveWay() {
    view.current?.measureInWindow((_left, top, width) => {
      if (width > 0 && top < Dimensions.get('window').height) drawRest?.();
    });
  }
  return (
    <View ref={view} testID="undrawn" onLayout={drawRest && giveWay} style={{ width: '100%', height }} />
  );
}

/** Room for the first scroll to run on, while a part is drawn. */
const USUAL_PART = 240;

/**
 * A part of a page that begins at least `top` points under the window's top. If that is out of sight, a phone
 * draws it at the first scroll, and a browser straight after the rest.
 */
export function FurtherDown({ top, children }: { top: number; children: ReactNode }) {
  const isWhole = !use(DrawRestContext);
  const inSight = top < Dimensions.get('window').height;
  // Turning the phone on its side must not take away a part, whose sheet may be open.
  const [openedInSight] = useState(inSight);
  const isDue = useDeferredValue(openedInSight || isWhole, isWhole && !openedInSight ? false : undefined);
  return inSight || isDue ? children : <Blank height={USUAL_PART} />;
}

/**
 * Until the user scrolls, only the parts that reach the window's foot, and a blank in place of the rest.
 * `above` and `heightOf` are least heights, so the blank never shows.
 */
export function useFirstScreenful(
  parts: readonly ReactElement[],
  above: number,
  heightOf: (place: number) => number = () => ROW_HEIGHT,
): readonly ReactElement[] {
  const room = useWindowDimensions().height - above;
  const heights = parts.map((_, place) => heightOf(place));
  const count = use(DrawRestContext) ? partsToFill(room, heights) : parts.length;
  if (count === parts.length) return parts;
  const height = heights.slice(count).reduce((sum, each) => sum + each);
  return [...parts.slice(0, count), <Blank key="rest" height={height} />];
}
