import { notificationTag } from '@gyd/domain/alerts/alert';
import { SECOND } from '@gyd/domain/time';
import type { Delivery } from './sender';

/** With the limit on a feed's texts, this keeps any payload under the 4,096 bytes that phones take. */
const BODY_CHARACTERS = 400;

/** Notifications in gorush's format, laid out as expo-notifications reads them on each platform. */
export const PAYLOADS = {
  ios({ message: { title, body, ...facts }, expiresAt }: Delivery, appId: string) {
    return {
      platform: 1,
      topic: appId,
      push_type: 'alert',
      priority: 'high',
      title,
      message: body.slice(0, BODY_CHARACTERS),
      ...(facts.quiet ? { interruption_level: 'passive' } : { sound: 'default' }),
      // The first wakes the app to refresh the flight; the second lets its extension apply the alert switches.
      content_available: true,
      mutable_content: true,
      collapse_id: notificationTag(facts),
      'thread-id': facts.flightId,
      expiration: Math.floor(expiresAt / SECOND),
      data: { body: facts },
    };
  },

  /** No title or message anywhere outside `body`: Android would show it before the app could apply the switches. */
  android({ message, expiresAt }: Delivery, _appId: string, now: number) {
    return {
      platform: 2,
      // Android demotes an app whose urgent messages disturb nobody.
      priority: message.quiet ? 'normal' : 'high',
      android: { ttl: `${Math.max(1, Math.floor((expiresAt - now) / SECOND))}s` },
      data: { body: JSON.stringify({ ...message, body: message.body.slice(0, BODY_CHARACTERS) }) },
    };
  },
};
