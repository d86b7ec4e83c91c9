import { writeFileSync } from 'node:fs';
import { HOUR, toIso } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { row } from '../flights';
import { scratchStore } from '../scratch';
import { feedFile, startServer } from '../serverProcess';

const scheduled = toIso(Date.now() + HOUR);
const numberOf = (index) =>
  `${String.fromCharCode(65 + (index % 26), 65 + (Math.floor(index / 26) % 26))} ${Math.floor(index / 676) + 1}`;
const rows = (shares, gate = 'A5', first = 0) =>
  Array.from({ length: 20_000 }, (_, index) =>
    row(numberOf(first + index), {
      scheduled,
      gate,
      codeShares: Array.from({ length: shares }, (_, share) => numberOf(100_000 + index * shares + share)),
    }),
  );
const soon = (read) => expect.poll(read, { timeout: 60_000, interval: 200 });

async function withSmallHeap(feed) {
  const env = {
    ...(await scratchStore()),
    FEED: feed.path,
    FEED_POLL_SECONDS: '1',
    NODE_OPTIONS: '--max-old-space-size=256',
  };
  return { server: await startServer(env), restart: () => startServer(env) };
}

test.each([
  ['20,000 rows with 30 code-shares each', () => JSON.stringify({ flights: rows(30) }), 'over 60000 flight numbers'],
  ['16 MB of empty rows', () => `{"flights":[${'{},'.repeat(5_500_000)}{}]}`, 'over 1000000 values'],
  ['lists nested a million deep', () => `{"flights":${'['.repeat(999_990)}${']'.repeat(999_990)}}`, 'no row is usable'],
  [
    'one row of 900,000 fields',
    () => `{"flights":[{${Array.from({ length: 900_000 }, (_, at) => `"k${at}":0`)}}]}`,
    'no row is usable',
  ],
])(
  'with a 256 MB heap, a feed of %s is refused and the last board stands',
  async (_, text, cause) => {
    const feed = feedFile([row('J2 1', { scheduled })]);
    const { server } = await withSmallHeap(feed);
    writeFileSync(feed.path, text());
    await soon(async () => (await server.health()).lastError).toContain(cause);
    expect((await server.health()).lastGoodRead).not.toBeNull();
  },
  90_000,
);

test('with a 256 MB heap, the largest feeds within the limits are read, also after a restart', async () => {
  const feed = feedFile(rows(2));
  const { server, restart } = await withSmallHeap(feed);
  const gateOf = (instance, index) => async () =>
    (await Promise.all(['today', 'tomorrow'].map((day) => instance.board(day))))
      .flat()
      .find(({ number }) => number === numberOf(index))?.gate;
  await soon(gateOf(server, 0)).toBe('A5');
  feed.write(rows(0, 'B2', 20_000));
  await soon(gateOf(server, 20_000)).toBe('B2');
  await server.kill();
  feed.write(rows(2, 'C1'));
  const restarted = await restart();
  await soon(gateOf(restarted, 0)).toBe('C1');
  feed.write(rows(0, 'A5', 40_000));
  await soon(async () => (await restarted.health()).lastError).toContain('limit of 40000');
}, 240_000);
