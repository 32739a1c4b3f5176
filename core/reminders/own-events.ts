import { consecutiveDays, type DayNumber } from '../dates/types';
import { cached } from '../almanac/columns/cached';
import type { DayContext } from '../day/day';
import { occurrencesBetween, type Occurrence } from './occurrences';
import type { Reminder } from './reminder';

/** A reminder or note on one of its days. */
export interface OwnEvent {
  readonly reminder: Reminder;
  readonly occurrence: Occurrence;
}

export interface OwnEvents {
  /** Whether the day has any. Much cheaper than listing them, so a grid asks this. */
  has(day: DayNumber): boolean;
  /** Any `count` of the day's, in order. Nearly as cheap as `has`. */
  few(day: DayNumber, count: number): OwnEvent[];
  /** From `from` to `to`, both included: by day, notes first, then by time. */
  between(from: DayNumber, to: DayNumber): OwnEvent[];
  /** Lays out the day's year a reminder at a time, before any question needs it. */
  prepare(day: DayNumber): Iterator<void, void>;
}

const YEARS_KEPT = 3;

const timeOf = ({ reminder }: OwnEvent) => (reminder.silent ? '' : reminder.time);

const byTime = (a: OwnEvent, b: OwnEvent) => (timeOf(a) < timeOf(b) ? -1 : Number(timeOf(a) > timeOf(b)));

/**
 * The user's events by day. A BS year is laid out once, and only as far as a question needs: among
 * thousands of reminders, the first few hundred already show that a day has one.
 */
export function ownEventsOf(all: readonly Reminder[], context: DayContext): OwnEvents {
  const { calendar } = context.almanac;
  // The calendar already shows every major festival.
  const reminders = all.filter(({ repeat }) => repeat !== 'majorFestivals');
  const years = cached(
    (year: number) => ({ ...calendar.year(year), placed: 0, byDay: [] as OwnEvent[][] }),
    YEARS_KEPT,
  );

  function placeNext(year: ReturnType<typeof years>) {
    const { firstDay, lastDay, byDay } = year;
    const reminder = reminders[year.placed++]!;
    for (const occurrence of occurrencesBetween(context, reminder, firstDay, lastDay))
      (byDay[occurrence.day - firstDay] ??= []).push({ reminder, occurrence });
  }

  function eventsOn(day: DayNumber, enough: number): OwnEvent[] | undefined {
    if (reminders.length === 0 || !calendar.hasDay(day)) return undefined;
    const year = years(calendar.toBs(day).year);
    const { firstDay, byDay } = year;
    while (year.placed < reminders.length && (byDay[day - firstDay]?.length ?? 0) < enough) placeNext(year);
    return byDay[day - firstDay];
  }

  return {
    has: (day) => eventsOn(day, 1) !== undefined,
    few: (day, count) => eventsOn(day, count)?.slice(0, count).sort(byTime) ?? [],
    between: (from, to) =>
      consecutiveDays(from, to - from + 1).flatMap((day) => eventsOn(day, Infinity)?.sort(byTime) ?? []),
    *prepare(day) {
      if (!calendar.hasDay(day)) return;
      const year = years(calendar.toBs(day).year);
      while (year.placed < reminders.length) yield placeNext(year);
    },
  };
}
