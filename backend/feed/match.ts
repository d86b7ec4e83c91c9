import type { Flight } from '@gyd/domain/flights/flight';
import { numberKey } from '@gyd/domain/flights/number';
import { expectedTime, outcomeOf, phaseOf } from '@gyd/domain/flights/phase';
import { cityOf, isSameCity } from '@gyd/domain/flights/sameness';
import { compareText } from '@gyd/domain/text';
import { HOUR, toMs } from '@gyd/domain/time';
import { groupBy } from '../core/groups';
import { matchKeys } from './rows';
import type { FeedRow } from './source';

export const SAME_FLIGHT_WITHIN = 6 * HOUR;
const RETIMED_WITHIN = 18 * HOUR;
const TIE_BREAKERS = ['number', 'gate', 'terminal', 'terminalHall', 'revised', 'actual', 'checkInDesk'] as const;

type Listed = Omit<FeedRow, 'unread' | 'isStatusBlank'>;
type Pair = [FeedRow, Flight];

export const timeApart = (a: Listed, b: Listed): number => Math.abs(toMs(a.scheduled) - toMs(b.scheduled));

function indexBy<T>(items: Iterable<T>, keyOf: (item: T) => string): (key: string) => T[] {
  const groups = groupBy(items, keyOf);
  return (key) => groups.get(key) ?? [];
}

const ownKey = ({ direction, number }: Listed) => `${direction} ${numberKey(number)}`;
/** J2 075D is J2 075, delayed into another day. */
const keyWithoutSuffix = (listed: Listed) => ownKey(listed).replace(/[A-Z]$/, '');

/** Gives a function that finds, among these flights, those of one number, direction and city within 18 hours. */
export function lookAlikesAmong(flights: Iterable<Flight>): (listed: Listed) => Flight[] {
  const withKey = indexBy(flights, keyWithoutSuffix);
  return (listed) =>
    withKey(keyWithoutSuffix(listed)).filter(
      (flight) => isSameCity(cityOf(flight), cityOf(listed)) && timeApart(flight, listed) <= RETIMED_WITHIN,
    );
}

/** Two flights may carry the same partner's code-share, so one side's own number has to be involved. */
function pairsByNumber(rows: FeedRow[], flights: Flight[]): Pair[] {
  const [rowsWith, flightsWith] = [indexBy(rows, ownKey), indexBy(flights, ownKey)];
  return [
    ...rows.flatMap((row) => matchKeys(row).flatMap((key) => flightsWith(key).map((flight): Pair => [row, flight]))),
    ...flights.flatMap((flight) =>
      matchKeys(flight)
        .slice(1)
        .flatMap((key) => rowsWith(key).map((row): Pair => [row, flight])),
    ),
  ].filter(([row, flight]) => timeApart(row, flight) <= SAME_FLIGHT_WITHIN);
}

/** How unlike they are, weightiest difference first. */
const distanceBetween = (row: FeedRow, flight: Flight): number[] => [
  Number(!isSameCity(cityOf(row), cityOf(flight))),
  timeApart(row, flight),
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

const closestFirst = (pairs: Pair[]) =>
  pairs
    .map(([row, flight]) => ({ row, flight, distance: distanceBetween(row, flight) }))
    .sort(
      (a, b) =>
        a.distance.reduce((order, value, index) => order || value - (b.distance[index] ?? 0), 0) ||
        compareText(a.flight.id, b.flight.id) ||
        compareRows(a.row, b.row),
    );

/** A cancelled flight may come back at another time, until its own has passed. */
const hasYetToOperate = (flight: Flight, now: number) =>
  outcomeOf(flight) === 'pending' || (phaseOf(flight) === 'cancelled' && now < toMs(expectedTime(flight)));

/** The row of each known flight that has one, by the flight's id. No row serves two flights. */
export function matchRows(rows: FeedRow[], flights: Flight[], now: number): Map<string, FeedRow> {
  const matches = new Map<string, FeedRow>();
  const free = new Set(rows);
  function take(pairs: Pair[]) {
    for (const { row, flight } of closestFirst(pairs))
      if (!matches.has(flight.id) && free.delete(row)) matches.set(flight.id, row);
  }

  take(pairsByNumber(rows, flights));
  if (free.size === 0) return matches;
  const retimedAs = lookAlikesAmong(flights.filter((it) => !matches.has(it.id) && hasYetToOperate(it, now)));
  take([...free].flatMap((row) => retimedAs(row).map((flight): Pair => [row, flight])));
  return matches;
}
