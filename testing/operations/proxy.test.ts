import { once } from 'node:events';
import { request } from 'node:https';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { CHANGES_HELD_FOR } from '@gyd/domain/api/routes';
import { expect, test } from 'vitest';
import { feedFile, flightAt, idNow, startServer } from '../serverProcess';
import { startProxy } from './proxy';

async function behindProxy(env = {}) {
  const feed = feedFile([flightAt('A5')]);
  const server = await startServer({ FEED: feed.path, FEED_POLL_SECONDS: '0.1', TRUST_PROXY: '127.0.0.1', ...env });
  const proxy = await startProxy(server.url);
  async function call(path, { body = '', ...options } = {}) {
    const [reply] = await once(request(proxy.url + path, { ca: proxy.ca, ...options }).end(body), 'response');
    return { status: reply.statusCode, headers: reply.headers, body: await text(reply) };
  }
  return { feed, server, proxy, call };
}

test('the manual’s proxy lets a request be held to its end, and passes news on', { timeout: 60_000 }, async () => {
  const { feed, call } = await behindProxy();
  const { headers } = await call(`/flights/${encodeURIComponent(idNow('J2 1'))}`);
  const [changes, began] = [() => call(`/changes?since=${headers['x-revision']}`), Date.now()];
  expect(await changes()).toMatchObject({ status: 200, body: expect.stringContaining('"flights":[]') });
  expect(Date.now() - began).toBeGreaterThanOrEqual(CHANGES_HELD_FOR - 100);
  const held = changes();
  await sleep(200);
  feed.write([flightAt('B2')]);
  expect(JSON.parse((await held).body).flights).toMatchObject([{ gate: 'B2' }]);
});

test('behind it a client cannot name its own address, and no token is logged, even with the server down', async () => {
  const { server, proxy, call } = await behindProxy({ WRITE_LIMIT_PER_MINUTE: '1' });
  const remove = async (claimed) =>
    (await call('/devices/ios:secret', { method: 'DELETE', headers: { 'x-forwarded-for': claimed } })).status;
  expect([await remove('192.0.2.1'), await remove('192.0.2.2')]).toEqual([204, 429]);
  await server.kill();
  expect(await remove('192.0.2.3')).toBe(502);
  expect(proxy.log()).not.toMatch(/secret|client:/);
});
