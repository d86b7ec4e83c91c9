import type { createPush as phoneVersion } from './adapter';
import { createLocalPush } from './localPush';

/** Alerts are drawn in the page, so nothing need be asked; but a site whose notifications are blocked gets none. */
const permission = () =>
  typeof Notification !== 'undefined' && Notification.permission === 'denied' ? 'denied' : 'granted';

export const createPush: typeof phoneVersion = (parts) => createLocalPush(parts, permission);
