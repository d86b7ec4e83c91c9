import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { SECOND } from '@gyd/domain/time';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Database, Tables } from './tables';

export const SQLITE_FILE = 'flights.sqlite';
const LOCK_FILE = 'server.lock';
const BUSY_TIMEOUT = 5 * SECOND;
const WIPE_EVERY = 5 * SECOND;
/** Nothing is served while the file is rewritten, so that gets at most this share of the time. */
const REWRITING_SHARE = 1 / 300;

/**
 * Two servers on one folder would both poll and send. The lock is SQLite's own, on an empty file beside the database:
 * the system frees it however its holder ends, and the database stays open to a backup.
 */
function lockFolder(dataDir: string): Sqlite.Database {
  const lock = new Sqlite(join(dataDir, LOCK_FILE), { timeout: SECOND });
  try {
    return lock.exec('pragma journal_mode = MEMORY; begin exclusive');
  } catch (error) {
    lock.close();
    throw (error as { code?: string }).code === 'SQLITE_BUSY' ? new Error('another server is running on it') : error;
  }
}

/**
 * Takes deleted tokens off the disk. `secure_delete` zeroes the row, but the write-ahead log holds older copies of its
 * page, and about one in 300 has left a copy behind in a page that was split. Only rewriting the file clears those.
 */
function startWiping(database: Sqlite.Database): NodeJS.Timeout {
  // The last run may have ended before it had wiped.
  let hasDeleted = true;
  let rewriteAfter = 0;
  database.function('note_deletion', () => void (hasDeleted = true));
  database.exec('create temp trigger deletions after delete on main.devices begin select note_deletion(); end');

  function wipe() {
    const began = performance.now();
    database.pragma('busy_timeout = 0');
    try {
      if (hasDeleted && began >= rewriteAfter) {
        database.exec('vacuum');
        hasDeleted = false;
        rewriteAfter = began + (performance.now() - began) / REWRITING_SHARE;
      }
      database.pragma('wal_checkpoint(TRUNCATE)');
    } catch {
      // A transaction is under way, or the disk is full, which the next write reports. The next turn tries again.
    }
    database.pragma(`busy_timeout = ${BUSY_TIMEOUT}`);
  }

  wipe();
  return setInterval(wipe, WIPE_EVERY).unref();
}

/** Opens the folder's database for this process alone, and runs `migrate` on it as one transaction. */
export async function openSqlite(dataDir: string, migrate: (db: Database) => Promise<void>): Promise<Database> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = lockFolder(dataDir);
  let database: Sqlite.Database | undefined;
  let wiping: NodeJS.Timeout | undefined;
  function close() {
    clearInterval(wiping);
    database?.close();
    lock.close();
  }
  try {
    database = new Sqlite(join(dataDir, SQLITE_FILE), { timeout: BUSY_TIMEOUT });
    database.exec('pragma journal_mode = WAL; pragma synchronous = FULL; pragma secure_delete = ON');
    const dialect = new SqliteDialect({ database: { prepare: database.prepare.bind(database), close } });
    const db = new Kysely<Tables>({ dialect });
    // Kysely wraps only PostgreSQL's migrations in a transaction; a crash must not leave SQLite half made either.
    database.exec('begin immediate');
    await migrate(db);
    database.exec('commit');
    wiping = startWiping(database);
    return db;
  } catch (error) {
    close();
    throw error;
  }
}
