import { MINUTE, toIso } from '@gyd/domain/time';
import { type Config, SettingError } from '../core/config';
import { postToGateway, refusalsIn } from './gatewaySender';

const USAGE = 'usage: push:test ios:TOKEN or push:test android:TOKEN';

/** Sends one alert as the server would, and prints the gateway's answer. Rejects unless the gateway took it. */
export async function testPush(
  [token = '', ...rest]: string[],
  { gatewayUrl: url, appId, gatewayPatience: patience }: Config,
  print: (line: string) => void,
): Promise<void> {
  if (rest.length > 0 || !/^(ios|android):\S+$/.test(token)) throw new SettingError(USAGE);
  if (!url) throw new SettingError('PUSH_GATEWAY_URL is not set, so there is no gateway to test');
  const now = Date.now();
  const message = {
    id: `test:${now}`,
    at: toIso(now),
    kind: 'test',
    flightId: '',
    title: 'Test alert',
    body: 'Alerts reach this phone. No flight has changed.',
    quiet: false,
  };
  const deliveries = [{ tokens: [token], push: { message, expiresAt: now + 10 * MINUTE } }];
  const answer = await postToGateway({ url, appId, patience, clock: Date.now }, deliveries);
  print(`The gateway answered: ${JSON.stringify(answer)}`);
  const [refusal] = refusalsIn(answer, deliveries);
  if (refusal) throw new Error(`the token was refused: ${refusal.reason}`);
  print('It took the alert.');
}
