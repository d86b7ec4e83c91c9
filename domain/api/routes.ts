import * as z from 'zod/mini';
import { alertMessageSchema } from '../alerts/alert';
import { DIRECTIONS, flightSchema, historyEntrySchema, timeSchema } from '../flights/flight';
import { parseFlightId } from '../flights/id';
import { LANGUAGES } from '../language';
import { DAYS, isDate, SECOND } from '../time';
import { weatherSchema } from '../weather';

export const FOLLOW_LIMIT = 20;
/** How long `GET /changes` waits for news. */
export const CHANGES_HELD_FOR = 25 * SECOND;
const TOKEN_LENGTH_LIMIT = 1024;

const text = (expected: string, isValid: (value: string) => boolean) =>
  z.string(`must be ${expected}`).check(z.refine(isValid, `must be ${expected}`));

const flightId = text('a flight id such as "J2 123-2025-06-01-dep"', (id) => parseFlightId(id) !== null);
const token = text(
  `ios:, android:, activity: or local: and then the token, ${TOKEN_LENGTH_LIMIT} characters at most`,
  (value) => value.length <= TOKEN_LENGTH_LIMIT && /^(ios|android|activity|local):[\w:.+=~-]+$/.test(value),
);

const registrationSchema = z.strictObject(
  {
    language: z.enum(LANGUAGES, `must be one of ${LANGUAGES.join(', ')}`),
    appVersion: text('a version of at most 32 characters', (version) => /^[\w.+ ()-]{1,32}$/.test(version)),
    flightIds: z
      .array(flightId, 'must be a list')
      .check(z.maxLength(FOLLOW_LIMIT, `must hold at most ${FOLLOW_LIMIT} flights`)),
  },
  'must be an object with language, appVersion and flightIds, and nothing else',
);
export type Registration = z.infer<typeof registrationSchema>;

const healthSchema = z.object({
  status: z.enum(['ok', 'stale', 'starting', 'alerts_failing']),
  source: z.string(),
  demo: z.boolean(),
  lastGoodRead: z.nullable(timeSchema),
  lastError: z.nullable(z.string()),
  rowsSkipped: z.number(),
  alertsWaiting: z.number(),
  polling: z.boolean(),
  sender: z.object({
    state: z.enum(['none', 'untried', 'ok', 'failing']),
    lastGoodSend: z.nullable(timeSchema),
    lastError: z.nullable(z.string()),
  }),
});

const none = z.undefined();
const route = <Params extends z.ZodMiniType, Body extends z.ZodMiniType, Reply extends z.ZodMiniType>(
  method: 'GET' | 'PUT' | 'DELETE',
  path: string,
  schemas: { params: Params; body: Body; reply: Reply },
) => ({ method, path, ...schemas });

/** The whole API. A route's `params` fill the `:name` parts of its path, and the rest form its query. */
export const ROUTES = {
  board: route('GET', '/flights', {
    params: z.object({
      day: text(
        'yesterday, today, tomorrow or a date such as 2025-06-01',
        (day) => DAYS.some((name) => name === day) || isDate(day),
      ),
      direction: z.enum(DIRECTIONS, 'must be dep or arr'),
    }),
    body: none,
    reply: z.array(flightSchema),
  }),
  flight: route('GET', '/flights/:id', { params: z.object({ id: flightId }), body: none, reply: flightSchema }),
  history: route('GET', '/flights/:id/history', {
    params: z.object({ id: flightId }),
    body: none,
    reply: z.array(historyEntrySchema),
  }),
  changes: route('GET', '/changes', {
    params: z.object({ since: text('the revision of an earlier reply', (revision) => /^\d{1,15}$/.test(revision)) }),
    body: none,
    reply: z.object({
      revision: z.number(),
      startOver: z.boolean(),
      flights: z.array(flightSchema),
      boards: z.record(z.enum(DIRECTIONS), z.object({ fetchedAt: timeSchema, freshFor: z.number() })),
    }),
  }),
  weather: route('GET', '/weather', {
    params: z.object({ place: text('an IATA code such as GYD', (code) => /^[A-Za-z]{3}$/.test(code)) }),
    body: none,
    reply: weatherSchema,
  }),
  register: route('PUT', '/devices/:token', { params: z.object({ token }), body: registrationSchema, reply: none }),
  unregister: route('DELETE', '/devices/:token', { params: z.object({ token }), body: none, reply: none }),
  messages: route('GET', '/devices/:token/messages', {
    params: z.object({ token }),
    body: none,
    reply: z.array(alertMessageSchema),
  }),
  health: route('GET', '/health', { params: z.object({}), body: none, reply: healthSchema }),
  ready: route('GET', '/ready', { params: z.object({}), body: none, reply: z.object({ status: z.literal('ready') }) }),
};

export type RouteName = keyof typeof ROUTES;
export type ParamsOf<Name extends RouteName> = z.infer<(typeof ROUTES)[Name]['params']>;
export type BodyOf<Name extends RouteName> = z.infer<(typeof ROUTES)[Name]['body']>;
export type ReplyOf<Name extends RouteName> = z.infer<(typeof ROUTES)[Name]['reply']>;
