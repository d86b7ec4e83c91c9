import type { Direction } from '@gyd/domain/flights/flight';
import { isStillToCome } from '@gyd/domain/flights/relevance';
import { addDays, type BakuDate, bakuDate, MINUTE, SECOND } from '@gyd/domain/time';
import { tick } from '../../stores/clock';
import { noteOutcome, useConnection } from '../../stores/connection';
import {
  boardKey,
  boardsAround,
  keep,
  receiveBoard,
  type Received,
  receiveFlight,
  receiveHistory,
  useFlights,
} from '../../stores/flights';
import { followedIds, removeFollows } from '../../stores/follows';
import type { Result } from '../api/transport';
import { services } from '../services';

const CACHE_AHEAD_EVERY = 10 * MINUTE;

let requests = 0;
const latestAnswered = new Map<string, number>();

/** Replies can overtake each other. Only one asked for later than the last one taken may speak for a board or flight. */
function startRequest(): (key: string) => boolean {
  const request = ++requests;
  return (key) => request >= (latestAnswered.get(key) ?? 0) && Boolean(latestAnswered.set(key, request));
}

/** When the backend turns from demo data to real or back, nothing of the other kind stays on a board. */
function noteSource(demo: boolean) {
  const { watched, demo: was } = useFlights.getState();
  if (demo === was) return;
  removeFollows(Object.keys(watched).filter((id) => watched[id]?.flight.demo && !demo));
  useFlights.setState({ demo, boards: {}, watched: keep(watched, (_, { flight }) => demo || !flight.demo) });
}

/** Notes how a request for flights went. A reply that does not say how fresh it is counts as an error. */
function accept<Value>(key: string, result: Result<Value>): { value: Value; received: Received } | null {
  if (!result.ok || !result.freshness) return noteOutcome(key, result.ok ? 'error' : result.failure) ?? null;
  noteSource(result.freshness.demo);
  noteOutcome(key, undefined);
  tick();
  return { value: result.value, received: { freshness: result.freshness, receivedAt: Date.now() } };
}

/** False for data that came stale; otherwise the time until it will be. */
const freshFor = ({ freshness, receivedAt }: Received) =>
  freshness.staleAt > receivedAt && freshness.staleAt - receivedAt + SECOND;

async function refreshBoard(date: BakuDate, direction: Direction): Promise<boolean | number> {
  const key = boardKey(date, direction);
  const isNewest = startRequest();
  const result = await services.api('board', { day: date, direction });
  if (!isNewest(key)) return true;
  const reply = accept(key, result);
  if (!reply) return false;
  // The server never drops a day's flights, so a board that was full and comes back empty is a fault.
  if (reply.value.length === 0 && useFlights.getState().boards[key]?.flights.length)
    return noteOutcome(key, 'error') ?? false;
  receiveBoard(key, reply.value, reply.received, isNewest);
  return freshFor(reply.received);
}

function cacheAhead(shownKey: string) {
  const now = Date.now();
  const today = bakuDate(now);
  for (const { date, direction } of boardsAround(today)) {
    const key = boardKey(date, direction);
    const board = useFlights.getState().boards[key];
    const isDue =
      !board || Math.abs(now - board.receivedAt) >= CACHE_AHEAD_EVERY || useConnection.getState().failures[key];
    // Today's board tells of yesterday's flights that are still to come.
    const isOnShow =
      shownKey === boardKey(today, direction) &&
      date === addDays(today, -1) &&
      board?.flights.some((it) => isStillToCome(it, now));
    if (key !== shownKey && (isDue || isOnShow)) void refreshBoard(date, direction);
  }
}

/** Refreshes the board in view, and after it the other five if they are due. */
export async function refreshShownBoard(date: BakuDate, direction: Direction): Promise<boolean | number> {
  const outcome = await refreshBoard(date, direction);
  if (!useConnection.getState().failures[boardKey(date, direction)]) cacheAhead(boardKey(date, direction));
  return outcome;
}

export async function refreshFlight(id: string): Promise<boolean | number> {
  const isNewest = startRequest();
  const [result, history] = await Promise.all([services.api('flight', { id }), services.api('history', { id })]);
  if (!isNewest(id)) return true;
  const reply = accept(id, result);
  if (!reply) return false;
  receiveFlight(reply.value, reply.received);
  if (!history.ok) return false;
  if (useFlights.getState().watched[id]?.flight.demo === reply.value.demo) receiveHistory(id, history.value);
  return freshFor(reply.received);
}

export async function refreshFollowed(): Promise<boolean | number> {
  const outcomes = await Promise.all(followedIds().map(refreshFlight));
  return !outcomes.includes(false) && Math.min(Infinity, ...outcomes.filter((outcome) => typeof outcome === 'number'));
}
