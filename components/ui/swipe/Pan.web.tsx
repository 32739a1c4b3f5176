import { useDeferredValue, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { laterCode } from '@/lib/query/later-code';
import type { PanProps } from './PanDetector';

/** In a browser Gesture Handler's root is a plain view. */
export const PanRoot = View;

/** With Reanimated, which it brings along, Gesture Handler weighs 200 kB gzipped, so it follows the first screen. */
const useDetector = laterCode(() => import('./PanDetector'));

/** An element without a box, which can move from one parent to the next and keep the keyboard's focus. */
function createHolder() {
  const element = document.createElement('div');
  element.style.display = 'contents';
  let focused: HTMLElement | null = null;
  function moveInto(parent: HTMLElement | null) {
    parent?.append(element);
    focused?.focus({ preventScroll: true });
    return () => void (focused = element.querySelector<HTMLElement>(':focus'));
  }
  return { element, moveInto };
}

/**
 * React builds views anew when their parent changes. So a view that is drawn before the detector has come
 * lives in a portal, and its elements are moved into the detector as they are.
 */
export function PanArea({ setUp, children }: PanProps) {
  const loaded = useDetector(useDeferredValue(true, false)).code;
  const [holder] = useState(() => (loaded ? undefined : createHolder()));
  const { element, moveInto } = holder ?? {};
  const view = holder ? <div style={{ display: 'contents' }} ref={moveInto} /> : children;
  return (
    <>
      {loaded ? <loaded.PanDetector setUp={setUp}>{view}</loaded.PanDetector> : view}
      {element && createPortal(children, element)}
    </>
  );
}
