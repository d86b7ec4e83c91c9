import { keyOf, type Line } from '@gyd/domain/board/lines';
import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { space } from '../../theme/scales';
import { HEAD } from './ruler';
import { useElementKeys } from './useElementKeys';
import { type Listing, useListPlace } from './useListPlace';

export type BoardListHandle = Pick<ReturnType<typeof useListPlace>, 'scrollToTop' | 'centre'>;

interface Props extends Listing, Pick<ScrollViewProps, 'refreshControl'> {
  /** Scrolls away. */
  head: ReactNode;
  /** Stays. */
  bar: ReactNode;
  /** Hangs under the bar while the head is out of view. */
  caption: ReactNode;
  renderLine: (line: Line) => ReactNode;
  ref?: Ref<BoardListHandle>;
}

/**
 * A phone holds the first visible child still when heights above it change. It counts children after moving the sticky
 * one to the end, so none is skipped by index; the gaps are margins, which cannot be taken for that child.
 */
const ANCHOR = { minIndexForVisible: 0 };

/** Draws the lines near the screen, in order, which is also how a screen reader and the Tab key meet them. */
export function BoardList({ head, bar, caption, renderLine, refreshControl, ref, ...listing }: Props) {
  const { scroller, ruler, drawn, isStuck, spaceAbove, spaceBelow, onScroll, returnToPlace, scrollToTop, centre } =
    useListPlace(listing);
  const elementKeys = useElementKeys(drawn, listing.subject + listing.filter);
  useImperativeHandle(ref, () => ({ scrollToTop, centre }));
  return (
    <ScrollView
      ref={scroller}
      testID="board-list"
      stickyHeaderIndices={[1]}
      maintainVisibleContentPosition={ANCHOR}
      onScroll={onScroll}
      onLayout={returnToPlace}
      scrollEventThrottle={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      refreshControl={refreshControl}
    >
      <View ref={ruler.refFor(HEAD)}>{head}</View>
      <View>
        {bar}
        {isStuck && <View style={styles.caption}>{caption}</View>}
      </View>
      <View style={{ marginBottom: spaceAbove }} />
      {drawn.map((line) => (
        <View key={elementKeys.get(keyOf(line))} ref={ruler.refFor(keyOf(line))} style={styles.line}>
          {renderLine(line)}
        </View>
      ))}
      <View style={{ marginTop: spaceBelow, height: listing.clearance }} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', top: '100%', left: 0, right: 0 },
  line: { paddingHorizontal: space.gutter },
});
