import { expect, test } from 'vitest';
import { boardsOf, boardView as view } from '../../testing/boards';
import { at, flight, ms, TOMORROW, YESTERDAY } from '../../testing/flights';

const arrival = (number, fields, overrides) => flight(number, { direction: 'arr', ...fields }, overrides);
const su1850 = (date, fields, overrides) =>
  arrival('SU 1850', { cityCode: 'SVO', terminal: 'T1', scheduled: at('22:50', date), ...fields }, overrides);

test.each([
  ['Landed', { actual: at('00:20') }, 'today 00:20'],
  ['Cancelled', { status: 'cancelled' }, 'yesterday 22:50'],
  ['Diverted', { status: 'diverted' }, 'today 00:20'],
])('a search tells that last night’s late flight is %s, and dates tonight’s', (status, fields, time) => {
  const flights = [su1850(YESTERDAY, { revised: at('00:20'), ...fields }, { finishedAt: at('00:22') }), su1850()];
  const texts = (clock) => view(flights, { direction: 'arr', query: 'su1850', now: ms(clock) }).texts;
  for (const clock of ['00:25', '02:30']) {
    expect(texts(clock)).toEqual([
      '# From yesterday, Sat 31 May',
      `> SU 1850 from Moscow, ${time}, ${status}, Terminal 1`,
      '# Today, Sun 1 Jun',
      'SU 1850',
    ]);
  }
  expect(texts('20:00')).toEqual(['SU 1850']);
});

const lateOnes = [
  flight('J2 1', { scheduled: at('22:00', YESTERDAY), revised: at('03:00'), terminal: 'T1' }),
  flight('J2 2', { scheduled: at('22:30', YESTERDAY), revised: at('00:30'), terminal: 'T2' }),
  flight('J2 3', { scheduled: at('23:00', YESTERDAY), revised: at('02:00'), terminal: 'T1' }),
  flight('J2 4', { scheduled: at('23:40', YESTERDAY), revised: at('01:30'), terminal: 'T2' }),
  flight('J2 5', { scheduled: at('23:50', YESTERDAY), status: 'departed', terminal: 'T1' }),
];

test('yesterday’s flights still to come are a group, soonest first, that obeys the chips', () => {
  const numbers = (options) => view(lateOnes, { now: ms('00:05'), ...options }).pointers.map((it) => it.flight.number);
  expect(numbers()).toEqual(['J2 2', 'J2 4', 'J2 3', 'J2 1']);
  expect(numbers({ terminal: 'T1' })).toEqual(['J2 3', 'J2 1']);
  expect(numbers({ day: 'tomorrow' })).toEqual([]);
});

test('where yesterday’s flight is the answer it leads, in any terminal', () => {
  const texts = (terminal) => view(lateOnes, { now: ms('00:05'), query: 'j2 4', terminal }).texts;
  expect(texts()).toEqual(['# From yesterday, Sat 31 May', '> J2 4 to Istanbul, today 01:30, Delayed, Terminal 2']);
  expect(texts('T1')).toEqual(['No flights match. | Not in Terminal 1. 1 match in Terminal 2. | Show Terminal 2']);
});

const daily = [
  flight('J2 8223', { scheduled: at('07:25'), status: 'departed', terminal: 'T2' }),
  flight('J2 8223', { scheduled: at('07:25', TOMORROW), terminal: 'T2' }),
  flight('TK 335', { scheduled: at('09:00', TOMORROW), terminal: 'T1' }),
];

test('with no match still to come, the next one is a tap away', () => {
  const search = (query, options) => view(daily, { query, now: ms('20:30'), ...options });
  expect(search('j2 8223').texts).toEqual(['> Next: tomorrow 07:25 · J2 8223 · T2', 'J2 8223']);
  expect(search('j2 8223').pointers).toEqual([{ kind: 'next', flight: daily[1] }]);
  expect(search('tk335').texts).toEqual(['No flights match. | Next: tomorrow 09:00 · TK 335 · T1 | Open']);
  expect(search('istanbul', { terminal: 'T1' }).pointers.at(-1).to).toEqual({ day: 'tomorrow', terminal: null });
});

