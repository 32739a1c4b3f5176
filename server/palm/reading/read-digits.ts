import type { Bilingual } from '@/core/text/language';
import { degreesBetween, minus, pathLength } from '../geometry';
import { DIGITS, FINGERS, jointsOf, palmLength, type Digit, type Landmarks } from '../hand/joints';
import { FINGER_LENGTH, INDEX_TO_RING, LITTLE_TO_RING, THUMB_LENGTH, THUMB_OPENING } from './hand-traits';
import { compose } from './traits';

const FINGERS_CUT: Bilingual = {
  en: 'Fingers that reach outside this photo were not measured.',
  ne: 'फोटोबाहिर परेका औंलाहरू नापिएनन्।',
};
const THUMB_CUT: Bilingual = {
  en: 'The thumb reaches outside this photo, so it was not measured.',
  ne: 'बुढी औंला फोटोबाहिर परेकाले नापिएन।',
};

/** The model guesses at joints that are off the photo; such a digit is not measured. */
const isWhole = (digit: Digit, inFrame: readonly boolean[]) =>
  DIGITS[digit].slice(1).every((joint) => inFrame[joint]);

export function readFingers(landmarks: Landmarks, inFrame: readonly boolean[]): Bilingual {
  const whole = (...digits: Digit[]) => digits.every((digit) => isWhole(digit, inFrame));
  const length = (digit: Digit) => pathLength(jointsOf(landmarks, digit));
  const { en, ne } = compose([
    whole('middle') && [FINGER_LENGTH, (100 * length('middle')) / palmLength(landmarks)],
    whole('index', 'ring') && [INDEX_TO_RING, (100 * length('index')) / length('ring')],
    whole('little', 'ring') && [LITTLE_TO_RING, (100 * length('little')) / length('ring')],
  ]);
  if (whole(...FINGERS)) return { en, ne };
  return { en: `${en}\n${FINGERS_CUT.en}`.trim(), ne: `${ne}\n${FINGERS_CUT.ne}`.trim() };
}

export function readThumb(landmarks: Landmarks, inFrame: readonly boolean[]): Bilingual {
  if (!isWhole('thumb', inFrame)) return THUMB_CUT;
  const [, base, joint, tip] = jointsOf(landmarks, 'thumb');
  const [knuckle, , , fingertip] = jointsOf(landmarks, 'index');
  return compose([
    [THUMB_LENGTH, (100 * pathLength([base, joint, tip])) / palmLength(landmarks)],
    isWhole('index', inFrame) && [THUMB_OPENING, degreesBetween(minus(tip, base), minus(fingertip, knuckle))],
  ]);
}
