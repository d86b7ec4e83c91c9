import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Registration } from '@gyd/domain/api/routes';
import { inChunks } from '../core/database';
import type { Database, Scope } from '../core/tables';

/** Replaces a device's registration. Alerts still owed for the flights that it keeps are untouched. */
export async function saveDevice(
  db: Database,
  token: string,
  registration: Registration,
  scope: Scope | null,
  now: number,
): Promise<void> {
  const device = { language: registration.language, app_version: registration.appVersion, updated_at: now };
  const flightIds = [...new Set(registration.flightIds)];
  await db.transaction().execute(async (tx) => {
    // This also locks the device's row, so that two writes for one token take turns.
    await tx
      .insertInto('devices')
      .values({ token, ...device })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
      .execute();
    await tx.deleteFrom('follows').where('token', '=', token).execute();
    await tx
      .insertInto('follows')
      .values(flightIds.map((id) => ({ token, flight_id: id, scope })))
      .execute();
    await tx.deleteFrom('owed_alerts').where('token', '=', token).where('flight_id', 'not in', flightIds).execute();
  });
}

async function deleteTraces(tx: Database, tokens: string[]) {
  if (tokens.length === 0) return;
  for (const table of ['follows', 'owed_alerts', 'recorded_messages'] as const)
    await tx.deleteFrom(table).where('token', 'in', tokens).execute();
}

/** Deletes all that is stored under these tokens. */
export async function deleteDevices(db: Database, allTokens: string[]): Promise<void> {
  for (const tokens of inChunks(allTokens)) {
    await db.transaction().execute(async (tx) => {
      await tx.deleteFrom('devices').where('token', 'in', tokens).execute();
      await deleteTraces(tx, tokens);
    });
  }
}

/** Ends every follow of these flights, and deletes the registrations left with none. A batch at a time, so that requests get a turn. */
export async function endFollowsOf(db: Database, scope: Scope, allFlightIds: string[]): Promise<void> {
  for (const flightIds of inChunks(allFlightIds)) {
    const followers = await db
      .selectFrom('follows')
      .select('token')
      .distinct()
      .where('flight_id', 'in', flightIds)
      .where((row) => row.or([row('scope', '=', scope), row('scope', 'is', null)]))
      .execute();
    for (const tokens of inChunks(followers.map(({ token }) => token))) {
      await db.transaction().execute(async (tx) => {
        // Locks the devices first, so that a registration under way is seen whole.
        await tx
          .updateTable('devices')
          .set((row) => ({ updated_at: row.ref('updated_at') }))
          .where('token', 'in', tokens)
          .execute();
        await tx.deleteFrom('follows').where('token', 'in', tokens).where('flight_id', 'in', flightIds).execute();
        const emptied = await tx
          .deleteFrom('devices')
          .where('token', 'in', tokens)
          .where((row) =>
            row.not(
              row.exists(row.selectFrom('follows').select('token').whereRef('follows.token', '=', 'devices.token')),
            ),
          )
          .returning('token')
          .execute();
        await deleteTraces(
          tx,
          emptied.map(({ token }) => token),
        );
      });
      await nextTurn();
    }
  }
}

/** Catches registrations whose flights the source never listed, which no flight's end would remove. */
export async function deleteDevicesSilentSince(db: Database, time: number): Promise<void> {
  const silent = await db.selectFrom('devices').select('token').where('updated_at', '<', time).limit(2000).execute();
  await deleteDevices(
    db,
    silent.map(({ token }) => token),
  );
}
