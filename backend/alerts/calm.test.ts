import { expectedTime, outcomeOf, phaseOf } from '@gyd/domain/flights/phase';
import { bakuClock, MINUTE } from '@gyd/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, idOf, row } from '../../testing/flights';
import { startGateway } from '../../testing/gateway';
import { cleanUp } from '../../testing/scratch';
import { startStandIn } from '../../testing/standIn';

const FLIGHTS = ['dep', 'arr'].map((direction) => row('J2 1', { direction, terminal: 'T1', gate: 'A5' }));
const NEIGHBOURS = ['dep', 'arr'].map((direction) => row('QR 9', { direction }));

const one = (field, ...values) => fc.constantFrom(...values).map((value) => ({ [field]: value }));
const edit = fc.oneof(
  one('gate', 'A5', 'B2', 'C1', null),
  one('terminal', 'T1', 'T2', null),
  one('revised', at('14:05'), at('16:00'), at('13:30'), null, 'to be determined'),
  one('scheduled', at('14:00'), at('15:10'), at('23:00')),
  one('status', 'scheduled', 'delayed', 'boarding', 'cancelled', 'en_route', 'landed', 'diverted', null, 'ASK'),
  one('actual', at('13:55'), null),
  one('copies', 0, 1, 1, 2),
);
const step = fc.oneof(
  { weight: 8, arbitrary: fc.record({ flight: fc.nat(1), edit }) },
  { weight: 3, arbitrary: fc.record({ gateway: fc.constantFrom('up', 'down', 'no android', 'refuses one') }) },
  { weight: 1, arbitrary: fc.constant({ restart: true }) },
);

/** What someone believes who has read only these notifications, in order. */
function beliefFrom(messages) {
  const belief = { setback: null, hasLanded: false, time: '14:00', terminal: '1', gate: 'A5' };
  for (const { kind, body } of messages) {
    belief.setback = ['cancelled', 'diverted', 'unlisted'].includes(kind) ? kind : null;
    if (belief.setback) continue;
    belief.hasLanded = kind === 'landed' || (belief.hasLanded && !body.includes('not landed'));
    const facts = body.slice(body.lastIndexOf('. '));
    belief.time = body.match(/\d\d:\d\d/g).at(-1);
    belief.terminal = /Terminal (\d)/.exec(facts)?.[1] ?? belief.terminal;
    belief.gate = /Gate (\w+)/.exec(facts)?.[1] ?? belief.gate;
  }
  return belief;
}

/** What the board says that a follower has to know. */
function truthOf(flight) {
  const phase = phaseOf(flight);
  if (phase === 'unconfirmed') return { setback: 'unlisted' };
  if (outcomeOf(flight) === 'calledOff') return { setback: phase };
  if (outcomeOf(flight) === 'operated') return { setback: null, ...(phase === 'landed' && { hasLanded: true }) };
  return {
    setback: null,
    hasLanded: false,
    time: bakuClock(expectedTime(flight)),
    ...(flight.terminal && { terminal: flight.terminal.slice(1) }),
    ...(flight.gate && { gate: flight.gate }),
  };
}

async function run(steps) {
  const gateway = await startGateway();
  const rows = FLIGHTS.map((it) => ({ ...it, copies: 1 }));
  const listed = () => [...rows.flatMap((it) => Array(it.copies).fill(it)), ...NEIGHBOURS];
  const server = await startStandIn(listed(), { env: { PUSH_GATEWAY_URL: gateway.url } });
  const ids = FLIGHTS.map(({ direction }) => idOf('J2 1', direction));
  for (const token of ['ios:a', 'ios:b', 'android:c', 'local:d']) await server.register(token, ids);

  const calm = [{ gateway: 'up' }, {}, {}, {}];
  for (const { flight, edit: change, gateway: state, restart } of [...steps, ...calm]) {
    if (change) Object.assign(rows[flight], change);
    if (state) {
      gateway.status = state === 'down' ? 503 : 200;
      gateway.disabledPlatforms = state === 'no android' ? [2] : [];
      gateway.intercept = (tokens, response) => state === 'refuses one' && tokens.includes('b') && !!response.end();
    }
    if (restart) await server.restart();
    await server.list(listed(), server.clock() + 1.5 * MINUTE);
  }

  const pushed = (token) =>
    gateway.received
      .filter(({ tokens }) => tokens.includes(token))
      .map(({ message, data }) =>
        message ? { ...data.body, body: message } : { body: data.message, ...JSON.parse(data.body) },
      );
  for (const messages of [pushed('a'), pushed('b'), pushed('c'), await server.messages('local:d')]) {
    expect(new Set(messages.map(({ id }) => id)).size).toBe(messages.length);
    for (const id of ids)
      expect(beliefFrom(messages.filter(({ flightId }) => flightId === id))).toMatchObject(
        truthOf(await server.flight(id)),
      );
  }
  expect((await server.health()).alertsWaiting).toBe(0);
}

test(
  'after any mix of changes, outages and restarts, every follower’s last word agrees with the board',
  () =>
    fc.assert(fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 30, size: 'max' }), run).afterEach(cleanUp), {
      numRuns: Number(process.env.RUNS ?? 30),
    }),
  600_000,
);
