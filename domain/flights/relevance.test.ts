import { expect, test } from 'vitest';
import { at, flight, ms, TOMORROW } from '../../testing/flights';
import { byNextRelevant, followEndsAt, isOver, overAt } from './relevance';

test('a late flight is not over, even with no estimate', () => {
  const over = (fields) => isOver(flight('J2 1', { scheduled: at('09:00'), ...fields }), ms('14:32'));
  expect([over({ revised: at('16:00') }), over({ status: 'delayed' }), over({ status: 'departed' })]).toEqual([
    false,
    false,
    true,
  ]);
});

test.each([
  ['an arrival, 45 minutes after landing', { direction: 'arr', actual: at('13:55') }, '13:56', '14:40'],
  ['an arrival with no actual time', { direction: 'arr', status: 'landed' }, '16:00', '16:45'],
  ['a departure, as it leaves', { actual: at('14:05') }, '14:06', '14:05'],
  ['a delayed flight that is cancelled', { status: 'cancelled', revised: at('17:00') }, '14:30', '17:00'],
  ['an overdue flight that is cancelled', { status: 'cancelled' }, '15:00', '15:45'],
])('%s is over', (_, fields, finished, over) =>
  expect(overAt(flight('J2 1', fields, { finishedAt: at(finished) }))).toBe(ms(over)),
);

test('the follow of a cancelled flight ends a day after the cancellation', () => {
  const cancelled = flight('J2 1', { status: 'cancelled' }, { finishedAt: at('09:10') });
  expect(followEndsAt(cancelled)).toBe(ms('09:10', TOMORROW));
});

test('followed flights are ordered across midnight, with finished ones last', () => {
  const flights = [
    flight('J2 3', { scheduled: at('09:00'), status: 'departed' }),
    flight('J2 2', { scheduled: at('00:10', TOMORROW) }),
    flight('J2 1', { scheduled: at('23:50') }),
  ];
  expect(flights.sort(byNextRelevant(ms('12:00'))).map(({ number }) => number)).toEqual(['J2 1', 'J2 2', 'J2 3']);
});
