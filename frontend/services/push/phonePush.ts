import { type AlertMessage, alertMessageSchema, type AlertSwitches, isWanted } from '@gyd/domain/alerts/alert';
import { isDrawnByAndroid } from '@gyd/domain/alerts/android';
import type { Translator } from '@gyd/domain/i18n/translator';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { Services } from '../services';
import { createSignal } from '../signal';
import { createChannels, drawInTray } from './androidTray';
import type { Permission, PushService } from './pushService';
import { createSeenAlerts } from './seenAlerts';
import { shareSwitches } from './sharedSwitches';

const BACKGROUND_TASK = 'flight-alert';
const isAndroid = Platform.OS === 'android';

/** The title and body are the notification's own where the system draws it, and else travel in the data. */
const toMessage = (data: unknown, shown?: object | null): AlertMessage | undefined =>
  alertMessageSchema.safeParse({ ...shown, ...(data as object) }).data;

const messageIn = ({ request: { content } }: Notifications.Notification) =>
  toMessage(content.data, { title: content.title, body: content.body });

const isPush = ({ request: { trigger } }: Notifications.Notification) =>
  trigger !== null && 'type' in trigger && trigger.type === 'push';

/** Android 13 reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart. */
function toPermission({ canAskAgain, status }: Notifications.NotificationPermissionsStatus): Permission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Uses the system's own device tokens. It must be created as the app's code loads, since it defines the background task. */
export function createPhonePush({ device }: Pick<Services, 'device'>): PushService {
  const messages = createSignal<AlertMessage>();
  const noteAlert = createSeenAlerts();
  let switches: AlertSwitches | null = null;
  let channels: { words: Translator; ready: Promise<void> } | null = null;
  let token: string | null = null;
  const named = (data: unknown) => `${Platform.OS}:${String(data)}`;

  /** In the foreground one push reaches both the listener and the task, and the server may send a second copy. */
  async function deliver(message: AlertMessage | undefined) {
    if (!message) return;
    const known = await noteAlert(message);
    if (!known) return messages.emit(message);
    // Android has just drawn an older terminal over the newer one.
    if (known.id !== message.id && isAndroid && isDrawnByAndroid(message) && !device.isInForeground())
      await drawInTray({ ...known, quiet: true });
  }

  TaskManager.defineTask<Notifications.NotificationTaskPayload>(BACKGROUND_TASK, async ({ data: payload }) => {
    if (payload && 'data' in payload && payload.data.dataString) {
      const { dataString, title, message: body } = payload.data;
      await deliver(toMessage(JSON.parse(dataString), payload.notification ?? { title, body }));
    }
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
  // Where the system refuses background work, alerts still reach the open app.
  Notifications.registerTaskAsync(BACKGROUND_TASK).catch(() => {});

  // The system calls these two, and draws nothing by itself, while it counts the app as open. That lasts a moment
  // longer than the app is in view, and on iOS also while Notification Centre covers it.
  Notifications.addNotificationReceivedListener((notification) => {
    const message = messageIn(notification);
    if (!message || !isPush(notification)) return;
    if (isAndroid && isDrawnByAndroid(message) && !device.isInForeground()) void drawInTray(message);
    void deliver(message);
  });
  Notifications.setNotificationHandler({
    // In view, the app draws its own banner, and iOS keeps the alert in its list.
    handleNotification(notification) {
      const message = messageIn(notification);
      const isShown = message !== undefined && (!switches || isWanted(message.kind, switches));
      const isAloud = isShown && !message.quiet;
      return Promise.resolve({
        shouldShowBanner: isAloud && !device.isInForeground(),
        shouldShowList: isShown,
        shouldPlaySound: isAloud,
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
        // An operator's test alert is about no flight.
        if (message.flightId) handler(message.flightId);
      }
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },

    async present(message) {
      await channels?.ready;
      if (isAndroid && !isDrawnByAndroid(message)) await drawInTray(message);
    },

    configure(newSwitches, words) {
      if (newSwitches !== switches) shareSwitches((switches = newSwitches));
      if (isAndroid && words !== channels?.words) channels = { words, ready: createChannels(words).catch(() => {}) };
    },
  };
}
