import type { Bilingual } from '@/core/text/language';
import type { Runtime } from '@/lib/runtime/runtime';
import { isFields, isVersion, type Fields, type Versioned } from '@/lib/storage/versions';
import type { Write } from '@/lib/storage/writes';
import { BackupError } from './problem';

/** What restoring one section would do. */
export interface SectionPlan {
  readonly key: string;
  readonly name: Bilingual;
  readonly writes: readonly Write[];
  /** A collection's items: new, edited later in the backup, and already here. */
  readonly counts?: { added: number; updated: number; kept: number };
  /** Of the items that would be taken. */
  readonly titles?: readonly string[];
}

export const addsAnything = ({ writes }: SectionPlan) => writes.length > 0;

/** One record's or collection's part in the backup. Both calls reject if storage cannot be read. */
export interface BackupSection {
  readonly key: string;
  /** There is no `content` while the user has made nothing. `unreadable` counts items left behind. */
  collect(runtime: Runtime): Promise<{ content?: Fields; unreadable?: number }>;
  /** Changes nothing. Rejects with a `BackupError` unless all of `content` can be taken. */
  plan(runtime: Runtime, content: unknown): Promise<SectionPlan>;
}

/** Parts a section into its version and the rest. */
export function openSection(format: Versioned, section: Bilingual, content: unknown) {
  const { version, ...fields } = isFields(content) ? content : ({} as Fields);
  if (!isVersion(version)) throw new BackupError({ kind: 'bad-field', section, field: 'version' });
  if (version > format.version) throw new BackupError({ kind: 'newer' });
  return { version, fields };
}
