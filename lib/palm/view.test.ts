import fc from 'fast-check';
import { viewOf } from './view';

const size = fc.record({
  width: fc.integer({ min: 32, max: 1400 }),
  height: fc.integer({ min: 32, max: 1400 }),
});
const share = fc.double({ min: 0, max: 1, noNaN: true });

test('the view has the shape of the stage and holds every point', () => {
  fc.assert(
    fc.property(size, size, fc.array(fc.tuple(share, share), { minLength: 1 }), (photo, stage, shares) => {
      const points = shares.map(([x, y]) => ({ x: x * photo.width, y: y * photo.height }));
      const view = viewOf(points, photo, stage);
      expect(view.width / view.height).toBeCloseTo(stage.width / stage.height);
      for (const { x, y } of points) {
        expect(
          Math.min(x - view.x, y - view.y, view.x + view.width - x, view.y + view.height - y),
        ).toBeGreaterThan(-1e-6);
      }
    }),
    { seed: 6 },
  );
});
