import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, flight, ms } from '../../testing/flights';
import { MINUTE, toIso } from '../time';
import { diffFlight, mergeHistory } from './history';

test('each changed field is one entry', () => {
  const before = flight('J2 1', { gate: 'A5', terminal: '1' });
  const after = flight('J2 1', {
    gate: 'B2',
    terminal: 'T2 South',
    revised: at('14:40'),
    checkInDesk: 5,
    status: 'delayed',
  });
  expect(diffFlight(before, after, at('10:00')).map(({ field, from, to }) => [field, from, to])).toEqual([
    ['status', 'scheduled', 'delayed'],
    ['time', at('14:00'), at('14:40')],
    ['desk', null, '5'],
    ['gate', 'A5', 'B2'],
    ['terminal', 'T1', 'T2 South'],
  ]);
});

test('the device keeps a change that the server’s history does not reach', () => {
  const entry = (clock, from, to) => ({ flightId: 'x', at: at(clock), field: 'gate', from, to });
  expect(mergeHistory([entry('10:00', 'A5', 'B2')], [entry('10:30', 'B2', 'A5'), entry('10:01', 'A5', 'B2')])).toEqual([
    entry('10:30', 'B2', 'A5'),
    entry('10:00', 'A5', 'B2'),
  ]);
});

test('a device that saw only some of the server’s reads adds no doubles', () => {
  const reads = fc.array(fc.record({ gate: fc.constantFrom('A5', 'B2', 'C1', null), seen: fc.boolean() }), {
    maxLength: 12,
  });
  const historyOf = (states) =>
    states
      .slice(1)
      .flatMap((state, index) => diffFlight(states[index].flight, state.flight, state.at))
      .reverse();
  fc.assert(
    fc.property(reads, (steps) => {
      const states = steps.map(({ gate, seen }, index) => ({
        seen,
        flight: flight('J2 1', { gate }),
        at: toIso(ms('10:00') + index * MINUTE),
      }));
      const server = historyOf(states);
      expect(mergeHistory(server, historyOf(states.filter(({ seen }) => seen)))).toEqual(server);
      expect(mergeHistory(server, server)).toEqual(server);
    }),
  );
});
