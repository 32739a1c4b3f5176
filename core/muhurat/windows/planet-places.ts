// Placing a planet is the costliest step of judging a day, and the rules ask only which side of some edge
// it is on. So an earlier reading answers for as long as the planet cannot have reached that edge.
import { asInstant, DAY_MS, type Instant } from '../../dates/types';
import { TOP_SPEED } from '../../sky/chart';
import { signOf } from '../../sky/grahas';
import { ROUGH_ERROR, roughLongitude, siderealLongitude } from '../../sky/planets';

type Planet = keyof typeof TOP_SPEED;

/** Sidereal degrees, from `from` up to `to`. */
export interface Arc {
  readonly from: number;
  readonly to: number;
}

export const isOnArc = (longitude: number, { from, to }: Arc) => longitude >= from && longitude < to;

/** More degrees than a rough reading and a reading between midnights can differ by. */
const DOUBT = ROUGH_ERROR + 0.04;

const lastRead: Partial<Record<Planet, { at: Instant; longitude: number }>> = {};

const dailyLongitudes = new Map<string, number>();

function dailyLongitude(planet: Planet, day: number): number {
  const key = planet + day;
  if (!dailyLongitudes.has(key)) dailyLongitudes.set(key, siderealLongitude(planet, asInstant(day * DAY_MS)));
  return dailyLongitudes.get(key)!;
}

/** Planets move evenly enough within a day to be read off between two midnights. */
function longitudeAt(planet: Planet, days: number): number {
  const day = Math.floor(days);
  const from = dailyLongitude(planet, day);
  const motion = ((dailyLongitude(planet, day + 1) - from + 540) % 360) - 180;
  return (from + motion * (days - day) + 360) % 360;
}

/** A longitude on the same side of every edge as the planet. `toEdge` gives the degrees to the nearest one. */
function nearEnough(planet: Planet, instant: Instant, toEdge: (longitude: number) => number): number {
  const last = lastRead[planet];
  const daysOld = last ? Math.abs(instant - last.at) / DAY_MS : Infinity;
  if (last && toEdge(last.longitude) > DOUBT + TOP_SPEED[planet] * daysOld) return last.longitude;
  if (daysOld < 0.25) return longitudeAt(planet, instant / DAY_MS);
  lastRead[planet] = { at: instant, longitude: roughLongitude(planet, instant) };
  return nearEnough(planet, instant, toEdge);
}

const toEdgeOfSign = (longitude: number) => 15 - Math.abs((longitude % 30) - 15);

export const planetSign = (planet: Planet, instant: Instant) =>
  signOf(nearEnough(planet, instant, toEdgeOfSign));

export function isPlanetOnArc(planet: Planet, instant: Instant, arc: Arc): boolean {
  const half = (arc.to - arc.from) / 2;
  const longitude = nearEnough(planet, instant, (each) =>
    Math.abs(Math.abs(((each - arc.from - half + 540) % 360) - 180) - half),
  );
  return isOnArc(longitude, arc);
}
