import { createContext, use } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { Almanac } from '@/core/almanac/pack/types';
import type { DayNumber, Instant } from '@/core/dates/types';
import type { Services } from '@/lib/services/services';
import type { StoredRecord } from '@/lib/storage/record';
import type { Records } from '@/lib/storage/records';
import type { Settings } from './settings';

export interface Present {
  readonly now: Instant;
  /** The zone in use, which the runtime is known to accept. */
  readonly zone: string;
  /** The civil date in that zone. */
  readonly today: DayNumber;
}

export interface Toast {
  message: string;
  tone?: 'error';
  action?: { label: string; onPress(): void };
}

/** All the state of a running app. "Delete all local data" replaces it with a new one. */
export interface Runtime {
  readonly services: Services;
  readonly records: Records;
  readonly settings: StoredRecord<Settings>;
  readonly pack: StoreApi<{ almanac: Almanac }>;
  readonly present: StoreApi<Present>;
  readonly toasts: StoreApi<{ toast?: Toast }>;
  /** Deletes everything that the app has stored or scheduled, then starts afresh. */
  eraseAll(): Promise<void>;
}

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('This screen is outside the app shell.');
  return runtime;
}

export const useServices = () => useRuntime().services;

/** Something that a feature keeps one of for the life of the runtime, made on first use. */
export function perRuntime<T>(create: (runtime: Runtime) => T): (runtime: Runtime) => T {
  const made = new WeakMap<Runtime, T>();
  return (runtime) => {
    if (!made.has(runtime)) made.set(runtime, create(runtime));
    return made.get(runtime) as T;
  };
}

const showToastOf = perRuntime((runtime) => (toast: Toast) => runtime.toasts.setState({ toast }));

export const useToast = () => showToastOf(useRuntime());
