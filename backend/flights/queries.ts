import type { HistoryEntry } from '@gyd/domain/flights/flight';
import { HISTORY_LIMIT } from '@gyd/domain/flights/history';
import { toIso, toMs } from '@gyd/domain/time';
import { inChunks } from '../core/database';
import type { Database, Scope } from '../core/tables';
import type { Reading, Tracked } from './state';

const readings = (db: Database) =>
  db
    .selectFrom('readings')
    .select([
      'scope',
      'feed',
      'revision',
      'polled_at as polledAt',
      'read_at as readAt',
      'changed_at as changedAt',
      'generated_at as generatedAt',
      'rows_skipped as rowsSkipped',
    ]);

export const readingOf = (db: Database, scope: Scope): Promise<Reading | undefined> =>
  readings(db).where('scope', '=', scope).executeTakeFirst();

export const latestReading = (db: Database, feed: string): Promise<Reading | undefined> =>
  readings(db).where('feed', '=', feed).orderBy('polled_at', 'desc').executeTakeFirst();

/** Rejects unless the stored revision is the one that the caller started from, so that two pollers never both commit a change. */
export async function saveReading(db: Database, reading: Reading, startedFrom: number | null): Promise<void> {
  const { scope, feed, revision } = reading;
  const row = {
    scope,
    feed,
    revision,
    polled_at: reading.polledAt,
    read_at: reading.readAt,
    changed_at: reading.changedAt,
    generated_at: reading.generatedAt,
    rows_skipped: reading.rowsSkipped,
  };
  const saved = await db
    .insertInto('readings')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('scope')
        .doUpdateSet(row)
        .where('readings.revision', '=', startedFrom ?? -1),
    )
    .returning('scope')
    .executeTakeFirst();
  if (!saved) throw new Error('another instance committed this read first');
}

export async function loadFlights(db: Database, scope: Scope): Promise<Map<string, Tracked>> {
  const rows = await db.selectFrom('flights').select(['id', 'record']).where('scope', '=', scope).execute();
  return new Map(rows.map(({ id, record }) => [id, JSON.parse(record) as Tracked]));
}

export async function saveFlights(db: Database, scope: Scope, records: Tracked[]): Promise<void> {
  for (const chunk of inChunks(records)) {
    await db
      .insertInto('flights')
      .values(chunk.map((record) => ({ scope, id: record.flight.id, record: JSON.stringify(record) })))
      .onConflict((conflict) =>
        conflict.columns(['scope', 'id']).doUpdateSet((row) => ({ record: row.ref('excluded.record') })),
      )
      .execute();
  }
}

/** Deletes the flights named, or all of the scope's, with their history. */
export async function clearFlights(db: Database, scope: Scope, ids?: string[]): Promise<void> {
  await db
    .deleteFrom('flights')
    .where('scope', '=', scope)
    .$if(Boolean(ids), (query) => query.where('id', 'in', ids ?? []))
    .execute();
  await db
    .deleteFrom('history')
    .where('scope', '=', scope)
    .$if(Boolean(ids), (query) => query.where('flight_id', 'in', ids ?? []))
    .execute();
}

export async function addHistory(db: Database, scope: Scope, entries: HistoryEntry[]): Promise<void> {
  for (const chunk of inChunks(entries)) {
    const rows = chunk.map(({ flightId, at, field, from, to }) => ({
      scope,
      flight_id: flightId,
      at: toMs(at),
      field,
      from_value: from,
      to_value: to,
    }));
    await db.insertInto('history').values(rows).execute();
  }
}

export async function historyOf(db: Database, scope: Scope, flightId: string): Promise<HistoryEntry[]> {
  const rows = await db
    .selectFrom('history')
    .select(['at', 'field', 'from_value as from', 'to_value as to'])
    .where('flight_id', '=', flightId)
    .where('scope', '=', scope)
    .orderBy('seq', 'desc')
    .limit(HISTORY_LIMIT)
    .execute();
  return rows.map((row) => ({ flightId, ...row, at: toIso(row.at) }));
}
