import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startGateway } from '../gateway';
import { scratchStore } from '../scratch';
import { feedFile, flightAt, idNow, startServer } from '../serverProcess';

const soon = (read) => expect.poll(read, { timeout: 20_000, interval: 20 });

test('kill -9 sixty times over loses no acknowledged registration, history entry or owed alert', async () => {
  const rounds = Array.from({ length: 60 }, (_, round) => `J2 ${round + 1}`);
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
}, 400_000);
