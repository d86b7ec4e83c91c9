import { placeByCode, PLACES } from '@gyd/domain/reference/places';
import { type Clock, toIso } from '@gyd/domain/time';
import { isCurrentWeather } from '@gyd/domain/weather';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../core/errors';
import { serve } from '../core/http';
import { LIMITS } from '../core/limits';
import { faultReporter, type Log } from '../core/log';
import { withDeadline } from '../core/loop';
import { latestReports, type Report } from './metar';

export interface WeatherSource {
  demo: boolean;
  /** How long one read serves. */
  keepFor: number;
  /** METAR text, a report a line. */
  read(signal: AbortSignal): Promise<string>;
}

const STATIONS = new Set(PLACES.map(({ station }) => station));

/** Reads the source when someone asks and the last read is old. A failed read keeps the reports held. */
function reportsOf(source: WeatherSource, clock: Clock, log: Log): () => Promise<Map<string, Report>> {
  const fault = faultReporter(log, 'Reading the weather');
  let held = new Map<string, Report>();
  let reading = Promise.resolve();
  let nextReadAt = 0;

  async function read() {
    const text = await withDeadline(LIMITS.readTimeout, null, (signal) => source.read(signal));
    const reports = latestReports(text, STATIONS, clock());
    if (reports.size === 0) throw new Error('it holds no METAR report for a place that we know');
    held = new Map([...held, ...reports]);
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
    const place = placeByCode(params.place.toUpperCase());
    const report = place && (await reports?.())?.get(place.station);
    if (!source || !place || !report || !isCurrentWeather(report.observedAt, clock())) {
      throw new ApiError(404, 'no_weather', 'There is no recent weather report for this place.');
    }
    return {
      place: place.code,
      tempC: report.tempC,
      condition: report.condition,
      fetchedAt: toIso(report.observedAt),
      demo: source.demo,
    };
  });
}
