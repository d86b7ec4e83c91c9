import type { Direction, Flight } from '@gyd/domain/flights/flight';
import { numberKey, parseFlightNumber } from '@gyd/domain/flights/number';
import { foldTerminal } from '@gyd/domain/flights/terminal';
import { airlineByCode } from '@gyd/domain/reference/airlines';
import { placeByCode, placeByName } from '@gyd/domain/reference/places';
import { bakuDate, DAY, toMs } from '@gyd/domain/time';
import { LIMITS } from '../core/limits';
import { airportByCode } from '../places/airports';
import type { FeedRow, RowPart, Rows } from './source';
import { statusMeant } from './statusWords';
import { BadValue, fieldsOf, isRecord, plainWord, quote, readOnce, readSign, readText, readTime } from './values';

/** A flight's other times lie within this of its scheduled one. */
const TIMES_WITHIN = 3 * DAY;

const DIRECTION_WORDS = new Map<string, Direction>([
  ...['dep', 'departure', 'departures'].map((word) => [word, 'dep'] as const),
  ...['arr', 'arrival', 'arrivals'].map((word) => [word, 'arr'] as const),
]);

const readNumber = readOnce(parseFlightNumber);
const airportWith = readOnce((code) => airportByCode(code) ?? null);
const readBuilding = readOnce(foldTerminal);

/** Reads one value. A fault costs that value alone, which is then null. */
type Optional = <T>(read: () => T, part?: RowPart) => T | null;

function required<T>(value: T | null | undefined, given: unknown, name: string, expected: string): T {
  if (value !== null && value !== undefined) return value;
  throw new BadValue(
    readText(given, name) === null ? `${name} is missing` : `${name} ${quote(given)} is not ${expected}`,
  );
}

function readCodeShares(value: unknown, ownKey: string, optional: Optional): string[] {
  const given: unknown[] = Array.isArray(value) ? value : typeof value === 'string' ? value.split(/[,;/]/) : [value];
  const shares = new Map<string, string>();
  for (const entry of given.slice(0, LIMITS.codeShares)) {
    const number = optional(() => {
      const text = readText(entry, 'a code-share');
      return text && required(readNumber(text), text, 'code-share', 'a flight number');
    });
    if (number && number.key !== ownKey) shares.set(number.key, number.text);
  }
  return [...shares.values()];
}

function readCityCode(value: unknown): string | null {
  const code = readText(value, 'cityCode');
  if (code && !/^[A-Z\d]{3,4}$/i.test(code))
    throw new BadValue(`cityCode ${quote(code)} is not an airport code such as IST`);
  return code?.toUpperCase() ?? null;
}

function cityFrom(code: string | null, name: string | null): Pick<Flight, 'cityCode' | 'cityNames' | 'cityPosition'> {
  const place = code ? placeByCode(code) : placeByName(name ?? '');
  const cityCode = place?.code ?? code ?? '';
  const airport = airportWith(cityCode);
  const shown = name ?? airport?.city ?? cityCode;
  return {
    cityCode,
    cityNames: place?.names ?? { en: shown, az: shown, ru: shown },
    cityPosition: airport && { lat: airport.lat, lon: airport.lon },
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

function readRow(raw: unknown, doubts: string[]): FeedRow {
  if (!isRecord(raw)) throw new BadValue('it is not an object');
  const field = fieldsOf(raw);
  const text = (name: string) => readText(field(name), name);
  const essential = <T>(name: string, read: (text: string) => T | null | undefined, expected: string) =>
    required(read(text(name) ?? ''), field(name), name, expected);

  const number = essential('number', readNumber, 'a flight number such as J2 075');
  const direction = essential('direction', (word) => DIRECTION_WORDS.get(plainWord(word)), 'dep or arr');
  const scheduled = essential('scheduled', (time) => readTime(time, 'scheduled'), 'a time');

  const unread: RowPart[] = [];
  const optional: Optional = (read, part) => {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      if (doubts.length < LIMITS.doubts) doubts.push(`${number.text} of ${bakuDate(scheduled)}: ${error.message}`);
      if (part) unread.push(part);
      return null;
    }
  };
  const time = (name: RowPart) =>
    optional(() => {
      const read = readTime(field(name), name);
      if (read && Math.abs(toMs(read) - toMs(scheduled)) > TIMES_WITHIN)
        throw new BadValue(`${name} ${quote(read)} is over ${TIMES_WITHIN / DAY} days from the scheduled time`);
      return read;
    }, name);
  const sign = (name: RowPart) => optional(() => readSign(field(name), name), name);

  const status = optional(() => {
    const word = text('status');
    return word === null ? undefined : required(statusMeant(word, direction), word, 'status', 'a known word');
  });
  const [cityCode, cityName] = [optional(() => readCityCode(field('cityCode'))), optional(() => text('cityName'))];
  optional(() => required(cityCode ?? cityName, null, 'the city', 'known'), 'city');
  const building = optional(() => readBuilding(text('terminal') ?? ''), 'building');
  return {
    number: number.text,
    codeShares: readCodeShares(field('codeShares'), number.key, optional),
    airlineCode: number.airline,
    airlineName: airlineByCode(number.airline)?.name ?? optional(() => text('airlineName')) ?? number.airline,
    direction,
    ...cityFrom(cityCode, cityName),
    scheduled,
    revised: time('revised'),
    actual: time('actual'),
    terminal: building?.terminal ?? null,
    terminalHall: building?.terminalHall ?? null,
    gate: sign('gate'),
    checkInDesk: sign('checkInDesk'),
    status: status === undefined ? 'scheduled' : (status ?? 'unknown'),
    checkInOpen: time('checkInOpen'),
    boardingStart: time('boardingStart'),
    position: optional(() => readPosition(field('position')), 'position'),
    unread,
    isStatusBlank: status === undefined,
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
  let numbers = 0;
  for (const [index, entry] of raw.entries()) {
    try {
      const row = readRow(entry, result.doubts);
      const keys = matchKeys(row);
      if ((numbers += keys.length) > LIMITS.feedNumbers)
        throw new Error(`it has over ${LIMITS.feedNumbers} flight numbers, counting code-shares`);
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
