import type { Stamp } from '@gyd/domain/api/freshness';
import { type Direction, DIRECTIONS, type Flight, type HistoryEntry } from '@gyd/domain/flights/flight';
import { type BakuDate, bakuDate, dateOfDay, DAYS } from '@gyd/domain/time';
import { create } from 'zustand';
import { currentTime } from './clock';

/** The revision of what may have changed unseen. It must be loaded again, and any reply outranks it. */
export const NO_REVISION = -1;

export interface HeldFlight {
  flight: Flight;
  /** Of the latest reply that carried it, or showed that it had not changed. */
  stamp: Stamp;
  /** Its board's key; null once that board has stopped listing it. */
  board: string | null;
  /** Null until anything of it is known. */
  history: HistoryEntry[] | null;
}

/** A view of the held flights, in scheduled order. It exists once the server has listed the whole board. */
export interface Board {
  flights: Flight[];
  stamp: Stamp;
}

export interface Flights {
  flights: ReadonlyMap<string, HeldFlight>;
  boards: Record<string, Board>;
  /** Whether the backend serves demo data; null until it has answered. */
  demo: boolean | null;
}

/** Only `intake.ts` writes to it. */
export const useFlights = create<Flights>(() => ({ flights: new Map(), boards: {}, demo: null }));

/** By date, never by "today", so that midnight cannot pass one day's cache off as another's. */
export const boardKey = (date: BakuDate, direction: Direction) => `${date}-${direction}`;

export const parseBoardKey = (key: string) => ({ date: key.slice(0, -4), direction: key.slice(-3) as Direction });

export const currentBoardKeys = (): string[] =>
  DAYS.flatMap((day) => DIRECTIONS.map((direction) => boardKey(dateOfDay(day, bakuDate(currentTime())), direction)));

/** What is loaded to keep a flight fresh: its board if the device holds that, else the flight alone, under its id. */
export function keyOfFlight({ flights, boards }: Flights, id: string): string {
  const board = flights.get(id)?.board;
  return board && boards[board] ? board : id;
}

export const stampOf = ({ flights, boards }: Flights, key: string): Stamp | undefined =>
  (boards[key] ?? flights.get(key))?.stamp;

/** False for a board or flight that is not held, or must be loaded again. */
export const isRevised = (state: Flights, key: string): boolean =>
  (stampOf(state, key)?.revision ?? NO_REVISION) !== NO_REVISION;

/** Those of these flights that the device holds, each with the time of its data. */
export const heldFlights = (ids: string[]): { flight: Flight; fetchedAt: string }[] =>
  ids
    .flatMap((id) => useFlights.getState().flights.get(id) ?? [])
    .map(({ flight, stamp }) => ({ flight, fetchedAt: stamp.fetchedAt }));
