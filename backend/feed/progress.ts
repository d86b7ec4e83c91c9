import type { Flight, FlightStatus } from '@gyd/domain/flights/flight';
import {
  expectedTime,
  isDelayUntimed,
  outcomeOf,
  phaseOf,
  plannedTime,
  type Progress,
} from '@gyd/domain/flights/phase';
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

/** The actual time is an old one that the source has left in the row, and says nothing of the flight now. */
function isActualLeftOver({ flight: known, said }: FlightRecord, row: FeedRow): boolean {
  if (row.actual === null || row.actual !== said.actual || !saysPending(row)) return false;
  if (outcomeOf(known) !== 'operated') return true;
  const goesBackTo = (...statuses: FlightStatus[]) => !saysPending(row, said.status) && statuses.includes(row.status);
  if (row.direction === 'arr') return goesBackTo('en_route', 'delayed');
  const isEstimateLater = row.revised !== null && toMs(row.revised) > toMs(row.actual);
  return (
    goesBackTo('checkin_open', 'boarding') ||
    (isEstimateLater && (goesBackTo('delayed') || row.revised !== known.revised))
  );
}

/** Whether a row that shows the flight as still to come is too weak a word for that, so that what is known stands. */
function isUnproven({ flight: known, said }: FlightRecord, row: FeedRow, readAt: number): boolean {
  if (outcomeOf(known) === 'pending')
    return row.isStatusBlank && said.status === 'delayed' && isDelayUntimed(known) && row.revised === null;
  if (row.status === 'unknown' || (row.isStatusBlank && readAt > toMs(expectedTime(row)))) return true;
  const isSecondRead =
    said.status !== 'unknown' && saysPending(row, said.status) && (said.actual === null || said.actual === row.actual);
  return !isSecondRead && (outcomeOf(known) === 'calledOff' || row.status === 'scheduled');
}

/** The flight's own time, held between the last read that did not show it finished and the first that did. */
export function finishedAt(flight: Progress, { readAt, previousReadAt }: ReadTimes): string | null {
  if (outcomeOf(flight) === 'pending') return null;
  return toIso(Math.min(readAt, Math.max(previousReadAt, toMs(flight.actual ?? expectedTime(flight)))));
}

const progressOf = ({ direction, status, scheduled, revised, actual }: Progress) => ({
  direction,
  status,
  scheduled,
  revised,
  actual,
});

export function nextProgress(
  record: FlightRecord,
  row: FeedRow,
  times: ReadTimes,
): Progress & Pick<Flight, 'firstScheduled' | 'finishedAt'> {
  const known = record.flight;
  let next = withPhaseAsStatus({ ...progressOf(row), actual: isActualLeftOver(record, row) ? null : row.actual });
  if (outcomeOf(next) === 'pending' && isUnproven(record, row, times.readAt)) next = progressOf(known);
  // A word that we do not know may well be about the delay.
  if (next.status === 'unknown' && known.status === 'delayed') next.status = 'delayed';

  // Only while the schedule can still be kept is a blank estimate a return to it.
  const { scheduled } = next;
  const canKeepSchedule = outcomeOf(next) === 'pending' && next.status !== 'delayed' && times.readAt <= toMs(scheduled);
  if (next.revised === null && scheduled === known.scheduled && !canKeepSchedule) next.revised = known.revised;

  const hadFinished = outcomeOf(known) === outcomeOf(next) && known.finishedAt;
  // A cancelled row may go back to its first time, but the flight was on until its last one.
  const wasOnUntil = Math.max(times.previousReadAt, outcomeOf(next) === 'calledOff' ? toMs(expectedTime(known)) : 0);
  return {
    ...next,
    firstScheduled: plannedTime(known) === scheduled ? null : plannedTime(known),
    finishedAt: hadFinished || finishedAt(next, { ...times, previousReadAt: wasOnUntil }),
  };
}
