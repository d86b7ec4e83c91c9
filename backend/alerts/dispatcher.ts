import { setImmediate as nextTurn } from 'node:timers/promises';
import { stillHolds } from '@gyd/domain/alerts/announce';
import { wordAlert } from '@gyd/domain/alerts/wording';
import type { Flight } from '@gyd/domain/flights/flight';
import { shownTime } from '@gyd/domain/flights/phase';
import { translatorFor } from '@gyd/domain/i18n/translator';
import { type Clock, HOUR, MINUTE, SECOND, toIso, toMs } from '@gyd/domain/time';
import { inChunks } from '../core/database';
import { messageOf } from '../core/log';
import { backOff } from '../core/loop';
import type { Database } from '../core/tables';
import { deleteDevices } from '../devices/queries';
import type { Airport } from '../flights/airport';
import { type Audience, dueAlerts, type OwedAlert, postponeAlert, revisionOf, settleAlert } from './queries';
import { type Delivery, type PushSender, type Refusal, SEND_LIMITS } from './sender';

const ALERTS_PER_ROUND = 1500;

interface Parts {
  db: Database;
  airport: Airport;
  clock: Clock;
  sender: PushSender;
  audience: Audience;
}

/** An alert and those of its followers who get it in the same words. */
interface Group {
  alert: OwedAlert;
  tokens: string[];
}

function groupAlike(owed: OwedAlert[]): Group[] {
  const groups = new Map<string, Group>();
  for (const alert of owed) {
    const key = [alert.id, alert.language, alert.quiet, alert.attempts, alert.from].join();
    if (!groups.has(key)) groups.set(key, { alert, tokens: [] });
    groups.get(key)?.tokens.push(alert.token);
  }
  return [...groups.values()].flatMap(({ alert, tokens }) =>
    inChunks(tokens, SEND_LIMITS.tokens).map((chunk) => ({ alert, tokens: chunk })),
  );
}

/** Worded as it is sent, so that an alert that waited states today's gate. Null once it is overtaken or too late. */
function deliveryFor({ alert, tokens }: Group, flight: Flight | undefined, now: number): Delivery | null {
  if (!flight || !stillHolds(alert.kind, flight)) return null;
  const expiresAt = Math.max(alert.at, toMs(shownTime(flight))) + HOUR;
  if (expiresAt <= now) return null;
  const { id, kind, flightId, from } = alert;
  const quiet = alert.quiet === 1;
  const text = wordAlert(translatorFor(alert.language), { kind, from, quiet }, flight);
  return { message: { id, at: toIso(alert.at), kind, flightId, ...text, quiet }, tokens, expiresAt };
}

async function sendGroups(
  { db, airport, clock, sender }: Parts,
  groups: Group[],
  signal: AbortSignal,
): Promise<Refusal[]> {
  const planned = groups.map((group) => ({
    ...group,
    delivery: deliveryFor(group, airport.state?.flights.get(group.alert.flightId)?.flight, clock()),
  }));
  const deliveries = planned.flatMap(({ delivery }) => delivery ?? []);
  const refuseAll = (error: unknown) =>
    deliveries.flatMap((delivery) =>
      delivery.tokens.map((token) => ({ delivery, token, reason: messageOf(error), isDead: false })),
    );
  const refusals = deliveries.length > 0 ? await sender.send(deliveries, signal).catch(refuseAll) : [];

  await db.transaction().execute(async (tx) => {
    for (const { alert, tokens, delivery } of planned) {
      const again = new Set(
        refusals.filter((refusal) => refusal.delivery === delivery && !refusal.isDead).map(({ token }) => token),
      );
      const settled = tokens.filter((token) => !again.has(token));
      if (settled.length > 0) await settleAlert(tx, alert.id, settled);
      if (again.size > 0)
        await postponeAlert(tx, alert.id, [...again], clock() + backOff(alert.attempts + 1, SECOND, MINUTE));
    }
  });
  await deleteDevices(
    db,
    refusals.filter(({ isDead }) => isDead).map(({ token }) => token),
  );
  return refusals.filter(({ isDead }) => !isDead);
}

/** Sends all that is due, and tells whether there was any. Rejects with the reason if some has to be tried again. */
export async function dispatchAlerts(parts: Parts, stopped: AbortSignal): Promise<boolean> {
  const { db, airport, clock, audience } = parts;
  const startedAt = clock();
  let refused: Refusal | undefined;
  let hasSent = false;
  while (airport.state && !stopped.aborted) {
    const { scope, revision } = airport.state.reading;
    const due = await dueAlerts(db, scope, audience, startedAt, ALERTS_PER_ROUND);
    // An alert can be read between its commit and the moment that its flight shows in memory. It waits for that.
    const owed = due.filter(({ id }) => revisionOf(id) <= revision);
    if (owed.length === 0) break;
    hasSent = true;
    for (const groups of inChunks(groupAlike(owed), SEND_LIMITS.deliveries)) {
      refused = (await sendGroups(parts, groups, stopped))[0] ?? refused;
      await nextTurn();
    }
  }
  if (refused) throw new Error(refused.reason);
  return hasSent;
}
