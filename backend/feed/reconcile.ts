import type { Flight, HistoryEntry } from '@gyd/domain/flights/flight';
import { diffFlight } from '@gyd/domain/flights/history';
import { makeFlightId } from '@gyd/domain/flights/id';
import { toIso } from '@gyd/domain/time';
import { deepEqual } from 'fast-equals';
import type { FlightRecord, StoredFlight } from '../flights/state';
import { compareRows, matchRows } from './match';
import { mergeRow, newRecord } from './merge';
import { noteMissing } from './missing';
import { noteSettled, settledRows } from './settled';
import type { FeedRow, Listing } from './source';
import { findTwins } from './twins';

export interface Reconciled {
  /** Every record that differs from the stored one. */
  records: StoredFlight[];
  /** Twins that go, each with the flight that it turned out to be. */
  merged: { id: string; into: string }[];
  history: HistoryEntry[];
  /** Whether the source said anything that it had not said before. */
  hasNews: boolean;
}

type Known = ReadonlyMap<string, StoredFlight>;

function addNew(rows: FeedRow[], known: Known, { demo, readAt, revision }: Listing): FlightRecord[] {
  const given = new Set<string>();
  return rows.sort(compareRows).map((row) => {
    let id = makeFlightId(row);
    for (let ordinal = 2; known.has(id) || given.has(id); ordinal++) id = makeFlightId(row, ordinal);
    given.add(id);
    return newRecord(id, row, demo, readAt, revision);
  });
}

/** History passes over blanks: gate C9 → none → C1 is one entry. */
const withoutBlanks = ({ flight, lastKnown: { building, ...signs } }: FlightRecord): Flight => ({
  ...flight,
  ...building,
  ...signs,
});

function withRevisions(record: FlightRecord, before: StoredFlight | undefined, revision: number): StoredFlight {
  if (!before || !deepEqual(before.flight, { ...record.flight, position: before.flight.position }))
    return { ...record, revision, newsRevision: revision };
  const hasFlown = !deepEqual(before.flight.position, record.flight.position);
  return { ...record, revision: hasFlown ? revision : before.revision, newsRevision: before.newsRevision };
}

/** Works out all that one read changes. It changes none of its input. */
export function reconcile(known: Known, listing: Listing): Reconciled {
  const { rows, readAt, revision } = listing;
  const settled = settledRows(known.values(), rows);
  const taken = new Set(settled.values());
  const matches = new Map([
    ...settled,
    ...matchRows(
      rows.filter((row) => !taken.has(row)),
      [...known.values()].flatMap(({ flight }) => (settled.has(flight.id) ? [] : flight)),
      readAt,
    ),
  ]);
  const remaining = new Map<string, FlightRecord>(known);
  const merged = findTwins(known, matches, listing).map(({ elder, younger, row }) => {
    const [id, into] = [younger.flight.id, elder.flight.id];
    matches.set(into, row);
    remaining.set(into, { ...elder, formerIds: [...new Set([...elder.formerIds, ...younger.formerIds, id])] });
    remaining.delete(id);
    settled.delete(into);
    return { id, into };
  });

  const matched = new Set(matches.values());
  const changed = addNew(
    rows.filter((row) => !matched.has(row)),
    known,
    listing,
  );
  const history: HistoryEntry[] = [];
  const missing: FlightRecord[] = [];
  for (const [id, before] of remaining) {
    if (settled.has(id)) continue;
    const row = matches.get(id);
    if (!row) {
      missing.push(before);
      continue;
    }
    const after = mergeRow(before, row, { readAt, previousReadAt: listing.previousReadAt[row.direction] });
    const stored = known.get(id) as StoredFlight;
    if (deepEqual({ ...stored, ...after }, stored)) {
      noteSettled(stored, row);
      continue;
    }
    changed.push(after);
    history.push(...diffFlight(withoutBlanks(before), withoutBlanks(after), toIso(readAt)));
  }

  return {
    records: [...changed, ...noteMissing(missing, listing)].map((record) =>
      withRevisions(record, known.get(record.flight.id), revision),
    ),
    merged,
    history,
    hasNews: changed.length > 0,
  };
}
