import { DAY_PERIODS, faceHour, periodAt, type HourCycle } from '@/core/dates/clock';
import { isoTime } from '@/core/dates/iso';
import type { DayNumber, Instant, Interval } from '@/core/dates/types';
import { wallClock } from '@/core/dates/zone';
import { twoDigits } from '@/core/text/digits';
import type { Language } from '@/core/text/language';
import { timeStrings } from './time-strings';

interface TimeOptions {
  language: Language;
  hourCycle: HourCycle;
  zone: string;
  today: DayNumber | undefined;
  digits(text: string): string;
  /** "23 Poush". */
  dayName(day: DayNumber): string;
}

const NOON = 12 * 60;

/** The formatter's half that says times as people say them. */
export function createTimeFormatter({ language, hourCycle, zone, today, digits, dayName }: TimeOptions) {
  const t = timeStrings[language];
  const periods = DAY_PERIODS[language];
  const hourOf = (minute: number) => Math.floor(minute / 60);
  const period = (minute: number) => periodAt(hourOf(minute), periods).name;
  // "५ माघ राति ३:४४" would be heard as the night that follows the 5th, a whole day late.
  const periodOnDate = (minute: number) => (minute < NOON ? periods[0]!.name : period(minute));

  const figures = (minute: number) =>
    digits(hourCycle === '24' ? isoTime(minute) : `${faceHour(hourOf(minute))}:${twoDigits(minute % 60)}`);
  const within = (time: string, name: string) => (hourCycle === '24' ? time : t.inPeriod(time, name));
  const clock = (minute: number) => within(figures(minute), period(minute));
  const clockOnDate = (minute: number) => within(figures(minute), periodOnDate(minute));

  function range(start: number, end: number, nameOf: typeof period) {
    if (start <= end && start < NOON === end < NOON && nameOf(start) === nameOf(end))
      return within(`${figures(start)} – ${figures(end)}`, nameOf(start));
    return `${within(figures(start), nameOf(start))} – ${within(figures(end), nameOf(end))}`;
  }

  function time(instant: Instant, day?: DayNumber): string {
    const shown = wallClock(instant, zone);
    if (day === undefined) return clock(shown.minute);
    const said = clockOnDate(shown.minute);
    return shown.day === day ? said : `${dayName(shown.day)}, ${said}`;
  }

  function timeSeenFrom(instant: Instant, day: DayNumber): string {
    const shown = wallClock(instant, zone);
    if (day !== today || Math.abs(shown.day - day) !== 1) return time(instant, day);
    return (shown.day > day ? t.tomorrow : t.yesterday)(clockOnDate(shown.minute));
  }

  return {
    /** Minutes after midnight as "5:24 pm", "बिहान ६:५७" or "17:24". */
    clock,
    /** The same beside its civil date or "tomorrow", where the small hours are that date's morning. */
    clockOnDate,
    /** "7:02 – 11:13 am", for minutes after midnight. */
    clockRange: (start: number, end: number) => range(start, end, period),
    /** For tables: "5:24p", "बि.६:५७" or "17:24". */
    clockShort: (minute: number) =>
      hourCycle === '24' ? figures(minute) : t.inShortPeriod(figures(minute), period(minute)),
    /** "5:24", where a label such as Sunset already tells the part of the day. */
    clockFigures: figures,
    /** A time on the zone's clock, with its date where that is not `day`. */
    time,
    /** "1:28 – 2:47 pm", naming the date of a start that is not on `day`, and of an end on a later one. */
    timeRange({ start, end }: Interval, day: DayNumber) {
      const from = wallClock(start, zone);
      const to = wallClock(end, zone);
      if (from.day !== to.day) return `${time(start, day)} – ${time(end, from.day)}`;
      const hours = range(from.minute, to.minute, periodOnDate);
      return from.day === day ? hours : `${dayName(from.day)}, ${hours}`;
    },
    /** "until 5:30 am tomorrow" when `day` is today; on another day, "until 26 Poush, 5:30 am". */
    until: (instant: Instant, day: DayNumber) => t.until(timeSeenFrom(instant, day)),
    /** "ended 11:25 pm yesterday", in the same way. */
    ended: (instant: Instant, day: DayNumber) => t.ended(timeSeenFrom(instant, day)),
    /** "from 9:08 am", in the same way. */
    from: (instant: Instant, day: DayNumber) => t.from(timeSeenFrom(instant, day)),
  };
}
