import { type AlertMessage, alertMessageSchema, notificationTag } from '@gyd/domain/alerts/alert';
import { toMs } from '@gyd/domain/time';
import * as z from 'zod/mini';
import { readRecord, writeRecord } from '../storage/records';

const RECORD = 'alertsSeen';
const KEPT = 20;

/**
 * Gives the function that notes an alert, and answers with the one that makes it old news: its own first copy, or a
 * later one of its kind, since pushes keep no order. They are stored, because each push may start the app anew.
 */
export function createSeenAlerts() {
  let loading: Promise<AlertMessage[]> | undefined;
  return async (message: AlertMessage): Promise<AlertMessage | undefined> => {
    const seen = await (loading ??= readRecord(RECORD, z.array(alertMessageSchema)).then((stored) => stored ?? []));
    const known = seen.find(
      (it) =>
        notificationTag(it) === notificationTag(message) &&
        (toMs(it.at) > toMs(message.at) || (it.id === message.id && it.body === message.body)),
    );
    if (known) return known;
    seen.unshift(message);
    seen.splice(KEPT);
    void writeRecord(RECORD, seen);
  };
}
