import { setImmediate as nextTurn } from 'node:timers/promises';
import { oneAtATime } from '@gyd/domain/oneAtATime';
import { type Clock, SECOND } from '@gyd/domain/time';
import pLimit from 'p-limit';
import { faultReporter, type Log } from '../core/log';
import { backOff, DeadlineError } from '../core/loop';
import type { Database } from '../core/tables';
import { deleteDevicesIn } from '../devices/queries';
import type { FlightCache } from '../flights/cache';
import { type Audience, type Batch, inBatches, split } from './batches';
import { type Plan, planFor } from './plan';
import { type DueFollow, dueFollows, isAnyRetryWaiting, postpone, saveTold } from './queries';
import { kindOfToken, type PushSender, type Refusal } from './sender';

const REQUESTS_AT_ONCE = 64;
const FOLLOWS_A_ROUND = 10_000;
const FOLLOWS_AT_ONCE = 30_000;
const RETRY = { first: SECOND, most: 15 * SECOND };

interface Parts {
  db: Database;
  cache: FlightCache;
  clock: Clock;
  log: Log;
  senders: { local: PushSender; phones: PushSender };
  /** Asked before each request, since an instance can lose the lead at any moment. */
  maySend: () => boolean;
}

/** What became of some followers' turn. They get no other until it is in the database. */
interface Outcome {
  follows: DueFollow[];
  save: (tx: Database) => Promise<unknown>;
}

const keyOf = ({ token, flightId }: DueFollow) => `${token} ${flightId}`;
const tokensOf = (follows: DueFollow[]) => follows.map(({ token }) => token);

