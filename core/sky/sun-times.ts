import { asInstant, DAY_MS, type DayNumber, type Instant } from '../dates/types';

/** Degrees north and east. */
export interface Place {
  readonly latitude: number;
  readonly longitude: number;
}

export const KATHMANDU: Place = { latitude: 27.7172, longitude: 85.324 };

/** Inside the polar circles a day can lack its sunrise, its sunset or both. */
export interface SunTimes {
  readonly sunrise: Instant | undefined;
  readonly sunset: Instant | undefined;
  /** Tells the midnight sun from the polar night. */
  readonly upAtNoon: boolean;
}

const DEGREE = Math.PI / 180;
const TURN = 2 * Math.PI;

/** Nepal's patros time the Sun's centre, lifted 34′ by the air and seen from sea level. */
const SIN_HORIZON = Math.sin((-34 / 60) * DEGREE);

/** 2000-01-01T12:00Z, in days since 1970. */
const J2000 = 10_957.5;

/** A tenth of a second, in days. */
const PRECISION = 0.1 / 86_400;

/** The sine of the Sun's altitude, less the horizon's, by the short solar theory in Meeus's Astronomical Algorithms. */
function heightAt({ latitude, longitude }: Place, days: number): number {
  const t = days - J2000;
  const anomaly = (357.52911 + 0.985600282 * t) * DEGREE;
  const centre =
    (1.914602 - 1.319e-7 * t) * Math.sin(anomaly) +
    0.019993 * Math.sin(2 * anomaly) +
    0.000289 * Math.sin(3 * anomaly);
  const sun = (280.46077 + 0.98564736 * t + centre) * DEGREE;
  const tilt = (23.439291 - 3.56e-7 * t) * DEGREE;
  const meridian = (280.46061837 + 360.98564736629 * t + longitude) * DEGREE;
  const sinSun = Math.sin(sun);
  const towardsMeridian = Math.cos(sun) * Math.cos(meridian) + sinSun * Math.cos(tilt) * Math.sin(meridian);
  const towardsPole = sinSun * Math.sin(tilt);
  const north = latitude * DEGREE;
  return Math.cos(north) * towardsMeridian + Math.sin(north) * towardsPole - SIN_HORIZON;
}

/** Within a minute, which is enough to part the morning from the evening. */
function solarNoon({ longitude }: Place, day: DayNumber): number {
  const meanNoon = day + 0.5 - longitude / 360;
  const season = ((meanNoon - J2000) / 365.2422) * TURN;
  return meanNoon + 0.0053 * Math.sin(season - 0.043) - 0.0069 * Math.sin(2 * (season - 1.388));
}

/** When the Sun crosses the horizon between a sunlit noon and the midnight before (−1) or after (+1) it. */
function crossing(place: Place, noon: number, noonHeight: number, side: -1 | 1): Instant | undefined {
  const midnightHeight = heightAt(place, noon + side / 2);
  if (midnightHeight > 0) return undefined;
  // Height is almost a straight line in the cosine of the hour angle, so false position closes in at once.
  let [lit, litHeight, dark, darkHeight] = [1, noonHeight, -1, midnightHeight];
  let days = noon;
  for (let step = 0; step < 40; step++) {
    const cosine = lit + ((dark - lit) * litHeight) / (litHeight - darkHeight);
    const previous = days;
    days = noon + (side * Math.acos(cosine)) / TURN;
    if (Math.abs(days - previous) < PRECISION) break;
    const height = heightAt(place, days);
    if (height > 0) [lit, litHeight] = [cosine, height];
    else [dark, darkHeight] = [cosine, height];
  }
  return asInstant(Math.round(days * DAY_MS));
}

/** The sunrise before, and the sunset after, the place's own noon on a day. Not rounded to the minute. */
export function sunTimes(place: Place, day: DayNumber): SunTimes {
  const noon = solarNoon(place, day);
  const noonHeight = heightAt(place, noon);
  if (noonHeight <= 0) return { sunrise: undefined, sunset: undefined, upAtNoon: false };
  return {
    sunrise: crossing(place, noon, noonHeight, -1),
    sunset: crossing(place, noon, noonHeight, 1),
    upAtNoon: true,
  };
}

/** Kathmandu has both every day. */
export function kathmanduSunTimes(day: DayNumber): { sunrise: Instant; sunset: Instant } {
  const { sunrise, sunset } = sunTimes(KATHMANDU, day);
  return { sunrise: sunrise!, sunset: sunset! };
}
