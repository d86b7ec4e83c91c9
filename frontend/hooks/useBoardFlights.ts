import type { Direction, Flight } from '@gyd/domain/flights/flight';
import type { BakuDate } from '@gyd/domain/time';
import { useShallow } from 'zustand/react/shallow';
import { type DataState, useDataState } from '../stores/dataState';
import { boardKey, parseBoardKey, useFlights } from '../stores/flights';

/** Any of the six boards in scheduled order, or undefined while the device does not have it. */
export const useBoardFlights = (date: BakuDate, direction: Direction): Flight[] | undefined =>
  useFlights(({ boards }) => boards[boardKey(date, direction)]?.flights);

/** A board shows flights of the days beside it too, so its state is the worst of its direction's. */
export function useBoardDataState(date: BakuDate, direction: Direction): DataState {
  const key = boardKey(date, direction);
  const keys = useFlights(
    useShallow(({ boards }) =>
      boards[key] ? Object.keys(boards).filter((other) => parseBoardKey(other).direction === direction) : [key],
    ),
  );
  return useDataState(keys);
}
