import Svg, { Path, Rect } from 'react-native-svg';
import { INKS } from '@/lib/art/drawing/inks';
import { MARK } from '@/lib/theme/mark';

/** The app's icon. */
export function Mark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={INKS.teal} />
      <Path d={MARK.sun + MARK.bowl} fill={INKS.gold} />
      <Path
        d={MARK.water}
        fill="none"
        stroke={INKS.white}
        strokeWidth={MARK.waterWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
