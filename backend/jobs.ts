import { type Clock, DAY, MINUTE, SECOND } from '@gyd/domain/time';
import { createDispatcher } from './alerts/dispatcher';
import { gatewaySender } from './alerts/gatewaySender';
import { deleteMessagesBefore, recordingSender } from './alerts/recordingSender';
import { senderWatch } from './alerts/senderStatus';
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
  const leadership = config.databaseUrl
    ? postgresLeadership(config.databaseUrl, () => void (manual || leading.runNow()))
    : soleLeadership;
  /** An instance acts on its lead only once it has loaded all that the last leader did. */
  let caughtUpIn: number | null = null;
  const leads = () => caughtUpIn !== null && caughtUpIn === leadership.term();
  cache.onRevision(leadership.announce);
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
  const sender = senderWatch(db, clock);
  const senders = { local, phones: url ? sender.watching(gatewaySender({ url, appId, clock, patience })) : local };
  const dispatcher = createDispatcher({ db, cache, clock, log, senders, maySend: leads });
  const saveSenderStatus = async () => void (leads() && (await sender.save()));
  const sending = job('Noting alerts', SECOND, async () => {
    await (manual ? dispatcher.finish() : dispatcher.start());
    await saveSenderStatus();
  });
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
    if (!leads()) return false;
    const term = caughtUpIn;
    try {
      await poll(stopped, () => leadership.term() === term);
    } finally {
      if (!manual) void sending.runNow();
      // Tidying changes flights too, so it takes turns with the reads.
      await tidy().catch((error: Error) => log(`Tidying failed: ${error.message}`));
    }
    return true;
  });

  const readingPages = job('Reading a flight’s page', SECOND, async (stopped) => {
    if (leads()) await source.readNextPage?.(stopped);
    return false;
  });

  const leading = job('Reaching the database', LEAD_CHECK_EVERY, async () => {
    await leadership.claim();
    if (leads()) return;
    const term = leadership.term();
    await cache.reload();
    await sender.reload();
    caughtUpIn = term;
    if (leads() && hasStarted) void polling.runNow();
  });

  return {
    sender,
    get leads() {
      return leads();
    },
    get sourceFault() {
      return leads() ? polling.fault.current : null;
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
        dispatcher.stop().then(saveSenderStatus).catch(sending.fault.failed),
        ...[polling, readingPages, sending].map((loop) => loop.stop()),
      ]);
      // The lead is kept until the last send is noted, so that no other instance repeats it.
      await leading.stop();
      await leadership.release();
    },
  };
}

export type Jobs = ReturnType<typeof createJobs>;
