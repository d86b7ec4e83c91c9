import { once } from 'node:events';
import { existsSync, readdirSync, readlinkSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { row } from '../../testing/flights';
import { atCleanUp, scratchFolder } from '../../testing/scratch';
import { startStandIn } from '../../testing/standIn';
import { LIMITS } from './limits';

const get = (path, more = '') => `GET ${path} HTTP/1.1\r\nhost: test\r\n${more}\r\n`;

async function startWithFiles(files) {
  const webRoot = scratchFolder();
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webRoot, name), content);
  const server = await startStandIn([row('J2 1')], { webRoot });
  function send(requests) {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
    atCleanUp(() => socket.destroy());
    socket.write(requests);
    return socket;
  }
  const target = (descriptor) => {
    try {
      return readlinkSync(`/proc/self/fd/${descriptor}`);
    } catch {
      return '';
    }
  };
  const openFiles = () => readdirSync('/proc/self/fd').filter((it) => target(it).startsWith(webRoot)).length;
  return { ...server, send, openFiles };
}

test.runIf(existsSync('/proc/self/fd')).each([50, 500])(
  '%i pipelined requests for a file hold it open once at most, and not after the connection closes',
  async (count) => {
    const server = await startWithFiles({ 'app.js': Buffer.alloc(16_000_000) });
    const sockets = Array.from({ length: 41 }, () => server.send(get('/app.js').repeat(count)));
    await Promise.all(sockets.map((socket) => once(socket, 'readable').catch(() => {})));
    await sleep(200);
    expect(server.openFiles()).toBeLessThanOrEqual(sockets.length);
    for (const socket of sockets) socket.destroy();
    await expect.poll(server.openFiles).toBe(0);
    expect([await server.board(), server.logs]).toMatchObject([[{ number: 'J2 1' }], []]);
  },
);

test('pipelined requests are answered in order, and one too many closes the connection', async () => {
  const server = await startWithFiles({ 'a.js': 'first', 'b.js': 'last' });
  const replies = async (between) => {
    const requests = get('/a.js') + get('/nothing').repeat(between) + get('/b.js', 'connection: close\r\n');
    return (await text(server.send(requests)).catch(() => '')).match(/first|not_found|\blast$/g);
  };
  const most = LIMITS.pipelinedRequests - 1;
  expect(await replies(most)).toEqual(['first', ...Array(most).fill('not_found'), 'last']);
  expect(await replies(most + 1)).toBeNull();
});

test('a file is sent in the best compression that the client takes', async () => {
  const server = await startWithFiles({ 'app.js': 'plain', 'app.js.gz': 'gzipped', 'app.js.br': 'brotli' });
  const reply = (accepted) =>
    text(server.send(get('/app.js', `accept-encoding: ${accepted}\r\nconnection: close\r\n`)));
  expect(await reply('gzip, deflate, br, zstd')).toMatch(/content-encoding: br\r.*brotli$/s);
  expect(await reply('gzip, deflate')).toMatch(/content-encoding: gzip\r.*gzipped$/s);
  expect(await reply('identity')).toMatch(/plain$/);
  expect(await reply('br')).toMatch(/vary: accept-encoding/i);
});
