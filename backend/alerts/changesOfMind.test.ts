import { DAY, HOUR, MINUTE } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, idOf, ms, row, TOMORROW } from '../../testing/flights';
import { following, headlines, kinds } from '../../testing/following';
import { startStandIn } from '../../testing/standIn';

const status = (word) => ({ status: word });
const arrival = { direction: 'arr', gate: null };
const left = { status: 'departed', actual: at('14:05') };
const ownRows = async (server, day) => (await server.board(day)).filter(({ airlineCode }) => airlineCode === 'J2');

test.each([
  ['a suffix on the number', {}, [{ number: 'J2 075D', gate: 'B2' }], ['gate']],
  ['a gate with a leading zero', { gate: '05' }, [{ gate: '5' }], []],
  ['boarding → check-in → boarding', {}, ['boarding', 'checkin_open', 'boarding'].map(status), ['boarding']],
  [
    'boarding again after a long delay',
    status('boarding'),
    [{ status: 'delayed', revised: at('17:00') }, status('boarding')],
    ['time', 'boarding'],
  ],
  ['an older copy between cancellations', {}, ['cancelled', 'scheduled', 'cancelled'].map(status), ['cancelled']],
  ['a blank status between cancellations', {}, ['cancelled', null, 'cancelled', null].map(status), ['cancelled']],
  ['unknown words after a cancellation', status('cancelled'), ['ASK', 'ASK', 'ASK'].map(status), []],
  ['a reinstatement in two reads', status('cancelled'), [status('scheduled'), {}], ['reinstated']],
  [
    'departed, then back at the stand with the actual time still set',
    left,
    [{ status: 'delayed', revised: at('16:00'), gate: 'B2' }, {}, { gate: 'C1' }],
    ['gate', 'time', 'gate'],
  ],
  ['departed, then a blank status', left, [status(null), { gate: 'B2' }], []],
  [
    'a landing that only the actual time shows',
    { ...arrival, status: 'delayed' },
    [{ actual: at('14:15') }, {}],
    ['landed'],
  ],
  [
    'landed → en route → landed',
    arrival,
    [
      { status: 'landed', actual: at('13:50') },
      { status: 'en_route', actual: null },
      { status: 'landed', actual: at('14:10') },
    ],
    ['landed', 'time', 'landed'],
  ],
  [
    'the same with the actual time left in',
    arrival,
    [{ status: 'landed', actual: at('13:50') }, status('en_route'), {}, status('landed')],
    ['landed', 'time', 'landed'],
  ],
  ['landed, and one blank status', arrival, ['landed', null, 'landed'].map(status), ['landed']],
  [
    'diverted with an actual time, and one blank',
    { ...arrival, status: 'diverted', actual: at('13:50') },
    [status(null), status('diverted')],
    [],
  ],
  [
    'cancelled, and on again the next morning',
    { ...status('cancelled'), scheduled: at('22:35') },
    [{ status: 'scheduled', scheduled: at('07:00', TOMORROW) }, {}],
    ['reinstated'],
  ],
  ['diverted, and landed after all', arrival, ['diverted', 'landed'].map(status), ['diverted', 'landed']],
])('%s', async (_, fields, reads, expected) => {
  const { server, after } = await following(fields);
  expect(kinds(await after(...reads))).toEqual(expected);
  expect(await server.db.selectFrom('flights').select('id').execute()).toHaveLength(2);
});

test('an arrival with an actual time is served as landed', async () => {
  const { server, id, after, flight } = await following({ ...arrival, status: 'en_route' }, { now: ms('14:16') });
  await after({ actual: at('14:15') });
  expect(await flight()).toMatchObject({ status: 'landed', finishedAt: at('14:16') });
  expect(await server.history(id)).toMatchObject([{ field: 'status', from: 'en_route', to: 'landed' }]);
});

test('a new airport is named, and a city that goes blank stands', async () => {
  const { after, flight } = await following();
  expect(headlines(await after({ cityCode: 'SAW' }, { cityCode: null }))).toEqual(['New destination: Istanbul (SAW)']);
  expect(await flight()).toMatchObject({ cityCode: 'SAW' });
});

