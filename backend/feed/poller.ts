import { type Direction, DIRECTIONS } from '@gyd/domain/flights/flight';
import { outcomeOf } from '@gyd/domain/flights/phase';
import { remembered } from '@gyd/domain/remembered';
import { type Clock, MINUTE, toIso } from '@gyd/domain/time';
import { deepEqual } from 'fast-equals';
import { LIMITS } from '../core/limits';
import type { Log } from '../core/log';
import { withDeadline } from '../core/loop';
import type { Database } from '../core/tables';
import { moveFollows } from '../devices/queries';
import type { FlightCache } from '../flights/cache';
import { afterFailure, staleDirections } from '../flights/freshness';
import { addHistory, deleteFlights, loadStatuses, saveFlights, saveStatus } from '../flights/queries';
import { revised, revisionAfter } from '../flights/revisions';
import type { AirportState, BoardStatus, SourceStatus, StoredFlight } from '../flights/state';
import { isFrozen, usableRows } from './plausibility';
import { reconcile } from './reconcile';
import type { FeedRow, Snapshot, Source } from './source';

/** A `generatedAt` further ahead than this is a slip, and must not shut out the copies that follow it. */
const CLOCK_FAST_AT_MOST = 10 * MINUTE;

interface Parts {
  db: Database;
  cache: FlightCache;
  source: Source;
  clock: Clock;
  log: Log;
  staleAfter: number;
}

class FrozenError extends Error {
  constructor(readonly changedAt: number) {
    super(`the source is frozen: nothing has changed since ${toIso(changedAt)}`);
  }
}

const eachBoard = <T>(valueFor: (direction: Direction) => T) => ({ dep: valueFor('dep'), arr: valueFor('arr') });

/** A direction that has no row, though flights of it were still to come. It stays lost until it has rows again. */
const lostDirection = (rows: FeedRow[], { status, flights }: AirportState) =>
  DIRECTIONS.find(
    (direction) =>
      !rows.some((row) => row.direction === direction) &&
      (status.boards[direction].readAt < status.boards[direction === 'dep' ? 'arr' : 'dep'].readAt ||
        [...flights.values()].some(({ flight }) => flight.direction === direction && outcomeOf(flight) === 'pending')),
  );

/** Gives a function that reads the source once and commits what that changes. It rejects when the read has failed. */
export function createPoller({ db, cache, source, clock, log, staleAfter }: Parts) {
  const logOnce = remembered((doubt) => (log(`A value is left out. ${doubt}`), true), 2 * LIMITS.doubts);

  function changesStaleness(status: SourceStatus, now: number) {
    const shown = cache.state?.status;
    return !shown || !deepEqual(staleDirections(shown, staleAfter, now), staleDirections(status, staleAfter, now));
  }

  async function commit(snapshot: Snapshot, now: number, stillLeads: () => boolean): Promise<Direction | undefined> {
    const { scope } = snapshot;
    const rows = usableRows(snapshot, now);
    const statuses = await loadStatuses(db);
    // Another leader may have stored a later read. From here on, the revision's check in saveStatus sees to that.
    if (!stillLeads()) throw new Error('this instance lost the lead during the read');
    const last = statuses.find((it) => it.scope === scope);
    const stored = last && (await cache.withFlights(last));
    const known = stored?.flights ?? new Map<string, StoredFlight>();
    const shownRevision = Math.max(statuses[0]?.revision ?? 0, cache.state?.status.revision ?? 0);
    const revision = revisionAfter(shownRevision, now);

    const lastGeneratedAt = last?.feed === cache.feed ? last.generatedAt : null;
    const generatedAt = (snapshot.generatedAt ?? Infinity) <= now + CLOCK_FAST_AT_MOST ? snapshot.generatedAt : null;
    const isOlderCopy = generatedAt !== null && lastGeneratedAt !== null && generatedAt < lastGeneratedAt;
    const readAt = Math.min(now, (isOlderCopy ? lastGeneratedAt : generatedAt) ?? now);
    const { records, merged, history, hasNews } = reconcile(known, {
      rows,
      demo: scope !== 'live',
      readAt,
      previousReadAt: eachBoard((direction) => last?.boards[direction].readAt ?? readAt),
      unconfirmedAfter: staleAfter,
      revision,
    });
    // A cache that hands back an older copy would otherwise announce the gate before last.
    if (isOlderCopy && records.length > 0)
      throw new Error(`this copy, made at ${toIso(generatedAt)}, is older than one already read`);
    if (stored && !hasNews && isFrozen(stored, now)) throw new FrozenError(last.changedAt);

    const flights = records.length > 0 ? new Map(known) : null;
    for (const record of records) flights?.set(record.flight.id, record);
    for (const { id } of merged) flights?.delete(id);
    if ((flights?.size ?? 0) > Math.max(known.size, LIMITS.storedFlights))
      throw new Error(`it would bring the stored flights over the limit of ${LIMITS.storedFlights}`);

    const lost = stored && lostDirection(rows, stored);
    const startsOver = !last || last !== statuses[0] || merged.length > 0;
    let status: SourceStatus = {
      scope,
      feed: cache.feed,
      revision: shownRevision,
      earlierRevisions: last?.earlierRevisions ?? [],
      boards: eachBoard((it): BoardStatus =>
        last && it === lost ? afterFailure(last.boards[it]) : { readAt, failures: 0 },
      ),
      changedAt: hasNews || !last ? readAt : last.changedAt,
      generatedAt: isOlderCopy ? lastGeneratedAt : (generatedAt ?? lastGeneratedAt),
      rowsSkipped: snapshot.skipped.length,
    };
    if (startsOver) status = { ...status, revision, earlierRevisions: [] };
    else if (flights || changesStaleness(status, now)) status = revised(status, revision);

    await db.transaction().execute(async (tx) => {
      await saveStatus(tx, status, last?.revision ?? null);
      await saveFlights(tx, scope, records);
      await addHistory(tx, scope, history);
      for (const { id, into } of merged) {
        await deleteFlights(tx, scope, [id]);
        await moveFollows(tx, id, into);
      }
    });
    cache.show({ status, flights: flights ?? known });
    return lost;
  }

  /** Shown before it is stored, since the database may be what has failed. */
  async function noteFailure(error: unknown, now: number) {
    if (!cache.state) return;
    const { status: shown, flights } = cache.state;
    const knownUntil = error instanceof FrozenError ? error.changedAt : Infinity;
    const boards = eachBoard((it) => ({
      ...afterFailure(shown.boards[it]),
      readAt: Math.min(shown.boards[it].readAt, knownUntil),
    }));
    if (deepEqual(boards, shown.boards)) return;
    let status = { ...shown, boards };
    if (changesStaleness(status, now)) status = revised(status, revisionAfter(shown.revision, now));
    cache.show({ status, flights });
    await saveStatus(db, status, shown.revision).catch(() => {});
  }

  return async (stopped: AbortSignal, stillLeads: () => boolean): Promise<void> => {
    let lost: Direction | undefined;
    try {
      const known = [...(cache.state?.flights.values() ?? [])].map(({ flight }) => flight);
      const snapshot = await withDeadline(LIMITS.readTimeout, stopped, (signal) => source.read(signal, known));
      lost = await commit(snapshot, clock(), stillLeads);
      snapshot.doubts.slice(0, LIMITS.doubts).forEach((doubt) => logOnce(doubt));
    } catch (error) {
      if (!stopped.aborted && stillLeads()) await noteFailure(error, clock());
      throw error;
    }
    if (lost) throw new Error(`the source lists no ${lost === 'dep' ? 'departures' : 'arrivals'}`);
  };
}
