import { placed, type Drawing } from './drawing/shapes';
import { INKS } from './drawing/inks';
import { buddhaJayanti } from './motifs/buddha-jayanti';
import { chhath } from './motifs/chhath';
import { christmas } from './motifs/christmas';
import { dashain } from './motifs/dashain';
import { eid } from './motifs/eid';
import { flag } from './motifs/flag';
import { holi } from './motifs/holi';
import { janaiPurnima } from './motifs/janai-purnima';
import { janmashtami } from './motifs/janmashtami';
import { kalash } from './motifs/kalash';
import { lhosar } from './motifs/lhosar';
import { magheSankranti } from './motifs/maghe-sankranti';
import { newYear } from './motifs/new-year';
import { shivaratri } from './motifs/shivaratri';
import { teej } from './motifs/teej';
import { tihar } from './motifs/tihar';
import { udhauliUbhauli } from './motifs/udhauli-ubhauli';
import { circle, rosette } from './drawing/paths';

// A module runs when it is first used, so naming each inside a function leaves the rest unread.
const MOTIFS = {
  'buddha-jayanti': () => buddhaJayanti,
  chhath: () => chhath,
  christmas: () => christmas,
  dashain: () => dashain,
  eid: () => eid,
  flag: () => flag,
  holi: () => holi,
  'janai-purnima': () => janaiPurnima,
  janmashtami: () => janmashtami,
  kalash: () => kalash,
  lhosar: () => lhosar,
  'maghe-sankranti': () => magheSankranti,
  'new-year': () => newYear,
  shivaratri: () => shivaratri,
  teej: () => teej,
  tihar: () => tihar,
  'udhauli-ubhauli': () => udhauliUbhauli,
};

export type MotifName = keyof typeof MOTIFS;
export const MOTIF_NAMES = Object.keys(MOTIFS) as MotifName[];

/** Tika and a Teej sari are red, so these keep that colour, and a light ground, in the dark theme too. */
export const isAlwaysRed = (name: MotifName) => name === 'dashain' || name === 'teej';

export interface MotifInks {
  /** By default, the colour for a light ground. */
  line?: string;
  accent?: string;
}

export function motif(name: MotifName, { line = INKS.teal, accent = INKS.gold }: MotifInks = {}): Drawing {
  return { width: 96, height: 96, shapes: MOTIFS[name]()(isAlwaysRed(name) ? INKS.red : line, accent) };
}

const DISC = [
  { d: rosette(60, 60, 54.5, 24, 8), fill: INKS.gold },
  { d: circle(60, 60, 52), fill: INKS.paper },
  { d: circle(60, 60, 48.5), stroke: INKS.gold, strokeWidth: 1.3, strokeDasharray: '0.01 4.22' },
];

/** A paper disc with a scalloped gold rim, empty or bearing a motif. */
export function medallion(name?: MotifName, inks?: MotifInks): Drawing {
  return {
    width: 120,
    height: 120,
    shapes: [...DISC, ...(name ? placed(motif(name, inks).shapes, { x: 24, y: 22.8, scale: 0.75 }) : [])],
  };
}
