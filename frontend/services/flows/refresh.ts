import { staleAfter, type Stamp } from '@gyd/domain/api/freshness';
import type { ReplyOf } from '@gyd/domain/api/routes';
import { DIRECTIONS } from '@gyd/domain/flights/flight';
import { bakuDate, dateOfDay } from '@gyd/domain/time';
import { useBoardChoice } from '../../stores/boardChoice';
import { currentTime, noteServerTime } from '../../stores/clock';
import { noteOutcome, useConnection } from '../../stores/connection';
import { doubtAbout } from '../../stores/dataState';
import {
  boardKey,
  currentBoardKeys,
  isRevised,
  keyOfFlight,
  parseBoardKey,
  stampOf,
  useFlights,
} from '../../stores/flights';
import { followedIds, moveFollow } from '../../stores/follows';
import { keepOnly, type Reply, takeIn, takeInHistory } from '../../stores/intake';
import { useOpenFlights } from '../../stores/openFlights';
import type { Result } from '../api/transport';
import { services } from '../services';

const heldStamp = (key: string) => stampOf(useFlights.getState(), key);
const failureOf = (key: string) => useConnection.getState().failures[key];
const wantedIds = () => [...followedIds(), ...useOpenFlights.getState().ids];
/** The followed and open flights that no held board keeps fresh. */
const loneIds = () => [...new Set(wantedIds())].filter((id) => keyOfFlight(useFlights.getState(), id) === id);
const wantedKeys = () => [...currentBoardKeys(), ...loneIds()];
const isUnrevised = (key: string) => !isRevised(useFlights.getState(), key);
const doubtOf = (key: string) => doubtAbout({ stamp: heldStamp(key), failure: failureOf(key) }, currentTime());
/** That a flight does not exist is an answer, which asking again sooner would not change. */
const answerableKeys = () => wantedKeys().filter((key) => failureOf(key) !== 'missing');

export const isAllLive = () => !answerableKeys().some(doubtOf);

/** Whether something lacks that a stream of changes would not bring. */
export const needsLoading = () =>
  answerableKeys().some((key) => isUnrevised(key) || failureOf(key) || doubtOf(key) === 'updating');

export const dropUnwanted = () => keepOnly([...currentBoardKeys(), ...wantedIds()]);

function receive(reply: Reply) {
  noteServerTime(reply.stamp.servedAt);
  takeIn(reply);
}

/** Takes changes in, and ends the failure of all that they bring up to date. */
export function receiveChanges({ flights, boards }: ReplyOf<'changes'>, ofReply: Stamp, since: number): void {
  for (const direction of DIRECTIONS) {
    const { fetchedAt, freshFor } = boards[direction];
    const stamp = { ...ofReply, fetchedAt, staleAt: staleAfter(ofReply.servedAt, freshFor) };
    receive({ direction, since, stamp, flights: flights.filter((flight) => flight.direction === direction) });
    for (const key of wantedKeys()) if (heldStamp(key) === stamp) noteOutcome(key, undefined);
  }
}

/** Notes a failure, but not on what another reply has spoken for since this function was called. */
function failureNoter(keys: string[]) {
  const before = keys.map(heldStamp);
  return (result: Result<unknown>) =>
    keys.forEach((key, index) => {
      if (heldStamp(key) === before[index]) noteOutcome(key, result.ok ? 'error' : result.failure);
    });
}

async function loadBoard(key: string): Promise<Result<unknown>> {
  const { date, direction } = parseBoardKey(key);
  const noteFailure = failureNoter([key]);
  const result = await services.api('board', { day: date, direction });
  if (result.ok && result.stamp && !emptiesUnchanged(key, result.value, result.stamp)) {
    noteOutcome(key, undefined);
    receive({ date, direction, stamp: result.stamp, flights: result.value });
    return result;
  }
  noteFailure(result);
  return result.ok ? { ok: false, failure: 'error' } : result;
}

/** A board can lose its last flight, but not while the revision stands still. */
function emptiesUnchanged(key: string, flights: unknown[], { revision }: Stamp): boolean {
  const board = useFlights.getState().boards[key];
  return flights.length === 0 && board?.stamp.revision === revision && board.flights.length > 0;
}

/** For a device whose date is so wrong that the server has no board for it. */
async function askTheTime() {
  const result = await services.api('board', { day: 'today', direction: 'dep' });
  if (result.ok && result.stamp) noteServerTime(result.stamp.servedAt);
}

export async function loadFlight(id: string): Promise<boolean> {
  const noteFailure = failureNoter([id]);
  const result = await services.api('flight', { id });
  if (!result.ok || !result.stamp) return noteFailure(result) ?? false;
  const flight = result.value;
  receive({ direction: flight.direction, stamp: result.stamp, flights: [flight] });
  noteOutcome(id, useFlights.getState().flights.get(flight.id)?.flight.demo === flight.demo ? undefined : 'missing');
  if (flight.id !== id) {
    moveFollow(id, flight.id);
    useOpenFlights.setState(({ mergedInto }) => ({ mergedInto: { ...mergedInto, [id]: flight.id } }));
  }
  return true;
}

export async function loadHistory(id: string): Promise<boolean> {
  const result = await services.api('history', { id });
  if (result.ok && result.stamp) takeInHistory(id, result.value, result.stamp.demo);
  return result.ok;
}

export async function refreshFlight(id: string): Promise<void> {
  if (await loadFlight(id)) await loadHistory(id);
}

/**
 * Loads the two boards of the day in view, and then whatever their revision does not vouch for. Gives that revision,
 * or undefined when the server did not answer.
 */
export async function refreshAll(): Promise<number | undefined> {
  const before = new Set(wantedKeys().map(heldStamp));
  const isBehind = (key: string) => isUnrevised(key) || failureOf(key) || before.has(heldStamp(key));
  const noteFailure = failureNoter(answerableKeys());
  const date = dateOfDay(useBoardChoice.getState().day, bakuDate(currentTime()));
  const first = DIRECTIONS.map((direction) => boardKey(date, direction));

  const results = await Promise.all(first.map(loadBoard));
  const revisions = results.flatMap((result) => (result.ok && result.stamp ? result.stamp.revision : []));
  if (revisions.length === 0) {
    results.forEach(noteFailure);
    if (results.some((result) => !result.ok && result.code === 'day_out_of_range')) await askTheTime();
    return undefined;
  }
  await Promise.all(
    currentBoardKeys()
      .filter((key) => !first.includes(key) && isBehind(key))
      .map(loadBoard),
  );
  await Promise.all(loneIds().filter(isBehind).map(loadFlight));
  const { flights } = useFlights.getState();
  for (const id of followedIds()) if (flights.get(id)?.history === null) void loadHistory(id);
  return Math.min(...revisions);
}
