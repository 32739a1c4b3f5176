import fc from 'fast-check';
import { meansOver, planesOf, softView } from './planes';

const picture = (width, height, colourAt) => ({
  width,
  height,
  rgb: Uint8Array.from({ length: 3 * width * height }, (_, at) => {
    const pixel = Math.floor(at / 3);
    return colourAt(pixel % width, Math.floor(pixel / width))[at % 3];
  }),
});
const frame = (x, y, step) => ({ origin: { x, y }, right: { x: step, y: 0 }, down: { x: 0, y: step } });
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('a crease one pixel wide keeps its darkness wherever the samples fall', () => {
  const { light } = planesOf(picture(80, 80, (x) => Array(3).fill(x === 15 ? 100 : 200)));
  fc.assert(
    fc.property(between(0, 10), between(2, 8), (left, step) => {
      const row = meansOver(light, frame(left, 3, step), 8, 1).subarray(0, 8);
      expect(step * row.reduce((total, level) => total + 200 - level, 0)).toBeCloseTo(100, 2);
    }),
    { seed: 7 },
  );
});

test('a soft view keeps a colour, also beyond the edge of the photo', () => {
  const planes = planesOf(picture(40, 32, () => [220, 164, 132]));
  fc.assert(
    fc.property(between(-100, 100), between(-100, 100), between(0.1, 30), (x, y, step) => {
      const errors = softView(planes, frame(x, y, step), 4, 1 / 255).map((value, at) =>
        Math.abs(255 * value - [220, 164, 132][at % 3]),
      );
      expect(Math.max(...errors)).toBeLessThan(1);
    }),
    { seed: 7 },
  );
});
