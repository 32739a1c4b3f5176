import fc from 'fast-check';
import sample from '@/test/fixtures/stored/palm-reading-v1.json';
import { LABEL, placeLabels } from './labels';

const STAGE = { width: 288, height: 300 };

test('labels stay on the stage and off each other, however the hand is turned', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 280, max: 700 }), (degrees, size) => {
      const [cos, sin] = [Math.cos, Math.sin].map((of) => size * of((degrees * Math.PI) / 180));
      const turn = ({ x, y }) => ({
        x: 144 + (x - 0.55) * cos - (y - 0.63) * sin,
        y: 150 + (x - 0.55) * sin + (y - 0.63) * cos,
      });
      const labels = placeLabels(
        sample.lines.map(({ points }) => points.map(turn)).filter((line) => line.length),
        STAGE,
      );
      labels.forEach(({ x, y }, index) => {
        expect(Math.min(x, STAGE.width - x)).toBeGreaterThan(LABEL.width / 2);
        expect(Math.min(y, STAGE.height - y)).toBeGreaterThan(LABEL.height / 2);
        const covers = (other) => Math.abs(other.x - x) < LABEL.width && Math.abs(other.y - y) < LABEL.height;
        expect(labels.slice(0, index).filter(covers)).toEqual([]);
      });
    }),
    { seed: 22 },
  );
});
