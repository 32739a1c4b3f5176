import { LRUCache } from 'lru-cache';
import { adToDay } from './gregorian';
import {
  addMinutes,
  addMs,
  asInstant,
  DAY_MINUTES,
  DAY_MS,
  type DayNumber,
  type Instant,
  MINUTE_MS,
} from './types';

export const NEPAL_ZONE = 'Asia/Kathmandu';

/** The pack counts in +05:45 for all its years. */
export const NEPAL_OFFSET = 345;

/** Nepal's clocks moved from +05:30 to +05:45 as 1986 began. */
const NEPAL_CLOCK_CHANGE = Date.UTC(1985, 11, 31, 18, 30);
const NEPAL_EARLIER_OFFSET = 330;

/** What a clock and a wall calendar show: the day, and minutes after its midnight. */
export interface WallClock {
  readonly day: DayNumber;
  readonly minute: number;
}

/** Former names that browsers and phones still report, or alone accept, with the present ones. */
export const RENAMED_ZONES: Readonly<Record<string, string>> = {
  'Asia/Katmandu': NEPAL_ZONE,
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Louisville': 'America/Kentucky/Louisville',
};

export const presentZoneName = (zone: string) => RENAMED_ZONES[zone] ?? zone;

export const isNepalZone = (zone: string) => presentZoneName(zone) === NEPAL_ZONE;

/** A formatter is slow to make. There is room for every zone of the settings' list. */
const clocks = new LRUCache<string, Intl.DateTimeFormat>({
  max: 600,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
});

/** Minutes east of UTC. Throws a RangeError for a zone that the runtime does not know. */
export function offsetAt(instant: Instant, zone: string): number {
  if (isNepalZone(zone)) return instant < NEPAL_CLOCK_CHANGE ? NEPAL_EARLIER_OFFSET : NEPAL_OFFSET;
  // The plain string is read because Hermes on iOS splits formatToParts wrongly.
  const text = clocks.memo(zone).format(instant);
  const fields = text.match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // An iPhone's own 12-hour setting can override `hour12`.
  const hours = /[ap]m/i.test(text) ? (hour % 12) + (/pm/i.test(text) ? 12 : 0) : hour % 24;
  const shown = adToDay({ year, month, day }) * DAY_MINUTES + hours * 60 + minute;
  return shown - Math.floor(instant / MINUTE_MS);
}

export function isUsableZone(zone: string): boolean {
  try {
    return Number.isFinite(offsetAt(asInstant(0), zone));
  } catch {
    return false;
  }
}

function clockAtOffset(instant: Instant, offset: number): WallClock {
  const minutes = Math.floor(instant / MINUTE_MS) + offset;
  const day = Math.floor(minutes / DAY_MINUTES) as DayNumber;
  return { day, minute: minutes - day * DAY_MINUTES };
}

export function wallClock(instant: Instant, zone: string): WallClock {
  return clockAtOffset(instant, offsetAt(instant, zone));
}

/**
 * The moment at which a zone's clocks show a time. A time that a clock change skips moves forward by
 * the gap; one that it repeats is the first of the two.
 */
export function instantAt({ day, minute }: WallClock, zone: string): Instant {
  const asUtc = (day * DAY_MS + minute * MINUTE_MS) as Instant;
  const before = offsetAt(addMs(asUtc, -DAY_MS), zone);
  const after = offsetAt(addMs(asUtc, DAY_MS), zone);
  const holds = (offset: number) => offsetAt(addMinutes(asUtc, -offset), zone) === offset;
  const offset = before === after || holds(before) || !holds(after) ? before : after;
  return addMinutes(asUtc, -offset);
}

/** A moment as the pack counts it: `minute` after the +05:45 midnight that begins `day`. */
export function packInstant(day: DayNumber, minute: number): Instant {
  return (day * DAY_MS + (minute - NEPAL_OFFSET) * MINUTE_MS) as Instant;
}

export function packClock(instant: Instant): WallClock {
  return clockAtOffset(instant, NEPAL_OFFSET);
}
