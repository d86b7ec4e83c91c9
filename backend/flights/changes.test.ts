import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@gyd/domain/time';
import { expect, test, vi } from 'vitest';
import { at, idOf, ms, row } from '../../testing/flights';
import { atCleanUp } from '../../testing/scratch';
import { feedFile } from '../../testing/serverProcess';
import { startStandIn } from '../../testing/standIn';
import { LIMITS } from '../core/limits';
import { loadStatuses, saveStatus } from './queries';

const ROWS = [row('J2 1', { gate: 'A5' }), row('J2 2'), row('J2 3', { direction: 'arr' })];

async function setUp(options) {
  const server = await startStandIn(ROWS, options);
  const headerOf = async (name, direction = 'dep') =>
    Number((await fetch(`${server.url}/flights?day=today&direction=${direction}`)).headers.get(name));
  const changes = (since) => server.get(`/changes?since=${since}`);
  /** A request that the server has had time to answer, and has not. */
  async function hold(since) {
    const reply = changes(since ?? (await headerOf('x-revision')));
    const isHeld = async () => expect(await Promise.race([reply, sleep(150, 'held')])).toBe('held');
    await isHeld();
    return { reply, isHeld };
  }
  return { server, changes, hold, headerOf, since: await headerOf('x-revision') };
}

test('a request is held through a read that changes nothing, and answered with the flights that change', async () => {
  const { server, changes, hold, since } = await setUp();
  const { reply, isHeld } = await hold();
  await server.moveTo(ms('10:01'));
  await isHeld();
  await server.change('J2 1', { gate: 'B2' });
  const fresh = { fetchedAt: at('10:01'), freshFor: 180 };
  expect(await reply).toEqual({
    revision: ms('10:01'),
    startOver: false,
    flights: [await server.flight(idOf('J2 1'))],
    boards: { dep: fresh, arr: fresh },
  });
  await server.change('J2 2', { gate: 'C1' });
  await server.restart();
  expect((await changes(since)).flights.map(({ gate }) => gate).sort()).toEqual(['B2', 'C1']);
  expect((await changes(ms('10:01'))).flights).toMatchObject([{ gate: 'C1' }]);
});

test('the second failed read in a row is news, and so is the next good one', async () => {
  const { server, hold } = await setUp();
  const failing = await hold();
  await server.fail();
  await failing.isHeld();
  await server.poll();
  expect(await failing.reply).toMatchObject({ flights: [], boards: { dep: { freshFor: 0 }, arr: { freshFor: 0 } } });
  await server.restart();
  const recovering = await hold();
  await server.fail(false);
  expect(await recovering.reply).toMatchObject({ startOver: false, boards: { dep: { freshFor: 180 } } });
});

test('a request is held no longer than its data stays fresh', async () => {
  const feed = feedFile(ROWS, { generatedAt: at('09:57:01') });
  const { hold } = await setUp({ env: { FEED: feed.path } });
  expect(await Promise.race([(await hold()).reply, sleep(10_000, null, { ref: false })])).toMatchObject({
    flights: [],
  });
});

test('when every arrival vanishes, only those boards go stale, and departures still alert', async () => {
  const { server, changes, headerOf, since } = await setUp();
  await server.register('local:a', [idOf('J2 1'), idOf('J2 3', 'arr')]);
  await server.list([ROWS[0], ROWS[1]], ms('10:01'));
  await server.list([{ ...ROWS[0], gate: 'B2' }, ROWS[1]], ms('10:10'));
  expect([await headerOf('x-fresh-for'), await headerOf('x-fresh-for', 'arr')]).toEqual([180, -600]);
  expect((await changes(since)).boards.arr).toEqual({ fetchedAt: at('10:00'), freshFor: -600 });
  expect(await server.board('today', 'arr')).toMatchObject([{ fetchedAt: at('10:00'), unconfirmedSince: null }]);
  expect(await server.health()).toMatchObject({ status: 'stale', lastError: 'the source lists no arrivals' });
  await server.list(ROWS.with(0, { ...ROWS[0], gate: 'B2' }));
  expect([await headerOf('x-fresh-for', 'arr'), await server.messages('local:a')]).toMatchObject([
    180,
    [{ kind: 'gate' }],
  ]);
});

test.each([
  ['a revision from before its first read', (_, since) => since - 1],
  ['a revision that it has not reached', (_, since) => since + 1],
  [
    'a revision between two of its own, as after a restore',
    (server, since) => server.list([row('J2 4'), ...ROWS], ms('10:01')).then(() => since + 1),
  ],
  ['a twin that has gone', (server) => server.list([...ROWS, ROWS[0]]).then(() => server.list(ROWS))],
  ['over 250 changed flights', (server) => server.list(Array.from({ length: 251 }, (_, at) => row(`TK ${at}`)))],
  ['another source', (server) => server.restart({ FEED: 'demo' })],
])('it says "start over" for %s', async (_, happen) => {
  const { server, changes, since } = await setUp();
  expect(await changes((await happen(server, since)) ?? since)).toMatchObject({ startOver: true, flights: [] });
});

test('it says "start over" on a return to an earlier source', async () => {
  const { server, changes, headerOf } = await setUp();
  await server.restart({ FEED: 'demo' });
  const since = await headerOf('x-revision');
  await server.restart({ FEED: feedFile(ROWS).path });
  expect(await changes(since)).toMatchObject({ startOver: true });
});

test('past the limit a client is told to poll; one that leaves frees its place; a stop waits for none', async () => {
  const limit = vi.spyOn(LIMITS, 'heldRequests', 'get').mockReturnValue(2);
  atCleanUp(() => limit.mockRestore());
  const { server, hold, since } = await setUp();
  const [staying, leaving] = [await hold(), new AbortController()];
  const ask = (init) => fetch(`${server.url}/changes?since=${since}`, init);
  ask({ signal: leaving.signal }).catch(() => {});
  await staying.isHeld();
  const refused = await ask();
  expect([refused.status, refused.headers.get('retry-after'), await refused.json()]).toMatchObject([
    503,
    '60',
    { error: { code: 'too_many_waiting' } },
  ]);
  leaving.abort();
  await staying.isHeld();
  const next = await hold();
  await server.restart();
  expect([await staying.reply, await next.reply]).toMatchObject(Array(2).fill({ revision: since, startOver: false }));
});

test('of two pollers that start from one revision, only the first commits', async () => {
  const { server } = await setUp();
  const [status] = await loadStatuses(server.db);
  const commit = (revision) => saveStatus(server.db, { ...status, revision }, status.revision);
  await commit(status.revision + MINUTE);
  await expect(commit(status.revision + 1)).rejects.toThrow('another instance');
  await expect(saveStatus(server.db, status, null)).rejects.toThrow('another instance');
});
