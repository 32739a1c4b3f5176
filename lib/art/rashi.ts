import type { Drawing } from './drawing/shapes';
import { bull, crab, fishes, lion, makara, ram, scorpion } from './rashis/creatures';
import { pensIn } from './rashis/pens';
import { bow, couple, maiden, scales, waterPot } from './rashis/people-and-things';

const FIGURES = [ram, bull, couple, crab, lion, maiden, scales, scorpion, bow, makara, waterPot, fishes];

/** A rashi as a patro pictures it, from Mesha (1) to Mina (12). */
export function rashi(sign: number, ink: string): Drawing {
  return { width: 96, height: 96, shapes: FIGURES[sign - 1]!(pensIn(ink)) };
}
