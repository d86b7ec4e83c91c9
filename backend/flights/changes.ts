import { type Freshness, freshnessHeaders, secondsLeft } from '@gyd/domain/api/freshness';
import { CHANGES_HELD_FOR, type ReplyOf } from '@gyd/domain/api/routes';
import type { Clock } from '@gyd/domain/time';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { ApiError } from '../core/errors';
import { serve } from '../core/http';
import { LIMITS } from '../core/limits';
import { asServed } from './boards';
import type { FlightCache } from './cache';
import { freshnessOf, staleAtOf } from './freshness';
import { type Answer, sharedReply } from './sharedReplies';
import type { AirportState } from './state';

const POLL_AFTER_SECONDS = 60;
/** Clients that are answered within this many milliseconds of each other get the same bytes, time and all. */
const ANSWER_SHARED_FOR = 100;

interface Parts {
  cache: FlightCache;
  clock: Clock;
  staleAfter: number;
}

/** The flights that changed after a revision, or "start over" where they would not tell the whole story. */
function changesSince(since: number, state: AirportState, staleAfter: number, now: number): Answer {
  const { revision, earlierRevisions } = state.status;
  const changed = [...state.flights.values()].filter((stored) => stored.revision > since);
  const isKnown = since === revision || earlierRevisions.includes(since);
  const startOver = !isKnown || changed.length > LIMITS.changedFlights;
  const [dep, arr] = [freshnessOf(state.status, 'dep', staleAfter), freshnessOf(state.status, 'arr', staleAfter)];
  const asBoard = ({ fetchedAt, staleAt }: Freshness) => ({ fetchedAt, freshFor: secondsLeft(staleAt, now) });
  const body: ReplyOf<'changes'> = {
    revision,
    startOver,
    flights: startOver ? [] : changed.map(({ flight }) => asServed(flight, state)),
    boards: { dep: asBoard(dep), arr: asBoard(arr) },
  };
  return { headers: freshnessHeaders(arr.staleAt < dep.staleAt ? arr : dep, revision, now), body };
}

/** Gives a function that holds a request until there is a new revision, its time is up, or either side is leaving. */
function changeHolder(app: FastifyInstance, cache: FlightCache) {
  const held = new Set<() => void>();
  let isClosing = false;
  const releaseAll = () => held.forEach((release) => release());
  cache.onRevision(releaseAll);
  app.addHook('preClose', (done) => {
    isClosing = true;
    releaseAll();
    done();
  });

  return async (reply: FastifyReply, atMost: number): Promise<void> => {
    if (held.size >= LIMITS.heldRequests) {
      reply.header('retry-after', POLL_AFTER_SECONDS);
      throw new ApiError(503, 'too_many_waiting', `Over ${LIMITS.heldRequests} requests are waiting. Poll /flights.`);
    }
    if (!isClosing) {
      await new Promise<void>((resolve) => {
        const release = () => {
          held.delete(release);
          clearTimeout(timer);
          resolve();
        };
        const timer = setTimeout(release, Math.min(atMost, CHANGES_HELD_FOR));
        held.add(release);
        reply.raw.once('close', release);
      });
    }
    if (isClosing) reply.header('connection', 'close');
  };
}

export function changesRoute(app: FastifyInstance, { cache, clock, staleAfter }: Parts): void {
  const holdUntilNews = changeHolder(app, cache);

  serve(app, 'changes', async ({ params, reply }) => {
    const since = Number(params.since);
    // The client may have heard from an instance that is a moment ahead of this one.
    if (since > cache.stateToServe.status.revision) await cache.reload();
    const { revision, boards } = cache.stateToServe.status;
    if (since === revision) {
      const freshFor = Object.values(boards).map((board) => staleAtOf(board, staleAfter) - clock());
      await holdUntilNews(reply, Math.min(...freshFor.filter((ms) => ms > 0)));
    }
    const [state, now] = [cache.stateToServe, clock()];
    const key = `${since} ${Math.floor(now / ANSWER_SHARED_FOR)}`;
    return sharedReply(reply, state, key, () => changesSince(since, state, staleAfter, now));
  });
}
