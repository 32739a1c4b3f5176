import { useMemo, type ReactElement } from 'react';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

export interface PanProps {
  /** Gives a new gesture its thresholds and its listeners. */
  setUp(pan: PanGesture): PanGesture;
  /** One view. */
  children: ReactElement;
}

/** Follows a sideways drag, and leaves an upright one to scrolling. Screens reach it through `PanArea`. */
export function PanDetector({ setUp, children }: PanProps) {
  const gesture = useMemo(() => setUp(Gesture.Pan().runOnJS(true)), [setUp]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
