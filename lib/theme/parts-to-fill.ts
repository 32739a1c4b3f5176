/** How many parts of those heights it takes to fill the room. At least one, for a screen reader to scroll to. */
export function partsToFill(room: number, heights: readonly number[]): number {
  let filled = 0;
  const last = heights.findIndex((height) => (filled += height) >= room);
  return last < 0 ? heights.length : last + 1;
}
