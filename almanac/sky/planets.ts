import { encodeEvents, type EventRow } from '@/core/almanac/columns/events';
import {
  astaRow,
  perPlanet,
  SETTING_PLANETS,
  type Asta,
  type ListedPlanet,
  type PlanetsSection,
} from '@/core/almanac/planets/section';
import {
  addDays,
  addMs,
  DAY_MINUTES,
  DAY_MS,
  type DayNumber,
  earliest,
  type Instant,
  type Interval,
} from '@/core/dates/types';
import { packClock, packInstant } from '@/core/dates/zone';
import { TOP_SPEED } from '@/core/sky/chart';
import { degreesPast, signOf } from '@/core/sky/grahas';
import { kalamsha } from '@/core/sky/horizon';
import { siderealLongitude } from '@/core/sky/planets';
import { risesThroughZero } from '@/core/sky/search';
import { KATHMANDU } from '@/core/sky/sun-times';
import type { BuildContext } from '../context';
import { THRESHOLDS } from '@/core/muhurat/windows/seasons';
import * as cell from '../tables/cells';
import { readTable, refuse } from '../tables/table';
import { eventSpan } from './span';

/** Each step is as long as the planet would need to reach an edge of its sign, and at least half a day. */
function ingressesOf(planet: ListedPlanet, span: Interval): EventRow[] {
  const rows: EventRow[] = [];
  let [start, from] = [span.start, siderealLongitude(planet, span.start)];
  while (start < span.end) {
    const days = Math.max(0.5, Math.min(from % 30, 30 - (from % 30)) / TOP_SPEED[planet]);
    const end = earliest(addMs(start, Math.round(days * DAY_MS)), span.end);
    const to = siderealLongitude(planet, end);
    if (signOf(to) !== signOf(from)) {
      const [edge, direction] = [Math.round(to / 30) * 30, Math.sign(degreesPast(from, to))];
      const past = (at: Instant) => direction * degreesPast(edge, siderealLongitude(planet, at));
      rows.push({ at: risesThroughZero(past, { start, end })!, values: [signOf(to)] });
    }
    [start, from] = [end, to];
  }
  return rows;
}

/** More degrees than a kalamsha changes by in a day. */
const KALAMSHA_TOP_SPEED = 2.5;

/** The dates on which the planet crosses the limit that closes the season to muhurats. */
export function calculateAstas(planet: Asta['planet'], span: Interval): Asta[] {
  const astas: Asta[] = [];
  const lastDay = packClock(span.end).day;
  let sets: DayNumber | undefined;
  for (let day = packClock(span.start).day; day < lastDay || sets !== undefined;) {
    const margin = kalamsha(planet, packInstant(day, DAY_MINUTES), KATHMANDU) - THRESHOLDS[planet];
    if (margin < 0) sets ??= day;
    else if (sets !== undefined) {
      astas.push({ planet, sets: { day: sets, published: false }, rises: { day, published: false } });
      sets = undefined;
    }
    day = addDays(day, Math.max(1, Math.floor(Math.abs(margin) / KALAMSHA_TOP_SPEED)));
  }
  return astas;
}

/** A published date further than this from ours is taken for a slip. */
const FURTHEST_DAYS = 15;

function withPublished(calculated: readonly Asta[], { sources, calendar }: BuildContext): Asta[] {
  const astas = [...calculated];
  const rows = readTable(sources, 'sky/astas.csv', {
    planet: cell.choice(SETTING_PLANETS),
    event: cell.choice(['sets', 'rises']),
    ad_date: cell.adDay,
  });
  for (const row of rows) {
    const { planet, event, ad_date: day } = row;
    if (!calendar.hasDay(day)) refuse(row, 'ad_date is outside the calendar. Is it a BS date?');
    const index = astas.findIndex(
      (asta) => asta.planet === planet && Math.abs(asta[event].day - day) <= FURTHEST_DAYS,
    );
    const asta = astas[index] ?? refuse(row, `${planet} ${event} nowhere near that date.`);
    if (asta[event].published) refuse(row, 'An earlier row already dates this event.');
    const dated = (astas[index] = { ...asta, [event]: { day, published: true } });
    if (dated.sets.published && dated.rises.published && dated.rises.day < dated.sets.day)
      refuse(row, `${planet} would rise before it sets.`);
  }
  return astas;
}

export function buildPlanets(context: BuildContext): PlanetsSection {
  const span = eventSpan(context.calendar);
  const astas = withPublished(
    SETTING_PLANETS.flatMap((planet) => calculateAstas(planet, span)),
    context,
  );
  return {
    ingresses: perPlanet((planet) => encodeEvents(ingressesOf(planet, span), span, 60)),
    astas: encodeEvents(
      astas.map(astaRow).sort((a, b) => a.at - b.at),
      span,
      3600,
    ),
  };
}
