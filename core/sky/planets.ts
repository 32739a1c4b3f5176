import {
  Body,
  GeoVector,
  HelioVector,
  RotateVector,
  Rotation_EQJ_ECL,
  SphereFromVector,
  Vector,
} from 'astronomy-engine';
import { DAY_MS, type Instant } from '../dates/types';
import { signOf, withinCircle, type Graha } from './grahas';

const BODIES = {
  sun: Body.Sun,
  moon: Body.Moon,
  mars: Body.Mars,
  mercury: Body.Mercury,
  jupiter: Body.Jupiter,
  venus: Body.Venus,
  saturn: Body.Saturn,
};

const J2000 = Date.UTC(2000, 0, 1, 12);
const LAHIRI_AT_J2000 = 23.857092;
const TO_J2000_ECLIPTIC = Rotation_EQJ_ECL();

const centuries = (instant: Instant) => (instant - J2000) / (36_525 * DAY_MS);

/** The Lahiri ayanamsa: how many degrees the start of Mesha lies past the mean equinox. */
export function ayanamsa(instant: Instant): number {
  const t = centuries(instant);
  return LAHIRI_AT_J2000 + (5028.796195 * t + 1.1054348 * t * t) / 3600;
}

/** Almanacs take the Moon's mean node for Rahu. */
function rahu(instant: Instant): number {
  const t = centuries(instant);
  return 125.0445479 - 1934.1362891 * t + 0.0020754 * t * t - ayanamsa(instant);
}

/** The ecliptic of J2000 is fixed to the stars, so the ayanamsa of that one moment serves for all time. */
const longitudeOf = (position: Vector) =>
  withinCircle(SphereFromVector(RotateVector(TO_J2000_ECLIPTIC, position)).lon - LAHIRI_AT_J2000);

/** Degrees from the start of Mesha, by modern astronomy, as seen from the Earth's centre. */
export function siderealLongitude(graha: Graha, instant: Instant): number {
  if (graha === 'rahu') return withinCircle(rahu(instant));
  if (graha === 'ketu') return withinCircle(rahu(instant) + 180);
  return longitudeOf(GeoVector(BODIES[graha], new Date(instant), true));
}

/** The most degrees by which `roughLongitude` is out. */
export const ROUGH_ERROR = 0.02;

/** Takes no account of light's travel, which is two thirds of the work. */
export function roughLongitude(graha: Exclude<Graha, 'sun' | 'moon'>, instant: Instant): number {
  if (graha === 'rahu' || graha === 'ketu') return siderealLongitude(graha, instant);
  const earth = HelioVector(Body.Earth, new Date(instant));
  const { x, y, z, t } = HelioVector(BODIES[graha], earth.t);
  return longitudeOf(new Vector(x - earth.x, y - earth.y, z - earth.z, t));
}

/** 1 is Mesha. */
export function siderealSign(graha: Graha, instant: Instant): number {
  return signOf(siderealLongitude(graha, instant));
}
