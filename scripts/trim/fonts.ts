import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { FONTS } from '../../frontend/theme/scales';

const { resolve } = createRequire(import.meta.url);
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Latin-1, Latin Extended-A, Romanian's Ș and Ț, and Russian: what a feed's names are written in. */
const ALPHABETS = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x218, 0x21b],
  [0x410, 0x44f],
] as const;
const FURTHER_LETTERS = 'ƏəЁё№';

// Kerning, tabular digits, and Inter's raised colon in a time. The rest are stylistic alternates that the app never asks for.
const OPTIONS = { targetFormat: 'woff2', noHinting: true, keepFeatures: ['kern', 'tnum', 'calt'] } as const;

/** All the app's source as one text. Whatever it names or spells out is kept, so a new icon or sign needs no list. */
export function appSource(): string {
  const textOf = (folder: string): string[] =>
    readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
      const path = join(folder, entry.name);
      if (entry.isDirectory()) return entry.name === 'node_modules' ? [] : textOf(path);
      return /(?<!\.test)\.tsx?$/.test(path) ? [readFileSync(path, 'utf8')] : [];
    });
  return ['domain', 'frontend'].flatMap(textOf).join('\n');
}

/** A browser draws any other letter in its own font. */
export function trimmedTextFonts(source: string): [name: string, font: Promise<Buffer>][] {
  const letters = ALPHABETS.map(([first, last]) =>
    String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index)),
  );
  const kept = [...new Set(letters.join('') + FURTHER_LETTERS + source)].join('');
  return Object.values(FONTS).map((name) => {
    const whole = readFileSync(resolve(`@expo-google-fonts/inter/${name.replace('Inter_', '')}/${name}.ttf`));
    return [`${name}.woff2`, subsetFont(whole, kept, OPTIONS)];
  });
}

/** Keeps every icon whose name stands in quotes in the source, and its outline, whose name may be put together. */
export function trimmedIconFont(source: string): Promise<Buffer> {
  const glyphs = JSON.parse(readFileSync(resolve(`${IONICONS}/glyphmaps/Ionicons.json`), 'utf8')) as object;
  const quoted = new Set(source.match(/(?<=['"`])[a-z\d-]+(?=['"`])/g));
  const kept = Object.entries(glyphs)
    .filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')))
    .map(([, code]) => code as number);
  return subsetFont(readFileSync(resolve(`${IONICONS}/Fonts/Ionicons.ttf`)), String.fromCodePoint(...kept), OPTIONS);
}
