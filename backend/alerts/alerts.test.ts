import { expect, test } from 'vitest';
import { at, idOf, row } from '../../testing/flights';
import { following, headlines, kinds } from '../../testing/following';
import { startStandIn } from '../../testing/standIn';

test('a gate change is one alert that also states the time, terminal and gate, and is in the history', async () => {
  const { server, id, after } = await following();
  expect(await after({ gate: 'B2' })).toEqual([
    {
      id: expect.any(String),
      at: at('10:00'),
      kind: 'gate',
      flightId: id,
      quiet: false,
      title: 'J2 075 to Istanbul',
      headline: 'Gate changed: A5 → B2.',
      body: 'Gate changed: A5 → B2. 14:00 (Baku time) · Terminal 1 · Gate B2 · Desk 21–24',
    },
  ]);
  expect(await server.history(id)).toEqual([{ flightId: id, at: at('10:00'), field: 'gate', from: 'A5', to: 'B2' }]);
});

test.each([
  ['ru', 'J2 075 Баку – Стамбул', 'Выход изменён: A5 → B2. 14:00 (время Баку) · Терминал 1'],
  ['az', 'J2 075 Bakı – İstanbul', 'Çıxış dəyişdi: A5 → B2. 14:00 (Bakı vaxtı) · Terminal 1'],
])('alerts come in the registered language: %s', async (language, title, body) => {
  const { after } = await following({}, { language });
  expect(await after({ gate: 'B2' })).toMatchObject([{ title, body: expect.stringContaining(body) }]);
});

test('A5 → B2 → A5 is two alerts', async () => {
  const { after } = await following();
  expect(headlines(await after({ gate: 'B2' }, { gate: 'A5' }))).toEqual([
    'Gate changed: A5 → B2',
    'Gate changed: B2 → A5',
  ]);
});

test('B2 read five times, with a restart between, is one alert', async () => {
  const { server, after } = await following();
  await after({ gate: 'B2' }, {}, {});
  await server.restart();
  expect(await after({}, {})).toHaveLength(1);
});

test('a gate or terminal that goes blank and comes back is not announced, and leaves no mark', async () => {
  const { server, after } = await following();
  expect(await after({ gate: '-', terminal: null }, { gate: 'A5', terminal: 'T1' })).toEqual([]);
  expect(await server.board()).toMatchObject([{ movedFrom: null, formerGate: null }, {}]);
  expect(await server.history(idOf('J2 075'))).toEqual([]);
});

test('an estimate dropped at departure is not a return to the schedule', async () => {
  const { server, id, after } = await following({ revised: at('14:40') });
  expect(await after({ revised: null, actual: at('14:42'), status: 'departed' })).toEqual([]);
  expect((await server.history(id)).map(({ field }) => field)).toEqual(['status']);
});

test('check-in and boarding alert once each, through a delay', async () => {
  const { after } = await following();
  const statuses = ['checkin_open', 'delayed', 'checkin_open', 'boarding', 'gate_closed', 'departed'];
  expect(kinds(await after(...statuses.map((status) => ({ status }))))).toEqual(['checkin', 'time', 'boarding']);
});

test('landed then arrived is one alert, which says where to meet', async () => {
  const { after } = await following({ direction: 'arr', gate: null });
  expect(await after({ status: 'landed', actual: at('13:55') }, { status: 'arrived' })).toMatchObject([
    { kind: 'landed', body: 'The plane has landed. 13:55 (Baku time) · Terminal 1' },
  ]);
});

test('a diverted arrival with an actual time gets no landed alert', async () => {
  const { after } = await following({ direction: 'arr' });
  expect(kinds(await after({ status: 'diverted', actual: at('14:10') }))).toEqual(['diverted']);
});

test('cancellation and reinstatement alert, and nothing in between does', async () => {
  const { after } = await following();
  const messages = await after(
    { status: 'cancelled', revised: at('16:00') },
    { gate: 'B2' },
    { status: 'ASK' },
    { status: 'scheduled' },
    {},
  );
  expect(kinds(messages)).toEqual(['cancelled', 'reinstated']);
  expect(messages[1].body).toContain('16:00 (Baku time) · Terminal 1 · Gate B2');
});

test('a terminal move is one alert with the new terminal, desk and gate, and marks the flight', async () => {
  const { server, id, after } = await following();
  expect(await after({ terminal: 'T2 South', gate: '4', checkInDesk: '5–8' })).toMatchObject([
    {
      kind: 'terminal',
      body: 'Moved from Terminal 1 to Terminal 2 South. 14:00 (Baku time) · Terminal 2 South · Gate 4 · Desk 5–8',
    },
  ]);
  expect(await server.board()).toMatchObject([
    { terminal: 'T2', terminalHall: 'South', movedFrom: { terminal: 'T1' }, movedAt: at('10:00'), formerGate: null },
    {},
  ]);
  expect((await server.history(id))[0]).toMatchObject({ field: 'terminal', from: 'T1', to: 'T2 South' });
});

test('a first terminal or hall is worded as assigned; only another hall is a move', async () => {
  const { server, after } = await following({ terminal: null });
  await after({ terminal: 'T2' }, { terminal: 'T2 South' }, { terminal: 'T2' });
  expect(await server.board()).toMatchObject([{ movedFrom: null }, {}]);
  expect(headlines(await after({ terminal: 'T2 North' }))).toEqual([
    'Assigned to Terminal 2',
    'Assigned to Terminal 2 South',
    'Moved from Terminal 2 South to Terminal 2 North',
  ]);
});

test('two changes in one read are two alerts', async () => {
  const { after } = await following();
  expect(kinds(await after({ gate: 'B2', revised: at('15:00') }))).toEqual(['gate', 'time']);
});

test('first sight of a flight alerts nobody', async () => {
  const server = await startStandIn([row('J2 1')]);
  await server.register('local:a', [idOf('J2 2')]);
  await server.list([row('J2 1'), row('J2 2', { gate: 'A5', status: 'boarding' })]);
  expect(await server.messages('local:a')).toEqual([]);
});

test('the record of messages is bounded, and goes with the registration', async () => {
  const { server, after } = await following();
  const messages = await after(...Array.from({ length: 55 }, (_, gate) => ({ gate })));
  expect([messages.length, headlines(messages).at(-1)]).toEqual([50, 'Gate changed: 53 → 54']);
  await server.register('local:a', []);
  expect(await server.messages('local:a')).toEqual([]);
});
