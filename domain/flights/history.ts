import { toMs } from '../time';
import type { Flight, HistoryEntry } from './flight';
import { expectedTime } from './phase';
import { buildingCode, buildingOf } from './terminal';

const TRACKED: [HistoryEntry['field'], (flight: Flight) => string | null][] = [
  ['status', (flight) => flight.status],
  ['time', expectedTime],
  ['desk', (flight) => flight.checkInDesk],
  ['gate', (flight) => flight.gate],
  [
    'terminal',
    (flight) => {
      const building = buildingOf(flight);
      return building && buildingCode(building);
    },
  ],
];

/** The most entries served or kept on a phone for one flight: the newest. */
export const HISTORY_LIMIT = 500;

/** A value that goes blank is no entry. */
export const diffFlight = (before: Flight, after: Flight, at: string): HistoryEntry[] =>
  TRACKED.flatMap(([field, read]) => {
    const [from, to] = [read(before), read(after)];
    return to === null || from === to ? [] : [{ flightId: after.id, at, field, from, to }];
  });

/**
 * Joins the server's history with what the device holds, both newest first. The device notices a change later,
 * and may see A5 → C1 where the server saw A5 → B2 → C1, so its entry is a double when the server's account
 * had reached the same value by then.
 */
export function mergeHistory(server: HistoryEntry[], device: HistoryEntry[]): HistoryEntry[] {
  const isDouble = (own: HistoryEntry) =>
    server.find((entry) => entry.field === own.field && toMs(entry.at) <= toMs(own.at))?.to === own.to ||
    server.some((entry) => entry.field === own.field && entry.at === own.at && entry.to === own.to);
  return [...server, ...device.filter((own) => !isDouble(own))]
    .sort((a, b) => toMs(b.at) - toMs(a.at))
    .slice(0, HISTORY_LIMIT);
}
