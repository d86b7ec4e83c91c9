import type { Flight, FlightStatus } from '@gyd/domain/flights/flight';
import { expectedTime, outcomeOf, phaseOf, plannedTime, type Progress } from '@gyd/domain/flights/phase';
import { toIso, toMs } from '@gyd/domain/time';
import type { FlightRecord } from '../flights/state';
import type { FeedRow } from './source';

// How a row's status and times are weighed against what its source said before.

export interface ReadTimes {
  readAt: number;
  previousReadAt: number;
}

/** Whether the status word alone leaves the flight still to come. */
const saysPending = (row: Progress, status: FlightStatus = row.status) =>
  outcomeOf({ ...row, status, actual: null }) === 'pending';

/** A source that gives the actual time often leaves its status word behind. */
export const withPhaseAsStatus = <T extends Progress>(flight: T): T =>
  outcomeOf(flight) === 'operated' && saysPending(flight) ? { ...flight, status: phaseOf(flight) } : flight;

/** A cancellation is only undone, and a landing only by a mere blank, once two reads in a row agree. */
export function isUnprovenReturn({ flight, said }: FlightRecord, row: FeedRow): boolean {
  if (outcomeOf(flight) === 'pending' || outcomeOf(row) !== 'pending' || row.status === 'unknown') return false;
  const saidSoBefore = said.status !== 'unknown' && outcomeOf({ ...row, ...said }) === 'pending';
  return !saidSoBefore && (outcomeOf(flight) === 'calledOff' || row.status === 'scheduled');
}

/** The source takes a departure or landing back, and leaves its actual time in the row. */
function isActualLeftOver({ flight: known, said }: FlightRecord, row: FeedRow): boolean {
  if (row.actual === null || row.actual !== said.actual || !saysPending(row)) return false;
  if (known.actual === null) return true;
  const goesBackTo = (...statuses: FlightStatus[]) => !saysPending(row, said.status) && statuses.includes(row.status);
  if (row.direction === 'arr') return goesBackTo('en_route', 'delayed');
  const isEstimateLater = row.revised !== null && toMs(row.revised) > toMs(row.actual);
  return (
    goesBackTo('checkin_open', 'boarding') ||
    (isEstimateLater && (goesBackTo('delayed') || row.revised !== known.revised))
  );
}

/** The flight's own time, held between the last read that did not show it finished and the first that did. */
export function finishedAt(flight: Progress, { readAt, previousReadAt }: ReadTimes): string | null {
  if (outcomeOf(flight) === 'pending') return null;
  return toIso(Math.min(readAt, Math.max(previousReadAt, toMs(flight.actual ?? expectedTime(flight)))));
}

export function nextProgress(
  record: FlightRecord,
  row: FeedRow,
  times: ReadTimes,
): Progress & Pick<Flight, 'finishedAt'> {
  const known = record.flight;
  const { direction, scheduled } = row;
  // A word that we do not know is no proof that a finished flight is on again.
  const staysFinished = row.status === 'unknown' && outcomeOf(known) !== 'pending';
  const next = withPhaseAsStatus({
    direction,
    scheduled,
    firstScheduled: plannedTime(known) === scheduled ? null : plannedTime(known),
    status: staysFinished ? known.status : row.status,
    revised: row.revised,
    actual: isActualLeftOver(record, row) ? null : row.actual,
  });

  // Only while the schedule can still be kept is a blank estimate a return to it.
  const canKeepSchedule = outcomeOf(next) === 'pending' && next.status !== 'delayed' && times.readAt <= toMs(scheduled);
  if (row.revised === null && scheduled === known.scheduled && !canKeepSchedule) next.revised = known.revised;
  const hadFinished = outcomeOf(known) === outcomeOf(next) && known.finishedAt;
  // A cancelled row may go back to its first time, but the flight was on until its last one.
  const wasOnUntil = Math.max(times.previousReadAt, outcomeOf(next) === 'calledOff' ? toMs(expectedTime(known)) : 0);
  return { ...next, finishedAt: hadFinished || finishedAt(next, { ...times, previousReadAt: wasOnUntil }) };
}
