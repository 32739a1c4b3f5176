import { useCallback, useState, type Dispatch, type SetStateAction } from 'react';
import { createStore, useStore } from 'zustand';
import { perRuntime, useRuntime } from './runtime';

const keptOf = perRuntime(() => createStore<Record<string, unknown>>(() => ({})));

type State<T> = [T, Dispatch<SetStateAction<T>>];

/**
 * `useState` for what the user chose or typed. A visit to another tab closes a tool's screen, so the value
 * is kept under `name` while the app runs. It is never stored. Until it is set, each visit starts from
 * `initial`, so a default such as today does not go stale.
 */
export function useKeptState<T>(name: string, initial: T | (() => T)): State<T>;
export function useKeptState<T>(name: string): State<T | undefined>;
export function useKeptState(name: string, initial?: unknown): State<unknown> {
  const store = keptOf(useRuntime());
  const [first] = useState(initial);
  const read = useCallback(
    (kept: Record<string, unknown>) => (name in kept ? kept[name] : first),
    [first, name],
  );
  const set = useCallback(
    (next: unknown) =>
      store.setState((kept) => ({ [name]: next instanceof Function ? next(read(kept)) : next })),
    [name, read, store],
  );
  return [useStore(store, read), set];
}
