import { expect, test } from 'vitest';
import { flight } from '../../testing/flights';
import { searchFlights } from './search';

const board = [
  flight('J2 8225', { cityCode: 'TBS' }),
  flight('TK 332'),
  flight('TK 333', { codeShares: ['J2 6333'] }),
  flight('TK 335'),
  flight('J2 008', { cityCode: 'LHR' }),
  flight('W6 2497', { cityCode: 'BUD' }),
  flight('J2 245', { cityCode: 'GNJ' }),
  flight('FZ 710', { cityCode: 'DXB' }),
  flight('6E 1804', { cityCode: 'BOM' }),
  flight('SU 1855', { cityCode: 'SVO' }),
  flight('AC 1', { cityCode: 'YUL', cityName: 'Montréal', airlineName: 'Air Canada' }),
];
const found = (query) => searchFlights(board, query).map(({ number }) => number);

test('numbers are never matched fuzzily', () => {
  expect(found('tk333')).toEqual(['TK 333']);
  expect(found('tk 334')).toEqual([]);
  expect(found('tk33')).toEqual(['TK 332', 'TK 333', 'TK 335']);
});

test.each(['j28', 'j2 8', 'J2-008', '8', 'AHY8', '008'])('%s finds J2 008 first', (query) =>
  expect(found(query)[0]).toBe('J2 008'),
);

test.each(['istanbul', 'İSTANBUL', 'ıstanbul', 'стамбул', 'istambul', 'IST', 'turkish', 'тк'])(
  '%s finds the Istanbul flights',
  (query) => expect(found(query)).toEqual(['TK 332', 'TK 333', 'TK 335']),
);

test.each([
  ['w62497', 'W6 2497'],
  ['gence', 'J2 245'],
  ['ganja', 'J2 245'],
  ['gəncə', 'J2 245'],
  ['dubai', 'FZ 710'],
  ['dubay', 'FZ 710'],
  ['j2 6333', 'TK 333'],
  ['аэрофлот', 'SU 1855'],
  ['azal london', 'J2 008'],
  ['j2 london', 'J2 008'],
  ['montreal', 'AC 1'],
  ['moskow', 'SU 1855'],
])('%s finds only %s', (query, number) => expect(found(query)).toEqual([number]));

test('nothing typed matches all, and nonsense matches none', () => {
  expect(searchFlights(board, '  ')).toBe(board);
  expect([found('qqqq'), found('t2'), found('терминал 2'), found('paris')]).toEqual([[], [], [], []]);
});
