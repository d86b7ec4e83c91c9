import type { Flight } from '@gyd/domain/flights/flight';
import { compareText } from '@gyd/domain/text';
import { HOUR, toMs } from '@gyd/domain/time';
import { matchKeys } from './rows';
import type { FeedRow } from './source';

const SAME_FLIGHT_WITHIN = 6 * HOUR;
const TIE_BREAKERS = ['number', 'gate', 'terminal', 'terminalHall', 'revised', 'actual', 'checkInDesk'] as const;

interface Pair {
  row: FeedRow;
  flight: Flight;
  /** How unlike they are, weightiest difference first. */
  distance: number[];
}

const cityOf = (flight: FeedRow) => flight.cityCode || flight.cityNames.en;

const distanceBetween = (row: FeedRow, flight: Flight, apart: number): number[] => [
  Number(cityOf(row) !== cityOf(flight)),
  apart,
  Number((row.status === 'cancelled') !== (flight.status === 'cancelled')),
  Number(row.status !== flight.status),
  TIE_BREAKERS.filter((field) => row[field] !== flight[field]).length,
];

/** An order that depends on the rows' content alone, so that shuffling a feed changes nothing. */
export const compareRows = (a: FeedRow, b: FeedRow): number =>
  compareText(a.scheduled, b.scheduled) ||
  compareText(a.number, b.number) ||
  Number(a.status === 'cancelled') - Number(b.status === 'cancelled') ||
  compareText(JSON.stringify(a), JSON.stringify(b));

const comparePairs = (a: Pair, b: Pair): number =>
  a.distance.reduce((order, value, index) => order || value - (b.distance[index] ?? 0), 0) ||
  compareText(a.flight.id, b.flight.id) ||
  compareRows(a.row, b.row);

/** Pairs rows with the known flights that they are, closest pairs first. No flight takes two rows. */
export function matchRows(rows: FeedRow[], known: Iterable<Flight>): Map<FeedRow, Flight> {
  const byKey = new Map<string, { flight: Flight; time: number; isOwnNumber: boolean }[]>();
  for (const flight of known) {
    const time = toMs(flight.scheduled);
    for (const [index, key] of matchKeys(flight).entries()) {
      if (!byKey.has(key)) byKey.set(key, []);
      byKey.get(key)?.push({ flight, time, isOwnNumber: index === 0 });
    }
  }

  const pairs: Pair[] = [];
  for (const row of rows) {
    const rowTime = toMs(row.scheduled);
    for (const [index, key] of matchKeys(row).entries()) {
      for (const { flight, time, isOwnNumber } of byKey.get(key) ?? []) {
        const apart = Math.abs(time - rowTime);
        // Two flights may carry the same partner's code-share, so one side's own number has to be involved.
        if ((index === 0 || isOwnNumber) && apart <= SAME_FLIGHT_WITHIN)
          pairs.push({ row, flight, distance: distanceBetween(row, flight, apart) });
      }
    }
  }

  const matches = new Map<FeedRow, Flight>();
  const taken = new Set<Flight>();
  for (const { row, flight } of pairs.sort(comparePairs)) {
    if (matches.has(row) || taken.has(flight)) continue;
    matches.set(row, flight);
    taken.add(flight);
  }
  return matches;
}
