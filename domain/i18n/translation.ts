import type { en } from './en';

type English = typeof en;
type KeysWithForms<Key, Form extends string> = Key extends `${infer Stem}_other` ? `${Stem}_${Form}` : Key;

/** Every English key, with each counted phrase in all the plural forms of the language. */
export type Translation<Form extends string> = {
  [Group in keyof English]: Record<KeysWithForms<keyof English[Group], Form>, string>;
};

/** Each language's name in itself, as a picker shows it. */
export const LANGUAGE_NAMES = { en: 'English', az: 'Azərbaycanca', ru: 'Русский' } as const;
