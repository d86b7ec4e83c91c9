import { type AlertMessage, notificationTag } from '@gyd/domain/alerts/alert';
import { channelOf, isDrawnByAndroid } from '@gyd/domain/alerts/android';
import { ACTIVITY_NAME, type FlightGlance } from '@gyd/domain/glance/card';
import { HOUR, SECOND } from '@gyd/domain/time';

/** With the limit on a feed's texts, this keeps any payload under the 4,096 bytes that phones take. */
const BODY_CHARACTERS = 400;
/** iOS keeps an activity on the Lock Screen no longer than this. */
const ACTIVITY_LIFE = 12 * HOUR;

const PLATFORMS = { ios: 1, android: 2 };

interface Alert {
  message: AlertMessage;
  /** After this a phone that comes online should not get it. */
  expiresAt: number;
}

const seconds = (ms: number) => Math.floor(ms / SECOND);

function iosAlert({ message: { title, body, ...facts }, expiresAt }: Alert, appId: string) {
  return {
    topic: appId,
    push_type: 'alert',
    priority: 'high',
    title,
    message: body,
    ...(facts.quiet ? { interruption_level: 'passive' } : { sound: 'default' }),
    // The first wakes the app to refresh the flight; the second lets its extension apply the alert switches.
    content_available: true,
    mutable_content: true,
    collapse_id: notificationTag(facts),
    'thread-id': facts.flightId,
    expiration: seconds(expiresAt),
    data: { body: facts },
  };
}

/**
 * Always a data message, since only that also runs the app's background task. expo-notifications draws one that has
 * a `title` at once, without JavaScript, so a kind that the user can switch off keeps its words inside `body`.
 */
function androidAlert({ message, expiresAt }: Alert, now: number) {
  const { title, body, ...facts } = message;
  return {
    android: {
      // gorush before 1.21.3 drops a top-level priority. Android demotes an app whose urgent messages disturb nobody.
      priority: message.quiet ? 'normal' : 'high',
      ttl: `${Math.max(1, seconds(expiresAt - now))}s`,
    },
    data: isDrawnByAndroid(message)
      ? { title, message: body, tag: notificationTag(facts), channelId: channelOf(facts), body: JSON.stringify(facts) }
      : { body: JSON.stringify(message) },
  };
}

/** An alert in gorush's format, laid out as expo-notifications reads it. The tokens are bare, without our prefix. */
export function alertNotification(
  platform: keyof typeof PLATFORMS,
  tokens: string[],
  { message, expiresAt }: Alert,
  appId: string,
  now: number,
) {
  const alert = { message: { ...message, body: message.body.slice(0, BODY_CHARACTERS) }, expiresAt };
  return {
    tokens,
    platform: PLATFORMS[platform],
    ...(platform === 'ios' ? iosAlert(alert, appId) : androidAlert(alert, now)),
  };
}

/** A live activity's update or end in gorush's format, with the state that expo-widgets decodes. It makes no sound. */
export function activityNotification(
  tokens: string[],
  { card, staleAt, isOver, isRenewal = false }: FlightGlance & { isRenewal?: boolean },
  appId: string,
  now: number,
) {
  return {
    tokens,
    platform: PLATFORMS.ios,
    topic: `${appId}.push-type.liveactivity`,
    push_type: 'liveactivity',
    // Apple rations urgent updates, so one that only moves the "as of" time is not.
    priority: isRenewal && !isOver ? 'normal' : 'high',
    event: isOver ? 'end' : 'update',
    // iOS ignores an update that is older than the one it shows.
    timestamp: seconds(now),
    'stale-date': seconds(staleAt),
    // An ended activity can no longer be marked stale, so it goes instead.
    ...(isOver && { 'dismissal-date': seconds(staleAt) }),
    expiration: seconds(now + ACTIVITY_LIFE),
    'content-state': { name: ACTIVITY_NAME, props: JSON.stringify(card) },
  };
}
