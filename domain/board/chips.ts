import type { Flight } from '../flights/flight';
import { type Building, compareTerminals, isWithin } from '../flights/terminal';
import { compareText } from '../text';

/** Baku's two buildings, which always have a chip. */
const STANDING_TERMINALS = ['T1', 'T2'];

export interface Chip {
  building: Building;
  count: number;
}

const distinct = (values: (string | null | undefined)[]) =>
  [...new Set(values)].filter((value): value is string => Boolean(value));

/** A chip for each terminal on the board, counting `matches`. The chosen one stays even with no flights. */
export function terminalChips(board: Flight[], matches: Flight[], chosen: Building | null): Chip[] {
  return distinct([...STANDING_TERMINALS, chosen?.terminal, ...board.map((flight) => flight.terminal)])
    .sort(compareTerminals)
    .map((terminal) => chipFor({ terminal, terminalHall: null }, matches));
}

export function hallChips(board: Flight[], matches: Flight[], chosen: Building | null): Chip[] {
  if (!chosen) return [];
  const inTerminal = board.filter((flight) => flight.terminal === chosen.terminal);
  return distinct([chosen.terminalHall, ...inTerminal.map((flight) => flight.terminalHall)])
    .sort(compareText)
    .map((terminalHall) => chipFor({ terminal: chosen.terminal, terminalHall }, matches));
}

const chipFor = (building: Building, flights: Flight[]): Chip => ({
  building,
  count: flights.filter((flight) => isWithin(flight, building)).length,
});

/** Whether a terminal or hall exists, as far as these flights show. */
export const isKnownBuilding = (building: Building, flights: Flight[]): boolean =>
  (building.terminalHall === null && STANDING_TERMINALS.includes(building.terminal)) ||
  flights.some((flight) => isWithin(flight, building));
