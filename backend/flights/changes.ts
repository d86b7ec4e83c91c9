import { CHANGES_HELD_FOR } from '@gyd/domain/api/routes';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { ApiError } from '../core/errors';
import { LIMITS } from '../core/limits';
import { asServed } from './boards';
import type { FlightCache } from './cache';
import type { AirportState } from './state';

const POLL_AFTER_SECONDS = 60;

/** The flights that changed after a revision, or "start over" where they would not tell the whole story. */
export function changesSince(state: AirportState, since: number) {
  const { revision, oldestRevision } = state.status;
  const changed = [...state.flights.values()].filter((stored) => stored.revision > since);
  const startOver = since < oldestRevision || since > revision || changed.length > LIMITS.changedFlights;
  return { revision, startOver, flights: startOver ? [] : changed.map(({ flight }) => asServed(flight, state)) };
}

/** Gives a function that holds a request until there is a new revision, its time is up, or either side is leaving. */
export function changeHolder(app: FastifyInstance, cache: FlightCache) {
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
