import { type BakuDate, bakuDate, isDate } from '../time';
import type { Direction, Flight } from './flight';

const ID = /^([A-Z\d]{2,3} \d{1,5}[A-Z]?)-(\d{4}-\d\d-\d\d)-(dep|arr)(?:-\d{1,4})?$/;

/** `ordinal` tells apart flights that share a number, date and direction; the first has no suffix. */
export const makeFlightId = (flight: Pick<Flight, 'number' | 'scheduled' | 'direction'>, ordinal = 1): string =>
  `${flight.number}-${bakuDate(flight.scheduled)}-${flight.direction}${ordinal > 1 ? `-${ordinal}` : ''}`;

export function parseFlightId(id: string): { number: string; date: BakuDate; direction: Direction } | null {
  const [, number, date, direction] = ID.exec(id) ?? [];
  return number && date && isDate(date) ? { number, date, direction: direction as Direction } : null;
}

/** The app's link to a flight. */
export const flightPath = (id: string) => `/flight/${encodeURIComponent(id)}` as const;
