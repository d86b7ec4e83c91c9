import { addDays, DAY } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, idOf, ms, row, TODAY, TOMORROW } from '../../../testing/flights';
import { launch, newPhone } from '../../../testing/phone';
import { startStandIn } from '../../../testing/standIn';

const [ONE, BOARD] = [idOf('J2 1'), `${TODAY}-dep`];

async function setUp(rows = [row('J2 1', { gate: 'A5' }), row('J2 2')]) {
  const [server, phone] = [await startStandIn(rows), newPhone()];
  const app = await launch(phone, server);
  await app.refreshNow();
  return { server, phone, app };
}

test('a reply rewrites only the boards that it changed, and the rest still open as fresh as they were', async () => {
  const { server, phone, app } = await setUp();
  await server.moveTo(ms('10:05'));
  await server.change('J2 1', { gate: 'B2' });
  phone.writes.length = 0;
  await app.refreshNow();
  expect(new Set(phone.writes)).toEqual(new Set([`gyd/board/${BOARD}`, 'gyd/stamps']));

  phone.writes.length = 0;
  const again = await launch(phone, server);
  expect([again.doubt(`${TOMORROW}-dep`), again.board(BOARD)[0].gate]).toEqual([null, 'B2']);
  await again.refreshNow();
  expect(phone.writes).toEqual([]);
});

test('a board that could not be saved opens with the time of the copy that was', async () => {
  const { server, phone, app } = await setUp();
  phone.capacity = Object.values(phone.saved).join('').length + 100;
  await server.moveTo(ms('10:05'));
  await server.list([row('J2 1', { gate: 'B2' }), row('J2 2'), row('J2 3')]);
  await app.refreshNow();
  const again = await launch(phone, server);
  expect([again.board(BOARD)[0].gate, again.doubt(BOARD), again.doubt(`${TOMORROW}-dep`)]).toEqual([
    'A5',
    'updating',
    null,
  ]);
});

test('a board too large for Android to read back is shown, and not saved', async () => {
  const { phone, app } = await setUp(Array.from({ length: 1500 }, (_, index) => row(`J2 ${index + 1}`)));
  expect([app.board(BOARD).length, phone.saved[`gyd/board/${BOARD}`]]).toEqual([1500, undefined]);
});

test('a month of use leaves storage and memory no larger than its third day did', async () => {
  const { server, phone, app } = await setUp();
  const sizes = [];
  for (let day = 1; day <= 30; day++) {
    const date = addDays(TODAY, day);
    await server.moveTo(ms('10:00') + day * DAY);
    await server.list([row('J2 1', { scheduled: at('14:00', date) })]);
    await app.refreshNow();
    app.endOldFollows();
    app.dropUnwanted();
    await app.follow(idOf('J2 1', 'dep', date));
    await app.settled();
    sizes.push(JSON.stringify(phone.saved).length);
  }
  expect(sizes.at(-1)).toBeLessThanOrEqual(sizes[2] + 100);
  expect(app.useFlights.getState().flights.size).toBe(2);
});

test('a corrupt cached board costs only that board', async () => {
  const { server, phone, app } = await setUp();
  await app.follow(ONE);
  app.useSettings.setState({ language: 'az', leadMinutes: 90 });
  phone.saved[`gyd/board/${BOARD}`] = '{"version":2,"data":{"flights":[{"id"';
  const again = await launch(phone, server);
  expect([again.board(BOARD), again.followedIds(), again.useSettings.getState()]).toMatchObject([
    undefined,
    [ONE],
    { language: 'az', leadMinutes: 90 },
  ]);
  expect(again.held(ONE).flight.gate).toBe('A5');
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

test('the chosen direction is remembered until midnight', async () => {
  const { server, phone, app } = await setUp();
  app.chooseBoard({ direction: 'arr' });
  const directionAt = async (time) => (
    await server.moveTo(time),
    (await launch(phone, server)).useBoardChoice.getState().direction
  );
  expect([await directionAt(ms('23:59')), await directionAt(ms('00:01', TOMORROW))]).toEqual(['arr', 'dep']);
});
