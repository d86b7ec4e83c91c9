import { addDays, MINUTE } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { idOf, row, TODAY } from '../../testing/flights';
import { startGateway } from '../../testing/gateway';
import { startStandIn } from '../../testing/standIn';

const rows = ['J2 1', 'J2 2', 'J2 3'].map((number) => row(number, { gate: 'A5' }));
const [ONE, TWO, THREE] = rows.map(({ number }) => idOf(number));
const outcome = async (reply) => ((await reply).ok ? 'ok' : (await (await reply).json()).error.code);

test('in production with no gateway, phones are refused and the log says so; browsers and deleting still work', async () => {
  const server = await startStandIn(rows);
  await server.register('ios:earlier', [ONE]);
  await server.restart({ NODE_ENV: 'production' });
  expect(server.logs).toEqual([expect.stringContaining('PUSH_GATEWAY_URL is not set')]);
  for (const kind of ['ios', 'android', 'activity']) {
    const reply = await server.register(`${kind}:a`, [ONE]);
    expect([reply.status, await outcome(reply)]).toEqual([503, 'alerts_unavailable']);
  }
  await server.register('ios:earlier', []);
  await server.register('local:a', [ONE]);
  expect(await server.registrations()).toMatchObject([{ token: 'local:a' }]);

  const { url } = await startGateway();
  await server.restart({ PUSH_GATEWAY_URL: url });
  expect([await outcome(server.register('ios:a', [ONE])), server.logs.length]).toEqual(['ok', 1]);
});

test('600 registrations of flights dated 2099 store nothing', async () => {
  const server = await startStandIn(rows);
  const ids = Array.from({ length: 20 }, (_, index) => idOf(`J2 ${index + 1}`, 'dep', '2099-01-01'));
  for (let device = 0; device < 600; device++) await server.register(`ios:${device}`.padEnd(1024, 'x'), ids);
  expect(await server.registrations()).toEqual([]);
});

test('an id that was dropped, or is too far ahead, is left out, and the other follows hold', async () => {
  const server = await startStandIn(rows);
  const [dropped, unlisted, tooFar] = [-5, 2, 3].map((days) => idOf('J2 9', 'dep', addDays(TODAY, days)));
  expect(await outcome(server.register('local:a', [dropped, ONE, unlisted, tooFar]))).toBe('ok');
  expect(await server.registrations()).toMatchObject([{ flightIds: [ONE, unlisted] }]);
  await server.change('J2 1', { gate: 'B2' });
  expect(await server.messages('local:a')).toMatchObject([{ kind: 'gate' }]);
});

test('at the limit of stored follows a longer list is refused and loses nothing, and room that is freed is used', async () => {
  const server = await startStandIn(rows, { env: { STORED_FOLLOWS_LIMIT: '4' } });
  await server.register('local:a', [ONE, TWO]);
  const rush = await Promise.all([...'bcdef'].map((name) => outcome(server.register(`local:${name}`, [ONE]))));
  expect(rush.toSorted()).toEqual(['ok', 'ok', 'storage_full', 'storage_full', 'storage_full']);

  const refused = await server.register('local:a', [ONE, TWO, THREE]);
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([503, '60']);
  expect((await server.registrations())[0].flightIds).toEqual([ONE, TWO]);
  expect(await outcome(server.register('local:a', [TWO, THREE]))).toBe('ok');
  await server.register('local:a', []);
  await server.moveTo(server.clock() + MINUTE / 6);
  expect(await outcome(server.register('local:g', [ONE, TWO]))).toBe('ok');
});
