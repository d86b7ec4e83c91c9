import type { BoardChoice } from '@gyd/domain/board/choice';
import { flightPath } from '@gyd/domain/flights/id';
import { router } from 'expo-router';
import { chooseBoard } from '../../stores/boardChoice';
import { chooseTerminal } from '../../stores/settings';

export const openFlight = (id: string) => router.navigate(flightPath(id));
export const openRouteMap = (id: string) => router.navigate(`${flightPath(id)}/map`);
export const openBoard = () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));

/** Opens the board on a direction, day and search, with every terminal in view. */
export function openBoardAt(choice: BoardChoice): void {
  chooseBoard(choice);
  chooseTerminal(null);
  openBoard();
}

/** A screen opened by a link has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
