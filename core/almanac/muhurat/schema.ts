import * as z from 'zod/mini';
import type { AlmanacBase } from '../panchanga/types';
import { decodeList } from './columns';
import { RITES } from './types';

const name = z.string().check(z.minLength(1));

export const muhuratsSchema = z.lazy(() =>
  z.object({
    lists: z.array(
      z.object({
        year: z.int(),
        rite: z.enum(RITES),
        /** A list without one holds possible days. */
        source: z.optional(z.object({ publisher: z.object({ ne: name, en: name }), partial: z.boolean() })),
        days: z.string(),
        windows: z.string(),
      }),
    ),
  }),
);

export type MuhuratsSection = z.infer<typeof muhuratsSchema>;
export type PackedList = MuhuratsSection['lists'][number];

/** Throws, with the cause, if a well-shaped section does not decode or contradicts the rest of the pack. */
export function checkMuhurats({ lists }: MuhuratsSection, { calendar }: AlmanacBase): void {
  const seen = new Set<string>();
  for (const list of lists) {
    const subject = `The ${list.rite} list of ${list.year}`;
    if (seen.has(subject)) throw new RangeError(`${subject} is given twice.`);
    seen.add(subject);
    const { firstDay, lastDay } = calendar.year(list.year);
    let previous = firstDay - 1;
    for (const { day } of decodeList(list, firstDay)) {
      if (day <= previous || day > lastDay)
        throw new RangeError(`${subject} has a day out of order or outside the year.`);
      previous = day;
    }
  }
}
