import sharp from 'sharp';
import type { Hand, LineName } from '@/core/api/palm';
import type { Point } from '@/server/palm/geometry';

export const WIDTH = 768;
export const HEIGHT = 1024;

/** From the drawing's wrist to its middle knuckle, in pixels. */
export const PALM_LENGTH = 370;

/** A cubic Bézier curve: four points, as x and y in turn. */
export type Curve = readonly number[];
export type Creases = Partial<Record<LineName, Curve>>;

export const CREASES: Record<LineName, Curve> = {
  heart: [578, 602, 500, 590, 410, 570, 368, 508],
  head: [280, 562, 360, 575, 440, 620, 505, 690],
  life: [280, 584, 385, 620, 420, 740, 378, 822],
  fate: [452, 820, 448, 750, 440, 680, 428, 585],
};

/** Each digit's base, tip and thickness, from the thumb to the little finger. */
const DIGITS = [
  [232, 716, 112, 560, 84],
  [314, 470, 252, 190, 72],
  [396, 452, 390, 128, 74],
  [474, 466, 516, 172, 70],
  [544, 510, 636, 290, 60],
] as const;

export interface Drawing {
  creases?: Creases;
  hand?: Hand;
  skin?: string;
  ground?: string;
  /** How dark the creases are, from 0 to 1. */
  depth?: number;
}

function digit([x1, y1, x2, y2, width]: (typeof DIGITS)[number], skin: string): string {
  const length = Math.hypot(x2 - x1, y2 - y1);
  const [dx, dy] = [((y1 - y2) / length) * width * 0.4, ((x2 - x1) / length) * width * 0.4];
  const joints = [0.12, 0.46, 0.78].map(
    (at) => `M${x1 + at * (x2 - x1) - dx} ${y1 + at * (y2 - y1) - dy}l${2 * dx} ${2 * dy}`,
  );
  return `<path d="M${x1} ${y1}L${x2} ${y2}" stroke="${skin}" stroke-width="${width}"/>
    <path d="${joints.join('')}" stroke="#401808" stroke-width="3" opacity="0.3"/>`;
}

/** An open palm with creases at known places, as a JPEG. The real models accept it. */
export function drawHand({
  creases = CREASES,
  hand = 'left',
  skin = '#dca484',
  ground = '#28343c',
  depth = 0.35,
}: Drawing = {}) {
  const lines = Object.values(creases).map(([x, y, ...rest]) => `M${x} ${y}C${rest.join(' ')}`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" fill="none" stroke-linecap="round">
    <rect width="100%" height="100%" fill="${ground}"/>
    <path fill="${skin}" d="M276 460Q420 400 520 470L578 510C596 620 580 780 520 870L524 1024H312L314 880C260 850 210 780 186 722L236 660Q272 660 274 590Z"/>
    ${DIGITS.map((each) => digit(each, skin)).join('')}
    <path d="${lines.join('')}" stroke="#401808" stroke-width="4" opacity="${depth}"/>
  </svg>`;
  return sharp(Buffer.from(svg))
    .flop(hand === 'right')
    .blur(1)
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** A curve as closely spaced points, in pixels of a left hand's drawing. */
export function pointsOf(curve: Curve): Point[] {
  return Array.from({ length: 201 }, (_, step) => {
    const t = step / 200;
    const weights = [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t * t, t ** 3];
    const along = (axis: number) =>
      weights.reduce((total, weight, at) => total + weight * curve[2 * at + axis]!, 0);
    return { x: along(0), y: along(1) };
  });
}
