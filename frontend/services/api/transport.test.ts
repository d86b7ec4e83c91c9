import { expect, test } from 'vitest';
import { idOf, row } from '../../../testing/flights';
import { loopback } from '../../../testing/scratch';
import { startStandIn } from '../../../testing/standIn';
import { createApi } from './transport';

const id = idOf('J2 9');
const apiAt = (base, { clock = () => 0, isOnline = true } = {}) => createApi(base, clock, async () => isOnline);

test('a refusal carries the API’s code, and only the API can say that a flight is missing', async () => {
  const { url } = await startStandIn([row('J2 1')]);
  const proxy = await loopback((_, response) => response.writeHead(404).end('<h1>Not Found</h1>'));
  expect(await Promise.all([url, `${url}/wrong`, proxy].map((base) => apiAt(base)('flight', { id })))).toEqual([
    { ok: false, failure: 'missing', code: 'unknown_flight' },
    { ok: false, failure: 'error', code: 'not_found' },
    { ok: false, failure: 'error' },
  ]);
});

test('with no reply, only a device without a connection is offline', async () => {
  const down = await loopback((_, response) => response.destroy());
  expect(await Promise.all([true, false].map((isOnline) => apiAt(down, { isOnline })('flight', { id })))).toEqual([
    { ok: false, failure: 'error' },
    { ok: false, failure: 'offline' },
  ]);
});

test('a reply that waited while the phone slept is not taken', async () => {
  const { url } = await startStandIn([row('J2 9')]);
  let now = 0;
  const asking = apiAt(url, { clock: () => now })('flight', { id });
  now = 3_600_000;
  expect(await asking).toEqual({ ok: false, failure: 'timeout' });
});
