import { freshnessHeaders } from '@gyd/domain/api/freshness';
import type { Direction } from '@gyd/domain/flights/flight';
import { parseFlightId } from '@gyd/domain/flights/id';
import { bakuDate, type Clock, dateOfDay, readDay } from '@gyd/domain/time';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { ApiError } from '../core/errors';
import { serve } from '../core/http';
import type { Database } from '../core/tables';
import { asServed, boardOf } from './boards';
import type { FlightCache } from './cache';
import { freshnessOf } from './freshness';
import { historyOf } from './queries';
import { sharedReply } from './sharedReplies';

interface Parts {
  db: Database;
  cache: FlightCache;
  clock: Clock;
  staleAfter: number;
}

export function flightRoutes(app: FastifyInstance, { db, cache, clock, staleAfter }: Parts): void {
  /** The flights to answer from; the reply is told how fresh those of its direction are. */
  function stateFor(reply: FastifyReply, direction: Direction) {
    const state = cache.stateToServe;
    reply.headers(freshnessHeaders(freshnessOf(state.status, direction, staleAfter), state.status.revision, clock()));
    return state;
  }

  function flightFor(id: string, reply: FastifyReply) {
    const state = stateFor(reply, parseFlightId(id)?.direction ?? 'dep');
    const flight = cache.find(id)?.flight;
    if (!flight) throw new ApiError(404, 'unknown_flight', 'No flight has this id.');
    return { state, flight };
  }

  serve(app, 'board', ({ params: { direction, ...params }, reply }) => {
    const today = bakuDate(clock());
    const day = readDay(params.day, today);
    if (!day)
      throw new ApiError(400, 'day_out_of_range', `The board covers yesterday, today (${today}) and tomorrow in Baku.`);
    const [state, date] = [stateFor(reply, direction), dateOfDay(day, today)];
    return sharedReply(reply, state, `${date} ${direction}`, () => ({ body: boardOf(state, date, direction) }));
  });

  serve(app, 'flight', ({ params, reply }) => {
    const { flight, state } = flightFor(params.id, reply);
    return asServed(flight, state);
  });

  serve(app, 'history', ({ params, reply }) => {
    const { flight, state } = flightFor(params.id, reply);
    return historyOf(db, state.status.scope, flight.id);
  });
}
