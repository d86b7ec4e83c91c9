import { expect, test } from 'vitest';
import { at, flight, ms } from '../../testing/flights';
import { arrangeFollowed } from './followed';

const cancelled = flight('J2 1', { scheduled: at('12:00'), status: 'cancelled' });
const evening = flight('J2 2', { scheduled: at('20:00') });
const gone = flight('J2 3', { scheduled: at('08:00'), status: 'departed' });
const landed = flight('J2 4', { direction: 'arr', scheduled: at('09:30'), actual: at('09:30') });

test('a cancelled flight stays in view, but never leads one that operates', () =>
  expect(arrangeFollowed([gone, cancelled, evening], ms('10:00'))).toEqual({
    next: evening,
    calledOff: [cancelled],
    later: [],
    earlier: [gone],
  }));

test('it leads while nothing else is ahead', () =>
  expect(['10:00', '13:00'].map((now) => arrangeFollowed([gone, cancelled], ms(now)).next)).toEqual([cancelled, gone]));

test('a flight that has landed leads for 45 minutes', () => {
  expect(arrangeFollowed([evening, landed], ms('10:14'))).toMatchObject({ next: landed, later: [evening] });
  expect(arrangeFollowed([evening, landed], ms('10:15'))).toMatchObject({ next: evening, earlier: [landed] });
});

test('a delayed flight cancelled after its scheduled time stays until its last estimate', () => {
  const late = { ...cancelled, revised: at('15:00'), finishedAt: at('13:00') };
  expect(['14:59', '15:00'].map((now) => arrangeFollowed([late, evening], ms(now)).calledOff)).toEqual([[late], []]);
});
