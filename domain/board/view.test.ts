import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boardView as view } from '../../testing/boards';
import { at, flight, idOf, ms } from '../../testing/flights';
import { buildingCode } from '../flights/terminal';
import { keyOf, standIn } from './lines';

const counts = (chips) => chips.map(({ building, count }) => `${buildingCode(building)}=${count}`);
const summaryOf = ({ lines }) => lines.find(({ kind }) => kind === 'present').summary;
const movedFromT1 = { movedFrom: { terminal: 'T1', terminalHall: null } };

const board = [
  flight('J2 1', { terminal: 'T1', codeShares: ['TK 9001', 'QR 9001'] }),
  flight('J2 2', { terminal: 'T2 South', status: 'cancelled' }),
  flight('J2 3', { terminal: 'T2 North', revised: at('15:00') }),
  flight('J2 4', { terminal: 'Terminal 2' }),
  flight('J2 5', { terminal: 'TBA', cityCode: 'LHR' }),
  flight('J2 6', { terminal: 'VIP' }),
  flight('J2 7', { terminal: 'T10' }),
  flight('J2 8', { terminal: 'T3' }),
];

test('chips come from the data, with T1 and T2 always and the chosen one kept at 0', () => {
  expect(counts(view(board).terminals)).toEqual(['T1=1', 'T2=3', 'T3=1', 'T10=1', 'VIP=1']);
  expect(counts(view([], { terminal: 'T4' }).terminals)).toEqual(['T1=0', 'T2=0', 'T4=0']);
});

test('a terminal holds its halls, and is summed up', () => {
  const t2 = view(board, { terminal: 'T2' });
  expect(counts(t2.halls)).toEqual(['T2 North=1', 'T2 South=1']);
  expect(t2.rows.map(({ number }) => number)).toEqual(['J2 2', 'J2 3', 'J2 4']);
  expect(summaryOf(t2)).toMatchObject({ flights: 3, delayed: 1, cancelled: 1 });
});

test('today’s summary leaves out the morning’s cancellation and a flight that has landed', () => {
  const arrival = (number, fields) => flight(number, { terminal: 'T1', direction: 'arr', ...fields });
  const day = [
    arrival('J2 1', { scheduled: at('08:00'), status: 'cancelled' }),
    arrival('J2 2', { scheduled: at('13:30'), actual: at('14:20') }),
    arrival('J2 3', { scheduled: at('15:00') }),
  ];
  const summary = summaryOf(view(day, { terminal: 'T1', direction: 'arr', now: ms('14:32') }));
  expect(summary).toMatchObject({ flights: 1, delayed: 0, cancelled: 0 });
});

test('flights with no hall or terminal are named at the foot, and each opens', () => {
  const { texts, pointers } = view(board, { terminal: 'T2 South' });
  expect(texts.slice(1)).toEqual([
    'J2 2',
    '> J2 4 to Istanbul has no hall yet',
    '> J2 5 to London has no terminal yet',
  ]);
  expect(pointers.map(({ to }) => to)).toEqual([undefined, undefined]);
  expect(view([...board, flight('J2 9')], { terminal: 'T1' }).texts.slice(2)).toEqual([
    '# 2 flights have no terminal yet',
    '> J2 5 to London, today 14:00, Scheduled, Terminal not announced',
    '> J2 9 to Istanbul, today 14:00, Scheduled, Terminal not announced',
  ]);
});

test('"Not in Terminal 2" is said only of flights that are known to be elsewhere', () => {
  expect(view(board, { terminal: 'T2', query: 'j2 1' }).texts).toEqual([
    'No flights match. | Not in Terminal 2. 1 match in Terminal 1. | Show Terminal 1',
  ]);
  expect(view(board, { terminal: 'T2', query: 'london' }).texts).toEqual(['> J2 5 to London has no terminal yet']);
  expect(view(board, { terminal: 'T2 North', query: 'j2 4' }).texts).toEqual(['> J2 4 to Istanbul has no hall yet']);
});

test('a flight that moves out leaves a line in its place until it has gone', () => {
  const day = (fields) => [
    flight('J2 1', { terminal: 'T1', scheduled: at('13:00') }),
    flight('J2 2', { terminal: 'T2', ...fields }, movedFromT1),
    flight('J2 3', { terminal: 'T1', scheduled: at('15:00') }),
  ];
  expect(view(day(), { terminal: 'T1' }).texts.slice(1)).toEqual(['J2 1', '> J2 2 moved to Terminal 2', 'J2 3']);
  expect(view(day({ status: 'departed' }), { terminal: 'T1' }).texts.slice(1)).toEqual(['J2 1', 'J2 3']);
});

