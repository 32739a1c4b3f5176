/** Key-value storage in memory. Set `failing` to make its reads or writes reject. */
export function createStorageStandIn() {
  const items = new Map<string, string>();
  const failing = { reads: false, writes: false };
  const checked =
    (kind: 'reads' | 'writes', work) =>
    async (...args) => {
      if (failing[kind]) throw new Error(`Storage ${kind} are failing.`);
      return work(...args);
    };
  return {
    items,
    failing,
    getItem: checked('reads', (key) => items.get(key) ?? null),
    getAllKeys: checked('reads', () => [...items.keys()]),
    multiGet: checked('reads', (keys) => keys.map((key) => [key, items.get(key) ?? null])),
    setItem: checked('writes', (key, value) => void items.set(key, value)),
    multiSet: checked('writes', (pairs) => pairs.forEach(([key, value]) => items.set(key, value))),
    removeItem: checked('writes', (key) => void items.delete(key)),
    multiRemove: checked('writes', (keys) => keys.forEach((key) => items.delete(key))),
  };
}

/** Files in memory; a copied-in file holds the URI that it came from. */
export function createFilesStandIn() {
  const { items, failing, getItem, setItem, removeItem, getAllKeys } = createStorageStandIn();
  return {
    items,
    failing,
    readText: getItem,
    writeText: setItem,
    copyIn: setItem,
    uriOf: async (name) => (items.has(name) ? `file:///documents/${name}` : null),
    remove: removeItem,
    list: getAllKeys,
  };
}
