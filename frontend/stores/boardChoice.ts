import type { Direction } from '@gyd/domain/flights/flight';
import type { Day } from '@gyd/domain/time';
import { create } from 'zustand';

interface BoardChoice {
  day: Day;
  direction: Direction;
  query: string;
}

export const useBoardChoice = create<BoardChoice>(() => ({ day: 'today', direction: 'dep', query: '' }));
