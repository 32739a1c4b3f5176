import { LRUCache } from 'lru-cache';

/** Enough for the ten years over which reminders are planned, with their neighbours. */
const YEARS_KEPT = 16;

type Defined = NonNullable<unknown>;

/** Computes a key's value when it is first asked for, and keeps the `max` that were used last. */
export function cached<K extends Defined, V extends Defined>(
  compute: (key: K) => V,
  max = YEARS_KEPT,
): (key: K) => V {
  const values = new LRUCache<K, V>({ max, memoMethod: (key) => compute(key) });
  return (key) => values.memo(key);
}
