import { type Clock, toIso } from '@gyd/domain/time';
import { oweAlerts } from '../alerts/queries';
import { LIMITS } from '../core/limits';
import { withDeadline } from '../core/loop';
import type { Database } from '../core/tables';
import type { Airport } from '../flights/airport';
import type { Reading, Tracked } from '../flights/state';
import { addHistory, clearFlights, saveFlights, saveReading } from '../flights/queries';
import { isAnotherSample, isFrozen, usableRows } from './judge';
import { type Read, reconcile } from './reconcile';
import type { Source } from './source';

interface Parts {
  db: Database;
  airport: Airport;
  source: Source;
  clock: Clock;
  staleAfter: number;
}

/** Reads the source once and commits flights, history and owed alerts together. Rejects when the read has failed. */
export async function poll({ db, airport, source, clock, staleAfter }: Parts, stopped: AbortSignal): Promise<void> {
  const snapshot = await withDeadline(LIMITS.readTimeout, stopped, (signal) => source.read(signal));
  const now = clock();
  const { scope } = snapshot;
  const stored = await airport.stateOf(scope);
  const last = stored?.reading;
  const generatedAt = snapshot.generatedAt === null ? null : Math.min(snapshot.generatedAt, now);
  const readAt = generatedAt ?? now;
  const read: Read = {
    rows: usableRows(snapshot, now),
    demo: scope !== 'live',
    readAt,
    previousReadAt: last?.readAt ?? readAt,
    unconfirmedAfter: staleAfter,
  };

  let known = stored?.flights ?? new Map<string, Tracked>();
  let result = reconcile(known, read);
  const replaces = isAnotherSample(snapshot, known.size, result);
  if (replaces) result = reconcile((known = new Map()), read);

  // A cache that hands back an older copy would otherwise announce the gate before last.
  if (
    result.hasNews &&
    !replaces &&
    last?.feed === airport.feed &&
    generatedAt !== null &&
    generatedAt < (last.generatedAt ?? 0)
  ) {
    throw new Error(`this copy, made at ${toIso(generatedAt)}, is older than one already read`);
  }

  if (last && !result.hasNews && isFrozen(known.values(), last, now)) {
    const frozen = { ...last, feed: airport.feed, polledAt: now, readAt: last.changedAt };
    await saveReading(db, frozen, last.revision);
    airport.show(frozen, known);
    throw new Error(`the source is frozen: nothing has changed since ${toIso(last.changedAt)}`);
  }

  const reading: Reading = {
    scope,
    feed: airport.feed,
    revision: (last?.revision ?? 0) + Number(result.records.length > 0),
    polledAt: now,
    readAt,
    changedAt: result.hasNews || !last ? readAt : last.changedAt,
    generatedAt,
    rowsSkipped: snapshot.skipped.length,
  };
  await db.transaction().execute(async (tx) => {
    await saveReading(tx, reading, last?.revision ?? null);
    if (replaces) await clearFlights(tx, scope);
    await saveFlights(tx, scope, result.records);
    await addHistory(tx, scope, result.history);
    await oweAlerts(tx, reading, result.alerts, now);
  });
  airport.show(reading, new Map([...known, ...result.records.map((record) => [record.flight.id, record] as const)]));
}
