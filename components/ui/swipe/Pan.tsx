// A phone has Gesture Handler from the start. A browser gets it later, through Pan.web.tsx.
export { GestureHandlerRootView as PanRoot } from 'react-native-gesture-handler';
export { PanDetector as PanArea } from './PanDetector';
