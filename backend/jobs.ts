import { type Clock, DAY, MINUTE, SECOND } from '@gyd/domain/time';
import { dispatchAlerts } from './alerts/dispatcher';
import { gatewaySender } from './alerts/gatewaySender';
import { type Audience, deleteAlertsBefore } from './alerts/queries';
import { recordingSender } from './alerts/recordingSender';
import type { PushSender } from './alerts/sender';
import type { Config } from './core/config';
import { postgresLeadership, soleLeadership } from './core/leadership';
import { faultReporter, type Log } from './core/log';
import { createLoop } from './core/loop';
import type { Database } from './core/tables';
import { deleteDevicesSilentSince } from './devices/queries';
import { poll } from './feed/poller';
import type { Source } from './feed/source';
import type { Airport } from './flights/airport';
import { dropOldFlights } from './flights/retention';

const TIDY_EVERY = MINUTE;
const LEAD_CHECK_EVERY = SECOND / 2;

interface Parts {
  config: Config;
  db: Database;
  airport: Airport;
  source: Source;
  clock: Clock;
  log: Log;
  /** Jobs then run only through `runOnce`, so that a test decides when time passes. */
  manual: boolean;
}

/** The work that runs by itself. Only the leading instance polls, sends and tidies; the others reload what it commits. */
export function createJobs({ config, db, airport, source, clock, log, manual }: Parts) {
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

  const senders: [Audience, PushSender][] = config.gatewayUrl
    ? [
        ['local', recordingSender(db)],
        ['phones', gatewaySender(config.gatewayUrl, config.appId, clock)],
      ]
    : [['all', recordingSender(db)]];
  const sending = senders.map(([audience, sender]) =>
    job(
      'Sending alerts',
      SECOND,
      async (stopped) => leads && dispatchAlerts({ db, airport, clock, sender, audience }, stopped),
    ),
  );
  const sendNow = () => Promise.all(sending.map((loop) => loop.runNow()));

  async function tidy() {
    const now = clock();
    if (now - tidiedAt < TIDY_EVERY) return;
    tidiedAt = now;
    await dropOldFlights(db, airport, now);
    await deleteDevicesSilentSince(db, now - 7 * DAY);
    await deleteAlertsBefore(db, now - 2 * DAY);
  }

  const polling = job('Reading the source', config.pollEvery, async (stopped) => {
    if (!leads) return false;
    try {
      await poll({ db, airport, source, clock, staleAfter: config.staleAfter }, stopped);
    } finally {
      void sendNow();
      // Tidying changes flights too, so it takes turns with the reads.
      await tidy().catch((error: Error) => log(`Tidying failed: ${error.message}`));
    }
    return true;
  });

  const tending = job('Reading a flight’s page', SECOND, async (stopped) => {
    if (leads) await source.tend?.(stopped);
    return false;
  });

  const leading = job('Reaching the database', LEAD_CHECK_EVERY, async () => {
    const led = leads;
    const holds = await leadership.claim().catch((error: unknown) => {
      leads = false;
      throw error;
    });
    if (!led || !holds) await airport.reload();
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
    /** Runs every job once, in order. Unless the jobs are manual, each then repeats by itself. */
    async runOnce() {
      await leading.runNow();
      hasStarted = !manual;
      await polling.runNow();
      await sendNow();
      await tending.runNow();
    },
    async stop() {
      await Promise.all([leading, polling, tending, ...sending].map((loop) => loop.stop()));
      await leadership.release();
    },
  };
}

export type Jobs = ReturnType<typeof createJobs>;
