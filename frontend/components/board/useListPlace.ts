import { keyOf, type Line, standIn } from '@gyd/domain/board/lines';
import { startTransition, useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  type FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  useWindowDimensions,
} from 'react-native';
import { createRuler } from './ruler';

const USUAL_ROW_HEIGHT = 77;
const SETTLED_AFTER = 150;
/** Scroll positions are rounded to whole pixels. */
const SLACK = 1.5;

/** What stands before the lines: the head scrolls away, and the bar stays. */
export const TOP = ['head', 'bar'] as const;
export const BAR = TOP.indexOf('bar');
export type Item = (typeof TOP)[number] | Line;
export const keyOfItem = (item: Item): string => (typeof item === 'string' ? item : keyOf(item));

export interface Listing {
  lines: Line[];
  /** A new subject starts at the top. */
  subject: string;
  /** A new filter keeps the place. */
  filter: string;
}

/** The line under the bar, or null for the head, and how far the list has scrolled past its start. */
type Place = { line: Line | null; past: number };
const START: Place = { line: null, past: 0 };

/** When the lines change, the list returns to the line that was under its bar, or to that line's time of day. */
export function useListPlace({ lines, subject, filter }: Listing) {
  const { height, fontScale } = useWindowDimensions();
  const list = useRef<FlatList<Item>>(null);
  const [ruler] = useState(createRuler);
  const [isStuck, setIsStuck] = useState(false);
  const place = useRef(START);
  /** The scroll position; null while it has yet to be brought to the place. */
  const scrolled = useRef<number | null>(0);

  const items = useMemo((): Item[] => [...TOP, ...lines], [lines]);
  const keys = useMemo(() => items.map(keyOfItem), [items]);
  const layoutOf = (index: number) => ruler.layoutOf(keys, index, USUAL_ROW_HEIGHT * fontScale);
  const positionOfLine = (index: number) => layoutOf(TOP.length + index).offset - layoutOf(BAR).length;
  const positionOf = ({ line, past }: Place) => Math.max(0, past + (line ? positionOfLine(standIn(line, lines)) : 0));
  const scrollTo = (offset: number) => list.current?.scrollToOffset({ offset, animated: false });

  /** Scrolls only if the place lies elsewhere than it did, so that a finger's own scrolling is left alone. */
  function returnToPlace() {
    const isShown = ruler.measure();
    const y = positionOf(place.current);
    if (Math.abs(y - (scrolled.current ?? Infinity)) < SLACK) return;
    scrolled.current = isShown ? y : null;
    scrollTo(y);
    // Android runs a scroll before the changes that came with it, which its own anchor then corrects a second time.
    if (Platform.OS !== 'web' && place.current.line) requestAnimationFrame(() => scrollTo(y));
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    if (!ruler.measure()) return void (scrolled.current = null);
    if (scrolled.current === null) return returnToPlace();
    const y = (scrolled.current = Math.max(0, contentOffset.y));
    setIsStuck(y > positionOfLine(0));
    // A list too short to reach the place has not left it, so the next filter returns to the same time of day.
    const nearest = Math.min(positionOf(place.current), contentSize.height - layoutMeasurement.height);
    if (Math.abs(Math.max(0, nearest) - y) < SLACK) return;
    const index = lines.findLastIndex((_, at) => positionOfLine(at) <= y);
    place.current = { line: lines[index] ?? null, past: index < 0 ? y : y - positionOfLine(index) };
  }

  /** A covered list is told that it is at its top, and hears otherwise only if it moves once it shows again. */
  function onLayout() {
    if (scrolled.current === null) scrollTo(0);
    returnToPlace();
  }

  // A tap or a key is answered with the lines that fit on the screen. Those around them follow after a pause.
  const [settledOn, setSettledOn] = useState<string | null>(subject + filter);
  const isSettled = settledOn === subject + filter;
  if (settledOn !== null && !isSettled) setSettledOn(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettledOn(subject + filter)), SETTLED_AFTER);
    return () => clearTimeout(timer);
  }, [subject, filter]);

  function mustWait(item: Item, index: number) {
    if (isSettled || ruler.isDrawn(keyOfItem(item))) return false;
    const top = Math.min(positionOf(place.current), positionOfLine(lines.length) - height);
    const line = index - TOP.length;
    return positionOfLine(line + 1) <= top || layoutOf(index).offset >= Math.max(0, top) + height;
  }

  const onLines = useEffectEvent(returnToPlace);
  useLayoutEffect(() => void (place.current = START), [subject]);
  useLayoutEffect(() => void (scrolled.current = null), [subject, filter]);
  useLayoutEffect(() => onLines(), [lines, subject, filter, isSettled]);

  return {
    list,
    items,
    layoutOf,
    refFor: ruler.refFor,
    mustWait,
    isStuck,
    onScroll,
    onLayout,
    scrollToTop() {
      place.current = START;
      scrollTo(0);
    },
    /** Puts `line` in the middle of the screen when the lines next change. */
    centre: (line: Line) => void (place.current = { line, past: -height / 2 }),
  };
}
