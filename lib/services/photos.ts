export type PhotoSource = 'camera' | 'gallery';

/** A temporary, upright JPEG that holds pixels and no metadata. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
  /** What to append to a FormData to upload it. */
  formPart: Blob;
}

export type PickedPhoto =
  { kind: 'picked'; photo: Photo } | { kind: 'camera-denied' } | { kind: 'cancelled' };

export interface Photos {
  /** Shrinks the user's photo to at most `longestEdge` pixels. Rejects if it cannot be opened as a picture. */
  pick(source: PhotoSource, longestEdge: number): Promise<PickedPhoto>;
  /** Removes every temporary photo, including any left by a run that was killed. */
  discardAll(): Promise<void>;
}
