import Fuse from 'fuse.js';
import type { Flight } from '../flights/flight';
import type { Names } from '../language';
import { AIRLINES, airlineByCode } from '../reference/airlines';
import { placeByCode, PLACES } from '../reference/places';
import { remembered } from '../remembered';
import { foldText } from '../text';

/** Each folded word of a city's or an airline's name, with the name that it belongs to. */
export type Vocabulary = ReadonlyMap<string, Names>;

const SHORTEST_TYPO = 4;
/** How much of a word may be mistyped. */
const TYPO_SHARE = 0.26;
const SHORTEST_STEM = 3;
/** Case endings, as in "в Москву", "из Стамбула", "Moskvaya" and "İstanbuldan". */
const ENDINGS = ['у', 'ю', 'ы', 'и', 'а', 'я', 'е', 'ых', 'a', 'e', 'ya', 'ye', 'dan', 'den'];

/** A name's folded words, and all of them run together, as in "wizzair". */
export const wordsOfName = remembered((name) => {
  const words = foldText(name).split(' ');
  return words.length > 1 ? [...words, words.join('')] : words;
}, 5000);

const inEveryLanguage = (name: string): Names => ({ en: name, az: name, ru: name });

export const citySpellings = ({ cityNames, cityCode }: Flight): string[] => [
  ...Object.values(cityNames),
  ...(placeByCode(cityCode)?.otherSpellings ?? []),
];

export function airlineSpellings(code: string): string[] {
  const airline = airlineByCode(code);
  return airline ? [airline.name, ...airline.otherSpellings] : [];
}

const entries = (names: Names, spellings: string[]) =>
  spellings.flatMap(wordsOfName).map((word) => [word, names] as const);

/** The words of these flights, and of every city and airline that we know: a known name is never taken for a typo. */
export function vocabularyOf(flights: Flight[]): Vocabulary {
  const cities = new Map(flights.map((flight) => [flight.cityCode + flight.cityNames.en, flight]));
  const airlines = new Set(flights.map((flight) => flight.airlineName));
  return new Map([
    ...[...airlines].flatMap((name) => entries(inEveryLanguage(name), [name])),
    ...AIRLINES.flatMap(({ code, name }) => entries(inEveryLanguage(name), airlineSpellings(code))),
    ...PLACES.flatMap(({ names, otherSpellings }) => entries(names, [...Object.values(names), ...otherSpellings])),
    ...[...cities.values()].flatMap((flight) => entries(flight.cityNames, citySpellings(flight))),
  ]);
}

/** A Russian ending may replace the name's own: "Москву" for "Москва". */
function withoutEnding(typed: string, words: string[]): string | undefined {
  const stems = ENDINGS.filter((ending) => typed.endsWith(ending))
    .map((ending) => typed.slice(0, -ending.length))
    .filter((stem) => stem.length >= SHORTEST_STEM);
  return words.find((word) => stems.includes(word) || stems.includes(word.replace(/(ые|[аяьи])$/, '')));
}

const swapsOf = (typed: string): string[] =>
  [...typed].map((letter, at) => typed.slice(0, at) + typed.charAt(at + 1) + letter + typed.slice(at + 2));

/** Fuse counts two swapped letters as two faults, and would find "oslo" inside "moscow". It is also slow. */
function closest(typed: string, words: string[]): string | undefined {
  const swaps = swapsOf(typed);
  const distance = (word: string) => Math.abs(word.length - typed.length);
  const isNear = (word: string) =>
    (word[0] === typed[0] || distance(word) <= 1) &&
    [...typed].filter((letter) => !word.includes(letter)).length <= typed.length * TYPO_SHARE;
  const candidates = words.filter(isNear).sort((a, b) => distance(a) - distance(b));
  return (
    candidates.find((word) => swaps.includes(word)) ??
    new Fuse(candidates, { threshold: TYPO_SHARE, ignoreLocation: true }).search(typed, { limit: 1 })[0]?.item
  );
}

/** The word to look for: as typed if a name begins so, else without its case ending, else a guess at a typo. */
export function resolveWord(typed: string, vocabulary: Vocabulary): { word: string; guess?: Names } {
  const words = [...vocabulary.keys()];
  if (typed.length < SHORTEST_TYPO || /\d/.test(typed) || words.some((word) => word.startsWith(typed)))
    return { word: typed };
  const plain = withoutEnding(typed, words);
  if (plain) return { word: plain };
  const guessed = closest(typed, words);
  return guessed ? { word: guessed, guess: vocabulary.get(guessed) } : { word: typed };
}
