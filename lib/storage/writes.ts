import type { KeyValueStorage } from '@/lib/services/storage';

export type Write = [key: string, text: string];

/** Makes all of the writes or none. */
export async function writeAll(storage: KeyValueStorage, writes: Write[]): Promise<void> {
  const [first, second] = writes;
  if (!first) return;
  if (!second) return storage.setItem(...first);

  const before = await storage.multiGet(writes.map(([key]) => key));
  try {
    await storage.multiSet(writes);
  } catch (error) {
    // A browser's storage can fill up half-way through.
    const added = before.filter(([, text]) => text === null).map(([key]) => key);
    const replaced = before.filter((pair): pair is Write => pair[1] !== null);
    if (added.length > 0) await storage.multiRemove(added);
    if (replaced.length > 0) await storage.multiSet(replaced);
    throw error;
  }
}

export type Queue = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs each piece of work once the one before it has succeeded or failed. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const done = last.then(work);
    last = done.catch(() => undefined);
    return done;
  };
}
