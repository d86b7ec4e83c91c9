import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../scratch';
import { startServer } from '../serverProcess';

test(
  'installed from its tarball outside the checkout, the command serves the app and API',
  { timeout: 900_000 },
  async () => {
    const folder = scratchFolder();
    const npm = (args, cwd) => execFileSync('npm', args, { cwd, encoding: 'utf8' }).trim();
    const tarball = npm(['pack', '--silent', '--pack-destination', folder], '.').split('\n').at(-1);
    writeFileSync(join(folder, 'package.json'), '{ "private": true, "allowScripts": { "better-sqlite3": true } }');
    npm(['install', join(folder, tarball)], folder);

    const server = await startServer({}, [], join(folder, 'node_modules/.bin/airport-flight-status'));
    expect(await server.board()).toHaveLength(80);
    const page = await (await fetch(`${server.url}/flight/any`)).text();
    const files = (await (await fetch(`${server.url}/offline.js`)).text()).match(/\/(_expo|assets)\/[^"]+/g);
    expect(files).toContain(/src="([^"]+)"/.exec(page)[1]);
    for (const file of files) expect((await fetch(server.url + file)).status, file).toBe(200);
  },
);

test('the lockfile names no registry', () =>
  expect(readFileSync('package-lock.json', 'utf8')).not.toMatch(/"resolved": "http/));