test('followed flights that the filter hides take one line', () => {
  const first = (...numbers) => view(board, { terminal: 'T1', followedIds: numbers.map((it) => idOf(it)) }).texts[0];
  expect(first('J2 1', 'J2 3')).toBe('> Your flight J2 3 is in Terminal 2 North');
  expect(first('J2 5')).toBe('> Your flight J2 5 has no terminal yet');
  expect(first('J2 3', 'J2 4', 'J2 5')).toBe('> This filter hides 3 of your flights');
});

const afternoon = [
  flight('J2 1', { scheduled: at('13:00'), revised: at('16:00') }),
  flight('J2 2', { scheduled: at('13:30'), status: 'departed' }),
  flight('J2 3', { scheduled: at('14:20') }),
  flight('J2 24', { scheduled: at('15:20'), status: 'cancelled' }),
];

test('only finished flights count as earlier', () => {
  const now = ms('14:32');
  expect(view(afternoon, { now }).texts).toEqual(['(1 earlier)', 'J2 1', 'J2 3', 'J2 24']);
  expect(view(afternoon, { now, showsEarlier: true }).texts.slice(0, 2)).toEqual(['J2 2', '(1 earlier)']);
});

test('a search on Today lists a number in full first, then flights to come, then earlier ones', () => {
  const texts = (query) => view(afternoon, { now: ms('14:32'), query }).texts;
  expect(texts('istanbul')).toEqual(['J2 1', 'J2 3', 'J2 24', '# 1 earlier flight', 'J2 2']);
  expect(texts('j2 2')).toEqual(['J2 2', 'J2 24']);
});

test('a guess says that it is one, a terminal’s name leads to it, and nothing found says when flights appear', () => {
  expect(view(board, { query: 'londn' }).texts).toEqual(['No exact match. Showing “London”.', 'J2 5']);
  expect(view(board, { query: 't2' }).texts).toEqual(['Looking for Terminal 2? | Show Terminal 2']);
  expect(view(board, { query: 'riga' }).texts).toEqual([
    'No flights match. | Flights appear here the day before they fly.',
  ]);
});

test('a place in the list passes to the line of a moved flight, the next in time, or the last row', () => {
  const day = [
    flight('J2 1', { terminal: 'T1', scheduled: at('12:00') }),
    flight('J2 2', { terminal: 'T2', scheduled: at('13:00') }),
    flight('J2 3', { terminal: 'T2' }, movedFromT1),
    flight('J2 4', { terminal: 'T1', scheduled: at('15:00') }),
    flight('J2 5', { scheduled: at('16:00') }),
  ];
  const { lines, texts } = view(day, { terminal: 'T1' });
  const moved = '> J2 3 moved to Terminal 2';
  expect(view(day).lines.map((line) => texts[standIn(line, lines)])).toEqual(['J2 1', moved, moved, 'J2 4', 'J2 4']);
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

test('the terminals’ counts plus the unassigned equal All, each count equals its rows, and no two lines share a key', () => {
  fc.assert(
    fc.property(boards, fc.constantFrom('', 'dubai', 'j2 1', 'qqqq'), (flights, query) => {
      const under = (terminal) => view(flights, { query, terminal, showsEarlier: true, now: ms('15:00') });
      const all = under();
      const unassigned = all.rows.filter(({ terminal }) => terminal === null);
      expect(all.terminals.reduce((sum, { count }) => sum + count, unassigned.length)).toBe(all.total);
      expect(all.rows).toHaveLength(all.total);
      for (const { building, count } of [...all.terminals, ...under('T2').halls]) {
        const { rows, lines } = under(buildingCode(building));
        expect(rows).toHaveLength(count);
        expect(new Set(lines.map(keyOf)).size).toBe(lines.length);
      }
    }),
    { numRuns: 40 },
  );
});

test('a filter accounts for every search match that it hides', () => {
  fc.assert(
    fc.property(
      boards,
      fc.constantFrom('dubai', 'j2 1'),
      fc.constantFrom('T1', 'T2', 'T2 South', 'VIP'),
      (flights, query, terminal) => {
        const { pointers, rows, total } = view(flights, { query, terminal });
        expect(pointers.reduce((sum, { count = 1 }) => sum + count, rows.length)).toBe(total);
      },
    ),
  );
});
