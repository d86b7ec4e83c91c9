/** Runs a task one at a time. Calls made during a run share one more run after it, which sees the latest state. */
export function oneAtATime<T>(task: () => Promise<T>): () => Promise<T> {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<T> | null = null;
  function start() {
    waiting = null;
    return task();
  }
  return () => (waiting ??= running = running.then(start, start));
}
