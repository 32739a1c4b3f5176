import type { MouseEvent, ReactNode } from 'react';
import { useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from '@/lib/theme/use-theme';

const TURNING_DISTANCE = 48;
const TURNING_SPEED = 500;

function createDrag() {
  const offset = new Animated.Value(0);
  let dragged = false;
  return {
    offset,
    follow(distance: number) {
      dragged = true;
      offset.setValue(distance / 3);
    },
    release() {
      setTimeout(() => (dragged = false));
      Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' }).start();
    },
    /** A mouse drag that ends on the cell where it began would also click that cell. */
    onClickCapture: (event: MouseEvent) => dragged && event.stopPropagation(),
  };
}

/** Turns the month on a sideways swipe, and leaves vertical ones to the page. */
export function MonthSwipe({ onStep, children }: { onStep(count: number): void; children: ReactNode }) {
  const still = useReducedMotion();
  const [drag] = useState(createDrag);
  const swipe = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => drag.follow(still ? 0 : translationX))
    .onEnd(({ translationX, velocityX }, finished) => {
      const far = Math.abs(translationX) > TURNING_DISTANCE || Math.abs(velocityX) > TURNING_SPEED;
      if (finished && far) onStep(translationX < 0 ? 1 : -1);
      drag.release();
    });

  const page = (
    <GestureHandlerRootView style={{}}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        {/* This view stays put, so a quick second swipe lands on it while the grid is still sliding back. */}
        <View collapsable={false}>
          <Animated.View style={{ transform: [{ translateX: drag.offset }] }}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
  return (
    <View className="-mx-4 md:mx-0">
      {Platform.OS === 'web' ? <div onClickCapture={drag.onClickCapture}>{page}</div> : page}
    </View>
  );
}
