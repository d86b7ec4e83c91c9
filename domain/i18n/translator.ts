import { createInstance, type TFunction } from 'i18next';
import { type Language, LANGUAGES } from '../language';
import { az } from './az';
import { en } from './en';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, az: { translation: az }, ru: { translation: ru } },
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
  const texts = new Map<string, string>();
  return ((...args: [string, object?]) => {
    const key = JSON.stringify(args);
    if (texts.size >= MOST_REMEMBERED) texts.clear();
    if (!texts.has(key)) texts.set(key, (t as unknown as (...given: typeof args) => string)(...args));
    return texts.get(key);
  }) as TFunction;
}

const translators = Object.fromEntries(
  LANGUAGES.map((language) => [language, { t: remembering(i18n.getFixedT(language)), language }]),
);

export const translatorFor = (language: Language) => translators[language] as Translator;
