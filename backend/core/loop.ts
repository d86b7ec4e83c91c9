import { oneAtATime } from '@gyd/domain/oneAtATime';

export interface Loop {
  /** Runs the job now, or straight after the run under way, and resolves when that run has ended. */
  runNow(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Repeats a job, one run at a time, `every` ms from start to start. With `every` null it runs only when asked.
 * The signal aborts when the loop stops.
 */
export function createLoop(
  every: number | null,
  job: (stopped: AbortSignal) => Promise<void>,
  onError: (error: unknown) => void,
): Loop {
  const stopper = new AbortController();
  let timer: NodeJS.Timeout | undefined;

  const runNow: Loop['runNow'] = oneAtATime(async () => {
    clearTimeout(timer);
    if (stopper.signal.aborted) return;
    if (every !== null) timer = setTimeout(() => void runNow(), every);
    await job(stopper.signal).catch((error: unknown) => stopper.signal.aborted || onError(error));
  });

  return {
    runNow,
    async stop() {
      stopper.abort();
      clearTimeout(timer);
      // A run after the abort does nothing, so this waits only for the one under way.
      await runNow();
    },
  };
}

export class DeadlineError extends Error {}

/** Runs `task` with a signal that aborts when `outer` does or the time is up. */
export async function withDeadline<T>(
  ms: number,
  outer: AbortSignal | null,
  task: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const deadline = new AbortController();
  const passOn = () => deadline.abort(outer?.reason);
  const timer = setTimeout(() => deadline.abort(new DeadlineError(`no answer within ${ms / 1000} s`)), ms);
  const givenUp = new Promise<never>((_, reject) =>
    deadline.signal.addEventListener('abort', () => reject(deadline.signal.reason as Error)),
  );
  outer?.addEventListener('abort', passOn);
  try {
    return await Promise.race([givenUp, task(deadline.signal)]);
  } finally {
    clearTimeout(timer);
    outer?.removeEventListener('abort', passOn);
  }
}

/** `first`, doubled for each further failure in a row, up to `most`. */
export const backOff = (failures: number, first: number, most: number): number =>
  Math.min(most, first * 2 ** (failures - 1));
