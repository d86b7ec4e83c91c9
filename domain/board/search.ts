import Fuse from 'fuse.js';
import type { Flight } from '../flights/flight';
import { compactNumber, numberKey, parseFlightNumber } from '../flights/number';
import { airlineByCode } from '../reference/airlines';
import { placeByCode } from '../reference/places';
import { foldText } from '../text';

export const QUERY_LENGTH_LIMIT = 60;
const SHORTEST_TYPO = 4;

interface Terms {
  numbers: { airline: string; digits: string; bareDigits: string }[];
  names: string[];
  /** Every name, each word with a space before it. */
  words: string;
}

const termsCache = new WeakMap<Flight, Terms>();

function termsOf(flight: Flight): Terms {
  const known = termsCache.get(flight);
  if (known) return known;
  const spellings = new Set([
    ...Object.values(flight.cityNames),
    ...(placeByCode(flight.cityCode)?.otherSpellings ?? []),
    flight.airlineName,
    ...(airlineByCode(flight.airlineCode)?.otherSpellings ?? []),
  ]);
  const names = [...spellings].map(foldText);
  const numbers = [flight.number, ...flight.codeShares].map((number) => {
    const [airline = '', digits = ''] = number.split(' ');
    return { airline, digits, bareDigits: numberKey(number).slice(airline.length + 1) };
  });
  const terms = { numbers, names, words: ` ${names.join(' ')} ${flight.cityCode} ${flight.airlineCode}`.toLowerCase() };
  termsCache.set(flight, terms);
  return terms;
}

/** Does ahead of time the work that the first keystroke would otherwise pay for. */
export const prepareSearch = (flights: Flight[]): void => flights.forEach(termsOf);

function matchNumbers(flights: Flight[], query: string): Flight[] {
  const compact = compactNumber(query);
  const [airline, digits = ''] = /^\d+$/.test(compact)
    ? [null, compact]
    : (parseFlightNumber(compact)?.text.split(' ') ?? [compact]);
  const bareDigits = digits.replace(/^0+(?=\d)/, '');
  const having = (test: (number: Terms['numbers'][number]) => boolean) =>
    flights.filter((flight) =>
      termsOf(flight).numbers.some((number) => (airline === null || number.airline === airline) && test(number)),
    );
  const exact = new Set(having((number) => number.bareDigits === bareDigits));
  const begun = having((number) => number.digits.startsWith(digits) || number.bareDigits.startsWith(digits));
  return [...new Set([...exact, ...begun])];
}

function matchNames(flights: Flight[], folded: string, wordStart: string): Flight[] {
  const words = folded.split(' ').map((word) => wordStart + word);
  return flights.filter((flight) => words.every((word) => termsOf(flight).words.includes(word)));
}

function matchTypos(flights: Flight[], folded: string): Flight[] {
  if (folded.length < SHORTEST_TYPO || /\d/.test(folded)) return [];
  const names = [...new Set(flights.flatMap((flight) => termsOf(flight).names))];
  const results = new Fuse(names, {
    threshold: 0.26,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    includeScore: true,
  }).search(folded);
  const closest = new Set(results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item));
  return flights.filter((flight) => termsOf(flight).names.some((name) => closest.has(name)));
}

/**
 * The flights that match, exact numbers first and otherwise in the order given. Looser ways of matching are tried
 * only while nothing matches, and never on numbers.
 */
export function searchFlights(flights: Flight[], query: string): Flight[] {
  const folded = foldText(query);
  if (folded === '') return flights;
  const plain = [...new Set([...matchNumbers(flights, query), ...matchNames(flights, folded, ' ')])];
  if (plain.length > 0 || /\d/.test(folded)) return plain;
  const inside = matchNames(flights, folded, '');
  return inside.length > 0 ? inside : matchTypos(flights, folded);
}
