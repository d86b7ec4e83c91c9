import type { ServerResponse } from 'node:http';
import { loopback } from './scratch';

interface GatewayNotification extends Record<string, unknown> {
  notif_id: string;
  tokens: string[];
  platform: number;
}

/** A stand-in for gorush with `core.sync` on. It keeps gorush's limits, reply, counting and token masking. */
export async function startGateway() {
  const gateway = {
    url: '',
    received: [] as GatewayNotification[],
    requests: 0,
    status: 200,
    /** The error to report for a token. */
    errors: new Map<string, string>(),
    hideTokens: false,
    /** gorush passes over the notifications of a platform that is not enabled, and answers 200. */
    disabledPlatforms: [] as number[],
    /** Sees each request's tokens first, and keeps the request from the gateway by returning true. */
    intercept: (_tokens: string[], _response: ServerResponse): unknown => false,
    /** The answer waits for what this returns. */
    onReceived: (): unknown => undefined,
  };
  const reported = (token: string) =>
    gateway.hideTokens ? `${'*'.repeat(10)}${token.slice(10, -10)}${'*'.repeat(10)}` : token;

  gateway.url = await loopback(async (request, response, body) => {
    gateway.requests++;
    const { notifications: given } = JSON.parse(body) as { notifications: GatewayNotification[] };
    if (
      gateway.intercept(
        given.flatMap(({ tokens }) => tokens),
        response,
      ) === true
    )
      return;
    const isWithinLimits = given.length > 0 && given.length <= 100 && given.every(({ tokens }) => tokens.length <= 500);
    response.statusCode = request.url !== '/api/push' ? 404 : isWithinLimits ? gateway.status : 400;
    if (response.statusCode !== 200) return response.end('{}');
    const notifications = given.filter(({ platform }) => !gateway.disabledPlatforms.includes(platform));
    gateway.received.push(...notifications);
    await gateway.onReceived();
    const logs = notifications.flatMap(({ notif_id, tokens }) =>
      tokens
        .filter((token) => gateway.errors.has(token))
        .map((token) => ({ notif_id, type: 'failed-push', token: reported(token), error: gateway.errors.get(token) })),
    );
    const counts = notifications.reduce((sum, { tokens, topic }) => sum + tokens.length + (topic ? 1 : 0), 0);
    return response.end(JSON.stringify({ success: 'ok', counts, logs }));
  });
  return gateway;
}
