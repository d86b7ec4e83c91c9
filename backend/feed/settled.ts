import { groupBy } from '../core/groups';
import type { StoredFlight } from '../flights/state';
import type { FeedRow } from './source';

// Nearly every row is as it was in the last read. Knowing so saves matching and merging it again, and changes no result.

const rowThatSettled = new WeakMap<StoredFlight, string>();

/** Notes that merging this row left the flight as it was. */
export const noteSettled = (stored: StoredFlight, row: FeedRow): void =>
  void rowThatSettled.set(stored, JSON.stringify(row));

/** The rows that are known to change nothing, by their flight's id. */
export function settledRows(known: Iterable<StoredFlight>, rows: FeedRow[]): Map<string, FeedRow> {
  const rowsWith = groupBy(rows, (row) => JSON.stringify(row));
  const settled = new Map<string, FeedRow>();
  for (const stored of known) {
    const row = rowsWith.get(rowThatSettled.get(stored) ?? '')?.pop();
    if (row) settled.set(stored.flight.id, row);
  }
  return settled;
}
