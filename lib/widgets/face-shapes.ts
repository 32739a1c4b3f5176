import { placed, type Shape } from '@/lib/art/drawing/shapes';
import type { Box, Face, Scheme } from '@/lib/services/widget-face';
import { COLOURS } from './faces/look';
import { pictureAt } from './pictures';

function outline({ x, y, width, height, radius }: Omit<Box, 'kind' | 'colour'>) {
  const corner = (across: number, down: number) =>
    `a${radius} ${radius} 0 0 1 ${across * radius} ${down * radius}`;
  const [wide, tall] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${wide}${corner(1, 1)}v${tall}${corner(-1, 1)}h${-wide}${corner(-1, -1)}v${-tall}${corner(1, -1)}z`;
}

/** All of a face but its words, for a preview. */
export const faceShapes = (face: Face, scheme: Scheme): Shape[] => [
  { d: outline({ ...face, x: 0, y: 0, radius: 0 }), fill: COLOURS[scheme][face.ground] },
  ...face.parts.flatMap((part) => {
    if (part.kind === 'line') return [];
    if (part.kind === 'box') return [{ d: outline(part), fill: COLOURS[scheme][part.colour] }];
    return placed(pictureAt(part.name, scheme, part.width, part.height).shapes, part);
  }),
];
