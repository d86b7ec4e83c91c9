import { expect, test } from 'vitest';
import { at, flight, ms, TOMORROW } from '../../testing/flights';
import { translatorFor } from '../i18n/translator';
import { bakuClock, MINUTE } from '../time';
import { glanceAt, newsOf } from './card';
import { glanceOf } from './glance';

const en = translatorFor('en');
const glance = (flights, now = '10:00', followCount) =>
  glanceOf(
    flights.map((it) => ({ flight: it, fetchedAt: at(now) })),
    en,
    ms(now),
    followCount,
  );
const shownAt = ({ timeline }, time) => timeline.findLast((entry) => entry.at <= time).card;
const one = (fields, now = '10:00', fetchedAt = now, overrides) =>
  glanceAt(flight('J2 1', { terminal: 'T1', gate: 'A5', ...fields }, overrides), at(fetchedAt), en, ms(now));

test('the widget shows the next flight, goes stale, moves on, and empties when the last follow ends', () => {
  const { timeline } = glance([
    flight('J2 2', { scheduled: at('00:10', TOMORROW) }),
    flight('J2 1', { terminal: 'T2 South', gate: 4, revised: at('14:10') }),
  ]);
  expect(timeline[0].card).toMatchObject({
    url: 'bakuflights://flight/J2%201-2025-06-01-dep',
    flight: { place: 'T2 South · Gate 4', brief: 'Gate 4', asOf: 'as of 10:00' },
  });
  expect(
    timeline.map(({ at: time, card }) => [bakuClock(time), card.flight?.when ?? card.title, card.flight?.isStale]),
  ).toEqual([
    ['10:00', '14:10 (Baku time)', false],
    ['10:30', '14:10 (Baku time)', true],
    ['17:10', 'Mon 2 Jun, 00:10 (Baku time)', true],
    ['00:00', '00:10 (Baku time)', true],
    ['00:00', 'Mon 2 Jun, 00:10 (Baku time)', true],
    ['00:10', 'No followed flight', undefined],
  ]);
});

test.each(['10:00', '16:00', '19:10'])('at %s a cancelled flight gives way to its replacement', (now) => {
  const flights = [
    flight('J2 1', { scheduled: at('19:00'), gate: 'A5', status: 'cancelled' }),
    flight('J2 2', { scheduled: at('19:30') }),
  ];
  expect(glance(flights, now).timeline[0].card.flight.number).toBe('J2 2');
});

test.each(['cancelled', 'diverted'])('a %s card shows no terminal or gate', (status) =>
  expect(JSON.stringify(one({ status }).card)).not.toMatch(/Gate|T1/),
);

test('the Dynamic Island names a gate only while it is one to go to', () =>
  expect(
    [
      one({ status: 'boarding' }),
      one({ status: 'departed' }),
      one({ direction: 'arr', status: 'en_route' }),
      one({}, '10:00', '10:00', { unconfirmedSince: at('09:50') }),
    ].map(({ card }) => card.flight.brief === 'Gate A5'),
  ).toEqual([true, false, false, false]));

test('a flight that is delayed with no new time stays up with the app closed, marked stale', () => {
  const closedAt1400 = glance([flight('J2 1', { scheduled: at('14:10'), status: 'delayed' })], '14:00');
  for (const time of ['14:40', '23:59'])
    expect(shownAt(closedAt1400, ms(time)).flight).toMatchObject({ status: 'Delayed', isStale: true });
});

test('with no news, a flight that is past its time gives way to one that is under way, and does not come back', () => {
  const closedAt1300 = glance([flight('J2 1'), flight('J2 2', { scheduled: at('15:00') })], '13:00');
  expect(['13:59', '14:00', '15:30'].map((time) => shownAt(closedAt1300, ms(time)).flight.number)).toEqual([
    'J2 1',
    'J2 2',
    'J2 2',
  ]);
});

test('“No followed flight” is only for no follows', () => {
  const states = [{}, { status: 'delayed' }, { status: 'cancelled' }, { status: 'departed', actual: at('14:05') }];
  for (const fields of states) {
    const closed = glance([flight('J2 1', fields)], '14:06');
    for (let time = ms('14:06'); time < ms('14:00', TOMORROW); time += 10 * MINUTE)
      expect(shownAt(closed, time).flight.number).toBe('J2 1');
  }
  expect([0, 1].map((followCount) => glance([], '10:00', followCount).timeline[0].card.title)).toEqual([
    'No followed flight',
    'No recent news. Open the app.',
  ]);
});

test('an activity can start 4 h before a departure and 1 h before an arrival, unless it is cancelled', () => {
  const flights = [flight('J2 1'), flight('J2 2', { direction: 'arr' }), flight('J2 3', { status: 'cancelled' })];
  const startable = (now) => glance(flights, now).activities.filter((it) => it.canStart).length;
  expect(['09:59', '10:00', '12:59', '13:00'].map(startable)).toEqual([0, 1, 1, 2]);
});

test('an activity ends at departure, a while after landing, and not while its flight is delayed', () =>
  expect(
    [
      one({ status: 'departed', actual: at('14:04') }, '14:05'),
      one({ direction: 'arr', actual: at('14:04') }, '14:05'),
      one({ direction: 'arr', actual: at('14:04') }, '14:49'),
      one({ status: 'delayed' }, '20:00'),
    ].map(({ isOver }) => isOver),
  ).toEqual([true, false, true, false]));

test('a re-read or a stalled source is no news, and a new gate is', () => {
  const news = [one({}), one({}, '10:20'), one({}, '11:00', '10:00'), one({ gate: 'B2' })].map(({ card }) =>
    newsOf(card),
  );
  expect(news.map((it) => it === news[0])).toEqual([true, true, true, false]);
  expect(one({}, '10:20', '10:15').staleAt).toBe(ms('10:45'));
});
