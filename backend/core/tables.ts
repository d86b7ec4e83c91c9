import type { AlertKind } from '@gyd/domain/alerts/alert';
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
  readings: {
    scope: Scope;
    /** A hash of the FEED setting that last wrote this scope. */
    feed: string;
    /** Goes up with every commit that changes a flight. */
    revision: number;
    polled_at: number;
    read_at: number;
    changed_at: number;
    generated_at: number | null;
    rows_skipped: number;
  };
  flights: { scope: Scope; id: string; record: string };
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
  /** `scope` is null for a follow made before the source's first read. */
  follows: { token: string; flight_id: string; scope: Scope | null };
  owed_alerts: {
    token: string;
    flight_id: string;
    kind: AlertKind;
    scope: Scope;
    alert_id: string;
    from_value: string | null;
    quiet: number;
    at: number;
    attempts: number;
    due_at: number;
  };
  recorded_messages: { seq: Generated<number>; token: string; alert_id: string; at: number; message: string };
}

export type Database = Kysely<Tables>;
