import { prepareSearch } from '@gyd/domain/board/search';
import { viewBoard } from '@gyd/domain/board/view';
import type { Flight } from '@gyd/domain/flights/flight';
import { addDays, dateOfDay } from '@gyd/domain/time';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useBoardChoice } from '../stores/boardChoice';
import { useMinute, useToday } from '../stores/clock';
import { useFollows } from '../stores/follows';
import { useSettings } from '../stores/settings';
import { useBoardFlights, useShownBoard } from './useBoardFlights';

const NONE: Flight[] = [];

/** The chosen day and direction, kept fresh while in view. Search and terminal are applied here, with no request. */
export function useBoard() {
  const { day, direction, query } = useBoardChoice();
  const chosen = useSettings(({ terminal }) => terminal);
  const followedIds = useFollows(useShallow(({ follows }) => follows.map(({ flightId }) => flightId)));
  const now = useMinute();
  const date = dateOfDay(day, useToday());
  const key = `${date}-${direction}`;
  const { flights: board, dataState, refresh } = useShownBoard(date, direction);
  const previous = useBoardFlights(addDays(date, -1), direction);
  const dayBefore = day === 'today' ? (previous ?? NONE) : null;
  const flights = board ?? NONE;

  useEffect(() => {
    const timer = setTimeout(() => prepareSearch([...flights, ...(dayBefore ?? [])]), 300);
    return () => clearTimeout(timer);
  }, [flights, dayBefore]);

  const view = useMemo(
    () => viewBoard({ board: flights, dayBefore, query, chosen, followedIds, now }),
    [flights, dayBefore, query, chosen, followedIds, now],
  );
  return { key, board, dataState, view, chosen, followedIds, refresh };
}

export type BoardState = ReturnType<typeof useBoard>;
