import { greatCircleKm } from '../reference/distance';
import { HOME } from '../reference/places';
import { compareText } from '../text';
import { DAY, HOUR, MINUTE, toMs } from '../time';
import type { Flight, FlightStatus } from './flight';

const DELAY_THRESHOLD = 15 * MINUTE;
/** How long after its last known time a flight with no final status is still expected. */
const NO_NEWS_GRACE = 3 * HOUR;
const POSITION_TRUSTED_FOR = 10 * MINUTE;

type Times = Pick<Flight, 'scheduled' | 'revised' | 'actual'>;

export const expectedTime = (flight: Times): string => flight.revised ?? flight.scheduled;

/** The time to show and sort by. A cancelled flight's leftover estimate means nothing. */
export function shownTime(flight: Flight): string {
  if (flight.status === 'cancelled') return flight.scheduled;
  return flight.actual ?? expectedTime(flight);
}

type Progress = Times & Pick<Flight, 'status' | 'direction'>;

export const isCalledOff = ({ status }: Pick<Flight, 'status'>): boolean =>
  status === 'cancelled' || status === 'diverted';

const isDown = ({ status }: Pick<Flight, 'status'>): boolean => status === 'landed' || status === 'arrived';

/** The flight has left Baku, or come down in it. */
export function hasOperated(flight: Progress): boolean {
  if (isCalledOff(flight)) return false;
  if (isDown(flight)) return true;
  if (flight.direction === 'dep' && (flight.status === 'departed' || flight.status === 'en_route')) return true;
  // An actual time speaks for itself only where the status does not say otherwise.
  return flight.actual !== null && ['scheduled', 'delayed', 'unknown'].includes(flight.status);
}

export const isFinished = (flight: Progress): boolean => isCalledOff(flight) || hasOperated(flight);

export type Trouble = 'cancelled' | 'delayed' | null;

/** Red or amber. */
export function troubleOf(flight: Flight): Trouble {
  if (flight.status === 'cancelled') return 'cancelled';
  const isLate = (time: string | null) => time !== null && toMs(time) - toMs(flight.scheduled) >= DELAY_THRESHOLD;
  return flight.status === 'delayed' || isLate(flight.revised) || isLate(flight.actual) ? 'delayed' : null;
}

/** The status to show: a late flight that the source still calls scheduled is delayed. */
export function shownStatus(flight: Flight): FlightStatus | 'unconfirmed' {
  if (flight.unconfirmedSince) return 'unconfirmed';
  if (flight.direction === 'arr' && flight.status === 'departed') return 'en_route';
  if (flight.status !== 'scheduled' && flight.status !== 'unknown') return flight.status;
  if (hasOperated(flight)) return flight.direction === 'dep' ? 'departed' : 'landed';
  return troubleOf(flight) ?? flight.status;
}

/** When the flight stops being one to catch or meet. A late flight is never given up on before its follow would end. */
export function overAt(flight: Flight): number {
  const time = toMs(shownTime(flight));
  if (isFinished(flight)) return time;
  return time + (troubleOf(flight) === 'delayed' ? DAY : NO_NEWS_GRACE);
}

export const isOver = (flight: Flight, now: number): boolean => overAt(flight) <= now;

export const isStillToCome = (flight: Flight, now: number): boolean => !isFinished(flight) && !isOver(flight, now);

/** A day after the flight's last known time. A late flight that is then cancelled keeps its estimate here. */
export const followEndsAt = (flight: Times): number => toMs(flight.actual ?? expectedTime(flight)) + DAY;

/** Flights still to come, soonest first; then those that are over, latest first. */
export const byNextRelevant =
  (now: number) =>
  (a: Flight, b: Flight): number => {
    const over = Number(isOver(a, now)) - Number(isOver(b, now));
    const sooner = toMs(shownTime(a)) - toMs(shownTime(b));
    return over || (isOver(a, now) ? -sooner : sooner) || compareText(a.id, b.id);
  };

export const LEAD_MINUTES = { least: 60, most: 240, step: 15, initial: 120 } as const;

export function beAtAirportBy(flight: Flight, leadMinutes: number): number | null {
  if (flight.direction !== 'dep' || isFinished(flight)) return null;
  return toMs(expectedTime(flight)) - leadMinutes * MINUTE;
}

/** The building to mark with "was", for as long as someone might still walk to it. */
export const formerBuilding = (flight: Flight): Flight['movedFrom'] =>
  flight.terminal !== null && (!isFinished(flight) || flight.status === 'landed') ? flight.movedFrom : null;

/** Where the aircraft is, if it is flying its route and the report is recent. */
export function trustedPosition(flight: Flight, now: number): Flight['position'] {
  const { position } = flight;
  if (!position || isCalledOff(flight) || isDown(flight)) return null;
  return Math.abs(now - toMs(position.updatedAt)) <= POSITION_TRUSTED_FOR ? position : null;
}

export function remainingKm(flight: Flight, now: number): number | null {
  const position = flight.direction === 'arr' && !hasOperated(flight) ? trustedPosition(flight, now) : null;
  return position && Math.round(greatCircleKm(position, HOME));
}
