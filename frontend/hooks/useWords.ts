import { i18n, type Translator, translatorFor } from '@gyd/domain/i18n/translator';
import type { Language } from '@gyd/domain/language';
import { useTranslation } from 'react-i18next';

const OPTIONS = { i18n };

/** The interface's language, which renders the component again when it changes. */
export function useWords(): Translator {
  return translatorFor(useTranslation(undefined, OPTIONS).i18n.language as Language);
}
