export const LANGUAGES = ['en', 'az', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Names = Record<Language, string>;

/** The first of the device's languages that we speak, else English. */
export const pickLanguage = (preferred: readonly (string | null)[]): Language =>
  preferred.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en';

/** Azerbaijani has a dotted capital İ, and a phone's `toLocaleUpperCase` may not know it. */
export const capitals = (text: string, language: string): string =>
  (language === 'az' ? text.replace(/i/g, 'İ') : text).toUpperCase();
