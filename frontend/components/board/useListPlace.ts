import { keyOf, type Line, standIn } from '@gyd/domain/board/lines';
import { startTransition, useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
  useWindowDimensions,
} from 'react-native';
import { createRuler, HEAD, indexAt } from './ruler';

const USUAL_ROW_HEIGHT = 77;
const MARGINS_AFTER = 200;
/** Scroll positions are rounded to whole pixels. */
const SLACK = 1.5;

export interface Listing {
  lines: Line[];
  /** A new subject starts at the top. */
  subject: string;
  /** A new filter keeps the place. */
  filter: string;
  /** The room that the tab bar takes. */
  clearance: number;
}

interface Place {
  subject: string;
  /** Null while the head is in view. */
  line: Line | null;
  /** The offset from it in whole rows, which is all that drawing needs. */
  rowsOn: number;
}

/**
 * The list's place is the line under its sticky bar. The lines to draw are counted from that line, not from the scroll
 * position, so new lines are drawn at the right time of day in one pass, and the scroll position follows.
 */
export function useListPlace({ lines, subject, filter, clearance }: Listing) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const rowHeight = USUAL_ROW_HEIGHT * fontScale;
  const scroller = useRef<ScrollView>(null);
  const [ruler] = useState(createRuler);
  const [place, setPlace] = useState<Place>({ subject, line: null, rowsOn: 0 });
  const [isStuck, setIsStuck] = useState(false);
  /** How far the list has scrolled past the start of the place's line, or of the head. */
  const offset = useRef(0);
  /** The scroll position; null while it has yet to be brought to the place. */
  const scrolled = useRef<number | null>(0);
  if (place.subject !== subject) setPlace({ subject, line: null, rowsOn: 0 });

  // A tap or a key is answered with what fits on the screen. A screenful more on each side follows.
  const [marginsFor, setMarginsFor] = useState<string | null>(null);
  const hasMargins = marginsFor === subject + filter;
  if (marginsFor !== null && !hasMargins) setMarginsFor(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setMarginsFor(subject + filter)), MARGINS_AFTER);
    return () => clearTimeout(timer);
  }, [subject, filter]);

  const keys = useMemo(() => lines.map(keyOf), [lines]);
  const index = useMemo(() => place.line && standIn(place.line, lines), [place.line, lines]);
  const edges = () => ruler.edges(keys, rowHeight);
  const wanted = () =>
    Math.max(0, offset.current + (index === null ? 0 : ruler.heightOf(HEAD) + (edges()[index] ?? 0)));

  function movePlace(line: Line | null, by: number) {
    offset.current = by;
    const rowsOn = Math.floor(by / rowHeight);
    setPlace((before) => (before.line === line && before.rowsOn === rowsOn ? before : { subject, line, rowsOn }));
  }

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
    setMarginsFor(subject + filter);
    const tops = edges();
    const top = indexAt(tops, depth);
    const line = depth < 0 ? null : (lines[top] ?? null);
    movePlace(line, line ? depth - (tops[top] ?? 0) : contentOffset.y);
  }

  const onLines = useEffectEvent(returnToPlace);
  useLayoutEffect(() => ruler.measure());
  useLayoutEffect(() => void (offset.current = 0), [subject]);
  useLayoutEffect(() => void (scrolled.current = null), [subject, filter]);
  useLayoutEffect(() => onLines(), [lines, subject, filter, hasMargins]);

  const tops = edges();
  const end = tops.at(-1) ?? 0;
  const start = index === null ? -ruler.heightOf(HEAD) : (tops[index] ?? 0);
  const from = Math.min(start + place.rowsOn * rowHeight, end + clearance - windowHeight);
  const margin = hasMargins ? windowHeight : 0;
  const first = indexAt(tops, from - margin);
  const last = indexAt(tops, from + windowHeight - clearance + margin);

  return {
    scroller,
    ruler,
    isStuck: isStuck && index !== null,
    drawn: lines.slice(first, last + 1),
    spaceAbove: tops[first] ?? 0,
    spaceBelow: end - (tops[last + 1] ?? end),
    onScroll,
    returnToPlace,
    scrollToTop() {
      movePlace(null, 0);
      scroller.current?.scrollTo({ y: 0, animated: false });
    },
    /** Puts `line` in the middle of the screen when the lines next change. */
    centre: (line: Line) => movePlace(line, -windowHeight / 2),
  };
}
