import { loopback } from './scratch';

interface GatewayNotification extends Record<string, unknown> {
  notif_id: string;
  tokens: string[];
  platform: number;
}

/** A stand-in for gorush with `core.sync` on. It keeps gorush's limits, reply and token masking. */
export async function startGateway() {
  const gateway = {
    url: '',
    received: [] as GatewayNotification[],
    requests: 0,
    status: 200,
    /** The error to report for a token. */
    errors: new Map<string, string>(),
    hideTokens: false,
    onReceived: () => {},
  };
  const reported = (token: string) =>
    gateway.hideTokens ? `${'*'.repeat(10)}${token.slice(10, -10)}${'*'.repeat(10)}` : token;

  gateway.url = await loopback((request, response, body) => {
    gateway.requests++;
    const { notifications } = JSON.parse(body) as { notifications: GatewayNotification[] };
    const isWithinLimits =
      notifications.length > 0 &&
      notifications.length <= 100 &&
      notifications.every(({ tokens }) => tokens.length <= 500);
    response.statusCode = request.url !== '/api/push' ? 404 : isWithinLimits ? gateway.status : 400;
    if (response.statusCode !== 200) return response.end('{}');
    gateway.received.push(...notifications);
    gateway.onReceived();
    const logs = notifications.flatMap(({ notif_id, tokens }) =>
      tokens
        .filter((token) => gateway.errors.has(token))
        .map((token) => ({ notif_id, type: 'failed-push', token: reported(token), error: gateway.errors.get(token) })),
    );
    return response.end(
      JSON.stringify({ success: 'ok', counts: notifications.flatMap(({ tokens }) => tokens).length, logs }),
    );
  });
  return gateway;
}
