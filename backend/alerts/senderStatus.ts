import { type Clock, SECOND } from '@gyd/domain/time';
import { messageOf } from '../core/log';
import type { Database } from '../core/tables';
import type { PushSender } from './sender';

/** Sends that have failed for this long, with none taken between them, are more than a hiccup. */
const KEEPS_FAILING_AFTER = 5 * SECOND;

/** Anyone can register a made-up token, so these refusals say little about a gateway that has worked before. */
const BAD_TOKEN = /BadDeviceToken|DeviceTokenNotForTopic|registration.token|SenderId.?mismatch/i;

interface SenderStatus {
  /** When the gateway last took a push. */
  lastSentAt: number | null;
  /** The failed sends since then. */
  failure: { reason: string; firstAt: number; lastAt: number } | null;
}

/** How the sends to phones are going. The leader stores it, so that it outlasts a restart and every instance knows it. */
export function senderWatch(db: Database, clock: Clock) {
  let status: SenderStatus = { lastSentAt: null, failure: null };
  let stored = status;

  function failed(reason: string) {
    status = { ...status, failure: { reason, firstAt: status.failure?.firstAt ?? clock(), lastAt: clock() } };
  }

  return {
    get status() {
      return status;
    },
    get keepsFailing() {
      return status.failure !== null && status.failure.lastAt - status.failure.firstAt >= KEEPS_FAILING_AFTER;
    },
    watching: (sender: PushSender): PushSender => ({
      async send(deliveries) {
        const refusals = await sender.send(deliveries).catch((error: unknown) => {
          failed(messageOf(error));
          throw error;
        });
        const refused = new Set(refusals.map(({ token }) => token));
        const hasWorked = status.lastSentAt !== null;
        const fault = refusals.find(({ isDead, reason }) => !isDead && !(hasWorked && BAD_TOKEN.test(reason)));
        if (deliveries.some(({ tokens }) => tokens.some((token) => !refused.has(token))))
          status = { lastSentAt: clock(), failure: null };
        else if (fault) failed(fault.reason);
        return refusals;
      },
    }),
    async save() {
      if (status === stored) return;
      const [saving, row] = [status, { status: JSON.stringify(status) }];
      await db
        .insertInto('senders')
        .values({ name: 'gateway', ...row })
        .onConflict((conflict) => conflict.column('name').doUpdateSet(row))
        .execute();
      stored = saving;
    },
    async reload() {
      const row = await db.selectFrom('senders').select('status').executeTakeFirst();
      if (row) status = stored = JSON.parse(row.status) as SenderStatus;
    },
  };
}
