type Groups = Record<string, Record<string, string>>;
type KeysWithForms<Key, Form extends string> = Key extends `${infer Stem}_other` ? `${Stem}_${Form}` : Key;

/** Every English key, with each counted phrase in all the plural forms of the language. */
type Translation<English extends Groups, Form extends string> = {
  [Group in keyof English]: Record<KeysWithForms<keyof English[Group], Form>, string>;
};

/** One subject's texts in the three languages. A key that a translation lacks is a type error. */
export const translated = <const English extends Groups>(texts: {
  en: English;
  az: NoInfer<Translation<English, 'one' | 'other'>>;
  ru: NoInfer<Translation<English, 'one' | 'few' | 'many' | 'other'>>;
}) => texts;

/** Each language's name in itself, as a picker shows it. */
export const LANGUAGE_NAMES = { en: 'English', az: 'Azərbaycanca', ru: 'Русский' } as const;
