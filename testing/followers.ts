import { firstTold } from '@gyd/domain/alerts/told';
import type { Language } from '@gyd/domain/language';
import { inChunks } from '../backend/core/database';
import type { Database } from '../backend/core/tables';
import { loadFlights, loadStatuses } from '../backend/flights/queries';

/** Registers devices that each follow one stored flight, in one transaction where requests would take minutes. */
export async function addFollowers(
  db: Database,
  followers: { token: string; flightId: string; language?: Language }[],
  now: number,
): Promise<void> {
  const [{ scope } = { scope: 'live' as const }] = await loadStatuses(db);
  const flights = await loadFlights(db, scope);
  await db.transaction().execute(async (tx) => {
    for (const chunk of inChunks(followers)) {
      const follows = chunk.map(({ token, flightId }) => {
        const stored = flights.get(flightId);
        if (!stored) throw new Error(`${flightId} is not stored`);
        const told = JSON.stringify(firstTold(stored.flight));
        return { token, flight_id: flightId, scope, told, told_revision: stored.newsRevision };
      });
      await tx
        .insertInto('devices')
        .values(chunk.map(({ token, language = 'en' }) => ({ token, language, app_version: '1', updated_at: now })))
        .execute();
      await tx.insertInto('follows').values(follows).execute();
    }
  });
}
