import sample from '@/test/fixtures/stored/palm-reading-v1.json';
import { dot, minus } from '../geometry';
import { cropAround, frameOf } from './crop';
import { findPalm } from './find-hand';

// The real models take any flat drawing for a palm, so backs are tested on models whose answers are set.

/** A left palm's landmarks as they lie in their own crop, which are also those of a right hand's back. */
function steadyLandmarks() {
  const points = sample.landmarks.map(({ x, y }) => ({ x: x * 768, y: y * 1024 }));
  const { origin, right, down } = frameOf(cropAround(points), 224);
  const along = (point, axis) => dot(minus(point, origin), axis) / dot(axis, axis);
  return points.flatMap((point) => [along(point, right), along(point, down), 0]);
}

function find(roughSaysRight, fullSaysRight) {
  const landmarker = (rightChance) => async () => [steadyLandmarks(), [0.99], [rightChance]];
  const models = {
    detector: async () => [[], []],
    roughLandmarks: landmarker(roughSaysRight),
    landmarks: landmarker(fullSaysRight),
  };
  return findPalm(models, { width: 64, height: 64, rgb: new Uint8Array(64 * 64 * 3) });
}

test('a left hand with the outline of a left palm is a palm', async () => {
  expect(await find(0.05, 0.05)).toMatchObject({ hand: 'left' });
});

test('a right hand with that outline is showing its back', async () => {
  expect(await find(0.95, 0.95)).toBe('back-of-hand');
});

test('when the models disagree, the surer one decides', async () => {
  expect(await find(0.98, 0.25)).toBe('back-of-hand');
  expect(await find(0.6, 0.05)).toMatchObject({ hand: 'left' });
});
