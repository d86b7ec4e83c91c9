import { DAY, SECOND } from '@gyd/domain/time';
import { afterEach, expect, test, vi } from 'vitest';
import { at, idOf, ms, row, TODAY, TOMORROW } from '../../../testing/flights';
import { launch, newPhone } from '../../../testing/phone';
import { atCleanUp, scratchStore } from '../../../testing/scratch';
import { feedFile } from '../../../testing/serverProcess';
import { startStandIn } from '../../../testing/standIn';

const [ONE, BOARD] = [idOf('J2 1'), `${TODAY}-dep`];
const FAILURE = { ok: false, failure: 'error' };

afterEach(() => vi.useRealTimers());
const fakeTimers = () => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

/** An open app. `replies` stands in for some routes, and `askedAt` gives the seconds at which a route was asked. */
async function openApp({
  rows = [row('J2 1', { gate: 'A5' }), row('J2 2')],
  replies = {},
  conditions = {},
  prepare = async (_) => {},
} = {}) {
  const server = await startStandIn(rows);
  atCleanUp(() => vi.useRealTimers());
  const phone = { ...newPhone(), ...conditions };
  const log = [];
  phone.network = async (send, route) => {
    log.push([route, (server.clock() - ms('10:00')) / SECOND]);
    return replies[route] ? replies[route](send) : send();
  };
  const app = await launch(phone, server);
  const alerts = [];
  app.onMessage(({ body }) => alerts.push(body));
  await prepare({ server, app });
  await app.open();
  const askedAt = (route) => [...new Set(log.filter(([it]) => it === route).map(([, second]) => second))];
  return { server, phone, app, alerts, askedAt };
}

const gateOf = (app) => app.board(BOARD)[0].gate;
const asBrowser = { getToken: null };

test('a change arrives through the one held request, and none is held in the background', async () => {
  const { server, phone, app } = await openApp();
  expect(phone.waiting).toEqual(['changes']);
  phone.calls.length = 0;
  await server.change('J2 1', { gate: 'B2' });
  await expect.poll(() => [gateOf(app), phone.waiting]).toEqual(['B2', ['changes']]);
  expect(phone.calls).toEqual(['changes']);

  await app.setForeground(false);
  await expect.poll(() => phone.waiting).toEqual([]);
  await server.change('J2 1', { gate: 'C1' });
  await app.setForeground(true);
  expect([gateOf(app), phone.waiting]).toEqual(['C1', ['changes']]);
  await app.setForeground(true);
  await expect.poll(() => phone.waiting).toEqual(['changes']);
});

test('0.2 s after a change the app is listening for the next', async () => {
  fakeTimers();
  const { server, phone, app } = await openApp();
  await server.change('J2 1', { gate: 'B2' });
  await expect.poll(() => gateOf(app), { interval: 1 }).toBe('B2');
  await vi.advanceTimersByTimeAsync(200);
  expect(phone.waiting).toEqual(['changes']);
});

test('quiet minutes with 20 follows take at most 3 requests each, and stay live', async () => {
  fakeTimers();
  const rows = Array.from({ length: 20 }, (_, index) => row(`J2 ${index + 1}`));
  const { phone, app } = await openApp({ rows, conditions: asBrowser });
  for (const { number } of rows) await app.follow(idOf(number));
  await app.pass(5);
  for (let minute = 0; minute < 4; minute++) {
    phone.calls.length = 0;
    await app.pass(60);
    expect([new Set(phone.calls), phone.calls.length <= 3, app.doubt(BOARD)]).toEqual([
      new Set(['changes']),
      true,
      null,
    ]);
  }
});

test('where changes fail, the boards refresh every minute with no banner', async () => {
  fakeTimers();
  const { server, app, askedAt } = await openApp({ replies: { changes: () => FAILURE } });
  await server.change('J2 1', { gate: 'B2' });
  await app.pass(59);
  expect([gateOf(app), app.doubt(BOARD)]).toEqual(['A5', null]);
  await app.pass(70);
  expect([gateOf(app), app.doubt(BOARD), askedAt('board'), askedAt('changes')]).toEqual([
    'B2',
    null,
    [0, 60, 120],
    [0, 60, 120],
  ]);
});

test('where changes hang, a refresh by hand does not put off the next one', async () => {
  fakeTimers();
  const hang = () => new Promise((resolve) => setTimeout(resolve, 35 * SECOND, { ok: false, failure: 'timeout' }));
  const { app, askedAt } = await openApp({ replies: { changes: hang } });
  await app.pass(90);
  await app.refreshNow();
  await app.pass(70);
  expect([askedAt('board'), app.doubt(BOARD)]).toEqual([[0, 35, 90, 95, 155], null]);
});

test('a server with too many held requests is not asked again before the next refresh', async () => {
  const { phone } = await openApp({ replies: { changes: () => ({ ...FAILURE, code: 'too_many_waiting' }) } });
  expect(phone.calls).toEqual([...Array(6).fill('board'), 'changes']);
});

