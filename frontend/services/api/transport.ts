import { readStamp, type Stamp } from '@gyd/domain/api/freshness';
import {
  type BodyOf,
  CHANGES_HELD_FOR,
  type ParamsOf,
  type ReplyOf,
  type RouteName,
  ROUTES,
} from '@gyd/domain/api/routes';
import { type Clock, SECOND } from '@gyd/domain/time';
import * as z from 'zod/mini';

export const REQUEST_TIMEOUT = 10 * SECOND;

export type Failure = 'offline' | 'timeout' | 'missing' | 'error';
export type Result<Value> =
  | { ok: true; value: Value; stamp: Stamp | undefined }
  /** `code` is the API's own, such as `unknown_flight`. A failure that is not the API's word has none. */
  | { ok: false; failure: Failure; code?: string };

export type Api = <Name extends RouteName>(
  name: Name,
  params: ParamsOf<Name>,
  body?: BodyOf<Name>,
  cancelled?: AbortSignal,
) => Promise<Result<ReplyOf<Name>>>;

function addressOf(path: string, params: Record<string, string>): string {
  const query = Object.keys(params).filter((name) => !path.includes(`:${name}`));
  const encoded = (name: string) => encodeURIComponent(params[name] ?? '');
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encoded(name));
  return query.length > 0 ? `${filled}?${query.map((name) => `${name}=${encoded(name)}`).join('&')}` : filled;
}

const refusalSchema = z.object({ error: z.object({ code: z.string() }) });

/** Only the API can say that something does not exist. A proxy's 404, or one for a wrong address, is a fault. */
function refused(status: number, body: unknown): Result<never> {
  const { code } = refusalSchema.parse(body).error;
  return { ok: false, failure: status === 404 && code !== 'not_found' ? 'missing' : 'error', code };
}

/** The one place where the app touches the network. It never rejects, and trusts no reply that it has not checked. */
export const createApi =
  (baseUrl: string, clock: Clock, isOnline: () => Promise<boolean>): Api =>
  async <Name extends RouteName>(name: Name, params: ParamsOf<Name>, body?: BodyOf<Name>, cancelled?: AbortSignal) => {
    const route = ROUTES[name];
    const patience = REQUEST_TIMEOUT + (name === 'changes' ? CHANGES_HELD_FOR : 0);
    const deadline = clock() + patience;
    const request = new AbortController();
    const abort = () => request.abort();
    const timer = setTimeout(abort, patience);
    cancelled?.addEventListener('abort', abort);
    let response: Response | undefined;
    try {
      response = await fetch(baseUrl + addressOf(route.path, params), {
        method: route.method,
        signal: request.signal,
        credentials: 'omit',
        ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
      });
      // Read even when it is an error, so that the connection is free again.
      const text = await response.text();
      // Timers stand still while a phone sleeps, and a reply that slept with it would pass for a new one.
      if (clock() > deadline) return { ok: false, failure: 'timeout' };
      if (!response.ok) return refused(response.status, JSON.parse(text));
      const { headers } = response;
      const value = route.reply.parse(response.status === 204 ? undefined : JSON.parse(text)) as ReplyOf<Name>;
      return { ok: true, value, stamp: readStamp((header) => headers.get(header)) };
    } catch {
      if (request.signal.aborted) return { ok: false, failure: 'timeout' };
      return { ok: false, failure: response || (await isOnline()) ? 'error' : 'offline' };
    } finally {
      clearTimeout(timer);
      cancelled?.removeEventListener('abort', abort);
    }
  };
