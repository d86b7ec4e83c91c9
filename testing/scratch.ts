import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import pg from 'pg';

const cleanUps: (() => unknown)[] = [];

export const atCleanUp = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);

/** Undoes, last first, all that a test or benchmark set up. */
export async function cleanUp(): Promise<void> {
  for (const undo of cleanUps.splice(0).reverse()) await undo();
}

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'gyd-'));
  atCleanUp(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function runSql(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty store: SQLite, or with DATABASE_URL set a new database on that server. */
export async function scratchStore(): Promise<{ DATA_DIR: string; DATABASE_URL?: string }> {
  const [DATA_DIR, server] = [scratchFolder(), process.env.DATABASE_URL];
  if (!server) return { DATA_DIR };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(server, `create database ${name}`);
  atCleanUp(() => runSql(server, `drop database ${name} with (force)`));
  return { DATA_DIR, DATABASE_URL: Object.assign(new URL(server), { pathname: name }).href };
}

/** Serves `answer` on a free loopback port, and gives its address. */
export async function loopback(
  answer: (request: IncomingMessage, response: ServerResponse, body: string) => unknown,
): Promise<string> {
  const server = createServer(
    (request, response) =>
      void text(request).then(
        (body) => answer(request, response, body),
        () => response.destroy(),
      ),
  );
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  atCleanUp(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** For a program that cannot pick a port itself. */
export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}
