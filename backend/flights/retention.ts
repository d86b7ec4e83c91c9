import { followEndsAt } from '@gyd/domain/flights/relevance';
import { addDays, bakuDate, bakuMidnight, toMs } from '@gyd/domain/time';
import type { Database } from '../core/tables';
import { endFollowsOf } from '../devices/queries';
import type { FlightCache } from './cache';
import { deleteFlights, saveStatus } from './queries';
import { revised, revisionAfter } from './revisions';

/** Whole days before today for which flights and their history are kept. */
export const DAYS_KEPT = 3;

/** Ends the follows of flights that have been over for a day, and deletes old flights. Safe to run twice. */
export async function dropOldFlights(db: Database, cache: FlightCache, now: number): Promise<void> {
  if (!cache.state) return;
  const { status, flights } = cache.state;
  const ended = [...flights.values()].map(({ flight }) => flight).filter((flight) => followEndsAt(flight) <= now);
  await endFollowsOf(
    db,
    status.scope,
    ended.map(({ id }) => id),
  );

  const keptFrom = bakuMidnight(addDays(bakuDate(now), -DAYS_KEPT));
  const oldIds = ended.filter((flight) => toMs(flight.scheduled) < keptFrom).map(({ id }) => id);
  if (oldIds.length === 0) return;
  await db.transaction().execute(async (tx) => {
    await saveStatus(tx, revised(status, revisionAfter(status.revision, now)), status.revision);
    await deleteFlights(tx, status.scope, oldIds);
  });
  await cache.reload();
}
