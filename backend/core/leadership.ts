import { SECOND } from '@gyd/domain/time';
import pg from 'pg';
import { LIMITS } from './limits';

/** Decides which of the instances on one database polls the source and sends the alerts. */
export interface Leadership {
  /** Takes the lead if nobody holds it, or renews it. */
  claim(): Promise<void>;
  /** Null unless this instance is sure that it leads. Each unbroken spell of leading has a number of its own. */
  term(): number | null;
  /** Tells the other instances that there is something to reload. */
  announce(): void;
  release(): Promise<void>;
}

const LOCK_KEY = 0x475944;
const CHANNEL = 'flights_changed';
/** A leader stops acting well before PostgreSQL would let another take its place. */
const SURE_FOR = LIMITS.silentInstance - 2 * SECOND;

export const soleLeadership: Leadership = {
  claim: () => Promise.resolve(),
  term: () => 1,
  announce() {},
  release: () => Promise.resolve(),
};

/**
 * An advisory lock on a connection of its own. PostgreSQL frees it the moment that its holder dies, and closes the
 * connection of a holder that has gone silent: paused, stuck, or cut off.
 */
export function postgresLeadership(connectionString: string, onAnnounced: () => void): Leadership {
  let client: pg.Client | null = null;
  let isLocked = false;
  let sureUntil = 0;
  let term = 0;

  const isSure = () => performance.now() < sureUntil;

  async function release() {
    const closing = client;
    [client, isLocked, sureUntil] = [null, false, 0];
    await closing?.end();
  }

  async function connect() {
    const opened = new pg.Client({
      connectionString,
      connectionTimeoutMillis: LIMITS.readTimeout,
      query_timeout: LIMITS.readTimeout,
    });
    client = opened;
    opened.on('error', () => client === opened && (sureUntil = 0));
    opened.on('notification', () => isLocked || onAnnounced());
    await opened.connect();
    await opened.query(`set idle_session_timeout = ${LIMITS.silentInstance}; listen ${CHANNEL}`);
    return opened;
  }

  return {
    release,
    term: () => (isSure() ? term : null),
    // If this fails, the others still reload at their next claim.
    announce: () => void (isLocked && client?.query(`notify ${CHANNEL}`).catch(() => {})),
    async claim() {
      try {
        const connection = client ?? (await connect());
        // Counted from the question, since the answer may be read only after a long pause.
        const askedAt = performance.now();
        const query = isLocked ? 'select true as held' : `select pg_try_advisory_lock(${LOCK_KEY}) as held`;
        isLocked = (await connection.query<{ held: boolean }>(query)).rows[0]?.held === true;
        if (!isSure()) term++;
        sureUntil = isLocked ? askedAt + SURE_FOR : 0;
      } catch (error) {
        await release();
        throw error;
      }
    },
  };
}
