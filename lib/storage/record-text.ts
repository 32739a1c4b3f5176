import { isBackedUp, type RecordFormat } from './format';
import { isVersion, migrate, parseFields, type Fields } from './versions';
import type { Write } from './writes';

export const isSameJson = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** The fields of `next` that differ from `base`. */
export function differences<T extends object>(base: T, next: Partial<T>): Partial<T> {
  const changed = Object.entries(next).filter(([name, value]) => !isSameJson(value, base[name as keyof T]));
  return Object.fromEntries(changed) as Partial<T>;
}

/** The fields that belong in a backup. */
export function userFields<T extends object>({ backup }: RecordFormat<T>, values: Partial<T>): Partial<T> {
  if (!isBackedUp(backup)) return {};
  const kept = Object.entries(values).filter(([name]) => !backup.deviceOnly?.includes(name as keyof T));
  return Object.fromEntries(kept) as Partial<T>;
}

export const holdsUserData = <T extends object>(format: RecordFormat<T>, defaults: T, values: T) =>
  Object.keys(differences(defaults, userFields(format, values))).length > 0;

/** Checks each known field by itself, so that a damaged one takes no other with it. */
export function checkFields<T>({ schema }: RecordFormat<T>, fields: Fields) {
  const valid: Fields = {};
  const invalid: string[] = [];
  for (const [name, field] of Object.entries(schema.shape)) {
    if (!(name in fields)) continue;
    const checked = field.safeParse(fields[name]);
    if (checked.success) valid[name] = checked.data;
    else invalid.push(name);
  }
  return { valid: valid as Partial<T>, invalid };
}

/** What a record's stored text holds, and how to change it without losing what this release cannot read. */
export function readRecord<T extends object>(format: RecordFormat<T>, defaults: T, text: string | null) {
  const stored = text === null ? { version: format.version } : parseFields(text);
  const from = isVersion(stored?.version) ? stored.version : 1;
  const fields = stored && migrate(format, from, stored);
  const { valid, invalid } = checkFields(format, fields ?? {});
  return {
    values: { ...defaults, ...valid },

    writesFor(change: Partial<T>): Write[] {
      const version = Math.max(from, format.version);
      const write: Write = [format.key, JSON.stringify({ ...defaults, ...fields, ...change, version })];
      const replacesUnreadable = text !== null && (!fields || invalid.some((name) => name in change));
      return replacesUnreadable ? [[`${format.key}.unreadable`, text], write] : [write];
    },
  };
}
