import { type AlertMessage, notificationTag } from '@gyd/domain/alerts/alert';
import { channelOf, CHANNELS } from '@gyd/domain/alerts/android';
import type { Translator } from '@gyd/domain/i18n/translator';
import * as Notifications from 'expo-notifications';

/** Android shows its permission dialog only once a channel exists. */
export async function createChannels({ t }: Translator): Promise<void> {
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(CHANNELS.aloud, { name: t('push.channel'), importance: HIGH });
  await Notifications.setNotificationChannelAsync(CHANNELS.quiet, { name: t('push.quietChannel'), importance: LOW });
}

/** Replaces the flight's earlier notification of this kind. */
export async function drawInTray(message: AlertMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: notificationTag(message),
    content: { title: message.title, body: message.body, data: message, sound: !message.quiet },
    trigger: { channelId: channelOf(message) },
  });
}
