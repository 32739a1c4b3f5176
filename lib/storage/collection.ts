import { createStore, type StoreApi } from 'zustand/vanilla';
import { itemKey, readItems, writesForItems } from './collection-text';
import type { StorageContext } from './context';
import { isBackedUp, type CollectionFormat, type Item } from './format';
import { writeAll } from './writes';

export interface CollectionState<T> {
  /** "failed" is storage that could not be read, which is not the same as an empty list. */
  status: 'loading' | 'ready' | 'failed';
  /** In no order. */
  items: readonly T[];
  /** Damaged items and those of a later release. They are kept until the user deletes them. */
  unreadableIds: readonly string[];
}

export type SaveOutcome = 'saved' | 'too-many' | 'failed';

/** A change shows only once it is stored. Nothing here rejects: the caller tells the user of a failure. */
export interface StoredCollection<T> {
  readonly store: StoreApi<CollectionState<T>>;
  /** Reads storage, and resolves to whether it could. A collection may be large, so it waits to be asked. */
  load(): Promise<boolean>;
  /** Adds or replaces all of them, or none. */
  save(items: readonly T[]): Promise<SaveOutcome>;
  /** Resolves to whether it is gone. */
  remove(id: string): Promise<boolean>;
}

export function openCollection<T extends Item>(
  { services, inTurn, onUserData }: StorageContext,
  format: CollectionFormat<T>,
): StoredCollection<T> {
  const store = createStore<CollectionState<T>>(() => ({ status: 'loading', items: [], unreadableIds: [] }));
  if (isBackedUp(format.backup)) store.subscribe(({ items }) => items.length > 0 && onUserData());

  function replace(ids: ReadonlySet<string>, added: readonly T[]) {
    store.setState(({ items, unreadableIds }) => ({
      items: [...items.filter(({ id }) => !ids.has(id)), ...added],
      unreadableIds: unreadableIds.filter((id) => !ids.has(id)),
    }));
  }

  async function load() {
    const read = await readItems(services, format).catch(() => undefined);
    if (read) store.setState({ status: 'ready', ...read });
    else if (store.getState().status === 'loading') store.setState({ status: 'failed' });
    return read !== undefined;
  }

  async function save(changed: readonly T[]): Promise<SaveOutcome> {
    // What could not be read back is not written.
    const items = changed.map((item) => format.schema.parse(item));
    const writes = await writesForItems(services, format, items);
    if (writes === 'too-many') return writes;
    await writeAll(services.storage, writes);
    replace(new Set(items.map(({ id }) => id)), items);
    return 'saved';
  }

  async function remove(id: string) {
    await services.storage.removeItem(itemKey(format, id));
    replace(new Set([id]), []);
    return true;
  }

  return {
    store,
    load: () => inTurn(load),
    save: (items) => inTurn(() => save(items)).catch(() => 'failed'),
    remove: (id) => inTurn(() => remove(id)).catch(() => false),
  };
}
