import { afterEach, expect, test, vi } from 'vitest';
import { services } from '../services';
import { createSignal } from '../signal';
import { keepFresh } from './schedule';

afterEach(() => vi.useRealTimers());

function start(outcomes) {
  vi.useFakeTimers({ now: 0 });
  const [wake, runs] = [createSignal(), []];
  services.clock = () => Date.now();
  services.device = { isInForeground: () => true, onWake: wake.on };
  const stop = keepFresh(async () => outcomes[runs.push(Date.now() / 1000) - 1] ?? true);
  return { wake, runs, stop };
}

test('failures are retried after 30, 60 and 120 s, and success returns to a minute', async () => {
  const { runs } = start([false, false, false, false, true]);
  await vi.advanceTimersByTimeAsync(470_000);
  expect(runs).toEqual([0, 30, 90, 210, 330, 390, 450]);
});

test('it rests in the background, runs at once on waking, and stops when told', async () => {
  const { wake, runs, stop } = start([]);
  services.device.isInForeground = () => false;
  await vi.advanceTimersByTimeAsync(200_000);
  await wake.emit();
  stop();
  services.device.isInForeground = () => true;
  await wake.emit();
  await vi.advanceTimersByTimeAsync(200_000);
  expect(runs).toEqual([0, 200]);
});
