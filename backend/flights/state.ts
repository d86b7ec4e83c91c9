import type { Announced } from '@gyd/domain/alerts/announce';
import type { Flight } from '@gyd/domain/flights/flight';
import type { Scope } from '../core/tables';

/** What the server stores of a flight. */
export interface Tracked {
  flight: Flight;
  announced: Announced;
  /** The last read that listed it, while reads do not. */
  missingSince: number | null;
}

/** The last good read of a scope. The columns of `readings` explain its fields. */
export interface Reading {
  scope: Scope;
  feed: string;
  revision: number;
  polledAt: number;
  readAt: number;
  changedAt: number;
  generatedAt: number | null;
  rowsSkipped: number;
}

export interface AirportState {
  reading: Reading;
  flights: Map<string, Tracked>;
}
