import { toIso } from '@gyd/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, flight, ms, TODAY, TOMORROW, YESTERDAY } from '../../testing/flights';
import { NO_REVISION, useFlights } from './flights';
import { takeIn } from './intake';

const DATES = [YESTERDAY, TODAY, TOMORROW];
const FLIGHTS = ['J2 1', 'J2 2', 'J2 3'].map((number) => flight(number, { gate: '0' }));
const stampAt = (revision, time = ms('10:00') + revision * 1000) => ({
  revision,
  fetchedAt: toIso(time),
  servedAt: time,
  staleAt: time + 180_000,
  demo: false,
});
const reset = () => useFlights.setState(useFlights.getInitialState());

/** The server's flights at each revision. A flight's gate is the revision that last changed it. */
function worldsOf(moves) {
  const worlds = [FLIGHTS];
  for (const [which, date] of moves) {
    const changed = { gate: String(worlds.length), scheduled: at('14:00', date) };
    worlds.push(worlds.at(-1).map((it, index) => (index === which ? { ...it, ...changed } : it)));
  }
  return worlds;
}
const boardIn = (world, date) => world.filter(({ scheduled }) => scheduled.startsWith(date));

function replyOf(worlds, revision, asked) {
  const [world, reply] = [worlds[revision], { direction: 'dep', stamp: stampAt(revision) }];
  if (asked.date) return { ...reply, date: asked.date, flights: boardIn(world, asked.date) };
  if (asked.since === undefined) return { ...reply, flights: [world[asked.flight]] };
  const since = Math.min(asked.since, revision);
  return { ...reply, since, flights: world.filter(({ gate }) => Number(gate) > since) };
}

test('in whatever order replies come, nothing is older than its stamp says, and changes then bring all up to date', () => {
  const [date, which, revision] = [fc.constantFrom(...DATES), fc.nat(2), fc.nat(6)];
  const request = fc.oneof(fc.record({ date }), fc.record({ flight: which }), fc.record({ since: revision }));
  const moves = fc.array(fc.tuple(which, date), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(moves, fc.array(fc.tuple(revision, request), { maxLength: 12, size: 'max' }), (moves, requests) => {
      reset();
      const worlds = worldsOf(moves);
      for (const [revision, asked] of requests) {
        takeIn(replyOf(worlds, revision, asked));
        const { flights, boards } = useFlights.getState();
        const gateAt = ({ revision }, id) => Number(worlds[revision].find((it) => it.id === id).gate);
        for (const [id, { flight, stamp }] of flights)
          if (stamp.revision !== NO_REVISION) expect(Number(flight.gate)).toBe(gateAt(stamp, id));
        for (const { flights: rows, stamp } of Object.values(boards))
          for (const row of rows) expect(Number(row.gate)).toBeGreaterThanOrEqual(gateAt(stamp, row.id));
      }

      const { flights, boards } = useFlights.getState();
      const revisions = [...flights.values(), ...Object.values(boards)].map(({ stamp }) => stamp.revision);
      takeIn(replyOf(worlds, 6, { since: Math.min(6, ...revisions.filter((it) => it !== NO_REVISION)) }));
      for (const [key, board] of Object.entries(useFlights.getState().boards))
        expect(board).toEqual({ flights: boardIn(worlds[6], key.slice(0, 10)), stamp: stampAt(6) });
    }),
    { numRuns: 1000 },
  );
});

test('a lower revision from a later read is a database that began anew', () => {
  reset();
  const board = { direction: 'dep', date: TODAY };
  takeIn({ ...board, stamp: stampAt(9), flights: FLIGHTS });
  takeIn({ ...board, stamp: stampAt(1, ms('10:05')), flights: [FLIGHTS[1]] });
  expect(useFlights.getState().boards[`${TODAY}-dep`].flights).toEqual([FLIGHTS[1]]);
});

test('a slow demo reply does not replace the real flights that came after it', () => {
  reset();
  takeIn({ direction: 'dep', date: TODAY, stamp: stampAt(2), flights: FLIGHTS });
  takeIn({ direction: 'arr', date: TODAY, stamp: { ...stampAt(1), demo: true }, flights: [] });
  expect(useFlights.getState()).toMatchObject({ demo: false, boards: { [`${TODAY}-dep`]: { flights: FLIGHTS } } });
});
