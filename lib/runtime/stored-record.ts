import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/lib/services/storage';

export interface RecordFormat<T> {
  key: string;
  version: number;
  defaults: T;
  /** A test for each field. A stored value that fails it gives way to the default, alone. */
  accepts: { [K in keyof T]-?: (value: unknown) => boolean };
}

export interface StoredRecord<T> {
  readonly store: StoreApi<T>;
  /** Settles once what was stored has been read. Until then the store holds the defaults. */
  readonly loaded: Promise<void>;
  /** Shows the change at once and resolves to whether it was saved. */
  update(change: Partial<T>): Promise<boolean>;
}

type Fields = Record<string, unknown>;

function parseFields(text: string): Fields | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return value && typeof value === 'object' && !Array.isArray(value) ? (value as Fields) : undefined;
  } catch {
    return undefined;
  }
}

/**
 * A small record of preferences, kept as `{ version, ...fields }` under one key. A save changes only
 * the fields that the user changed, so those of another release, or another browser tab, survive it.
 */
export function openStoredRecord<T extends object>(
  storage: KeyValueStorage,
  { key, version, defaults, accepts }: RecordFormat<T>,
  onUnsaved: () => void,
): StoredRecord<T> {
  const store = createStore<T>(() => defaults);
  let unsaved: Partial<T> = {};

  async function load() {
    const fields = parseFields((await storage.getItem(key)) ?? '{}') ?? {};
    const names = Object.keys(accepts) as (keyof T & string)[];
    const usable = names.filter((name) => name in fields && accepts[name](fields[name]));
    store.setState({ ...Object.fromEntries(usable.map((name) => [name, fields[name]])), ...unsaved });
  }

  async function save() {
    const saving = unsaved;
    try {
      const text = (await storage.getItem(key)) ?? '{}';
      const fields = parseFields(text);
      if (!fields) await storage.setItem(`${key}.unreadable`, text);
      await storage.setItem(key, JSON.stringify({ version, ...defaults, ...fields, ...saving }));
      if (unsaved === saving) unsaved = {};
      return true;
    } catch {
      onUnsaved();
      return false;
    }
  }

  // Storage that cannot be read must not keep the calendar shut.
  const loaded = load().catch(() => undefined);
  let queue: Promise<unknown> = loaded;
  return {
    store,
    loaded,
    update(change) {
      unsaved = { ...unsaved, ...change };
      store.setState(change);
      const saved = queue.then(save);
      queue = saved;
      return saved;
    },
  };
}

export const isOneOf = (values: readonly unknown[]) => (value: unknown) => values.includes(value);
export const isString = (value: unknown) => typeof value === 'string';
export const isBoolean = (value: unknown) => typeof value === 'boolean';
