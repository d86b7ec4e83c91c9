import { expect, test } from 'vitest';
import { at, ms, TOMORROW } from '../../testing/flights';
import { following, headlines, kinds } from '../../testing/following';

const revised = (clock, date) => ({ revised: at(clock, date) });
const scheduled = (clock, date) => ({ scheduled: at(clock, date) });
const delayed = { status: 'delayed' };

test.each([
  ['a delay', {}, [revised('17:00')], ['Delayed 3 h: 14:00 → 17:00']],
  ['an earlier schedule', scheduled('19:00'), [scheduled('17:00')], ['2 h earlier: 19:00 → 17:00']],
  ['a far earlier schedule', scheduled('19:00'), [scheduled('12:00')], ['7 h earlier: 19:00 → 12:00']],
  [
    'a schedule that moves while delayed',
    {},
    [{ ...scheduled('16:20'), ...delayed }, scheduled('15:30'), scheduled('14:00')],
    ['Delayed 2 h 20 min: 14:00 → 16:20', '50 min earlier: 16:20 → 15:30', '1 h 30 min earlier: 15:30 → 14:00'],
  ],
  [
    'a delay past midnight, withdrawn',
    scheduled('23:50'),
    [revised('00:20', TOMORROW), { revised: null }],
    ['Delayed 30 min: 23:50 → 00:20 tomorrow', 'On time again: 00:20 tomorrow → 23:50 today'],
  ],
  [
    'a schedule that moves back to the first',
    {},
    [scheduled('16:00'), scheduled('15:00'), scheduled('14:00')],
    ['Delayed 2 h: 14:00 → 16:00', '1 h earlier: 16:00 → 15:00', 'On time again: 15:00 → 14:00'],
  ],
  [
    'tomorrow’s flight',
    scheduled('07:25', TOMORROW),
    [revised('10:25', TOMORROW)],
    ['Delayed 3 h: 07:25 → 10:25 tomorrow'],
  ],
  ['an early estimate that slips', revised('13:30'), [revised('13:50')], ['20 min later: 13:30 → 13:50']],
  [
    'a delay with no estimate, through check-in',
    {},
    [delayed, {}, { status: 'checkin_open' }, delayed, revised('15:00')],
    ['Delayed, new time not announced. It was due at 14:00', 'Check-in is open', 'Delayed 1 h: 14:00 → 15:00'],
  ],
  ['a delay with no estimate, withdrawn', delayed, [{ status: 'On time' }], ['On time again: 14:00']],
  ['an estimate that goes blank while delayed', { ...revised('15:00'), ...delayed }, [{ revised: null }], []],
  ['an earlier schedule, marked delayed', {}, [{ ...scheduled('12:00'), ...delayed }], ['2 h earlier: 14:00 → 12:00']],
  [
    'a new schedule with an unreadable estimate',
    revised('15:00'),
    [{ ...scheduled('19:00'), revised: 'to be determined' }],
    ['Delayed 4 h: 15:00 → 19:00'],
  ],
  [
    'an unknown word during a delay',
    { ...revised('16:00'), ...delayed },
    [{ status: 'Next info', revised: null }, {}],
    [],
  ],
  ['one blank status during a delay with no estimate', delayed, [{ status: null }, delayed], []],
  ['an estimate that is to be announced', revised('15:00'), [{ revised: 'TBA' }], []],
])('%s', async (_, fields, reads, expected) => {
  const messages = await (await following(fields)).after(...reads);
  expect(headlines(messages)).toEqual(expected);
  expect(messages.filter(({ quiet }) => quiet)).toEqual([]);
});

test('after the scheduled time, neither a blank estimate nor a blank status is "on time"', async () => {
  const { after, flight } = await following({ ...revised('15:00'), ...delayed }, { now: ms('14:10') });
  expect(await after({ revised: null, status: null })).toEqual([]);
  expect(await flight()).toMatchObject(revised('15:00'));
  expect(headlines(await after(revised('14:00')))).toEqual(['1 h earlier: 15:00 → 14:00']);
});

test.each([
  ['en', 'Delayed 3 h: 14:00 → 17:00 (Baku time). Terminal 1 · Gate A5 · Desk 21–24'],
  ['az', '3 saat gecikir: 14:00 → 17:00 (Bakı vaxtı). Terminal 1 · Çıxış A5'],
  ['ru', 'Задержка на 3 ч: 14:00 → 17:00 (время Баку). Терминал 1 · Выход A5'],
])('a time alert states the place and does not repeat the time: %s', async (language, body) =>
  expect(await (await following({}, { language })).after(revised('17:00'))).toMatchObject([
    { body: expect.stringContaining(body) },
  ]),
);

test('tomorrow’s cancellation does not read like tonight’s', async () =>
  expect(await (await following(scheduled('22:00', TOMORROW))).after({ status: 'cancelled' })).toMatchObject([
    { body: 'The flight is cancelled. Tomorrow 22:00 (Baku time)' },
  ]));

test.each([
  ['dep', [true, false, false]],
  ['arr', [true, false, true]],
])(
  '14:40, then 14:46, 14:55 and 14:48 are all told and in the history, for a %s quietly as %j',
  async (direction, quiet) => {
    const { server, id, after } = await following({ direction, ...revised('14:40') });
    const clocks = ['14:46', '14:55', '14:48'];
    expect((await after(...clocks.map((clock) => revised(clock)))).map((message) => message.quiet)).toEqual(quiet);
    expect((await server.history(id)).map(({ to }) => to).reverse()).toEqual(clocks.map((clock) => at(clock)));
  },
);

test.each([
  ['6 hours ahead', scheduled('16:00'), false],
  ['over 6 hours ahead', scheduled('16:01'), true],
  ['of an arrival', { direction: 'arr' }, true],
])('a gate %s', async (_, fields, quiet) =>
  expect(await (await following(fields)).after({ gate: 'B2' })).toMatchObject([{ kind: 'gate', quiet }]),
);

test('a flight that is re-timed past midnight stays one, and remembers its first time', async () => {
  const { server, id, after } = await following(scheduled('22:35'));
  expect(kinds(await after(scheduled('07:00', TOMORROW), { gate: 'B2' }))).toEqual(['time', 'gate']);
  expect((await server.board('today')).map(({ number }) => number)).toEqual(['QR 1']);
  expect(await server.board('tomorrow')).toMatchObject([{ id, firstScheduled: at('22:35'), formerGate: 'A5' }]);
});
