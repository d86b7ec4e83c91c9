import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useBoard } from '../../hooks/useBoard';
import { useBoardLink } from '../../hooks/useBoardLink';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme/scales';
import { FlightRow } from '../flight/FlightRow';
import { FreshnessBanner } from '../flight/FreshnessBanner';
import { openFlight } from '../navigation/links';
import { Screen } from '../navigation/Screen';
import { useTabBarClearance } from '../navigation/TabBar';
import { BoardControls } from './BoardControls';
import { BoardNotes } from './BoardNotes';
import { BoardScroller, BoardTop } from './BoardScroller';
import { Disclosure } from './Disclosure';
import { NoRows } from './NoRows';
import { restoreReadingOrder } from './readingOrder';
import { TerminalChips } from './TerminalChips';
import { type Item, keyOf, useListPlace } from './useListPlace';

const typeOf = (item: Item) => (typeof item === 'string' ? item : 'flight');

export function BoardScreen() {
  useBoardLink();
  const words = useWords();
  const state = useBoard();
  const { key, board, dataState, view, chosen, followedIds, refresh } = state;
  const [earlierOpenOn, setEarlierOpenOn] = useState<string | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const showsEarlier = earlierOpenOn === key;
  const hasRows = view.summary.flights > 0;

  const items = useMemo((): Item[] => {
    const { earlier, current } = view;
    if (earlier.length === 0 || current.length === 0) return ['notes', ...earlier, ...current];
    return ['notes', ...(showsEarlier ? earlier : []), 'earlier', ...current];
  }, [view, showsEarlier]);
  const { list, notePlace, noteChipsHeight } = useListPlace(items, key);

  const refreshByHand = useCallback(() => {
    setIsRefreshing(true);
    void refresh().then(() => setIsRefreshing(false));
  }, [refresh]);

  function content(item: Item) {
    if (item === 'earlier') {
      const label = words.t('board.earlier', { count: view.earlier.length });
      return (
        <Disclosure
          label={label}
          opens="up"
          isOpen={showsEarlier}
          onPress={() => setEarlierOpenOn(showsEarlier ? null : key)}
        />
      );
    }
    if (item !== 'notes')
      return <FlightRow onOpen={openFlight} flight={item} words={words} isFollowed={followedIds.includes(item.id)} />;
    // With no rows, the ways out of a search are the empty state's own buttons.
    const notes = view.notes.filter(({ kind }) => hasRows || (kind !== 'elsewhere' && kind !== 'offer'));
    return (
      <BoardNotes notes={notes} chosen={chosen} summary={board && (hasRows || !view.searching) ? view.summary : null} />
    );
  }

  const top = {
    controls: <BoardControls dataState={dataState} isRefreshing={isRefreshing} onRefresh={refreshByHand} />,
    chips: (
      <View onLayout={({ nativeEvent }) => noteChipsHeight(nativeEvent.layout.height)}>
        <TerminalChips view={view} chosen={chosen} hasCounts={board !== undefined} />
      </View>
    ),
  };

  return (
    <Screen>
      <FreshnessBanner state={dataState} />
      <BoardTop value={top}>
        <FlashList
          ref={list}
          testID="board-list"
          data={items}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={({ item }) => (
            <View testID="board-cell" style={styles.item}>
              {content(item)}
            </View>
          )}
          renderScrollComponent={BoardScroller}
          drawDistance={150}
          onScroll={notePlace}
          onCommitLayoutEffect={restoreReadingOrder}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          refreshing={isRefreshing}
          onRefresh={refreshByHand}
          ListFooterComponent={
            <View style={{ paddingBottom: useTabBarClearance() }}>{!hasRows && <NoRows state={state} />}</View>
          }
        />
      </BoardTop>
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingHorizontal: space.gutter } });
