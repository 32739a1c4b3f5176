import type { Instant } from '@/core/dates/types';

export interface Clock {
  now(): Instant;
  /** Calls back each time the app returns to the front. Returns the way to stop. */
  onResume(listener: () => void): () => void;
}

export type LocatedZone = { kind: 'found'; zone: string } | { kind: 'refused' } | { kind: 'unavailable' };

/** What the operating system knows and does for us. */
export interface System {
  /** The device's language code, such as "ne". */
  language(): string;
  timeZone(): string;
  /** Asks for the location and answers with its time zone. The coordinates go no further. */
  locateZone(): Promise<LocatedZone>;
  /** Opens this app's page in the system settings. Missing in a browser, which has none. */
  openSettings?: () => Promise<void>;
  /** A random UUID. */
  newId(): string;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
}
