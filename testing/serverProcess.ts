import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { bakuDate, HOUR, toIso } from '@gyd/domain/time';
import { clientOf } from './client';
import { idOf, row } from './flights';
import { atCleanUp, scratchFolder } from './scratch';

const BUILT_SERVER = fileURLToPath(new URL('../dist/server.js', import.meta.url));

/** Runs a Node program, by default the built server, as a process of its own with just these settings. */
export function spawnNode(env: Record<string, string | undefined>, args: string[] = [], program = BUILT_SERVER) {
  const child = spawn(process.execPath, [program, ...args], { env: { PORT: '0', ...env }, cwd: scratchFolder() });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  const exited = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  const kill = (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), exited);
  atCleanUp(kill);
  return { child, exited, kill, output: () => output };
}

/** Resolves once the program has printed its address. */
export async function startServer(env: Record<string, string | undefined>, args?: string[], program?: string) {
  const server = spawnNode(env, args, program);
  const url = await new Promise<string>((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(server.output()) ?? [];
      if (address) resolve(address);
    });
    void server.exited.then(({ output }) => reject(new Error(`The server ended: ${output}`)));
  });
  return { ...server, url, ...clientOf(() => url) };
}

/** A JSON feed file that is replaced whole, as a careful publisher would. */
export function feedFile(flights: unknown[], extras = {}) {
  const path = join(scratchFolder(), 'feed.json');
  const write = (rows: unknown[], moreExtras = extras) => {
    writeFileSync(`${path}.new`, JSON.stringify({ ...moreExtras, flights: rows }));
    renameSync(`${path}.new`, path);
  };
  write(flights);
  return { path, write };
}

/** A process runs on the real clock, so its flights leave two hours from now. */
const scheduled = toIso(Date.now() + 2 * HOUR);
export const flightAt = (gate: string, number = 'J2 1') => row(number, { scheduled, gate });
export const idNow = (number: string) => idOf(number, 'dep', bakuDate(scheduled));
