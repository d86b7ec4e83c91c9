import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, flight, ms, TOMORROW, YESTERDAY } from '../../testing/flights';
import { remainingKm, trustedPosition } from './advice';
import { DIRECTIONS, STATUSES } from './flight';
import { outcomeOf, phaseOf, shownTime, troubleOf } from './phase';
import { isStillToCome } from './relevance';
import { timelineOf } from './timeline';

test('15 minutes late is amber, and 14 is not', () => {
  const fourteen = flight('J2 1', { revised: at('14:14') });
  expect([troubleOf(fourteen), shownTime(fourteen), phaseOf(fourteen)]).toEqual([null, at('14:14'), 'scheduled']);
  expect(troubleOf(flight('J2 1', { revised: at('14:15') }))).toBe('delayed');
  expect(troubleOf(flight('J2 1', { actual: at('14:15'), status: 'departed' }))).toBe('delayed');
  expect(troubleOf(flight('J2 1', { status: 'delayed' }))).toBe('delayed');
});

test('lateness is measured across midnight', () => {
  expect(troubleOf(flight('J2 1', { scheduled: at('23:50'), revised: at('00:20', TOMORROW) }))).toBe('delayed');
  expect(troubleOf(flight('J2 1', { scheduled: at('00:15'), actual: at('23:58', YESTERDAY) }))).toBeNull();
});

test('a schedule moved later is a delay, and one moved earlier is not', () => {
  expect(phaseOf(flight('J2 1', {}, { firstScheduled: at('13:45') }))).toBe('delayed');
  expect(phaseOf(flight('J2 1', {}, { firstScheduled: at('19:00') }))).toBe('scheduled');
  expect(phaseOf(flight('J2 1', { revised: at('14:30') }, { firstScheduled: at('19:00') }))).toBe('delayed');
});

test('a cancelled flight is red, and its leftover estimate is not shown', () => {
  const cancelled = flight('J2 1', { status: 'cancelled', revised: at('16:00') });
  expect([troubleOf(cancelled), shownTime(cancelled)]).toEqual(['cancelled', at('14:00')]);
});

test.each([
  ['arr', 'delayed', 'landed'],
  ['arr', 'en_route', 'landed'],
  ['arr', 'departed', 'en_route'],
  ['arr', 'diverted', 'diverted'],
  ['dep', 'delayed', 'departed'],
  ['dep', 'gate_closed', 'departed'],
  ['dep', 'boarding', 'departed'],
])('with an actual time, a %s whose status is %s is %s', (direction, status, phase) =>
  expect(phaseOf(flight('J2 1', { direction, status, actual: at('14:15') }))).toBe(phase),
);

test('the timeline shows only times that the source gave', () => {
  expect(timelineOf(flight('J2 1', { status: 'boarding', boardingStart: at('13:20') }))).toEqual([
    { status: 'checkin_open', reached: true, time: null },
    { status: 'boarding', reached: true, time: at('13:20') },
    { status: 'gate_closed', reached: false, time: null },
    { status: 'departed', reached: false, time: at('14:00') },
  ]);
  expect(timelineOf(flight('J2 1', { status: 'diverted' })).map(({ status }) => status)).toEqual([
    'scheduled',
    'diverted',
  ]);
});

test('whatever the source says, the pill, timeline, map and folding agree on whether an arrival is down', () => {
  const time = fc.option(fc.constantFrom(at('13:50'), at('14:15')));
  const rows = fc.record({
    direction: fc.constantFrom(...DIRECTIONS),
    status: fc.constantFrom(...STATUSES),
    revised: time,
    actual: time,
    position: fc.constant({ lat: 41, lon: 45, updatedAt: at('13:00') }),
  });
  fc.assert(
    fc.property(rows, (fields) => {
      const [it, now] = [flight('J2 1', fields), ms('13:00')];
      expect(isStillToCome(it, now)).toBe(outcomeOf(it) === 'pending');
      if (it.direction === 'dep') return;
      const isDown = ['landed', 'arrived'].includes(phaseOf(it));
      expect(timelineOf(it).some(({ status, reached }) => status === 'landed' && reached)).toBe(isDown);
      if (isDown) expect([trustedPosition(it, now), remainingKm(it, now)]).toEqual([null, null]);
    }),
  );
});

test('the timeline gives no time to a flight that is no longer listed', () =>
  expect(timelineOf(flight('J2 1', {}, { unconfirmedSince: at('10:00') })).at(-1).time).toBeNull());
