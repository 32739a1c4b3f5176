import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, Rect } from 'react-native-svg';
import { View } from '@/components/ui/View';
import type { LocalEclipse } from '@/core/day/eclipse';
import palette from '@/lib/theme/palette.json';

const { night, gold, paper } = palette.fixed;
const RADIUS = 33;

/** The body as the city sees it when most is covered; whole, if the city sees no eclipse. */
export function EclipseDrawing({ eclipse: { world, seen }, size }: { eclipse: LocalEclipse; size: number }) {
  const disc = useId();
  const isSun = world.body === 'sun';
  // The amount is true. The side is not: it is always the upper right.
  const shift = (seen?.cover.apart ?? 0) * RADIUS * Math.SQRT1_2;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <ClipPath id={disc}>
            <Circle r={RADIUS + 0.5} />
          </ClipPath>
        </Defs>
        <Rect x={-50} y={-50} width={100} height={100} rx={1200 / size} fill={night} />
        {isSun && seen?.kind === 'total' && <Circle r={RADIUS + 5} fill={paper} opacity={0.6} />}
        <Circle r={RADIUS} fill={isSun ? gold : paper} />
        {seen && (
          <Circle
            cx={shift}
            cy={-shift}
            r={seen.cover.radius * RADIUS}
            fill={isSun ? night : palette.light.saffron}
            clipPath={`url(#${disc})`}
          />
        )}
      </Svg>
    </View>
  );
}
