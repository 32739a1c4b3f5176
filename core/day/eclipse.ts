import type { Announcement, Eclipse, Eclipses } from '../almanac/eclipses/section';
import {
  addMinutes,
  addMs,
  DAY_MS,
  type DayNumber,
  earliest,
  type Instant,
  type Interval,
  latest,
  midpoint,
  nearestMinute,
} from '../dates/types';
import { isNepalZone, wallClock } from '../dates/zone';
import type { City } from '../places/types';
import {
  kindOf,
  magnitudeOf,
  type Contacts,
  type Cover,
  type EclipsedBody,
  type EclipseKind,
} from '../sky/eclipse-types';
import { contactsAt, coverAt, whileUp } from '../sky/eclipses';
import { sunEventIn } from '../sky/sun-events';
import type { Place } from '../sky/sun-times';
import { oncePerDay, type DayContext } from './day';
import { eclipsesNear, type DayRange } from './eclipses-near';
import { placeOf, zoneOf } from './local-day';

/** An eclipse as one place sees it, to the minute. A contact may lie below the horizon. */
export interface Sighting extends Contacts {
  /** Starts after sparsha if the body rises eclipsed, and ends before moksha if it sets so. */
  readonly inSight: Interval;
  /** At the deepest moment that is in sight, as is `kind`. */
  readonly cover: Cover;
  readonly kind: EclipseKind;
  /** Missing where the committee has announced that there is none. */
  readonly sutak?: Interval;
  /** Tradition ignores so slight an eclipse, and no announcement has yet settled its sutak. */
  readonly slight: boolean;
  readonly announced: boolean;
}

export interface LocalEclipse {
  readonly world: Eclipse;
  /** The city's date when it comes into sight or, if it never does, when it is greatest. */
  readonly day: DayNumber;
  /** Only an eclipse that is seen is kept. */
  readonly seen?: Sighting;
}

const SUTAK_MINUTES = { sun: 12 * 60, moon: 9 * 60 };
const SLIGHTEST_KEPT = 1 / 12;

/** The committee counts fixed hours, where the Dharmasindhu counts quarters of the day and night. */
function sutakOf(
  body: EclipsedBody,
  { sparsha, moksha }: Contacts,
  inSight: Interval,
  place: Place,
): Interval {
  const usualStart = addMinutes(inSight.start, -SUTAK_MINUTES[body]);
  if (body === 'moon') return { start: usualStart, end: moksha };
  const next = (event: 'sunrise' | 'sunset', start: Instant) =>
    sunEventIn(event, place, { start, end: addMs(start, DAY_MS) });
  const sunsetBefore = inSight.start > sparsha ? next('sunset', addMs(inSight.start, -DAY_MS)) : undefined;
  const sunriseAfter = inSight.end < moksha ? next('sunrise', moksha) : undefined;
  return { start: nearestMinute(sunsetBefore ?? usualStart), end: nearestMinute(sunriseAfter ?? moksha) };
}

function shownContacts(ours: Contacts | undefined, announcement: Announcement = {}): Contacts | undefined {
  const { sparsha = ours?.sparsha, madhya = ours?.madhya, moksha = ours?.moksha } = announcement;
  if (sparsha === undefined || moksha === undefined) return undefined;
  return {
    sparsha: nearestMinute(sparsha),
    madhya: nearestMinute(madhya ?? midpoint(sparsha, moksha)),
    moksha: nearestMinute(moksha),
  };
}

export function sightingAt(world: Eclipse, place: Place, announcement?: Announcement): Sighting | undefined {
  const { body } = world;
  const ours = contactsAt(world, place);
  const contacts = shownContacts(ours, announcement);
  const up = contacts && whileUp(body, { start: contacts.sparsha, end: contacts.moksha }, place);
  if (!contacts || !up) return undefined;
  const inSight = { start: nearestMinute(up.start), end: nearestMinute(up.end) };
  const cover = coverAt(body, earliest(latest((ours ?? contacts).madhya, up.start), up.end), place);
  const usual = sutakOf(body, contacts, inSight, place);
  const { sutak: start = usual.start } = announcement ?? {};
  return {
    ...contacts,
    inSight,
    cover,
    kind: kindOf(cover),
    sutak: start === 'none' ? undefined : { start, end: usual.end },
    slight: !announcement?.sutak && magnitudeOf(cover) < SLIGHTEST_KEPT,
    announced: !!announcement,
  };
}

/** An announcement holds throughout Nepal, and nowhere else. */
function seenFrom(context: DayContext, world: Eclipse): LocalEclipse {
  const zone = zoneOf(context);
  const inNepal = !context.city || isNepalZone(context.city.zone);
  const seen = sightingAt(world, placeOf(context), inNepal ? world.announcement : undefined);
  return { world, seen, day: wallClock(seen?.inSight.start ?? world.greatest, zone).day };
}

/** Each eclipse of a pack, by its greatest moment, in the city for which it was last worked out. */
const workedOut = new WeakMap<Eclipses, Map<Instant, { city?: City; eclipse: LocalEclipse }>>();

function localEclipse(context: DayContext, world: Eclipse): LocalEclipse {
  const { almanac, city } = context;
  if (!workedOut.has(almanac.eclipses)) workedOut.set(almanac.eclipses, new Map());
  const known = workedOut.get(almanac.eclipses)!;
  const last = known.get(world.greatest);
  if (last && last.city === city) return last.eclipse;
  const eclipse = seenFrom(context, world);
  known.set(world.greatest, { city, eclipse });
  return eclipse;
}

const around = (context: DayContext, days: DayRange) =>
  eclipsesNear(context, days).map((world) => localEclipse(context, world));

/** Every eclipse that is dated in those days, seen from the city or not. */
export const eclipsesIn = (context: DayContext, days: DayRange) =>
  around(context, days).filter(({ day }) => day >= days.firstDay && day <= days.lastDay);

/** The eclipse that is dated on the day, or is kept during some of it. */
export const eclipseOf = oncePerDay((day) =>
  around(day, { firstDay: day.number, lastDay: day.number }).find(({ seen, day: dated }) => {
    if (!seen) return dated === day.number;
    const { start, end } = seen.sutak ?? seen.inSight;
    return wallClock(start, zoneOf(day)).day <= day.number && day.number <= wallClock(end, zoneOf(day)).day;
  }),
);

/** The first that the city sees in those days. It works out no later one. */
export function nextSeenEclipse(
  context: DayContext,
  days: DayRange,
  body?: EclipsedBody,
): LocalEclipse | undefined {
  for (const world of eclipsesNear(context, days)) {
    if (body && world.body !== body) continue;
    const eclipse = localEclipse(context, world);
    if (eclipse.seen && eclipse.day >= days.firstDay && eclipse.day <= days.lastDay) return eclipse;
  }
  return undefined;
}
