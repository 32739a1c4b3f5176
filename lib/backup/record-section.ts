import type * as z from 'zod/mini';
import type { DeclaredRecord } from '@/lib/storage/define';
import { isBackedUp } from '@/lib/storage/format';
import {
  checkFields,
  differences,
  holdsUserData,
  isSameJson,
  readRecord,
  userFields,
} from '@/lib/storage/record-text';
import { migrate, type Fields } from '@/lib/storage/versions';
import { BackupError } from './problem';
import { openSection, type BackupSection } from './section';

/** Adds to the device's list or map what only the backup's has. Any other value stays the device's. */
function join(schema: z.core.$ZodType, own: unknown, restored: unknown): unknown {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  if (def.type === 'array') {
    const present = new Set((own as unknown[]).map((item) => JSON.stringify(item)));
    return (own as unknown[]).concat(
      (restored as unknown[]).filter((item) => !present.has(JSON.stringify(item))),
    );
  }
  if (def.type !== 'record') return own;
  const joined = new Map(Object.entries(own as Fields));
  for (const [key, value] of Object.entries(restored as Fields))
    joined.set(key, joined.has(key) ? join(def.valueType, joined.get(key), value) : value);
  return Object.fromEntries(joined);
}

/** A restore fills in the fields that are still at their defaults, and joins lists and maps. */
export function recordSection<T extends object>(recordOf: DeclaredRecord<T>): BackupSection {
  const { format } = recordOf;
  const { key, schema, backup } = format;
  if (!isBackedUp(backup)) throw new Error(`"${key}" is declared as left out of the backup.`);
  const { name: section, takenWhole = [] } = backup;

  function check(content: unknown): Partial<T> {
    const { version, fields: written } = openSection(format, section, content);
    const fields = migrate(format, version, written);
    if (!fields) throw new BackupError({ kind: 'cut-short' });
    // A later release may add a field without raising the version.
    if (version === format.version && Object.keys(fields).some((name) => !(name in schema.shape)))
      throw new BackupError({ kind: 'newer' });
    const { valid, invalid } = checkFields(format, fields);
    if (invalid[0]) throw new BackupError({ kind: 'bad-field', section, field: invalid[0] });
    return userFields(format, valid);
  }

  function merge(defaults: T, own: T, restored: Partial<T>): Partial<T> {
    const merged = (Object.keys(restored) as (keyof T & string)[]).map((name) => {
      const group = takenWhole.find((names) => names.includes(name));
      const isUntouched = (group ?? [name]).every((each) => isSameJson(own[each], defaults[each]));
      if (isUntouched) return [name, restored[name]];
      return [name, group ? own[name] : join(schema.shape[name]!, own[name], restored[name])];
    });
    return differences(own, Object.fromEntries(merged));
  }

  return {
    key,

    async collect(runtime) {
      const { load, store, defaults } = recordOf(runtime);
      if (!(await load())) throw new BackupError({ kind: 'storage' });
      if (!holdsUserData(format, defaults, store.getState())) return {};
      return { content: { version: format.version, ...userFields(format, store.getState()) } };
    },

    async plan(runtime, content) {
      const restored = check(content);
      const { defaults } = recordOf(runtime);
      const { values, writesFor } = readRecord(format, defaults, await runtime.services.storage.getItem(key));
      const change = merge(defaults, values, restored);
      return { key, name: section, writes: Object.keys(change).length > 0 ? writesFor(change) : [] };
    },
  };
}
