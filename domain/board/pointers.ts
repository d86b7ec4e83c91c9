import { formerBuilding } from '../flights/advice';
import { type Direction, DIRECTIONS, type Flight } from '../flights/flight';
import { outcomeOf, shownTime } from '../flights/phase';
import { isStillToCome } from '../flights/relevance';
import { type Building, buildingCode, compareTerminals, isWithin } from '../flights/terminal';
import { bakuDate, bakuMidnight, type Day, DAYS, HOUR, toMs } from '../time';
import type { Boards, Choice } from './choice';
import { endOf, hasEnded, perFlight } from './perFlight';
import type { Query } from './query';
import { type Matches, searchFlights } from './search';

/**
 * A line that leads, in one tap, to something that the rows do not show. With `to` it changes what the board shows;
 * without, it opens its flight.
 */
export type Pointer =
  /** The search names a terminal, or has matches in another one. */
  | { kind: 'terminalNamed'; to: { terminal: Building; query: '' } }
  | { kind: 'otherTerminal'; count: number; to: { terminal: Building } }
  /** The search has better matches on another board. */
  | { kind: 'otherBoard'; count: number; to: Omit<Choice, 'query'> }
  /** The filter hides several followed flights, or every flight. */
  | { kind: 'manyFollowed' | 'allHidden'; count: number; to: { terminal: null } }
  /** The search's next flight on a later day, or tomorrow's first. */
  | { kind: 'next' | 'tomorrow'; flight: Flight; to?: Partial<Choice> }
  /** A flight that the filter hides: a followed one, one that moved away, one with no terminal or hall yet. */
  | { kind: 'followed' | 'moved' | 'unplaced'; flight: Flight; to?: never }
  /** One of a labelled group of flights. */
  | { kind: 'grouped'; flight: Flight; to?: never };

/** What pointers are worked out from. */
export interface Scene extends Omit<Choice, 'query'> {
  boards: Boards;
  query: Query | null;
  now: number;
}

/** How long after it is over a search on Today still tells what became of a flight of last night. */
const LAST_NIGHT_TOLD_FOR = 3 * HOUR;
const NEAREST_DAYS = ['today', 'tomorrow', 'yesterday'] as const;

const timeOf = perFlight((flight) => toMs(shownTime(flight)));

export const isShown = ({ terminal }: Scene, flight: Flight): boolean => !terminal || isWithin(flight, terminal);

/** Yesterday's flights that matter on Today: those still to come, soonest first, then the rest. */
export function lastNight({ boards, direction, day, query, now }: Scene): Matches {
  if (day !== 'today') return { flights: [], exact: [] };
  const midnight = bakuMidnight(bakuDate(now));
  const isNews = (flight: Flight) =>
    endOf(flight) > now - LAST_NIGHT_TOLD_FOR && (endOf(flight) > midnight || outcomeOf(flight) === 'calledOff');
  const late = (boards[direction].yesterday ?? []).filter(query ? isNews : (flight) => !hasEnded(flight, now));
  const isDone = (flight: Flight) => Number(!isStillToCome(flight, now));
  return searchFlights(
    late.sort((a, b) => isDone(a) - isDone(b) || timeOf(a) - timeOf(b)),
    query,
  );
}

/** Its terminal, or its hall in the chosen terminal, is not known, so it may yet turn out to be in the chosen one. */
export const isUnplaced = (flight: Flight, chosen: Building): boolean =>
  flight.terminal === null || (flight.terminal === chosen.terminal && flight.terminalHall === null);

export function hasMovedOut(flight: Flight, chosen: Building, now: number): boolean {
  const former = flight.movedFrom && formerBuilding(flight);
  return former !== null && isWithin(former, chosen) && !hasEnded(flight, now);
}

export function toOtherTerminals(hidden: Flight[], chosen: Building): Pointer[] {
  const found = new Map<string, { terminal: Building; count: number }>();
  for (const flight of hidden) {
    if (flight.terminal === null || isUnplaced(flight, chosen)) continue;
    const terminalHall = flight.terminal === chosen.terminal ? flight.terminalHall : null;
    const terminal = { terminal: flight.terminal, terminalHall };
    found.set(buildingCode(terminal), { terminal, count: (found.get(buildingCode(terminal))?.count ?? 0) + 1 });
  }
  return [...found.values()]
    .sort((a, b) => compareTerminals(a.terminal.terminal, b.terminal.terminal))
    .map(({ terminal, count }) => ({ kind: 'otherTerminal', count, to: { terminal } }));
}

export function toFollowed(hidden: Flight[], followedIds: readonly string[], now: number): Pointer[] {
  const followed = hidden.filter((flight) => followedIds.includes(flight.id) && !hasEnded(flight, now));
  return followed.length > 1
    ? [{ kind: 'manyFollowed', count: followed.length, to: { terminal: null } }]
    : followed.map((flight) => ({ kind: 'followed', flight }));
}

const soonest = (flights: Flight[], now: number): Flight | undefined =>
  [...flights].sort((a, b) => timeOf(a) - timeOf(b)).find((flight) => isStillToCome(flight, now));

export function toTomorrow(scene: Scene): Pointer[] {
  const { boards, direction, now } = scene;
  const shown = (boards[direction].tomorrow ?? []).filter((flight) => isShown(scene, flight));
  const flight = soonest(shown, now);
  return flight ? [{ kind: 'tomorrow', flight, to: { day: 'tomorrow' } }] : [];
}

/** A number in full beats one that is only begun, which beats nothing. */
const strength = ({ flights, exact }: Matches) => Math.sign(flights.length) + Math.sign(exact.length);
const best = ({ flights, exact }: Matches) => (exact.length > 0 ? exact : flights);

/** The next flight if none of those found `here` is still to come, and the nearest board with better matches. */
export function toOtherBoards(scene: Scene, here: Matches): Pointer[] {
  const { boards, query, now } = scene;
  const search = (direction: Direction, day: Day) => searchFlights(boards[direction][day] ?? [], query);
  /** The filter stays unless it would hide what the pointer promises. */
  const terminalFor = (flights: Flight[]) => (flights.every((it) => isShown(scene, it)) ? scene.terminal : null);

  function next(): Pointer | undefined {
    if (best(here).some((flight) => isStillToCome(flight, now))) return;
    for (const day of DAYS.slice(DAYS.indexOf(scene.day) + 1)) {
      const there = search(scene.direction, day);
      const flight = strength(there) >= strength(here) ? soonest(best(there), now) : undefined;
      if (flight && best(there).length === 1) return { kind: 'next', flight };
      if (flight) return { kind: 'next', flight, to: { day, terminal: terminalFor([flight]) } };
    }
  }

  function better(days: Day[], directions: Direction[]): Pointer | undefined {
    // Only a number can be matched better than it is.
    if (here.exact.length > 0 || (here.flights.length > 0 && query?.numbers.length === 0)) return;
    for (const day of days) {
      for (const direction of directions) {
        const there = search(direction, day);
        if (strength(there) <= strength(here)) continue;
        const to = { day, direction, terminal: terminalFor(best(there)) };
        return { kind: 'otherBoard', count: best(there).length, to };
      }
    }
  }

  const opposite = DIRECTIONS.filter((direction) => direction !== scene.direction);
  const otherDays = NEAREST_DAYS.filter((day) => day !== scene.day);
  const nearby = [next(), better([scene.day], opposite)].flatMap((pointer) => pointer ?? []);
  return nearby.length > 0 ? nearby : [better(otherDays, [scene.direction, ...opposite]) ?? []].flat();
}
