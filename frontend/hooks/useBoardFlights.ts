import type { Direction, Flight } from '@gyd/domain/flights/flight';
import type { BakuDate } from '@gyd/domain/time';
import { useCallback, useMemo } from 'react';
import { refreshShownBoard } from '../services/flows/refresh';
import { useConnection } from '../stores/connection';
import { dataStateOf } from '../stores/dataState';
import { boardKey, useFlights } from '../stores/flights';
import { useKeepFresh } from './useKeepFresh';

/** Any of the six boards in scheduled order, or undefined while the device does not have it. */
export const useBoardFlights = (date: BakuDate, direction: Direction): Flight[] | undefined =>
  useFlights(({ boards }) => boards[boardKey(date, direction)]?.flights);

/** The board in view. It, and the other five after it, are kept fresh. */
export function useShownBoard(date: BakuDate, direction: Direction) {
  const key = boardKey(date, direction);
  const board = useFlights(({ boards }) => boards[key]);
  const failure = useConnection(({ failures }) => failures[key]);
  const refresh = useCallback(() => refreshShownBoard(date, direction), [date, direction]);
  useKeepFresh(refresh);
  const dataState = useMemo(() => dataStateOf(board, failure), [board, failure]);
  return { flights: board?.flights, dataState, refresh };
}
