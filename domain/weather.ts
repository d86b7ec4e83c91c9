import * as z from 'zod/mini';
import { timeSchema } from './flights/flight';
import { HOUR, type Instant, toMs } from './time';

const CONDITIONS = [
  'clear',
  'partly_cloudy',
  'cloudy',
  'fog',
  'smoke',
  'dust',
  'rain',
  'snow',
  'thunderstorm',
  'unknown',
] as const;
export type Condition = (typeof CONDITIONS)[number];

export const weatherSchema = z.object({
  place: z.string(),
  tempC: z.number(),
  condition: z.catch(z.enum(CONDITIONS), 'unknown'),
  /** When the weather was observed. */
  fetchedAt: timeSchema,
  demo: z.boolean(),
});
export type Weather = z.infer<typeof weatherSchema>;

export const isCurrentWeather = (observed: Instant, now: number): boolean => now - toMs(observed) <= 3 * HOUR;
