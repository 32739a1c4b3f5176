/** Long enough that the pauses cost little, short enough that taps and the progress bar keep up. */
const SLICE_MS = 30;

/** Runs work a slice at a time, letting the screen draw between slices. Returns a way to stop it. */
export function runInSlices<Progress, Result>(
  work: Iterator<Progress, Result>,
  report: (step: IteratorResult<Progress, Result>) => void,
): () => void {
  let timer = setTimeout(function slice() {
    const deadline = performance.now() + SLICE_MS;
    let step = work.next();
    while (!step.done && performance.now() < deadline) step = work.next();
    if (!step.done) timer = setTimeout(slice);
    report(step);
  });
  return () => clearTimeout(timer);
}

/** For work that awaits between its slices: lets the screen draw and take taps. */
export const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));
