import { prepareSearch } from '@gyd/domain/board/search';
import { viewBoard } from '@gyd/domain/board/view';
import type { Flight } from '@gyd/domain/flights/flight';
import { addDays, dateOfDay } from '@gyd/domain/time';
import { useCallback, useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { refreshShownBoard } from '../services/flows/refresh';
import { useBoardChoice } from '../stores/boardChoice';
import { useMinute, useToday } from '../stores/clock';
import { useConnection } from '../stores/connection';
import { boardKey, useFlights } from '../stores/flights';
import { useFollows } from '../stores/follows';
import { useSettings } from '../stores/settings';
import { useKeepFresh } from './useKeepFresh';

const NONE: Flight[] = [];

/** The chosen day and direction, kept fresh while in view. Search and terminal are applied here, with no request. */
export function useBoard() {
  const { day, direction, query } = useBoardChoice();
  const chosen = useSettings(({ terminal }) => terminal);
  const followedIds = useFollows(useShallow(({ follows }) => follows.map(({ flightId }) => flightId)));
  const now = useMinute();
  const date = dateOfDay(day, useToday());
  const key = boardKey(date, direction);
  const board = useFlights(({ boards }) => boards[key]);
  const dayBefore = useFlights(({ boards }) =>
    day === 'today' ? (boards[boardKey(addDays(date, -1), direction)]?.flights ?? NONE) : null,
  );
  const failure = useConnection(({ failures }) => failures[key]);
  const flights = board?.flights ?? NONE;

  const refresh = useCallback(() => refreshShownBoard(date, direction), [date, direction]);
  useKeepFresh(refresh);
  useEffect(() => {
    const timer = setTimeout(() => prepareSearch([...flights, ...(dayBefore ?? [])]), 300);
    return () => clearTimeout(timer);
  }, [flights, dayBefore]);

  const view = useMemo(
    () => viewBoard({ board: flights, dayBefore, query, chosen, followedIds, now }),
    [flights, dayBefore, query, chosen, followedIds, now],
  );
  return { key, board, failure, view, chosen, followedIds, refresh };
}

export type BoardState = ReturnType<typeof useBoard>;
