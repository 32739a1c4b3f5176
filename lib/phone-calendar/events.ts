import { isoDate } from '@/core/dates/iso';
import { addDays, asInstant, DAY_MS } from '@/core/dates/types';
import { wallClock } from '@/core/dates/zone';
import { dayAt } from '@/core/day/day';
import { isMain } from '@/core/day/festivals';
import { differingFestivals } from '@/core/day/kept';
import type { Present } from '@/core/reminders/agenda';
import { isProvisional } from '@/core/reminders/occurrences';
import type { Reminder } from '@/core/reminders/reminder';
import { otherDayLine } from '@/lib/day/words/both-days';
import { holidayLabel } from '@/lib/day/words/holidays';
import { eventWords } from '@/lib/day/words/occasions';
import type { Formatter } from '@/lib/i18n/formatter';
import { reminderEvents } from '@/lib/reminders/calendar-file';
import { reminderStrings } from '@/lib/reminders/strings';
import { joined } from '@/lib/reminders/wording';
import type { CalendarEvent } from '@/lib/services/phone-calendar';
import type { CalendarChoices } from './choices';

const DAYS_BACK = 7;
const DAYS_AHEAD = { reminders: 730, festivals: 400 };

/** A phone takes events one at a time. */
const MOST_EVENTS = 1000;

/** Thousands of reminders fill that room within weeks, so fewer days need a look. */
const MOST_REMINDER_DAYS = 100_000;

const startOf = ({ when }: CalendarEvent) => ('day' in when ? when.day * DAY_MS : when.start);

function ownEvents(reminders: readonly Reminder[], alerts: boolean, since: Present, f: Formatter) {
  const days = Math.min(DAYS_AHEAD.reminders, Math.ceil(MOST_REMINDER_DAYS / reminders.length));
  return reminderEvents(reminders, since, DAYS_BACK + days, f)
    .map((event): CalendarEvent => ({
      ...event,
      path: `/day/${isoDate(since.almanac.calendar.toBs(event.day))}`,
      alarmMinutesBefore: alerts ? event.alarmMinutesBefore : undefined,
    }))
    .sort((a, b) => startOf(a) - startOf(b))
    .slice(0, MOST_EVENTS);
}

/** On Nepal's days, as in the grid. One that the user's city keeps on another day is there too, by its name. */
function festivalEvents(since: Present, f: Formatter): CalendarEvent[] {
  const { almanac, city } = since;
  const first = wallClock(since.now, since.zone).day;
  return Array.from({ length: DAYS_BACK + DAYS_AHEAD.festivals }, (_, ahead) => addDays(first, ahead))
    .filter((number) => almanac.calendar.hasDay(number))
    .flatMap((number) => {
      const day = dayAt(since, number);
      const differing = differingFestivals(day).filter(({ festival }) => isMain(festival));
      const event = (title: string, isHoliday = false) => ({
        title,
        description: joined(
          f.date(day.date),
          isHoliday && holidayLabel(day, f),
          ...differing.map((kept) => `${f.name(kept.festival.name)} (${otherDayLine(day, kept, f, number)})`),
          isProvisional(almanac, number) && reminderStrings[f.language].provisional,
        ),
        when: { day: number },
        path: `/day/${isoDate(day.date)}`,
      });
      return [
        ...eventWords(day, f).map(({ name, isHoliday }) => event(name, isHoliday)),
        ...differing
          .filter(({ cityDay }) => cityDay === number)
          .map(({ festival }) => event(joined(f.name(festival.name), city && f.name(city.name)))),
      ];
    });
}

/** All that the phone's calendar should hold, from a week ago onwards. */
export function calendarEvents(
  choices: CalendarChoices,
  reminders: readonly Reminder[],
  present: Present,
  f: Formatter,
): CalendarEvent[] {
  const since = { ...present, now: asInstant(present.now - DAYS_BACK * DAY_MS) };
  return [
    ...(choices.reminders ? ownEvents(reminders, choices.alerts, since, f) : []),
    ...(choices.festivals ? festivalEvents(since, f) : []),
  ];
}
