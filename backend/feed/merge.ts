import type { Flight } from '@gyd/domain/flights/flight';
import { numberKey } from '@gyd/domain/flights/number';
import { outcomeOf } from '@gyd/domain/flights/phase';
import { type Building, buildingOf, isMove } from '@gyd/domain/flights/terminal';
import type { FeedRow } from './source';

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

export function newFlight(id: string, { gateUnread: _, ...row }: FeedRow, demo: boolean): Flight {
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

/** A known flight brought up to date. `lastBuilding` is the last one it had, even if its terminal has since gone blank. */
export function mergeRow(known: Flight, row: FeedRow, lastBuilding: Building | null): Flight {
  const flight = Object.assign(newFlight(known.id, row, known.demo), keptNumbers(known, row));
  const building = buildingOf(row);
  const hasMoved = lastBuilding !== null && building !== null && isMove(lastBuilding, building);
  flight.movedFrom = hasMoved ? lastBuilding : known.movedFrom;
  // The old terminal's gate would send people astray, so a move drops it.
  if (row.gateUnread && !hasMoved) Object.assign(flight, { gate: known.gate, checkInDesk: known.checkInDesk });
  // Sources drop the estimate once a flight is finished, which is not a return to the schedule.
  if (row.revised === null && (row.actual !== null || outcomeOf(flight) !== 'pending')) flight.revised = known.revised;
  return flight;
}
