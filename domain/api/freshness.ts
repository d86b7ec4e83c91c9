import * as z from 'zod/mini';
import { timeSchema } from '../flights/flight';
import { SECOND, toIso } from '../time';

/** How far a reply's flights can be trusted. It travels in headers, since an empty board has no flight to carry it. */
export const freshnessSchema = z.object({
  /** When the source was last read well. */
  fetchedAt: timeSchema,
  /** When, on the holder's own clock, the flights stop counting as live. */
  staleAt: z.number(),
  demo: z.boolean(),
});
export type Freshness = z.infer<typeof freshnessSchema>;

export const FRESHNESS_HEADERS = {
  fetchedAt: 'x-fetched-at',
  freshFor: 'x-fresh-for',
  demo: 'x-demo',
  revision: 'x-revision',
  serverTime: 'x-server-time',
} as const;

/** Sends the seconds left rather than a time, so that a phone with a wrong clock still judges it right. */
export const freshnessHeaders = (
  { fetchedAt, staleAt, demo }: Freshness,
  revision: number,
  now: number,
): Record<string, string> => ({
  [FRESHNESS_HEADERS.fetchedAt]: fetchedAt,
  [FRESHNESS_HEADERS.freshFor]: String(Math.floor((staleAt - now) / SECOND)),
  [FRESHNESS_HEADERS.demo]: String(demo),
  [FRESHNESS_HEADERS.revision]: String(revision),
  [FRESHNESS_HEADERS.serverTime]: toIso(now),
});

export const readFreshness = (header: (name: string) => string | null, now: number): Freshness | undefined =>
  freshnessSchema.safeParse({
    fetchedAt: header(FRESHNESS_HEADERS.fetchedAt),
    staleAt: now + parseInt(header(FRESHNESS_HEADERS.freshFor) ?? '', 10) * SECOND,
    demo: header(FRESHNESS_HEADERS.demo) === 'true',
  }).data;
