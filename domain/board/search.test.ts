import fc from 'fast-check';
import { expect, test } from 'vitest';
import { flight } from '../../testing/flights';
import { AIRLINES } from '../reference/airlines';
import { PLACES } from '../reference/places';
import { isKnownBuilding } from './chips';
import { readQuery } from './query';
import { searchFlights } from './search';
import { vocabularyOf } from './vocabulary';

const board = [
  flight('J2 8225', { cityCode: 'TBS' }),
  flight('TK 332'),
  flight('TK 333', { codeShares: ['J2 6333'], terminal: 'T1' }),
  flight('TK 335'),
  flight('J2 008', { cityCode: 'LHR' }),
  flight('W6 2497', { cityCode: 'BUD' }),
  flight('J2 245', { cityCode: 'GNJ' }),
  flight('FZ 710', { cityCode: 'DXB' }),
  flight('6E 1804', { cityCode: 'BOM' }),
  flight('SU 1855', { cityCode: 'SVO' }),
  flight('AC 1', { cityCode: 'YUL', cityName: 'Montréal', airlineName: 'Air Canada' }),
  flight('J2 011', { cityCode: 'MRV' }),
  flight('QR 354', { cityCode: 'DOH' }),
  flight('RO 7', { cityCode: 'OTP' }),
  flight('XY 9', { cityCode: 'RUH' }),
  flight('T5 702', { cityCode: 'ASB', terminal: 'T5', airlineName: 'Lachyn' }),
];
const read = (text, flights = board) => readQuery(text, vocabularyOf(flights), (it) => isKnownBuilding(it, flights));
function found(text, flights = board) {
  const matches = searchFlights(flights, read(text, flights));
  return [...new Set([...matches.exact, ...matches.flights])].map(({ number }) => number);
}

test('numbers are never matched fuzzily', () => {
  expect(found('tk333')).toEqual(['TK 333']);
  expect(found('tk 334')).toEqual([]);
  expect(found('tk33')).toEqual(['TK 332', 'TK 333', 'TK 335']);
});

test.each(['j28', 'j2 8', 'J2-008', '8', 'AHY8', '008'])('%s finds J2 008 first', (query) =>
  expect(found(query)[0]).toBe('J2 008'),
);

test.each([
  'istanbul',
  'İSTANBUL',
  'ıstanbul',
  'стамбул',
  'istambul',
  'IST',
  'turkish',
  'тк',
  'THY',
  'Bakı-İstanbul',
  'из Стамбула',
  'İstanbuldan',
  'to istanbul',
  'Türk Hava Yolları',
])('%s finds the Istanbul flights', (query) => expect(found(query)).toEqual(['TK 332', 'TK 333', 'TK 335']));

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
  ['Turkish 333', 'TK 333'],
  ['turkish333', 'TK 333'],
  ['333 tk', 'TK 333'],
  ['t k 33 3', 'TK 333'],
  ['TK333,', 'TK 333'],
  ['#tk333', 'TK 333'],
  ['рейс TK333', 'TK 333'],
  ['TK333 Istanbul', 'TK 333'],
  ['TK333 / J2 6333', 'TK 333'],
  ['azal 6333', 'TK 333'],
  ['istanbul terminal 1', 'TK 333'],
  ['t1 istanbul', 'TK 333'],
  ['t5 702', 'T5 702'],
  ['6e', '6E 1804'],
  ['AZAL 011', 'J2 011'],
  ['J2 O11', 'J2 011'],
  ['azal o11', 'J2 011'],
  ['из Минеральных Вод', 'J2 011'],
  ['Qatar airlines', 'QR 354'],
  ['qatar airl', 'QR 354'],
  ['в Москву', 'SU 1855'],
  ['в Гянджу', 'J2 245'],
  ['wizzair', 'W6 2497'],
  ['lodnon', 'J2 008'],
  ['Moskvaya', 'SU 1855'],
])('%s finds only %s', (query, number) => expect(found(query)).toEqual([number]));

test('nothing typed matches all, and nonsense matches none', () => {
  expect([read('  '), read('#'), read('рейс')]).toEqual([null, null, null]);
  expect([found('qqqq'), found('t2'), found('терминал 2'), found('paris'), found('oslo')].flat()).toEqual([]);
});

test.each(['j2 333', 'az 011', 'TK333 Dubai', 'turkish 6333'])('every term of "%s" must fit one ticket', (query) =>
  expect(found(query)).toEqual([]),
);

test('a city that we know is no typo', () => {
  const noBudapest = board.filter(({ cityCode }) => cityCode !== 'BUD');
  for (const query of ['budapest', 'budapesht', 'riga']) expect(found(query, noBudapest), query).toEqual([]);
});

test('a typo is a guess, and a case ending is not', () => {
  expect(read('istambul').guesses).toMatchObject([{ en: 'Istanbul', ru: 'Стамбул' }]);
  for (const query of ['istanbul', 'ist', 'в Москву', 'riga']) expect(read(query).guesses, query).toEqual([]);
});

test('a flight is found by its own terms, in any order and with any punctuation', () => {
  const typed = fc.constantFrom(...board).chain((wanted) =>
    fc.tuple(
      fc.constant(wanted),
      fc.shuffledSubarray([wanted.number, wanted.airlineName, wanted.cityNames.ru, wanted.cityNames.az], {
        minLength: 1,
      }),
      fc.constantFrom(' ', ', ', ' - ', '/'),
    ),
  );
  fc.assert(
    fc.property(typed, ([wanted, terms, gap]) => void expect(found(terms.join(gap))).toContain(wanted.number)),
    { numRuns: 300 },
  );
});

test('every name that we know finds its flight at each letter typed, and is never a guess', () => {
  const wanted = [
    ...PLACES.slice(1).map(({ code, names, otherSpellings }) => [
      flight('ZZ 1', { cityCode: code }),
      [...Object.values(names), ...otherSpellings],
    ]),
    ...AIRLINES.map(({ code, name, otherSpellings }) => [flight(`${code} 1`), [name, ...otherSpellings]]),
  ];
  const vocabulary = vocabularyOf([]);
  const missed = wanted.flatMap(([sought, names]) =>
    names
      .flatMap((name) => [...name].map((_, index) => name.slice(0, index + 1)))
      .filter((typed) => {
        const query = readQuery(typed, vocabulary, (it) => isKnownBuilding(it, []));
        return query?.guesses.length || searchFlights([sought], query).flights.length === 0;
      }),
  );
  expect(missed).toEqual([]);
});
