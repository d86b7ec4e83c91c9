import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeFlightId, parseFlightId } from './id';
import { numberKey, parseFlightNumber } from './number';

test.each(['J2 008', 'J2-8', 'j28', ' J2  0008 ', 'AHY8', 'J2–08'])('%s is J2 8', (text) =>
  expect(parseFlightNumber(text).key).toBe('J2 8'),
);

test('airline codes with digits, suffixes and Cyrillic look-alikes', () => {
  expect(['w62497', '6E1804', 'CX 604a', 'тк 333'].map((text) => parseFlightNumber(text).text)).toEqual([
    'W6 2497',
    '6E 1804',
    'CX 604A',
    'TK 333',
  ]);
});

test.each(['', 'J2', '12345', 'Istanbul', 'J2 1234567', '<b>1</b>'])('"%s" is no number', (text) =>
  expect(parseFlightNumber(text)).toBeNull(),
);

test('an id is dated in Baku', () => {
  expect(makeFlightId({ number: 'J2 123', direction: 'dep', scheduled: '2025-05-31T21:30:00Z' })).toBe(
    'J2 123-2025-06-01-dep',
  );
});

test('whatever is read as a number reads back the same, and makes a valid id', () => {
  const nearMisses = fc.stringMatching(/^[a-zA-Z0-9ТК]{1,3}[ -]{0,2}[0-9]{0,6}[a-z]?$/);
  fc.assert(
    fc.property(fc.oneof(nearMisses, fc.string({ unit: 'binary' })), (text) => {
      const number = parseFlightNumber(text);
      if (!number) return;
      expect(parseFlightNumber(number.text)).toEqual(number);
      expect(numberKey(number.text)).toBe(number.key);
      expect(
        parseFlightId(makeFlightId({ number: number.text, direction: 'arr', scheduled: '2025-06-01T06:00:00Z' }, 2))
          .number,
      ).toBe(number.text);
    }),
    { numRuns: 3000 },
  );
});
