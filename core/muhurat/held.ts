import { SHORTEST_WINDOW, type Muhurat, type MuhuratWindow } from '../almanac/muhurat/types';
import type { AlmanacBase } from '../almanac/panchanga/types';
import type { Instant } from '../dates/types';
import type { City } from '../places/types';

export interface HeldWindow extends MuhuratWindow {
  /** A ceremony that begins with it has a ghadi before sunset. */
  readonly daytime: boolean;
}

/** A muhurat in the town where the ceremony is held. Screens show no other kind. */
export interface HeldMuhurat extends Omit<Muhurat, 'startTime' | 'endTime' | 'note' | 'windows'> {
  /** Undefined for Kathmandu. */
  readonly town: City | undefined;
  /** Empty where the good hours miss the town's day, and inside the polar circles. */
  readonly windows: readonly HeldWindow[];
}

export const heldWindow = (window: MuhuratWindow, sunset: Instant): HeldWindow => ({
  ...window,
  daytime: sunset - window.start >= SHORTEST_WINDOW,
});

/** The pack holds Kathmandu's windows, so this needs no ephemeris. */
export function heldInKathmandu({ panchanga }: AlmanacBase, muhurat: Muhurat): HeldMuhurat {
  const sunset = panchanga.sunset(muhurat.day);
  return { ...muhurat, town: undefined, windows: muhurat.windows.map((each) => heldWindow(each, sunset)) };
}
