import { setTimeout as sleep } from 'node:timers/promises';
import { firstTold } from '@gyd/domain/alerts/told';
import { parseFlightId } from '@gyd/domain/flights/id';
import { addDays, bakuDate, type Clock, MINUTE, SECOND } from '@gyd/domain/time';
import type { FastifyInstance } from 'fastify';
import { isWaiting } from '../alerts/queries';
import { recordedMessages } from '../alerts/recordingSender';
import { kindOfToken } from '../alerts/sender';
import { ApiError } from '../core/errors';
import { serve } from '../core/http';
import type { Database } from '../core/tables';
import { DAYS_AHEAD } from '../feed/plausibility';
import type { FlightCache } from '../flights/cache';
import { deleteDevices, type NewFollow, saveDevice } from './queries';
import { followRoom } from './room';

const RETRY_WHEN_FULL_SECONDS = 60;
const WAIT_FOR_MESSAGES = { first: 10, most: 2 * SECOND };

interface Parts {
  db: Database;
  cache: FlightCache;
  clock: Clock;
  writesPerMinute: number;
  storedFollows: number;
  refusesPhones: boolean;
}

export function deviceRoutes(app: FastifyInstance, parts: Parts): void {
  const { db, cache, clock, writesPerMinute, storedFollows, refusesPhones } = parts;
  const takeRoom = followRoom(db, storedFollows, clock);
  const limited = { onRequest: app.rateLimit({ max: writesPerMinute, timeWindow: MINUTE }) };

  /**
   * A flight that is known, or that the source may yet list. Any other id is left out, and no error: a phone's list
   * may hold one that was dropped here, which must not cost it the rest.
   */
  function canBeFollowed(id: string): boolean {
    const [date, today] = [parseFlightId(id)?.date ?? '', bakuDate(clock())];
    return cache.find(id) !== undefined || (date >= addDays(today, -1) && date <= addDays(today, DAYS_AHEAD));
  }

  /** A phone knows the flight as it is now. An activity is told nothing yet, and so is sent its card. */
  function newFollow(token: string, id: string): NewFollow {
    const stored = cache.find(id);
    const isKnown = stored && kindOfToken(token) !== 'activity';
    return {
      flight_id: stored?.flight.id ?? id,
      told: isKnown ? JSON.stringify(firstTold(stored.flight)) : null,
      told_revision: isKnown ? stored.newsRevision : 0,
    };
  }

  serve(
    app,
    'register',
    async ({ params: { token }, body, reply }) => {
      if (refusesPhones && kindOfToken(token) !== 'local' && body.flightIds.length > 0)
        throw new ApiError(503, 'alerts_unavailable', 'This server has no push gateway, so it cannot alert a phone.');
      const follows = [...new Set(body.flightIds)].filter(canBeFollowed).map((id) => newFollow(token, id));
      if (follows.length === 0) return deleteDevices(db, [token]);
      if (!(await takeRoom(token, follows.length))) {
        reply.header('retry-after', RETRY_WHEN_FULL_SECONDS);
        throw new ApiError(503, 'storage_full', `The server holds its limit of ${storedFollows} follows.`);
      }
      return saveDevice(db, token, body, follows, cache.state?.status.scope ?? null, clock());
    },
    limited,
  );
  serve(app, 'unregister', ({ params }) => deleteDevices(db, [params.token]), limited);

  // A browser asks the moment that it sees a change, which is a moment before the change's alert is recorded.
  serve(app, 'messages', async ({ params: { token } }) => {
    for (let pause = WAIT_FOR_MESSAGES.first; pause < WAIT_FOR_MESSAGES.most; pause *= 2) {
      if (!cache.state || !(await isWaiting(db, cache.state.status.scope, token))) break;
      await sleep(pause);
    }
    return recordedMessages(db, token);
  });
}
