import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Registration } from '@gyd/domain/api/routes';
import type { Insertable } from 'kysely';
import { kindOfToken } from '../alerts/sender';
import { inChunks } from '../core/database';
import type { Database, Scope, Tables } from '../core/tables';

/** A flight to follow, and what its follower knows of it at the start. */
export type NewFollow = Pick<Insertable<Tables['follows']>, 'flight_id' | 'told' | 'told_revision'>;

/** Replaces a device's registration. What it has been told of the flights that it keeps is untouched. */
export async function saveDevice(
  db: Database,
  token: string,
  { language, appVersion }: Registration,
  follows: NewFollow[],
  scope: Scope | null,
  now: number,
): Promise<void> {
  const device = { language, app_version: appVersion, updated_at: now };
  // An activity starts afresh, so that it gets its card at once, and in a new language.
  const kept = kindOfToken(token) === 'activity' ? [''] : follows.map((follow) => follow.flight_id);
  await db.transaction().execute(async (tx) => {
    // This also locks the device's row, so that two writes for one token take turns.
    await tx
      .insertInto('devices')
      .values({ token, ...device })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
      .execute();
    await tx
      .deleteFrom('follows')
      .where('token', '=', token)
      .where((row) => row.or([row('flight_id', 'not in', kept), row('scope', '!=', scope)]))
      .execute();
    await tx
      .insertInto('follows')
      .values(follows.map((follow) => ({ token, scope, ...follow })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** The follows of one token, or all that are stored. */
export async function countFollows(db: Database, token?: string): Promise<number> {
  const all = db.selectFrom('follows').select(db.fn.countAll<number>().as('count'));
  return (await (token ? all.where('token', '=', token) : all).executeTakeFirstOrThrow()).count;
}

/** A twin's followers follow the flight that it turned out to be, and keep what they were told. */
export async function moveFollows(tx: Database, from: string, to: string): Promise<void> {
  await tx
    .deleteFrom('follows')
    .where('flight_id', '=', from)
    .where('token', 'in', tx.selectFrom('follows').select('token').where('flight_id', '=', to))
    .execute();
  await tx.updateTable('follows').set({ flight_id: to, told_revision: 0 }).where('flight_id', '=', from).execute();
}

async function deleteTraces(tx: Database, tokens: string[]) {
  if (tokens.length === 0) return;
  for (const table of ['follows', 'recorded_messages'] as const)
    await tx.deleteFrom(table).where('token', 'in', tokens).execute();
}

/** Deletes all that is stored under these tokens, within the caller's transaction. */
export async function deleteDevicesIn(tx: Database, tokens: string[]): Promise<void> {
  await tx.deleteFrom('devices').where('token', 'in', tokens).execute();
  await deleteTraces(tx, tokens);
}

export async function deleteDevices(db: Database, allTokens: string[]): Promise<void> {
  for (const tokens of inChunks(allTokens)) await db.transaction().execute((tx) => deleteDevicesIn(tx, tokens));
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
