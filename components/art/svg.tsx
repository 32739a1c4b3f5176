// What our drawings are made of. A browser has these built in: see svg.web.tsx.
export { Defs, LinearGradient, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
