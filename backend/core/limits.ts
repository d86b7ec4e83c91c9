import { SECOND } from '@gyd/domain/time';

const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  sourceBytes: 16 * MEGABYTE,
  feedRows: 20_000,
  /** Lists, objects and their members in a JSON feed. */
  feedValues: 1_000_000,
  /** Flight numbers in one read, code-shares included. */
  feedNumbers: 60_000,
  storedFlights: 40_000,
  /** Bad values reported from one read. */
  doubts: 1000,
  /** Rows in one read that carry the same number in the same direction. Matching them costs their square. */
  rowsPerNumber: 50,
  codeShares: 30,
  textLength: 100,
  readTimeout: 10 * SECOND,
  requestBytes: 8 * 1024,
  /** From a request's first byte to its last. */
  requestTime: 10 * SECOND,
  /** A silent connection; Node gives an unread reply twice this. It has to outlast a held request. */
  stalledTime: 60 * SECOND,
  /** Requests on one connection that wait for an earlier one's reply. */
  pipelinedRequests: 100,
  /** After this PostgreSQL frees the lead, and any rows, that a silent instance holds. */
  silentInstance: 8 * SECOND,
  /** How long `GET /ready` waits for the database. */
  readyCheck: 3 * SECOND,
  recordedMessages: 50,
  /** `GET /changes` requests that one instance holds. */
  heldRequests: 15_000,
  /** Flights in one reply of `GET /changes`. Past that, loading boards is cheaper. */
  changedFlights: 250,
} as const;
