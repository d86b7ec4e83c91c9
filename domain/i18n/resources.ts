import type { Language } from '../language';
import { alert } from './texts/alert';
import { board } from './texts/board';
import { common } from './texts/common';
import { detail } from './texts/detail';
import { follows } from './texts/follows';
import { freshness } from './texts/freshness';
import { privacy } from './texts/privacy';
import { settings } from './texts/settings';
import { widget } from './texts/widget';

/** Every text of one language. The Azerbaijani and Russian ones are model-written. */
export const textsIn = <Chosen extends Language>(language: Chosen) => ({
  ...alert[language],
  ...board[language],
  ...common[language],
  ...detail[language],
  ...follows[language],
  ...freshness[language],
  ...privacy[language],
  ...settings[language],
  ...widget[language],
});
