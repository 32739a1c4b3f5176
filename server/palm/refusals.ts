import { HttpError } from '../http/errors';
import { MAX_BYTES, MAX_PIXELS, MIN_EDGE } from './limits';

const REFUSALS = {
  'not-multipart': [415, 'Send multipart/form-data with the fields photo and hand.'],
  'bad-form': [400, 'The form could not be read. Send one file, photo, and one field, hand.'],
  'no-photo': [400, 'photo must be a file that is not empty.'],
  'bad-hand': [400, 'hand must be left or right.'],
  'not-an-image': [415, 'photo must be an undamaged JPEG, PNG or WebP image.'],
  'too-many-bytes': [413, `photo must be at most ${MAX_BYTES / 1e6} MB.`],
  'too-many-pixels': [
    413,
    `photo must have at most ${MAX_PIXELS.baselineJpeg / 1e6} million pixels as a baseline JPEG, or ${MAX_PIXELS.other / 1e6} million otherwise.`,
  ],
  'too-few-pixels': [422, `photo must be at least ${MIN_EDGE} pixels on each side, and not a thin strip.`],
  busy: [503, 'Too many palms are being read. Try again in a moment.'],
} as const;

export function refusal(code: keyof typeof REFUSALS): HttpError {
  const [status, message] = REFUSALS[code];
  return new HttpError(status, code, message);
}
