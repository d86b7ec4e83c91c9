import { gunzipSync } from 'node:zlib';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { at, idOf, row, TODAY, YESTERDAY } from '../../testing/flights';
import { startStandIn } from '../../testing/standIn';

const ID = idOf('J2 1');
const rows = [
  row('J2 2', { scheduled: at('23:59') }),
  row('J2 1', { scheduled: at('00:00') }),
  row('J2 3', { direction: 'arr' }),
  row('J2 4', { scheduled: at('23:59', YESTERDAY) }),
];
const registration = { language: 'en', appVersion: '1.0.0', flightIds: [ID] };
const put = (body, type = 'application/json') => ({
  method: 'PUT',
  headers: { 'content-type': type },
  body: typeof body === 'string' ? body : JSON.stringify(body),
});

test('a board is one Baku day and direction, in order, by name or date', async () => {
  const server = await startStandIn(rows);
  const numbers = async (...args) => (await server.board(...args)).map(({ number }) => number);
  expect([
    await numbers('today'),
    await numbers(TODAY, 'arr'),
    await numbers('yesterday'),
    await numbers('tomorrow'),
  ]).toEqual([['J2 1', 'J2 2'], ['J2 3'], ['J2 4'], []]);
  expect(await server.get(`/flights/${encodeURIComponent(ID)}`)).toEqual((await server.board())[0]);
});

test('a board is compressed only for a client that asks', async () => {
  const server = await startStandIn(rows);
  const bytes = (encoding) =>
    new Promise((resolve) =>
      get(`${server.url}/flights?day=today&direction=dep`, { headers: { 'accept-encoding': encoding } }, (reply) =>
        resolve(buffer(reply)),
      ),
    );
  const plain = await bytes('identity');
  expect([gunzipSync(await bytes('gzip, br')), await bytes('gzip;q=0')]).toEqual([plain, plain]);
});

test('a registration is replaced, and deleted by an empty list or a DELETE', async () => {
  const server = await startStandIn(rows);
  const token = `android:${'x'.repeat(1016)}`;
  await server.register(token, [ID, ID]);
  expect((await server.register(token, [idOf('J2 2')], 'az')).status).toBe(204);
  expect(await server.registrations()).toEqual([{ token, language: 'az', flightIds: [idOf('J2 2')] }]);
  await server.register(token, []);
  await server.register('local:b', [ID]);
  const remove = () =>
    fetch(`${server.url}/devices/local%3Ab`, { method: 'DELETE', headers: { 'content-type': 'application/json' } });
  expect([(await remove()).status, (await remove()).status, await server.registrations()]).toEqual([204, 204, []]);
});

test('bad input gets a 4xx in the envelope that names the cause, loses nothing, and is not logged', async () => {
  const server = await startStandIn(rows);
  await server.register('local:a', [ID]);
  const before = await server.registrations();
  const cases = [
    ['/flights', undefined, 400, 'day must be'],
    ['/flights?day=2025-02-30&direction=dep', undefined, 400, 'day must be'],
    ['/flights?day=today&day=today&direction=dep', undefined, 400, 'day must be'],
    ['/flights?day=2020-01-01&direction=dep', undefined, 400, 'yesterday, today'],
    ['/flights?day=today&direction=up', undefined, 400, 'direction must be'],
    ["/flights/'%20or%201=1/history", undefined, 400, 'id must be'],
    ['/flights/%E0%A4%A/history', undefined, 400, 'malformed'],
    [`/flights/${idOf('J2 9')}/history`, undefined, 404, 'No flight'],
    ['/weather?place=Baku', undefined, 400, 'place must be'],
    ['/nothing', undefined, 404, 'nothing at'],
    ['/health', { method: 'POST' }, 404, 'nothing at'],
    ['/devices/nonsense', put(registration), 400, 'token must be'],
    ['/devices/local:a%00', put(registration), 400, 'token must be'],
    [`/devices/ios:${'a'.repeat(1100)}`, put(registration), 400, '1024 characters'],
    [`/devices/ios:${'a'.repeat(20_000)}`, put(registration), 414, 'too long'],
    ['/devices/local:a', put('{"language":'), 400, 'valid JSON'],
    ['/devices/local:a', put('{"__proto__":{}}'), 400, 'valid JSON'],
    ['/devices/local:a', put(''), 400, 'must be an object'],
    ['/devices/local:a', put(registration, 'text/plain'), 415, 'application/json'],
    ['/devices/local:a', put({ ...registration, alerts: {} }), 400, 'nothing else'],
    ['/devices/local:a', put({ ...registration, language: 'de' }), 400, 'language must be'],
    ['/devices/local:a', put({ ...registration, flightIds: [5] }), 400, 'flightIds.0 must be'],
    ['/devices/local:a', put({ ...registration, flightIds: Array(21).fill(ID) }), 400, 'at most 20'],
    ['/devices/local:a', put({ ...registration, appVersion: 'x'.repeat(9000) }), 413, '8192 bytes'],
  ];
  for (const [path, init, status, cause] of cases) {
    const reply = await fetch(server.url + path, init);
    expect([reply.status, await reply.json()], path.slice(0, 50)).toEqual([
      status,
      { error: { code: expect.any(String), message: expect.stringContaining(cause) } },
    ]);
  }
  expect([await server.registrations(), server.logs]).toEqual([before, []]);
});

test('writes past the limit are refused, and reads go on', async () => {
  const server = await startStandIn(rows, { env: { WRITE_LIMIT_PER_MINUTE: '2' } });
  await server.register('local:a', [ID]);
  await fetch(`${server.url}/devices/local:b`, { method: 'DELETE' });
  const refused = await server.register('local:c', [ID]);
  expect([refused.status, Number(refused.headers.get('retry-after')) > 0, (await refused.json()).error.code]).toEqual([
    429,
    true,
    'too_many_writes',
  ]);
  expect(await server.board()).toHaveLength(2);
});

test('a web build on another origin may call the API and read its freshness', async () => {
  const server = await startStandIn(rows);
  for (let request = 0; request < 2; request++) {
    const { headers } = await fetch(`${server.url}/flights?day=today&direction=dep`, {
      headers: { origin: 'http://localhost:8081' },
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': expect.stringContaining('x-fresh-for'),
      'cache-control': 'no-store',
    });
  }
});
