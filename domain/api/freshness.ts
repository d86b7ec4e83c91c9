import * as z from 'zod/mini';
import { timeSchema } from '../flights/flight';
import { SECOND, toIso } from '../time';

/** How far a reply's flights can be trusted. It travels in headers, since an empty board has no flight to carry it. */
const freshnessSchema = z.object({
  /** When the source was last read well. */
  fetchedAt: timeSchema,
  /** When, on the server's clock, the flights stop counting as live. */
  staleAt: z.number(),
  demo: z.boolean(),
});
export type Freshness = z.infer<typeof freshnessSchema>;

/** All that a reply says of itself. */
export const stampSchema = z.extend(freshnessSchema, { revision: z.number(), servedAt: z.number() });
export type Stamp = z.infer<typeof stampSchema>;

export const FRESHNESS_HEADERS = {
  fetchedAt: 'x-fetched-at',
  freshFor: 'x-fresh-for',
  demo: 'x-demo',
  revision: 'x-revision',
  serverTime: 'x-server-time',
} as const;

export const secondsLeft = (staleAt: number, now: number): number => Math.floor((staleAt - now) / SECOND);

/** Sends the seconds left rather than a time, so that a client with a wrong clock still judges it right. */
export const freshnessHeaders = (
  { fetchedAt, staleAt, demo }: Freshness,
  revision: number,
  now: number,
): Record<string, string> => ({
  [FRESHNESS_HEADERS.fetchedAt]: fetchedAt,
  [FRESHNESS_HEADERS.freshFor]: String(secondsLeft(staleAt, now)),
  [FRESHNESS_HEADERS.demo]: String(demo),
  [FRESHNESS_HEADERS.revision]: String(revision),
  [FRESHNESS_HEADERS.serverTime]: toIso(now),
});

/** When flights that are fresh for so many more seconds stop counting as live. */
export const staleAfter = (servedAt: number, freshFor: number): number => servedAt + freshFor * SECOND;

export function readStamp(header: (name: string) => string | null): Stamp | undefined {
  const number = (name: string) => parseInt(header(name) ?? '', 10);
  const servedAt = Date.parse(header(FRESHNESS_HEADERS.serverTime) ?? '');
  return stampSchema.safeParse({
    fetchedAt: header(FRESHNESS_HEADERS.fetchedAt),
    staleAt: staleAfter(servedAt, number(FRESHNESS_HEADERS.freshFor)),
    demo: header(FRESHNESS_HEADERS.demo) === 'true',
    revision: number(FRESHNESS_HEADERS.revision),
    servedAt,
  }).data;
}
