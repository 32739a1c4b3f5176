import type { Photos } from '@/lib/services/photos';

/** Only the palm reader needs the picker and the manipulator, so they stay out of start-up. */
const load = () => import('./photo-picker');

export function createPhotos(): Photos {
  return {
    pick: async (source, longestEdge) => (await load()).pickPhoto(source, longestEdge),
    discardAll: async () => (await load()).discardPhotos(),
  };
}
