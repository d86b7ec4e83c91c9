import { maxHeaderSize } from 'node:http';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { FRESHNESS_HEADERS } from '@gyd/domain/api/freshness';
import { type BodyOf, type ParamsOf, type ReplyOf, type RouteName, ROUTES } from '@gyd/domain/api/routes';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type RouteShorthandOptions,
} from 'fastify';
import type * as z from 'zod/mini';
import type { Config } from './config';
import { ApiError, refuseOnSocket, sendError, toApiError } from './errors';
import { LIMITS } from './limits';
import type { Log } from './log';
import { takeTurns } from './pipelining';

export async function createHttp(config: Config, log: Log): Promise<FastifyInstance> {
  // The logger stays off: it would write down URLs, which hold push tokens, and addresses.
  const app = Fastify({
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: LIMITS.requestTime,
    connectionTimeout: LIMITS.stalledTime,
    // Node gives a body as long as the headers if that is longer, and by default looks for late ones only every 30 s.
    http: { headersTimeout: LIMITS.requestTime, connectionsCheckingInterval: 500 },
    trustProxy: config.trustProxy ?? false,
    return503OnClosing: false,
    routerOptions: { maxParamLength: maxHeaderSize },
    clientErrorHandler: refuseOnSocket,
    frameworkErrors: (error, _request, reply) => void sendError(reply, toApiError(error)),
  });
  app.addHook('onRequest', takeTurns);
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const failure = toApiError(error);
    if (failure.statusCode === 500) log(`${request.method} ${request.routeOptions.url} failed: ${error.message}`);
    return sendError(reply, failure);
  });
  // Some clients label every request as JSON, a DELETE with no body too.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : void parseJson(request, body, done),
  );
  await app.register(cors, {
    methods: ['GET', 'PUT', 'DELETE'],
    exposedHeaders: Object.values(FRESHNESS_HEADERS),
    strictPreflight: false,
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError(429, 'too_many_writes', `The limit is ${max} writes a minute. Try again in ${after}.`),
  });
  return app;
}

function validate<T>(schema: z.ZodMiniType, value: unknown): T {
  const { data, error } = schema.safeParse(value);
  const issue = error?.issues[0];
  if (issue) throw new ApiError(400, 'bad_request', `${issue.path.join('.') || 'The body'} ${issue.message}.`);
  return data as T;
}

type Handler<Name extends RouteName> = (request: {
  params: ParamsOf<Name>;
  body: BodyOf<Name>;
  reply: FastifyReply;
}) => Promise<ReplyOf<Name> | Buffer | void> | ReplyOf<Name> | Buffer;

/** Serves a route of the shared table, with its input checked. A Buffer is a reply that is already JSON. */
export function serve<Name extends RouteName>(
  app: FastifyInstance,
  name: Name,
  handler: Handler<Name>,
  options: RouteShorthandOptions = {},
) {
  const route = ROUTES[name];
  app.route({
    ...options,
    method: route.method,
    url: route.path,
    async handler(request, reply) {
      const params = validate<ParamsOf<Name>>(route.params, {
        ...(request.query as object),
        ...(request.params as object),
      });
      const body = validate<BodyOf<Name>>(route.body, route.method === 'PUT' ? request.body : undefined);
      const result = await handler({ params, body, reply });
      reply.header('cache-control', 'no-store');
      return result === undefined ? reply.code(204).send() : reply.type('application/json; charset=utf-8').send(result);
    },
  });
}
