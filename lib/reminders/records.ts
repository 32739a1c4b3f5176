import * as z from 'zod/mini';

import { reminderSchema, type Reminder } from '@/core/reminders/reminder';
import { expectedDatesSchema, type ExpectedDates } from '@/core/reminders/shifts';
import type { KeyValueStorage } from '@/lib/services/storage';

// Each reminder has a key of its own, so a save touches no other and a damaged one takes none with it.
const PREFIX = 'reminder.';
const SET_ASIDE_PREFIX = 'reminders.unreadable.';
const EXPECTED_KEY = 'reminders.expected';
const VERSION = 1;

const versioned = z.object({ version: z.literal(VERSION) });

const encode = (record: object) => JSON.stringify({ version: VERSION, ...record });

function decode<T>(schema: z.ZodMiniType<T>, text: string | null): T | undefined {
  try {
    const json: unknown = JSON.parse(text ?? 'null');
    return versioned.safeParse(json).success ? schema.safeParse(json).data : undefined;
  } catch {
    return undefined;
  }
}

function decodeReminder(key: string, text: string): Reminder | undefined {
  const reminder = decode(reminderSchema, text);
  return reminder && key === PREFIX + reminder.id ? reminder : undefined;
}

/** Unreadable records stay where they are, since a later release may be able to open them. */
export async function readReminders(storage: KeyValueStorage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const reminders: Reminder[] = [];
  const unreadableIds: string[] = [];
  for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
    if (text === null) continue;
    const reminder = decodeReminder(key, text);
    if (reminder) reminders.push(reminder);
    else unreadableIds.push(key.slice(PREFIX.length));
  }
  return { reminders, unreadableIds };
}

/** Writes all of them or none. An unreadable record in the way is first copied aside. */
export async function writeReminders(storage: KeyValueStorage, reminders: readonly Reminder[], now: number) {
  const before = await storage.multiGet(reminders.map(({ id }) => PREFIX + id));
  const replaced = before.filter((pair): pair is [string, string] => pair[1] !== null);
  for (const [key, text] of replaced) {
    if (!decodeReminder(key, text))
      await storage.setItem(`${SET_ASIDE_PREFIX}${key.slice(PREFIX.length)}.${now}`, text);
  }
  try {
    await storage.multiSet(reminders.map((reminder) => [PREFIX + reminder.id, encode(reminder)]));
  } catch (error) {
    // A browser's storage can fill up half-way through.
    const added = before.filter(([, text]) => text === null).map(([key]) => key);
    if (added.length > 0) await storage.multiRemove(added);
    if (replaced.length > 0) await storage.multiSet(replaced);
    throw error;
  }
}

export const removeReminder = (storage: KeyValueStorage, id: string) => storage.removeItem(PREFIX + id);

export async function readExpectedDates(storage: KeyValueStorage) {
  return decode(expectedDatesSchema, await storage.getItem(EXPECTED_KEY));
}

export function writeExpectedDates(storage: KeyValueStorage, expected: ExpectedDates) {
  return storage.setItem(EXPECTED_KEY, encode(expected));
}
