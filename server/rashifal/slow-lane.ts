import { setTimeout as sleep } from 'node:timers/promises';
import { HttpError } from '../http/errors';

const MOST_WAITING = 32;

/** Resting three times as long as each job took leaves three quarters of the time to other requests. */
const REST_PER_WORK = 3;

/** Runs jobs that hold the thread one at a time, with a rest after each, and refuses when too many wait. */
export function createSlowLane() {
  let free: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  return function inTurn<T>(job: () => T): Promise<T> {
    if (waiting >= MOST_WAITING) {
      throw new HttpError(
        503,
        'busy',
        'Too many past and future readings are being written. Try again soon.',
      );
    }
    waiting++;
    let started = 0;
    const result = free.then(() => {
      waiting--;
      started = performance.now();
      return job();
    });
    const rest = () => sleep((performance.now() - started) * REST_PER_WORK);
    free = result.then(rest, rest);
    return result;
  };
}
