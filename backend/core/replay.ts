import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyRequest, RouteShorthandOptions } from 'fastify';

const MOST_REPLIES = 64;

const keyOf = ({ url, headers }: FastifyRequest) => `${url} ${headers['accept-encoding']}`;

/**
 * Route hooks that answer a repeated request with the very bytes and headers of the last reply, straight from memory.
 * They hold for as long as `version` gives the same values.
 */
export function replayWhileSame(version: () => unknown[]): RouteShorthandOptions {
  const replies = new Map<string, { headers: OutgoingHttpHeaders; body: Buffer }>();
  let held: unknown[] = [];

  function isCurrent() {
    const now = version();
    if (now.every((value, index) => value === held[index])) return true;
    replies.clear();
    held = now;
    return false;
  }

  return {
    onRequest(request, reply, done) {
      const known = isCurrent() && replies.get(keyOf(request));
      if (known) reply.hijack().raw.writeHead(200, known.headers).end(known.body);
      else done();
    },
    onSend(request, reply, body, done) {
      if (reply.statusCode === 200 && Buffer.isBuffer(body) && isCurrent() && replies.size < MOST_REPLIES) {
        replies.set(keyOf(request), {
          headers: { ...(reply.getHeaders() as OutgoingHttpHeaders), 'content-length': body.length },
          body,
        });
      }
      done(null, body);
    },
  };
}
