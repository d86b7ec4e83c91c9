import { DAY, MINUTE } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, idOf, ms, row, TODAY, TOMORROW, YESTERDAY } from '../../../testing/flights';
import { launch, newPhone } from '../../../testing/phone';
import { feedFile } from '../../../testing/serverProcess';
import { startStandIn } from '../../../testing/standIn';

const [ONE, BOARD] = [idOf('J2 1'), `${TODAY}-dep`];

async function setUp({ env = {}, rows = [row('J2 1', { gate: 'A5' }), row('J2 2')], conditions = {} } = {}) {
  const [server, phone] = [await startStandIn(rows, { env }), { ...newPhone(), ...conditions }];
  const app = await launch(phone, server);
  await app.refreshNow();
  return { server, phone, app };
}

/** Starts a refresh whose first replies wait for the function that it gives, which can also replace them. */
async function slowRefresh({ phone, app }) {
  const answers = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.network = async (send) => {
    const answer = send();
    answers.push(answer);
    return (await released) ?? answer;
  };
  const refreshing = app.refreshNow();
  await Promise.all(answers);
  phone.network = (send) => send();
  return (outcome?) => (release(outcome), refreshing);
}

test('a refresh keeps the objects of the flights and boards that did not change', async () => {
  const { server, app } = await setUp();
  const [before, tomorrow] = [app.board(BOARD), app.board(`${TOMORROW}-dep`)];
  await server.change('J2 1', { gate: 'B2' });
  await app.refreshNow();
  expect(app.board(BOARD).map((flight, index) => flight === before[index])).toEqual([false, true]);
  expect(app.board(BOARD)[0]).toBe(app.held(ONE).flight);
  expect(app.board(`${TOMORROW}-dep`)).toBe(tomorrow);
});

test('while the revision stands still, two boards vouch for all six', async () => {
  const { server, phone, app } = await setUp();
  await server.moveTo(ms('10:02'));
  phone.calls.length = 0;
  expect([await app.refreshNow(), phone.calls]).toEqual([true, ['board', 'board']]);
  expect(app.useFlights.getState().boards[`${TOMORROW}-arr`].stamp.fetchedAt).toBe(at('10:02'));
});

test('a slow reply does not bring back an older gate', async () => {
  const { server, phone, app } = await setUp();
  const release = await slowRefresh({ phone, app });
  await server.change('J2 1', { gate: 'B2' });
  await app.refreshFlight(ONE);
  await release();
  expect([app.board(BOARD)[0].gate, app.held(ONE).history]).toMatchObject(['B2', [{ from: 'A5', to: 'B2' }]]);
});

test('a request that times out after a later one worked raises no banner', async () => {
  const { phone, app } = await setUp();
  const release = await slowRefresh({ phone, app });
  await app.refreshNow();
  await release({ ok: false, failure: 'timeout' });
  expect(app.doubt(BOARD)).toBeNull();
});

test('the device keeps its own history, and the server’s adds no double', async () => {
  const { server, phone, app } = await setUp();
  await app.follow(ONE);
  phone.network = (send, route) => (route === 'history' ? Promise.resolve({ ok: false, failure: 'error' }) : send());
  for (const [clock, gate] of [
    ['10:01', 'B2'],
    ['10:02', 'C1'],
  ]) {
    await server.moveTo(ms(clock));
    await server.change('J2 1', { gate });
    await app.refreshNow();
  }
  const history = [
    { flightId: ONE, at: at('10:02'), field: 'gate', from: 'B2', to: 'C1' },
    { flightId: ONE, at: at('10:01'), field: 'gate', from: 'A5', to: 'B2' },
  ];
  const again = await launch(phone, server);
  expect(again.held(ONE).history).toEqual(history);
  phone.network = (send) => send();
  await again.refreshFlight(ONE);
  expect(again.held(ONE).history).toEqual(history);
});

test('a board that comes back empty though nothing changed is a fault, and the cached one stays', async () => {
  const { phone, app } = await setUp();
  phone.network = async (send) => ({ ...(await send()), value: [] });
  expect([await app.refreshNow(), app.board(BOARD).length, app.doubt(BOARD)]).toEqual([false, 2, 'error']);
});

test('a day’s only flight moves to the next day, and leaves an empty board that is live', async () => {
  const { server, app } = await setUp({ rows: [row('J2 1', { scheduled: at('23:50'), gate: 'A5' })] });
  await server.list([row('J2 1', { scheduled: at('00:20', TOMORROW), gate: 'B2' })]);
  expect([await app.refreshNow(), app.board(BOARD), app.board(`${TOMORROW}-dep`)]).toMatchObject([
    true,
    [],
    [{ id: ONE, gate: 'B2' }],
  ]);
});

test('a followed flight outlives its board, and is then loaded by itself', async () => {
  const late = row('J2 1', { scheduled: at('23:50', YESTERDAY), revised: at('02:00', TOMORROW) });
  const { server, app } = await setUp({ rows: [late, row('J2 2', { scheduled: at('14:00', TOMORROW) })] });
  const id = idOf('J2 1', 'dep', YESTERDAY);
  await app.follow(id);
  await server.moveTo(ms('00:10', TOMORROW));
  await server.change('J2 1', { gate: 'B2' });
  app.dropUnwanted();
  await app.refreshNow();
  expect([app.board(`${YESTERDAY}-dep`), app.held(id).flight.gate, app.doubt(id)]).toEqual([undefined, 'B2', null]);
});

test('a follow moves to the flight that its twin turned out to be', async () => {
  const { server, app } = await setUp({ rows: [row('J2 1', { gate: 'A5' })] });
  await server.list([row('J2 1', { gate: 'A5' }), row('J2 1', { gate: 'B2' })]);
  await app.refreshNow();
  await app.follow(`${ONE}-2`);
  await server.list([row('J2 1', { gate: 'B2' })]);
  await app.refreshNow();
  expect([app.followedIds(), app.board(BOARD)]).toMatchObject([[ONE], [{ id: ONE, gate: 'B2' }]]);
});

test('demo flights never reach a real source’s cache, and real follows outlast a demo run', async () => {
  const { server, phone, app } = await setUp({ env: { FEED: 'demo' } });
  const id = idOf('J2 011');
  await app.follow(id);
  const release = await slowRefresh({ phone, app });
  await server.restart({ FEED: feedFile([row('J2 011', { gate: 'REAL' })]).path });
  await app.refreshNow();
  await release();
  expect([app.followedIds(), JSON.stringify(phone.saved).includes('demo\\":true')]).toEqual([[], false]);
  await app.follow(id);
  await server.restart({ FEED: 'demo' });
  await app.refreshNow();
  expect([app.useFlights.getState().demo, app.doubt(id)]).toEqual([true, 'error']);
  for (const { held, board } of [app, await launch(phone, server)]) {
    expect(held(id).flight).toMatchObject({ gate: 'REAL', demo: false });
    expect(board(BOARD).filter(({ demo }) => !demo)).toEqual([]);
  }
});

test('the time is the server’s, also at the next launch offline', async () => {
  const { server, phone, app } = await setUp({ conditions: { clockError: 12 * MINUTE } });
  phone.isOnline = false;
  const again = await launch(phone, server);
  expect([app.currentTime(), again.currentTime(), again.doubt(BOARD)]).toEqual([ms('10:00'), ms('10:00'), null]);
  phone.clockError = -DAY;
  expect(again.doubt(BOARD)).toBe('updating');
});
