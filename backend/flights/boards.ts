import { byScheduled } from '@gyd/domain/board/view';
import type { Direction, Flight } from '@gyd/domain/flights/flight';
import { type BakuDate, bakuMidnight, DAY, toIso, toMs } from '@gyd/domain/time';
import type { AirportState } from './state';

export const asServed = (flight: Flight, { status }: AirportState) => ({
  ...flight,
  fetchedAt: toIso(status.boards[flight.direction].readAt),
});

export function boardOf(state: AirportState, date: BakuDate, direction: Direction) {
  const start = bakuMidnight(date);
  return [...state.flights.values()]
    .map(({ flight }) => flight)
    .filter(
      (flight) =>
        flight.direction === direction && toMs(flight.scheduled) >= start && toMs(flight.scheduled) < start + DAY,
    )
    .sort(byScheduled)
    .map((flight) => asServed(flight, state));
}
