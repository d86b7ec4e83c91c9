import { SECOND } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, idOf, row } from '../testing/flights';
import { startGateway } from '../testing/gateway';
import { startStandIn } from '../testing/standIn';

async function readiness(server) {
  const reply = await fetch(`${server.url}/ready`);
  const { status, error } = await reply.json();
  return `${reply.status} ${status ?? `${error.code}: ${error.message}`}`;
}

async function withGateway() {
  const gateway = await startGateway();
  const server = await startStandIn([row('J2 1', { gate: 'A5' }), row('J2 2', { gate: 'A5' })], {
    env: { PUSH_GATEWAY_URL: gateway.url },
  });
  await server.register('ios:a', [idOf('J2 1')]);
  const wait = (seconds) => server.moveTo(server.clock() + seconds * SECOND);
  return { gateway, server, wait };
}

test('a failing gateway shows in /health at once, and in /ready once it keeps failing, also after a restart', async () => {
  const { gateway, server, wait } = await withGateway();
  expect((await server.health()).sender).toEqual({ state: 'untried', lastGoodSend: null, lastError: null });
  await server.change('J2 1', { gate: 'B2' });
  gateway.status = 500;
  await server.change('J2 1', { gate: 'C1' });
  const lastError = expect.stringContaining('500');
  const failing = {
    status: 'alerts_failing',
    lastError,
    sender: { state: 'failing', lastGoodSend: at('10:00'), lastError },
  };
  expect([await server.health(), await readiness(server)]).toMatchObject([failing, '200 ready']);
  await wait(10);
  await server.restart();
  expect(await server.health()).toMatchObject(failing);
  expect(await readiness(server)).toMatch(/^503 alerts_failing: .*500/);

  gateway.status = 200;
  await wait(50);
  expect([await server.health(), await readiness(server)]).toMatchObject([
    { status: 'ok', lastError: null, sender: { state: 'ok', lastGoodSend: at('10:01'), lastError: null } },
    '200 ready',
  ]);
});

test.each([
  ['BadDeviceToken', true, '200 ready'],
  ['BadDeviceToken', false, '503 alerts_failing: Alerts keep failing: BadDeviceToken.'],
  ['ExpiredProviderToken', true, '503 alerts_failing: Alerts keep failing: ExpiredProviderToken.'],
])('one token refused as %s, where a send has worked before: %s', async (error, hasWorked, expected) => {
  const { gateway, server, wait } = await withGateway();
  if (hasWorked) await server.change('J2 1', { gate: 'B2' });
  gateway.errors.set('odd', error);
  await server.register('ios:odd', [idOf('J2 2')]);
  await server.change('J2 2', { gate: 'B2' });
  await wait(10);
  expect(await readiness(server)).toBe(expected);
  await server.register('ios:odd', []);
  expect(await readiness(server)).toBe('200 ready');
});

test('/ready names a source that was never read or is stale, and a database that does not answer', async () => {
  const server = await startStandIn([]);
  expect(await readiness(server)).toMatch(/^503 source_unavailable: .*lists no flights/);
  await server.list([row('J2 1')]);
  expect([await readiness(server), (await server.health()).sender.state]).toEqual(['200 ready', 'none']);
  await server.list([]);
  await server.list([]);
  expect(await readiness(server)).toMatch(/^503 stale: .*lists no flights/);
  await server.db.schema.dropTable('follows').execute();
  expect(await readiness(server)).toMatch(/^503 database_unavailable/);
});
