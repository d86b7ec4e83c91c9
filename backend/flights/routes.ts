import { freshnessHeaders } from '@gyd/domain/api/freshness';
import { bakuDate, type Clock, dateOfDay, readDay, toIso } from '@gyd/domain/time';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { ApiError } from '../core/errors';
import { serve } from '../core/http';
import type { Database } from '../core/tables';
import type { Airport } from './airport';
import { asServed, boardBytes } from './boards';
import { historyOf } from './queries';

interface Parts {
  db: Database;
  airport: Airport;
  clock: Clock;
  staleAfter: number;
}

const acceptsGzip = (header = '') => /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/.test(header);

export function flightRoutes(app: FastifyInstance, { db, airport, clock, staleAfter }: Parts): void {
  /** The flights to answer from; the reply is told how fresh they are. */
  function stateFor(reply: FastifyReply) {
    const { state } = airport;
    if (!state) throw new ApiError(503, 'source_unavailable', 'The flight source has not been read yet.');
    const { readAt, scope, revision } = state.reading;
    reply.headers(
      freshnessHeaders(
        { fetchedAt: toIso(readAt), staleAt: readAt + staleAfter, demo: scope !== 'live' },
        revision,
        clock(),
      ),
    );
    return state;
  }

  function flightFor(id: string, reply: FastifyReply) {
    const state = stateFor(reply);
    const flight = state.flights.get(id)?.flight;
    if (!flight) throw new ApiError(404, 'unknown_flight', 'No flight has this id.');
    return { state, flight };
  }

  serve(app, 'board', ({ params, reply }) => {
    const today = bakuDate(clock());
    const day = readDay(params.day, today);
    if (!day)
      throw new ApiError(400, 'day_out_of_range', `The board covers yesterday, today (${today}) and tomorrow in Baku.`);
    const { plain, gzip } = boardBytes(stateFor(reply), dateOfDay(day, today), params.direction);
    reply.header('vary', 'accept-encoding');
    if (!acceptsGzip(reply.request.headers['accept-encoding'])) return plain;
    reply.header('content-encoding', 'gzip');
    return gzip;
  });

  serve(app, 'flight', ({ params, reply }) => {
    const { flight, state } = flightFor(params.id, reply);
    return asServed(flight, state);
  });

  serve(app, 'history', ({ params, reply }) =>
    historyOf(db, flightFor(params.id, reply).state.reading.scope, params.id),
  );
}
