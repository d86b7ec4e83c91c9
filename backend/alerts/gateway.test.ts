import { HOUR, SECOND } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, idOf, ms, row } from '../../testing/flights';
import { addFollowers } from '../../testing/followers';
import { startGateway } from '../../testing/gateway';
import { startStandIn } from '../../testing/standIn';

const ID = idOf('J2 075');
const [APPLE, OTHER_APPLE, ANDROID] = ['a1'.repeat(32), 'b2'.repeat(32), `c3:${'APA91b_-'.repeat(19)}`];

async function setUp(tokens = [`ios:${APPLE}`], language = 'en') {
  const gateway = await startGateway();
  const server = await startStandIn([row('J2 075', { terminal: 'T1', gate: 'A5' })], {
    env: { PUSH_GATEWAY_URL: gateway.url },
  });
  for (const token of tokens) await server.register(token, [ID], language);
  return { gateway, server, change: (edit) => server.change('J2 075', edit) };
}

test('each platform gets what expo-notifications reads, and local tokens are still recorded', async () => {
  const { gateway, server, change } = await setUp([`ios:${APPLE}`, `android:${ANDROID}`, 'local:a']);
  await change({ gate: 'B2' });
  const [message] = await server.messages('local:a');
  const { title, body, ...facts } = message;
  expect(gateway.requests).toBe(2);
  expect(gateway.received.toSorted((a, b) => a.platform - b.platform)).toEqual([
    {
      notif_id: '0',
      tokens: [APPLE],
      platform: 1,
      topic: 'org.example.bakuflights',
      push_type: 'alert',
      priority: 'high',
      title,
      message: body,
      sound: 'default',
      content_available: true,
      mutable_content: true,
      collapse_id: `${ID}:gate`,
      'thread-id': ID,
      expiration: ms('15:00') / SECOND,
      data: { body: facts },
    },
    {
      notif_id: '0',
      tokens: [ANDROID],
      platform: 2,
      android: { priority: 'high', ttl: '18000s' },
      data: { body: JSON.stringify(message) },
    },
  ]);
});

test('a quiet alert has no sound and replaces the earlier one', async () => {
  const { gateway, change } = await setUp();
  await change({ revised: at('14:40') });
  await change({ revised: at('14:42') });
  const [aloud, quiet] = gateway.received;
  expect([quiet.sound, quiet.interruption_level, quiet.collapse_id]).toEqual([undefined, 'passive', aloud.collapse_id]);
});

test('the longest texts that a feed may hold still fit in a push', async () => {
  const { gateway, change } = await setUp([`ios:${APPLE}`, `android:${ANDROID}`], 'ru');
  const long = '界'.repeat(100);
  await change({ cityCode: 'ZZZ', cityName: long, terminal: long, gate: long, checkInDesk: long });
  expect(gateway.received.map((it) => Buffer.byteLength(JSON.stringify(it)) < 4096)).toEqual(Array(4).fill(true));
});

test('many followers go out in batches within the gateway’s limits', async () => {
  const { gateway, server, change } = await setUp([]);
  const tokens = Array.from({ length: 2200 }, (_, index) => `android:t${index}`);
  await addFollowers(
    server.db,
    tokens.map((token) => ({ token, flightId: ID })),
    server.clock(),
  );
  await change({ gate: 'B2' });
  expect(gateway.received.flatMap((it) => it.tokens.map((token) => `android:${token}`)).sort()).toEqual(tokens.sort());
  expect(gateway.requests).toBeLessThan(4);
});

test('a failed send is retried with back-off, across a restart', async () => {
  const { gateway, server, change } = await setUp();
  gateway.status = 503;
  await change({ gate: 'B2' });
  const requestsAfter = async (seconds) => (await server.moveTo(ms('10:00') + seconds * SECOND), gateway.requests);
  expect([await requestsAfter(0.5), await requestsAfter(1), await requestsAfter(2), await requestsAfter(3)]).toEqual([
    1, 2, 2, 3,
  ]);
  expect((await server.health()).alertsWaiting).toBe(1);
  await server.restart();
  gateway.status = 200;
  await requestsAfter(7);
  await requestsAfter(600);
  expect([gateway.received.length, (await server.health()).alertsWaiting]).toEqual([1, 0]);
});

async function afterOutage(edits, resumeAt = ms('10:05')) {
  const { gateway, server, change } = await setUp();
  gateway.status = 503;
  for (const edit of edits) await change(edit);
  gateway.status = 200;
  await server.moveTo(resumeAt);
  expect((await server.health()).alertsWaiting).toBe(0);
  return gateway.received;
}

test('an owed alert that a newer value has overtaken is dropped', async () => {
  expect(await afterOutage([{ gate: 'B2' }, { gate: 'C1' }])).toMatchObject([
    { message: expect.stringMatching(/^Gate changed: A5 → C1\./) },
  ]);
  expect(await afterOutage([{ status: 'boarding' }, { status: 'cancelled' }])).toMatchObject([
    { data: { body: { kind: 'cancelled' } } },
  ]);
});

test('a quiet change that overtakes an unheard one is aloud', async () =>
  expect(await afterOutage([{ revised: at('14:40') }, { revised: at('14:41') }])).toMatchObject([
    { sound: 'default', message: expect.stringContaining('14:41') },
  ]));

test.each([
  ['a gate that goes A5 → B2 → blank → B2 is one alert', [{ gate: 'B2' }, { gate: null }, { gate: 'B2' }], 1],
  ['a gate that goes A5 → B2 → A5 is none', [{ gate: 'B2' }, { gate: 'A5' }], 0],
  ['the gate of a flight that has left is none', [{ gate: 'B2' }, { status: 'departed' }], 0],
])('after an outage, %s', async (_, edits, count) =>
  expect((await afterOutage(edits)).map(({ data }) => data.body.headline)).toEqual(
    Array(count).fill('Gate changed: A5 → B2.'),
  ),
);

test('a boarding that is hours past is not sent, though the flight never got a final status', async () =>
  expect(await afterOutage([{ gate: 'B2', status: 'boarding' }], ms('20:00'))).toEqual([]));

test('a cancellation that is hours past is not sent', async () =>
  expect(await afterOutage([{ status: 'cancelled' }], ms('14:00') + 2 * HOUR)).toEqual([]));

test('unfollowing drops what was owed', async () => {
  const { gateway, server, change } = await setUp();
  gateway.status = 503;
  await change({ gate: 'B2' });
  await server.register(`ios:${APPLE}`, [idOf('J2 9')]);
  expect((await server.health()).alertsWaiting).toBe(0);
});

test.each([false, true])(
  'dead tokens are removed and doubtful ones kept, with no token logged (masked: %s)',
  async (hideTokens) => {
    const { gateway, server, change } = await setUp([`ios:${APPLE}`, `ios:${OTHER_APPLE}`, `android:${ANDROID}`]);
    gateway.hideTokens = hideTokens;
    gateway.errors = new Map([
      [APPLE, 'Unregistered'],
      [OTHER_APPLE, `BadDeviceToken ${OTHER_APPLE}`],
      [ANDROID, 'Requested entity was not found.'],
    ]);
    await change({ gate: 'B2' });
    expect(await server.registrations()).toMatchObject([{ token: `ios:${OTHER_APPLE}` }]);
    expect(server.logs).toEqual(['Sending alerts failed: BadDeviceToken …']);
  },
);
