import { isoDate } from '@/core/dates/iso';
import { addDays, type DayNumber } from '@/core/dates/types';
import { NEPAL_ZONE, wallClock } from '@/core/dates/zone';
import type { Almanac } from '@/core/almanac/pack/types';
import { dayAt, type DayContext } from '@/core/day/day';
import { muhuratsOf } from '@/core/day/muhurats';
import { isEkadashiFast } from '@/core/day/parana';
import { eventClock, eventInstant } from '@/core/reminders/agenda';
import type { Morning, Ring } from '@/core/reminders/plan';
import { morningFestivalLines } from '@/lib/day/words/both-days';
import { paranaLine } from '@/lib/day/words/parana';
import { lunarDateLine } from '@/lib/day/words/tithi';
import type { Formatter } from '@/lib/i18n/formatter';
import { listedDateOf } from '@/core/muhurat/reminder-source';
import type { Notice } from '@/lib/services/notifications';

import { reminderStrings } from './strings';
import { headline, joined, nepalTimeNote, yearsLabel } from './wording';

const dayPath = ({ calendar }: Almanac, day: DayNumber) => `/day/${isoDate(calendar.toBs(day))}`;

/** A muhurat's window after midnight is listed under the day before, since a day runs to the next sunrise. */
function dayListing({ reminder, occurrence: { day } }: Ring, almanac: Almanac): DayNumber {
  const dayBefore = addDays(day, -1);
  const listedDate = listedDateOf(reminder.source);
  const listed = [day, dayBefore, addDays(day, 1)].find(
    (near) =>
      listedDate && almanac.calendar.hasDay(near) && isoDate(almanac.calendar.toBs(near)) === listedDate,
  );
  if (listed !== undefined) return listed;
  // A reminder that does not name its muhurat is matched by its time.
  if (reminder.repeat !== 'none' || !reminder.nepalTime || !almanac.calendar.hasDay(dayBefore)) return day;
  const event = eventInstant(reminder, day, NEPAL_ZONE);
  const lastNight =
    event < almanac.panchanga.sunrise(day) &&
    muhuratsOf(dayAt({ almanac }, dayBefore)).some(({ windows }) => windows.some(({ end }) => end > event));
  return lastNight ? dayBefore : day;
}

/** "Tomorrow, 7:00 am · Friday, 24 Poush 2083", as it will read when it rings. */
export function ringNotice(ring: Ring, context: DayContext, f: Formatter): Notice {
  const { almanac } = context;
  const { id, at, reminder } = ring;
  const { day, sorha, festival } = ring.occurrence;
  const title = headline(ring, f);
  const occasion = sorha ? reminderStrings[f.language].sorha : festival && f.name(festival.name);
  const event = eventClock(reminder, day, f.zone);
  const body = joined(
    occasion !== title && occasion,
    `${f.daysAway(event.day - wallClock(at, f.zone).day)}, ${f.clockOnDate(event.minute)}`,
    `${f.weekday(event.day)}, ${f.bs(event.day)}`,
    nepalTimeNote(reminder, day, f),
    festival && isEkadashiFast(festival) && paranaLine(dayAt(context, day), f),
    yearsLabel(ring, almanac, f),
    reminder.note,
  );
  return { id, at, title, body, path: dayPath(almanac, dayListing(ring, almanac)), channel: 'reminders' };
}

export function morningNotice({ at, day: number }: Morning, context: DayContext, f: Formatter): Notice {
  const day = dayAt(context, number);
  return {
    id: `morning.${number}`,
    at,
    title: `${f.weekday(number)}, ${f.date(day.date)}`,
    body: joined(lunarDateLine(day, f), ...morningFestivalLines(day, f)),
    path: dayPath(day.almanac, number),
    channel: 'morning',
  };
}
