import { SECOND } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, idOf, ms, row } from '../../testing/flights';
import { startGateway } from '../../testing/gateway';
import { startStandIn } from '../../testing/standIn';

async function withActivity(fields = {}) {
  const gateway = await startGateway();
  const server = await startStandIn([row('J2 075', { terminal: 'T1', gate: 'A5', ...fields })], {
    now: ms('13:00'),
    env: { PUSH_GATEWAY_URL: gateway.url },
  });
  const register = (language) => server.register('activity:ab12', [idOf('J2 075', fields.direction)], language);
  /** What reached the gateway because of this step. */
  const after = async (step) => {
    gateway.received = [];
    await step;
    return gateway.received.map((it) => ({ ...it, card: JSON.parse(it['content-state'].props).flight }));
  };
  await register('en');
  return {
    server,
    register,
    after,
    first: await after(server.poll()),
    change: (edit) => server.change('J2 075', edit),
  };
}

test('an activity gets its card at once, then every change to it, and its end at departure', async () => {
  const { server, register, after, first, change } = await withActivity();
  expect(first).toMatchObject([{ tokens: ['ab12'], platform: 1, event: 'update', card: { brief: 'Gate A5' } }]);
  expect(await after(change({ gate: 'B2' }))).toMatchObject([{ priority: 'high', card: { brief: 'Gate B2' } }]);
  expect(await after(change({ gate: null }))).toMatchObject([{ card: { brief: 'Gate —' } }]);
  expect(await after(change({ codeShares: ['TK 1'] }))).toEqual([]);
  expect(await after(register('ru').then(server.poll))).toMatchObject([{ card: { brief: 'Выход —' } }]);
  expect(await after(change({ status: 'departed', actual: at('13:00') }))).toMatchObject([{ event: 'end' }]);
  expect(await server.registrations()).toEqual([]);
});

test('it is renewed before it would look stale, but not from a source that has failed', async () => {
  const { server, after } = await withActivity();
  expect(await after(server.moveTo(ms('13:19')))).toEqual([]);
  expect(await after(server.moveTo(ms('13:20')))).toMatchObject([
    { priority: 'normal', 'stale-date': ms('13:50') / SECOND },
  ]);
  await server.fail();
  expect(await after(server.moveTo(ms('13:55')))).toEqual([]);
  expect(await after(server.fail(false).then(() => server.moveTo(ms('13:56'))))).toHaveLength(1);
});

test('an arrival’s ends a while after landing, by the clock alone', async () => {
  const { server, after } = await withActivity({ direction: 'arr', actual: at('12:20') });
  expect(await after(server.moveTo(ms('13:05')))).toMatchObject([{ event: 'end' }]);
});
