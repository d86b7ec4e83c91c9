import { type Clock, toIso } from '@gyd/domain/time';
import type { FastifyInstance } from 'fastify';
import { countOwedAlerts } from './alerts/queries';
import { serve } from './core/http';
import type { Database } from './core/tables';
import type { Source } from './feed/source';
import type { Airport } from './flights/airport';
import type { Jobs } from './jobs';

interface Parts {
  db: Database;
  airport: Airport;
  source: Source;
  jobs: Jobs;
  clock: Clock;
  staleAfter: number;
}

export function healthRoute(app: FastifyInstance, { db, airport, source, jobs, clock, staleAfter }: Parts): void {
  serve(app, 'health', async () => {
    const reading = airport.state?.reading;
    return {
      status: !reading ? 'starting' : clock() - reading.readAt > staleAfter ? 'stale' : 'ok',
      source: source.name,
      demo: reading ? reading.scope !== 'live' : source.name === 'demo',
      lastGoodRead: reading ? toIso(reading.readAt) : null,
      lastError: jobs.sourceFault,
      rowsSkipped: reading?.rowsSkipped ?? 0,
      alertsWaiting: await countOwedAlerts(db),
      polling: jobs.leads,
    };
  });
}
