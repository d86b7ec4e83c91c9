import { afterEach, expect, test, vi } from 'vitest';
import { at, idOf, ms, row, TOMORROW } from '../../../testing/flights';
import { launch, newPhone } from '../../../testing/phone';
import { startStandIn } from '../../../testing/standIn';

const [ONE, TWO] = [idOf('J2 1'), idOf('J2 2')];
afterEach(() => vi.useRealTimers());

async function setUp(conditions = {}) {
  const server = await startStandIn([row('J2 1', { gate: 'A5' }), row('J2 2')]);
  const phone = { ...newPhone(), ...conditions };
  const app = await launch(phone, server);
  await app.refreshNow();
  const registered = () => app.useFollows.getState().follows.map((follow) => follow.serverRegistered);
  return { server, phone, app, registered };
}

test('a denied permission saves the follow with no call, and it registers by itself once granted', async () => {
  const { server, phone, app, registered } = await setUp({ permission: 'denied' });
  await app.follow(ONE);
  expect([registered(), phone.calls.filter((route) => route !== 'board')]).toEqual([[false], []]);
  phone.permission = 'granted';
  await app.syncRegistration();
  expect([registered(), await server.registrations()]).toEqual([
    [true],
    [{ token: 'ios:one', language: 'en', flightIds: [ONE] }],
  ]);
});

test('a token that changed with no event is registered at the next launch, and the old one deleted', async () => {
  const { server, phone, app } = await setUp();
  await app.follow(ONE);
  phone.getToken = async () => 'ios:two';
  await (await launch(phone, server)).syncRegistration();
  expect(await server.registrations()).toMatchObject([{ token: 'ios:two', flightIds: [ONE] }]);
});

test('a token request that never returns leaves the follow saved and queued', async () => {
  const { app, registered } = await setUp({ getToken: () => new Promise(() => {}) });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const following = app.follow(ONE);
  expect(registered()).toEqual([false]);
  await vi.advanceTimersByTimeAsync(10_000);
  await following;
  expect([registered(), app.useAlertStatus.getState().registrationFailed]).toEqual([[false], true]);
});

test('follow, unfollow, follow offline ends with the last state', async () => {
  const { server, phone, app, registered } = await setUp();
  phone.isOnline = false;
  await app.follow(ONE);
  app.unfollow(ONE);
  await app.follow(TWO);
  expect(registered()).toEqual([false]);
  phone.isOnline = true;
  await app.syncRegistration();
  expect([registered(), await server.registrations()]).toMatchObject([[true], [{ flightIds: [TWO] }]]);
});

test('a write that timed out and lands after its successor is put right', async () => {
  const { server, phone, app } = await setUp();
  let arriveLate;
  phone.network = async (send) => ((arriveLate = send), { ok: false, failure: 'timeout' });
  await app.follow(ONE);
  phone.network = (send) => send();
  app.unfollow(ONE);
  await app.follow(TWO);
  await arriveLate();
  await app.syncRegistration();
  expect(await server.registrations()).toMatchObject([{ flightIds: [TWO] }]);
});

test('a last unfollow made offline deletes the registration after a restart', async () => {
  const { server, phone, app } = await setUp();
  await app.follow(ONE);
  phone.isOnline = false;
  app.unfollow(ONE);
  await app.syncRegistration();
  phone.isOnline = true;
  await (await launch(phone, server)).syncRegistration();
  expect(await server.registrations()).toEqual([]);
});

test('a follow expires 24 h after the flight’s last known time, even offline', async () => {
  const { server, phone, app } = await setUp();
  await app.follow(ONE);
  await server.change('J2 1', { status: 'departed', actual: at('14:10') });
  await app.refreshNow();
  phone.isOnline = false;
  const followsAt = async (clock) => (await server.moveTo(ms(clock, TOMORROW)), app.endOldFollows(), app.followedIds());
  expect([await followsAt('14:09'), await followsAt('14:10')]).toEqual([[ONE], []]);
});

test('a push that wakes the app refreshes the flight, and shows only if its switch is on', async () => {
  const { server, phone, app } = await setUp();
  await app.follow(ONE);
  app.useSettings.setState(({ alerts }) => ({ alerts: { ...alerts, gate: false } }));
  await server.change('J2 1', { gate: 'B2', revised: at('15:00') });
  phone.isInForeground = false;
  const woken = await launch(phone, server);
  for (const message of await server.messages('ios:one')) await woken.emit(message);
  expect(phone.presented).toMatchObject([{ kind: 'time' }]);
  expect(woken.held(ONE)).toMatchObject({
    flight: { gate: 'B2' },
    history: [{ field: 'gate' }, { field: 'time' }],
  });
});
