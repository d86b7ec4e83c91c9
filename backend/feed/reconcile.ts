import { announce, type Change, firstAnnounced } from '@gyd/domain/alerts/announce';
import type { Flight, HistoryEntry } from '@gyd/domain/flights/flight';
import { diffFlight } from '@gyd/domain/flights/history';
import { makeFlightId } from '@gyd/domain/flights/id';
import { outcomeOf } from '@gyd/domain/flights/phase';
import { followEndsAt } from '@gyd/domain/flights/relevance';
import { bakuDate, toIso } from '@gyd/domain/time';
import { deepEqual } from 'fast-equals';
import type { Tracked } from '../flights/state';
import { compareRows, matchRows } from './match';
import { mergeRow, newFlight } from './merge';
import type { FeedRow } from './source';

export interface Read {
  rows: FeedRow[];
  demo: boolean;
  readAt: number;
  previousReadAt: number;
  /** How long a flight may be missing before it is marked. */
  unconfirmedAfter: number;
}

export interface Reconciled {
  /** Every record that differs from the stored one. */
  records: Tracked[];
  history: HistoryEntry[];
  alerts: { flightId: string; change: Change }[];
  /** Whether the source said anything that it had not said before. */
  hasNews: boolean;
  rowsMatched: number;
}

const boardOf = ({ direction, scheduled }: Pick<Flight, 'direction' | 'scheduled'>) =>
  `${direction} ${bakuDate(scheduled)}`;

function addNew(rows: FeedRow[], known: ReadonlyMap<string, Tracked>, demo: boolean): Tracked[] {
  const given = new Set<string>();
  return rows.sort(compareRows).map((row) => {
    let id = makeFlightId(row);
    for (let ordinal = 2; known.has(id) || given.has(id); ordinal++) id = makeFlightId(row, ordinal);
    given.add(id);
    const flight = newFlight(id, row, demo);
    return { flight, announced: firstAnnounced(flight), missingSince: null };
  });
}

/** A missing flight is kept as it was, and marked once it has stayed missing from a board that is otherwise listed. */
function noteMissing(missing: Tracked[], { rows, readAt, previousReadAt, unconfirmedAfter }: Read): Tracked[] {
  const expected = missing.filter(({ flight }) => outcomeOf(flight) === 'pending' && !flight.unconfirmedSince);
  const listedBoards = new Set(expected.length > 0 ? rows.map(boardOf) : []);
  return expected.flatMap((tracked): Tracked[] => {
    const { flight, missingSince } = tracked;
    if (missingSince === null) return [{ ...tracked, missingSince: previousReadAt }];
    if (readAt - missingSince < unconfirmedAfter || !listedBoards.has(boardOf(flight))) return [];
    return [{ ...tracked, flight: { ...flight, unconfirmedSince: toIso(missingSince) } }];
  });
}

/** Works out all that one read changes. It touches nothing. */
export function reconcile(known: ReadonlyMap<string, Tracked>, read: Read): Reconciled {
  const matches = matchRows(
    read.rows,
    [...known.values()].map(({ flight }) => flight),
  );
  const records = addNew(
    read.rows.filter((row) => !matches.has(row)),
    known,
    read.demo,
  );
  const history: HistoryEntry[] = [];
  const alerts: Reconciled['alerts'] = [];
  const missing = new Map(known);
  const at = toIso(read.readAt);

  for (const [row, before] of matches) {
    const tracked = known.get(before.id) as Tracked;
    missing.delete(before.id);
    const flight = mergeRow(before, row, tracked.announced.building);
    if (tracked.missingSince === null && deepEqual(flight, before)) continue;
    const { changes, announced } = announce(tracked.announced, flight);
    records.push({ flight, announced, missingSince: null });
    history.push(...diffFlight(before, flight, at));
    if (read.readAt < followEndsAt(flight)) alerts.push(...changes.map((change) => ({ flightId: flight.id, change })));
  }

  return {
    records: [...records, ...noteMissing([...missing.values()], read)],
    history,
    alerts,
    hasNews: records.length > 0,
    rowsMatched: matches.size,
  };
}
