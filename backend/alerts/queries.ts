import { sql } from 'kysely';
import type { Database, Scope } from '../core/tables';

/** SQLite reads the tables of a cross join in the order given, so each query starts from its smaller side. */
const joined = (db: Database, scope: Scope, first: 'flights' | 'follows') =>
  db
    .selectFrom(first as 'flights')
    .crossJoin((first === 'flights' ? 'follows' : 'flights') as 'follows')
    .whereRef('follows.flight_id', '=', 'flights.id')
    .where('flights.scope', '=', scope)
    .where((row) => row.or([row('follows.scope', '=', scope), row('follows.scope', 'is', null)]));

const followsBehind = (db: Database, scope: Scope, first: 'flights' | 'follows' = 'flights') =>
  joined(db, scope, first).whereRef('follows.told_revision', '<', 'flights.news_revision');

/** Up to `limit` follows whose flights have news for them, and as many whose time has come. */
export async function dueFollows(db: Database, scope: Scope, now: number, limit: number) {
  const load = (follows: ReturnType<typeof joined>) =>
    follows
      .crossJoin('devices')
      .whereRef('devices.token', '=', 'follows.token')
      .select([
        'follows.token',
        'flight_id as flightId',
        'told',
        'maybe_told as maybeTold',
        'attempts',
        'news_revision as newsRevision',
        'language',
      ])
      .limit(limit)
      .execute();
  return [
    ...(await load(followsBehind(db, scope).where('attempts', '=', 0))),
    ...(await load(joined(db, scope, 'follows').where('due_at', '<=', now))),
  ];
}

export type DueFollow = Awaited<ReturnType<typeof dueFollows>>[number];

/** The empty text keeps SQLite off the flight's index, by which it would read all its followers for every batch. */
const updateFollows = (db: Database, flightId: string, tokens: string[]) =>
  db
    .updateTable('follows')
    .where('token', 'in', tokens)
    .where(sql`flight_id || ''`, '=', flightId);

/** Leaves alone a follower who has been told more since `read`, as by an instance that took over from this one. */
export const saveTold = (
  db: Database,
  read: Pick<DueFollow, 'flightId' | 'told' | 'newsRevision'>,
  tokens: string[],
  values: { told: string; told_revision: number; due_at: number | null },
) =>
  updateFollows(db, read.flightId, tokens)
    .set({ ...values, maybe_told: null, attempts: 0 })
    .where('told', read.told === null ? 'is' : '=', read.told)
    .where('told_revision', '<=', read.newsRevision)
    .execute();

export const postpone = (db: Database, { flightId, maybeTold }: DueFollow, tokens: string[], dueAt: number) =>
  updateFollows(db, flightId, tokens)
    .set((row) => ({ attempts: row('attempts', '+', 1), due_at: dueAt, maybe_told: maybeTold }))
    .execute();

/** How many followers have yet to hear of a change. */
export async function countWaiting(db: Database, scope: Scope): Promise<number> {
  const { count } = await followsBehind(db, scope)
    .where('follows.told', 'is not', null)
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Whether this token is about to hear of a change. */
export async function isWaiting(db: Database, scope: Scope, token: string): Promise<boolean> {
  const follow = await followsBehind(db, scope, 'follows')
    .where('follows.token', '=', token)
    .where('follows.attempts', '=', 0)
    .where('follows.told', 'is not', null)
    .select('follows.token')
    .executeTakeFirst();
  return follow !== undefined;
}

export async function isAnyRetryWaiting(db: Database): Promise<boolean> {
  const retries = db.selectFrom('follows').select('token').where('due_at', '>', 0).where('attempts', '>', 0);
  return (await retries.limit(1).executeTakeFirst()) !== undefined;
}