test('a server that goes away shows at once, and is tried again after 30, 60 and 120 s', async () => {
  fakeTimers();
  let cut;
  const replies = { changes: () => new Promise((resolve) => (cut = resolve)) };
  const { app, askedAt } = await openApp({ replies });
  await app.pass(5);
  replies.board = () => FAILURE;
  cut(FAILURE);
  await app.settled();
  expect([app.doubt(BOARD), app.doubt(`${TOMORROW}-arr`)]).toEqual(['error', 'error']);
  await app.pass(220);
  delete replies.board;
  await app.pass(120);
  expect([askedAt('board'), askedAt('changes'), app.doubt(`${TOMORROW}-arr`)]).toEqual([
    [0, 5, 35, 95, 215, 335],
    [0, 335],
    null,
  ]);
});

test('a stale reply is tried again after 30, 60 and 120 s', async () => {
  fakeTimers();
  const { app, askedAt } = await openApp({
    replies: { changes: () => FAILURE },
    prepare: ({ server }) => server.fail().then(server.poll),
  });
  await app.pass(340);
  expect([app.doubt(BOARD), askedAt('board')]).toEqual(['error', [0, 30, 90, 210, 330]]);
});

test('two failed reads show at once, and so does the next good one', async () => {
  const { server, app } = await openApp();
  await server.fail();
  await server.poll();
  await expect.poll(() => app.doubt(BOARD)).toBe('error');
  await server.fail(false);
  await expect.poll(() => app.doubt(BOARD)).toBeNull();
});

test('when every arrival vanishes, only those boards are in doubt', async () => {
  const departures = [1, 2, 3, 4, 5, 6].map((number) => row(`J2 ${number}`));
  const arrivals = departures.map((it) => ({ ...it, direction: 'arr' }));
  const { server, app } = await openApp({ rows: [...departures, ...arrivals] });
  await server.list(departures);
  await server.poll();
  await expect.poll(() => [app.doubt(BOARD), app.doubt(`${TODAY}-arr`)]).toEqual([null, 'error']);
});

test.each([false, true])('replies that come at once with no news do not spin (startOver: %s)', async (startOver) => {
  fakeTimers();
  const replies = {};
  const { askedAt, phone, app } = await openApp({
    replies,
    async prepare({ app }) {
      await app.refreshNow();
      const { stamp } = app.held(ONE);
      const fresh = { fetchedAt: stamp.fetchedAt, freshFor: 180 };
      const value = { revision: stamp.revision, startOver, flights: [], boards: { dep: fresh, arr: fresh } };
      replies.changes = () => ({ ok: true, value, stamp: { ...stamp, servedAt: app.currentTime() } });
    },
  });
  await app.pass(90);
  expect(askedAt('changes')).toEqual([0, 1, 3, 7, 15, 31, 56, 81]);
  expect(phone.calls.filter((route) => route === 'changes')).toHaveLength(8);
});

test('a server with a new database is followed from its start', async () => {
  const { server, app } = await openApp();
  await server.change('J2 1', { gate: 'B2' });
  await expect.poll(() => gateOf(app)).toBe('B2');
  await server.restart({ ...(await scratchStore()), FEED: feedFile([row('J2 1', { gate: 'NEW' })]).path });
  await app.setForeground(true);
  await expect.poll(() => app.board(BOARD)).toMatchObject([{ gate: 'NEW' }]);
});

test('a phone whose date is a week off gets the server’s today', async () => {
  const { app } = await openApp({ conditions: { clockError: 7 * DAY } });
  await expect.poll(() => [app.board(BOARD)?.length, app.doubt(BOARD)]).toEqual([2, null]);
});

test('at midnight the new tomorrow is loaded', async () => {
  const { server, app } = await openApp({ rows: [row('J2 1', { scheduled: at('09:00', '2025-06-03') })] });
  await server.moveTo(ms('00:00', TOMORROW));
  app.tick();
  await expect.poll(() => app.board('2025-06-03-dep')).toHaveLength(1);
});

test('a browser asks for its messages only when a followed flight changed', async () => {
  const { server, phone, app, alerts } = await openApp({ conditions: asBrowser });
  await app.follow(ONE);
  await server.change('J2 2', { gate: 'Z1' });
  await expect.poll(() => app.board(BOARD)[1].gate).toBe('Z1');
  expect(phone.calls).not.toContain('messages');
  await Promise.all([server.change('J2 1', { gate: 'B2' }), expect.poll(() => alerts).toHaveLength(1)]);
  expect(phone.calls.filter((route) => route === 'messages')).toHaveLength(1);
});

test('a browser misses no message: not one undone between two refreshes, nor after a failed request', async () => {
  fakeTimers();
  const replies = { changes: () => FAILURE };
  const { server, app, alerts, askedAt } = await openApp({ conditions: asBrowser, replies });
  await app.follow(ONE);
  await server.change('J2 1', { gate: 'B2' });
  await server.change('J2 1', { gate: 'A5' });
  replies.messages = () => FAILURE;
  await app.pass(70);
  delete replies.messages;
  await app.pass(130);
  expect([alerts, askedAt('messages')]).toEqual([
    [expect.stringContaining('A5 → B2'), expect.stringContaining('B2 → A5')],
    [60, 90],
  ]);
});
