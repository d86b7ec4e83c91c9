import { followEndsAt } from '@gyd/domain/flights/relevance';
import { addDays, bakuDate, bakuMidnight, toMs } from '@gyd/domain/time';
import { inChunks } from '../core/database';
import type { Database } from '../core/tables';
import { endFollowsOf } from '../devices/queries';
import type { Airport } from './airport';
import { clearFlights, saveReading } from './queries';

/** Whole days before today for which flights and their history are kept. */
export const DAYS_KEPT = 3;

/** Ends the follows of flights that have been over for a day, and deletes old flights. Safe to run twice. */
export async function dropOldFlights(db: Database, airport: Airport, now: number): Promise<void> {
  if (!airport.state) return;
  const { reading, flights } = airport.state;
  const ended = [...flights.values()].map(({ flight }) => flight).filter((flight) => followEndsAt(flight) <= now);
  await endFollowsOf(
    db,
    reading.scope,
    ended.map(({ id }) => id),
  );

  const keptFrom = bakuMidnight(addDays(bakuDate(now), -DAYS_KEPT));
  const oldIds = ended.filter((flight) => toMs(flight.scheduled) < keptFrom).map(({ id }) => id);
  if (oldIds.length === 0) return;
  await db.transaction().execute(async (tx) => {
    await saveReading(tx, { ...reading, revision: reading.revision + 1 }, reading.revision);
    for (const ids of inChunks(oldIds)) await clearFlights(tx, reading.scope, ids);
  });
  await airport.reload();
}
