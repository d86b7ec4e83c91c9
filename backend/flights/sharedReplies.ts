import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import QuickLRU from 'quick-lru';
import type { AirportState } from './state';

const REPLIES_KEPT = 32;
/** A shorter reply fits in one packet as it is. */
const COMPRESS_FROM = 1000;

const repliesOf = new WeakMap<AirportState, QuickLRU<string, { plain: Buffer; gzip?: Buffer }>>();

const acceptsGzip = (header = '') => /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/.test(header);

/** The JSON of a reply that many clients get alike, built and compressed once for each state and key. */
export function sharedReply(reply: FastifyReply, state: AirportState, key: string, build: () => unknown): Buffer {
  const replies = repliesOf.get(state) ?? new QuickLRU({ maxSize: REPLIES_KEPT });
  repliesOf.set(state, replies);
  const bytes = replies.get(key) ?? { plain: Buffer.from(JSON.stringify(build())) };
  replies.set(key, bytes);
  reply.header('vary', 'accept-encoding');
  if (bytes.plain.length < COMPRESS_FROM || !acceptsGzip(reply.request.headers['accept-encoding'])) return bytes.plain;
  reply.header('content-encoding', 'gzip');
  return (bytes.gzip ??= gzipSync(bytes.plain));
}
