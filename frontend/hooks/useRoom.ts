import { useWindowDimensions } from 'react-native';

/** Measured in text of the ordinary size, so that large text counts as a smaller screen. */
const SHORT_BELOW = 640;
const NARROW_BELOW = 300;

/** Controls grow less than content does, as the system's own bars do, so that large text leaves room for flights. */
export const MOST_CONTROL_SCALE = 1.3;

export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  return { isShort: height / fontScale < SHORT_BELOW, isNarrow: width / fontScale < NARROW_BELOW, fontScale };
}
