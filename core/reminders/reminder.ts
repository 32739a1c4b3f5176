import * as z from 'zod/mini';

import { DAY_MINUTES } from '../dates/types';
import { isUsableZone } from '../dates/zone';
import { FESTIVAL_SERIES } from '../almanac/festivals/types';
import { TITHI_KEY } from './tithi-key';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_LEAD_DAYS = 7;
export const MAX_REMINDERS = 5000;

/** The reminder behind the "all major festivals" switch. One id on every phone lets a restore merge it. */
export const MAJOR_FESTIVALS_ID = '6d616a6f-7200-4000-8000-000000000000';

/** The form offers these first, and the others behind "More". */
export const FIRST_REPEATS = ['none', 'yearlyBs', 'yearlyTithi'] as const;

/** The repeats that a user can give any reminder. */
export const OWN_REPEATS = [
  ...FIRST_REPEATS,
  'yearlyAd',
  'weekly',
  'monthlyBs',
  'monthEnd',
  'monthlyTithi',
  'sankranti',
  ...FESTIVAL_SERIES,
] as const;

const REPEATS = [...OWN_REPEATS, 'festival', 'majorFestivals', 'firstYear'] as const;
export type Repeat = (typeof REPEATS)[number];

export const YEARLY_REPEATS: readonly Repeat[] = ['yearlyBs', 'yearlyTithi', 'yearlyAd'];
export const TITHI_REPEATS: readonly Repeat[] = ['yearlyTithi', 'monthlyTithi'];
export const FESTIVAL_REPEATS: readonly Repeat[] = [...FESTIVAL_SERIES, 'festival', 'majorFestivals'];

/** These count from an AD date, so that a new BS month table cannot move them. */
export const AD_REPEATS: readonly Repeat[] = ['yearlyAd', 'weekly'];

/** These can fall on another day abroad. */
export const PLACED_REPEATS: readonly Repeat[] = [...TITHI_REPEATS, ...FESTIVAL_REPEATS, 'firstYear'];

export const followsSchema = z.enum(['nepal', 'city']);
export type Follows = z.infer<typeof followsSchema>;

/** The name of something outside the reminder. */
export const referenceSchema = z.string().check(z.minLength(1), z.maxLength(80));

const bsDate = z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[0-2])$/));

export const timeSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

export const titleSchema = z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_TITLE_LENGTH));

const fields = z.object({
  id: z.string().check(z.regex(/^[\w-]{1,64}$/)),
  title: titleSchema,
  note: z.optional(z.string().check(z.maxLength(MAX_NOTE_LENGTH))),
  bsDate,
  adDate: z.optional(z.iso.date()),
  time: timeSchema,
  /** It holds its whole day, and does not ring. */
  silent: z.optional(z.boolean()),
  /** Ring by Nepal's clock, wherever the user is. */
  nepalTime: z.optional(z.boolean()),
  leadMinutes: z.int().check(z.gte(0), z.lte(MAX_LEAD_DAYS * DAY_MINUTES)),
  repeat: z.enum(REPEATS),
  /** The last day on which a repeat can fall. */
  until: z.optional(bsDate),
  /** Whose day it keeps abroad. Nepal's, until the user has chosen. */
  follows: z.optional(followsSchema),
  countsYears: z.optional(z.boolean()),
  tithiKey: z.optional(z.string().check(z.regex(TITHI_KEY))),
  rite: z.optional(z.enum(['puja', 'shraddha'])),
  /** The date is that of the death, so the first shraddha comes a year later. */
  fromDeath: z.optional(z.boolean()),
  /** Also ring on the tithi's day in Sorha Shraddha. */
  sorha: z.optional(z.boolean()),
  /** The family keeps Sorha before the barakhi too. */
  firstSorha: z.optional(z.boolean()),
  monthRule: z.optional(z.enum(['lunar', 'calendar'])),
  festivalId: z.optional(referenceSchema),
  /** For the first year: when, on the clock of that place, on the day of `bsDate`. */
  death: z.optional(
    z.object({
      time: timeSchema,
      zone: z.string().check(z.refine(isUsableZone)),
      place: z.object({ ne: z.string(), en: z.string() }),
    }),
  ),
  /** Single dates that the family keeps on another day than the rule's. */
  moves: z.optional(
    z.array(
      z.object({ from: bsDate, to: bsDate, sorha: z.optional(z.boolean()), step: z.optional(z.string()) }),
    ),
  ),
  /** What it was made for, such as "muhurat:ID", so that the same thing gets no second one. */
  source: z.optional(referenceSchema),
  personId: z.optional(referenceSchema),
  createdAt: z.iso.datetime({ offset: true }),
  updatedAt: z.iso.datetime({ offset: true }),
});

export const reminderSchema = z.pipe(
  fields.check(
    z.refine(({ repeat, tithiKey }) => !TITHI_REPEATS.includes(repeat) || !!tithiKey, { path: ['tithiKey'] }),
    z.refine(({ repeat, rite }) => !TITHI_REPEATS.includes(repeat) || !!rite, { path: ['rite'] }),
    z.refine(({ repeat, festivalId }) => repeat !== 'festival' || !!festivalId, { path: ['festivalId'] }),
    z.refine(({ repeat, adDate }) => !AD_REPEATS.includes(repeat) || !!adDate, { path: ['adDate'] }),
    z.refine(({ repeat, death }) => repeat !== 'firstYear' || !!death, { path: ['death'] }),
  ),
  // A reminder has a notification for each coming date; the id of each begins with this.
  // A spread would give each reminder a shape of its own in V8, and slow every reading of its fields.
  z.transform((reminder) => Object.assign(reminder, { notificationId: notificationIdOf(reminder.id) })),
);

export type Reminder = z.output<typeof reminderSchema>;
export type Move = NonNullable<Reminder['moves']>[number];
export type Death = NonNullable<Reminder['death']>;

/** The part of a reminder that decides its days. */
export type Rule = Pick<
  Reminder,
  | 'bsDate'
  | 'adDate'
  | 'repeat'
  | 'until'
  | 'follows'
  | 'tithiKey'
  | 'rite'
  | 'fromDeath'
  | 'sorha'
  | 'firstSorha'
  | 'monthRule'
  | 'festivalId'
  | 'death'
  | 'moves'
  | 'source'
  | 'personId'
> & { createdAt?: string };

/** The part of a reminder that decides the moment at which it rings. */
export type Timing = Pick<Reminder, 'time' | 'nepalTime' | 'leadMinutes' | 'silent'>;

export const BIRTHDAY_SOURCE = 'birthday:';

/** How the source of a person's birthday begins, given the BS date of the birth. */
export const birthdaySource = (personId: string, born: string) => `${BIRTHDAY_SOURCE}${personId}:${born}:`;

/** Whether the rule is a person's birthday, and still holds the date of the birth. */
export const isFromBirth = ({ repeat, source, personId, bsDate }: Rule) =>
  !!personId && YEARLY_REPEATS.includes(repeat) && !!source?.startsWith(birthdaySource(personId, bsDate));

export const notificationIdOf = (reminderId: string) => `reminder.${reminderId}.`;

/** Minutes after midnight, for "HH:MM". */
export const minuteOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
