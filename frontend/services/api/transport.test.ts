import { expect, test } from 'vitest';
import { idOf, row } from '../../../testing/flights';
import { loopback } from '../../../testing/scratch';
import { startStandIn } from '../../../testing/standIn';
import { createApi } from './transport';

const id = idOf('J2 9');

test('a refusal carries the API’s code, and only the API can say that a flight is missing', async () => {
  const { url } = await startStandIn([row('J2 1')]);
  const proxy = await loopback((_, response) => response.writeHead(404).end('<h1>Not Found</h1>'));
  expect(await Promise.all([url, `${url}/wrong`, proxy].map((base) => createApi(base)('flight', { id })))).toEqual([
    { ok: false, failure: 'missing', code: 'unknown_flight' },
    { ok: false, failure: 'error', code: 'not_found' },
    { ok: false, failure: 'error' },
  ]);
});
