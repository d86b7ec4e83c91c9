import { Migrator } from 'kysely';
import { type Config, SettingError } from './config';
import { messageOf } from './log';
import { migrations } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Database } from './tables';

/** Opens the database and brings it up to this release's version. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Config, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  async function migrate(db: Database) {
    const provider = { getMigrations: () => Promise.resolve(migrations(databaseUrl ? 'postgres' : 'sqlite')) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error as Error;
  }
  try {
    return await (databaseUrl ? openPostgres(databaseUrl, migrate) : openSqlite(dataDir, migrate));
  } catch (error) {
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
