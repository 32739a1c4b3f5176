import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageContext } from './context';
import { isBackedUp, type RecordFormat } from './format';
import { differences, holdsUserData, readRecord } from './record-text';
import { writeAll } from './writes';

/**
 * New values for some fields. To change a list or a map, give a pure function: it is run again on what is
 * stored at the moment of saving, so that what another browser tab has added stays.
 */
export type Change<T> = Partial<T> | ((current: T) => Partial<T>);

export interface StoredRecord<T> {
  readonly store: StoreApi<T>;
  readonly defaults: T;
  /** Settles after the first attempt to read it. Until then the store holds the defaults. */
  readonly loaded: Promise<unknown>;
  /** Reads storage again, and resolves to whether it could. */
  load(): Promise<boolean>;
  /** Shows the change at once and resolves to whether it was saved. If not, it goes with the next one. */
  update(change: Change<T>): Promise<boolean>;
}

function combine<T>(changes: readonly Change<T>[], values: T): Partial<T> {
  return changes.reduce<Partial<T>>(
    (made, change) => ({
      ...made,
      ...(typeof change === 'function' ? change({ ...values, ...made }) : change),
    }),
    {},
  );
}

export function openRecord<T extends object>(
  { services, inTurn, onUnsaved, onUserData }: StorageContext,
  format: RecordFormat<T>,
): StoredRecord<T> {
  const defaults = typeof format.defaults === 'function' ? format.defaults(services) : format.defaults;
  const store = createStore<T>(() => defaults);
  const unsaved: Change<T>[] = [];

  const read = async () => readRecord(format, defaults, await services.storage.getItem(format.key));

  function show(stored: T) {
    const changed = differences(store.getState(), { ...stored, ...combine(unsaved, stored) });
    if (Object.keys(changed).length > 0) store.setState(changed);
    if (holdsUserData(format, defaults, stored)) onUserData();
    return true;
  }

  async function save() {
    const saving = [...unsaved];
    if (saving.length === 0) return true;
    const { values, writesFor } = await read();
    const change = combine(saving, values);
    await writeAll(services.storage, writesFor(change));
    unsaved.splice(0, saving.length);
    return show({ ...values, ...change });
  }

  // Storage that cannot be read must not keep the calendar shut.
  const load = () => inTurn(async () => show((await read()).values)).catch(() => false);

  return {
    store,
    defaults,
    loaded: load(),
    load,
    update(change) {
      unsaved.push(change);
      store.setState(change);
      return inTurn(save).catch(() => {
        // The user is not troubled about the app's own notes.
        if (isBackedUp(format.backup)) onUnsaved();
        return false;
      });
    },
  };
}

/** For a `Change` to a list: the list with `items` at its end, or without them. */
export function withListed<T>(list: readonly T[], items: readonly T[], listed: boolean): T[] {
  const others = list.filter((item) => !items.includes(item));
  return listed ? [...others, ...items] : others;
}
