import { gzipSync } from 'node:zlib';
import { byScheduled } from '@gyd/domain/board/view';
import type { Direction, Flight } from '@gyd/domain/flights/flight';
import { type BakuDate, bakuMidnight, DAY, toIso, toMs } from '@gyd/domain/time';
import type { AirportState } from './state';

export interface BoardBytes {
  plain: Buffer;
  gzip: Buffer;
}

export const asServed = (flight: Flight, { reading }: AirportState) => ({
  ...flight,
  fetchedAt: toIso(reading.readAt),
});

function serialise(state: AirportState, date: BakuDate, direction: Direction): BoardBytes {
  const start = bakuMidnight(date);
  const flights = [...state.flights.values()]
    .map(({ flight }) => flight)
    .filter(
      (flight) =>
        flight.direction === direction && toMs(flight.scheduled) >= start && toMs(flight.scheduled) < start + DAY,
    )
    .sort(byScheduled);
  const plain = Buffer.from(JSON.stringify(flights.map((flight) => asServed(flight, state))));
  return { plain, gzip: gzipSync(plain) };
}

const boardsOf = new WeakMap<AirportState, Map<string, BoardBytes>>();

/** A board's JSON, serialised and compressed once for each read. */
export function boardBytes(state: AirportState, date: BakuDate, direction: Direction): BoardBytes {
  const boards = boardsOf.get(state) ?? new Map<string, BoardBytes>();
  const bytes = boards.get(date + direction) ?? serialise(state, date, direction);
  boardsOf.set(state, boards.set(date + direction, bytes));
  return bytes;
}
