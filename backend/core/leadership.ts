import pg from 'pg';
import { LIMITS } from './limits';

/** Decides which of the instances on one database polls the source and sends the alerts. */
export interface Leadership {
  /** Takes the lead if nobody holds it, and tells whether this instance now does. */
  claim(): Promise<boolean>;
  release(): Promise<void>;
}

const LOCK_KEY = 0x475944;

export const soleLeadership: Leadership = { claim: () => Promise.resolve(true), release: () => Promise.resolve() };

/** An advisory lock on a connection of its own, which PostgreSQL frees the moment its holder dies. */
export function postgresLeadership(connectionString: string): Leadership {
  let client: pg.Client | null = null;
  let held = false;

  async function release() {
    const closing = client;
    [client, held] = [null, false];
    await closing?.end();
  }

  async function connect() {
    client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: LIMITS.readTimeout,
      query_timeout: LIMITS.readTimeout,
    });
    client.on('error', () => (held = false));
    await client.connect();
    // A holder whose machine vanishes closes nothing, so the server has to probe it.
    await client.query('set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3');
    return client;
  }

  return {
    release,
    async claim() {
      try {
        const query = held ? 'select true as held' : `select pg_try_advisory_lock(${LOCK_KEY}) as held`;
        const { rows } = await (client ?? (await connect())).query<{ held: boolean }>(query);
        return (held = rows[0]?.held === true);
      } catch (error) {
        await release();
        throw error;
      }
    },
  };
}
