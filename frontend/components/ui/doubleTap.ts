const WITHIN_MS = 500;
const WITHIN_POINTS = 24;

interface Tap {
  nativeEvent?: { pageX: number; pageY: number };
}

let guarded: { pageX: number; pageY: number; at: number } | undefined;

/**
 * False for the second half of a double tap that began on a control that acts `once`. It goes by the spot and not by
 * the control, since by then another may lie there. A press by keyboard or screen reader has no spot, and always counts.
 */
export function acceptsTap(tap: Tap | undefined, once: boolean): boolean {
  const { pageX = NaN, pageY = NaN } = tap?.nativeEvent ?? {};
  const at = performance.now();
  const isSecond =
    guarded && at - guarded.at < WITHIN_MS && Math.hypot(pageX - guarded.pageX, pageY - guarded.pageY) < WITHIN_POINTS;
  if (!isSecond) guarded = once ? { pageX, pageY, at } : undefined;
  return !isSecond;
}
