import type { AlertMessage, AlertSwitches } from '@gyd/domain/alerts/alert';
import type { Translator } from '@gyd/domain/i18n/translator';
import type { Unsubscribe } from '../signal';

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  requestPermission(): Promise<Permission>;
  /** The permission as it stands, without asking. */
  getPermission(): Promise<Permission>;
  getToken(): Promise<string>;
  /** A phone woken by a push stays awake until the handler's promise settles. */
  onMessage(handler: (message: AlertMessage) => unknown): Unsubscribe;
  onTokenChange(handler: () => void): Unsubscribe;
  /** Tells of a tapped notification, also one that started the app. */
  onOpen(handler: (flightId: string) => void): Unsubscribe;
  /** Shows a message that came while the app was out of view, where the system has not already. */
  present(message: AlertMessage): Promise<void>;
  /** Hands the switches and the language to the parts of the system that work without the app. */
  configure(switches: AlertSwitches, words: Translator): void;
}
