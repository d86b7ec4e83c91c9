import { bakuDate, MINUTE, SECOND } from '@gyd/domain/time';
import { create } from 'zustand';

const TICK = 10 * SECOND;

export const currentTime = (): number => Date.now();

export const useClock = create(() => ({ now: currentTime() }));

export const tick = () => useClock.setState({ now: currentTime() });

/** Ticks on the clock's own ten seconds, so that a minute or a day turns on time. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  (function next() {
    tick();
    timer = setTimeout(next, TICK - (Date.now() % TICK));
  })();
  return () => clearTimeout(timer);
}

export const useMinute = () => useClock(({ now }) => now - (now % MINUTE));
export const useToday = () => useClock(({ now }) => bakuDate(now));