test('gate C9 → blank → C1 is one history entry', async () => {
  const { server, id, after, flight } = await following({ gate: 'C9' });
  expect(headlines(await after({ gate: null }, { gate: 'C1' }))).toEqual(['Gate changed: C9 → C1']);
  expect(await server.history(id)).toMatchObject([{ field: 'gate', from: 'C9', to: 'C1' }]);
  expect(await flight()).toMatchObject({ formerGate: 'C9' });
});

test.each(['to be determined', 0, '0001-01-01T00:00:00', '2072-06-01T15:00'])(
  'a revised time of %s costs only that value, and is logged once with its flight',
  async (revised) => {
    const { server, after, flight } = await following({ revised: at('15:00') });
    expect(kinds(await after({ revised, gate: 'B2' }, {}, status('cancelled')))).toEqual(['gate', 'cancelled']);
    expect(await flight()).toMatchObject({ revised: at('15:00'), status: 'cancelled' });
    expect(server.logs).toEqual([expect.stringContaining('J2 075 of 2025-06-01: revised "')]);
  },
);

test.each([
  ['at another gate', { gate: 'B2' }, ['gate', 'boarding']],
  ['at a time 9 hours later', { scheduled: at('23:00') }, ['time', 'boarding']],
  ['as it was', {}, ['boarding']],
])('a flight listed twice for one read, the second time %s, is one flight', async (_, twin, expected) => {
  const { server, id, after } = await following();
  expect(kinds(await after([{}, twin], [twin], [{ ...twin, status: 'boarding' }]))).toEqual(expected);
  expect(await ownRows(server)).toMatchObject([{ id, ...twin }]);
});

test('whoever followed the twin follows the flight, also after registering the twin’s id again', async () => {
  const { server, id, after } = await following();
  await after([{}, { gate: 'B2' }]);
  await server.register('local:b', [`${id}-2`]);
  await server.register('local:both', [id, `${id}-2`]);
  await after([{}]);
  await server.restart();
  await server.register('local:b', [`${id}-2`]);
  await after(status('boarding'));
  expect(headlines(await server.messages('local:b'))).toEqual(['Gate changed: B2 → A5', 'Boarding has started']);
  expect(kinds(await server.messages('local:both'))).toEqual(['boarding']);
  expect(await server.flight(`${id}-2`)).toMatchObject({ id });
});

test.each([
  ['a cancelled look-alike', { status: 'cancelled' }],
  ['the evening flight of its number', { scheduled: at('23:00') }],
])('a flight that misses a read does not take the row of %s, listed beside it from the start', async (_, other) => {
  const rows = [row('J2 1'), row('J2 1', other)];
  const server = await startStandIn(rows);
  await server.register('local:a', [idOf('J2 1')]);
  await server.list([rows[1]]);
  await server.list(rows);
  expect([await server.messages('local:a'), (await server.board()).length]).toEqual([[], 2]);
});

test.each([
  [6 * HOUR, 'departed', 1],
  [6 * HOUR + MINUTE, 'departed', 2],
  [18 * HOUR, 'scheduled', 1],
  [18 * HOUR + MINUTE, 'scheduled', 2],
])('a row %i ms after a flight that is %s makes %i in all', async (apart, word, count) => {
  const { server, after } = await following(status(word));
  await after({ scheduled: new Date(ms('14:00') + apart).toISOString() });
  expect([...(await ownRows(server, 'today')), ...(await ownRows(server, 'tomorrow'))]).toHaveLength(count);
});

test('a daily flight that drops off with no final status as tomorrow’s appears alerts nobody', async () => {
  const { server, after } = await following({}, { now: ms('14:20') });
  await after({ scheduled: at('14:00', TOMORROW) });
  await server.moveTo(ms('14:30'));
  expect([await after({}), (await ownRows(server, 'tomorrow')).length]).toEqual([[], 1]);
});

test('a flight still to come that stays missing is told once, and once more when it is back', async () => {
  const { server, after } = await following();
  await after([]);
  await server.moveTo(ms('10:02'));
  expect(await after([])).toEqual([]);
  await server.moveTo(ms('10:04'));
  expect(kinds(await after([], [], { gate: 'B2' }))).toEqual(['unlisted', 'relisted', 'gate']);
});

