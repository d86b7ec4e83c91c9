import {
  type AlertMessage,
  alertMessageSchema,
  type AlertSwitches,
  isWanted,
  notificationTag,
} from '@gyd/domain/alerts/alert';
import type { Translator } from '@gyd/domain/i18n/translator';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { createSignal } from '../signal';
import type { Permission, PushService } from './pushService';
import { shareSwitches } from './sharedSwitches';

const BACKGROUND_TASK = 'flight-alert';
const CHANNELS = { aloud: 'alerts', quiet: 'quiet-alerts' };

/** On iOS the title and body are the notification's own; on Android they travel in the data. */
const toMessage = (data: unknown, shown?: object | null): AlertMessage | undefined =>
  alertMessageSchema.safeParse({ ...shown, ...(data as object) }).data;

const messageIn = ({ request: { content } }: Notifications.Notification) =>
  toMessage(content.data, { title: content.title, body: content.body });

/** Android 13 reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart. */
function toPermission({ canAskAgain, status }: Notifications.NotificationPermissionsStatus): Permission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows its permission dialog only once a channel exists. */
async function createChannels({ t }: Translator) {
  if (Platform.OS !== 'android') return;
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(CHANNELS.aloud, { name: t('push.channel'), importance: HIGH });
  await Notifications.setNotificationChannelAsync(CHANNELS.quiet, { name: t('push.quietChannel'), importance: LOW });
}

async function presentOnAndroid(message: AlertMessage) {
  const identifier = notificationTag(message);
  // Pushes may come out of order, and an older gate must not replace a newer one.
  const showing = (await Notifications.getPresentedNotificationsAsync()).find(
    ({ request }) => request.identifier === identifier,
  );
  if (showing && (messageIn(showing)?.at ?? '') > message.at) return;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title: message.title, body: message.body, data: message, sound: !message.quiet },
    trigger: { channelId: message.quiet ? CHANNELS.quiet : CHANNELS.aloud },
  });
}

/** Uses the system's own device tokens. It must be created as the app's code loads, since it defines the background task. */
export function createPhonePush(): PushService {
  const messages = createSignal<AlertMessage>();
  const delivered = new Set<string>();
  let switches: AlertSwitches | null = null;
  let channels: { words: Translator; ready: Promise<void> } | null = null;
  let token: string | null = null;
  const named = (data: unknown) => `${Platform.OS}:${String(data)}`;

  /** In the foreground one push reaches both the listener and the task. */
  async function deliver(message: AlertMessage | undefined) {
    if (!message || delivered.has(message.id)) return;
    delivered.add(message.id);
    await messages.emit(message);
  }

  TaskManager.defineTask<Notifications.NotificationTaskPayload>(BACKGROUND_TASK, async ({ data: payload }) => {
    if (payload && 'data' in payload && payload.data.dataString)
      await deliver(toMessage(JSON.parse(payload.data.dataString), payload.notification));
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
  // Where the system refuses background work, alerts still reach the open app.
  Notifications.registerTaskAsync(BACKGROUND_TASK).catch(() => {});
  Notifications.addNotificationReceivedListener((notification) => void deliver(messageIn(notification)));
  Notifications.setNotificationHandler({
    // The open app draws its own banner. iOS also keeps the alert in its list.
    handleNotification(notification) {
      const message = messageIn(notification);
      const isKept = Platform.OS === 'ios' && message !== undefined && (!switches || isWanted(message.kind, switches));
      return Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: isKept,
        shouldPlaySound: isKept && !message.quiet,
        shouldSetBadge: false,
      });
    },
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await channels?.ready;
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    getToken: async () => (token ??= named((await Notifications.getDevicePushTokenAsync()).data)),
    onMessage: messages.on,

    onTokenChange(handler) {
      // Asking for the token fires this too, so the listener's own token is kept rather than asked for again.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        const hasChanged = token !== named(data);
        token = named(data);
        if (hasChanged) handler();
      });
      return () => subscription.remove();
    },

    onOpen(handler) {
      function open(response: Notifications.NotificationResponse | null) {
        const message = response && messageIn(response.notification);
        if (!message) return;
        Notifications.clearLastNotificationResponse();
        handler(message.flightId);
      }
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },

    async present(message) {
      await channels?.ready;
      if (Platform.OS === 'android') await presentOnAndroid(message);
    },

    configure(newSwitches, words) {
      if (newSwitches !== switches) shareSwitches((switches = newSwitches));
      if (words !== channels?.words) channels = { words, ready: createChannels(words).catch(() => {}) };
    },
  };
}
