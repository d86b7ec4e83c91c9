import { addDays, DAY } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, idOf, ms, row, TODAY } from '../../../testing/flights';
import { launch, newPhone } from '../../../testing/phone';
import { feedFile } from '../../../testing/serverProcess';
import { startStandIn } from '../../../testing/standIn';

const ONE = idOf('J2 1');
const rows = [row('J2 1', { gate: 'A5' }), row('J2 2')];
const todays = (app) => app.useFlights.getState().boards[`${TODAY}-dep`]?.flights;

async function setUp(env = {}) {
  const [server, phone] = [await startStandIn(rows, { env }), newPhone()];
  const app = await launch(phone, server);
  const refresh = async (date = TODAY) => {
    await app.refreshShownBoard(date, 'dep');
    await expect
      .poll(() => Object.keys(app.useFlights.getState().boards).length, { interval: 5 })
      .toBeGreaterThanOrEqual(6);
  };
  await refresh();
  return { server, phone, app, refresh };
}

test('a refresh keeps the objects of the flights that did not change', async () => {
  const { server, app, refresh } = await setUp();
  const before = todays(app);
  await server.change('J2 1', { gate: 'B2' });
  await server.moveTo(ms('10:01'));
  await refresh();
  expect(todays(app).map((flight, index) => flight === before[index])).toEqual([false, true]);
});

test('a slow reply does not bring back an older gate', async () => {
  const { server, phone, app } = await setUp();
  let release, answered;
  const hasAnswer = new Promise((resolve) => (answered = resolve));
  phone.network = (send) =>
    send().then((reply) => (answered(), new Promise((resolve) => (release = () => resolve(reply)))));
  const slow = app.refreshShownBoard(TODAY, 'dep');
  await hasAnswer;
  phone.network = (send) => send();
  await server.change('J2 1', { gate: 'B2' });
  await app.refreshFlight(ONE);
  release();
  await slow;
  expect([todays(app)[0].gate, app.useFlights.getState().watched[ONE].flight.gate]).toEqual(['B2', 'B2']);
});

test('a board that comes back empty is a fault, and the cached one stays', async () => {
  const { phone, app } = await setUp();
  phone.network = async (send) => ({ ...(await send()), value: [] });
  expect([await app.refreshShownBoard(TODAY, 'dep'), todays(app).length]).toEqual([false, 2]);
});

test('demo flights never reach a real source’s cache, and real follows outlast a demo run', async () => {
  const { server, phone, app, refresh } = await setUp({ FEED: 'demo' });
  await app.follow(idOf('J2 011'));
  await server.restart({ FEED: feedFile([row('J2 011', { gate: 'REAL' })]).path });
  await refresh();
  expect([app.followedIds(), JSON.stringify(phone.saved).includes('demo\\":true')]).toEqual([[], false]);
  await app.follow(idOf('J2 011'));
  await server.restart({ FEED: 'demo' });
  await app.refreshFollowed();
  expect(app.useFlights.getState().watched[idOf('J2 011')].flight).toMatchObject({ gate: 'REAL', demo: false });
});

test('a month of use leaves storage no larger than its second day did', async () => {
  const { server, phone, app, refresh } = await setUp();
  const sizes = [];
  for (let day = 1; day <= 30; day++) {
    const date = addDays(TODAY, day);
    await server.moveTo(ms('10:00') + day * DAY);
    await server.list([row('J2 1', { scheduled: at('14:00', date) })]);
    app.dropExpired();
    await refresh(date);
    await app.follow(idOf('J2 1', 'dep', date));
    sizes.push(JSON.stringify(phone.saved).length);
  }
  expect(sizes.at(-1)).toBeLessThanOrEqual(sizes[1] + 100);
});

test('a corrupt cached board costs only that board', async () => {
  const { server, phone, app } = await setUp();
  await app.follow(ONE);
  app.useSettings.setState({ language: 'az', leadMinutes: 90 });
  phone.saved[`gyd/board/${TODAY}-dep`] = '{"version":1,"data":{"flights":[{"id"';
  const again = await launch(phone, server);
  expect([todays(again), again.followedIds(), again.useSettings.getState()]).toMatchObject([
    undefined,
    [ONE],
    { language: 'az', leadMinutes: 90 },
  ]);
  expect(again.useFlights.getState().watched[ONE].flight.gate).toBe('A5');
});

test('on a full device the cached boards give way to a follow, and a failed save is told', async () => {
  const { phone, app } = await setUp();
  phone.capacity = Object.values(phone.saved).join('').length;
  await app.follow(ONE);
  expect([phone.saved['gyd/follows'].includes(ONE), app.useToasts.getState().toasts]).toEqual([true, []]);
  phone.capacity = 0;
  app.useSettings.setState({ leadMinutes: 60 });
  await expect
    .poll(() => app.useToasts.getState().toasts)
    .toMatchObject([{ text: expect.stringContaining('Couldn’t save') }]);
});
