import { greatCircleKm } from '../reference/distance';
import { HOME } from '../reference/places';
import { MINUTE, toMs } from '../time';
import type { Flight } from './flight';
import { expectedTime, outcomeOf, phaseOf, plannedTime, shownTime, troubleOf } from './phase';

const POSITION_TRUSTED_FOR = 10 * MINUTE;

export const LEAD_MINUTES = { least: 60, most: 240, step: 15, initial: 120 } as const;

/** Null once no time would help: the gate has closed, or the flight has left, is called off or is no longer listed. */
export function beAtAirportBy(flight: Flight, leadMinutes: number): number | null {
  const canBeCaught = outcomeOf(flight) === 'pending' && !['gate_closed', 'unconfirmed'].includes(phaseOf(flight));
  return flight.direction === 'dep' && canBeCaught ? toMs(expectedTime(flight)) - leadMinutes * MINUTE : null;
}

/** How far a delayed flight is behind the time first given; null too while it has no new time. */
export function lateBy(flight: Flight): number | null {
  const behind = toMs(shownTime(flight)) - toMs(plannedTime(flight));
  return troubleOf(flight) === 'delayed' && outcomeOf(flight) !== 'calledOff' && behind > 0 ? behind : null;
}

/** Whether someone might still walk to where the flight was. */
const isSought = (flight: Flight): boolean => outcomeOf(flight) === 'pending' || phaseOf(flight) === 'landed';

/** The building to mark with "was". */
export const formerBuilding = (flight: Flight): Flight['movedFrom'] =>
  flight.terminal !== null && isSought(flight) ? flight.movedFrom : null;

/** The gate to mark with "was". */
export const formerGate = (flight: Flight): string | null =>
  flight.gate !== null && flight.gate !== flight.formerGate && isSought(flight) ? flight.formerGate : null;

/** Where the aircraft is, if it is flying its route and the report is recent. */
export function trustedPosition(flight: Flight, now: number): Flight['position'] {
  const { position } = flight;
  if (!position || (outcomeOf(flight) !== 'pending' && phaseOf(flight) !== 'departed')) return null;
  return Math.abs(now - toMs(position.updatedAt)) <= POSITION_TRUSTED_FOR ? position : null;
}

export function remainingKm(flight: Flight, now: number): number | null {
  const position = flight.direction === 'arr' ? trustedPosition(flight, now) : null;
  return position && Math.round(greatCircleKm(position, HOME));
}
