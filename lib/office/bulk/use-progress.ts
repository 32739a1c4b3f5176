import { useState } from 'react';
import { letScreenDraw } from '@/lib/runtime/run-in-slices';

/** Each step redraws the screen, so there are few. */
const STEPS = 20;

/** How far a workbook has been read or written, and the function that such work awaits between slices. */
export function useProgress() {
  const [share, setShare] = useState(0);
  function onProgress(done: number) {
    setShare(Math.floor(done * STEPS) / STEPS);
    return letScreenDraw();
  }
  return [share, onProgress] as const;
}
