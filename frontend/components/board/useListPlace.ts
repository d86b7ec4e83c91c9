import type { Flight } from '@gyd/domain/flights/flight';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';

/** The notes, the "earlier flights" rule, or a flight. */
export type Item = 'notes' | 'earlier' | Flight;

export const keyOf = (item: Item) => (typeof item === 'string' ? item : item.id);

interface Place {
  flight: Flight;
  isEarlier: boolean;
  /** How far the row's top lies above the top of the list's window. */
  offset: number;
}

/** The place's own flight while it stays on its side of the rule, else the first one there from its time on. */
function indexFor({ flight, isEarlier }: Place, items: Item[]): number {
  const rule = items.indexOf('earlier');
  const find = (test: (item: Flight) => boolean) =>
    items.findIndex((item, index) => typeof item !== 'string' && (isEarlier || index > rule) && test(item));
  return (
    [find(({ id }) => id === flight.id), find(({ scheduled }) => scheduled >= flight.scheduled), items.length - 1].find(
      (index) => index >= 0,
    ) ?? 0
  );
}

/**
 * Keeps the list at the same flight, or failing that the same time of day, whenever its rows change: a new chip,
 * or a refresh that adds or removes one. Another board starts at the top.
 */
export function useListPlace(items: Item[], boardKey: string) {
  const list = useRef<FlashListRef<Item>>(null);
  const place = useRef<Place | null>(null);
  const shown = useRef({ items, boardKey });
  const chipsHeight = useRef(0);
  const ownScrolls = useRef(0);

  const notePlace = useCallback(() => {
    const { current } = list;
    // Our own scrolls leave the place alone, so that a short list in between does not lose it.
    if (!current || ownScrolls.current > 0) return;
    const rows = shown.current.items;
    const top = current.getAbsoluteLastScrollOffset() - current.getFirstItemOffset();
    const endOf = (index: number) =>
      (current.getLayout(index)?.y ?? Infinity) + (current.getLayout(index)?.height ?? 0);
    let index = Math.max(0, current.getFirstVisibleIndex());
    while (index < rows.length && (rows[index] === 'earlier' || endOf(index) <= top + chipsHeight.current)) index++;
    const flight = rows[index];
    const offset = top - (current.getLayout(index)?.y ?? 0);
    const held = place.current;
    if (typeof flight !== 'object') place.current = null;
    // A late event from our own scroll finds the row that stands in for the place, which is not a new place.
    else if (held && indexFor(held, rows) === index) place.current = { ...held, offset };
    else place.current = { flight, isEarlier: index < rows.indexOf('earlier'), offset };
  }, []);

  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = { items, boardKey };
    const rule = items.indexOf('earlier');
    const ruleBefore = before.items.indexOf('earlier');
    if (boardKey !== before.boardKey || (rule === 1 && ruleBefore > 1)) {
      place.current = null;
      list.current?.scrollToTop({ animated: false });
    } else if (rule > 1 && ruleBefore === 1) {
      void list.current?.scrollToIndex({ index: rule, viewPosition: 0.7 });
    } else if (place.current && items.map(keyOf).join() !== before.items.map(keyOf).join()) {
      ownScrolls.current++;
      void list.current
        ?.scrollToIndex({ index: indexFor(place.current, items), viewOffset: place.current.offset })
        .then(() => ownScrolls.current--);
    }
  }, [items, boardKey]);

  const noteChipsHeight = useCallback((height: number) => void (chipsHeight.current = height), []);
  return { list, notePlace, noteChipsHeight };
}
