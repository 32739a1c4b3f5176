import type { Instant } from '@/core/dates/types';
import type { KeyValueStorage } from '@/lib/services/storage';

const VERSION = 1;

/** The last good answer to a call. */
export interface Copy<T> {
  readonly value: T;
  readonly fetchedAt: Instant;
}

const keyOf = (slot: string) => `cache.${slot}`;

/** Null when there is no copy, or it is damaged or cannot be read. It is left for a download to replace. */
export async function readCopy<T>(
  storage: KeyValueStorage,
  slot: string,
  accepts: (value: unknown) => boolean,
): Promise<Copy<T> | null> {
  try {
    const text = (await storage.getItem(keyOf(slot))) ?? '{}';
    const { version, value, fetchedAt } = JSON.parse(text) as Copy<T> & { version: unknown };
    const dated = typeof fetchedAt === 'number' && new Date(fetchedAt).getTime() >= 0;
    return version === VERSION && dated && accepts(value) ? { value, fetchedAt } : null;
  } catch {
    return null;
  }
}

/** Full storage costs only the copy for next time, so it does not fail the download. */
export function writeCopy<T>(storage: KeyValueStorage, slot: string, copy: Copy<T>): Promise<void> {
  return storage.setItem(keyOf(slot), JSON.stringify({ version: VERSION, ...copy })).catch(() => undefined);
}
