import type { Runtime } from '@/lib/runtime/runtime';
import type { Fields } from '@/lib/storage/versions';
import { BACKUP_SECTIONS } from './contents';
import { readBackupFile, writeBackupFile } from './file';
import { BackupError } from './problem';
import type { SectionPlan } from './section';

/** The file's text, unless the user has made nothing, and how many unreadable items it had to leave out. */
export async function makeBackup(runtime: Runtime): Promise<{ text?: string; unreadable: number }> {
  const records: Fields = {};
  let unreadable = 0;
  for (const { key, collect } of BACKUP_SECTIONS) {
    const collected = await collect(runtime);
    if (collected.content) records[key] = collected.content;
    unreadable += collected.unreadable ?? 0;
  }
  if (Object.keys(records).length === 0) return { unreadable };
  return { text: writeBackupFile(records, runtime.services.clock.now()), unreadable };
}

/** What restoring a file would do. Rejects if any part of it cannot be taken. */
export async function planRestore(runtime: Runtime, text: string): Promise<SectionPlan[]> {
  const records = readBackupFile(text);
  const sections = BACKUP_SECTIONS.filter(({ key }) => key in records);
  // Taking only the known sections would let the user believe that all had come across.
  if (sections.length < Object.keys(records).length) throw new BackupError({ kind: 'newer' });
  return Promise.all(sections.map(({ key, plan }) => plan(runtime, records[key])));
}

/** Restores all of a file or none. It plans afresh, since storage may have changed since the preview. */
export function restore(runtime: Runtime, text: string): Promise<void> {
  return runtime.records.writeTogether(async () =>
    (await planRestore(runtime, text)).flatMap(({ writes }) => writes),
  );
}
