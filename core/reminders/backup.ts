import * as z from 'zod/mini';

import type { Instant } from '../dates/types';
import { MAX_REMINDERS, reminderSchema, type Reminder } from './reminder';

export const MAX_BACKUP_BYTES = 5_000_000;

const KIND = 'ghadipala-reminders';
const VERSION = 1;

export type BackupProblem =
  | { kind: 'not-a-backup' | 'cut-short' | 'newer' | 'too-large' | 'too-many' }
  /** `position` counts from 1. */
  | { kind: 'bad-reminder'; position: number; field: string };

const headSchema = z.object({
  kind: z.literal(KIND),
  version: z.int().check(z.gte(1)),
  reminders: z.optional(z.unknown()),
});

export function writeBackup(reminders: readonly Reminder[], now: Instant): string {
  const savedAt = new Date(now).toISOString();
  return `${JSON.stringify({ kind: KIND, version: VERSION, savedAt, reminders }, null, 1)}\n`;
}

/** All of a backup's reminders, or the reason that none can be taken. */
export function readBackup(text: string): Reminder[] | BackupProblem {
  if (text.length > MAX_BACKUP_BYTES) return { kind: 'too-large' };
  let json: unknown;
  try {
    // Trimming also takes off the byte order mark that Notepad adds.
    json = JSON.parse(text.trim());
  } catch {
    return { kind: text.includes(KIND) ? 'cut-short' : 'not-a-backup' };
  }
  const { data: head } = headSchema.safeParse(json);
  if (head && head.version > VERSION) return { kind: 'newer' };
  if (!head || !Array.isArray(head.reminders)) return { kind: 'not-a-backup' };
  if (head.reminders.length > MAX_REMINDERS) return { kind: 'too-many' };

  const reminders = new Map<string, Reminder>();
  for (const record of head.reminders) {
    const position = reminders.size + 1;
    const { data, error } = reminderSchema.safeParse(record);
    if (!data || reminders.has(data.id)) {
      return { kind: 'bad-reminder', position, field: String(error?.issues[0]?.path[0] ?? 'id') };
    }
    reminders.set(data.id, data);
  }
  return [...reminders.values()];
}

export interface Merge {
  readonly added: readonly Reminder[];
  readonly updated: readonly Reminder[];
  /** Already here, the same or edited since. */
  readonly kept: readonly Reminder[];
}

/** What restoring would do. Of two reminders with one id the later edit wins, and nothing is deleted. */
export function mergeById(own: readonly Reminder[], restored: readonly Reminder[]): Merge {
  const editedAt = new Map(own.map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]));
  const merge: Record<keyof Merge, Reminder[]> = { added: [], updated: [], kept: [] };
  for (const reminder of restored) {
    const edited = editedAt.get(reminder.id);
    if (edited === undefined) merge.added.push(reminder);
    else merge[Date.parse(reminder.updatedAt) > edited ? 'updated' : 'kept'].push(reminder);
  }
  return merge;
}
