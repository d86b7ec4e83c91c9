import { expectedTime, outcomeOf } from '@gyd/domain/flights/phase';
import { addDays, bakuDate, bakuMidnight, HOUR, toMs } from '@gyd/domain/time';
import { DAYS_KEPT } from '../flights/retention';
import type { AirportState } from '../flights/state';
import type { FeedRow, Snapshot } from './source';

/** Whole days after today for which rows are taken. */
export const DAYS_AHEAD = 2;
const FROZEN_AFTER = HOUR;
const SEVERAL = 3;

function scheduledWithin(rows: FeedRow[], now: number, firstDay: number, lastDay: number) {
  const [from = 0, to = 0] = [firstDay, lastDay + 1].map((days) => bakuMidnight(addDays(bakuDate(now), days)));
  return rows.filter((row) => toMs(row.scheduled) >= from && toMs(row.scheduled) < to);
}

/** The rows near enough to today to keep. Throws when the snapshot cannot be a real board. */
export function usableRows({ rows, skipped }: Snapshot, now: number): FeedRow[] {
  if (rows.length === 0)
    throw new Error(skipped.length > 0 ? `no row is usable (${skipped[0]})` : 'the source lists no flights');
  if (scheduledWithin(rows, now, -1, 1).length === 0)
    throw new Error('the source lists no flight of yesterday, today or tomorrow');
  return scheduledWithin(rows, now, -DAYS_KEPT, DAYS_AHEAD);
}

/** No row has changed for an hour, though several flights fell due in it. */
export function isFrozen({ flights, status: { changedAt } }: AirportState, now: number): boolean {
  if (now - changedAt < FROZEN_AFTER) return false;
  const fellDue = [...flights.values()].filter(({ flight, missing }) => {
    const due = toMs(expectedTime(flight));
    return !missing && outcomeOf(flight) === 'pending' && due > changedAt && due <= now;
  });
  return fellDue.length >= SEVERAL;
}
