import { expectedTime, outcomeOf } from '@gyd/domain/flights/phase';
import { compareText } from '@gyd/domain/text';
import { toMs } from '@gyd/domain/time';
import type { FlightRecord } from '../flights/state';
import { lookAlikesAmong, SAME_FLIGHT_WITHIN, timeApart } from './match';
import { hasStayedMissing, lastListedAt } from './missing';
import type { FeedRow, Listing } from './source';

export interface Twins {
  /** The flight that people could follow first. It takes the row. */
  elder: FlightRecord;
  younger: FlightRecord;
  row: FeedRow;
}

const byAge = (a: FlightRecord, b: FlightRecord) =>
  a.firstRevision - b.firstRevision || compareText(a.flight.id, b.flight.id);

/** A merge cannot be undone, so look-alikes that have stood side by side for a while outlast a short gap. */
function areOne(listed: FlightRecord, missing: FlightRecord, listing: Listing): boolean {
  const sideBySideFor = lastListedAt(missing, listing) - Math.max(listed.firstRevision, missing.firstRevision);
  const isNew = sideBySideFor <= listing.unconfirmedAfter;
  if (!isNew && !hasStayedMissing(missing, listing)) return false;

  const apart = timeApart(listed.flight, missing.flight);
  if (apart === 0 && outcomeOf(listed.flight) === outcomeOf(missing.flight)) return true;
  const isRetimed =
    missing.firstRevision < listed.firstRevision &&
    outcomeOf(missing.flight) === 'pending' &&
    (isNew || listing.readAt < toMs(expectedTime(missing.flight)));
  return isRetimed || (isNew && listed.firstRevision !== missing.firstRevision && apart <= SAME_FLIGHT_WITHIN);
}

/** Finds the flights that the source listed twice and now lists once. `matches` holds the rows by flight id. */
export function findTwins(
  known: ReadonlyMap<string, FlightRecord>,
  matches: ReadonlyMap<string, FeedRow>,
  listing: Listing,
): Twins[] {
  const records = [...known.values()];
  const missing = records.filter(({ flight }) => !matches.has(flight.id) && outcomeOf(flight) !== 'operated');
  if (missing.length === 0) return [];
  const missingLike = lookAlikesAmong(missing.map(({ flight }) => flight));
  const taken = new Set<FlightRecord>();
  return records.flatMap((listed) => {
    const row = matches.get(listed.flight.id);
    const other = (row ? missingLike(listed.flight) : [])
      .map(({ id }) => known.get(id) as FlightRecord)
      .sort(byAge)
      .find((it) => !taken.has(it) && areOne(listed, it, listing));
    if (!row || !other) return [];
    taken.add(other);
    return byAge(listed, other) < 0 ? { elder: listed, younger: other, row } : { elder: other, younger: listed, row };
  });
}
