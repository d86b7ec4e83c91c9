import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, Migrator, PostgresDialect, sql, SqliteDialect } from 'kysely';
import pg from 'pg';
import { type Config, SettingError } from './config';
import { LIMITS } from './limits';
import { messageOf } from './log';
import { migrations } from './migrations';
import type { Database, Tables } from './tables';

export const SQLITE_FILE = 'flights.sqlite';

function sqlite(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(dataDir, SQLITE_FILE));
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  return new SqliteDialect({ database });
}

function postgres(connectionString: string): Dialect {
  // Our bigints are times and counts, all far below 2^53.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: LIMITS.readTimeout });
  // A broken connection also fails its query, and the pool replaces it; unheard, its event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

/** Opens the database and brings it up to this release's version. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Config, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  let db: Database | undefined;
  try {
    db = new Kysely<Tables>({ dialect: databaseUrl ? postgres(databaseUrl) : sqlite(dataDir) });
    const provider = { getMigrations: () => Promise.resolve(migrations(databaseUrl ? 'postgres' : 'sqlite')) };
    // Kysely wraps only PostgreSQL's migrations in a transaction; a crash must not leave SQLite half made either.
    if (!databaseUrl) await sql`begin immediate`.execute(db);
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error as Error;
    if (!databaseUrl) await sql`commit`.execute(db);
    return db;
  } catch (error) {
    await db?.destroy();
    const cause = messageOf(error).replace(
      /^corrupted migrations: previously executed.*/,
      'a newer release wrote this database',
    );
    throw new SettingError(`${databaseUrl ? 'DATABASE_URL' : `DATA_DIR (${dataDir})`} cannot be used: ${cause}`);
  }
}

/** Splits values for statements, which take a limited number of parameters. */
export const inChunks = <T>(values: T[], size = 500): T[][] =>
  Array.from({ length: Math.ceil(values.length / size) }, (_, index) => values.slice(index * size, (index + 1) * size));
