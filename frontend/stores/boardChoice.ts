import type { BoardChoice } from '@gyd/domain/board/choice';
import type { Direction } from '@gyd/domain/flights/flight';
import { type BakuDate, bakuDate } from '@gyd/domain/time';
import { create } from 'zustand';
import { currentTime } from './clock';

interface RememberedDirection {
  direction: Direction;
  /** The day on which it was chosen. */
  directionOn: BakuDate | null;
}

export const useBoardChoice = create<BoardChoice & RememberedDirection>(() => ({
  day: 'today',
  direction: 'dep',
  directionOn: null,
  query: '',
}));

export const chooseBoard = (choice: Partial<BoardChoice>) =>
  useBoardChoice.setState(choice.direction ? { ...choice, directionOn: bakuDate(currentTime()) } : choice);

/** Someone meeting a flight reopens the app on Arrivals; the next day they may be the one who flies. */
export function restoreDirection({ direction, directionOn }: RememberedDirection): void {
  if (directionOn === bakuDate(currentTime())) useBoardChoice.setState({ direction, directionOn });
}
