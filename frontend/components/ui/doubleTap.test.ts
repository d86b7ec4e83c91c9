import { afterEach, beforeEach, expect, test, vi } from 'vitest';

let acceptsTap;
beforeEach(async () => {
  vi.resetModules();
  ({ acceptsTap } = await import('./doubleTap'));
  vi.useFakeTimers({ toFake: ['performance'] });
});
afterEach(() => vi.useRealTimers());

const tap = (pageY, once) => acceptsTap({ nativeEvent: { pageX: 100, pageY } }, once);

test('the second tap on a spot is dropped, whatever lies there now, and a later one counts', () => {
  expect([tap(200, true), tap(205, false)]).toEqual([true, false]);
  vi.advanceTimersByTime(500);
  expect(tap(200, true)).toBe(true);
});

test('quick taps count elsewhere, on an ordinary control, and from a keyboard', () =>
  expect([tap(200, true), tap(280, false), tap(280, false), acceptsTap({}, true), acceptsTap({}, true)]).toEqual(
    Array(5).fill(true),
  ));
