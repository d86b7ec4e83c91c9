import type { Line } from '@gyd/domain/board/lines';
import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { FlatList, type ListRenderItemInfo, Platform, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { space } from '../../theme/scales';
import { BAR, type Item, keyOfItem, type Listing, TOP, useListPlace } from './useListPlace';

export type BoardListHandle = Pick<ReturnType<typeof useListPlace>, 'scrollToTop' | 'centre'>;

interface Props extends Listing, Pick<ScrollViewProps, 'refreshControl'> {
  head: ReactNode;
  bar: ReactNode;
  /** Hangs under the bar while the head is out of view. */
  caption: ReactNode;
  renderLine: (line: Line) => ReactNode;
  /** The room that the tab bar takes. */
  clearance: number;
  ref?: Ref<BoardListHandle>;
}

const STICKY = [BAR];
/** A phone counts children after moving the sticky one to the end, so none may be skipped by its index. */
const ANCHOR = { minIndexForVisible: 0 };

/** FlatList draws its items in order, which is also how a screen reader and the Tab key meet them. */
export function BoardList({ head, bar, caption, renderLine, clearance, refreshControl, ref, ...listing }: Props) {
  const { list, items, refFor, layoutOf, isStuck, mustWait, onScroll, onLayout, scrollToTop, centre } =
    useListPlace(listing);
  useImperativeHandle(ref, () => ({ scrollToTop, centre }));

  function renderItem({ item, index }: ListRenderItemInfo<Item>) {
    const isLine = typeof item !== 'string';
    if (isLine && mustWait(item, index)) return <View style={{ height: layoutOf(index).length }} />;
    return (
      <View ref={refFor(keyOfItem(item))} style={isLine && styles.line}>
        {isLine ? renderLine(item) : { head, bar }[item]}
        {item === 'bar' && isStuck && <View style={styles.caption}>{caption}</View>}
      </View>
    );
  }
  return (
    <FlatList
      ref={list}
      testID="board-list"
      data={items}
      keyExtractor={keyOfItem}
      renderItem={renderItem}
      getItemLayout={(_, index) => layoutOf(index)}
      initialNumToRender={TOP.length}
      windowSize={3}
      maxToRenderPerBatch={6}
      stickyHeaderIndices={STICKY}
      maintainVisibleContentPosition={ANCHOR}
      removeClippedSubviews={false}
      onScroll={onScroll}
      onLayout={onLayout}
      scrollEventThrottle={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: clearance }}
    />
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', top: '100%', left: 0, right: 0 },
  line: { paddingHorizontal: space.gutter },
});
