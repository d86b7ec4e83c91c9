import type { CreateTableBuilder, Kysely, Migration } from 'kysely';
import { toldMigration } from './toldMigration';

type Table = CreateTableBuilder<string, string>;
type Columns = Record<string, 'text' | 'text?' | 'integer' | 'bigint' | 'bigint?'>;

/** Applied in name order. A released migration is never edited; a change is a new one. */
export function migrations(dialect: 'sqlite' | 'postgres'): Record<string, Migration> {
  /** With `key` null, rows are numbered in a `seq` column. */
  function createTable(db: Kysely<unknown>, name: string, key: string[] | null, columns: Columns) {
    let table: Table = db.schema.createTable(name);
    if (!key)
      table = table.addColumn('seq', dialect === 'sqlite' ? 'integer' : 'bigserial', (column) => column.primaryKey());
    for (const [column, type] of Object.entries(columns)) {
      table = table.addColumn(column, type.replace('?', '') as 'text', (it) =>
        type.endsWith('?') ? it : it.notNull(),
      );
    }
    return (key ? table.addPrimaryKeyConstraint(`${name}_key`, key) : table).execute();
  }

  return {
    '001_first_release': {
      async up(db: Kysely<unknown>) {
        await createTable(db, 'readings', ['scope'], {
          scope: 'text',
          feed: 'text',
          revision: 'bigint',
          polled_at: 'bigint',
          read_at: 'bigint',
          changed_at: 'bigint',
          generated_at: 'bigint?',
          rows_skipped: 'integer',
        });
        await createTable(db, 'flights', ['scope', 'id'], { scope: 'text', id: 'text', record: 'text' });
        await createTable(db, 'history', null, {
          scope: 'text',
          flight_id: 'text',
          at: 'bigint',
          field: 'text',
          from_value: 'text?',
          to_value: 'text?',
        });
        await createTable(db, 'devices', ['token'], {
          token: 'text',
          language: 'text',
          app_version: 'text',
          updated_at: 'bigint',
        });
        await createTable(db, 'follows', ['token', 'flight_id'], { token: 'text', flight_id: 'text', scope: 'text?' });
        await createTable(db, 'owed_alerts', ['token', 'flight_id', 'kind'], {
          token: 'text',
          flight_id: 'text',
          kind: 'text',
          scope: 'text',
          alert_id: 'text',
          from_value: 'text?',
          quiet: 'integer',
          at: 'bigint',
          attempts: 'integer',
          due_at: 'bigint',
        });
        await createTable(db, 'recorded_messages', null, {
          token: 'text',
          alert_id: 'text',
          at: 'bigint',
          message: 'text',
        });

        const index = (table: string, ...columns: string[]) =>
          db.schema.createIndex(`${table}_by_${columns[0]}`).on(table).columns(columns);
        await index('history', 'flight_id').execute();
        await index('devices', 'updated_at').execute();
        await index('follows', 'flight_id').execute();
        await index('owed_alerts', 'due_at', 'alert_id').execute();
        await index('recorded_messages', 'token', 'alert_id').unique().execute();
        await index('recorded_messages', 'at').execute();
      },
    },
    '002_what_followers_were_told': toldMigration,
    '003_sender_status': {
      up: (db: Kysely<unknown>) => createTable(db, 'senders', ['name'], { name: 'text', status: 'text' }),
    },
  };
}
