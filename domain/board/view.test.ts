import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, flight, ms, YESTERDAY } from '../../testing/flights';
import { buildingCode, foldTerminal } from '../flights/terminal';
import { viewBoard } from './view';

const view = (board, { terminal = null, ...rest } = {}) =>
  viewBoard({
    board,
    dayBefore: [],
    query: '',
    chosen: foldTerminal(terminal),
    followedIds: [],
    now: ms('10:00'),
    ...rest,
  });
const counts = (chips) => chips.map(({ building, count }) => `${buildingCode(building)}=${count}`);
const numbers = (flights) => flights.map(({ number }) => number);

const board = [
  flight('J2 1', { terminal: 'T1', codeShares: ['TK 9001', 'QR 9001'] }),
  flight('J2 2', { terminal: 'T2 South', status: 'cancelled' }),
  flight('J2 3', { terminal: 'T2 North', revised: at('15:00') }),
  flight('J2 4', { terminal: 'Terminal 2' }),
  flight('J2 5', { terminal: 'TBA' }),
  flight('J2 6', { terminal: 'VIP' }),
  flight('J2 7', { terminal: 'T10' }),
  flight('J2 8', { terminal: 'T3' }),
];

test('chips come from the data, with T1 and T2 always and the chosen one kept at 0', () => {
  expect(counts(view(board).terminals)).toEqual(['T1=1', 'T2=3', 'T3=1', 'T10=1', 'VIP=1']);
  expect(counts(view([], { terminal: 'T4' }).terminals)).toEqual(['T1=0', 'T2=0', 'T4=0']);
});

test('a terminal holds its halls, and is summed up', () => {
  const { halls, current, summary, notes } = view(board, { terminal: 'T2' });
  expect(counts(halls)).toEqual(['T2 North=1', 'T2 South=1']);
  expect(numbers(current)).toEqual(['J2 2', 'J2 3', 'J2 4']);
  expect(summary).toEqual({ flights: 3, delayed: 1, cancelled: 1 });
  expect(notes).toEqual([{ kind: 'noTerminal', count: 1 }]);
});

test('a hall says how many of its terminal’s flights have no hall', () => {
  expect(view(board, { terminal: 'T2 South' }).notes).toContainEqual({ kind: 'noHall', count: 1 });
});

test('only finished flights count as earlier, and a search hides none', () => {
  const day = [
    flight('J2 1', { scheduled: at('13:00'), revised: at('16:00') }),
    flight('J2 2', { scheduled: at('13:30'), status: 'departed' }),
    flight('J2 3', { scheduled: at('14:20') }),
    flight('J2 4', { scheduled: at('15:20'), status: 'cancelled' }),
  ];
  const { earlier, current } = view(day, { now: ms('14:32') });
  expect([numbers(earlier), numbers(current)]).toEqual([['J2 2'], ['J2 1', 'J2 3', 'J2 4']]);
  expect(numbers(view(day, { now: ms('14:32'), query: 'j2 2' }).current)).toEqual(['J2 2']);
});

test('yesterday’s flight that has yet to leave gets a line on today’s board', () => {
  const late = flight('J2 1', { scheduled: at('23:40', YESTERDAY), revised: at('01:30') });
  const gone = flight('J2 2', { scheduled: at('23:50', YESTERDAY), status: 'departed' });
  expect(view([], { dayBefore: [late, gone], now: ms('00:10') }).notes).toEqual([
    { kind: 'overnight', flight: late, time: at('01:30') },
  ]);
  expect(view([], { dayBefore: [late], now: ms('02:00') }).notes).toMatchObject([{ time: null }]);
});

const boards = fc
  .array(
    fc.record({
      terminal: fc.constantFrom('1', 'T2', 'T2 South', 'Т2 Север', 'VIP', 'T3', '-', null),
      cityCode: fc.constantFrom('IST', 'DXB'),
      status: fc.constantFrom('departed', 'scheduled'),
    }),
    { maxLength: 30 },
  )
  .map((rows) => rows.map((fields, index) => flight(`J2 ${index + 1}`, fields)));
const queries = fc.constantFrom('', 'dubai', 'j2 1', 'qqqq');

test('the terminals’ counts plus the unassigned equal All, and each count equals its rows', () => {
  fc.assert(
    fc.property(boards, queries, (flights, query) => {
      const rowsUnder = (chosen) => {
        const { earlier, current } = view(flights, { query, chosen, now: ms('15:00') });
        return [...earlier, ...current];
      };
      const all = view(flights, { query });
      const unassigned = rowsUnder(null).filter(({ terminal }) => terminal === null);
      expect(all.terminals.reduce((sum, { count }) => sum + count, unassigned.length)).toBe(all.total);
      expect(rowsUnder(null)).toHaveLength(all.total);
      for (const { building, count } of [...all.terminals, ...view(flights, { query, terminal: 'T2' }).halls])
        expect(rowsUnder(building)).toHaveLength(count);
    }),
  );
});

test('a filter accounts for every search match that it hides', () => {
  fc.assert(
    fc.property(
      boards,
      fc.constantFrom('dubai', 'j2 1'),
      fc.constantFrom('T1', 'T2', 'T2 South', 'VIP'),
      (flights, query, terminal) => {
        const { notes, summary, total } = view(flights, { query, terminal });
        expect(notes.reduce((sum, { count = 0 }) => sum + count, summary.flights)).toBe(total);
      },
    ),
  );
});
