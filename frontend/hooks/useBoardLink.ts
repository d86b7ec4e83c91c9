import { isKnownBuilding } from '@gyd/domain/board/chips';
import { DIRECTIONS } from '@gyd/domain/flights/flight';
import { foldTerminal } from '@gyd/domain/flights/terminal';
import { bakuDate, readDay } from '@gyd/domain/time';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useBoardChoice } from '../stores/boardChoice';
import { currentBoardKeys, useFlights } from '../stores/flights';
import { chooseTerminal, useSettings } from '../stores/settings';

let stopLooking = () => {};

/** Shows All, and then the linked terminal as soon as a board proves that it exists, unless the user chooses first. */
function openTerminal(text: string) {
  stopLooking();
  chooseTerminal(null);
  const building = foldTerminal(text);
  if (!building) return;
  const look = () => {
    const boards = currentBoardKeys().map((key) => useFlights.getState().boards[key]);
    if (
      isKnownBuilding(
        building,
        boards.flatMap((board) => board?.flights ?? []),
      )
    )
      chooseTerminal(building);
    else if (boards.every(Boolean)) stopLooking();
  };
  const stops = [useFlights.subscribe(look), useSettings.subscribe(() => stopLooking())];
  stopLooking = () => stops.forEach((stop) => stop());
  look();
}

/** Applies `/?day=&direction=&terminal=` once, then clears it so that a reload does not undo a later choice. */
export function useBoardLink(): void {
  const { day, direction, terminal } = useLocalSearchParams();
  const { setParams } = useNavigation<{ setParams(params: object): void }>();
  useEffect(() => {
    if (day === undefined && direction === undefined && terminal === undefined) return;
    useBoardChoice.setState((choice) => ({
      day: readDay(String(day), bakuDate(Date.now())) ?? choice.day,
      direction: DIRECTIONS.find((it) => it === direction) ?? choice.direction,
      query: '',
    }));
    if (terminal !== undefined) openTerminal(String(terminal));
    // On a cold start the navigator takes no change until it has mounted.
    const timer = setTimeout(() => setParams({ day: undefined, direction: undefined, terminal: undefined }));
    return () => clearTimeout(timer);
  }, [day, direction, terminal, setParams]);
}
