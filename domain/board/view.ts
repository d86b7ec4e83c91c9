import type { Flight } from '../flights/flight';
import { troubleOf } from '../flights/phase';
import { isOver } from '../flights/relevance';
import { type Building, isWithin } from '../flights/terminal';
import { compareText, foldText } from '../text';
import { toMs } from '../time';
import { type Chip, hallChips, terminalChips } from './chips';
import { type BoardNote, boardNotes } from './notes';
import { searchFlights } from './search';

export interface BoardInput {
  /** One day and direction, in scheduled order. */
  board: Flight[];
  /** Yesterday's flights when the board is today's, else null. */
  dayBefore: Flight[] | null;
  query: string;
  chosen: Building | null;
  followedIds: readonly string[];
  now: number;
}

export interface BoardView {
  searching: boolean;
  /** The count under All. */
  total: number;
  terminals: Chip[];
  halls: Chip[];
  summary: { flights: number; delayed: number; cancelled: number };
  /** Today's flights that are over. Empty during a search, which hides no match. */
  earlier: Flight[];
  current: Flight[];
  notes: BoardNote[];
}

export const byScheduled = (a: Flight, b: Flight): number =>
  toMs(a.scheduled) - toMs(b.scheduled) || compareText(a.id, b.id);

/** Everything that the board shows for one choice of search and terminal. */
export function viewBoard({ board, dayBefore, query: typed, chosen, followedIds, now }: BoardInput): BoardView {
  const query = foldText(typed) ? typed : '';
  const matches = searchFlights(board, query);
  const rows = chosen ? matches.filter((flight) => isWithin(flight, chosen)) : matches;
  const earlier = new Set(dayBefore && !query ? rows.filter((flight) => isOver(flight, now)) : []);
  const troubles = rows.map(troubleOf);
  return {
    searching: query !== '',
    total: matches.length,
    terminals: terminalChips(board, matches, chosen),
    halls: hallChips(board, matches, chosen),
    summary: {
      flights: rows.length,
      delayed: troubles.filter((trouble) => trouble === 'delayed').length,
      cancelled: troubles.filter((trouble) => trouble === 'cancelled').length,
    },
    earlier: [...earlier],
    current: rows.filter((flight) => !earlier.has(flight)),
    notes: boardNotes({
      board,
      matches,
      dayBefore: searchFlights(dayBefore ?? [], query),
      query,
      chosen,
      followedIds,
      now,
    }),
  };
}
