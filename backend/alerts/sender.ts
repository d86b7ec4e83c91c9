import type { AlertMessage } from '@gyd/domain/alerts/alert';
import type { FlightGlance } from '@gyd/domain/glance/card';

/** An alert, or a live activity's new card. */
export type Push =
  | {
      message: AlertMessage;
      /** After this it is no use to anyone, and a phone that comes online should not get it. */
      expiresAt: number;
    }
  | { glance: FlightGlance & { isRenewal: boolean } };

/** One push for everyone who is due it in the same words. */
export interface Delivery {
  push: Push;
  tokens: string[];
}

export interface Refusal {
  token: string;
  reason: string;
  /** The token will never work again. */
  isDead: boolean;
}

/** The server's counterpart of the app's PushService. */
export interface PushSender {
  /** Takes tokens of one kind, each once. Resolves with those refused; rejects when nothing can be counted as sent. */
  send(deliveries: Delivery[]): Promise<Refusal[]>;
}

/** What one `send` is given at most. gorush takes 100 notifications a request, and 500 tokens in each. */
export const SEND_LIMITS = { deliveries: 100, tokensEach: 500, tokens: 2000 };

export type TokenKind = 'ios' | 'android' | 'activity' | 'local';

export const kindOfToken = (token: string) => token.slice(0, token.indexOf(':')) as TokenKind;
