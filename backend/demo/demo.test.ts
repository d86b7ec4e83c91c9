import { STATUSES } from '@gyd/domain/flights/flight';
import { MINUTE } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, idOf, ms } from '../../testing/flights';
import { startStandIn } from '../../testing/standIn';
import { readConfig } from '../core/config';
import { demoCommand } from './command';

const startDemo = () => startStandIn([], { env: { FEED: 'demo' } });
const count = async (server, table) => (await server.db.selectFrom(table).selectAll().execute()).length;

test('the demo airport has 160 movements on each day, and a restart invents no changes', async () => {
  const server = await startDemo();
  for (const day of ['yesterday', 'today', 'tomorrow'])
    expect([(await server.board(day, 'dep')).length, (await server.board(day, 'arr')).length]).toEqual([80, 80]);
  await server.restart();
  expect([await count(server, 'flights'), await count(server, 'history'), (await server.health()).rowsSkipped]).toEqual(
    [480, 0, 0],
  );
});

test('over a day, flights pass through every stage and kind of change', async () => {
  const server = await startStandIn([], { env: { FEED: 'demo' }, now: ms('00:00') });
  let positions = 0;
  for (let step = 1; step < 96; step++) {
    await server.moveTo(ms('00:00') + step * 15 * MINUTE);
    positions += (await server.board('today', 'arr')).filter(({ position }) => position).length;
  }
  const history = await server.db.selectFrom('history').selectAll().execute();
  const reached = new Set(history.filter(({ field }) => field === 'status').map((it) => it.to_value));
  expect(STATUSES.filter((status) => !reached.has(status))).toEqual(['scheduled', 'unknown']);
  expect(new Set(history.filter((it) => it.from_value).map(({ field }) => field))).toEqual(
    new Set(['status', 'time', 'gate', 'terminal', 'desk']),
  );
  expect([positions > 100, server.logs]).toEqual([true, []]);
}, 60_000);

test('the command changes a flight, which alerts with the demo label, and makes the source fail', async () => {
  const server = await startDemo();
  const run = async (...words) => (
    await demoCommand(words, readConfig(server.settings), server.clock()),
    server.poll()
  );
  await server.register('local:a', [idOf('J2 011')]);
  await run('gate', 'J2', '011', 'Z9');
  await run('time', 'j211', '18:40');
  await run('terminal', 'J2 011', 'T2', 'North');
  await run('status', idOf('J2 011'), 'boarding');
  const messages = await server.messages('local:a');
  expect(messages.map(({ kind }) => kind)).toEqual(['gate', 'time', 'terminal', 'boarding']);
  expect(messages[3]).toMatchObject({
    title: 'Demo data · J2 011 to Dubai',
    body: expect.stringContaining('18:40 (Baku time) · Terminal 2 North · Gate Z9'),
  });
  await run('fail');
  await server.moveTo(ms('10:05'));
  expect(await server.health()).toMatchObject({ status: 'stale', lastGoodRead: at('10:00') });
  await run('reset');
  expect((await server.health()).status).toBe('ok');
});

test.each([
  [{ FEED: 'official' }, ['fail'], 'only the demo airport'],
  [{}, ['gate', 'ZZ 999', 'B2'], 'no flight "ZZ 999"'],
  [{}, ['status', 'J2 011', 'late'], 'must be one of'],
  [{}, ['time', 'J2 011', 'soon'], 'HH:MM'],
  [{}, [], 'usage'],
])('the command refuses %o %o', (env, words, cause) =>
  expect(demoCommand(words, readConfig({ DATA_DIR: 'nowhere', ...env }), ms('10:00'))).rejects.toThrow(cause),
);
