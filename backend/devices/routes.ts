import { setTimeout as sleep } from 'node:timers/promises';
import { firstTold } from '@gyd/domain/alerts/told';
import { type Clock, MINUTE, SECOND } from '@gyd/domain/time';
import type { FastifyInstance } from 'fastify';
import { isWaiting } from '../alerts/queries';
import { recordedMessages } from '../alerts/recordingSender';
import { kindOfToken } from '../alerts/sender';
import { serve } from '../core/http';
import type { Database } from '../core/tables';
import type { FlightCache } from '../flights/cache';
import { deleteDevices, type NewFollow, saveDevice } from './queries';

const WAIT_FOR_MESSAGES = { first: 10, most: 2 * SECOND };

interface Parts {
  db: Database;
  cache: FlightCache;
  clock: Clock;
  writesPerMinute: number;
}

export function deviceRoutes(app: FastifyInstance, { db, cache, clock, writesPerMinute }: Parts): void {
  const limited = { onRequest: app.rateLimit({ max: writesPerMinute, timeWindow: MINUTE }) };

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
    ({ params: { token }, body }) => {
      const follows = body.flightIds.map((id) => newFollow(token, id));
      return follows.length === 0
        ? deleteDevices(db, [token])
        : saveDevice(db, token, body, follows, cache.state?.status.scope ?? null, clock());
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
