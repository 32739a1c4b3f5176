import { createStore } from 'zustand/vanilla';
import type { PalmAnalysis } from '@/core/api/palm';
import { perRuntime } from '@/lib/runtime/runtime';
import type { Photo } from '@/lib/services/photos';
import type { Services } from '@/lib/services/services';
import { parseReading, writeReading, type PalmReading } from './reading';

/** Each reading has a key of its own, so that damage to one costs no other. */
const KEY_PREFIX = 'palm.';
const PHOTO_PREFIX = 'palm-';

const photoName = (id: string) => `${PHOTO_PREFIX}${id}.jpg`;

interface HistoryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  readings: PalmReading[];
  /** The ids of records that could not be opened. They are kept until the user deletes them. */
  unreadable: string[];
}

export function openHistory({ storage, files, clock, system }: Services) {
  const store = createStore<HistoryState>(() => ({ status: 'loading', readings: [], unreadable: [] }));

  let queue: Promise<void> = Promise.resolve();
  function inTurn(work: () => Promise<void>): Promise<void> {
    const done = queue.then(work);
    queue = done.catch(() => undefined);
    return done;
  }

  /** A save that was cut short leaves a photo without a record. */
  async function removeStrayPhotos(ids: string[]) {
    const kept = new Set(ids.map(photoName));
    for (const name of await files.list()) {
      if (name.startsWith(PHOTO_PREFIX) && !kept.has(name)) await files.remove(name);
    }
  }

  async function load() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const records = (await storage.multiGet(keys)).map(([key, text]) => ({
      id: key.slice(KEY_PREFIX.length),
      reading: parseReading(text ?? ''),
    }));
    store.setState({
      status: 'ready',
      readings: records
        .flatMap(({ reading }) => reading ?? [])
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
      unreadable: records.filter(({ reading }) => !reading).map(({ id }) => id),
    });
    await removeStrayPhotos(records.map(({ id }) => id)).catch(() => undefined);
  }

  async function save(analysis: PalmAnalysis, { uri, width, height }: Photo) {
    const id = system.newId();
    const reading: PalmReading = {
      id,
      createdAt: new Date(clock.now()).toISOString(),
      photoUri: photoName(id),
      photoSize: { width, height },
      ...analysis,
    };
    try {
      await files.copyIn(reading.photoUri, uri);
      await storage.setItem(KEY_PREFIX + id, writeReading(reading));
    } catch (error) {
      await files.remove(reading.photoUri);
      throw error;
    }
    store.setState(({ readings }) => ({ readings: [reading, ...readings] }));
  }

  async function remove(ids: readonly string[]) {
    for (const id of ids) {
      // The photo goes first: if that fails, the reading is still listed and can be deleted again.
      await files.remove(photoName(id));
      await storage.removeItem(KEY_PREFIX + id);
      store.setState(({ readings, unreadable }) => ({
        readings: readings.filter((reading) => reading.id !== id),
        unreadable: unreadable.filter((other) => other !== id),
      }));
    }
  }

  return {
    store,
    load: () => inTurn(load).catch(() => store.setState({ status: 'failed' })),
    save: (analysis: PalmAnalysis, photo: Photo) => inTurn(() => save(analysis, photo)),
    remove: (ids: readonly string[]) => inTurn(() => remove(ids)),
    /** Resolves once all that was asked so far has succeeded or failed. */
    settled: () => queue,
  };
}

export type History = ReturnType<typeof openHistory>;

export const historyOf = perRuntime(({ services }) => openHistory(services));
