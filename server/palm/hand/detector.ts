import { distance, place } from '../geometry';
import { resample, type Picture } from '../picture';
import { frameOf, uprightAngle, type Crop } from './crop';
import type { Model } from './litert';

const SIZE = 192;
/** A box's centre and size, then seven key points. */
const ROW = 18;
const [CENTRE, WIDTH, WRIST, MIDDLE_KNUCKLE] = [0, 2, 4, 8];
const MIN_LOGIT = Math.log(0.3 / 0.7);
const MOST_HANDS = 2;

function anchorGrid(cells: number, perCell: number) {
  return Array.from({ length: cells * cells * perCell }, (_, index) => {
    const cell = Math.floor(index / perCell);
    return {
      x: (((cell % cells) + 0.5) * SIZE) / cells,
      y: ((Math.floor(cell / cells) + 0.5) * SIZE) / cells,
    };
  });
}

/** The point of the input from which each row of the output is measured. */
const ANCHORS = [...anchorGrid(24, 2), ...anchorGrid(12, 6)];

/** Crops that may hold a hand within `view`, the likeliest first. */
export async function detectHands(model: Model, picture: Picture, gain: number, view: Crop): Promise<Crop[]> {
  const frame = frameOf(view, SIZE);
  const [rows, logits] = (await model(resample(picture, frame, { size: SIZE, gain, outside: 'black' }))) as [
    Float32Array,
    Float32Array,
  ];
  const likely = [...logits.keys()].filter((row) => logits[row]! > MIN_LOGIT);

  const palms: Crop[] = [];
  for (const row of likely.sort((a, b) => logits[b]! - logits[a]!)) {
    const anchor = ANCHORS[row]!;
    const pointAt = (column: number) =>
      place(frame, { x: anchor.x + rows[row * ROW + column]!, y: anchor.y + rows[row * ROW + column + 1]! });
    const centre = pointAt(CENTRE);
    const side = (rows[row * ROW + WIDTH]! * view.side) / SIZE;
    if (palms.every((palm) => distance(palm.centre, centre) > side / 2)) {
      palms.push({ centre, side, angle: uprightAngle(pointAt(WRIST), pointAt(MIDDLE_KNUCKLE)) });
    }
  }

  // The detector boxes the palm alone; move towards the fingers and widen to take them in.
  return palms.slice(0, MOST_HANDS).map((palm) => ({
    centre: place(frameOf(palm, 1), { x: 0.5, y: 0 }),
    side: 2.6 * palm.side,
    angle: palm.angle,
  }));
}
