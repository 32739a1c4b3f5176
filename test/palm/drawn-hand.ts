import sharp from 'sharp';
import type { Hand, LineName } from '@/core/api/palm';
import type { Point } from '@/server/palm/geometry';

export const WIDTH = 768;
export const HEIGHT = 1024;

/** A cubic Bézier curve: four points, as x and y in turn. */
export type Curve = readonly number[];
export type Creases = Partial<Record<LineName, Curve>>;

export const CREASES: Record<LineName, Curve> = {
  heart: [578, 602, 500, 590, 410, 570, 368, 508],
  head: [280, 562, 360, 575, 440, 620, 505, 690],
  life: [280, 584, 385, 620, 420, 740, 378, 822],
  fate: [452, 820, 448, 750, 440, 680, 428, 585],
};

/** A digit's base, tip and thickness. */
type Digit = [x1: number, y1: number, x2: number, y2: number, width: number];

const SPREAD: Digit[] = [
  [232, 716, 112, 560, 84],
  [314, 470, 252, 190, 72],
  [396, 452, 390, 128, 74],
  [474, 466, 516, 172, 70],
  [544, 510, 636, 290, 60],
];

const FOLDED: Digit[] = [
  [476, 420, 452, 640, 72],
  [550, 470, 520, 640, 62],
];

/** Shade that runs up the palm where a fate line would. */
export const SHADES = {
  'the hollow of the hand': { path: 'M432 600h34v220h-34z', softness: 8 },
  'a narrow band of shade': { path: 'M440 600h16v220h-16z', softness: 9 },
  'the edge of a shadow': { path: 'M428 420H700V900H458z', softness: 2 },
};

export interface Drawing {
  creases?: Creases;
  hand?: Hand;
  /** Folds two fingers over the palm. */
  closed?: boolean;
  skin?: string;
  shade?: { path: string; softness: number };
}

const INK = '#401808';

function digit([x1, y1, x2, y2, width]: Digit, skin: string, nail: boolean): string {
  const length = Math.hypot(x2 - x1, y2 - y1);
  const [dx, dy] = [((y1 - y2) / length) * width * 0.4, ((x2 - x1) / length) * width * 0.4];
  const at = (share: number) => `${x1 + share * (x2 - x1)} ${y1 + share * (y2 - y1)}`;
  const joints = (nail ? [0.4, 0.43, 0.46] : [0.12, 0.46, 0.78]).map(
    (share) => `M${at(share)}m${-dx} ${-dy}l${2 * dx} ${2 * dy}`,
  );
  const tip = `M${at(0.94)}L${at(1.03)}`;
  return `<path d="M${at(0)}L${at(1)}" stroke="${skin}" stroke-width="${width}"/>
    <path d="${joints.join('')}" stroke="${INK}" stroke-width="3" opacity="0.3"/>
    <g opacity="${Number(nail)}">
      <path d="${tip}" stroke="${INK}" stroke-width="${0.68 * width}" opacity="0.4"/>
      <path d="${tip}" stroke="#f4d0c8" stroke-width="${0.6 * width}"/>
    </g>`;
}

function folded(finger: Digit, skin: string): string {
  const [x1, y1, x2, y2, width] = finger;
  return `<path d="M${x1} ${y1}L${x2} ${y2}" stroke="${INK}" stroke-width="${width + 12}" opacity="0.5"/>${digit(finger, skin, true)}`;
}

/** A hand with creases at known places, as a JPEG. The real models accept it. */
export function drawHand({
  creases = CREASES,
  hand = 'left',
  closed,
  skin = '#dca484',
  shade,
}: Drawing = {}) {
  const lines = Object.values(creases).map(([x, y, ...rest]) => `M${x} ${y}C${rest.join(' ')}`);
  const [spread, curled] = closed ? [SPREAD.slice(0, 3), FOLDED] : [SPREAD, []];
  const shadow = shade
    ? `<filter id="soft" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="${shade.softness}"/></filter>
      <path d="${shade.path}" fill="black" opacity="0.3" filter="url(#soft)"/>`
    : '';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" fill="none" stroke-linecap="round">
    <rect width="100%" height="100%" fill="#28343c"/>
    <path fill="${skin}" d="M276 460Q420 400 520 470L578 510C596 620 580 780 520 870L524 1024H312L314 880C260 850 210 780 186 722L236 660Q272 660 274 590Z"/>
    ${spread.map((each) => digit(each, skin, false)).join('')}
    <path d="${lines.join('')}" stroke="${INK}" stroke-width="4" opacity="0.35"/>
    ${curled.map((each) => folded(each, skin)).join('')}${shadow}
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
