import { expect, test } from 'vitest';
import { at, flight, ms, TOMORROW, YESTERDAY } from '../../testing/flights';
import { beAtAirportBy, byNextRelevant, isOver, remainingKm, shownStatus, shownTime, troubleOf } from './progress';
import { timelineOf } from './timeline';

test('15 minutes late is amber, and 14 is not', () => {
  const fourteen = flight('J2 1', { revised: at('14:14') });
  expect([troubleOf(fourteen), shownTime(fourteen), shownStatus(fourteen)]).toEqual([null, at('14:14'), 'scheduled']);
  expect(troubleOf(flight('J2 1', { revised: at('14:15') }))).toBe('delayed');
  expect(troubleOf(flight('J2 1', { actual: at('14:15'), status: 'departed' }))).toBe('delayed');
  expect(troubleOf(flight('J2 1', { status: 'delayed' }))).toBe('delayed');
});

test('lateness is measured across midnight', () => {
  expect(troubleOf(flight('J2 1', { scheduled: at('23:50'), revised: at('00:20', TOMORROW) }))).toBe('delayed');
  expect(troubleOf(flight('J2 1', { scheduled: at('00:15'), actual: at('23:58', YESTERDAY) }))).toBeNull();
});

test('a cancelled flight is red, and its leftover estimate is not shown', () => {
  const cancelled = flight('J2 1', { status: 'cancelled', revised: at('16:00') });
  expect([troubleOf(cancelled), shownTime(cancelled), beAtAirportBy(cancelled, 120)]).toEqual([
    'cancelled',
    at('14:00'),
    null,
  ]);
});

test('be at the airport by follows the revised time, for departures still to leave', () => {
  expect(beAtAirportBy(flight('J2 1'), 120)).toBe(ms('12:00'));
  expect(beAtAirportBy(flight('J2 1', { revised: at('14:40') }), 75)).toBe(ms('13:25'));
  expect(beAtAirportBy(flight('J2 1', { status: 'departed' }), 120)).toBeNull();
  expect(beAtAirportBy(flight('J2 1', { direction: 'arr' }), 120)).toBeNull();
});

test('a late flight is not over, even with no estimate', () => {
  const over = (fields) => isOver(flight('J2 1', { scheduled: at('09:00'), ...fields }), ms('14:32'));
  expect([over({ revised: at('16:00') }), over({ status: 'delayed' }), over({ status: 'departed' })]).toEqual([
    false,
    false,
    true,
  ]);
});

test('followed flights are ordered across midnight, with finished ones last', () => {
  const flights = [
    flight('J2 3', { scheduled: at('09:00'), status: 'departed' }),
    flight('J2 2', { scheduled: at('00:10', TOMORROW) }),
    flight('J2 1', { scheduled: at('23:50') }),
  ];
  expect(flights.sort(byNextRelevant(ms('12:00'))).map(({ number }) => number)).toEqual(['J2 1', 'J2 2', 'J2 3']);
});

const overTbilisi = {
  direction: 'arr',
  status: 'en_route',
  position: { lat: 41.67, lon: 44.95, updatedAt: at('13:00') },
};

test('the remaining distance needs a recent position', () => {
  expect(remainingKm(flight('J2 1', overTbilisi), ms('13:05'))).toBe(448);
  expect(remainingKm(flight('J2 1', overTbilisi), ms('13:11'))).toBeNull();
  expect(remainingKm(flight('J2 1', { ...overTbilisi, position: null }), ms('13:05'))).toBeNull();
});

test('a diverted arrival with an actual time has not landed here', () => {
  const diverted = flight('J2 1', { ...overTbilisi, status: 'diverted', actual: at('13:02') });
  expect([shownStatus(diverted), remainingKm(diverted, ms('13:05'))]).toEqual(['diverted', null]);
  expect(timelineOf(diverted).map(({ status }) => status)).toEqual(['scheduled', 'diverted']);
});

test('the timeline shows only times that the source gave', () => {
  expect(timelineOf(flight('J2 1', { status: 'boarding', boardingStart: at('13:20') }))).toEqual([
    { status: 'checkin_open', reached: true, time: null },
    { status: 'boarding', reached: true, time: at('13:20') },
    { status: 'gate_closed', reached: false, time: null },
    { status: 'departed', reached: false, time: at('14:00') },
  ]);
});
