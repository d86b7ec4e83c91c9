import type { Flight } from '../flights/flight';
import { formerBuilding } from '../flights/advice';
import { isOver, isStillToCome } from '../flights/relevance';
import { type Building, buildingCode, buildingInQuery, compareTerminals, isWithin } from '../flights/terminal';
import { toMs } from '../time';
import { isKnownBuilding } from './chips';

/** A line beside the rows that leads to something they do not show. */
export type BoardNote =
  /** The search text names a terminal. */
  | { kind: 'offer'; building: Building }
  /** The search has matches in another terminal or hall. */
  | { kind: 'elsewhere'; building: Building; count: number }
  /** The filter hides a followed flight. */
  | { kind: 'followed'; flight: Flight }
  /** A flight left the chosen terminal. */
  | { kind: 'moved'; flight: Flight }
  /** One of yesterday's flights is still to come: at `time`, unless its estimate is missing or has passed. */
  | { kind: 'overnight'; flight: Flight; time: string | null }
  /** The filter hides flights that have no terminal, or no hall, yet. */
  | { kind: 'noTerminal' | 'noHall'; count: number };

export interface NoteInput {
  board: Flight[];
  matches: Flight[];
  /** Yesterday's flights that match the search, when the board is today's. */
  dayBefore: Flight[];
  query: string;
  chosen: Building | null;
  followedIds: readonly string[];
  now: number;
}

function matchesElsewhere(hidden: Flight[], chosen: Building): BoardNote[] {
  const found = new Map<string, { building: Building; count: number }>();
  for (const { terminal, terminalHall } of hidden) {
    const sameTerminal = terminal === chosen.terminal;
    if (terminal === null || (sameTerminal && terminalHall === null)) continue;
    const building = { terminal, terminalHall: sameTerminal ? terminalHall : null };
    const code = buildingCode(building);
    found.set(code, { building, count: (found.get(code)?.count ?? 0) + 1 });
  }
  return [...found.values()]
    .sort((a, b) => compareTerminals(a.building.terminal, b.building.terminal))
    .map((entry) => ({ kind: 'elsewhere', ...entry }));
}

function filterNotes({ board, matches, query, followedIds, now }: NoteInput, chosen: Building): BoardNote[] {
  const isHidden = (flight: Flight) => !isWithin(flight, chosen);
  const hidden = matches.filter(isHidden);
  const followed = board.filter((flight) => followedIds.includes(flight.id) && isHidden(flight));
  const moved = hidden.filter((flight) => {
    const former = formerBuilding(flight);
    return former && isWithin(former, chosen) && !isOver(flight, now) && !followed.includes(flight);
  });
  const noTerminal = hidden.filter((flight) => flight.terminal === null).length;
  const noHall = hidden.filter((flight) => flight.terminal === chosen.terminal && flight.terminalHall === null).length;
  return [
    ...(query ? matchesElsewhere(hidden, chosen) : []),
    ...followed.map((flight): BoardNote => ({ kind: 'followed', flight })),
    ...moved.map((flight): BoardNote => ({ kind: 'moved', flight })),
    ...(noHall ? [{ kind: 'noHall', count: noHall } as const] : []),
    ...(noTerminal ? [{ kind: 'noTerminal', count: noTerminal } as const] : []),
  ];
}

/** Most pressing first. */
export function boardNotes(input: NoteInput): BoardNote[] {
  const { board, dayBefore, query, chosen, now } = input;
  const asked = buildingInQuery(query);
  return [
    ...(asked && isKnownBuilding(asked, board) ? [{ kind: 'offer', building: asked } as const] : []),
    ...(chosen ? filterNotes(input, chosen) : []),
    ...dayBefore
      .filter((flight) => isStillToCome(flight, now))
      .map((flight): BoardNote => ({
        kind: 'overnight',
        flight,
        time: flight.revised && toMs(flight.revised) >= now ? flight.revised : null,
      })),
  ];
}
