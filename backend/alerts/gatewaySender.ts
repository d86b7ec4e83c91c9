import type { Clock } from '@gyd/domain/time';
import * as z from 'zod/mini';
import { request } from '../core/download';
import { withDeadline } from '../core/loop';
import { activityNotification, alertNotification } from './gatewayPayload';
import { type Delivery, kindOfToken, type PushSender, type Refusal } from './sender';

const replySchema = z.object({
  error: z.optional(z.unknown()),
  counts: z.optional(z.number()),
  logs: z.nullish(
    z.array(
      z.object({
        notif_id: z.optional(z.string()),
        type: z.string(),
        token: z.string(),
        error: z.optional(z.string()),
      }),
    ),
  ),
});

/** Not BadDeviceToken: that may only mean that the gateway talks to the wrong Apple environment. */
const DEAD_TOKEN = /unregistered|not.?registered|ExpiredToken|requested entity was not found/i;

/** Unless `log.hide_token` is off, gorush reports a token with its ends starred out. */
const isReportedAs = (token: string, reported: string) =>
  token.length === reported.length && token.startsWith(reported.replaceAll('*', ''), reported.search(/[^*]|$/));

/** The gateway's words may quote a token, and they go to our log. */
const withoutTokens = (text: string) => text.replace(/[\w:*-]{32,}/g, '…').slice(0, 200);

function pushAddress(gatewayUrl: string): string {
  const url = new URL(gatewayUrl);
  url.pathname = url.pathname.replace(/(\/api\/push)?\/?$/, '/api/push');
  return url.href;
}

export interface Gateway {
  url: string;
  appId: string;
  clock: Clock;
  /** How long to wait for an answer. */
  patience: number;
}

const bare = (token: string) => token.slice(token.indexOf(':') + 1);

function notificationFor({ push, tokens }: Delivery, { appId, clock }: Gateway) {
  if ('glance' in push) return activityNotification(tokens.map(bare), push.glance, appId, clock());
  const platform = kindOfToken(tokens[0] ?? '') === 'ios' ? 'ios' : 'android';
  return alertNotification(platform, tokens.map(bare), push, appId, clock());
}

/** Makes one request, and gives the gateway's answer as it came. */
export function postToGateway(gateway: Gateway, deliveries: Delivery[]): Promise<unknown> {
  const notifications = deliveries.map((delivery, index) => ({
    notif_id: String(index),
    ...notificationFor(delivery, gateway),
  }));
  return withDeadline(gateway.patience, null, async (signal) => {
    const response = await request(pushAddress(gateway.url), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications }),
      signal,
    });
    return response.json().catch(() => null) as Promise<unknown>;
  });
}

/** The tokens that an answer refuses. Throws unless it shows that the gateway took them all. */
export function refusalsIn(answer: unknown, deliveries: Delivery[]): Refusal[] {
  const { data: reply } = replySchema.safeParse(answer);
  if (reply?.error)
    throw new Error(`the gateway answered with an error: ${withoutTokens(JSON.stringify(reply.error))}`);
  if (reply?.counts === undefined) throw new Error('the gateway did not answer as gorush does');
  // Some releases of gorush count an iOS topic as one more, so only too few is a fault.
  if (reply.counts < deliveries.reduce((sum, { tokens }) => sum + tokens.length, 0))
    throw new Error('the gateway took fewer tokens than were sent: is the platform enabled in its settings?');

  return (reply.logs ?? [])
    .filter(({ type }) => type === 'failed-push')
    .flatMap(({ notif_id: index, token: reported, error = '' }) => {
      const tokens = deliveries.flatMap((it, position) => (!index || index === String(position) ? it.tokens : []));
      // A failure with no token is the whole notification's.
      const refused = tokens.filter((token) => reported === '' || isReportedAs(bare(token), reported));
      const isDead = refused.length === 1 && reported !== '' && DEAD_TOKEN.test(error);
      return refused.map((token) => ({ token, reason: withoutTokens(error), isDead }));
    });
}

/** Posts phone tokens to a gateway that the operator hosts, in the format of gorush. */
export const gatewaySender = (gateway: Gateway): PushSender => ({
  send: async (deliveries) => refusalsIn(await postToGateway(gateway, deliveries), deliveries),
});
