import { type Clock, MINUTE } from '@gyd/domain/time';
import type { FastifyInstance } from 'fastify';
import { recordedMessages } from '../alerts/recordingSender';
import { serve } from '../core/http';
import type { Database } from '../core/tables';
import type { Airport } from '../flights/airport';
import { deleteDevices, saveDevice } from './queries';

interface Parts {
  db: Database;
  airport: Airport;
  clock: Clock;
  writesPerMinute: number;
}

export function deviceRoutes(app: FastifyInstance, { db, airport, clock, writesPerMinute }: Parts): void {
  const limited = { onRequest: app.rateLimit({ max: writesPerMinute, timeWindow: MINUTE }) };

  serve(
    app,
    'register',
    ({ params: { token }, body }) =>
      body.flightIds.length === 0
        ? deleteDevices(db, [token])
        : saveDevice(db, token, body, airport.state?.reading.scope ?? null, clock()),
    limited,
  );
  serve(app, 'unregister', ({ params }) => deleteDevices(db, [params.token]), limited);
  serve(app, 'messages', ({ params }) => recordedMessages(db, params.token));
}
