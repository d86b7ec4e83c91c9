import type { AlertMessage } from '@gyd/domain/alerts/alert';
import { oneAtATime } from '@gyd/domain/oneAtATime';
import { MINUTE, toMs } from '@gyd/domain/time';
import * as z from 'zod/mini';
import { currentTime } from '../../stores/clock';
import { keepFresh } from '../flows/schedule';
import type { Services } from '../services';
import { createSignal, type Unsubscribe } from '../signal';
import { readRecord, writeRecord } from '../storage/records';
import type { Permission, PushService } from './pushService';

/** An alert older than this when the page comes back is history, not news. */
const NEWS_FOR = 15 * MINUTE;

const installSchema = z.object({ token: z.string(), lastSeen: z.nullable(z.string()) });

export interface LocalPushParts extends Pick<Services, 'api' | 'device'> {
  /** No messages are asked for unless the server may know the token. */
  isRegistered: () => boolean;
  /** Fires when a followed flight has changed, or may have. */
  onNews: (handler: () => void) => Unsubscribe;
}

function newToken(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return `local:${[...bytes].map((byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}

/** Has one fixed token for each install, and reads what the server's local sender recorded for it. */
export function createLocalPush({ api, isRegistered, onNews }: LocalPushParts, permission: () => Permission) {
  const messages = createSignal<AlertMessage>();
  let install: z.infer<typeof installSchema> | undefined;
  let stopTrying = () => {};

  /** Read from storage each time, since another tab shares it. */
  async function currentInstall() {
    const stored = await readRecord('localPush', installSchema);
    install = stored ?? install ?? { token: newToken(), lastSeen: null };
    if (!stored) await writeRecord('localPush', install);
    return install;
  }

  const readMessages = oneAtATime(async () => {
    const { token, lastSeen } = await currentInstall();
    const result = await api('messages', { token });
    if (!result.ok) return false;
    const unseen = result.value.slice(result.value.findIndex(({ id }) => id === lastSeen) + 1);
    const newest = unseen.at(-1);
    if (newest) await writeRecord('localPush', (install = { token, lastSeen: newest.id }));
    for (const message of unseen) if (currentTime() - toMs(message.at) < NEWS_FOR) void messages.emit(message);
    return true;
  });

  onNews(() => {
    stopTrying();
    if (!isRegistered()) return;
    const stop = (stopTrying = keepFresh(async () => {
      if (await readMessages()) stop();
      return false;
    }));
  });

  const service: PushService = {
    requestPermission: () => Promise.resolve(permission()),
    getPermission: () => Promise.resolve(permission()),
    getToken: async () => (await currentInstall()).token,
    onMessage: messages.on,
    onTokenChange: () => () => {},
    onOpen: () => () => {},
    present: () => Promise.resolve(),
    // Making the token at launch keeps two tabs from each making their own at a first follow.
    configure: () => void currentInstall(),
  };
  return { ...service, emit: messages.emit, stop: () => stopTrying() };
}
