import type { Direction, Flight } from '../flights/flight';
import type { Building } from '../flights/terminal';
import type { Day } from '../time';

/** Which of the six boards is in view, and what is typed in its search field. */
export interface BoardChoice {
  day: Day;
  direction: Direction;
  query: string;
}

export interface Choice extends BoardChoice {
  terminal: Building | null;
}

/** Each board in scheduled order. Nothing is said of one that the device does not hold. */
export type Boards = Record<Direction, Record<Day, Flight[] | undefined>>;

export const eachBoard = ({ dep, arr }: Boards): (Flight[] | undefined)[] => [
  ...Object.values(dep),
  ...Object.values(arr),
];

export const heldFlightsOf = (boards: Boards): Flight[] => eachBoard(boards).flatMap((board) => board ?? []);
