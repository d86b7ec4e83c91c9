import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { SQLITE_FILE } from '../../backend/core/sqlite';
import { scratchFolder } from '../scratch';
import { spawnNode, startServer } from '../serverProcess';

test('a second server on one folder stops with one line, and kill -9 leaves the folder free', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const first = await startServer(env);
  expect(await spawnNode(env).exited).toEqual({
    code: 1,
    output: `DATA_DIR (${env.DATA_DIR}) cannot be used: another server is running on it\n`,
  });
  expect(await first.health()).toMatchObject({ status: 'ok' });
  await first.kill();
  const racing = await Promise.allSettled([startServer(env), startServer(env), startServer(env)]);
  expect(racing.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
});

test('the demo command works beside the server', async () => {
  const env = { DATA_DIR: scratchFolder(), FEED_POLL_SECONDS: '0.1' };
  const server = await startServer(env);
  const [{ id }] = await server.board('tomorrow');
  expect(await spawnNode(env, ['demo', 'gate', id, 'Z9']).exited).toMatchObject({ code: 0 });
  await expect.poll(async () => (await server.get(`/flights/${id}`)).gate).toBe('Z9');
});

test('a deleted token leaves the disk within seconds, once a backup under way has ended', async () => {
  const DATA_DIR = scratchFolder();
  const server = await startServer({ DATA_DIR, WRITE_LIMIT_PER_MINUTE: '10000' });
  const ids = (await server.board('tomorrow')).slice(0, 3).map(({ id }) => id);
  const secrets = Array.from({ length: 600 }, (_, index) => createHash('sha256').update(`${index}`).digest('hex'));
  // The longest tokens spill onto pages of their own.
  const tokenOf = (secret) => `ios:${secret.repeat(secret < '2' ? 15 : 1)}`;
  const onDisk = () => {
    const files = readdirSync(DATA_DIR).map((file) => readFileSync(join(DATA_DIR, file)));
    return secrets.filter((secret) => files.some((file) => file.includes(secret)));
  };
  for (const secret of secrets) await server.register(tokenOf(secret), ids);

  const backup = new Sqlite(join(DATA_DIR, SQLITE_FILE)).exec('begin; select count(*) from devices');
  for (const secret of secrets.slice(300)) await server.register(tokenOf(secret), []);
  backup.close();
  await expect.poll(onDisk, { interval: 500, timeout: 60_000 }).toEqual(secrets.slice(0, 300));
}, 90_000);
