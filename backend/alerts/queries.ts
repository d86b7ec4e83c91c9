import { randomBytes } from 'node:crypto';
import type { Change } from '@gyd/domain/alerts/announce';
import { sql } from 'kysely';
import { inChunks } from '../core/database';
import type { Database, Scope } from '../core/tables';
import type { Reading } from '../flights/state';

/** Which tokens a sender serves. */
export type Audience = 'all' | 'local' | 'phones';

/** Sorts in the order of the changes. */
const alertId = (revision: number, ordinal: number) =>
  `${String(revision).padStart(10, '0')}${String(ordinal).padStart(5, '0')}${randomBytes(6).toString('hex')}`;

export const revisionOf = (id: string): number => Number(id.slice(0, 10));

async function followedAmong(db: Database, flightIds: string[]): Promise<Set<string>> {
  const followed = new Set<string>();
  for (const ids of inChunks(flightIds)) {
    const rows = await db.selectFrom('follows').select('flight_id').distinct().where('flight_id', 'in', ids).execute();
    for (const row of rows) followed.add(row.flight_id);
  }
  return followed;
}

/**
 * Owes each change to its flight's followers. An unsent alert of the same kind is overtaken: the new one takes its
 * place, keeps the earlier value that the follower last heard, and is aloud if either was.
 */
export async function oweAlerts(
  db: Database,
  { scope, revision }: Reading,
  alerts: { flightId: string; change: Change }[],
  now: number,
): Promise<void> {
  const followed = await followedAmong(
    db,
    alerts.map(({ flightId }) => flightId),
  );
  for (const [ordinal, { flightId, change }] of alerts.entries()) {
    if (!followed.has(flightId)) continue;
    await sql`
      insert into owed_alerts (token, flight_id, kind, scope, alert_id, from_value, quiet, at, attempts, due_at)
      select token, flight_id, ${change.kind}, ${scope}, ${alertId(revision, ordinal)}, ${change.from}, ${Number(change.quiet)}, ${now}, 0, ${now}
      from follows where flight_id = ${flightId} and (scope = ${scope} or scope is null)
      on conflict (token, flight_id, kind) do update set
        scope = excluded.scope, alert_id = excluded.alert_id, at = excluded.at, attempts = 0, due_at = excluded.due_at,
        quiet = owed_alerts.quiet * excluded.quiet
    `.execute(db);
  }
}

export const dueAlerts = (db: Database, scope: Scope, audience: Audience, now: number, limit: number) =>
  db
    .selectFrom('owed_alerts as owed')
    .innerJoin('devices', 'devices.token', 'owed.token')
    .select([
      'owed.token',
      'language',
      'alert_id as id',
      'flight_id as flightId',
      'kind',
      'from_value as from',
      'quiet',
      'at',
      'attempts',
    ])
    .where('due_at', '<=', now)
    .where('scope', '=', scope)
    .$if(audience !== 'all', (query) =>
      query.where('owed.token', audience === 'local' ? 'like' : 'not like', 'local:%'),
    )
    .orderBy('due_at')
    .orderBy('alert_id')
    .limit(limit)
    .execute();

export type OwedAlert = Awaited<ReturnType<typeof dueAlerts>>[number];

/** Both of these name the alert's id, so they leave alone a newer one that took its place during the send. */
export const settleAlert = (db: Database, id: string, tokens: string[]) =>
  db.deleteFrom('owed_alerts').where('token', 'in', tokens).where('alert_id', '=', id).execute();

export const postponeAlert = (db: Database, id: string, tokens: string[], dueAt: number) =>
  db
    .updateTable('owed_alerts')
    .set((row) => ({ attempts: row('attempts', '+', 1), due_at: dueAt }))
    .where('token', 'in', tokens)
    .where('alert_id', '=', id)
    .execute();

export async function countOwedAlerts(db: Database): Promise<number> {
  const { count } = await db
    .selectFrom('owed_alerts')
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function deleteAlertsBefore(db: Database, time: number): Promise<void> {
  await db.deleteFrom('owed_alerts').where('due_at', '<', time).execute();
  await db.deleteFrom('recorded_messages').where('at', '<', time).execute();
}
