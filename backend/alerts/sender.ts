import type { AlertMessage } from '@gyd/domain/alerts/alert';

/** One message for everyone who is owed it in one language. */
export interface Delivery {
  message: AlertMessage;
  tokens: string[];
  /** After this it is no use to anyone, and a phone that comes online should not get it. */
  expiresAt: number;
}

export interface Refusal {
  delivery: Delivery;
  token: string;
  reason: string;
  /** The token will never work again. */
  isDead: boolean;
}

/** The server's counterpart of the app's PushService. */
export interface PushSender {
  /** Resolves with the tokens that were refused; rejects when nothing can be counted as sent. */
  send(deliveries: Delivery[], signal: AbortSignal): Promise<Refusal[]>;
}

/** The most deliveries, and tokens in each, that one `send` is given. They are gorush's limits. */
export const SEND_LIMITS = { deliveries: 50, tokens: 500 };
