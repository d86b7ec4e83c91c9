import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { refusal, sendError } from './errors';

const APP_PAGE = /^\/(flight\/|follows\b|settings\b)/;

/** Serves the app's web build, if there is one, and answers every address that no route took. */
export async function serveWebApp(app: FastifyInstance, root: string | null): Promise<void> {
  if (root) {
    await app.register(serveStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const isNamedByContent = /[.-][\da-f]{32}\./.test(path);
        response.setHeader('cache-control', isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
        response.setHeader('x-content-type-options', 'nosniff');
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = APP_PAGE.test(request.url) || request.headers.accept?.includes('text/html');
    return root && wantsPage && request.method === 'GET'
      ? reply.sendFile('index.html')
      : sendError(reply, refusal(404));
  });
}
