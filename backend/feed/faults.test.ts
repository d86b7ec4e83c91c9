import { writeFileSync } from 'node:fs';
import { HOUR, MINUTE } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, idOf, ms, row, TOMORROW } from '../../testing/flights';
import { loopback } from '../../testing/scratch';
import { feedFile } from '../../testing/serverProcess';
import { startStandIn } from '../../testing/standIn';

const [first, second] = [row('J2 1', { gate: 'A5' }), row('J2 2')];
const freshFor = async (server) =>
  Number((await fetch(`${server.url}/flights?day=today&direction=dep`)).headers.get('x-fresh-for'));

test('a followed flight that is missing for three reads keeps its follow, with no alert and no history', async () => {
  const server = await startStandIn([first, second]);
  await server.register('local:a', [idOf('J2 1')]);
  for (let read = 0; read < 3; read++) await server.list([second]);
  expect(await server.board()).toMatchObject([{ gate: 'A5', unconfirmedSince: null }, {}]);
  await server.list([first, second]);
  expect([await server.history(idOf('J2 1')), await server.messages('local:a')]).toEqual([[], []]);
  expect(await server.registrations()).toHaveLength(1);
});

test('a flight that stays missing while its neighbours are listed is marked, until it is back', async () => {
  const server = await startStandIn([first, second, row('J2 3', { scheduled: at('14:00', TOMORROW) })]);
  await server.list([second]);
  await server.moveTo(ms('10:04'));
  expect(await server.board()).toMatchObject([{ unconfirmedSince: at('10:00') }, { unconfirmedSince: null }]);
  expect(await server.board('tomorrow')).toMatchObject([{ unconfirmedSince: null }]);
  await server.list([first, second]);
  expect(await server.board()).toMatchObject([{ unconfirmedSince: null }, {}]);
});

test.each([
  ['never comes back', [second]],
  ['is diverted', [{ ...first, status: 'diverted' }, second]],
  ['departs', [{ ...first, status: 'departed', actual: at('14:00') }, second]],
])('the follow of a flight that %s ends 24 h after its last known time', async (_, rows) => {
  const server = await startStandIn([first, second]);
  await server.register('local:a', [idOf('J2 1')]);
  await server.register('local:b', [idOf('J2 1'), idOf('J2 9', 'dep', TOMORROW)]);
  await server.list(rows);
  await server.moveTo(ms('13:58', TOMORROW));
  expect(await server.registrations()).toHaveLength(2);
  await server.moveTo(ms('14:00', TOMORROW));
  expect(await server.registrations()).toMatchObject([
    { token: 'local:b', flightIds: [idOf('J2 9', 'dep', TOMORROW)] },
  ]);
});

test('old flights, even with an estimate in 2072, their history and forgotten registrations are dropped', async () => {
  const server = await startStandIn([first]);
  await server.change('J2 1', { gate: 'B2', revised: '2072-06-01T14:00' });
  await server.register('local:a', [idOf('J2 9')]);
  await server.moveTo(ms('12:00', '2025-06-09'));
  for (const table of ['flights', 'history', 'devices', 'follows'])
    expect(await server.db.selectFrom(table).selectAll().execute(), table).toEqual([]);
});

test('when the source fails, the last board is served with the time of its last good read', async () => {
  const server = await startStandIn([first]);
  expect(await freshFor(server)).toBe(180);
  await server.fail();
  await server.moveTo(ms('10:30'));
  await server.restart();
  expect(await server.board()).toMatchObject([{ gate: 'A5', fetchedAt: at('10:00') }]);
  expect(await freshFor(server)).toBeLessThan(0);
  expect(await server.health()).toMatchObject({
    status: 'stale',
    lastGoodRead: at('10:00'),
    lastError: expect.stringContaining('fail'),
  });
});

test('a source that stops changing while flights fall due is frozen, as of its last change', async () => {
  const server = await startStandIn(
    ['10:10', '10:20', '10:30'].map((clock, index) => row(`J2 ${index + 1}`, { scheduled: at(clock) })),
  );
  await server.moveTo(ms('10:59'));
  expect((await server.board())[0].fetchedAt).toBe(at('10:59'));
  await server.moveTo(ms('11:00'));
  expect((await server.board())[0].fetchedAt).toBe(at('10:00'));
  expect((await server.health()).lastError).toContain('frozen');
  await server.change('J2 1', { status: 'departed' });
  expect(await server.health()).toMatchObject({ status: 'ok', lastGoodRead: at('11:00'), lastError: null });
});

test('a quiet night is not a frozen source', async () => {
  const server = await startStandIn([first, second, row('J2 3')]);
  await server.moveTo(ms('10:00') + 3 * HOUR);
  expect((await server.health()).status).toBe('ok');
});

