import type { SVGProps } from 'react';
import type { Matrix } from '@/lib/art/drawing/shapes';

// react-native-svg would make the same elements, but the first screen would have to wait for its code.
export const Svg = 'svg';
export const Defs = 'defs';
export const LinearGradient = 'linearGradient';
export const RadialGradient = 'radialGradient';
export const Stop = 'stop';
export const Rect = 'rect';

export function Path({
  transform,
  ...path
}: Omit<SVGProps<SVGPathElement>, 'transform'> & { transform?: Matrix }) {
  return <path {...path} transform={transform && `matrix(${transform.join(' ')})`} />;
}
