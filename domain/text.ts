/** Orders by code point, which is the same on every device, unlike `localeCompare`. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

const PLAIN_LETTERS: Record<string, string> = { ə: 'e', ı: 'i', ł: 'l', ø: 'o', ß: 'ss' };

/** Lower case with no accents or punctuation, so that İSTANBUL, ıstanbul and Istanbul are one word. */
export const foldText = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[əıłøß]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

const CYRILLIC_TWINS = 'АВСЕНКМОРТХУ';
const LATIN_TWINS = 'ABCEHKMOPTXY';

/** Upper case, with Cyrillic letters that look Latin made Latin: "тк 333" typed on a Russian keyboard is TK 333. */
export const latinCapitals = (text: string): string =>
  text
    .toUpperCase()
    .replace(/İ/g, 'I')
    .replace(/[АВСЕНКМОРТХУ]/g, (letter) => LATIN_TWINS.charAt(CYRILLIC_TWINS.indexOf(letter)));

/** Keeps a flight number or a short phrase on one line. */
export const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

const NOTHING = new Set(['', 'tba', 'tbd', 'tbc', 'n a', 'null', 'none']);

/** Whether a source's text is one of its ways to say "no value": "", "-", "TBA", "N/A". */
export const isBlank = (text: string): boolean => NOTHING.has(foldText(text));
