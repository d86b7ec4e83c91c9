import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, idOf, ms, row, TOMORROW } from '../../testing/flights';
import { startStandIn } from '../../testing/standIn';
import { reconcile } from './reconcile';
import { readRows } from './rows';

const ids = (flights) => flights.map(({ id }) => id);
const bodies = async (server, token) => (await server.messages(token)).map(({ body }) => body);

test('a delay past midnight keeps the flight’s id and day', async () => {
  const server = await startStandIn([row('J2 1', { scheduled: at('23:50') })]);
  await server.change('J2 1', { revised: at('00:20', TOMORROW) });
  expect(await server.board('today')).toMatchObject([{ id: idOf('J2 1'), revised: at('00:20', TOMORROW) }]);
  expect(await server.board('tomorrow')).toEqual([]);
});

test('a new schedule across midnight moves the flight to that day under the same id', async () => {
  const server = await startStandIn([row('J2 1', { scheduled: at('23:50') })]);
  await server.list([row('J2 1', { scheduled: at('01:00', TOMORROW) })]);
  expect([await server.board('today'), ids(await server.board('tomorrow'))]).toEqual([[], [idOf('J2 1')]]);
});

test('an id has the Baku date', async () => {
  const server = await startStandIn([row('J2 1', { scheduled: '2025-05-31T21:30Z' })]);
  expect(ids(await server.board())).toEqual(['J2 1-2025-06-01-dep']);
});

test.each([
  ['twice in a day', { scheduled: at('00:25') }, { scheduled: at('23:55') }],
  ['from two cities at once', { cityCode: 'DXB' }, { cityCode: 'TBS' }],
])('one number %s is two flights, and a change alerts only that one’s followers', async (_, first, second) => {
  const server = await startStandIn([row('J2 1', first), row('J2 1', second)], { now: ms('00:00') });
  expect(ids(await server.board())).toEqual([idOf('J2 1'), `${idOf('J2 1')}-2`]);
  await server.register('local:a', [idOf('J2 1')]);
  await server.register('local:b', [`${idOf('J2 1')}-2`]);
  await server.list([row('J2 1', { ...second, gate: 'B2' }), row('J2 1', first)]);
  expect([(await bodies(server, 'local:a')).length, (await bodies(server, 'local:b')).length]).toEqual([0, 1]);
});

test('twin rows, one cancelled, keep their ids when they swap places', async () => {
  const rows = [row('J2 1', { status: 'cancelled' }), row('J2 1')];
  const server = await startStandIn(rows);
  const before = await server.board();
  await server.list(rows.toReversed());
  expect(before.map(({ status }) => status)).toEqual(['scheduled', 'cancelled']);
  expect(await server.board()).toEqual(before);
});

test.each([
  ['a respelled number', row('J2 008'), row('J2-8')],
  [
    'a number swapped with its code-share',
    row('J2 008', { codeShares: ['TK 9001', 'QR 5'] }),
    row('TK9001', { codeShares: ['QR 005', 'J2 8'] }),
  ],
  [
    'a respelled terminal and gate',
    row('J2 008', { terminal: '1', gate: 'A5' }),
    row('J2 008', { terminal: 'Терминал 1', gate: ' а5' }),
  ],
])('%s changes nothing', async (_, first, second) => {
  const server = await startStandIn([first]);
  const before = await server.board();
  await server.register('local:a', [idOf('J2 008')]);
  await server.list([second]);
  expect([await server.board(), await server.history(idOf('J2 008')), await server.messages('local:a')]).toEqual([
    before,
    [],
    [],
  ]);
});

test('two flights that carry the same code-share stay two', async () => {
  const server = await startStandIn([row('CX 524', { codeShares: ['FJ 5478'] })]);
  await server.list([row('CX 526', { codeShares: ['FJ 5478'], scheduled: at('15:00') })]);
  expect(ids(await server.board())).toEqual([idOf('CX 524'), idOf('CX 526')]);
});

test('no row is merged away, and reading the same rows in any order changes nothing', () => {
  const rows = fc.array(
    fc.record({
      number: fc.constantFrom('J2 1', 'J2 01', 'TK 2'),
      codeShares: fc.subarray(['J2 1', 'TK 2', 'QR 3']),
      direction: fc.constantFrom('dep', 'arr'),
      scheduled: fc.constantFrom(at('10:00'), at('13:00'), at('23:55'), at('00:10', TOMORROW)),
      cityCode: fc.constantFrom('IST', 'DXB'),
      status: fc.constantFrom('scheduled', 'cancelled', 'boarding'),
      gate: fc.constantFrom('A5', 'B2', null),
    }),
    { minLength: 1, maxLength: 14 },
  );
  const read = (known, raw) =>
    reconcile(known, {
      rows: readRows(raw).rows,
      demo: false,
      readAt: ms('09:00'),
      previousReadAt: { dep: ms('09:00'), arr: ms('09:00') },
      revision: 1,
      unconfirmedAfter: 1,
    });
  const withShuffle = rows.chain((raw) =>
    fc.tuple(fc.constant(raw), fc.shuffledSubarray(raw, { minLength: raw.length })),
  );
  fc.assert(
    fc.property(withShuffle, ([raw, shuffled]) => {
      const { records } = read(new Map(), raw);
      const known = new Map(records.map((record) => [record.flight.id, record]));
      expect(known.size).toBe(raw.length);
      expect(read(new Map(), shuffled).records).toEqual(records);
      expect(read(known, shuffled)).toMatchObject({ records: [], history: [], merged: [] });
    }),
    { numRuns: 1000 },
  );
});
