import { bakuDate, MINUTE, SECOND } from '@gyd/domain/time';
import { create } from 'zustand';
import { services } from '../services/services';

const TICK = 10 * SECOND;
/** A difference this small is the reply's time on its way, not a wrong clock. */
const TRAVEL_TIME = 2 * SECOND;

/** How far the server's clock is ahead of the device's. */
export const useClockOffset = create(() => ({ offset: 0 }));

/** The time by the server's clock. */
export const currentTime = (): number => services.clock() + useClockOffset.getState().offset;

export const useClock = create(() => ({ now: 0 }));

export const tick = () => useClock.setState({ now: currentTime() });

export function noteServerTime(time: number): void {
  if (Math.abs(time - currentTime()) > TRAVEL_TIME) useClockOffset.setState({ offset: time - services.clock() });
  tick();
}

/** Ticks on the clock's own ten seconds, so that a minute or a day turns on time. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  (function next() {
    tick();
    timer = setTimeout(next, TICK - (currentTime() % TICK));
  })();
  return () => clearTimeout(timer);
}

export const useMinute = () => useClock(({ now }) => now - (now % MINUTE));
export const useToday = () => useClock(({ now }) => bakuDate(now));
