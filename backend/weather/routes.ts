import { type Clock, toIso } from '@gyd/domain/time';
import { isCurrentWeather } from '@gyd/domain/weather';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../core/errors';
import { serve } from '../core/http';
import { LIMITS } from '../core/limits';
import { faultReporter, type Log } from '../core/log';
import { withDeadline } from '../core/loop';
import { airportByCode } from '../places/airports';
import { conditionOf, latestReports, type Report } from './metar';

export interface WeatherSource {
  demo: boolean;
  /** How long one read serves. */
  keepFor: number;
  /** METAR text. */
  read(signal: AbortSignal): Promise<string>;
}

/** Reads the source when someone asks and the last read is old. A failed read keeps the reports held. */
function reportsOf(source: WeatherSource, clock: Clock, log: Log): () => Promise<Map<string, Report>> {
  const fault = faultReporter(log, 'Reading the weather');
  let held = new Map<string, Report>();
  let reading = Promise.resolve();
  let nextReadAt = 0;

  async function read() {
    const text = await withDeadline(LIMITS.readTimeout, null, (signal) => source.read(signal));
    const reports = latestReports(text, clock());
    if (reports.size === 0) throw new Error('it holds no METAR report');
    held = new Map([...held, ...reports].filter(([, { observedAt }]) => isCurrentWeather(observedAt, clock())));
    fault.recovered();
  }

  return async () => {
    if (clock() >= nextReadAt) {
      nextReadAt = clock() + source.keepFor;
      reading = read().catch(fault.failed);
    }
    await reading;
    return held;
  };
}

export function weatherRoutes(app: FastifyInstance, source: WeatherSource | null, clock: Clock, log: Log): void {
  const reports = source && reportsOf(source, clock, log);
  serve(app, 'weather', async ({ params }) => {
    const place = params.place.toUpperCase();
    const station = airportByCode(place)?.icao;
    const report = station && (await reports?.())?.get(station);
    if (!source || !report || !isCurrentWeather(report.observedAt, clock())) {
      throw new ApiError(404, 'no_weather', 'There is no recent weather report for this place.');
    }
    return {
      place,
      tempC: report.tempC,
      condition: conditionOf(report),
      fetchedAt: toIso(report.observedAt),
      demo: source.demo,
    };
  });
}
