import { isKnownBuilding } from '@gyd/domain/board/chips';
import { type Boards, eachBoard, heldFlightsOf } from '@gyd/domain/board/choice';
import { DIRECTIONS } from '@gyd/domain/flights/flight';
import { type Building, foldTerminal } from '@gyd/domain/flights/terminal';
import { bakuDate, readDay } from '@gyd/domain/time';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { chooseBoard } from '../stores/boardChoice';
import { currentTime } from '../stores/clock';
import { chooseTerminal, useSettings } from '../stores/settings';

/**
 * Applies `/?day=&direction=&terminal=` once, then clears it so that a reload does not undo a later choice. The linked
 * terminal is chosen as soon as a board proves that it exists, unless the user chooses first.
 */
export function useBoardLink(boards: Boards): void {
  const { day, direction, terminal } = useLocalSearchParams();
  const { setParams } = useNavigation<{ setParams(params: object): void }>();
  const awaited = useRef<Building | null>(null);

  useEffect(() => useSettings.subscribe(() => (awaited.current = null)), []);

  useEffect(() => {
    if (day === undefined && direction === undefined && terminal === undefined) return;
    const linkedDay = readDay(String(day), bakuDate(currentTime()));
    const linkedDirection = DIRECTIONS.find((it) => it === direction);
    chooseBoard({
      query: '',
      ...(linkedDay && { day: linkedDay }),
      ...(linkedDirection && { direction: linkedDirection }),
    });
    if (terminal !== undefined) {
      chooseTerminal(null);
      awaited.current = foldTerminal(String(terminal));
    }
    // On a cold start the navigator takes no change until it has mounted.
    const timer = setTimeout(() => setParams({ day: undefined, direction: undefined, terminal: undefined }));
    return () => clearTimeout(timer);
  }, [day, direction, terminal, setParams]);

  useEffect(() => {
    if (!awaited.current) return;
    if (isKnownBuilding(awaited.current, heldFlightsOf(boards))) chooseTerminal(awaited.current);
    else if (eachBoard(boards).every(Boolean)) awaited.current = null;
  }, [boards, terminal]);
}
