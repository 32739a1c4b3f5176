import type { LineName } from '@/core/api/palm';
import type { Bilingual } from '@/core/text/language';
import { cross, degreesBetween, distance, minus, pathLength, type Point } from '../geometry';
import { CHART_KNUCKLE_ROW, CHART_PALM_LENGTH } from '../lines/chart';
import type { TracedLine } from '../lines/trace';
import {
  CLARITY,
  FATE_START,
  HEAD_GAP,
  HEAD_LENGTH,
  HEAD_SLOPE,
  HEART_BOW,
  HEART_END,
  LIFE_ARC,
} from './line-traits';
import { compose, type Finding } from './traits';

const UNSEEN: Bilingual = { en: 'This line was not seen in this photo.', ne: 'यो रेखा यस फोटोमा देखिएन।' };

const percentOfPalm = (length: number) => (100 * length) / CHART_PALM_LENGTH;

function bow(points: readonly Point[]): number {
  const [start, end] = [points[0]!, points.at(-1)!];
  const areas = points.map((point) => Math.abs(cross(minus(point, start), minus(end, start))));
  return (100 * Math.max(...areas)) / distance(start, end) ** 2;
}

function gap(a: readonly Point[], b: readonly Point[]): number {
  return Math.min(...a.map((point) => Math.min(...b.map((other) => distance(point, other)))));
}

function shapeOf(
  { name, clarity, points }: TracedLine,
  lines: readonly TracedLine[],
): (Finding | undefined)[] {
  // Of a faint line only a piece may have been traced, which says nothing of its length or its ends.
  if (clarity === 'faint') return [];
  const [start, end] = [points[0]!, points.at(-1)!];
  switch (name) {
    case 'heart':
      return [
        [HEART_END, end.x],
        [HEART_BOW, bow(points)],
      ];
    case 'head': {
      const life = lines.find((line) => line.name === 'life' && line.clarity === 'clear');
      return [
        [HEAD_LENGTH, percentOfPalm(pathLength(points))],
        [HEAD_SLOPE, degreesBetween(minus(end, start), CHART_KNUCKLE_ROW)],
        life && [HEAD_GAP, percentOfPalm(gap(points, life.points))],
      ];
    }
    case 'life':
      return [[LIFE_ARC, Math.max(...points.map(({ x }) => x))]];
    case 'fate':
      return [[FATE_START, start.y]];
  }
}

export function readLine(name: LineName, lines: readonly TracedLine[]): Bilingual {
  const line = lines.find((traced) => traced.name === name);
  if (!line) return UNSEEN;
  return compose([[CLARITY[name], line.clarity === 'clear' ? 1 : 0], ...shapeOf(line, lines)]);
}
