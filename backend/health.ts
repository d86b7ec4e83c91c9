import { type Clock, toIso } from '@gyd/domain/time';
import type { FastifyInstance } from 'fastify';
import { countWaiting } from './alerts/queries';
import { serve } from './core/http';
import type { Database } from './core/tables';
import type { Source } from './feed/source';
import type { FlightCache } from './flights/cache';
import { lastGoodRead, staleDirections } from './flights/freshness';
import type { Jobs } from './jobs';

interface Parts {
  db: Database;
  cache: FlightCache;
  source: Source;
  jobs: Jobs;
  clock: Clock;
  staleAfter: number;
}

export function healthRoute(app: FastifyInstance, { db, cache, source, jobs, clock, staleAfter }: Parts): void {
  serve(app, 'health', async () => {
    const status = cache.state?.status;
    return {
      status: !status ? 'starting' : staleDirections(status, staleAfter, clock()).length > 0 ? 'stale' : 'ok',
      source: source.name,
      demo: status ? status.scope !== 'live' : source.name === 'demo',
      lastGoodRead: status ? toIso(lastGoodRead(status)) : null,
      lastError: jobs.sourceFault,
      rowsSkipped: status?.rowsSkipped ?? 0,
      alertsWaiting: status ? await countWaiting(db, status.scope) : 0,
      polling: jobs.leads,
    };
  });
}
