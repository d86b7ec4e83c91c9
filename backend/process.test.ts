import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startGateway } from '../testing/gateway';
import { loopback, scratchFolder, scratchStore } from '../testing/scratch';
import { feedFile, flightAt, idNow, spawnNode, startServer } from '../testing/serverProcess';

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

test('kill -9 twenty times over loses no acknowledged registration, history entry or owed alert', async () => {
  const rounds = Array.from({ length: 20 }, (_, round) => `J2 ${round + 1}`);
  const rowsAt = (changed) => rounds.map((number, index) => flightAt(index < changed ? 'B2' : 'A5', number));
  const [gateway, feed] = [await startGateway(), feedFile(rowsAt(0))];
  const env = {
    ...(await scratchStore()),
    FEED: feed.path,
    FEED_POLL_SECONDS: '0.05',
    PUSH_GATEWAY_URL: gateway.url,
    WRITE_LIMIT_PER_MINUTE: '100000',
  };
  const pauses = fc.sample(fc.integer({ min: 0, max: 90 }), rounds.length);
  const acknowledged = [];
  const sentTo = (number) =>
    gateway.received.filter(({ data }) => data.body.flightId === idNow(number)).flatMap(({ tokens }) => tokens);

  for (const [round, number] of rounds.entries()) {
    const server = await startServer(env);
    await soon(async () => (await server.health()).polling).toBe(true);
    await Promise.all([
      server.register(`ios:r${round}`, [idNow(number)]),
      server.register(`local:r${round}`, [idNow(number)]),
    ]);
    feed.write(rowsAt(round + 1));
    // Every third kill lands between the gateway taking an alert and the server hearing so.
    const killed =
      round % 3 === 0
        ? new Promise((resolve) => (gateway.onReceived = () => resolve(server.kill())))
        : sleep(pauses[round]).then(() => server.kill());
    for (let write = 0; write < 200; write++) {
      if (!(await server.register(`ios:w${round}x${write}`, [idNow('J2 99')]).catch(() => null))?.ok) break;
      acknowledged.push(`w${round}x${write}`);
    }
    await killed;
    gateway.onReceived = () => {};
  }

  const server = await startServer(env);
  for (const gate of ['A5', 'B2']) {
    feed.write([...rowsAt(rounds.length), flightAt(gate, 'J2 99')]);
    await soon(async () => (await server.get(`/flights/${idNow('J2 99')}`)).gate).toBe(gate);
  }
  await soon(async () => (await server.health()).alertsWaiting).toBe(0);
  expect(sentTo('J2 99')).toEqual(expect.arrayContaining(acknowledged));
  for (const [round, number] of rounds.entries()) {
    expect(await server.history(idNow(number)), number).toMatchObject([{ from: 'A5', to: 'B2' }]);
    expect(await server.messages(`local:r${round}`), number).toHaveLength(1);
    expect(sentTo(number), number).toContain(`r${round}`);
  }
}, 180_000);

test.runIf(process.env.DATABASE_URL)(
  'of two instances both serve, one polls, each alert goes once, and the other takes over',
  async () => {
    const [gateway, feed] = [await startGateway(), feedFile([flightAt('A5')])];
    const env = { ...(await scratchStore()), FEED: feed.path, FEED_POLL_SECONDS: '0.1', PUSH_GATEWAY_URL: gateway.url };
    const instances = await Promise.all([startServer(env), startServer(env)]);
    const polling = await Promise.all(instances.map(async (instance) => (await instance.health()).polling));
    expect(polling.toSorted()).toEqual([false, true]);
    const [leader, other] = polling[0] ? instances : instances.toReversed();
    const gateAt = (instance) => async () => (await instance.get(`/flights/${idNow('J2 1')}`)).gate;

    await other.register('ios:a', [idNow('J2 1')]);
    feed.write([flightAt('B2')]);
    for (const instance of instances) await soon(gateAt(instance)).toBe('B2');
    await soon(async () => (await leader.health()).alertsWaiting).toBe(0);
    await leader.kill();
    feed.write([flightAt('C1')]);
    await soon(gateAt(other)).toBe('C1');
    await soon(async () => (await other.health()).alertsWaiting).toBe(0);
    expect(gateway.received.map(({ message }) => message.slice(0, 21))).toEqual([
      'Gate changed: A5 → B2',
      'Gate changed: B2 → C1',
    ]);
  },
);
