import type { Graha } from '../sky/grahas';

export type Gana = 'deva' | 'manushya' | 'rakshasa';

export const YONIS = [
  'horse',
  'elephant',
  'sheep',
  'serpent',
  'dog',
  'cat',
  'rat',
  'cow',
  'buffalo',
  'tiger',
  'deer',
  'monkey',
  'mongoose',
  'lion',
] as const;
export type Yoni = (typeof YONIS)[number];

/** From Ashwini, as in the Muhurta Chintamani. */
const OF_NAKSHATRA: readonly (readonly [Gana, Yoni])[] = [
  ['deva', 'horse'],
  ['manushya', 'elephant'],
  ['rakshasa', 'sheep'],
  ['manushya', 'serpent'],
  ['deva', 'serpent'],
  ['manushya', 'dog'],
  ['deva', 'cat'],
  ['deva', 'sheep'],
  ['rakshasa', 'cat'],
  ['rakshasa', 'rat'],
  ['manushya', 'rat'],
  ['manushya', 'cow'],
  ['deva', 'buffalo'],
  ['rakshasa', 'tiger'],
  ['deva', 'buffalo'],
  ['rakshasa', 'tiger'],
  ['deva', 'deer'],
  ['rakshasa', 'deer'],
  ['rakshasa', 'dog'],
  ['manushya', 'monkey'],
  ['manushya', 'mongoose'],
  ['deva', 'monkey'],
  ['rakshasa', 'lion'],
  ['rakshasa', 'horse'],
  ['manushya', 'lion'],
  ['manushya', 'cow'],
  ['deva', 'elephant'],
];

/** The nakshatras run up and down the three nadis. */
const NADIS = ['adi', 'madhya', 'antya', 'antya', 'madhya', 'adi'] as const;
export type Nadi = (typeof NADIS)[number];

export const ganaOf = (nakshatra: number) => OF_NAKSHATRA[nakshatra - 1]![0];
export const yoniOf = (nakshatra: number) => OF_NAKSHATRA[nakshatra - 1]![1];
export const nadiOf = (nakshatra: number) => NADIS[(nakshatra - 1) % 6]!;

/** In the order that matching gives them. They belong to signs, and say nothing of a person's caste. */
export const VARNAS = ['brahmin', 'kshatriya', 'vaishya', 'shudra'] as const;
export type Varna = (typeof VARNAS)[number];

export type Vashya = 'chatushpada' | 'manava' | 'jalachara' | 'vanachara' | 'kita';
export type SignLord = Exclude<Graha, 'rahu' | 'ketu'>;

/** From Mesha. */
const OF_RASHI: readonly (readonly [SignLord, Vashya])[] = [
  ['mars', 'chatushpada'],
  ['venus', 'chatushpada'],
  ['mercury', 'manava'],
  ['moon', 'jalachara'],
  ['sun', 'vanachara'],
  ['mercury', 'manava'],
  ['venus', 'manava'],
  ['mars', 'kita'],
  ['jupiter', 'manava'],
  ['saturn', 'jalachara'],
  ['saturn', 'manava'],
  ['jupiter', 'jalachara'],
];

export const varnaOf = (rashi: number) => VARNAS[rashi % 4]!;
export const lordOf = (rashi: number) => OF_RASHI[rashi - 1]![0];
export const vashyaOf = (rashi: number) => OF_RASHI[rashi - 1]![1];
