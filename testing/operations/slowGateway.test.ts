import { setTimeout as sleep } from 'node:timers/promises';
import { bakuDate, HOUR, SECOND, toIso } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { idOf, row } from '../flights';
import { startGateway } from '../gateway';
import { scratchStore } from '../scratch';
import { feedFile, startServer } from '../serverProcess';

test('a gateway that takes 11 s gets one copy, though SIGTERM comes during the send', async () => {
  const scheduled = toIso(Date.now() + 2 * HOUR);
  const [gateway, feed] = [await startGateway(), feedFile([row('J2 1', { scheduled, gate: 'A5' })])];
  const env = { ...(await scratchStore()), FEED: feed.path, FEED_POLL_SECONDS: '0.1', PUSH_GATEWAY_URL: gateway.url };
  const server = await startServer(env);
  await server.register('ios:a', [idOf('J2 1', 'dep', bakuDate(scheduled))]);
  gateway.onReceived = () => sleep(11 * SECOND);
  feed.write([row('J2 1', { scheduled, gate: 'B2' })]);
  await expect.poll(() => gateway.received).toHaveLength(1);
  expect((await server.kill('SIGTERM')).code).toBe(0);
  const restarted = await startServer(env);
  expect([(await restarted.health()).alertsWaiting, gateway.requests]).toEqual([0, 1]);
}, 60_000);
