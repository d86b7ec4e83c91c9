import { expect, test } from 'vitest';
import { at } from '../../testing/flights';
import { digestOf } from './digest';

const alert = (clock, kind, headline, facts, isTold = true) => ({
  at: at(clock),
  kind,
  headline,
  body: `${headline} ${facts}`,
  isTold,
});
const checkIn = alert('10:00', 'checkin', 'Check-in is open.', 'T1 · A5');
const gate = alert('10:01', 'gate', 'Gate A5 → B2.', 'T1 · B2');
const move = alert('10:02', 'terminal', 'Moved to T2.', 'T2 · 4');

test('all the news, then only the latest facts, in whatever order the pushes came', () =>
  expect([digestOf([checkIn, gate]), digestOf([gate, checkIn])]).toEqual(
    Array(2).fill({ news: 'Check-in is open.\nGate A5 → B2.', facts: 'T1 · B2' }),
  ));

test('nothing names a terminal, or a gate in one, that the flight has left', () => {
  expect(digestOf([checkIn, gate, move])).toEqual({ news: 'Check-in is open.\nMoved to T2.', facts: 'T2 · 4' });
  expect(digestOf([move, alert('10:03', 'terminal', 'Moved to T3.', 'T3')])).toEqual({
    news: 'Moved to T3.',
    facts: 'T3',
  });
});

test('a flight that operates again is no longer called cancelled', () =>
  expect(
    digestOf([alert('10:00', 'cancelled', 'Cancelled.', '14:00'), alert('10:01', 'reinstated', 'It operates.', 'T1')]),
  ).toEqual({ news: 'It operates.', facts: 'T1' }));

test('a flight that has not landed after all is no longer called landed', () =>
  expect(digestOf([alert('10:00', 'landed', 'Landed.', 'T1'), alert('10:01', 'time', 'Not yet.', 'T1')]).news).toBe(
    'Not yet.',
  ));

test('small corrections replace each other, and never the news that they correct', () => {
  const quiet = (clock, headline) => ({ ...alert(clock, 'time', headline, 'T1'), quiet: true });
  const alerts = [
    alert('10:00', 'time', 'Now 17:00.', 'T1'),
    quiet('10:01', 'Now 17:05.'),
    quiet('10:02', 'Now 17:10.'),
  ];
  expect(digestOf(alerts).news).toBe('Now 17:00.\nNow 17:10.');
});

test('an alert that is switched off corrects the facts and tells nothing', () => {
  expect(digestOf([checkIn, { ...gate, isTold: false }])).toEqual({ news: 'Check-in is open.', facts: 'T1 · B2' });
  expect(digestOf([{ ...gate, isTold: false }])).toBeNull();
});

test('a push with no headline gives its first sentence', () =>
  expect(digestOf([checkIn, move].map((it) => ({ ...it, headline: undefined })))).toEqual({
    news: 'Check-in is open.\nMoved to T2.',
    facts: 'T2 · 4',
  }));