test('a flight still to come today needs no pointer to tomorrow’s', () => {
  const flights = [flight('J2 8223'), daily[1]];
  expect(view(flights, { query: 'j2 8223' }).texts).toEqual(['J2 8223']);
});

test('an arrival’s number leads to Arrivals, even past departures that only begin with it', () => {
  const flights = [arrival('J2 008', { terminal: 'T1' }), arrival('TK 332'), flight('J2 8225', { terminal: 'T2' })];
  expect(view(flights, { query: 'tk332' }).texts).toEqual(['No flights match. | 1 match in Arrivals. | Show Arrivals']);
  expect(view(flights, { query: 'j2 8' }).texts).toEqual(['> 1 match in Arrivals.', 'J2 8225']);
  const to = (terminal) => view(flights, { query: 'j2 008', terminal }).pointers[0].to;
  expect([to('T1').terminal, to('T2').terminal]).toEqual([{ terminal: 'T1', terminalHall: null }, null]);
});

test('a match on another day and in the other direction says both', () =>
  expect(view([arrival('TK 332', { scheduled: at('09:00', TOMORROW) })], { query: 'tk332' }).texts).toEqual([
    'No flights match. | 1 match in Arrivals tomorrow. | Show Tomorrow',
  ]));

test('nothing is claimed of a board that is not held', () => {
  const boards = boardsOf(daily);
  boards.dep.tomorrow = undefined;
  expect(view(daily, { boards, query: 'tk335' }).texts).toEqual([expect.stringContaining('were not searched')]);
  expect(view(daily, { boards }).pointers).toEqual([]);
  expect(view(daily, { boards, day: 'tomorrow' })).toMatchObject({ total: null, texts: ['(not held)'] });
});

test('Today ends with tomorrow’s first flight in the chosen terminal', () => {
  const flights = [
    arrival('J2 1', { scheduled: at('23:30'), terminal: 'T1' }),
    arrival('J2 2', { scheduled: at('00:05', TOMORROW), terminal: 'T1', status: 'cancelled' }),
    arrival('J2 3', { scheduled: at('00:10', TOMORROW), terminal: 'T2' }),
    arrival('J2 4', { scheduled: at('01:15', TOMORROW), terminal: 'T1' }),
  ];
  const late = (terminal) => view(flights, { direction: 'arr', now: ms('23:15'), terminal });
  expect(late().texts).toEqual(['J2 1', '> Tomorrow from 00:10']);
  expect(late('T1').texts.at(-1)).toBe('> Tomorrow from 01:15');
  expect(late('T1').pointers[0].to).toEqual({ day: 'tomorrow' });
});

test('once the day is over, its last flights and the way to tomorrow are in view', () => {
  const gone = [1, 2, 3, 4, 5].map((it) => flight(`TK ${it}`, { status: 'departed' }));
  expect(view([...gone, daily[1]], { now: ms('23:50') }).texts).toEqual([
    '(2 earlier)',
    'TK 3',
    'TK 4',
    'TK 5',
    '> Tomorrow from 07:25',
  ]);
});

test('a landed flight stays in view for 45 minutes, and a late cancelled one until its estimate', () => {
  const flights = [
    arrival('J2 1', { actual: at('14:00') }),
    arrival('J2 2', { revised: at('16:00'), status: 'cancelled' }, { finishedAt: at('14:30') }),
    arrival('J2 3', { scheduled: at('18:00') }),
  ];
  const texts = (clock) => view(flights, { direction: 'arr', now: ms(clock) }).texts;
  expect(texts('14:44')).toEqual(['J2 1', 'J2 2', 'J2 3']);
  expect(texts('14:45')).toEqual(['(1 earlier)', 'J2 2', 'J2 3']);
  expect(texts('16:00')).toEqual(['(2 earlier)', 'J2 3']);
});
