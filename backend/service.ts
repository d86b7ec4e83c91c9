import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Clock, SECOND } from '@gyd/domain/time';
import type { FastifyInstance } from 'fastify';
import { type Config, SettingError } from './core/config';
import { openDatabase } from './core/database';
import { createHttp } from './core/http';
import { consoleLog, type Log } from './core/log';
import { serveWebApp } from './core/webApp';
import { deviceRoutes } from './devices/routes';
import type { Source } from './feed/source';
import { FlightCache } from './flights/cache';
import { changesRoute } from './flights/changes';
import { flightRoutes } from './flights/routes';
import { healthRoutes } from './health';
import { createJobs, type Jobs } from './jobs';
import { privacyRoute } from './privacy/page';
import { chooseSource, chooseWeather } from './sources';
import { weatherRoutes } from './weather/routes';

/** How long start-up waits for the first read, and shutdown for requests under way. */
const GRACE = 3 * SECOND;
/** Every open app asks again at the same moment after a change. */
const BACKLOG = 4096;

export interface ServiceOptions {
  /** The folder of the app's web build. */
  webRoot?: string | null;
  clock?: Clock;
  log?: Log;
  source?: Source;
  manual?: boolean;
}

async function listen(app: FastifyInstance, { port, host }: Config): Promise<string> {
  await app.listen({ port, host, backlog: BACKLOG }).catch(({ code }: NodeJS.ErrnoException) => {
    if (code === 'EADDRINUSE') throw new SettingError(`PORT ${port} is already in use on ${host}`);
    throw new SettingError(`${code === 'EACCES' ? `PORT ${port}` : `HOST ${host}`} cannot be listened on (${code})`);
  });
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

export async function startService(config: Config, options: ServiceOptions = {}) {
  const { webRoot = null, clock = Date.now, log = consoleLog, manual = false } = options;
  const app = await createHttp(config, log);
  const db = await openDatabase(config);
  let jobs: Jobs | undefined;

  async function stop() {
    const impatience = setTimeout(() => app.server.closeAllConnections(), GRACE);
    await Promise.all([app.close(), jobs?.stop()]);
    clearTimeout(impatience);
    await db.destroy();
  }

  try {
    const cache = new FlightCache(db, config.feed);
    await cache.reload();
    const source = options.source ?? chooseSource(config, clock, cache.state !== null);
    jobs = createJobs({ config, db, cache, source, clock, log, manual });
    const parts = { ...config, db, cache, source, jobs, clock };
    flightRoutes(app, parts);
    changesRoute(app, parts);
    deviceRoutes(app, parts);
    healthRoutes(app, parts);
    weatherRoutes(app, chooseWeather(config, clock), clock, log);
    privacyRoute(app, config);
    await serveWebApp(app, webRoot);
    await Promise.race([jobs.runOnce(), sleep(GRACE, null, { ref: false })]);
    const url = await listen(app, config);
    if (config.refusesPhones) log('PUSH_GATEWAY_URL is not set, so phones get no alerts, and are told so');
    return { url, db, jobs, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

export type Service = Awaited<ReturnType<typeof startService>>;
