import Svg, { G, Path } from 'react-native-svg';
import { View } from '@/components/ui/View';
import type { Hand } from '@/core/api/palm';
import { useColours } from '@/lib/theme/use-theme';

const LEFT_PALM = [
  'M81 218V200C68 193 57 180 49 164L30 133C25 123 36 115 44 123L60 141Q68 147 69 134L68 108L56 52',
  'C54 40 70 36 73 48L84 95Q87 100 89 94L89 32C89 20 106 20 106 32L108 94Q110 100 113 95L122 43',
  'C124 32 140 35 138 47L131 103Q132 109 136 104L151 73C156 63 169 69 165 79L148 124',
  'C150 152 146 180 134 200V218',
].join('');
const CREASES = 'M147 136C126 134 104 128 94 112M70 124C92 128 112 140 128 158M70 129C96 140 104 168 96 192';
const VIEWFINDER =
  'M8 34V18Q8 8 18 8H34M166 8H182Q192 8 192 18V34M192 202V218Q192 228 182 228H166M34 228H18Q8 228 8 218V202';

interface HandDrawingProps {
  hand: Hand;
  height: number;
  framed?: boolean;
  onHero?: boolean;
}

/** An open palm as the camera should see it; with `framed`, inside a viewfinder. */
export function HandDrawing({ hand, height, framed, onHero }: HandDrawingProps) {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 200 236">
        <G
          transform={hand === 'right' ? 'translate(200 0) scale(-1 1)' : 'scale(1 1)'}
          fill="none"
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {framed && <Path d={VIEWFINDER} stroke={colours.outline} />}
          <Path
            d={LEFT_PALM}
            fill={colours[onHero ? 'hero-card' : 'brand-wash']}
            stroke={colours[onHero ? 'hero-soft' : 'brand']}
          />
          <Path d={CREASES} stroke={colours[onHero ? 'gold' : 'saffron']} />
        </G>
      </Svg>
    </View>
  );
}
