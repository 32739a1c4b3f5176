import type { Instant } from '@/core/dates/types';
import {
  isFields,
  isVersion,
  migrate,
  parseFields,
  type Fields,
  type Versioned,
} from '@/lib/storage/versions';
import { BackupError } from './problem';

export const MAX_BACKUP_BYTES = 50_000_000;

/** Version 1 held only reminders. Its mark stays, so that an older app knows the file and asks to be updated. */
const KIND = 'ghadipala-reminders';

const FILE: Versioned = {
  version: 2,
  migrations: {
    2: ({ reminders }) => ({ records: reminders && { reminder: { version: 1, items: reminders } } }),
  },
};

/** `records` holds each record's or collection's section under its key. */
export function writeBackupFile(records: Fields, now: Instant): string {
  const savedAt = new Date(now).toISOString();
  return `${JSON.stringify({ kind: KIND, version: FILE.version, savedAt, records }, null, 1)}\n`;
}

/** The file's sections by key, still unchecked. */
export function readBackupFile(text: string): Fields {
  if (text.length > MAX_BACKUP_BYTES) throw new BackupError({ kind: 'too-large' });
  // Trimming also takes off the byte order mark that Notepad adds.
  const file = parseFields(text.trim());
  if (!file) throw new BackupError({ kind: text.includes(KIND) ? 'cut-short' : 'not-a-backup' });
  if (file.kind !== KIND || !isVersion(file.version)) throw new BackupError({ kind: 'not-a-backup' });
  if (file.version > FILE.version) throw new BackupError({ kind: 'newer' });
  const records = migrate(FILE, file.version, file)?.records;
  if (!isFields(records)) throw new BackupError({ kind: 'not-a-backup' });
  return records;
}
