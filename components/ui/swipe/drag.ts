import type { MouseEvent } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';

const TURNING_DISTANCE = 48;
const TURNING_SPEED = 500;

/** The page before, none, or the page after. */
export type Side = -1 | 0 | 1;

export interface Pages {
  /** The shown page's number, which counts swipes. A neighbour that slides in keeps its views. */
  readonly current: number;
  readonly neighbour: Side;
}

export interface DragSetting {
  /** Begins the test ids. */
  name: string;
  width: number;
  /** The user asks for less motion: a swipe turns the page, and nothing slides. */
  still: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(count: number): void;
}

/** The sideways drag of a row of pages. Its `position` is counted in pages. */
export function createDrag(initial: DragSetting, onPages: (pages: Pages) => void) {
  const position = new Animated.Value(0);
  let setting = initial;
  let pages: Pages = { current: 0, neighbour: 0 };
  let dragged = false;

  function draw(current: number, neighbour: Side) {
    if (current !== pages.current || neighbour !== pages.neighbour) onPages((pages = { current, neighbour }));
  }

  function sideUncovered(distance: number): Side {
    if (distance < 0) return setting.hasNext ? 1 : 0;
    return distance > 0 && setting.hasPrevious ? -1 : 0;
  }

  function follow(distance: number) {
    dragged = true;
    if (setting.still) return;
    const side = sideUncovered(distance);
    draw(pages.current, side);
    position.setValue(pages.current - (side ? distance / setting.width : 0));
  }

  function release(turn: Side) {
    setTimeout(() => (dragged = false));
    if (turn) setting.onStep(turn);
    if (setting.still) return;
    if (turn) draw(pages.current + turn, -turn as Side);
    Animated.timing(position, {
      toValue: pages.current,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start(({ finished }) => finished && draw(pages.current, 0));
  }

  const setUp = (pan: PanGesture) =>
    pan
      .withTestId(`${initial.name}-swipe`)
      .activeOffsetX([-16, 16])
      .failOffsetY([-16, 16])
      .onUpdate(({ translationX }) => follow(translationX))
      .onEnd(({ translationX, velocityX }, finished) => {
        // A flick back the way that it came calls the turn off.
        const flicked = Math.abs(velocityX) > TURNING_SPEED;
        const turns = flicked ? velocityX * translationX > 0 : Math.abs(translationX) > TURNING_DISTANCE;
        release(finished && turns ? sideUncovered(translationX) : 0);
      });

  return {
    name: initial.name,
    position,
    setUp,
    update: (next: DragSetting) => void (setting = next),
    /** A mouse drag ends on the button where it began, and would also click it. */
    onClickCapture: (event: MouseEvent) => dragged && event.stopPropagation(),
  };
}

export type Drag = ReturnType<typeof createDrag>;
