import * as z from 'zod/mini';
import { DEFAULT_REGION, regionOf } from '../../almanac/festivals/scopes';
import type { Almanac } from '../../almanac/pack/types';
import type { Calendar } from '../../dates/calendar';
import type { DateProblem } from '../../dates/errors';
import { isoDate } from '../../dates/iso';
import { weekdayName } from '../../dates/names';
import { isDateProblem, parseDate } from '../../dates/parse';
import { OFFICE_KINDS, type Office, type OfficeEntry } from '../../day/office';
import { spanProblem, tidyName, withEntries } from './edit';
import { OFFICE_LIMITS, type StoredOffice } from './schema';

export const MAX_OFFICE_FILE_BYTES = 500_000;

const KIND = 'ghadipala-office';
const VERSION = 1;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => weekdayName(weekday).en.toLowerCase());

export type OfficeFileProblem =
  | {
      problem:
        'too-large' | 'not-an-office' | 'damaged' | 'newer' | 'too-many' | 'no-working-day' | 'two-regions';
    }
  | { problem: 'bad-field' | 'unknown-group'; text: string }
  | { problem: 'bad-entry'; name: string; cause: DateProblem | 'backwards' | 'too-long' };

const name = z.string().check(z.overwrite(tidyName), z.maxLength(OFFICE_LIMITS.nameLength));
const word = z.string().check(z.trim(), z.toLowerCase());
const markSchema = z.object({ kind: z.literal(KIND), version: z.int().check(z.gte(1)) });

// Strict, since a misspelt "to" would otherwise turn a vacation into one day.
const fileSchema = z.strictObject({
  ...markSchema.shape,
  name,
  weeklyOff: z.nullable(z.array(z.pipe(word, z.enum(WEEKDAYS)))),
  groups: z.array(word),
  days: z.array(
    z.strictObject({
      kind: z.pipe(word, z.enum(OFFICE_KINDS)),
      name: name.check(z.minLength(1)),
      from: z.string(),
      to: z.nullish(z.string()),
    }),
  ),
});

export function writeOfficeFile(office: Office): string {
  const file = {
    kind: KIND,
    version: VERSION,
    name: office.name,
    weeklyOff: office.weeklyOff && office.weeklyOff.map((weekday) => WEEKDAYS[weekday]),
    groups: office.scopes,
    days: office.entries,
  };
  return `${JSON.stringify(file, null, 1)}\n`;
}

const placeOf = (issue: z.core.$ZodIssue) =>
  issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]!] : issue.path;

function readDay(text: string, calendar: Calendar) {
  const date = parseDate(text, 'BS', undefined, calendar);
  return isDateProblem(date) ? date : calendar.locate(date);
}

function readEntry(
  written: z.infer<typeof fileSchema>['days'][number],
  calendar: Calendar,
): OfficeEntry | OfficeFileProblem {
  const refusal = { problem: 'bad-entry', name: written.name } as const;
  const from = readDay(written.from, calendar);
  const to = readDay(written.to || written.from, calendar);
  if (typeof from !== 'number') return { ...refusal, cause: from };
  if (typeof to !== 'number') return { ...refusal, cause: to };
  const cause = spanProblem(from, to);
  if (cause) return { ...refusal, cause };
  return { ...written, from: isoDate(calendar.toBs(from)), to: isoDate(calendar.toBs(to)) };
}

/** Takes a file whole or not at all: a calendar with one day missing would be trusted all the same. */
export function readOfficeFile(
  text: string,
  { calendar, holidays }: Almanac,
): StoredOffice | OfficeFileProblem {
  if (text.length > MAX_OFFICE_FILE_BYTES) return { problem: 'too-large' };
  let json: unknown;
  try {
    // Trimming also takes off the byte order mark that Notepad adds.
    json = JSON.parse(text.trim());
  } catch {
    return { problem: text.includes(KIND) ? 'damaged' : 'not-an-office' };
  }
  const mark = markSchema.safeParse(json);
  if (!mark.success) return { problem: 'not-an-office' };
  if (mark.data.version > VERSION) return { problem: 'newer' };
  const file = fileSchema.safeParse(json);
  if (!file.success) return { problem: 'bad-field', text: z.core.toDotPath(placeOf(file.error.issues[0]!)) };

  const { groups, days } = file.data;
  const weeklyOff =
    file.data.weeklyOff && [...new Set(file.data.weeklyOff)].map((day) => WEEKDAYS.indexOf(day));
  const unknown = groups.find((id) => !holidays.scopes().some((scope) => scope.id === id));
  const region = regionOf(groups) ?? DEFAULT_REGION;
  if (days.length > OFFICE_LIMITS.entries) return { problem: 'too-many' };
  if (weeklyOff?.length === WEEKDAYS.length) return { problem: 'no-working-day' };
  if (unknown !== undefined)
    return { problem: 'unknown-group', text: unknown.slice(0, OFFICE_LIMITS.nameLength) };
  if (groups.some((id) => (regionOf([id]) ?? region) !== region)) return { problem: 'two-regions' };

  const entries: OfficeEntry[] = [];
  for (const written of days) {
    const entry = readEntry(written, calendar);
    if ('problem' in entry) return entry;
    entries.push(entry);
  }
  return {
    name: file.data.name,
    weeklyOff,
    scopes: [...new Set([region, ...groups])],
    entries: withEntries([], entries),
  };
}
