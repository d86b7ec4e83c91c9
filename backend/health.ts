import type { ReplyOf } from '@gyd/domain/api/routes';
import { type Clock, toIso } from '@gyd/domain/time';
import type { FastifyInstance } from 'fastify';
import { countWaiting, isAnyRetryWaiting } from './alerts/queries';
import { ApiError } from './core/errors';
import { serve } from './core/http';
import { LIMITS } from './core/limits';
import { withDeadline } from './core/loop';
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
  gatewayUrl?: string;
}

/** `/health` describes the server. `/ready` says by its status alone whether someone has to look. */
export function healthRoutes(app: FastifyInstance, { db, cache, source, jobs, clock, staleAfter, gatewayUrl }: Parts) {
  function senderHealth(): ReplyOf<'health'>['sender'] {
    if (!gatewayUrl) return { state: 'none', lastGoodSend: null, lastError: null };
    const { lastSentAt, failure } = jobs.sender.status;
    return {
      state: failure ? 'failing' : lastSentAt === null ? 'untried' : 'ok',
      lastGoodSend: lastSentAt === null ? null : toIso(lastSentAt),
      lastError: failure?.reason ?? null,
    };
  }

  function sourceHealth(): ReplyOf<'health'>['status'] {
    const status = cache.state?.status;
    return !status ? 'starting' : staleDirections(status, staleAfter, clock()).length > 0 ? 'stale' : 'ok';
  }

  serve(app, 'health', async () => {
    const [status, sender, ofSource] = [cache.state?.status, senderHealth(), sourceHealth()];
    return {
      status: ofSource === 'ok' && sender.state === 'failing' ? 'alerts_failing' : ofSource,
      source: source.name,
      demo: status ? status.scope !== 'live' : source.name === 'demo',
      lastGoodRead: status ? toIso(lastGoodRead(status)) : null,
      lastError: jobs.sourceFault ?? sender.lastError,
      rowsSkipped: status?.rowsSkipped ?? 0,
      alertsWaiting: status ? await countWaiting(db, status.scope) : 0,
      polling: jobs.leads,
      sender,
    };
  });

  serve(app, 'ready', async () => {
    const notReady = (code: string, what: string, cause?: string | null) =>
      new ApiError(503, code, cause ? `${what}: ${cause}.` : `${what}.`);
    const isRetrying = await withDeadline(LIMITS.readyCheck, null, () => isAnyRetryWaiting(db)).catch(() => {
      throw notReady('database_unavailable', 'The database does not answer');
    });
    const ofSource = sourceHealth();
    if (ofSource === 'starting')
      throw notReady('source_unavailable', 'The flight source has not been read yet', jobs.sourceFault);
    if (ofSource === 'stale') throw notReady('stale', 'The flights are out of date', jobs.sourceFault);
    // With nothing left to send, nothing could show that the gateway works again.
    if (gatewayUrl && isRetrying && jobs.sender.keepsFailing)
      throw notReady('alerts_failing', 'Alerts keep failing', senderHealth().lastError);
    return { status: 'ready' as const };
  });
}
