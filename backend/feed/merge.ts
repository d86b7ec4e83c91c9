import type { Flight } from '@gyd/domain/flights/flight';
import { numberKey } from '@gyd/domain/flights/number';
import { isSameSign } from '@gyd/domain/flights/sameness';
import { buildingOf, isMove, isWithin } from '@gyd/domain/flights/terminal';
import { toIso } from '@gyd/domain/time';
import type { FlightRecord } from '../flights/state';
import { finishedAt, nextProgress, type ReadTimes, withPhaseAsStatus } from './progress';
import type { FeedRow, RowPart } from './source';

const FIELDS_OF: Partial<Record<RowPart, (keyof Flight)[]>> = {
  city: ['cityCode', 'cityNames', 'cityPosition'],
  building: ['terminal', 'terminalHall'],
};

export function newFlight(id: string, { unread: _, isStatusBlank: __, ...row }: FeedRow, demo: boolean): Flight {
  return {
    id,
    ...row,
    firstScheduled: null,
    finishedAt: null,
    movedFrom: null,
    movedAt: null,
    formerGate: null,
    unconfirmedSince: null,
    demo,
  };
}

export function newRecord(id: string, row: FeedRow, demo: boolean, readAt: number, revision: number): FlightRecord {
  const flight = withPhaseAsStatus(newFlight(id, row, demo));
  return {
    flight: { ...flight, finishedAt: finishedAt(flight, { readAt, previousReadAt: -Infinity }) },
    missing: null,
    said: { status: row.status, actual: row.actual },
    lastKnown: { building: buildingOf(row), gate: row.gate, checkInDesk: row.checkInDesk },
    formerIds: [],
    firstRevision: revision,
  };
}

/** Keeps the numbers as they were first spelled and ordered, for as long as the source lists them. */
function keptNumbers(
  known: Flight,
  row: FeedRow,
): Pick<Flight, 'number' | 'codeShares' | 'airlineCode' | 'airlineName'> {
  const listed = new Map([row.number, ...row.codeShares].map((number) => [numberKey(number), number]));
  const ownKey = numberKey(known.number);
  const isStillListed = listed.has(ownKey);
  const number = isStillListed ? known.number : row.number;
  listed.delete(numberKey(number));
  const kept = known.codeShares.filter((share) => listed.delete(numberKey(share)));
  const { airlineCode, airlineName } = isStillListed && numberKey(row.number) !== ownKey ? known : row;
  return { number, codeShares: [...kept, ...listed.values()], airlineCode, airlineName };
}

/** The row, with the known value in place of each part that was not read. */
function withUnreadParts(known: Flight, row: FeedRow): FeedRow {
  if (row.unread.length === 0) return row;
  const fields = row.unread
    // An estimate belongs to the schedule that it was made for.
    .filter((part) => part !== 'revised' || row.scheduled === known.scheduled)
    .flatMap((part) => FIELDS_OF[part] ?? [part as keyof Flight]);
  return { ...row, ...Object.fromEntries(fields.map((field) => [field, known[field]])) };
}

function nextPlace({ flight: known, lastKnown: last }: FlightRecord, row: FeedRow, readAt: number) {
  const building = buildingOf(row);
  const hasMoved = last.building !== null && building !== null && isMove(last.building, building);
  function sign(name: 'gate' | 'checkInDesk') {
    // The old terminal's gate would send people astray, so a move drops it.
    if (hasMoved) return row.unread.includes(name) ? null : row[name];
    return isSameSign(row[name], last[name]) ? last[name] : row[name];
  }
  const [gate, checkInDesk] = [sign('gate'), sign('checkInDesk')];
  const isLessDetail = !building || (last.building !== null && isWithin(last.building, building));
  return {
    place: {
      gate,
      checkInDesk,
      movedFrom: hasMoved ? last.building : known.movedFrom,
      movedAt: hasMoved ? toIso(readAt) : known.movedAt,
      formerGate: hasMoved ? null : gate === null || gate === last.gate ? known.formerGate : last.gate,
    },
    lastKnown: {
      building: isLessDetail ? last.building : building,
      gate: hasMoved ? gate : (gate ?? last.gate),
      checkInDesk: hasMoved ? checkInDesk : (checkInDesk ?? last.checkInDesk),
    },
  };
}

/** A known flight brought up to date with its row. */
export function mergeRow(record: FlightRecord, given: FeedRow, times: ReadTimes): FlightRecord {
  const { flight: known, formerIds, firstRevision } = record;
  const row = withUnreadParts(known, given);
  const { place, lastKnown } = nextPlace(record, row, times.readAt);
  const flight = Object.assign(
    newFlight(known.id, row, known.demo),
    keptNumbers(known, row),
    place,
    nextProgress(record, row, times),
  );
  const said = { status: row.status, actual: row.actual };
  return { flight, missing: null, said, lastKnown, formerIds, firstRevision };
}
