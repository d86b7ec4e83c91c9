import { expect, test } from 'vitest';
import { at, flight, ms } from '../../testing/flights';
import { MINUTE } from '../time';
import { beAtAirportBy, lateBy, remainingKm } from './advice';

test('be at the airport by follows the revised time, for departures still to leave', () => {
  expect(beAtAirportBy(flight('J2 1'), 120)).toBe(ms('12:00'));
  expect(beAtAirportBy(flight('J2 1', { revised: at('14:40') }), 75)).toBe(ms('13:25'));
  expect(beAtAirportBy(flight('J2 1', { status: 'gate_closed' }), 120)).toBeNull();
  expect(beAtAirportBy(flight('J2 1', { status: 'departed' }), 120)).toBeNull();
  expect(beAtAirportBy(flight('J2 1', { status: 'cancelled', revised: at('16:00') }), 120)).toBeNull();
  expect(beAtAirportBy(flight('J2 1', { direction: 'arr' }), 120)).toBeNull();
});

test('no time is advised for a flight that the source has dropped', () =>
  expect(beAtAirportBy(flight('J2 1', {}, { unconfirmedSince: at('10:00') }), 120)).toBeNull());

test.each([
  [{ revised: at('17:00') }, {}, 180 * MINUTE],
  [{ scheduled: at('16:00'), revised: at('16:20') }, { firstScheduled: at('14:00') }, 140 * MINUTE],
  [{ revised: at('14:14') }, {}, null],
  [{ status: 'delayed' }, {}, null],
  [{ status: 'diverted', revised: at('17:00') }, {}, null],
])('%j %j is late by %s ms', (fields, known, late) => expect(lateBy(flight('J2 1', fields, known))).toBe(late));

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

test('a diverted arrival with an actual time has no distance', () =>
  expect(
    remainingKm(flight('J2 1', { ...overTbilisi, status: 'diverted', actual: at('13:02') }), ms('13:05')),
  ).toBeNull());
