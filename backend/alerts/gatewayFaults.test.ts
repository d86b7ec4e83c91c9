import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@gyd/domain/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { idOf, row } from '../../testing/flights';
import { addFollowers } from '../../testing/followers';
import { startGateway } from '../../testing/gateway';
import { startStandIn } from '../../testing/standIn';

const rowsAt = (gate) => [row('J2 1', { gate }), row('J2 2', { gate })];

/** Each token follows J2 1, unless it is paired with another number. */
async function setUp(followers, env = {}) {
  const gateway = await startGateway();
  const server = await startStandIn(rowsAt('A5'), { env: { PUSH_GATEWAY_URL: gateway.url, ...env } });
  const follows = followers
    .map((it) => [it].flat())
    .map(([token, number = 'J2 1']) => ({ token, flightId: idOf(number) }));
  await addFollowers(server.db, follows, server.clock());
  return {
    gateway,
    server,
    sentTo: () => gateway.received.flatMap(({ tokens }) => tokens).sort(),
    aMinuteLater: () => server.moveTo(server.clock() + 60 * SECOND),
  };
}

test('when any request that holds certain tokens is refused, everyone else gets the alert at once, and once', async () => {
  const tokens = Array.from({ length: 1500 }, (_, index) => `t${index}`);
  const { gateway, server, sentTo, aMinuteLater } = await setUp(tokens.map((token) => `ios:${token}`));
  const bad = ['t7', 't8', 't900'];
  gateway.intercept = (held, response) => held.some((it) => bad.includes(it)) && Boolean(response.writeHead(400).end());
  await server.list(rowsAt('B2'));
  const others = tokens.filter((token) => !bad.includes(token)).sort();
  expect(sentTo()).toEqual(others);
  await aMinuteLater();
  expect([sentTo(), (await server.health()).alertsWaiting]).toEqual([others, 3]);
  expect(server.logs).toEqual(['Sending alerts failed: the server answered 400']);
});

test.each([
  ['every other token', (at) => at % 2 === 0, 0],
  ['all tokens but one', (at) => at !== 77, 12],
])('when %s of a flight’s 200 would fail a request, the others still get the alert', async (_, isBad, retries) => {
  const tokens = Array.from({ length: 200 }, (_, at) => String(at));
  const { gateway, server, sentTo, aMinuteLater } = await setUp(tokens.map((token) => `ios:${token}`));
  gateway.intercept = (held, response) => held.map(Number).some(isBad) && Boolean(response.writeHead(400).end());
  await server.list(rowsAt('B2'));
  for (let retry = 0; retry < retries; retry++) await aMinuteLater();
  expect(sentTo()).toEqual(tokens.filter((_, at) => !isBad(at)).sort());
});

test('while a request hangs on one token, other flights and platforms do not wait, and then its own others get it', async () => {
  const { gateway, server, sentTo } = await setUp(['ios:bad', 'ios:same', 'android:droid', ['ios:other', 'J2 2']], {
    PUSH_GATEWAY_TIMEOUT_SECONDS: '3',
  });
  gateway.intercept = (held) => held.includes('bad');
  const sending = server.list(rowsAt('B2'));
  await expect.poll(sentTo).toEqual(['droid', 'other']);
  await sending;
  expect(sentTo()).toEqual(['droid', 'other', 'same']);
});

test('a gateway that is down is not asked once for each follower', async () => {
  const { gateway, server, sentTo, aMinuteLater } = await setUp(Array.from({ length: 2000 }, (_, at) => `ios:${at}`));
  gateway.status = 503;
  await server.list(rowsAt('B2'));
  expect(gateway.requests).toBe(33);
  gateway.status = 200;
  await aMinuteLater();
  expect([gateway.requests, sentTo().length]).toEqual([34, 2000]);
  expect(server.logs).toEqual(['Sending alerts failed: the server answered 503', 'Sending alerts works again']);
});

test.each([
  ['an error', { error: 'queue is full' }, 'queue is full'],
  ['too low a count', { success: 'ok', counts: 0 }, 'fewer tokens'],
  ['no count', { success: 'ok' }, 'as gorush does'],
])('an answer of 200 with %s is logged and tried again', async (_, answer, logged) => {
  const { gateway, server, sentTo, aMinuteLater } = await setUp(['android:a']);
  gateway.intercept = (_tokens, response) => Boolean(response.end(JSON.stringify(answer)));
  await server.list(rowsAt('B2'));
  expect(server.logs).toEqual([expect.stringContaining(logged)]);
  gateway.intercept = () => false;
  await aMinuteLater();
  expect(sentTo()).toEqual(['a']);
});

test('a platform that the gateway has disabled waits, and does not pass for sent beside the other', async () => {
  const { gateway, server, sentTo, aMinuteLater } = await setUp(['ios:a', 'android:b']);
  gateway.disabledPlatforms = [2];
  await server.list(rowsAt('B2'));
  expect([sentTo(), (await server.health()).alertsWaiting]).toEqual([['a'], 1]);
  gateway.disabledPlatforms = [];
  await aMinuteLater();
  expect(sentTo()).toEqual(['a', 'b']);
});

test('a change during a slow send follows it, measured from it, and a stop waits for the answer', async () => {
  const { gateway, server } = await setUp(['ios:a']);
  const headlines = () => gateway.received.map(({ data }) => data.body.headline);
  gateway.onReceived = () => sleep(500);
  void server.list(rowsAt('B2'));
  await expect.poll(headlines, { interval: 5 }).toHaveLength(1);
  void server.list(rowsAt('C1'));
  await expect.poll(headlines, { interval: 5 }).toHaveLength(2);
  await server.restart();
  expect(headlines()).toEqual(['Gate changed: A5 → B2.', 'Gate changed: B2 → C1.']);
});

test('when a send cannot be noted, as on a full disk, it is not repeated', async () => {
  const { gateway, server, sentTo, aMinuteLater } = await setUp(['ios:a']);
  const rename = (from, to) => sql.raw(`alter table follows rename column ${from} to ${to}`).execute(server.db);
  gateway.onReceived = () => rename('told', 'unwritable');
  await server.list(rowsAt('B2'));
  gateway.onReceived = () => {};
  await aMinuteLater();
  await rename('unwritable', 'told');
  await aMinuteLater();
  await server.restart();
  expect([sentTo(), (await server.health()).alertsWaiting]).toEqual([['a'], 0]);
  expect(server.logs).toEqual([expect.stringContaining('Noting alerts failed'), 'Noting alerts works again']);
});

test('an alert that got no answer may have arrived, so a gate that then changes back is told', async () => {
  const { gateway, server, aMinuteLater } = await setUp(['ios:a'], { PUSH_GATEWAY_TIMEOUT_SECONDS: '1' });
  gateway.onReceived = () => new Promise(() => {});
  await server.list(rowsAt('B2'));
  gateway.onReceived = () => {};
  await server.restart();
  await server.list(rowsAt('A5'));
  await aMinuteLater();
  expect(gateway.received.map(({ data }) => data.body.headline)).toEqual([
    'Gate changed: A5 → B2.',
    'Gate changed: B2 → A5.',
  ]);
});
