import { memo, useId, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Stop, type SvgProps } from 'react-native-svg';
import { View } from '@/components/ui/View';
import type { Drawing, Gradient, Shape } from '@/lib/art/drawing/shapes';
import { classes } from '@/lib/theme/classes';

function GradientPath({ gradient, ...path }: Omit<Shape, 'fill'> & { gradient: Gradient }) {
  // A browser looks an id up in the whole page, and draws nothing if it finds one on a hidden screen.
  const id = useId();
  const stops = gradient.stops.map(({ offset, colour, opacity = 1 }) => (
    <Stop key={offset} offset={offset} stopColor={colour} stopOpacity={opacity} />
  ));
  return (
    <>
      <Defs>
        {gradient.kind === 'linear' ? (
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {stops}
          </LinearGradient>
        ) : (
          <RadialGradient id={id}>{stops}</RadialGradient>
        )}
      </Defs>
      <Path {...path} fill={`url(#${id})`} />
    </>
  );
}

/** The paths alone, for an Svg that holds other things too. */
export function Shapes({ shapes }: Pick<Drawing, 'shapes'>) {
  return shapes.map(({ fill = 'none', ...path }, index) =>
    typeof fill === 'string' ? (
      <Path key={index} fill={fill} strokeLinecap="round" strokeLinejoin="round" {...path} />
    ) : (
      <GradientPath key={index} gradient={fill} {...path} />
    ),
  );
}

/** Shows a drawing, at its own size unless given another. It is decoration, hidden from screen readers. */
export function Art({ drawing: { width, height, shapes }, ...svg }: SvgProps & { drawing: Drawing }) {
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${width} ${height}`} {...svg}>
      <Shapes shapes={shapes} />
    </Svg>
  );
}

/** A drawing made for the width that it is given. It is redrawn when `draw` changes, so keep that stable. */
export const WideArt = memo(function WideArt({
  draw,
  className,
}: {
  draw(width: number): Drawing;
  className?: string;
}) {
  // On a phone a card is the window less its gutters, so the first drawing is usually the last.
  const [width, setWidth] = useState(Math.min(Math.round(useWindowDimensions().width), 680) - 32);
  const drawing = useMemo(() => draw(width), [draw, width]);
  return (
    <View
      className={classes('pointer-events-none self-stretch', className)}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.round(layout.width))}
    >
      <Art drawing={drawing} width="100%" preserveAspectRatio="none" />
    </View>
  );
});
