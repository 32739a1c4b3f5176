import type { Photos } from '@/lib/services/photos';

/** A camera and a gallery. Set `cameraAllowed` and `next`; `temporary` holds the URIs not yet discarded. */
export function createPhotosStandIn() {
  let taken = 0;
  const photos = {
    cameraAllowed: true,
    next: 'picked' as 'picked' | 'cancelled' | 'unreadable',
    temporary: new Set<string>(),

    /** Set it to have Android hand over a photo at the next start. */
    leftByCamera: false,
    recover: async () => undefined,
    hasRecovered: () => photos.leftByCamera,
    forgetRecovered: () => void (photos.leftByCamera = false),

    async pick(source, longestEdge) {
      photos.leftByCamera = false;
      if (source === 'camera' && !photos.cameraAllowed) return { kind: 'camera-denied' };
      if (photos.next === 'cancelled') return { kind: 'cancelled' };
      if (photos.next === 'unreadable') throw new Error('Not a picture');
      const uri = `file:///cache/photo-${++taken}.jpg`;
      photos.temporary.add(uri);
      const formPart = new Blob([uri], { type: 'image/jpeg' });
      return { kind: 'picked', photo: { uri, width: longestEdge * 0.75, height: longestEdge, formPart } };
    },

    async discardAll() {
      photos.temporary.clear();
    },
  } satisfies Photos & Record<string, unknown>;
  return photos;
}
