import { setImmediate as drainMicrotasks } from 'node:timers/promises';

/** The CPU time that this process has used. Unlike the wall clock, other programs barely move it. */
export function cpuMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

interface Task {
  due: number;
  run(): unknown;
  every?: number;
}

/** More tasks than this in one wait mean that the app is spinning. */
const MOST_TASKS = 20_000;

/** The app's JavaScript thread. Its clock jumps from task to task, so waiting costs nothing. */
export class Thread {
  elapsed = 0;
  /** The most CPU that one task has taken, with the promises that it settled. A tap waits this long. */
  longestBlockMs = 0;
  private readonly tasks = new Map<number, Task>();
  private lastId = 0;

  constructor(private readonly onThrow: (error: unknown) => void) {}

  post(run: () => unknown, delay = 0, every?: number): number {
    this.tasks.set(++this.lastId, { due: this.elapsed + Math.max(delay || 0, 0), run, every });
    return this.lastId;
  }

  readonly cancel = (id: number) => void this.tasks.delete(id);

  /** A native module's answer, which comes in a later task. */
  answer<T>(value: T): Promise<T> {
    return new Promise((resolve) => this.post(() => resolve(value), 1));
  }

  guard(run: () => unknown) {
    try {
      run();
    } catch (error) {
      this.onThrow(error);
    }
  }

  async runFor(ms: number) {
    const end = this.elapsed + ms;
    for (let count = 0; count < MOST_TASKS; count++) {
      const task = this.takeNext(end);
      if (!task) return void (this.elapsed = end);
      const start = cpuMs();
      this.guard(task.run);
      await drainMicrotasks();
      this.longestBlockMs = Math.max(this.longestBlockMs, cpuMs() - start);
    }
    throw new Error('The app never comes to rest.');
  }

  private takeNext(end: number): Task | undefined {
    let first: [number, Task] | undefined;
    for (const entry of this.tasks) if (!first || entry[1].due < first[1].due) first = entry;
    if (!first || first[1].due > end) return undefined;
    const [id, task] = first;
    this.elapsed = task.due;
    if (task.every) task.due += task.every;
    else this.tasks.delete(id);
    return task;
  }
}

type Work = (timedOut: boolean) => Work | null | undefined;

/** The timers and React's scheduler, which React Native supplies from C++. */
export function timerGlobals(thread: Thread) {
  // Work that slices itself by this clock gets the same slices on a busy machine as on an idle one.
  const now = () => thread.elapsed + cpuMs();
  return {
    setTimeout: (run: (...args: unknown[]) => void, ms?: number, ...args: unknown[]) =>
      thread.post(() => run(...args), ms),
    setInterval: (run: () => void, ms: number) => thread.post(run, ms, Math.max(ms, 1)),
    requestAnimationFrame: (run: (time: number) => void) => thread.post(() => run(now()), 16),
    clearTimeout: thread.cancel,
    clearInterval: thread.cancel,
    cancelAnimationFrame: thread.cancel,
    nativePerformanceNow: now,
    nativeRuntimeScheduler: {
      unstable_ImmediatePriority: 1,
      unstable_UserBlockingPriority: 2,
      unstable_NormalPriority: 3,
      unstable_LowPriority: 4,
      unstable_IdlePriority: 5,
      unstable_getCurrentPriorityLevel: () => 3,
      unstable_now: now,
      unstable_shouldYield: () => false,
      unstable_requestPaint() {},
      unstable_cancelCallback: (task: { id: number }) => thread.cancel(task.id),
      unstable_scheduleCallback(_priority: number, work: Work) {
        const queue = (part: Work): number =>
          thread.post(() => {
            const rest = part(false);
            if (typeof rest === 'function') task.id = queue(rest);
          });
        const task = { id: queue(work) };
        return task;
      },
    },
  };
}
