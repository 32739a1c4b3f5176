import * as z from 'zod/mini';

import { DAY_MINUTES } from '../dates/types';
import { TITHI_KEY } from './tithi-key';

export const MAX_TITLE_LENGTH = 80;
export const MAX_LEAD_DAYS = 7;
export const MAX_REMINDERS = 5000;

/** The reminder behind the "all major festivals" switch. One id on every phone lets a restore merge it. */
export const MAJOR_FESTIVALS_ID = '6d616a6f-7200-4000-8000-000000000000';

export const REPEATS = [
  'none',
  'yearlyBs',
  'yearlyTithi',
  'festival',
  'ekadashi',
  'purnima',
  'aunsi',
  'majorFestivals',
] as const;
export type Repeat = (typeof REPEATS)[number];

const bsDate = z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[0-2])$/));

export const timeSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

export const titleSchema = z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_TITLE_LENGTH));

const fields = z.object({
  id: z.string().check(z.regex(/^[\w-]{1,64}$/)),
  title: titleSchema,
  bsDate,
  time: timeSchema,
  /** Ring by Nepal's clock, wherever the user is. */
  nepalTime: z.optional(z.boolean()),
  leadMinutes: z.int().check(z.gte(0), z.lte(MAX_LEAD_DAYS * DAY_MINUTES)),
  repeat: z.enum(REPEATS),
  tithiKey: z.optional(z.string().check(z.regex(TITHI_KEY))),
  rite: z.optional(z.enum(['puja', 'shraddha'])),
  /** The date is that of the death, so the first shraddha comes a year later. */
  fromDeath: z.optional(z.boolean()),
  /** Also ring on the tithi's day in Sorha Shraddha. */
  sorha: z.optional(z.boolean()),
  monthRule: z.optional(z.enum(['lunar', 'calendar'])),
  festivalId: z.optional(z.string().check(z.minLength(1), z.maxLength(80))),
  /** Single years that the family keeps on another day than the rule's. */
  moves: z.optional(z.array(z.object({ from: bsDate, to: bsDate, sorha: z.optional(z.boolean()) }))),
  createdAt: z.iso.datetime({ offset: true }),
  updatedAt: z.iso.datetime({ offset: true }),
});

export const reminderSchema = z.pipe(
  fields.check(
    z.refine(({ repeat, tithiKey }) => repeat !== 'yearlyTithi' || !!tithiKey, { path: ['tithiKey'] }),
    z.refine(({ repeat, rite }) => repeat !== 'yearlyTithi' || !!rite, { path: ['rite'] }),
    z.refine(({ repeat, festivalId }) => repeat !== 'festival' || !!festivalId, { path: ['festivalId'] }),
  ),
  // A reminder has a notification for each coming date; the id of each begins with this.
  z.transform((reminder) => ({ ...reminder, notificationId: notificationIdOf(reminder.id) })),
);

export type Reminder = z.output<typeof reminderSchema>;
export type Move = NonNullable<Reminder['moves']>[number];
export type MonthRule = NonNullable<Reminder['monthRule']>;

/** The part of a reminder that decides its days. */
export type Rule = Pick<
  Reminder,
  'bsDate' | 'repeat' | 'tithiKey' | 'rite' | 'fromDeath' | 'sorha' | 'monthRule' | 'festivalId' | 'moves'
>;

/** The part of a reminder that decides the moment at which it rings. */
export type Timing = Pick<Reminder, 'time' | 'nepalTime' | 'leadMinutes'>;

export const notificationIdOf = (reminderId: string) => `reminder.${reminderId}.`;

/** Minutes after midnight, for "HH:MM". */
export const minuteOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
