export const MAX_BYTES = 8_000_000;
export const MAX_PIXELS = 16_000_000;
export const MIN_EDGE = 32;

export type PhotoProblem = 'not-an-image' | 'too-many-pixels' | 'too-few-pixels';
