import { join } from 'node:path';
import { Piscina } from 'piscina';
import type { Hand, PalmResponse } from '@/core/api/palm';
import type { PhotoProblem } from './limits';
import { refusal } from './refusals';

export interface PalmTask {
  /** Its buffer is handed over to the worker, so it must have one to itself. */
  photo: Uint8Array<ArrayBuffer>;
  hand: Hand;
}

export type PalmOutcome = PalmResponse | PhotoProblem;

/** How many photos may wait for each worker. A full queue clears in a few seconds. */
export const QUEUE_PER_WORKER = 8;

interface PoolOptions {
  workers: number;
  /** Hears of a worker that died while idle. One that dies at work rejects its task. */
  onError(error: Error): void;
  filename?: string;
  /** A worker that holds a photo past this is taken for stuck, and replaced. */
  deadlineMs?: number;
}

/** Worker threads that start with the first photo, so that a server which gets none stays small. */
export function createPool({
  workers,
  onError,
  filename = join(__dirname, 'worker.ts'),
  deadlineMs = 28_000,
}: PoolOptions) {
  let threads: Piscina<PalmTask, PalmOutcome> | undefined;
  // Piscina's own `maxQueue` does not count tasks that carry a signal, as ours do.
  let unfinished = 0;

  function start() {
    const started = new Piscina<PalmTask, PalmOutcome>({
      filename,
      minThreads: workers,
      maxThreads: workers,
      stricterFIFO: true,
      // A small nursery is collected often, which frees each photo's buffers sooner.
      resourceLimits: { maxYoungGenerationSizeMb: 3 },
      execArgv: ['--require', require.resolve('tsx/cjs')],
    });
    started.on('error', onError);
    return started;
  }

  function refuseIfFull() {
    if (unfinished >= workers * (1 + QUEUE_PER_WORKER)) throw refusal('busy');
  }

  return {
    refuseIfFull,
    async run(task: PalmTask): Promise<PalmOutcome> {
      refuseIfFull();
      threads ??= start();
      unfinished++;
      const options = { signal: AbortSignal.timeout(deadlineMs), transferList: [task.photo.buffer] };
      return threads.run(task, options).finally(() => unfinished--);
    },
    close: async () => threads?.destroy(),
  };
}
