import { shallow } from 'zustand/shallow';

interface Watched {
  subscribe(listener: () => void): () => void;
}

const AFTER_START_MS = 2000;

/** Lets the screen answer first, yet comes before the user has left: a phone then stops our timers. */
const AFTER_CHANGE_MS = 300;

/**
 * Keeps something outside the app in step with it. `work` runs soon after the start, and after each change
 * of `inputs`, one run at a time. After a failure, any news from `stores` tries it again.
 * Returns the way to stop.
 */
export function follow(stores: Watched[], inputs: () => unknown[], work: () => Promise<unknown>) {
  let seen: unknown[] | undefined;
  let timer: ReturnType<typeof setTimeout>;
  let queue: Promise<unknown> = Promise.resolve();
  const run = () => (queue = queue.then(work).catch(() => (seen = undefined)));

  function check() {
    if (shallow(seen, inputs())) return;
    seen = inputs();
    clearTimeout(timer);
    timer = setTimeout(run, AFTER_CHANGE_MS);
  }

  const stops = [() => clearTimeout(timer)];
  timer = setTimeout(() => {
    seen = inputs();
    void run();
    stops.push(...stores.map((store) => store.subscribe(check)));
  }, AFTER_START_MS);
  return () => stops.forEach((stop) => stop());
}
