import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { LIMITS } from './limits';
import type { Database, Tables } from './tables';

export async function openPostgres(
  connectionString: string,
  migrate: (db: Database) => Promise<void>,
): Promise<Database> {
  // Our bigints are times and counts, all far below 2^53.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: LIMITS.readTimeout,
    idle_in_transaction_session_timeout: LIMITS.silentInstance,
  });
  // A broken connection also fails its query, and the pool replaces it; unheard, its event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    const { rows } = await pool.query<{ server_version_num: string }>('show server_version_num');
    // Older ones lack idle_session_timeout, on which taking over the lead rests.
    if (Number(rows[0]?.server_version_num) < 140_000) throw new Error('PostgreSQL 14 or later is needed');
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
