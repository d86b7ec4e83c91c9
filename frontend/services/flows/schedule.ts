import { MINUTE, SECOND } from '@gyd/domain/time';
import { services } from '../services';

const RETRY_AFTER = [30 * SECOND, 60 * SECOND, 120 * SECOND];
const REFRESH_EVERY = MINUTE;

const FRESH_ENOUGH = 10 * SECOND;
const succeededAt = new WeakMap<Job, number>();

/** False when it failed; a number to run again in that many ms, if that is sooner than usual. */
export type Job = () => Promise<boolean | number>;

/**
 * Runs a job now and then every minute; after a failure, in 30, 60 and then every 120 s; and at once when the app
 * wakes. It rests in the background. Gives the function that stops it. A job that `isResuming` first waits until
 * its last success is 10 s old, so that going back and forth between screens does not fetch at every step.
 */
export function keepFresh(job: Job, { every = REFRESH_EVERY, isResuming = false } = {}): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let latestRun = 0;

  async function run() {
    clearTimeout(timer);
    const thisRun = ++latestRun;
    const outcome = await job();
    succeededAt.set(job, outcome === false ? 0 : Date.now());
    if (thisRun !== latestRun) return;
    failures = outcome === false ? Math.min(failures + 1, RETRY_AFTER.length) : 0;
    const wait =
      RETRY_AFTER[failures - 1] ?? (typeof outcome === 'number' && outcome > 0 ? Math.min(outcome, every) : every);
    timer = setTimeout(() => services.device.isInForeground() && void run(), wait);
  }

  const rest = (succeededAt.get(job) ?? 0) + FRESH_ENOUGH - Date.now();
  if (isResuming && rest > 0) timer = setTimeout(() => void run(), Math.min(rest, FRESH_ENOUGH));
  else void run();
  const stopWaking = services.device.onWake(() => void run());
  return () => {
    latestRun++;
    clearTimeout(timer);
    stopWaking();
  };
}
