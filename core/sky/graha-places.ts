import { addMinutes, type Instant } from '../dates/types';
import { degreesPast, GRAHAS, signOf, type Graha } from './grahas';
import { siderealLongitude } from './planets';
import { sunLongitude } from './surya-siddhanta';

export interface GrahaPlace {
  readonly graha: Graha;
  /** Degrees from the start of Mesha. */
  readonly longitude: number;
  readonly sign: number;
  /** Rahu and Ketu always move backwards, so patros do not mark them. */
  readonly retrograde: boolean;
}

/** A planet moves backwards only at these distances from the Sun. Each has five degrees or more to spare. */
const CAN_TURN: Partial<Record<Graha, (fromSun: number) => boolean>> = {
  mercury: () => true,
  venus: (fromSun) => fromSun < 35,
  mars: (fromSun) => fromSun > 120,
  jupiter: (fromSun) => fromSun > 108,
  saturn: (fromSun) => fromSun > 102,
};

/** The caller gives the Sun's and Moon's degrees, so that they agree with the panchanga shown beside them. */
export function grahaPlaces(at: Instant, luminaries: Record<'sun' | 'moon', number>): GrahaPlace[] {
  return GRAHAS.map((graha) => {
    const isLuminary = graha === 'sun' || graha === 'moon';
    const longitude = isLuminary ? luminaries[graha] : siderealLongitude(graha, at);
    const canTurn = !!CAN_TURN[graha]?.(Math.abs(degreesPast(sunLongitude(at), longitude)));
    const retrograde = canTurn && degreesPast(longitude, siderealLongitude(graha, addMinutes(at, 10))) < 0;
    return { graha, longitude, sign: signOf(longitude), retrograde };
  });
}
