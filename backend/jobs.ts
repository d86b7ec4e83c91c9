import { type Clock, DAY, MINUTE, SECOND } from '@gyd/domain/time';
import { createDispatcher } from './alerts/dispatcher';
import { gatewaySender } from './alerts/gatewaySender';
import { deleteMessagesBefore, recordingSender } from './alerts/recordingSender';
import type { Config } from './core/config';
import { postgresLeadership, soleLeadership } from './core/leadership';
import { faultReporter, type Log } from './core/log';
import { createLoop } from './core/loop';
import type { Database } from './core/tables';
import { deleteDevicesSilentSince } from './devices/queries';
import { createPoller } from './feed/poller';
import type { Source } from './feed/source';
import type { FlightCache } from './flights/cache';
import { dropOldFlights } from './flights/retention';

const TIDY_EVERY = MINUTE;
const LEAD_CHECK_EVERY = SECOND / 2;

interface Parts {
  config: Config;
  db: Database;
  cache: FlightCache;
  source: Source;
  clock: Clock;
  log: Log;
  /** Jobs then run only through `runOnce`, so that a test decides when time passes. */
  manual: boolean;
}

/** The work that runs by itself. Only the leading instance polls, sends and tidies; the others reload what it commits. */
export function createJobs({ config, db, cache, source, clock, log, manual }: Parts) {
  const leadership = config.databaseUrl ? postgresLeadership(config.databaseUrl) : soleLeadership;
  let leads = false;
  let hasStarted = false;
  let tidiedAt = 0;

  /** A job that returns false had nothing to do, which says nothing about whether its fault is over. */
  function job(subject: string, every: number, run: (stopped: AbortSignal) => Promise<boolean | void>) {
    const fault = faultReporter(log, subject);
    const attempt = async (stopped: AbortSignal) => void ((await run(stopped)) !== false && fault.recovered());
    return { ...createLoop(manual ? null : every, attempt, fault.failed), fault };
  }

  const { gatewayUrl: url, appId, gatewayPatience: patience } = config;
  const local = recordingSender(db);
  const senders = { local, phones: url ? gatewaySender({ url, appId, clock, patience }) : local };
  const dispatcher = createDispatcher({ db, cache, clock, log, senders, maySend: () => leads });
  const sending = job('Noting alerts', SECOND, manual ? dispatcher.finish : dispatcher.round);
  const poll = createPoller({ db, cache, source, clock, log, staleAfter: config.staleAfter });

  async function tidy() {
    const now = clock();
    if (now - tidiedAt < TIDY_EVERY) return;
    tidiedAt = now;
    await dropOldFlights(db, cache, now);
    await deleteDevicesSilentSince(db, now - 7 * DAY);
    await deleteMessagesBefore(db, now - 2 * DAY);
  }

  const polling = job('Reading the source', config.pollEvery, async (stopped) => {
    if (!leads) return false;
    try {
      await poll(stopped);
    } finally {
      if (!manual) void sending.runNow();
      // Tidying changes flights too, so it takes turns with the reads.
      await tidy().catch((error: Error) => log(`Tidying failed: ${error.message}`));
    }
    return true;
  });

  const readingPages = job('Reading a flight’s page', SECOND, async (stopped) => {
    if (leads) await source.readNextPage?.(stopped);
    return false;
  });

  const leading = job('Reaching the database', LEAD_CHECK_EVERY, async () => {
    const led = leads;
    const holds = await leadership.claim().catch((error: unknown) => {
      leads = false;
      throw error;
    });
    if (!led || !holds) await cache.reload();
    leads = holds;
    if (leads && !led && hasStarted) void polling.runNow();
  });

  return {
    get leads() {
      return leads;
    },
    get sourceFault() {
      return polling.fault.current;
    },
    get sendingFault() {
      return dispatcher.fault;
    },
    get lastSentAt() {
      return dispatcher.lastSentAt;
    },
    /** Runs every job once, in order. Unless the jobs are manual, each then repeats by itself. */
    async runOnce() {
      await leading.runNow();
      hasStarted = !manual;
      await polling.runNow();
      await sending.runNow();
      await readingPages.runNow();
    },
    async stop() {
      await Promise.all([
        dispatcher.stop().catch(sending.fault.failed),
        ...[polling, readingPages, sending].map((loop) => loop.stop()),
      ]);
      // The lead is kept until the last send is noted, so that no other instance repeats it.
      await leading.stop();
      await leadership.release();
    },
  };
}

export type Jobs = ReturnType<typeof createJobs>;
