import type { Flight } from '@gyd/domain/flights/flight';
import { outcomeOf } from '@gyd/domain/flights/phase';
import { bakuDate, toIso } from '@gyd/domain/time';
import type { FlightRecord } from '../flights/state';
import type { Listing } from './source';

/** Of a flight that this read does not list. */
export const lastListedAt = ({ missing, flight }: FlightRecord, { previousReadAt }: Listing): number =>
  missing?.lastListedAt ?? previousReadAt[flight.direction];

/** Counted from the first read that missed it, since nobody knows what the source listed while it was down. */
export const hasStayedMissing = ({ missing }: FlightRecord, { readAt, unconfirmedAfter }: Listing): boolean =>
  missing !== null && readAt - missing.since >= unconfirmedAfter;

const boardOf = ({ direction, scheduled }: Pick<Flight, 'direction' | 'scheduled'>) =>
  `${direction} ${bakuDate(scheduled)}`;

/**
 * The records that change because this read does not list them. A flight is kept as it was, and marked once it has
 * stayed missing. A whole direction or a whole coming day that goes missing is the source's fault, not its flights'.
 */
export function noteMissing(records: FlightRecord[], listing: Listing): FlightRecord[] {
  const unmarked = records.filter(({ flight }) => outcomeOf(flight) !== 'operated' && !flight.unconfirmedSince);
  const listed = new Set(unmarked.length > 0 ? listing.rows.flatMap((row) => [row.direction, boardOf(row)]) : []);
  const today = bakuDate(listing.readAt);
  return unmarked.flatMap((record): FlightRecord[] => {
    const { flight, missing } = record;
    if (!missing)
      return [{ ...record, missing: { since: listing.readAt, lastListedAt: lastListedAt(record, listing) } }];
    const hasNeighbours = listed.has(bakuDate(flight.scheduled) > today ? boardOf(flight) : flight.direction);
    if (outcomeOf(flight) !== 'pending' || !hasNeighbours || !hasStayedMissing(record, listing)) return [];
    return [{ ...record, flight: { ...flight, unconfirmedSince: toIso(missing.lastListedAt) } }];
  });
}
