import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { scratchFolder, scratchStore } from '../scratch';
import { feedFile, flightAt, idNow, startServer } from '../serverProcess';
import { fromManual } from './manual';

test('the manual’s backup, taken during writes, restores the history and the follows', async () => {
  const [store, feed, backups] = [await scratchStore(), feedFile([flightAt('A5')]), scratchFolder()];
  const env = { ...store, FEED: feed.path, FEED_POLL_SECONDS: '0.05', WRITE_LIMIT_PER_MINUTE: '100000' };
  const sh = (script) =>
    promisify(execFile)('sh', ['-ec', script], { cwd: backups, env: { ...process.env, ...store } });
  const paths = { '/var/lib/flights': store.DATA_DIR, '/var/backups/flights': backups };
  const [dump, load] = fromManual('pg_dump').split('\n');
  const id = idNow('J2 1');
  let server = await startServer(env);
  const moveTo = async (gate, alerts) => {
    feed.write([flightAt(gate)]);
    await expect.poll(() => server.messages('local:kept')).toHaveLength(alerts);
  };
  await server.register('local:kept', [id]);
  await moveTo('B2', 1);

  let isBackingUp = true;
  const backup = sh(store.DATABASE_URL ? dump : fromManual('vacuum into', paths)).finally(() => (isBackingUp = false));
  while (isBackingUp) expect((await server.register('local:busy', [id])).status).toBe(204);
  await backup;
  await moveTo('C1', 2);
  await server.kill();

  const withoutSystemd = { 'systemctl ': ': ', '-o flights ': '', '1.sqlite': readdirSync(backups)[0] };
  await sh(store.DATABASE_URL ? load : fromManual('To restore', { ...paths, ...withoutSystemd }));
  feed.write([flightAt('B2')]);
  server = await startServer(env);
  await moveTo('D4', 2);
  expect((await server.history(id)).map(({ from, to }) => `${from} ${to}`)).toEqual(['B2 D4', 'A5 B2']);
});
