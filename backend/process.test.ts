import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { loopback, scratchFolder, scratchStore } from '../testing/scratch';
import { flightAt, idNow, spawnNode, startServer } from '../testing/serverProcess';

const soon = (read) => expect.poll(read, { timeout: 20_000, interval: 20 });

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ FEED_POLL_SECONDS: '0' }, 'FEED_POLL_SECONDS'],
  [{ FEED: 'dem' }, 'FEED'],
  [{ NODE_ENV: 'production' }, 'FEED'],
  [{ WEATHER_FEED: 'missing.txt' }, 'WEATHER_FEED'],
  [{ PUSH_GATEWAY_URL: 'gorush:8088' }, 'PUSH_GATEWAY_URL'],
  [{ DATABASE_URL: 'mysql://localhost/x' }, 'DATABASE_URL'],
  [{ WRITE_LIMIT_PER_MINUTE: '-1' }, 'WRITE_LIMIT_PER_MINUTE'],
  [{ STORED_FOLLOWS_LIMIT: 'many' }, 'STORED_FOLLOWS_LIMIT'],
  [{ TRUST_PROXY: '1.2.3.4/99' }, 'TRUST_PROXY'],
])('%o stops start-up with one line that names it', async (env, name) =>
  expect(await spawnNode(env).exited).toEqual({
    code: 1,
    output: expect.stringMatching(new RegExp(`^${name} [^\n]+\n$`)),
  }),
);

test('a busy port, or a data folder that is a file, stops start-up with one line', async () => {
  const { port } = new URL(await loopback(() => {}));
  expect(await spawnNode({ PORT: port }).exited).toEqual({
    code: 1,
    output: `PORT ${port} is already in use on 127.0.0.1\n`,
  });
  const file = join(scratchFolder(), 'file');
  writeFileSync(file, '');
  expect(await spawnNode({ DATA_DIR: file }).exited).toEqual({
    code: 1,
    output: expect.stringMatching(/^DATA_DIR [^\n]+\n$/),
  });
});

test('SIGTERM ends cleanly, even during a read, and the output holds no token', async () => {
  let hang = false;
  let reads = 0;
  const FEED = await loopback((_, response) =>
    hang ? reads++ : response.end(JSON.stringify({ flights: [flightAt('A5')] })),
  );
  const server = await startServer({ ...(await scratchStore()), FEED, FEED_POLL_SECONDS: '0.1' });
  await server.register('local:secret', [idNow('J2 1')]);
  await server.register('local:secret', ['bad']);
  hang = true;
  await soon(() => reads).toBe(1);
  expect(await server.kill('SIGTERM')).toEqual({ code: 0, output: `Airport Flight Status is at ${server.url}\n` });
});
