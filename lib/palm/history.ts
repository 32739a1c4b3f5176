import type { PalmAnalysis } from '@/core/api/palm';
import { perRuntime, type Runtime } from '@/lib/runtime/runtime';
import type { Photo } from '@/lib/services/photos';
import { createQueue } from '@/lib/storage/writes';
import { readingsOf, type PalmReading } from './reading';

const PHOTO_PREFIX = 'palm-';

const photoName = (id: string) => `${PHOTO_PREFIX}${id}.jpg`;

/** The saved readings, kept in step with the files of their photos. */
function openHistory(runtime: Runtime) {
  const { files, clock, system } = runtime.services;
  const readings = readingsOf(runtime);
  const inTurn = createQueue();

  /** A save that was cut short leaves a photo without a record. */
  async function removeStrayPhotos() {
    const { items, unreadableIds } = readings.store.getState();
    const kept = new Set([...items.map(({ id }) => id), ...unreadableIds].map(photoName));
    for (const name of await files.list()) {
      if (name.startsWith(PHOTO_PREFIX) && !kept.has(name)) await files.remove(name);
    }
  }

  async function load() {
    if (await readings.load()) await removeStrayPhotos().catch(() => undefined);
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
      if ((await readings.save([reading])) !== 'saved') throw new Error('The reading was not stored.');
    } catch (error) {
      await files.remove(reading.photoUri);
      throw error;
    }
  }

  /** Resolves to whether all are gone. */
  async function remove(ids: readonly string[]) {
    for (const id of ids) {
      // The photo goes first: if that fails, the reading is still listed and can be deleted again.
      await files.remove(photoName(id));
      if (!(await readings.remove(id))) return false;
    }
    return true;
  }

  return {
    store: readings.store,
    load: () => inTurn(load),
    save: (analysis: PalmAnalysis, photo: Photo) => inTurn(() => save(analysis, photo)),
    remove: (ids: readonly string[]) => inTurn(() => remove(ids)).catch(() => false),
    /** Resolves once all that was asked so far has succeeded or failed. */
    settled: () => inTurn(async () => undefined),
  };
}

export type History = ReturnType<typeof openHistory>;

export const historyOf = perRuntime(openHistory);
