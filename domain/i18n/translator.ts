import { createInstance, type TFunction } from 'i18next';
import { type Language, LANGUAGES } from '../language';
import { remembered } from '../remembered';
import { textsIn } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof textsIn<'en'>> };
  }
}

export const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: textsIn(language) }])),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The results go into text nodes and notifications, never into markup.
  interpolation: { escapeValue: false },
});

export interface Translator {
  t: TFunction;
  language: Language;
}

const MOST_REMEMBERED = 5000;

/** A list words the same few phrases for row after row, and i18next takes its time over each. */
function remembering(t: TFunction): TFunction {
  const word = t as unknown as (...args: unknown[]) => string;
  const wordOnce = remembered((args) => word(...(JSON.parse(args) as unknown[])), MOST_REMEMBERED);
  return ((key: string, values: object = {}) => wordOnce(JSON.stringify([key, values]))) as TFunction;
}

const translators = Object.fromEntries(
  LANGUAGES.map((language) => [language, { t: remembering(i18n.getFixedT(language)), language }]),
);

export const translatorFor = (language: Language) => translators[language] as Translator;
