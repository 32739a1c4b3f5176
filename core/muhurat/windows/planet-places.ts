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

/** If a reading this fresh leaves a doubt, another rough one would too. */
const FRESH_DAYS = 0.25;

const lastRead: Partial<Record<Planet, { days: number; longitude: number }>> = {};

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

/** The degrees to the nearer end of the arc or, without one, of the sign. */
function toEdge(longitude: number, arc?: Arc): number {
  if (!arc) return 15 - Math.abs((longitude % 30) - 15);
  const half = (arc.to - arc.from) / 2;
  return Math.abs(Math.abs(((longitude - arc.from - half + 540) % 360) - 180) - half);
}

/** A longitude on the same side of those ends as the planet. */
function nearEnough(planet: Planet, instant: Instant, arc?: Arc): number {
  const days = instant / DAY_MS;
  const last = lastRead[planet];
  const age = last ? Math.abs(days - last.days) : Infinity;
  if (last && toEdge(last.longitude, arc) > DOUBT + TOP_SPEED[planet] * age) return last.longitude;
  if (age < FRESH_DAYS) return longitudeAt(planet, days);
  lastRead[planet] = { days, longitude: roughLongitude(planet, instant) };
  return nearEnough(planet, instant, arc);
}

export const planetSign = (planet: Planet, instant: Instant) => signOf(nearEnough(planet, instant));

export const isPlanetOnArc = (planet: Planet, instant: Instant, arc: Arc) =>
  isOnArc(nearEnough(planet, instant, arc), arc);
