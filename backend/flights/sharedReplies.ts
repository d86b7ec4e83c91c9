import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import QuickLRU from 'quick-lru';
import type { AirportState } from './state';

const REPLIES_KEPT = 32;
/** A shorter reply fits in one packet as it is. */
const COMPRESS_FROM = 1000;

export interface Answer {
  headers?: Record<string, string>;
  body: unknown;
}

const repliesOf = new WeakMap<
  AirportState,
  QuickLRU<string, Required<Pick<Answer, 'headers'>> & { plain: Buffer; gzip?: Buffer }>
>();

const acceptsGzip = (header = '') => /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/.test(header);

/** The JSON of an answer that many clients get alike, built and compressed once for each state and key. */
export function sharedReply(reply: FastifyReply, state: AirportState, key: string, build: () => Answer): Buffer {
  const replies = repliesOf.get(state) ?? new QuickLRU({ maxSize: REPLIES_KEPT });
  let shared = replies.get(key);
  if (!shared) {
    const { headers, body } = build();
    shared = { headers: { ...headers, vary: 'accept-encoding' }, plain: Buffer.from(JSON.stringify(body)) };
    repliesOf.set(state, replies.set(key, shared));
  }
  reply.headers(shared.headers);
  if (shared.plain.length < COMPRESS_FROM || !acceptsGzip(reply.request.headers['accept-encoding']))
    return shared.plain;
  reply.header('content-encoding', 'gzip');
  return (shared.gzip ??= gzipSync(shared.plain));
}
