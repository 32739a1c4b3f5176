import palm from '../fixtures/stored/palm-reading-with-portrait-v1.json';
import people from '../fixtures/stored/people-v1.json';
import reminders from '../fixtures/stored/reminders-v2.json';
import { emptyDisk } from './native/device';

export const PALM_ID = palm.id;
export const PERSON_ID = Object.values(people)[0]?.id ?? '';

/** A phone with a family, reminders and a palm reading on it, so that their screens have something to show. */
export function usedDisk() {
  const disk = emptyDisk();
  for (const [key, record] of Object.entries({ ...people, ...reminders, [`palm.${PALM_ID}`]: palm }))
    disk.storage.set(key, JSON.stringify(record));
  return disk;
}
