const { setTimeout: start } = globalThis;
const started = new Set<ReturnType<typeof start>>();

/** Cancels every timeout set since the last call, as the end of the app's process does. */
export function dropTimers(): void {
  started.forEach((timer) => clearTimeout(timer));
  started.clear();
  globalThis.setTimeout = ((...args: Parameters<typeof start>) => {
    const timer = start(...args);
    started.add(timer);
    return timer;
  }) as typeof start;
}
