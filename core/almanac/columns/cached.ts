/** Enough for the ten years over which reminders are planned, with their neighbours. */
const KEPT = 16;

/**
 * Computes a key's value when it is first asked for. All but the newest few are let go once the work in
 * hand has ended, so a pass over every year decodes each once, and browsing holds no more as it goes on.
 */
export function cached<K, V>(compute: (key: K) => V): (key: K) => V {
  const values = new Map<K, V>();
  const dropOldest = () => [...values.keys()].slice(0, -KEPT).forEach((key) => values.delete(key));
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      values.set(key, (value = compute(key)));
      if (values.size === KEPT + 1) void Promise.resolve().then(dropOldest);
    }
    return value;
  };
}
