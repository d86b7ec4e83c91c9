import { MINUTE, toMs } from '../time';
import type { Flight, FlightStatus } from './flight';

const DELAY_THRESHOLD = 15 * MINUTE;

/** Where a flight stands. "Unconfirmed" is one that the source has stopped listing. */
export type Phase = FlightStatus | 'unconfirmed';
/** Whether it has yet to leave Baku or come down in it, has done so, or will not. */
export type Outcome = 'pending' | 'operated' | 'calledOff';

const OUTCOMES: Record<Phase, Outcome> = {
  scheduled: 'pending',
  unknown: 'pending',
  delayed: 'pending',
  checkin_open: 'pending',
  boarding: 'pending',
  gate_closed: 'pending',
  en_route: 'pending',
  unconfirmed: 'pending',
  departed: 'operated',
  landed: 'operated',
  arrived: 'operated',
  cancelled: 'calledOff',
  diverted: 'calledOff',
};

/** What a phase is read from. A source's row has it too. */
export type Progress = Pick<Flight, 'direction' | 'status' | 'scheduled' | 'revised' | 'actual'> &
  Partial<Pick<Flight, 'firstScheduled' | 'unconfirmedSince'>>;

/** The time that passengers were first given. */
export const plannedTime = (flight: Progress): string => flight.firstScheduled ?? flight.scheduled;

export const expectedTime = (flight: Progress): string => flight.revised ?? flight.scheduled;

/** A schedule that was moved later is a delay like any other, and one moved earlier is the new promise. */
const promisedAt = (flight: Progress) => Math.min(toMs(plannedTime(flight)), toMs(flight.scheduled));

/** The source calls it delayed and has given no later time. */
export const isDelayUntimed = (flight: Progress): boolean =>
  flight.status === 'delayed' && toMs(expectedTime(flight)) <= promisedAt(flight);

/** The delay rule. */
function isLate(flight: Progress): boolean {
  const lateFrom = promisedAt(flight) + DELAY_THRESHOLD;
  return flight.status === 'delayed' || [expectedTime(flight), flight.actual].some((it) => it && toMs(it) >= lateFrom);
}

/** The one reading of a flight's status and times. Nothing else looks at `status`, so that no two places disagree. */
export function phaseOf(flight: Progress): Phase {
  const { status, actual } = flight;
  if (status === 'cancelled' || status === 'diverted' || status === 'landed' || status === 'arrived') return status;
  const isAirborne = status === 'departed' || status === 'en_route';
  if (flight.direction === 'arr') {
    // With "departed", an arrival's actual time may be that of its take-off.
    if (actual !== null && status !== 'departed') return 'landed';
  } else if (isAirborne || actual !== null) return 'departed';
  if (flight.unconfirmedSince) return 'unconfirmed';
  if (isAirborne) return 'en_route';
  return (status === 'scheduled' || status === 'unknown') && isLate(flight) ? 'delayed' : status;
}

export const outcomeOf = (flight: Progress): Outcome => OUTCOMES[phaseOf(flight)];

/** The time to show and sort by. A cancelled flight's leftover estimate means nothing. */
export function shownTime(flight: Progress): string {
  if (phaseOf(flight) === 'cancelled') return flight.scheduled;
  return (outcomeOf(flight) === 'pending' ? null : flight.actual) ?? expectedTime(flight);
}

/** Red or amber. */
export const troubleOf = (flight: Progress): 'cancelled' | 'delayed' | null =>
  phaseOf(flight) === 'cancelled' ? 'cancelled' : isLate(flight) ? 'delayed' : null;
