import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { atCleanUp } from '../scratch';
import { startServer } from '../serverProcess';

test('a request whose body or headers trickle in is refused and closed after 10 s', async () => {
  const server = await startServer({});
  function trickle(start) {
    const [socket, began] = [connect(Number(new URL(server.url).port), '127.0.0.1'), Date.now()];
    const dripping = setInterval(() => socket.write('a'), 700);
    atCleanUp(() => clearInterval(dripping));
    let reply = '';
    socket.on('data', (chunk) => (reply += chunk)).on('error', () => {});
    socket.write(start);
    return new Promise((resolve) => socket.on('close', () => resolve({ reply, took: Date.now() - began })));
  }
  const head = 'PUT /devices/local:a HTTP/1.1\r\nhost: test\r\ncontent-type: application/json\r\n';
  for (const { reply, took } of await Promise.all([`${head}content-length: 500\r\n\r\n`, `${head}x-`].map(trickle))) {
    expect(reply).toMatch(/^HTTP\/1.1 408 .*"too_slow"/s);
    expect(took).toBeGreaterThanOrEqual(10_000);
    expect(took).toBeLessThan(15_000);
  }
  expect(await server.kill('SIGTERM')).toMatchObject({ output: expect.not.stringContaining('failed') });
});