/** Tells each follower the difference between what they were last told and their flight now. */
export function createDispatcher({ db, cache, clock, log, senders, maySend }: Parts) {
  const fault = faultReporter(log, 'Sending alerts');
  const inTurn = pLimit(REQUESTS_AT_ONCE);
  const taken = new Set<string>();
  const underWay = new Set<Promise<void>>();
  const unsaved: Outcome[] = [];
  let hasSentSinceFault = false;
  let isStopping = false;
  let isAskedToLook = false;

  function note(follows: DueFollow[], save: (tx: Database, first: DueFollow) => Promise<unknown>) {
    const [first] = follows;
    if (first) unsaved.push({ follows, save: (tx) => save(tx, first) });
  }
  const noteTold = (follows: DueFollow[], { told, isUpToDate, dueAt }: Plan, newsRevision: number) =>
    note(follows, (tx, read) =>
      saveTold(tx, { ...read, newsRevision }, tokensOf(follows), {
        told,
        told_revision: isUpToDate ? newsRevision : 0,
        due_at: dueAt,
      }),
    );
  const noteGone = (follows: DueFollow[]) => note(follows, (tx) => deleteDevicesIn(tx, tokensOf(follows)));
  const noteRefused = (follows: Audience) =>
    note(follows, (tx, first) =>
      postpone(tx, first, tokensOf(follows), clock() + backOff(first.attempts + 1, RETRY.first, RETRY.most)),
    );

  function failed(reason: unknown) {
    fault.failed(reason);
    hasSentSinceFault = false;
  }

  /** Makes one request, worded from the flight as it is now. Gives back its audiences if it failed as a whole. */
  async function attempt(batch: Batch): Promise<Batch> {
    const [{ flightId, token }] = batch[0] as [DueFollow];
    const { state } = cache;
    const stored = state?.flights.get(flightId);
    if (!state || !stored || isStopping || !maySend()) {
      note(batch.flat(), () => Promise.resolve());
      return [];
    }
    const moment = { stored, readAt: state.status.boards[stored.flight.direction].readAt, now: clock() };
    const sends = batch.flatMap((audience) => {
      const plan = planFor(audience[0] as DueFollow, moment);
      if (!plan.push) noteTold(audience, plan, stored.newsRevision);
      return plan.push ? { audience, plan, push: plan.push, tokens: tokensOf(audience) } : [];
    });
    if (sends.length === 0) return [];

    const isLocal = kindOfToken(token) === 'local';
    let refusals: Refusal[];
    try {
      refusals = await senders[isLocal ? 'local' : 'phones'].send(sends);
    } catch (error) {
      failed(error);
      return sends.map(({ audience, plan }) =>
        error instanceof DeadlineError ? audience.map((follow) => ({ ...follow, maybeTold: plan.told })) : audience,
      );
    }
    const refusalOf = new Map(refusals.map((refusal) => [refusal.token, refusal]));
    for (const { audience, plan, push } of sends) {
      const accepted = audience.filter((it) => !refusalOf.has(it.token));
      if ('glance' in push && push.glance.isOver) noteGone(accepted);
      else noteTold(accepted, plan, stored.newsRevision);
      noteGone(audience.filter((it) => refusalOf.get(it.token)?.isDead));
      noteRefused(audience.filter((it) => refusalOf.get(it.token)?.isDead === false));
      if (accepted.length > 0 && !isLocal) hasSentSinceFault = true;
    }
    const refusal = refusals.find(({ isDead }) => !isDead);
    if (refusal) failed(refusal.reason);
    return [];
  }

  /** One token can fail a whole request, so a failed one is split, and split again for as long as that helps. */
  async function deliver(batch: Batch): Promise<void> {
    const send = (part: Batch) => inTurn(attempt, part).finally(nudge);
    for (let parts = [batch], isFirst = true; parts.length > 0; isFirst = false) {
      const failures = (await Promise.all(parts.map(send))).filter((part) => part.length > 0);
      const isWorthSplitting = isFirst || failures.length < parts.length;
      parts = failures.flatMap((part) => {
        if (isWorthSplitting && part.flat().length > 1) return split(part);
        part.forEach(noteRefused);
        return [];
      });
    }
  }

  /** While this fails, as on a full disk, nothing more is sent, and so nothing is sent twice. */
  async function saveOutcomes() {
    const outcomes = [...unsaved];
    if (outcomes.length > 0) {
      await db.transaction().execute(async (tx) => {
        for (const { save } of outcomes) await save(tx);
      });
    }
    unsaved.splice(0, outcomes.length);
    for (const { follows } of outcomes) for (const follow of follows) taken.delete(keyOf(follow));
    if (fault.current && hasSentSinceFault && taken.size === 0 && !(await isAnyRetryWaiting(db))) fault.recovered();
  }

  /** Saving and taking share one queue, so that no follower is taken with what they were told before the last send. */
  const round = oneAtATime(async () => {
    // SQLite never makes us wait, so rounds would otherwise follow each other with no turn for requests.
    await nextTurn();
    await saveOutcomes();
    // Looking reads the followers under way again, so the end of one request among many is no reason to.
    const shouldLook = isAskedToLook || taken.size === 0;
    isAskedToLook = false;
    const { state } = cache;
    if (!shouldLook || !state || isStopping || !maySend() || taken.size >= FOLLOWS_AT_ONCE) return;
    const due = await dueFollows(db, state.status.scope, clock(), taken.size + FOLLOWS_A_ROUND);
    const free = due.filter((follow) => {
      // A change can be read between its commit and the moment that it shows in memory. It waits for that.
      const isShown = follow.newsRevision <= (state.flights.get(follow.flightId)?.newsRevision ?? -1);
      return isShown && !taken.has(keyOf(follow)) && taken.add(keyOf(follow));
    });
    for (const batch of inBatches(free)) {
      const delivery = deliver(batch)
        .catch(failed)
        .finally(() => (underWay.delete(delivery), nudge()));
      underWay.add(delivery);
    }
  });

  /** A round that fails here fails again, and is reported, when the job next runs one. */
  function nudge() {
    round().catch(() => {});
  }

  function start() {
    isAskedToLook = true;
    return round();
  }

  async function finish() {
    await start();
    do {
      await Promise.all(underWay);
      await start();
    } while (underWay.size > 0 || unsaved.length > 0);
  }

  return {
    /** Starts all that is due, without waiting for it. */
    start,
    /** Resolves when all that is due has been tried. */
    finish,
    /** Lets the requests under way end, since one cut short would be sent again. */
    stop() {
      isStopping = true;
      return finish();
    },
  };
}
