// Where tradition says that a power dwells. Weekdays count from Sunday as 0, and all else from 1.

export type Realm = 'earth' | 'heaven' | 'below';
export type Direction = 'east' | 'south' | 'west' | 'north';

const AGNI_REALMS = ['earth', 'heaven', 'below', 'earth'] as const;

/** Offerings are made while the fire dwells on earth. */
export const agniVasa = (tithi: number, weekday: number): Realm => AGNI_REALMS[(tithi + weekday + 2) % 4]!;

const SHIVA_SEATS = ['cremationGround', 'kailasa', 'gauri', 'bull', 'assembly', 'meal', 'play'] as const;
export type ShivaSeat = (typeof SHIVA_SEATS)[number];

export const shivaVasa = (tithi: number): ShivaSeat => SHIVA_SEATS[(2 * tithi + 5) % 7]!;

/** Nepal's patros list rudris while Shiva is at his meal, which India's count as bad. */
export const suitsRudri = (seat: ShivaSeat) => ['kailasa', 'gauri', 'bull', 'meal'].includes(seat);

/** Bhadra is the Vishti karana: the last of the seven that repeat. */
export const isBhadra = (karana: number) => karana > 1 && karana % 7 === 1;

/** It does harm only on earth. */
export function bhadraVasa(moonSign: number): Realm {
  if ([4, 5, 11, 12].includes(moonSign)) return 'earth';
  return [1, 2, 3, 8].includes(moonSign) ? 'heaven' : 'below';
}

const SHULAS = ['west', 'east', 'north', 'north', 'south', 'west', 'east'] as const;

/** The direction in which a journey is not begun. */
export const dishaShula = (weekday: number): Direction => SHULAS[weekday]!;

const MOON_DIRECTIONS = ['east', 'south', 'west', 'north'] as const;

export const moonDirection = (moonSign: number): Direction => MOON_DIRECTIONS[(moonSign - 1) % 4]!;

const SHRAVANA = 22;

/** 0–27 from Ananda. It counts 28 nakshatras, with Abhijit before Shravana. */
export const anandadiYoga = (nakshatra: number, weekday: number) =>
  (nakshatra - (nakshatra < SHRAVANA ? 1 : 0) - 4 * weekday + 28) % 28;
