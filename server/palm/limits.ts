// The app sends about 200 kB and one million pixels. These leave room for a phone's full-size photo
// from another client, and bound the memory that a photo can take.

export const MAX_BYTES = 5_000_000;
/** A baseline JPEG, as cameras write, is shrunk as it is decoded. The rest may be unpacked whole. */
export const MAX_PIXELS = { baselineJpeg: 25_000_000, other: 3_200_000 };
export const MIN_EDGE = 32;

export type PhotoProblem = 'not-an-image' | 'too-many-pixels' | 'too-few-pixels';
