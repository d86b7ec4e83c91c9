import type { Flight } from '../flights/flight';
import { overAt } from '../flights/relevance';

/** Works `compute` out once for each record. A flight that changes gets a new record. */
export function perFlight<Result>(compute: (flight: Flight) => Result): (flight: Flight) => Result {
  const results = new WeakMap<Flight, Result>();
  return (flight) => {
    let result = results.get(flight);
    if (result === undefined) results.set(flight, (result = compute(flight)));
    return result;
  };
}

/** Each keystroke asks this of two days' flights, and reading their times is the slow part. */
export const endOf = perFlight(overAt);

export const hasEnded = (flight: Flight, now: number): boolean => endOf(flight) <= now;
