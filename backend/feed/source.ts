import type { Flight } from '@gyd/domain/flights/flight';
import type { Scope } from '../core/tables';

/** One flight as a source tells it, in our spelling. */
export type FeedRow = Omit<
  Flight,
  'id' | 'firstScheduled' | 'finishedAt' | 'movedFrom' | 'movedAt' | 'formerGate' | 'unconfirmedSince' | 'demo'
> & {
  /** The source has yet to learn the gate and desk, so the known ones stand. */
  gateUnread?: boolean;
};

export interface Rows {
  rows: FeedRow[];
  /** Why each unusable row was left out. */
  skipped: string[];
  /** Words and optional values that were not understood in rows that stand. */
  doubts: string[];
}

export interface Snapshot extends Rows {
  scope: Scope;
  generatedAt: number | null;
}

export interface Source {
  /** Shown by `/health`, so never an address. */
  name: 'demo' | 'official' | 'json';
  /** Rejects, naming the cause, unless it has the whole board. */
  read(signal: AbortSignal): Promise<Snapshot>;
  /** Does one step of the work that the source keeps apart from its reads. */
  tend?(signal: AbortSignal): Promise<void>;
}
