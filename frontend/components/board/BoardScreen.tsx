import type { Line } from '@gyd/domain/board/lines';
import { buildingCode } from '@gyd/domain/flights/terminal';
import { useScrollToTop } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useBoard } from '../../hooks/useBoard';
import { useBoardLink } from '../../hooks/useBoardLink';
import { useWords } from '../../hooks/useWords';
import { refreshNow } from '../../services/flows/live';
import { FreshnessBanner } from '../flight/FreshnessBanner';
import { Screen } from '../navigation/Screen';
import { useTabBarClearance } from '../navigation/TabBar';
import { BoardCaption } from './BoardCaption';
import { BoardControls } from './BoardControls';
import { BoardLine } from './BoardLine';
import { BoardList, type BoardListHandle } from './BoardList';
import { TerminalChips } from './TerminalChips';

export function BoardScreen() {
  const words = useWords();
  const board = useBoard();
  const { view, terminal, dataState } = board;
  const list = useRef<BoardListHandle>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useBoardLink(board.boards);
  useScrollToTop(list);

  const refreshByHand = useCallback(() => {
    setIsRefreshing(true);
    void refreshNow().then(() => setIsRefreshing(false));
  }, []);

  function toggleEarlier(present: Line) {
    if (board.showsEarlier) list.current?.scrollToTop();
    else list.current?.centre(present);
    board.toggleEarlier();
  }

  return (
    <Screen>
      <FreshnessBanner state={dataState} />
      <BoardList
        ref={list}
        lines={view.lines}
        subject={board.subject}
        filter={terminal ? buildingCode(terminal) : ''}
        head={<BoardControls dataState={dataState} isRefreshing={isRefreshing} onRefresh={refreshByHand} />}
        bar={<TerminalChips view={view} chosen={terminal} />}
        caption={<BoardCaption />}
        renderLine={(line) => <BoardLine line={line} board={board} words={words} onToggleEarlier={toggleEarlier} />}
        clearance={useTabBarClearance()}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshByHand} />}
      />
    </Screen>
  );
}
