import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, ms, TODAY, TOMORROW, YESTERDAY } from '../testing/flights';
import {
  bakuClock,
  bakuDate,
  bakuMidnight,
  DAY,
  HOUR,
  parseTime,
  readDay,
  shiftedClock,
  timeNear,
  toIso,
} from './time';

const instants = fc
  .integer({ min: Date.UTC(2020, 0) / 60_000, max: Date.UTC(2040, 0) / 60_000 })
  .map((minutes) => minutes * 60_000);

test('a time is shown in Baku, whatever zone it was written in', () => {
  expect(bakuClock('2025-05-31T21:30:00Z')).toBe('01:30');
  expect(bakuDate('2025-05-31T16:30:00-05:00')).toBe('2025-06-01');
});

test.each([
  '2025-06-01T14:00',
  '2025-06-01 14:00:00',
  ' 2025-06-01t10:00z ',
  '2025-06-01T14:00:00.250+0400',
  '2025-06-01T05:00-05',
])('%s is 14:00 in Baku', (text) => expect(toIso(parseTime(text))).toBe('2025-06-01T10:00:00Z'));

test.each(['', '14:00', '01/06/2025 14:00', '2025-02-30T10:00', '2025-06-01T25:00', '2025-06-01', '1748772000'])(
  '"%s" is no time',
  (text) => expect(parseTime(text)).toBeNull(),
);

test('a time on another day carries the difference', () => {
  expect(shiftedClock(at('00:20', TOMORROW), at('23:50'))).toBe('00:20 +1');
  expect(shiftedClock(at('23:58', YESTERDAY), at('00:15'))).toBe('23:58 −1');
  expect(shiftedClock(at('23:58'), at('00:15'))).toBe('23:58');
});

test('only the three days can be named', () => {
  expect([YESTERDAY, 'today', TOMORROW, '2025-06-03', 'monday'].map((day) => readDay(day, TODAY))).toEqual([
    'yesterday',
    'today',
    'tomorrow',
    null,
    null,
  ]);
});

test('a bare clock time crosses midnight in either direction', () => {
  expect(timeNear('00:20', at('23:50'))).toBe(ms('00:20', TOMORROW));
  expect(timeNear('23:58', at('00:15'))).toBe(ms('23:58', YESTERDAY));
  expect(timeNear('23:00', at('08:00'))).toBe(ms('23:00'));
});

test('every instant lies in its Baku day, and reads back from its date and clock', () => {
  fc.assert(
    fc.property(instants, (time) => {
      expect(time - bakuMidnight(bakuDate(time))).toSatisfy((since) => since >= 0 && since < DAY);
      expect(parseTime(`${bakuDate(time)}T${bakuClock(time)}`)).toBe(time);
    }),
  );
});

test('a clock time is found again from any schedule up to 6 hours after or 17 before it', () => {
  fc.assert(
    fc.property(
      instants,
      fc.integer({ min: -6, max: 17 }),
      (time, late) => void expect(timeNear(bakuClock(time), time - late * HOUR)).toBe(time),
    ),
  );
});
