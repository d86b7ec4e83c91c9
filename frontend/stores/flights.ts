import type { Freshness } from '@gyd/domain/api/freshness';
import { type Direction, DIRECTIONS, type Flight, type HistoryEntry } from '@gyd/domain/flights/flight';
import { diffFlight, HISTORY_LIMIT, mergeHistory } from '@gyd/domain/flights/history';
import { type BakuDate, bakuDate, dateOfDay, DAYS } from '@gyd/domain/time';
import { deepEqual } from 'fast-equals';
import { create } from 'zustand';

export interface Received {
  freshness: Freshness;
  receivedAt: number;
}

export interface Board extends Received {
  flights: Flight[];
}

/** A flight that is followed or open. It outlives its board. */
export interface Watched extends Received {
  flight: Flight;
  /** Null until anything of it is known. */
  history: HistoryEntry[] | null;
}

interface Flights {
  boards: Record<string, Board>;
  watched: Record<string, Watched>;
  /** Whether the backend serves demo data; null until it has answered. */
  demo: boolean | null;
}

export const useFlights = create<Flights>(() => ({ boards: {}, watched: {}, demo: null }));

/** By date, never by "today", so that midnight cannot pass one day's cache off as another's. */
export const boardKey = (date: BakuDate, direction: Direction) => `${date}-${direction}`;

export const boardsAround = (today: BakuDate) =>
  DAYS.flatMap((day) => DIRECTIONS.map((direction) => ({ date: dateOfDay(day, today), direction })));

export const keep = <Value>(record: Record<string, Value>, isKept: (key: string, value: Value) => boolean) =>
  Object.fromEntries(Object.entries(record).filter(([key, value]) => isKept(key, value)));

/** Keeps the object of an unchanged flight, so that its row does not render again. */
const unlessSame = (known: Flight | undefined, flight: Flight) => (known && deepEqual(known, flight) ? known : flight);

function updated(known: Watched | undefined, flight: Flight, received: Received): Watched {
  if (!known) return { ...received, flight, history: null };
  // A demo flight may carry a real one's id. It is not news of that flight.
  if (flight.demo && !known.flight.demo) return known;
  const changes = diffFlight(known.flight, flight, received.freshness.fetchedAt).reverse();
  const history = changes.length > 0 ? [...changes, ...(known.history ?? [])].slice(0, HISTORY_LIMIT) : known.history;
  return { ...received, flight: unlessSame(known.flight, flight), history };
}

/** `isNewest` tells whether this reply is still the latest word on a flight; a slow one may not be. */
export function receiveBoard(
  key: string,
  flights: Flight[],
  received: Received,
  isNewest: (id: string) => boolean,
): void {
  useFlights.setState(({ boards, watched }) => {
    const known = new Map(boards[key]?.flights.map((flight) => [flight.id, flight]));
    const news: Record<string, Watched> = {};
    const rows = flights.map((flight) => {
      const held = watched[flight.id];
      if (held && !isNewest(flight.id)) return held.flight;
      if (held) news[flight.id] = updated(held, flight, received);
      return unlessSame(known.get(flight.id), flight);
    });
    return { boards: { ...boards, [key]: { ...received, flights: rows } }, watched: { ...watched, ...news } };
  });
}

export function receiveFlight(flight: Flight, received: Received): void {
  useFlights.setState(({ boards, watched }) => {
    const key = boardKey(bakuDate(flight.scheduled), flight.direction);
    const board = boards[key];
    const isChanged = board?.flights.some((row) => row.id === flight.id && !deepEqual(row, flight));
    return {
      watched: { ...watched, [flight.id]: updated(watched[flight.id], flight, received) },
      boards:
        board && isChanged
          ? {
              ...boards,
              [key]: { ...board, flights: board.flights.map((row) => (row.id === flight.id ? flight : row)) },
            }
          : boards,
    };
  });
}

export function receiveHistory(id: string, entries: HistoryEntry[]): void {
  const { watched } = useFlights.getState();
  const known = watched[id];
  if (known)
    useFlights.setState({
      watched: { ...watched, [id]: { ...known, history: mergeHistory(entries, known.history ?? []) } },
    });
}

/** The flight as a cached board has it. */
export function findOnBoards(boards: Flights['boards'], id: string): Watched | undefined {
  for (const { flights, ...received } of Object.values(boards).sort((a, b) => b.receivedAt - a.receivedAt)) {
    const flight = flights.find((row) => row.id === id);
    if (flight) return { ...received, flight, history: null };
  }
  return undefined;
}

/** Starts keeping a flight's changes, from what a cached board knows of it. */
export function watchFlight(id: string): Watched | undefined {
  const { boards, watched } = useFlights.getState();
  const found = watched[id] ?? findOnBoards(boards, id);
  if (found && !watched[id]) useFlights.setState({ watched: { ...watched, [id]: found } });
  return found;
}

/** Those of these flights that the device holds, each with the time of its data. */
export function heldFlights(ids: string[]): { flight: Flight; fetchedAt: string }[] {
  const { watched } = useFlights.getState();
  return ids
    .flatMap((id) => watched[id] ?? [])
    .map(({ flight, freshness }) => ({ flight, fetchedAt: freshness.fetchedAt }));
}
