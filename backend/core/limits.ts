import { SECOND } from '@gyd/domain/time';

const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  sourceBytes: 16 * MEGABYTE,
  feedRows: 20_000,
  /** Rows in one read that carry the same number in the same direction. Matching them costs their square. */
  rowsPerNumber: 50,
  codeShares: 30,
  textLength: 100,
  readTimeout: 10 * SECOND,
  requestBytes: 8 * 1024,
  /** From a request's first byte to its last. */
  requestTime: 10 * SECOND,
  /** A connection on which a reply makes no progress. It has to outlast a held request. */
  stalledTime: 60 * SECOND,
  /** Requests on one connection that wait for an earlier one's reply. */
  pipelinedRequests: 100,
  recordedMessages: 50,
} as const;
