import type { Direction, Flight } from '@gyd/domain/flights/flight';
import type { BakuDate } from '@gyd/domain/time';
import { useShallow } from 'zustand/react/shallow';
import { refreshNow } from '../services/flows/live';
import { useDataState } from '../stores/dataState';
import { boardKey, parseBoardKey, useFlights } from '../stores/flights';

/** Any of the six boards in scheduled order, or undefined while the device does not have it. */
export const useBoardFlights = (date: BakuDate, direction: Direction): Flight[] | undefined =>
  useFlights(({ boards }) => boards[boardKey(date, direction)]?.flights);

/** The board in view. It shows flights of the days beside it too, so its state is the worst of its direction's. */
export function useShownBoard(date: BakuDate, direction: Direction) {
  const key = boardKey(date, direction);
  const keys = useFlights(
    useShallow(({ boards }) =>
      boards[key] ? Object.keys(boards).filter((other) => parseBoardKey(other).direction === direction) : [key],
    ),
  );
  return { flights: useBoardFlights(date, direction), dataState: useDataState(keys), refresh: refreshNow };
}
