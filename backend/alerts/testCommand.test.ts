import { expect, test } from 'vitest';
import { startGateway } from '../../testing/gateway';
import { spawnNode } from '../../testing/serverProcess';

const pushTest = (token, PUSH_GATEWAY_URL) => spawnNode({ PUSH_GATEWAY_URL }, ['push:test', token]).exited;

test('push:test sends one alert and prints the gateway’s answer, or fails with the cause', async () => {
  const gateway = await startGateway();
  expect(await pushTest('ios:ab12', gateway.url)).toEqual({ code: 0, output: expect.stringContaining('"counts":2') });
  expect(gateway.received).toMatchObject([{ tokens: ['ab12'], platform: 1, title: 'Test alert' }]);
  gateway.errors.set('ab12', 'BadDeviceToken');
  expect(
    await Promise.all([pushTest('android:ab12', gateway.url), pushTest('ab12', gateway.url), pushTest('ios:ab12')]),
  ).toEqual(
    ['refused: BadDeviceToken', 'usage', 'PUSH_GATEWAY_URL'].map((cause) => ({
      code: 1,
      output: expect.stringContaining(cause),
    })),
  );
});
