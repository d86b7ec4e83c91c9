import type { Language } from '@gyd/domain/language';

/** What only a web page needs: its title, its language, and a copy of itself for when it is offline. */
export const preparePage: (language: Language, title: string) => void = () => {};
