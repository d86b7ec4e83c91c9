import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { startGateway } from '../gateway';
import { atCleanUp, loopback, scratchStore } from '../scratch';
import { flightAt, idNow, startServer } from '../serverProcess';

const ID = idNow('J2 1');
const soon = (read, timeout = 15_000) => expect.poll(read, { timeout, interval: 20 });

/** Two servers on one database, and a phone that follows a flight at gate A5. */
async function twoInstances() {
  const source = { gate: 'A5', onRead: () => {} };
  const FEED = await loopback((_, response) => {
    source.onRead();
    response.end(JSON.stringify({ flights: [flightAt(source.gate)] }));
  });
  const [gateway, store] = [await startGateway(), await scratchStore()];
  const env = { ...store, FEED, FEED_POLL_SECONDS: '0.1', PUSH_GATEWAY_URL: gateway.url };
  const instances = await Promise.all([startServer(env), startServer(env)]);
  const polling = () => Promise.all(instances.map(async (instance) => (await instance.health()).polling));
  await soon(async () => (await polling()).toSorted()).toEqual([false, true]);
  const [leader, other] = (await polling())[0] ? instances : instances.toReversed();
  await soon(async () => (await other.flight(ID)).gate).toBe('A5');
  await other.register('ios:a', [ID]);
  const told = () => gateway.received.map(({ message }) => /\w\d → \w\d/.exec(message)[0]);
  const settled = () => soon(async () => (await other.health()).alertsWaiting).toBe(0);

  /** Resolves when the leader has been paused, which is at the next call of `hooks[name]`. */
  const pauseAt = (hooks, name) =>
    new Promise((resolve) => {
      hooks[name] = () => {
        hooks[name] = () => {};
        resolve(leader.child.kill('SIGSTOP'));
      };
    });

  /** Wakes the old leader, and gives it time to do harm. */
  async function resume() {
    await settled();
    leader.child.kill('SIGCONT');
    await soon(async () => (await leader.flight(ID)).gate).toBe(source.gate);
    await sleep(2500);
    expect([(await leader.health()).polling, (await other.health()).polling]).toEqual([false, true]);
    return (await leader.history(ID)).map(({ from, to }) => `${from} → ${to}`).toReversed();
  }
  return { source, gateway, store, leader, other, told, settled, pauseAt, resume };
}

describe.runIf(process.env.DATABASE_URL)('two instances on PostgreSQL', { timeout: 60_000 }, () => {
  test('each alert goes once, and the other takes over from one that is killed', async () => {
    const { source, leader, other, told, settled } = await twoInstances();
    source.gate = 'B2';
    await soon(async () => (await other.health()).sender.state).toBe('ok');
    await settled();
    await leader.kill();
    source.gate = 'C1';
    await soon(told).toEqual(['A5 → B2', 'B2 → C1']);
  });

  test('the one that does not lead is told of a change, and answers a held request with it', async () => {
    const { source, store, other } = await twoInstances();
    const listener = new pg.Client({ connectionString: store.DATABASE_URL });
    await listener.connect();
    atCleanUp(() => listener.end());
    let announcements = 0;
    await listener.on('notification', () => announcements++).query('listen flights_changed');
    const { revision } = await other.get('/changes?since=0');
    const held = other.get(`/changes?since=${revision}`);
    source.gate = 'B2';
    expect(await held).toMatchObject({ flights: [{ gate: 'B2' }] });
    await soon(() => announcements).toBe(1);
  });

  test('paused during a read, the leader is replaced within 15 s, and on waking stores no old gate', async () => {
    const { source, told, pauseAt, resume } = await twoInstances();
    await pauseAt(source, 'onRead');
    source.gate = 'B2';
    await soon(told, 15_000).toEqual(['A5 → B2']);
    expect([await resume(), told()]).toEqual([['A5 → B2'], ['A5 → B2']]);
  });

  test('paused during a send, it neither sends again on waking nor makes the new leader do so', async () => {
    const { source, gateway, told, pauseAt, resume } = await twoInstances();
    source.gate = 'B2';
    await pauseAt(gateway, 'onReceived');
    source.gate = 'C1';
    await soon(() => told().at(-1), 15_000).toMatch(/C1$/);
    const beforeWaking = told();
    expect([await resume(), told()]).toEqual([['A5 → B2', 'B2 → C1'], beforeWaking]);
  });

  test('paused inside a transaction, it does not keep the new leader from the rows that it locked', async () => {
    const { source, store, leader, told, resume } = await twoInstances();
    const blocker = new pg.Client({ connectionString: store.DATABASE_URL });
    await blocker.connect();
    atCleanUp(() => blocker.end());
    await blocker.query('begin; lock table history');
    source.gate = 'B2';
    const waiting = "select 1 from pg_locks where not granted and relation = 'history'::regclass";
    await soon(async () => (await blocker.query(waiting)).rowCount).toBe(1);
    leader.child.kill('SIGSTOP');
    await blocker.query('commit');
    await soon(told, 15_000).toEqual(['A5 → B2']);
    expect([await resume(), told()]).toEqual([['A5 → B2'], ['A5 → B2']]);
  });
});
