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
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: LIMITS.readTimeout });
  // A broken connection also fails its query, and the pool replaces it; unheard, its event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
