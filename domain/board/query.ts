import { type Building, buildingInQuery } from '../flights/terminal';
import type { Names } from '../language';
import { airlineByCode } from '../reference/airlines';
import { foldText, latinCapitals } from '../text';
import { resolveWord, type Vocabulary } from './vocabulary';

export const QUERY_LENGTH_LIMIT = 60;

export interface NumberTerm {
  airline: string | null;
  /** As typed, with any suffix: "008", "75D". */
  digits: string;
}

/** What was typed, read as terms. A flight must have every word, one of the numbers, and the building. */
export interface Query {
  /** Folded starts of a name, or whole codes. */
  words: string[];
  numbers: NumberTerm[];
  building: Building | null;
  /** The names that mistyped words were taken for. */
  guesses: Names[];
}

/** Words that people put around what they want. Every flight is to or from Baku, so its name is one of them. */
const FILLERS = [
  'flight flights no to from airline airlines airways',
  'reys reysi hava yollari aviasirket',
  'реис реиса реисы номер в во из до на авиалинии авиакомпания',
  'baku baki bakidan bakiya баку gyd',
].flatMap((line) => line.split(' '));
const SHORTEST_BEGUN_FILLER = 3;
const LONGEST_BUILDING = 4;

/** The last word may be half typed: "to" alone may become Toronto, and "qatar airl" is still Qatar. */
function withoutFillers(tokens: string[]): string[] {
  const isFiller = (token: string, index: number) =>
    index > 0 && index === tokens.length - 1 && token.length >= SHORTEST_BEGUN_FILLER
      ? FILLERS.some((filler) => filler.startsWith(token))
      : FILLERS.includes(token) && (tokens.length > 1 || token.length >= SHORTEST_BEGUN_FILLER);
  return tokens.filter((token, index) => !isFiller(token, index));
}

/** Takes out "t2" or "terminal 2 south". Before digits, "T5" is an airline. */
function takeBuilding(tokens: string[], exists: (building: Building) => boolean) {
  for (let length = Math.min(LONGEST_BUILDING, tokens.length); length > 0; length--) {
    for (let start = 0, end = length; end <= tokens.length; start++, end++) {
      const building = buildingInQuery(tokens.slice(start, end).join(' '));
      if (building && exists(building) && !/^\d/.test(tokens[end] ?? ''))
        return { building, rest: [...tokens.slice(0, start), ...tokens.slice(end)] };
    }
  }
  return { building: null, rest: tokens };
}

/** Reads "tk333", "ahy8" or "011". The letter O among digits is a zero; "j2" and "6e" are airlines, not numbers. */
function readNumber(token: string): NumberTerm | null {
  const text = latinCapitals(token);
  if (/^([A-Z]\d|\d[A-Z])$/.test(text)) return null;
  const byIcao = text.length > 3 ? airlineByCode(text.slice(0, 3)) : undefined;
  const pattern = byIcao ? /^(...)(O*\d[O\d]*[A-Z]?)$/ : /^(|[A-Z][A-Z\d]|\d[A-Z])(O*\d[O\d]*[A-Z]?)$/;
  const [, code, digits] = pattern.exec(text) ?? [];
  return digits ? { airline: byIcao?.code ?? (code || null), digits: digits.replaceAll('O', '0') } : null;
}

/** Joins the pieces of a number that was typed with gaps, and parts "azal011" into a name and a number. */
function regroup(tokens: string[]): string[] {
  const runs: string[][] = [];
  const isPiece = (token = '') => token.length <= 2 || /\d/.test(token);
  tokens.forEach((token, index) => {
    if (index > 0 && isPiece(token) && isPiece(tokens[index - 1])) runs.at(-1)?.push(token);
    else runs.push([token]);
  });
  const part = (token: string) => (readNumber(token) ? token : (/^(\D{3,})(\d.*)$/.exec(token)?.slice(1) ?? token));
  return runs.flatMap((run) => (readNumber(run.join('')) ? run.join('') : run.flatMap(part)));
}

/** Null when the text narrows nothing. */
export function readQuery(text: string, vocabulary: Vocabulary, exists: (building: Building) => boolean): Query | null {
  const { building, rest } = takeBuilding(withoutFillers(foldText(text).match(/\S+/g) ?? []), exists);
  if (!building && rest.length === 0) return null;
  const tokens = regroup(rest);
  const resolved = tokens.filter((token) => !readNumber(token)).map((token) => resolveWord(token, vocabulary));
  return {
    words: resolved.map(({ word }) => word),
    numbers: tokens.flatMap((token) => readNumber(token) ?? []),
    building,
    guesses: resolved.flatMap(({ guess }) => guess ?? []),
  };
}

export const namesOnlyBuilding = ({ words, numbers }: Query): boolean => words.length + numbers.length === 0;
