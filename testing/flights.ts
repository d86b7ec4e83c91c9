import type { Flight } from '@gyd/domain/flights/flight';
import { makeFlightId } from '@gyd/domain/flights/id';
import { parseTime, toIso } from '@gyd/domain/time';
import type { RawRow } from '../backend/demo/script';
import { newFlight } from '../backend/feed/merge';
import { readRows } from '../backend/feed/rows';

export const TODAY = '2025-06-01';
export const YESTERDAY = '2025-05-31';
export const TOMORROW = '2025-06-02';

/** A Baku wall-clock time, in milliseconds. */
export const ms = (clock: string, date = TODAY) => parseTime(`${date}T${clock}`) as number;
export const at = (clock: string, date = TODAY) => toIso(ms(clock, date));

/** An invented feed row: a departure to Istanbul at 14:00 today, unless told otherwise. */
export const row = (number: string, fields: Record<string, unknown> = {}): RawRow => ({
  number,
  direction: 'dep',
  scheduled: at('14:00'),
  cityCode: 'IST',
  ...fields,
});

/** The flight that the server would make of such a row. */
export function flight(number: string, fields: Record<string, unknown> = {}, overrides: Partial<Flight> = {}): Flight {
  const {
    rows: [read],
    skipped,
  } = readRows([row(number, fields)]);
  if (!read) throw new Error(skipped[0]);
  return { ...newFlight(makeFlightId(read), read, false), ...overrides };
}

export const idOf = (number: string, direction = 'dep', date = TODAY) => `${number}-${date}-${direction}`;