test.each(
  [
    ['{"flights": []}', 'lists no flights'],
    ['{"flights": [{"number": "J2 1", "direction": "d', 'cut short'],
    ['<!doctype html><h1>Bad gateway</h1>', 'HTML page'],
    ['', 'empty'],
    ['[]', '"flights" list'],
    ['{"flights": [{"number": "?"}]}', 'no row is usable'],
    [JSON.stringify({ flights: [row('J2 1', { scheduled: '2024-01-01T10:00' })] }), 'yesterday, today or tomorrow'],
    [JSON.stringify({ flights: Array(20_001).fill(0) }), 'the limit is 20000'],
    [' '.repeat(17 * 2 ** 20), 'limit of 16 MB'],
  ].map(([body, cause]) => [cause, body]),
)('a read that fails with "%s" changes nothing', async (cause, body) => {
  let reply = JSON.stringify({ flights: [first] });
  const server = await startStandIn([], { env: { FEED: await loopback((_, response) => response.end(reply)) } });
  const before = await server.board();
  reply = body;
  await server.moveTo(ms('10:01'));
  expect(await server.board()).toEqual(before);
  expect((await server.health()).lastError).toContain(cause);
});

test('reads never overlap', async () => {
  let [open, mostOpen] = [0, 0];
  const url = await loopback((_, response) => {
    mostOpen = Math.max(mostOpen, ++open);
    setTimeout(() => (open--, response.end(JSON.stringify({ flights: [first] }))), 20);
  });
  const server = await startStandIn([], { env: { FEED: url } });
  await Promise.all([server.poll(), server.poll(), server.health().then(server.poll)]);
  expect(mostOpen).toBe(1);
});

test('a feed’s password is sent as a header and never shown', async () => {
  const seen = [];
  const url = await loopback(
    (request, response) => (seen.push(request.headers.authorization), response.writeHead(503).end()),
  );
  const server = await startStandIn([], { env: { FEED: url.replace('//', '//me:hunter2@') } });
  expect(seen).toEqual([`Basic ${btoa('me:hunter2')}`]);
  expect(JSON.stringify([server.logs, await server.health()])).not.toContain('hunter2');
  expect(await server.board()).toMatchObject({ error: { code: 'source_unavailable' } });
});

test('fetchedAt is the feed’s own time when that is older, and an older copy is refused', async () => {
  const feed = feedFile([first], { generatedAt: at('09:58') });
  const server = await startStandIn([], { env: { FEED: feed.path } });
  feed.write([{ ...first, gate: 'C1' }], { generatedAt: at('09:50') });
  await server.poll();
  expect(await server.board()).toMatchObject([{ gate: 'A5', fetchedAt: at('09:58') }]);
  feed.write([first], { generatedAt: at('12:00') });
  await server.moveTo(ms('10:00') + MINUTE);
  expect(await server.board()).toMatchObject([{ fetchedAt: at('10:01') }]);
});

test.each([
  ['whose clock is 2 minutes fast', ['10:02'], '10:01:50'],
  ['after an older copy with the same rows', ['09:59', '09:50'], '09:55'],
])('an older copy is refused from a source %s', async (_, goodCopies, olderCopy) => {
  const feed = feedFile([first], { generatedAt: at('09:49') });
  const server = await startStandIn([], { env: { FEED: feed.path } });
  for (const clock of goodCopies) {
    feed.write([{ ...first, gate: 'B2' }], { generatedAt: at(clock) });
    await server.poll();
  }
  const board = await server.board();
  feed.write([first], { generatedAt: at(olderCopy) });
  await server.moveTo(ms('10:00:10'));
  expect([await server.board(), (await server.health()).lastError]).toEqual([board, expect.stringContaining('older')]);
  expect(board).toMatchObject([{ gate: 'B2', fetchedAt: expect.stringMatching(/T05:59|T06:00/) }]);
});

test('demo flights never reach a real source’s board, and real ones survive a demo run', async () => {
  const feed = feedFile([first]);
  const server = await startStandIn([], { env: { FEED: feed.path } });
  await server.restart({ FEED: 'demo' });
  expect((await server.board()).map(({ demo }) => demo)).toEqual(Array(80).fill(true));
  writeFileSync(feed.path, 'broken');
  await server.restart({ FEED: feed.path });
  expect(await server.board()).toMatchObject([{ number: 'J2 1', demo: false }]);
  await server.restart({ FEED: feedFile([]).path });
  expect(await server.board()).toMatchObject({ error: { code: 'source_unavailable' } });
});
