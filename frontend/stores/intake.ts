import type { Stamp } from '@gyd/domain/api/freshness';
import { byScheduled } from '@gyd/domain/board/view';
import type { Direction, Flight, HistoryEntry } from '@gyd/domain/flights/flight';
import { diffFlight, HISTORY_LIMIT, mergeHistory } from '@gyd/domain/flights/history';
import { type BakuDate, bakuDate, toMs } from '@gyd/domain/time';
import { deepEqual } from 'fast-equals';
import { type Board, boardKey, type Flights, type HeldFlight, NO_REVISION, parseBoardKey, useFlights } from './flights';
import { followedIds, removeFollows } from './follows';

/** What a reply says of one direction's flights. */
export interface Reply {
  direction: Direction;
  stamp: Stamp;
  flights: Flight[];
  /** They are this date's whole board. */
  date?: BakuDate;
  /** They are all that changed since this revision. */
  since?: number;
}

/** Replies can overtake each other. A lower revision from a later read is no older: its database began anew. */
function isOlder(stamp: Stamp, than: Stamp | undefined): boolean {
  if (!than) return false;
  if (stamp.revision === than.revision) return stamp.servedAt < than.servedAt;
  return stamp.revision < than.revision && toMs(stamp.fetchedAt) <= toMs(than.fetchedAt);
}

const unrevised = <Held extends Board | HeldFlight>(held: Held): Held => ({
  ...held,
  stamp: { ...held.stamp, revision: NO_REVISION },
});
const unlisted = (held: HeldFlight): HeldFlight => ({ ...unrevised(held), board: null });

/** Keeps the object of an unchanged flight, so that its row does not render again. */
function updated(held: HeldFlight | undefined, flight: Flight, stamp: Stamp, board: string): HeldFlight {
  if (!held) return { flight, stamp, board, history: null };
  if (deepEqual(held.flight, flight)) return { ...held, stamp, board };
  const changes = diffFlight(held.flight, flight, stamp.fetchedAt).reverse();
  const history = changes.length > 0 ? [...changes, ...(held.history ?? [])].slice(0, HISTORY_LIMIT) : held.history;
  return { flight, stamp, board, history };
}

/** When the backend turns from demo data to real or back, only the real flights that are followed stay. */
function turnTo(demo: boolean) {
  const followed = followedIds().flatMap((id) => useFlights.getState().flights.get(id) ?? []);
  const real = followed.filter(({ flight }) => !flight.demo);
  useFlights.setState({ demo, boards: {}, flights: new Map(real.map((held) => [held.flight.id, unlisted(held)])) });
  removeFollows(followed.filter(({ flight }) => flight.demo).map(({ flight }) => flight.id));
}

function rowsOf(flights: Flights['flights'], key: string, before: Flight[] | undefined): Flight[] {
  const rows = [...flights.values()].filter(({ board }) => board === key).map(({ flight }) => flight);
  const had = new Set(before);
  return before?.length === rows.length && rows.every((row) => had.has(row)) ? before : rows.sort(byScheduled);
}

/** The one way in for flights. It alone orders replies, and it keeps the device's own history. */
export function takeIn({ direction, stamp, flights: given, date, since = stamp.revision }: Reply): void {
  const whole = date && boardKey(date, direction);
  const was = useFlights.getState();
  if (whole && isOlder(stamp, was.boards[whole]?.stamp)) return;
  if (stamp.demo !== was.demo) {
    if (Object.values(was.boards).some((board) => isOlder(stamp, board.stamp))) return;
    turnTo(stamp.demo);
  }
  const flights = new Map(useFlights.getState().flights);
  const boards = { ...useFlights.getState().boards };

  for (const flight of given) {
    const held = flights.get(flight.id);
    // A demo flight may carry a real one's id. It is not news of that flight.
    if (held && (isOlder(stamp, held.stamp) || held.flight.demo !== flight.demo)) continue;
    const board = whole ?? boardKey(bakuDate(flight.scheduled), direction);
    const next = updated(held, flight, stamp, board);
    // A later word on its board would have listed it, had it stayed there.
    flights.set(flight.id, isOlder(stamp, boards[board]?.stamp) ? unlisted(next) : next);
  }

  /** What was known at a revision from `since` on, and is not in the reply, has not changed. */
  const isConfirmed = (old: Stamp) =>
    since !== NO_REVISION && since <= old.revision && old.revision <= stamp.revision && !isOlder(stamp, old);
  for (const [id, held] of flights) {
    if (held.flight.direction !== direction || held.stamp === stamp) continue;
    if (held.board === whole && !isOlder(stamp, held.stamp)) flights.set(id, unlisted(held));
    else if (isConfirmed(held.stamp)) flights.set(id, { ...held, stamp });
  }
  if (whole) boards[whole] = { flights: boards[whole]?.flights ?? [], stamp };
  for (const [key, board] of Object.entries(boards)) {
    if (parseBoardKey(key).direction !== direction) continue;
    boards[key] = {
      flights: rowsOf(flights, key, board.flights),
      stamp: isConfirmed(board.stamp) ? stamp : board.stamp,
    };
  }
  useFlights.setState({ flights, boards });
}

export function takeInHistory(id: string, entries: HistoryEntry[], demo: boolean): void {
  const { flights } = useFlights.getState();
  const held = flights.get(id);
  if (held?.flight.demo !== demo) return;
  useFlights.setState({
    flights: new Map(flights).set(id, { ...held, history: mergeHistory(entries, held.history ?? []) }),
  });
}

/** The server cannot tell what has changed. The flights stay on show until they have been loaded again. */
export const forgetRevisions = (): void =>
  useFlights.setState(({ flights, boards }) => ({
    flights: new Map([...flights].map(([id, held]) => [id, unrevised(held)])),
    boards: Object.fromEntries(Object.entries(boards).map(([key, board]) => [key, unrevised(board)])),
  }));

/** Drops all but these boards, their flights, and the flights with these ids. */
export function keepOnly(keys: string[]): void {
  const state = useFlights.getState();
  const flights = [...state.flights].filter(([id, { board }]) => keys.includes(board ?? id) || keys.includes(id));
  const boards = Object.entries(state.boards).filter(([key]) => keys.includes(key));
  if (flights.length < state.flights.size || boards.length < Object.keys(state.boards).length)
    useFlights.setState({ flights: new Map(flights), boards: Object.fromEntries(boards) });
}
