import { afterEach, expect, test, vi } from 'vitest';
import { LIMITS } from './limits';
import { createLoop, withDeadline } from './loop';

afterEach(() => vi.useRealTimers());

test('a read that never answers is aborted at 10 s', async () => {
  vi.useFakeTimers();
  let signal;
  const outcome = withDeadline(LIMITS.readTimeout, null, (given) => new Promise(() => (signal = given))).catch(
    (error) => error.message,
  );
  await vi.advanceTimersByTimeAsync(9_999);
  expect(signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(1);
  expect([signal.aborted, await outcome]).toEqual([true, 'no answer within 10 s']);
});

test('a loop keeps its pace through failures, waits for a slow run, and stops', async () => {
  vi.useFakeTimers({ now: 0 });
  const [starts, errors, durations] = [[], [], [300, 2500, 100, 100]];
  const job = () =>
    new Promise((_, reject) => setTimeout(reject, durations[starts.push(Date.now()) - 1], new Error('no')));
  const loop = createLoop(1000, job, (error) => errors.push(error));
  void loop.runNow();
  await vi.advanceTimersByTimeAsync(5000);
  await loop.stop();
  await vi.advanceTimersByTimeAsync(5000);
  expect([starts, errors.length]).toEqual([[0, 1000, 3500, 4500], 4]);
});
