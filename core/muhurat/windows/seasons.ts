import { SearchLunarEclipse } from 'astronomy-engine';
import { addDays, asInstant, type DayNumber, type Interval, MINUTE_MS } from '../../dates/types';
import type { Panchanga } from '../../almanac/panchanga/types';
import { kalamsha } from '../../sky/horizon';
import { KATHMANDU } from '../../sky/sun-times';

/** The only numbers that are fitted to the published lists. */
export interface Thresholds {
  /** The kalamsha below which each planet counts as set. The Surya Siddhanta has 11, and 8 to 10. */
  readonly jupiter: number;
  readonly venus: number;
  /** The good minutes that a day needs in all to be possible for a wedding. */
  readonly weddingMinutes: number;
}

export const THRESHOLDS: Thresholds = { jupiter: 11, venus: 7.5, weddingMinutes: 48 };

/** Whether a day lies in a season that is closed to some ceremonies. */
export type Season = (panchanga: Panchanga, day: DayNumber, thresholds: Thresholds) => boolean;

type LunarDate = readonly [amantaMonth: number, tithi: number];

const ordinal = ([month, tithi]: LunarDate) => month * 30 + tithi;

function between(first: LunarDate, last: LunarDate): Season {
  return (panchanga, day) => {
    const sunrise = panchanga.sunrise(day);
    const today = ordinal([panchanga.lunarMonthAt(sunrise).number, panchanga.at('tithi', sunrise).number]);
    return today >= ordinal(first) && today <= ordinal(last);
  };
}

/** From Harishayani Ekadashi to the eve of Haribodhini Ekadashi. */
export const chaturmas = between([3, 11], [7, 10]);

export const sorhaShraddha = between([5, 16], [5, 30]);

export const adhikMonth: Season = (panchanga, day) => panchanga.lunarMonthAt(panchanga.sunrise(day)).adhik;

export const kshayaMonth: Season = (panchanga, day) => panchanga.lunarMonthAt(panchanga.sunrise(day)).kshaya;

/** Guru or Shukra asta: the planet is lost in the Sun's light. */
export const planetSet: Season = (panchanga, day, thresholds) =>
  (['jupiter', 'venus'] as const).some(
    (planet) => kalamsha(planet, panchanga.sunset(day), KATHMANDU) < thresholds[planet],
  );

export const touchesNight = (panchanga: Panchanga, day: DayNumber, { start, end }: Interval) =>
  end > panchanga.sunset(day) && start < panchanga.sunrise(addDays(day, 1));

/** The Earth's shadow falls on the Moon that night. The Sun's eclipses need no rule: they come at Aunsi. */
export const eclipseNight: Season = (panchanga, day) => {
  const sunrise = panchanga.sunrise(day);
  if (![14, 15].includes(panchanga.at('tithi', sunrise).number)) return false;
  const eclipse = SearchLunarEclipse(new Date(sunrise));
  const [peak, half] = [eclipse.peak.date.getTime(), eclipse.sd_partial * MINUTE_MS];
  return (
    half > 0 && touchesNight(panchanga, day, { start: asInstant(peak - half), end: asInstant(peak + half) })
  );
};

/** The Veda is not begun on a day whose evening belongs to Chaturthi or Trayodashi. */
export const pradoshaEvening: Season = (panchanga, day) =>
  [4, 13].includes(panchanga.at('tithi', panchanga.sunset(day)).number % 15);
