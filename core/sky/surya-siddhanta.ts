import { DAY_MS, type Instant } from '../dates/types';

const RADIANS = Math.PI / 180;

/** Days from the Kali epoch, midnight at Ujjain, to 1970-01-01T00:00Z. */
const KALI_DAYS_AT_1970 = 2_440_587.5 - 588_465.5 + 75.7683 / 360;

const DAYS_IN_GREAT_AGE = 1_577_917_828;
const SUN_REVOLUTIONS = 4_320_000;
const MOON_REVOLUTIONS = 57_753_336;
/** The text's 488,203, less the traditional correction of 4 that Nepal's patros apply. */
const MOON_APOGEE_REVOLUTIONS = 488_199;

const SUN_APOGEE = 77 + 17 / 60;
const SUN_EPICYCLE = 14;
const MOON_EPICYCLE = 32;

function meanLongitude(revolutions: number, instant: Instant): number {
  const turns = (revolutions * (KALI_DAYS_AT_1970 + instant / DAY_MS)) / DAYS_IN_GREAT_AGE;
  return (turns - Math.floor(turns)) * 360;
}

function trueLongitude(mean: number, apogee: number, epicycle: number): number {
  const sine = Math.sin((mean - apogee) * RADIANS);
  const equation = Math.asin(((epicycle - Math.abs(sine) / 3) / 360) * sine) / RADIANS;
  return (mean - equation + 360) % 360;
}

/** The Sun's sidereal longitude by the Surya Siddhanta, in degrees from 0 up to 360. */
export function sunLongitude(instant: Instant): number {
  return trueLongitude(meanLongitude(SUN_REVOLUTIONS, instant), SUN_APOGEE, SUN_EPICYCLE);
}

/** The Moon's sidereal longitude by the Surya Siddhanta, in degrees from 0 up to 360. */
export function moonLongitude(instant: Instant): number {
  const apogee = 90 + meanLongitude(MOON_APOGEE_REVOLUTIONS, instant);
  return trueLongitude(meanLongitude(MOON_REVOLUTIONS, instant), apogee, MOON_EPICYCLE);
}
