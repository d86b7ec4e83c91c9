import { compareText, foldText, isBlank, latinCapitals } from '../text';

/** A building and, where it has several, a hall in it. A Flight with a terminal is one. */
export interface Building {
  terminal: string;
  terminalHall: string | null;
}
export type MaybeBuilding = { terminal: string | null; terminalHall: string | null };

export const HALLS = ['North', 'South', 'East', 'West'] as const;
export type Hall = (typeof HALLS)[number];

// These are tested against folded text, where й is и and ə, ş, ü are e, s, u.
const HALL_WORDS: Record<Hall, RegExp> = {
  North: /^(north(ern)?|s[h]?imali?|север\p{L}*|шимал)$/u,
  South: /^(south(ern)?|[cj][ea]nubi?|юг|южн\p{L}*|[ҹч][әе]нуб)$/u,
  East: /^(east(ern)?|serqi?|восто[кч]\p{L}*)$/u,
  West: /^(west(ern)?|qerbi?|запад\p{L}*)$/u,
};
const HALL_LETTERS: Record<string, Hall> = { n: 'North', s: 'South' };
const TERMINAL_WORD = /^(terminal[ia]?|терминала?|term|терм|t|т)$/;
/** "hall", "no.", and the endings of "1st", "1-ci" and "1-й". */
const FILLER_WORD = /^(hall|wing|zali?|зал|no|nomreli|sayli|st|nd|rd|th|c[iu]|[ыои]?и)$/;
const OTHER_SPELLINGS = new Map(Object.entries({ i: '1', ii: '2', iii: '3', вип: 'vip' }));

/** A spreadsheet writes terminal 1 as "1.0". */
const wordsOf = (text: string): string[] =>
  foldText(text.toUpperCase().replace(/(\d)[.,]0+(?!\d)/g, '$1')).match(/\d+|[^\d ]+/g) ?? [];
const hallOf = (word: string) => HALLS.find((hall) => HALL_WORDS[hall].test(word));

/** Words after a terminal's number, such as "Satellite" or "Pier B", name a part of that terminal. */
const withoutPart = (name: string) => name.replace(/^(\d+(?: \p{L})?) \p{L}{2}\D*$/u, '$1');

function readWords(text: string): { name: string; hall: Hall | null; hasPart: boolean } {
  const words = wordsOf(text).filter((word) => !TERMINAL_WORD.test(word) && !FILLER_WORD.test(word));
  const hall = words.map(hallOf).find(Boolean) ?? null;
  const whole = words
    .filter((word) => !hallOf(word))
    .map((word) => OTHER_SPELLINGS.get(word) ?? word.replace(/^0+(?=\d)/, ''))
    .join(' ');
  const name = withoutPart(whole);
  const [, number, letter = ''] = (hall ? null : /^(\d+) ([ns])$/.exec(name)) ?? [];
  return { name: number ?? name, hall: HALL_LETTERS[letter] ?? hall, hasPart: name !== whole };
}

function nameTerminal(name: string): string {
  // Letters are made Latin only in short codes, where "А" and "A" are one terminal; a Russian word stays Russian.
  const code = latinCapitals(name);
  if (/^\d+( [A-Z])?$/.test(code)) return `T${code.replace(' ', '')}`;
  return name.length === 1 ? code : name.toUpperCase();
}

/** Folds any spelling, in English, Azerbaijani or Russian, to one terminal and hall. Null when it names none. */
export function foldTerminal(text: string | null): Building | null {
  if (text === null || isBlank(text)) return null;
  const { name, hall } = readWords(text);
  if (isBlank(name)) return hall && { terminal: hall.toUpperCase(), terminalHall: null };
  return { terminal: nameTerminal(name), terminalHall: hall };
}

/** The building that "t2", "терминал 2 юг" or "vip" names, with no word left over. A bare "2" is a flight number. */
export function buildingInQuery(query: string): Building | null {
  const saysTerminal = wordsOf(query).some((word) => TERMINAL_WORD.test(word));
  return (saysTerminal || /^\D{3,}$/.test(query)) && !readWords(query).hasPart ? foldTerminal(query) : null;
}

export const buildingOf = ({ terminal, terminalHall }: MaybeBuilding): Building | null =>
  terminal === null ? null : { terminal, terminalHall };

/** "T2 South": the language-neutral form kept in history and links. */
export const buildingCode = ({ terminal, terminalHall }: Building): string =>
  terminalHall ? `${terminal} ${terminalHall}` : terminal;

/** Whether `place` lies within `area`. An area with no hall is the whole terminal. */
export const isWithin = (place: MaybeBuilding, area: Building): boolean =>
  place.terminal === area.terminal && (area.terminalHall === null || place.terminalHall === area.terminalHall);

/** A hall that appears or goes blank is more or less detail, not a move. */
export const isMove = (from: Building, to: Building): boolean => !isWithin(from, to) && !isWithin(to, from);

/** "2" for T2; null for a terminal known by name. */
export const terminalNumber = (terminal: string): string | null => /^T(\d+[A-Z]?)$/.exec(terminal)?.[1] ?? null;

const rank = (terminal: string) => parseInt(terminalNumber(terminal) ?? `${Number.MAX_SAFE_INTEGER}`, 10);

/** Numbers in order, then names. */
export const compareTerminals = (a: string, b: string): number => rank(a) - rank(b) || compareText(a, b);
