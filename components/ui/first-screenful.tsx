import { createContext, use, useState, type ReactElement, type Ref } from 'react';
import { Platform, ScrollView, useWindowDimensions, View, type ScrollViewProps } from 'react-native';

/** A browser's own Find and Print read the whole page, so there every list is drawn at once. */
export const DRAWS_LISTS_WHOLE = Platform.OS === 'web';

/** The least heights of a Row and of a section's heading. */
export const ROW_HEIGHT = 58;
export const HEADING_HEIGHT = 44;

const WholeContext = createContext(true);

/** Tells the long lists inside it when the user first scrolls. */
export function ListsScrollView({ children, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const [isWhole, setWhole] = useState(DRAWS_LISTS_WHOLE);
  return (
    <ScrollView {...props} onScroll={isWhole ? undefined : () => setWhole(true)}>
      <WholeContext value={isWhole}>{children}</WholeContext>
    </ScrollView>
  );
}

/** How many parts of those heights it takes to fill the room. At least one, for a screen reader to scroll to. */
export function partsToFill(room: number, heights: readonly number[]): number {
  let filled = 0;
  const last = heights.findIndex((height) => (filled += height) >= room);
  return last < 0 ? heights.length : last + 1;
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
  const count = use(WholeContext) ? parts.length : partsToFill(room, heights);
  if (count === parts.length) return parts;
  const height = heights.slice(count).reduce((sum, each) => sum + each);
  return [...parts.slice(0, count), <View key="rest" style={{ width: '100%', height }} />];
}