test('the follow of a cancelled flight ends 24 h after the cancellation', async () => {
  const { server, after } = await following({ scheduled: at('22:00', TOMORROW) });
  await after(status('cancelled'));
  await server.moveTo(ms('10:00') + DAY - MINUTE);
  expect(await server.registrations()).toHaveLength(1);
  await server.moveTo(ms('10:00') + DAY);
  expect(await server.registrations()).toEqual([]);
});

test('after 10 hours down, only what still matters is told', async () => {
  const rows = [
    row('J2 1', arrival),
    row('J2 2'),
    row('J2 3', { scheduled: at('23:00') }),
    row('J2 4', { ...arrival, scheduled: at('19:50') }),
    row('J2 5'),
  ];
  const server = await startStandIn(rows);
  await server.register(
    'local:a',
    rows.map(({ number, direction }) => idOf(number, direction)),
  );
  await server.fail();
  await server.list(rows.slice(0, 4).map((it) => ({ ...it, status: it.direction === 'arr' ? 'landed' : 'cancelled' })));
  await server.moveTo(ms('20:00'));
  await server.fail(false);
  await server.moveTo(ms('20:10'));
  expect((await server.messages('local:a')).map(({ title }) => title.slice(0, 4)).sort()).toEqual(['J2 3', 'J2 4']);
});

test('a delayed flight that is cancelled between far-apart reads is told, though its row goes back to its first time', async () => {
  const { server, after } = await following({ scheduled: at('12:00') });
  await after({ scheduled: at('15:30'), status: 'delayed' });
  await server.fail();
  await after({ scheduled: at('12:00'), status: 'cancelled' });
  await server.moveTo(ms('16:00'));
  await server.fail(false);
  expect(kinds(await after())).toEqual(['time', 'cancelled']);
});

test.each(['landed', 'cancelled'])(
  'once its time has passed, a %s flight whose status goes blank stays so',
  async (word) => {
    const { after, flight } = await following({ ...arrival, status: word }, { now: ms('14:30') });
    expect([await after(status('-'), {}, {}), (await flight()).status]).toEqual([[], word]);
  },
);

test('two flights of one number that have stood side by side stay two through a gap in either', async () => {
  const { server, id, after } = await following();
  const evening = { scheduled: at('18:00'), gate: 'C3' };
  await after([{}, evening]);
  await server.register('local:b', [`${id}-2`]);
  await server.moveTo(ms('11:00'));
  expect(await after([{}], [{}, evening], [evening], [{}, { ...evening, status: 'cancelled' }])).toEqual([]);
  expect(kinds(await server.messages('local:b'))).toEqual(['cancelled']);
});

test('a flight whose old row stood beside its new one for an hour is re-timed once the old one stays away', async () => {
  const { server, id, after } = await following();
  const later = { scheduled: at('23:00') };
  await after([{}, later]);
  await server.moveTo(ms('11:00'));
  await after([later]);
  await server.moveTo(ms('11:03'));
  expect(headlines(await after())).toEqual(['Delayed 9 h: 14:00 → 23:00']);
  expect(await ownRows(server)).toMatchObject([{ id }]);
});

test('the time that the source was down does not count as time missing', async () => {
  const { server, after } = await following();
  await server.fail();
  await server.moveTo(ms('10:05'));
  await after([]);
  await server.fail(false);
  await server.moveTo(ms('10:05:20'));
  expect(await after({})).toEqual([]);
});

test('yesterday’s late flight is marked and told when the source drops all of yesterday', async () => {
  const late = row('J2 1', { scheduled: at('23:40'), revised: at('01:30', TOMORROW) });
  const next = row('J2 2', { scheduled: at('02:00', TOMORROW) });
  const server = await startStandIn([late, next], { now: ms('23:59') });
  await server.register('local:a', [idOf('J2 1')]);
  await server.list([next], ms('00:01', TOMORROW));
  await server.moveTo(ms('00:05', TOMORROW));
  expect(kinds(await server.messages('local:a'))).toEqual(['unlisted']);
});
