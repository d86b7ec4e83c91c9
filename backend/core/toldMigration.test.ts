import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Migrator } from 'kysely';
import { expect, test } from 'vitest';
import { at, idOf, ms } from '../../testing/flights';
import { startGateway } from '../../testing/gateway';
import { scratchStore } from '../../testing/scratch';
import { startStandIn } from '../../testing/standIn';
import { migrations } from './migrations';
import { openPostgres } from './postgres';
import { SQLITE_FILE } from './sqlite';

/** Written by release 0.1.0: two phones follow ten flights, and one is owed an alert of each kind. */
const RELEASED = 'testing/released/0.1.0/owedAlerts.sqlite';

async function releasedStore() {
  const store = await scratchStore();
  const file = join(store.DATA_DIR, SQLITE_FILE);
  copyFileSync(RELEASED, file);
  if (!store.DATABASE_URL) return store;
  const provider = { getMigrations: async () => migrations('postgres') };
  const db = await openPostgres(store.DATABASE_URL, (it) =>
    new Migrator({ db: it, provider }).migrateTo('001_first_release'),
  );
  const released = new Sqlite(file);
  for (const table of ['readings', 'flights', 'history', 'devices', 'follows', 'owed_alerts']) {
    const rows = released.prepare(`select * from ${table}`).all();
    await db
      .insertInto(table)
      .values(rows.map(({ seq: _, ...row }) => row))
      .execute();
  }
  released.close();
  await db.destroy();
  return store;
}

test('of the alerts that release 0.1.0 still owed, none is lost, and none that it sent is sent again', async () => {
  const gateway = await startGateway();
  const env = { ...(await releasedStore()), PUSH_GATEWAY_URL: gateway.url };
  const server = await startStandIn([], { now: ms('10:01'), env });
  const flights = [...(await server.board()), ...(await server.board('today', 'arr'))];
  await server.list(flights.map((it) => ({ ...it, terminal: `${it.terminal} ${it.terminalHall ?? ''}` })));
  await server.restart();

  expect(
    gateway.received.map(({ tokens, title, data }) => `${tokens} ${title.slice(0, 4)} ${data.body.headline}`).sort(),
  ).toEqual([
    'owed J2 1 Gate changed: B2 → C1.',
    'owed J2 2 Moved from Terminal 2 North to Terminal 2 South.',
    'owed J2 3 Delayed 3 h: 14:00 → 17:00 (Baku time).',
    'owed J2 4 Check-in is open.',
    'owed J2 5 Boarding has started.',
    'owed J2 6 The plane has landed.',
    'owed J2 7 The flight is cancelled.',
    'owed J2 8 The flight operates again.',
    'owed J2 9 The flight has been diverted.',
  ]);
  expect(await server.flight(idOf('J2 7'))).toMatchObject({ finishedAt: at('10:00') });
});
