import { keyOf, type Line, standIn } from '@gyd/domain/board/lines';
import { useDeferredValue, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
  useWindowDimensions,
} from 'react-native';
import { createRuler, HEAD, indexAt } from './ruler';

const USUAL_ROW_HEIGHT = 77;
/** Scroll positions are rounded to whole pixels. */
const SLACK = 1.5;

export interface Listing {
  lines: Line[];
  /** A new subject starts at the top. */
  subject: string;
  /** A new filter keeps the place. */
  filter: string;
}

/**
 * The list's place is the line under its sticky bar. The lines to draw are counted from that line, not from the scroll
 * position, so new lines are drawn at the right time of day in one pass, and the scroll position follows.
 */
export function useListPlace({ lines, subject, filter }: Listing) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const [ruler] = useState(createRuler);
  const [place, setPlace] = useState<{ subject: string; line: Line | null }>({ subject, line: null });
  const [isStuck, setIsStuck] = useState(false);
  /** How far the place's top lies above the bar's lower edge. With the head in view, there is no line, and this is the scroll position. */
  const offset = useRef(0);
  /** The scroll position; null while it has yet to be brought to the place. */
  const scrolled = useRef<number | null>(0);
  if (place.subject !== subject) setPlace({ subject, line: null });

  const keys = useMemo(() => lines.map(keyOf), [lines]);
  const index = useMemo(() => place.line && standIn(place.line, lines), [place.line, lines]);
  const edges = () => ruler.edges(keys, USUAL_ROW_HEIGHT * fontScale);
  const wanted = () =>
    Math.max(0, offset.current + (index === null ? 0 : ruler.heightOf(HEAD) + (edges()[index] ?? 0)));

  /** Scrolls only if the place lies elsewhere than it did, so that a finger's own scrolling is left alone. */
  function returnToPlace() {
    ruler.measure();
    const y = wanted();
    if (Math.abs(y - (scrolled.current ?? Infinity)) < SLACK) return;
    scrolled.current = ruler.isCovered() ? null : y;
    const scroll = () => scroller.current?.scrollTo({ y, animated: false });
    scroll();
    // Android runs a scroll before the changes that came with it, which its own anchor then corrects a second time.
    if (Platform.OS !== 'web' && index !== null) requestAnimationFrame(scroll);
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    if (ruler.isCovered()) return;
    if (scrolled.current === null) return returnToPlace();
    scrolled.current = Math.max(0, contentOffset.y);
    const depth = contentOffset.y - ruler.heightOf(HEAD);
    setIsStuck(depth > 0);
    // A list too short to reach the place has not left it, so the next filter returns to the same time of day.
    const nearest = Math.min(wanted(), contentSize.height - layoutMeasurement.height);
    if (Math.abs(nearest - contentOffset.y) < SLACK) return;
    const tops = edges();
    const top = indexAt(tops, depth);
    const line = depth < 0 ? null : (lines[top] ?? null);
    offset.current = line ? depth - (tops[top] ?? 0) : contentOffset.y;
    setPlace((before) => (before.line === line ? before : { subject, line }));
  }

  // A tap is answered with what fits on the screen. A screenful more on each side follows.
  const hasMargins = useDeferredValue(subject + filter, '') === subject + filter;
  const onLines = useEffectEvent(returnToPlace);
  useLayoutEffect(() => ruler.measure());
  useLayoutEffect(() => void (offset.current = 0), [subject]);
  useLayoutEffect(() => void (scrolled.current = null), [subject, filter]);
  useLayoutEffect(() => onLines(), [lines, subject, filter, hasMargins]);

  const tops = edges();
  const end = tops.at(-1) ?? 0;
  const from = index === null ? -ruler.heightOf(HEAD) : Math.min(tops[index] ?? 0, end - windowHeight);
  const margin = hasMargins ? windowHeight : 0;
  const first = indexAt(tops, from - margin);
  const last = indexAt(tops, from + windowHeight + margin);

  return {
    scroller,
    ruler,
    isStuck,
    drawn: lines.slice(first, last + 1),
    spaceAbove: tops[first] ?? 0,
    spaceBelow: end - (tops[last + 1] ?? end),
    onScroll,
    returnToPlace,
    scrollToTop() {
      offset.current = 0;
      setPlace({ subject, line: null });
      scroller.current?.scrollTo({ y: 0, animated: false });
    },
    /** Puts `line` in the middle of the screen when the lines next change. */
    centre(line: Line) {
      offset.current = -windowHeight / 2;
      setPlace({ subject, line });
    },
  };
}
