import { compareText } from '../text';
import { DAY, HOUR, MINUTE, toMs } from '../time';
import type { Flight } from './flight';
import { expectedTime, outcomeOf, phaseOf, shownTime, troubleOf } from './phase';

/** How long after its last known time a flight with no final status is still expected. */
const NO_NEWS_GRACE = 3 * HOUR;
/** How long people go on looking for a flight after it has landed, or was called off when already overdue. */
const LINGER = 45 * MINUTE;

/** When the flight stops being one to catch or meet. A late flight is never given up on before its follow would end. */
export function overAt(flight: Flight): number {
  const expected = toMs(expectedTime(flight));
  const finished = toMs(flight.finishedAt ?? expected);
  switch (outcomeOf(flight)) {
    case 'pending':
      return expected + (troubleOf(flight) === 'delayed' ? DAY : NO_NEWS_GRACE);
    case 'operated':
      return flight.direction === 'arr' ? toMs(flight.actual ?? finished) + LINGER : toMs(shownTime(flight));
    case 'calledOff':
      return finished > expected ? finished + LINGER : expected;
  }
}

export const isOver = (flight: Flight, now: number): boolean => overAt(flight) <= now;

export const isStillToCome = (flight: Flight, now: number): boolean =>
  outcomeOf(flight) === 'pending' && !isOver(flight, now);

/** A day after the cancellation, or else after the flight's last known time. */
export const followEndsAt = (flight: Flight): number =>
  toMs((phaseOf(flight) === 'cancelled' ? flight.finishedAt : flight.actual) ?? expectedTime(flight)) + DAY;

/** Flights still to come, soonest first; then those that are over, latest first. */
export const byNextRelevant =
  (now: number) =>
  (a: Flight, b: Flight): number => {
    const over = Number(isOver(a, now)) - Number(isOver(b, now));
    const sooner = toMs(shownTime(a)) - toMs(shownTime(b));
    return over || (isOver(a, now) ? -sooner : sooner) || compareText(a.id, b.id);
  };
