import type { HistoryEntry } from '@gyd/domain/flights/flight';
import { HISTORY_LIMIT } from '@gyd/domain/flights/history';
import { toIso, toMs } from '@gyd/domain/time';
import { inChunks } from '../core/database';
import type { Database, Scope } from '../core/tables';
import type { SourceStatus, StoredFlight } from './state';

/** Every scope's status, the one last written first. */
export async function loadStatuses(db: Database): Promise<SourceStatus[]> {
  const rows = await db.selectFrom('sources').select('status').orderBy('revision', 'desc').execute();
  return rows.map(({ status }) => JSON.parse(status) as SourceStatus);
}

/** Rejects unless the stored revision is the one that the caller started from, so that two pollers never both commit a change. */
export async function saveStatus(db: Database, status: SourceStatus, startedFrom: number | null): Promise<void> {
  const row = { scope: status.scope, revision: status.revision, status: JSON.stringify(status) };
  const saved = await db
    .insertInto('sources')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('scope')
        .doUpdateSet(row)
        .where('sources.revision', '=', startedFrom ?? -1),
    )
    .returning('scope')
    .executeTakeFirst();
  if (!saved) throw new Error('another instance committed this read first');
}

export async function loadFlights(db: Database, scope: Scope): Promise<Map<string, StoredFlight>> {
  const rows = await db.selectFrom('flights').select(['id', 'record']).where('scope', '=', scope).execute();
  return new Map(rows.map(({ id, record }) => [id, JSON.parse(record) as StoredFlight]));
}

export async function saveFlights(db: Database, scope: Scope, flights: StoredFlight[]): Promise<void> {
  for (const chunk of inChunks(flights)) {
    const rows = chunk.map((stored) => ({
      scope,
      id: stored.flight.id,
      news_revision: stored.newsRevision,
      record: JSON.stringify(stored),
    }));
    await db
      .insertInto('flights')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['scope', 'id']).doUpdateSet((row) => ({
          news_revision: row.ref('excluded.news_revision'),
          record: row.ref('excluded.record'),
        })),
      )
      .execute();
  }
}

/** Deletes flights with their history. */
export async function deleteFlights(db: Database, scope: Scope, allIds: string[]): Promise<void> {
  for (const ids of inChunks(allIds)) {
    await db.deleteFrom('flights').where('scope', '=', scope).where('id', 'in', ids).execute();
    await db.deleteFrom('history').where('scope', '=', scope).where('flight_id', 'in', ids).execute();
  }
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
