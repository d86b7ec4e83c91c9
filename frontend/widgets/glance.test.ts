import { translatorFor } from '@gyd/domain/i18n/translator';
import { bakuClock } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, flight, ms, TOMORROW } from '../../testing/flights';
import { dark } from '../theme/palettes';
import { glanceOf } from './glance';

const glance = (flights, now = '10:00', fetchedAt = now) =>
  glanceOf(
    flights.map((it) => ({ flight: it, fetchedAt: at(fetchedAt) })),
    translatorFor('en'),
    ms(now),
  );

test('the widget shows the next flight, goes stale, moves on and empties by itself', () => {
  const { timeline } = glance([
    flight('J2 2', { scheduled: at('00:10', TOMORROW) }),
    flight('J2 1', { terminal: 'T2 South', gate: 4, revised: at('14:40') }),
  ]);
  expect(timeline[0].card).toMatchObject({
    url: 'bakuflights://flight/J2%201-2025-06-01-dep',
    flight: {
      when: '14:40 (Baku time)',
      place: 'T2 South · Gate 4',
      status: 'Delayed',
      color: dark.amber,
      asOf: 'as of 10:00',
    },
  });
  expect(
    timeline
      .slice(0, 5)
      .map(({ at: time, card }) => [bakuClock(time), card.flight?.when ?? card.title, card.flight?.isStale]),
  ).toEqual([
    ['10:00', '14:40 (Baku time)', false],
    ['10:30', '14:40 (Baku time)', true],
    ['15:10', 'Mon 2 Jun, 00:10 (Baku time)', true],
    ['00:00', '00:10 (Baku time)', true],
    ['00:40', 'No followed flight', undefined],
  ]);
});

test('a flight that is still listed as delayed stays up past its time', () =>
  expect(glance([flight('J2 1', { status: 'delayed' })], '17:00').timeline[0].card.flight.status).toBe('Delayed'));

test('an activity’s window opens 4 h before a departure and 1 h before an arrival', () => {
  const flights = [flight('J2 1'), flight('J2 2', { direction: 'arr' })];
  expect(['09:59', '10:00', '12:59', '13:00'].map((now) => glance(flights, now).activities.length)).toEqual([
    0, 1, 1, 2,
  ]);
});
