/** `recovered` is the photo that `recover` found. */
export type PhotoSource = 'camera' | 'gallery' | 'recovered';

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
  /** Android may kill the app behind the camera. At the next start this looks for the photo that was taken. */
  recover(): Promise<void>;
  /** That photo waits, safe from `discardAll`, until one is picked or `forgetRecovered` is called. */
  hasRecovered(): boolean;
  forgetRecovered(): void;
  /** Removes every temporary photo, including any left by a run that was killed. */
  discardAll(): Promise<void>;
}
