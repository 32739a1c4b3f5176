import { TIMEOUT_MS } from '@/core/api/patience';
import { MAX_BYTES } from './limits';
import { refusal } from './refusals';

/** Photos are only ever held in memory. All that are arriving or waiting share this much of it. */
export const MAX_HELD_BYTES = 3 * MAX_BYTES;

export interface Patience {
  /** An upload that is not whole by then is dropped, since the app has given up on it. */
  wholeMs: number;
  /** When memory is short, an upload that has been silent this long gives way to one that is moving. */
  silentMs: number;
}

/** Shares the memory among uploads. Call the result as each begins, with the way to hang up on it. */
export function createIntake({ wholeMs, silentMs }: Patience = { wholeMs: TIMEOUT_MS, silentMs: 2000 }) {
  /** In the order in which they were last heard from. */
  const arriving = new Map<() => void, number>();
  let held = 0;

  function makeRoom(bytes: number) {
    for (const [drop, heardAt] of arriving) {
      if (held + bytes <= MAX_HELD_BYTES || performance.now() - heardAt < silentMs) break;
      drop();
    }
    if (held + bytes > MAX_HELD_BYTES) throw refusal('busy');
  }

  return function admit(hangUp: () => void) {
    let own = 0;
    const deadline = setTimeout(drop, wholeMs);

    function hold(bytes: number) {
      arriving.delete(drop);
      makeRoom(bytes);
      arriving.set(drop, performance.now());
      held += bytes;
      own += bytes;
    }
    function arrived() {
      clearTimeout(deadline);
      arriving.delete(drop);
    }
    function release() {
      arrived();
      held -= own;
      own = 0;
    }
    function drop() {
      release();
      hangUp();
    }
    return { hold, arrived, release };
  };
}
