import Svg, { Path } from 'react-native-svg';
import { useColours } from '@/lib/theme/use-theme';

/** The twelve signs as strokes on a 24-point square. Phones would draw the Unicode ones as emoji. */
const STROKES = [
  'M12 21C12 12 10.5 4 6.5 4C2.5 4 2 9.5 5.5 10.5M12 21C12 12 13.5 4 17.5 4C21.5 4 22 9.5 18.5 10.5',
  'M3.5 3.5C8 3.5 7 9.5 12 9.5S16 3.5 20.5 3.5M12 9.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 1 0 0-11',
  'M4 3.5Q12 7.5 20 3.5M4 20.5Q12 16.5 20 20.5M8.5 5.2V18.8M15.5 5.2V18.8',
  'M21 7C16 3.5 8 3.5 4.2 6.6a3 3 0 1 0 3.6 4.8a3 3 0 1 0-3.6-4.8M3 17C8 20.5 16 20.5 19.8 17.4a3 3 0 1 0-3.6-4.8a3 3 0 1 0 3.6 4.8',
  'M10 14a3 3 0 1 0-6 0a3 3 0 1 0 6 0C10 11.5 8.5 10 8.5 7.5C8.5 2 17.5 2 17.5 7.5C17.5 11 15 14.5 15 18C15 21 18.5 21.5 20 19',
  'M2.5 4.5Q4.5 5 4.5 8V17M4.5 8C4.5 3.5 9.5 3.5 9.5 8V17M9.5 8C9.5 3.5 14.5 3.5 14.5 8V15Q14.5 20 19.5 21M14.5 12C17 7.5 21.5 9 20.5 13.5Q19.3 18.5 12 20.5',
  'M3 19.5H21M3 15H9V13.5a5 5 0 1 1 6 0V15H21',
  'M2 4.5Q4 5 4 8V18M4 8C4 3.5 9 3.5 9 8V18M9 8C9 3.5 14 3.5 14 8V14.5Q14 18 17.5 18H22M19.5 15.2L22 18L19.5 20.8',
  'M4 20L20 4M12 4H20V12M6 11L13 18',
  'M2.5 5Q5.5 5 7 15C8 9 9 4.5 11.5 4.5C14.5 4.5 12.5 13 15 17C17 20.2 21.5 19 21.5 15.7C21.5 12.2 17 11.5 15.2 15C13.8 18 13 20.5 9.5 20.5',
  'M3 10L7.5 6.5L9 10L13.5 6.5L15 10L19.5 6.5L21 10M3 17.5L7.5 14L9 17.5L13.5 14L15 17.5L19.5 14L21 17.5',
  'M5 3.5Q13 12 5 20.5M19 3.5Q11 12 19 20.5M4.5 12H19.5',
];

export function SignGlyph({
  sign,
  size = 24,
  tone = 'brand',
}: {
  sign: number;
  size?: number;
  tone?: 'brand' | 'on-brand';
}) {
  const colours = useColours();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STROKES[sign - 1]}
        fill="none"
        stroke={colours[tone]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
