import type { Ceremony, MuhuratWindow } from '../almanac/muhurat/types';
import type { Panchanga } from '../almanac/panchanga/types';
import type { Person } from '../family/person';
import type { Star } from '../family/star';
import { isHardTara, taraFrom } from '../family/tara';
import { houseFrom } from '../sky/grahas';

/** The grahas that have to stand well for each part in a ceremony. */
const GRAHAS_OF = {
  bride: ['jupiter', 'moon'],
  groom: ['sun', 'moon'],
  boy: ['jupiter', 'sun', 'moon'],
  baby: ['moon'],
  host: ['moon'],
} as const;
export type Role = keyof typeof GRAHAS_OF;

export const ROLES_IN: Record<Ceremony, readonly [Role, ...Role[]]> = {
  bibaha: ['bride', 'groom'],
  bratabandha: ['boy'],
  pasni: ['baby'],
  rudri: ['host'],
  hom: ['host'],
  other: ['host'],
};

/** Counted from the person's rashi. A house that is neither good nor weak is accepted with a puja. */
const GOOD_HOUSES = { sun: [3, 6, 10, 11], jupiter: [2, 5, 7, 9, 11], moon: [1, 2, 3, 5, 6, 7, 9, 10, 11] };
const WEAK_HOUSES = [4, 8, 12];
type CheckedGraha = keyof typeof GOOD_HOUSES;

export interface Participant {
  readonly role: Role;
  readonly name: string;
  readonly star: Star;
  readonly person?: Person;
}

export interface Check {
  readonly who: Participant;
  readonly subject: CheckedGraha | 'tara';
  /** "unsure" where it turns on a rashi that is in doubt. */
  readonly verdict: 'good' | 'puja' | 'weak' | 'unsure';
  /** The house or the tara. There are more where it changes within the window. */
  readonly counts: readonly number[];
}

function verdictOn(graha: CheckedGraha, houses: readonly number[]): Check['verdict'] {
  if (houses.some((house) => WEAK_HOUSES.includes(house))) return 'weak';
  return houses.every((house) => GOOD_HOUSES[graha].includes(house)) ? 'good' : 'puja';
}

function grahaCheck(who: Participant, graha: CheckedGraha, signs: readonly number[]): Check {
  const housesByRashi = who.star.rashis.map((rashi) => signs.map((sign) => houseFrom(rashi, sign)));
  const [first, ...others] = housesByRashi.map((houses) => verdictOn(graha, houses));
  const verdict = others.every((other) => other === first) ? first! : 'unsure';
  return { who, subject: graha, verdict, counts: [...new Set(housesByRashi.flat())] };
}

/** A check passes only if it holds all through the window. Tara is left out where the nakshatra is not known. */
export function checksOf(
  panchanga: Panchanga,
  window: MuhuratWindow,
  people: readonly Participant[],
): Check[] {
  const signsOf = (graha: CheckedGraha) =>
    panchanga.during(`${graha}Sign`, window).map(({ number }) => number);
  return people.flatMap((who) => {
    const checks = GRAHAS_OF[who.role].map((graha) => grahaCheck(who, graha, signsOf(graha)));
    const { nakshatra } = who.star;
    if (nakshatra) {
      const counts = window.nakshatras.map((running) => taraFrom(nakshatra, running));
      checks.push({ who, subject: 'tara', verdict: counts.some(isHardTara) ? 'weak' : 'good', counts });
    }
    return checks;
  });
}

export const countPassed = (checks: readonly Check[]) =>
  checks.filter(({ verdict }) => verdict === 'good').length;
