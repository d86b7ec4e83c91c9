import { MINUTE, SECOND } from '@gyd/domain/time';
import { services } from '../services';

const RETRY_AFTER = [30 * SECOND, 60 * SECOND, 120 * SECOND];
const REFRESH_EVERY = MINUTE;

const FRESH_ENOUGH = 10 * SECOND;
const succeededAt = new WeakMap<Job, number>();

/** Tells whether it worked. */
export type Job = () => Promise<boolean>;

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
    const hasWorked = await job();
    succeededAt.set(job, hasWorked ? services.clock() : 0);
    if (thisRun !== latestRun) return;
    failures = hasWorked ? 0 : Math.min(failures + 1, RETRY_AFTER.length);
    timer = setTimeout(() => services.device.isInForeground() && void run(), RETRY_AFTER[failures - 1] ?? every);
  }

  const rest = (succeededAt.get(job) ?? 0) + FRESH_ENOUGH - services.clock();
  if (isResuming && rest > 0) timer = setTimeout(() => void run(), Math.min(rest, FRESH_ENOUGH));
  else void run();
  const stopWaking = services.device.onWake(() => void run());
  return () => {
    latestRun++;
    clearTimeout(timer);
    stopWaking();
  };
}
