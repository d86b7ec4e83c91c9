import { CHANGES_HELD_FOR, type ReplyOf } from '@gyd/domain/api/routes';
import { bakuDate, SECOND } from '@gyd/domain/time';
import { useClock } from '../../stores/clock';
import { NO_REVISION, useFlights } from '../../stores/flights';
import { followedIds } from '../../stores/follows';
import { forgetRevisions } from '../../stores/intake';
import { services } from '../services';
import { createSignal } from '../signal';
import { endOldFollows } from './following';
import { dropUnwanted, isAllLive, needsLoading, receiveChanges, refreshAll } from './refresh';
import { keepFresh } from './schedule';

/** The least time from one request for changes to the next. */
const SHORTEST_TURN = SECOND / 5;
const FIRST_IDLE_TURN = SECOND;

/** Fires when a followed flight has changed, or may have while nobody listened. */
export const followedNews = createSignal();

/** Null unless the app is open. */
let stopRounds: (() => void) | null = null;
let listener: AbortController | null = null;
let hasListeningFailed = false;
/** Doubles with each reply that was neither held nor news, so that no server or proxy can make the app spin. */
let idleTurn = FIRST_IDLE_TURN;
/** The revision up to which `followedNews` has told. */
let toldUpTo: number | undefined;

/** Changes since this bring all that is held up to date. Infinity when nothing held has a revision. */
function oldestRevision(): number {
  const { boards, flights } = useFlights.getState();
  return [...Object.values(boards), ...flights.values()].reduce(
    (oldest, { stamp: { revision } }) => (revision === NO_REVISION ? oldest : Math.min(oldest, revision)),
    Infinity,
  );
}

function tellOfChanges({ revision, flights }: ReplyOf<'changes'>) {
  toldUpTo = revision;
  const followed = followedIds();
  if (flights.some(({ id }) => followed.includes(id))) void followedNews.emit();
}

/** Asks for changes again and again. Gives the API's code for the failure that ends it, if there is one. */
async function hearChanges(stopped: AbortSignal): Promise<string | undefined> {
  for (let since = oldestRevision(); since < Infinity && !stopped.aborted; since = oldestRevision()) {
    const askedAt = services.clock();
    const result = await services.api('changes', { since: String(since) }, undefined, stopped);
    if (!result.ok) return result.code;
    if (!result.stamp || stopped.aborted) return;
    hasListeningFailed = false;
    const took = Math.max(services.clock() - askedAt, 0);
    const isIdle = (result.value.startOver || result.stamp.revision <= since) && took < CHANGES_HELD_FOR / 2;
    if (result.value.startOver) {
      forgetRevisions();
      if (!(await loadAll())) return;
    } else {
      receiveChanges(result.value, result.stamp, since);
      tellOfChanges(result.value);
    }
    const turn = isIdle ? idleTurn : SHORTEST_TURN;
    idleTurn = isIdle ? Math.min(2 * idleTurn, CHANGES_HELD_FOR) : FIRST_IDLE_TURN;
    if (took < turn) await new Promise((resolve) => setTimeout(resolve, turn - took));
  }
}

async function listen() {
  const { signal } = (listener = new AbortController());
  const code = await hearChanges(signal);
  if (signal.aborted) return;
  listener = null;
  // Only a board can tell whether the server is gone, or just its changes. From then on each round tries once.
  const isInDoubt = !hasListeningFailed && code !== 'too_many_waiting';
  hasListeningFailed = true;
  if (isInDoubt) startRounds();
}

function stopListening() {
  listener?.abort();
  listener = null;
}

async function loadAll(): Promise<boolean> {
  const revision = await refreshAll();
  if (revision === undefined) return false;
  if (revision !== toldUpTo) void followedNews.emit();
  toldUpTo = revision;
  return true;
}

/** Loads what the device shows, and goes on listening from there. Tells whether all of it is live. */
export async function refreshNow(): Promise<boolean> {
  if ((await loadAll()) && stopRounds && !listener && services.device.isInForeground()) void listen();
  return isAllLive();
}

/** While changes arrive a round costs no request. Where they do not, it is the refresh of every minute. */
async function round(): Promise<boolean> {
  dropUnwanted();
  const hasWorked = (listener !== null && !hasListeningFailed && !needsLoading()) || (await refreshNow());
  // Not before the refresh: a flight that looks long gone may only have been put off by a day.
  endOldFollows();
  return hasWorked;
}

function startRounds() {
  stopRounds?.();
  stopRounds = keepFresh(round);
}

/** Keeps all flights live while the app is in the foreground. Gives the function that ends it. */
export function keepLive(): () => void {
  const stops = [
    services.device.onSleep(stopListening),
    // A request that was held over another connection may never end.
    services.device.onWake(stopListening),
    useClock.subscribe(({ now }, before) => bakuDate(now) !== bakuDate(before.now) && startRounds()),
  ];
  startRounds();
  return () => {
    [...stops, stopListening, stopRounds].forEach((stop) => stop?.());
    stopRounds = null;
  };
}
