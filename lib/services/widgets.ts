import type { DayNumber, Instant } from '@/core/dates/types';
import type { Face, HomeWidget, LockWords, Size } from './widget-face';

/** What the widgets show, for one pack and one set of the user's choices. */
export interface WidgetSource {
  readonly today: DayNumber;
  readonly theme: 'system' | 'light' | 'dark';
  /** When a day begins in the user's zone. */
  midnight(day: DayNumber): Instant;
  /** With no day, or one that the pack lacks, this and `lock` ask the user to open the app. */
  face(widget: HomeWidget, size: Size, day?: DayNumber): Face;
  lock(day?: DayNumber): LockWords;
}

export interface Widgets {
  /** Draws every widget afresh. */
  show(source: WidgetSource): Promise<void>;
  /** Asks the launcher to add one. False if it cannot. Missing on iOS, where only the user can. */
  add?(widget: HomeWidget): Promise<boolean>;
}
