import { isoDate, isoTime } from '@/core/dates/iso';
import type { Calendar } from '@/core/dates/calendar';
import type { DayNumber, Instant, Interval } from '@/core/dates/types';
import { isNepalZone, wallClock } from '@/core/dates/zone';
import { CEREMONY_NAMES, windowReason } from '@/core/almanac/muhurat/names';
import type { Muhurat, TimeWindow } from '@/core/almanac/muhurat/types';
import { rashiName } from '@/core/almanac/panchanga/names';
import type { HeldMuhurat } from '@/core/muhurat/held';
import type { ReminderLink } from '@/core/reminders/link';
import type { Formatter } from '@/lib/i18n/formatter';
import { muhuratSource } from '@/core/muhurat/reminder-source';
import { muhuratStrings } from './strings';
import type { Venue } from './venue';

/** "Bibaha, 4 Magh 2083". */
export const subjectOf = ({ rite, day }: Pick<Muhurat, 'rite' | 'day'>, f: Formatter) =>
  `${f.name(CEREMONY_NAMES[rite])}, ${f.bs(day)}`;

/** A possible day says so wherever it goes: in a message, in a reminder. */
function withStanding(text: string, { standing }: Pick<Muhurat, 'standing'>, f: Formatter): string {
  return standing === 'possible' ? `${text} (${muhuratStrings[f.language].possibleDay})` : text;
}

/** "7:02 – 11:13 am". After midnight it names the weekday: "Tue 3:44 – 6:43 am". */
export function windowHours(window: Interval, day: DayNumber, f: Formatter): string {
  const [from, to] = [wallClock(window.start, f.zone).day, wallClock(window.end, f.zone).day];
  const weekday = f.language === 'en' ? f.weekdayShort : f.weekday;
  if (from !== to) return `${f.time(window.start, from)} – ${weekday(to)} ${f.time(window.end, to)}`;
  return from === day ? f.timeRange(window, day) : `${weekday(from)} ${f.timeRange(window, from)}`;
}

/** "Vrisha, Mithuna", or the ends of a longer run. */
export function lagnaNames({ lagnas }: TimeWindow, f: Formatter): string {
  const names = lagnas.map((sign) => f.name(rashiName(sign)));
  return names.length > 2 ? `${names[0]} – ${names[names.length - 1]}` : names.join(', ');
}

export function relaxedNote({ relaxed }: HeldMuhurat, f: Formatter): string | undefined {
  const t = muhuratStrings[f.language];
  return relaxed.length > 0 ? t.relaxed(relaxed.map((rule) => t.rules[rule]).join(', ')) : undefined;
}

export const calculatedNote = ({ name, f }: Venue) =>
  muhuratStrings[f.language].calculated(name, f.zoneLabel);

export function reminderTitle(muhurat: Pick<Muhurat, 'rite' | 'standing'>, { name, needsNaming, f }: Venue) {
  const title = muhuratStrings[f.language].reminderTitle(f.name(CEREMONY_NAMES[muhurat.rite]));
  return withStanding(needsNaming ? `${title}, ${name}` : title, muhurat, f);
}

/** The first window that opens at `from` or later, or else the day's first. */
export const nextWindow = ({ windows }: HeldMuhurat, from: Instant) =>
  windows.find(({ start }) => start >= from) ?? windows[0];

/** A ceremony in the user's own town abroad is timed on their clock; any other keeps to its instant. */
function timingOf(start: Instant, { f, isOnUsersClock }: Venue, calendar: Calendar): ReminderLink {
  if (!isOnUsersClock || isNepalZone(f.zone)) return { at: `${start}` };
  const { day, minute } = wallClock(start, f.zone);
  return { date: isoDate(calendar.toBs(day)), time: isoTime(minute) };
}

/** Starts a reminder for a window. */
export function reminderLink(
  muhurat: HeldMuhurat,
  window: Interval | undefined,
  venue: Venue,
  calendar: Calendar,
) {
  const params: ReminderLink = {
    date: muhurat.bsDate,
    title: reminderTitle(muhurat, venue),
    source: muhuratSource(muhurat),
    ...(window && timingOf(window.start, venue, calendar)),
  };
  return { pathname: '/reminder/new', params };
}

/** Days as a message. It may be read anywhere, so it names the town and its clock. */
export function muhuratMessage(heading: string, muhurats: readonly HeldMuhurat[], venue: Venue): string {
  const { f } = venue;
  const t = muhuratStrings[f.language];
  const entries = muhurats.map((muhurat) => [
    withStanding(subjectOf(muhurat, f), muhurat, f),
    `${f.weekday(muhurat.day)}, ${f.ad(muhurat.day)}`,
    ...muhurat.windows.map(
      (window) => `• ${f.timeRange(window, muhurat.day)} (${windowReason(muhurat.rite, window, f.language)})`,
    ),
    muhurat.windows.length === 0 && t.noWindow(venue.name),
  ]);
  const anyPossible = muhurats.some(({ standing }) => standing === 'possible');
  return [[heading], ...entries, [calculatedNote(venue), anyPossible && t.possibleDayNote]]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}

export const abroadNote = ({ f }: Venue) =>
  isNepalZone(f.zone) ? undefined : muhuratStrings[f.language].abroad;
