import { SECOND } from '@gyd/domain/time';
import type { preparePage as phoneVersion } from './page';

// Late, so that storing the rest of the app does not compete with the first board.
if (!__DEV__ && 'serviceWorker' in navigator) {
  setTimeout(() => void navigator.serviceWorker.register('/offline.js').catch(() => {}), 2 * SECOND);
}

export const preparePage: typeof phoneVersion = (language, title) => {
  document.documentElement.lang = language;
  document.title = title;
};
