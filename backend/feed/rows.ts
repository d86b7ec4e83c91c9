import { type Direction, type Flight, type FlightStatus, STATUSES } from '@gyd/domain/flights/flight';
import { numberKey, parseFlightNumber } from '@gyd/domain/flights/number';
import { foldTerminal } from '@gyd/domain/flights/terminal';
import { airlineByCode } from '@gyd/domain/reference/airlines';
import { placeByCode, placeByName } from '@gyd/domain/reference/places';
import { LIMITS } from '../core/limits';
import type { FeedRow, Rows } from './source';
import { BadValue, fieldsOf, isRecord, plainWord, quote, readOnce, readSign, readText, readTime } from './values';

const DIRECTION_WORDS = new Map<string, Direction>([
  ...['dep', 'departure', 'departures'].map((word) => [word, 'dep'] as const),
  ...['arr', 'arrival', 'arrivals'].map((word) => [word, 'arr'] as const),
]);
const STATUS_WORDS = new Map<string, FlightStatus>([
  ...STATUSES.map((status) => [plainWord(status), status] as const),
  ['canceled', 'cancelled'],
  ['checkin', 'checkin_open'],
  ['ontime', 'scheduled'],
]);

const readNumber = readOnce(parseFlightNumber);
const readBuilding = readOnce(foldTerminal);

type Doubt = (doubt: string) => void;

function required<T>(value: T | null | undefined, given: unknown, name: string, expected: string): T {
  if (value !== null && value !== undefined) return value;
  throw new BadValue(
    readText(given, name) === null ? `${name} is missing` : `${name} ${quote(given)} is not ${expected}`,
  );
}

/** A fault in an extra costs that extra, not the row's gate and times. */
function extra<T>(read: () => T, fallback: T, doubt: Doubt): T {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof BadValue)) throw error;
    doubt(error.message);
    return fallback;
  }
}

function readCodeShares(value: unknown, ownKey: string, doubt: Doubt): string[] {
  const given: unknown[] = Array.isArray(value) ? value : typeof value === 'string' ? value.split(/[,;/]/) : [value];
  const shares = new Map<string, string>();
  for (const entry of given.slice(0, LIMITS.codeShares)) {
    const text = extra(() => readText(entry, 'a code-share'), null, doubt);
    const number = text && readNumber(text);
    if (text && !number) doubt(`code-share ${quote(text)} is not a flight number`);
    if (number && number.key !== ownKey) shares.set(number.key, number.text);
  }
  return [...shares.values()];
}

function readCity(code: string | null, name: string | null): Pick<Flight, 'cityCode' | 'cityNames' | 'cityPosition'> {
  if (!code && !name) throw new BadValue('cityCode is missing');
  if (code && !/^[A-Z\d]{3,4}$/i.test(code))
    throw new BadValue(`cityCode ${quote(code)} is not an airport code such as IST`);
  const place = code ? placeByCode(code.toUpperCase()) : placeByName(name ?? '');
  const cityCode = place?.code ?? code?.toUpperCase() ?? '';
  const shown = name ?? cityCode;
  return {
    cityCode,
    cityNames: place?.names ?? { en: shown, az: shown, ru: shown },
    cityPosition: place ? { lat: place.lat, lon: place.lon } : null,
  };
}

function readPosition(value: unknown): Flight['position'] {
  if (!isRecord(value) && readText(value, 'position') === null) return null;
  const field = fieldsOf(isRecord(value) ? value : {});
  const [lat = NaN, lon = NaN] = ['lat', 'lon'].map((name) =>
    Number(readText(field(name), `position.${name}`)?.replace(',', '.') ?? NaN),
  );
  const updatedAt = readTime(field('updatedAt'), 'position.updatedAt');
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && updatedAt))
    throw new BadValue('position needs a valid lat, lon and updatedAt');
  return { lat, lon, updatedAt };
}

function readRow(raw: unknown, doubt: Doubt): FeedRow {
  if (!isRecord(raw)) throw new BadValue('it is not an object');
  const field = fieldsOf(raw);
  const text = (name: string) => readText(field(name), name);
  const time = (name: string) => readTime(field(name), name);

  const number = required(
    readNumber(text('number') ?? ''),
    field('number'),
    'number',
    'a flight number such as J2 075',
  );
  const statusWord = text('status');
  const status = statusWord === null ? 'scheduled' : STATUS_WORDS.get(plainWord(statusWord));
  const building = readBuilding(text('terminal') ?? '');
  if (!status) doubt(`status ${quote(statusWord)} is unknown`);
  return {
    number: number.text,
    codeShares: readCodeShares(field('codeShares'), number.key, doubt),
    airlineCode: number.airline,
    airlineName: airlineByCode(number.airline)?.name ?? extra(() => text('airlineName'), null, doubt) ?? number.airline,
    direction: required(
      DIRECTION_WORDS.get(plainWord(text('direction') ?? '')),
      field('direction'),
      'direction',
      'dep or arr',
    ),
    ...readCity(
      text('cityCode'),
      extra(() => text('cityName'), null, doubt),
    ),
    scheduled: required(time('scheduled'), null, 'scheduled', 'a time'),
    revised: time('revised'),
    actual: time('actual'),
    terminal: building?.terminal ?? null,
    terminalHall: building?.terminalHall ?? null,
    gate: readSign(field('gate'), 'gate'),
    checkInDesk: readSign(field('checkInDesk'), 'checkInDesk'),
    status: status ?? 'unknown',
    checkInOpen: extra(() => time('checkInOpen'), null, doubt),
    boardingStart: extra(() => time('boardingStart'), null, doubt),
    position: extra(() => readPosition(field('position')), null, doubt),
  };
}

/** The keys under which a row can be matched, its own number's first. */
export const matchKeys = ({
  direction,
  number,
  codeShares,
}: Pick<Flight, 'direction' | 'number' | 'codeShares'>): string[] =>
  [number, ...codeShares].map((shown) => `${direction} ${numberKey(shown)}`);

/** Reads rows in the JSON feed's form. A bad row is skipped and the others stand. */
export function readRows(raw: unknown[]): Rows {
  if (raw.length > LIMITS.feedRows) throw new Error(`it has ${raw.length} rows, and the limit is ${LIMITS.feedRows}`);
  const result: Rows = { rows: [], skipped: [], doubts: [] };
  const uses = new Map<string, number>();
  for (const [index, entry] of raw.entries()) {
    try {
      const row = readRow(entry, (doubt) => result.doubts.push(doubt));
      const keys = matchKeys(row);
      if (keys.some((key) => uses.get(key) === LIMITS.rowsPerNumber))
        throw new BadValue(`over ${LIMITS.rowsPerNumber} rows carry its number`);
      for (const key of keys) uses.set(key, (uses.get(key) ?? 0) + 1);
      result.rows.push(row);
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      result.skipped.push(`row ${index + 1}: ${error.message}`);
    }
  }
  return result;
}
