import type { HistoryEntry } from '@gyd/domain/flights/flight';
import type { Language } from '@gyd/domain/language';
import type { Generated, Kysely } from 'kysely';

/**
 * Flights are stored apart by where they come from, so that invented ones never mix with real ones:
 * the built-in demo airport, a feed marked as demo, or the real airport through any source.
 */
export type Scope = 'demo' | 'sample' | 'live';

/** Times are milliseconds since the epoch. */
export interface Tables {
  /** `status` is a SourceStatus in JSON. */
  sources: { scope: Scope; revision: number; status: string };
  /** `record` is a StoredFlight in JSON. */
  flights: { scope: Scope; id: string; news_revision: number; record: string };
  history: {
    seq: Generated<number>;
    scope: Scope;
    flight_id: string;
    at: number;
    field: HistoryEntry['field'];
    from_value: string | null;
    to_value: string | null;
  };
  devices: { token: string; language: Language; app_version: string; updated_at: number };
  follows: {
    token: string;
    flight_id: string;
    /** Null for a follow made before the source's first read. */
    scope: Scope | null;
    /** What this follower has been told, in JSON. Null until there is a first word. */
    told: Generated<string | null>;
    /** What they have been told instead, if a send that got no answer in time did arrive. */
    maybe_told: Generated<string | null>;
    /** Nothing is owed while this is the flight's `news_revision`. */
    told_revision: Generated<number>;
    /** Failed sends in a row. */
    attempts: Generated<number>;
    /** When to try again, or to look at a live activity again. */
    due_at: Generated<number | null>;
  };
  /** `status` is a SenderStatus in JSON. */
  senders: { name: 'gateway'; status: string };
  recorded_messages: { seq: Generated<number>; token: string; alert_id: string; at: number; message: string };
}

export type Database = Kysely<Tables>;
