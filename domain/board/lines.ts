import type { Flight } from '../flights/flight';
import type { Building } from '../flights/terminal';
import type { Names } from '../language';
import type { Pointer } from './pointers';

export interface Summary {
  terminal: Building;
  /** On Today, the counts are of flights still to come. */
  isToCome: boolean;
  flights: number;
  delayed: number;
  cancelled: number;
}

export type Heading = 'yesterday' | 'today' | 'earlier' | 'noTerminal' | 'noHall';

/** One entry of the board's list. */
export type Line =
  | { kind: 'row'; flight: Flight; /** Over, and so above the present. */ isEarlier?: boolean }
  | { kind: 'pointer'; pointer: Pointer }
  | { kind: 'heading'; heading: Heading; count: number }
  /** Parts the flights that are over, which it folds away, from the rest, which it sums up. */
  | { kind: 'present'; earlier: number; summary: Summary | null }
  | { kind: 'guess'; names: Names[] }
  /** Stands in for the rows. Its pointer is its button. */
  | { kind: 'empty'; reason: 'noFlights' | 'noMatch' | 'noMatchHeld'; pointer: Pointer | null }
  /** Stands in for a board that the device does not hold. */
  | { kind: 'notHeld' };

export function keyOf(line: Line): string {
  if (line.kind === 'row') return line.flight.id;
  if (line.kind === 'heading') return line.heading;
  if (line.kind !== 'pointer') return line.kind;
  const { pointer } = line;
  return `${pointer.kind} ${'flight' in pointer ? pointer.flight.id : JSON.stringify(pointer.to)}`;
}

/** The flight of a line that has a place in the day's order. */
function timedFlight(line: Line): Flight | null {
  if (line.kind === 'row') return line.flight;
  return line.kind === 'pointer' && line.pointer.kind === 'moved' ? line.pointer.flight : null;
}

const isEarlier = (line: Line) => line.kind === 'row' && line.isEarlier === true;

/**
 * Where `line` of another list is found among `lines`: the same flight while it stays on its side of the present,
 * else the first one there from its time on, else the last. A line that is gone and has no time leads to the start.
 */
export function standIn(line: Line, lines: Line[]): number {
  const flight = timedFlight(line);
  if (!flight) return Math.max(0, lines.map(keyOf).indexOf(keyOf(line)));
  const timed = lines.map((other) => (isEarlier(line) || !isEarlier(other) ? timedFlight(other) : null));
  const same = timed.findIndex((other) => other?.id === flight.id);
  if (same >= 0) return same;
  const later = timed.findIndex((other) => other && other.scheduled >= flight.scheduled);
  return later >= 0 ? later : Math.max(0, timed.findLastIndex(Boolean));
}
