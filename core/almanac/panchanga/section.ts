import type * as z from 'zod/mini';
import type { Calendar } from '../../dates/calendar';
import type { AlmanacBase } from './types';

/** A downloaded pack laid over the bundled one. */
export interface Overlay {
  /** The downloaded pack's years, and those borrowed before and after them. */
  readonly calendar: Calendar;
  /** The downloaded pack's years alone. */
  readonly own: Calendar;
  /** A corrected year may start on another day here than in `own`. */
  readonly bundled: Calendar;
}

/** A part of the pack that stands on its calendar and panchanga. `pack/sections.ts` lists them all. */
export interface Section<Stored, Opened> {
  /** Wrapped in `z.lazy`, so that it costs nothing until a download needs it. */
  readonly schema: z.ZodMiniType<Stored>;
  /**
   * Throws, with the cause, if a well-shaped section does not decode or contradicts the calendar. A long
   * check is a generator that yields after each year, so that the app can draw meanwhile.
   */
  check?(stored: Stored, base: AlmanacBase): Iterable<void> | void;
  /** Runs at start-up, so it decodes nothing until asked. */
  open(stored: Stored, base: AlmanacBase): Opened;
  /**
   * Adds what a downloaded pack's section lacks. Where that pack has no such section, the bundled one is
   * opened whole on its calendar. So store whole day numbers, not days since a new year that may have moved.
   */
  fill(own: Stored, bundled: Stored, overlay: Overlay): Stored;
}

/** A pack's own rows, between the bundled rows of the years that it borrows. */
export function fillYears<Row extends { year: number }>(
  own: readonly Row[],
  bundled: readonly Row[],
  { calendar, own: { firstYear, lastYear } }: Overlay,
): Row[] {
  const usable = bundled.filter(({ year }) => calendar.hasYear(year));
  return [
    ...usable.filter(({ year }) => year < firstYear),
    ...own,
    ...usable.filter(({ year }) => year > lastYear),
  ];
}

/**
 * A pack's own items in their places, then the bundled ones that it lacks. A field that none of its items
 * has was unknown to its builder, and comes from the bundled item of the same id.
 */
export function fillList<Item extends { id: string }>(
  own: readonly Item[],
  bundled: readonly Item[],
): Item[] {
  const known = new Set(own.flatMap((item) => Object.keys(item)));
  const unused = new Map(bundled.map((item) => [item.id, item]));
  const filled = own.map((item) => {
    const added = Object.entries(unused.get(item.id) ?? {}).filter(([field]) => !known.has(field));
    unused.delete(item.id);
    return { ...item, ...Object.fromEntries(added) };
  });
  return [...filled, ...unused.values()];
}
