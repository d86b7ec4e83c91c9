import type { Clock } from '@gyd/domain/time';
import * as z from 'zod/mini';
import { request } from '../core/download';
import { LIMITS } from '../core/limits';
import { withDeadline } from '../core/loop';
import { alertNotification } from './gatewayPayload';
import type { PushSender, Refusal } from './sender';

const replySchema = z.object({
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
  token.length === reported.length &&
  [...reported].every((character, index) => character === '*' || character === token[index]);

/** The gateway's words may quote a token, and they go to our log. */
const withoutTokens = (text: string) => text.replace(/[\w:*-]{32,}/g, '…').slice(0, 200);

function pushAddress(gatewayUrl: string): string {
  const url = new URL(gatewayUrl);
  url.pathname = url.pathname.replace(/(\/api\/push)?\/?$/, '/api/push');
  return url.href;
}

/** Posts phone tokens to a gateway that the operator hosts, in the format of gorush. */
export const gatewaySender = (gatewayUrl: string, appId: string, clock: Clock): PushSender => ({
  async send(deliveries, stopped) {
    const batches = deliveries.flatMap((delivery) =>
      (['ios', 'android'] as const).flatMap((platform) => {
        const tokens = delivery.tokens
          .filter((token) => token.startsWith(`${platform}:`))
          .map((token) => token.slice(platform.length + 1));
        return tokens.length > 0 ? [{ delivery, platform, tokens }] : [];
      }),
    );
    const notifications = batches.map(({ delivery, platform, tokens }, index) => ({
      notif_id: String(index),
      ...alertNotification(platform, tokens, delivery, appId, clock()),
    }));

    const { data: reply } = await withDeadline(LIMITS.readTimeout, stopped, async (signal) => {
      const body = JSON.stringify({ notifications });
      const response = await request(pushAddress(gatewayUrl), {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body,
        signal,
      });
      return replySchema.safeParse(await response.json().catch(() => null));
    });
    if (!reply) throw new Error('the gateway did not answer as gorush does');
    if (reply.counts === 0) throw new Error('the gateway took no token: is the platform enabled in its settings?');

    return (reply.logs ?? [])
      .filter(({ type }) => type === 'failed-push')
      .flatMap(({ notif_id: index, token: reported, error = '' }) =>
        batches
          .filter((_, position) => index === undefined || index === String(position))
          .flatMap(({ delivery, platform, tokens }): Refusal[] => {
            // A failure with no token is the whole notification's.
            const refused = tokens.includes(reported)
              ? [reported]
              : tokens.filter((token) => reported === '' || isReportedAs(token, reported));
            const isDead = refused.length === 1 && reported !== '' && DEAD_TOKEN.test(error);
            return refused.map((token) => ({
              delivery,
              token: `${platform}:${token}`,
              reason: withoutTokens(error),
              isDead,
            }));
          }),
      );
  },
});
