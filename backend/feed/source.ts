import type { Direction, Flight } from '@gyd/domain/flights/flight';
import type { Scope } from '../core/tables';

/** Parts of a row that a source may fail to give. */
export type RowPart =
  'city' | 'building' | 'revised' | 'actual' | 'gate' | 'checkInDesk' | 'checkInOpen' | 'boardingStart' | 'position';

/** One flight as a source tells it, in our spelling. */
export type FeedRow = Omit<
  Flight,
  'id' | 'firstScheduled' | 'finishedAt' | 'movedFrom' | 'movedAt' | 'formerGate' | 'unconfirmedSince' | 'demo'
> & {
  /** The parts that were not understood or not fetched yet. They are blank here, and the known ones stand. */
  unread: RowPart[];
  /** Its status is `scheduled` only because the source gave none. */
  isStatusBlank: boolean;
};

export interface Rows {
  rows: FeedRow[];
  /** Why each unusable row was left out. */
  skipped: string[];
  /** The values that were not understood in rows that stand, each with its flight. */
  doubts: string[];
}

export interface Snapshot extends Rows {
  scope: Scope;
  generatedAt: number | null;
}

/** What one read of the source listed. */
export interface Listing {
  rows: FeedRow[];
  demo: boolean;
  readAt: number;
  previousReadAt: Record<Direction, number>;
  /** How long a flight may be missing before it is marked. */
  unconfirmedAfter: number;
  /** The revision that its changes will have. */
  revision: number;
}

export interface Source {
  /** Shown by `/health`, so never an address. */
  name: 'demo' | 'official' | 'json';
  /** Rejects, naming the cause, unless it has the whole board. `known` helps where a row can be read in two ways. */
  read(signal: AbortSignal, known?: Flight[]): Promise<Snapshot>;
  /** For a source that keeps gates on a page for each flight: reads the next such page that is due, if any. */
  readNextPage?(signal: AbortSignal): Promise<void>;
}
