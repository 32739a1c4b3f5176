import { INKS } from '@/lib/art/drawing/inks';
import { circle, point } from '@/lib/art/drawing/paths';
import { matrixOf, moved, placed, type Drawing, type Shape } from '@/lib/art/drawing/shapes';
import { halo, toran } from '@/lib/art/festive';
import { motif, type MotifName } from '@/lib/art/motif';
import { MARK } from '@/lib/theme/mark';
import {
  colours,
  hangingStars,
  kitesAndSwing,
  lamps,
  marigolds,
  mountains,
  SIDE,
  snowAtNight,
  sunOnRiver,
} from './ornaments';

interface Scene {
  readonly night?: boolean;
  readonly ornaments: readonly (() => Shape[])[];
}

const STARRY: Scene = { night: true, ornaments: [hangingStars, snowAtNight] };
const LAMPLIT: Scene = { night: true, ornaments: [hangingStars, lamps] };
const USUAL: Scene = { ornaments: [marigolds, mountains] };

const SCENES: Partial<Record<MotifName, Scene>> = {
  dashain: { ornaments: [kitesAndSwing] },
  holi: { ornaments: [colours, mountains] },
  chhath: { ornaments: [marigolds, sunOnRiver] },
  tihar: LAMPLIT,
  'buddha-jayanti': LAMPLIT,
  janmashtami: LAMPLIT,
  shivaratri: STARRY,
  eid: STARRY,
  christmas: STARRY,
};

const PETALS = 16;

function petals(reach: number, offset: number, fill: string): Shape {
  const outlines = Array.from({ length: PETALS }, (_, place) => {
    const turn = matrixOf({ turn: ((place + offset) * 360) / PETALS });
    const at = (x: number, y: number) => point(...moved(turn, x, y));
    return `M${at(-18, -88)}Q${at(-21, 12 - reach)} ${at(0, -reach)}Q${at(21, 12 - reach)} ${at(18, -88)}z`;
  });
  return { d: outlines.join(''), fill };
}

/** The motif in a ring of red and gold petals, centred on the origin. */
const lotus = (name: MotifName, night: boolean): Shape[] => [
  ...(night ? halo(0, 0, 92) : []),
  petals(120, 0.5, INKS.red),
  petals(113, 0, INKS.gold),
  { d: circle(0, 0, 93), fill: night ? INKS.night : INKS.white, stroke: INKS.gold, strokeWidth: 2 },
  { d: circle(0, 0, 86), stroke: INKS.gold, strokeWidth: 1.8, strokeDasharray: '0.01 7.495' },
  ...placed(motif(name, { line: night ? INKS.cream : INKS.teal }).shapes, { x: -64, y: -66, scale: 4 / 3 }),
];

function ground(night: boolean): Shape {
  const stops = [
    { offset: 0, colour: INKS.night },
    { offset: 1, colour: INKS.deepTeal },
  ];
  return { d: `M0 0H${SIDE}V${SIDE}H0z`, fill: night ? { kind: 'linear', stops } : INKS.paper };
}

const mark: readonly Shape[] = [
  { d: MARK.sun + MARK.bowl, fill: INKS.gold },
  { d: MARK.water, stroke: INKS.cream, strokeWidth: MARK.waterWidth },
];

/** All of a card but its words. The app's mark stands at `markLeft`, beside its name. */
export function sceneOf(name: MotifName, markLeft: number): { drawing: Drawing; night: boolean } {
  const { night = false, ornaments } = SCENES[name] ?? USUAL;
  const shapes = [
    ground(night),
    ...placed(lotus(name, night), { x: SIDE / 2, y: 168 }),
    ...ornaments.flatMap((draw) => draw()),
    ...placed(toran(SIDE / 1.5, night ? INKS.leaf : INKS.darkLeaf).shapes, { scale: 1.5 }),
    ...placed(mark, { x: markLeft, y: 510, scale: 0.22 }),
  ];
  return { drawing: { width: SIDE, height: SIDE, shapes }, night };
}
