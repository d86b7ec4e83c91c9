import type { Direction, Flight } from '@gyd/domain/flights/flight';
import type { Building } from '@gyd/domain/flights/terminal';
import type { Scope } from '../core/tables';

/** A flight, and what the server remembers in order to read its next row. */
export interface FlightRecord {
  flight: Flight;
  /** While reads do not list it: the first that did not, and the last that did. */
  missing: { since: number; lastListedAt: number } | null;
  /** What its last row said, which the flight may not have taken over. */
  said: Pick<Flight, 'status' | 'actual'>;
  /** These outlast a blank, so that the next value is measured against them. */
  lastKnown: { building: Building | null; gate: string | null; checkInDesk: string | null };
  /** The ids of twins that turned out to be this flight. */
  formerIds: string[];
  /** The revision that first held it. */
  firstRevision: number;
}

export interface StoredFlight extends FlightRecord {
  /** The revision that last changed the flight. */
  revision: number;
  /** The same, leaving aside the aircraft's position, of which nobody is told. */
  newsRevision: number;
}

/** How the reads of one direction stand. A source can lose its arrivals and keep its departures. */
export interface BoardStatus {
  /** When the source last listed it well. */
  readAt: number;
  /** Reads in a row since then, counted until they make it stale. */
  failures: number;
}

/** How the reads of a scope stand. */
export interface SourceStatus {
  scope: Scope;
  /** A hash of the FEED setting that last wrote this scope. */
  feed: string;
  /** Rises with every change to a flight or to staleness. It is at least the time, so it also rises across scopes and wipes. */
  revision: number;
  /** The earlier revisions from which the changed flights tell the whole story. A restored backup lacks some. */
  earlierRevisions: number[];
  boards: Record<Direction, BoardStatus>;
  /** When the source last said something new. */
  changedAt: number;
  /** The latest `generatedAt` so far, by the source's own clock. */
  generatedAt: number | null;
  rowsSkipped: number;
}

export interface AirportState {
  status: SourceStatus;
  flights: ReadonlyMap<string, StoredFlight>;
}
