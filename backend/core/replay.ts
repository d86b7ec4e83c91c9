import type { IncomingMessage, OutgoingHttpHeaders } from 'node:http';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';

const MOST_REPLIES = 64;

const keyOf = ({ method, url, headers }: IncomingMessage) => `${method} ${url} ${headers['accept-encoding']}`;

/**
 * Answers a repeated request with the very bytes and headers of the last reply, ahead of the framework, for as long as
 * `version` gives the same values. It applies to the routes that take the options returned.
 */
export function replayWhileSame(app: FastifyInstance, version: () => unknown[]): RouteShorthandOptions {
  const replies = new Map<string, { headers: OutgoingHttpHeaders; body: Buffer }>();
  let held: unknown[] = [];

  function isCurrent() {
    const now = version();
    if (now.every((value, index) => value === held[index])) return true;
    replies.clear();
    held = now;
    return false;
  }

  app.server.removeAllListeners('request').on('request', (request, response) => {
    const known = isCurrent() && replies.get(keyOf(request));
    if (known) response.writeHead(200, known.headers).end(known.body);
    else app.routing(request, response);
  });

  return {
    onSend(request, reply, body, done) {
      if (reply.statusCode === 200 && Buffer.isBuffer(body) && isCurrent() && replies.size < MOST_REPLIES) {
        replies.set(keyOf(request.raw), {
          headers: { ...(reply.getHeaders() as OutgoingHttpHeaders), 'content-length': body.length },
          body,
        });
      }
      done(null, body);
    },
  };
}
