import * as z from 'zod/mini';
import { citySchema } from '../places/schema';
import { timeSchema } from '../reminders/reminder';

export const MAX_PEOPLE = 100;
export const MAX_NAME_LENGTH = 40;
export const LAST_NWARAN_DAY = 366;

export const GENDERS = ['female', 'male'] as const;
export type Gender = (typeof GENDERS)[number];

const words = z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_NAME_LENGTH));
const between = (least: number, most: number) => z.number().check(z.gte(least), z.lte(most));
const oneTo = (most: number) => z.int().check(z.gte(1), z.lte(most));

const birthSchema = z.object({
  /** In AD, so that no later almanac can move the moment. */
  adDate: z.iso.date(),
  /** On the birthplace's clock. */
  time: z.optional(timeSchema),
  /** A copy, so that a chart outlives any change to the list of cities. */
  place: z.optional(citySchema),
  /** Set where the family goes by the modern Sun and Moon. Their degrees are kept, so no list needs an ephemeris. */
  modern: z.optional(z.object({ sun: between(0, 360), moon: between(0, 360) })),
});

export const personSchema = z.object({
  id: z.string().check(z.minLength(1), z.maxLength(48)),
  name: words,
  gender: z.optional(z.enum(GENDERS)),
  gotra: z.optional(words),
  birth: z.optional(birthSchema),
  nwaranName: z.optional(words),
  /** Which Devanagari syllable a nwaran name in Latin letters starts with. */
  syllable: z.optional(words),
  /** These three are what the family's china says. They outrank any calculation. */
  rashi: z.optional(oneTo(12)),
  nakshatra: z.optional(oneTo(27)),
  pada: z.optional(oneTo(4)),
  /** The day of life on which the family holds the nwaran, if not the usual one. */
  nwaranDay: z.optional(oneTo(LAST_NWARAN_DAY)),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Person = z.infer<typeof personSchema>;
export type BirthDetails = z.infer<typeof birthSchema>;

/** All from which a rashi and a nakshatra can be found. */
export type Clues = Pick<Person, 'birth' | 'nwaranName' | 'syllable' | 'rashi' | 'nakshatra' | 'pada'>;
export type China = Pick<Person, 'rashi' | 'nakshatra' | 'pada'>;
