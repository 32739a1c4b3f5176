import {
  AngleBetween,
  Body,
  DEG2RAD,
  Equator,
  GeoMoon,
  GeoVector,
  Horizon,
  KM_PER_AU,
  Observer,
  ObserverVector,
  Vector,
} from 'astronomy-engine';
import { addMinutes, addMs, type Instant, type Interval, midpoint } from '../dates/types';
import type { Contacts, Cover, EclipsedBody, WorldEclipse } from './eclipse-types';
import { moonriseIn, moonsetIn } from './moon-times';
import { exactPath, pathDuring, type Path } from './path';
import { risesThroughZero } from './search';
import { sunEventIn } from './sun-events';
import type { Place } from './sun-times';

/** The ephemeris's own radii, in km. The Earth's includes the air that deepens its shadow. */
const RADIUS = { sun: 695_700, moon: 1737.4, earth: 6459 };

/** The altitude of each body's centre as it rises, in degrees. */
const HORIZON = { sun: -34 / 60, moon: -50 / 60 };

/** No place sees any part of a solar eclipse further than this from its greatest moment. */
const REACH_MINUTES = 270;

const observerAt = ({ latitude, longitude }: Place) => new Observer(latitude, longitude, 0);

/** The angle, in radians, that a length fills at a body's distance. */
const angleOf = (km: number, body: Vector) => km / (body.Length() * KM_PER_AU);

/** How the Moon covers the Sun at a place, as the two follow their paths. */
const solarCover =
  (sunPath: Path, moonPath: Path, place: Place) =>
  (at: Instant): Cover => {
    const here = ObserverVector(new Date(at), observerAt(place), false);
    const seen = ({ x, y, z, t }: Vector) => new Vector(x - here.x, y - here.y, z - here.z, t);
    const [sun, moon] = [seen(sunPath(at)), seen(moonPath(at))];
    const size = angleOf(RADIUS.sun, sun);
    return { radius: angleOf(RADIUS.moon, moon) / size, apart: (AngleBetween(sun, moon) * DEG2RAD) / size };
  };

export function coverAt(body: EclipsedBody, instant: Instant, place: Place): Cover {
  if (body === 'sun') return solarCover(exactPath(Body.Sun), exactPath(Body.Moon), place)(instant);
  const date = new Date(instant);
  const [sun, moon] = [GeoVector(Body.Sun, date, true), GeoMoon(date)];
  const size = angleOf(RADIUS.moon, moon);
  const shadow = angleOf(RADIUS.earth, moon) - angleOf(RADIUS.sun - RADIUS.earth, sun);
  return { radius: shadow / size, apart: ((180 - AngleBetween(sun, moon)) * DEG2RAD) / size };
}

/** The ephemeris's own local search cannot be asked about one eclipse: it runs on for years to the next seen one. */
function solarContacts(greatest: Instant, place: Place): Contacts | undefined {
  const [start, end] = [addMinutes(greatest, -REACH_MINUTES), addMinutes(greatest, REACH_MINUTES)];
  const cover = solarCover(
    pathDuring(Body.Sun, { start, end }),
    pathDuring(Body.Moon, { start, end }),
    place,
  );
  // Both are in squares, since the distance itself turns a sharp corner in a central eclipse.
  const distance = (at: Instant) => cover(at).apart ** 2;
  const depth = (at: Instant) => {
    const { radius, apart } = cover(at);
    return (1 + radius) ** 2 - apart ** 2;
  };
  const madhya = risesThroughZero((at) => distance(addMs(at, 5000)) - distance(addMs(at, -5000)), {
    start,
    end,
  });
  if (madhya === undefined || depth(madhya) <= 0) return undefined;
  return {
    sparsha: risesThroughZero(depth, { start, end: madhya }) ?? madhya,
    madhya,
    moksha: risesThroughZero((at) => -depth(at), { start: madhya, end }) ?? madhya,
  };
}

/** Whether or not the body is up. Nothing for a penumbral eclipse, or where the Moon's shadow misses the place. */
export function contactsAt({ body, greatest, umbra }: WorldEclipse, place: Place): Contacts | undefined {
  if (body === 'sun') return solarContacts(greatest, place);
  return umbra && { sparsha: umbra.start, madhya: greatest, moksha: umbra.end };
}

function isUp(body: EclipsedBody, instant: Instant, place: Place): boolean {
  const [date, observer] = [new Date(instant), observerAt(place)];
  const { ra, dec } = Equator(body === 'sun' ? Body.Sun : Body.Moon, date, observer, true, true);
  return Horizon(date, observer, ra, dec).altitude > HORIZON[body];
}

/** The part of some hours from the body's first being above the horizon to its last. */
export function whileUp(body: EclipsedBody, hours: Interval, place: Place): Interval | undefined {
  const rises = body === 'sun' ? sunEventIn('sunrise', place, hours) : moonriseIn(place, hours);
  const sets = body === 'sun' ? sunEventIn('sunset', place, hours) : moonsetIn(place, hours);
  if (rises === undefined && sets === undefined)
    return isUp(body, midpoint(hours.start, hours.end), place) ? hours : undefined;
  const up = { start: rises ?? hours.start, end: sets ?? hours.end };
  // Near the poles it can set and rise again meanwhile.
  return up.start < up.end ? up : hours;
}
