import { isoDate } from '@/core/dates/iso';
import type { DayNumber } from '@/core/dates/types';
import { NEPAL_ZONE, wallClock } from '@/core/dates/zone';
import type { Almanac } from '@/core/almanac/pack/types';
import { lunarDateAt, lunarDateName } from '@/core/almanac/panchanga/lunar-date';
import { eventClock, eventInstant } from '@/core/reminders/agenda';
import type { Morning, Ring } from '@/core/reminders/plan';
import type { Formatter } from '@/lib/i18n/formatter';
import { muhuratsOfDay } from '@/lib/muhurat/of-day';
import type { Notice } from '@/lib/services/notifications';

import { reminderStrings } from './strings';
import { headline, joined, nepalTimeNote } from './wording';

const dayPath = ({ calendar }: Almanac, day: DayNumber) => `/day/${isoDate(calendar.toBs(day))}`;

/** A muhurat's window after midnight is listed under the day before, since a day runs to the next sunrise. */
function dayListing({ reminder, occurrence: { day } }: Ring, almanac: Almanac): DayNumber {
  if (reminder.repeat !== 'none' || !reminder.nepalTime || !almanac.calendar.hasDay(day - 1)) return day;
  const event = eventInstant(reminder, day, NEPAL_ZONE);
  const lastNight =
    event < almanac.panchanga.sunrise(day) &&
    muhuratsOfDay(almanac, day - 1).some(({ windows }) => windows.some(({ end }) => end > event));
  return lastNight ? day - 1 : day;
}

/** "Tomorrow, 07:00 · Friday, 24 Poush 2083", as it will read when it rings. */
export function ringNotice(ring: Ring, almanac: Almanac, f: Formatter): Notice {
  const { id, at, reminder } = ring;
  const { day, sorha, festival } = ring.occurrence;
  const title = headline(ring, f);
  const occasion = sorha ? reminderStrings[f.language].sorha : festival && f.name(festival.name);
  const event = eventClock(reminder, day, f.zone);
  const body = joined(
    occasion !== title && occasion,
    `${f.daysAway(event.day - wallClock(at, f.zone).day)}, ${f.clock(event.minute)}`,
    `${f.weekday(event.day)}, ${f.bs(event.day)}`,
    nepalTimeNote(reminder, day, f),
  );
  return { id, at, title, body, path: dayPath(almanac, dayListing(ring, almanac)), channel: 'reminders' };
}

export function morningNotice({ at, day }: Morning, almanac: Almanac, f: Formatter): Notice {
  const { panchanga, festivals } = almanac;
  const { month, tithi } = lunarDateAt(panchanga, panchanga.sunrise(day));
  const names = festivals
    .on(day)
    .filter(({ festival }) => festival.rank !== 'minor' || festival.series === 'ekadashi')
    .map(({ festival }) => f.name(festival.name));
  return {
    id: `morning.${day}`,
    at,
    title: `${f.weekday(day)}, ${f.bs(day)}`,
    body: joined(f.name(lunarDateName(month, tithi)), ...names),
    path: dayPath(almanac, day),
    channel: 'morning',
  };
}
