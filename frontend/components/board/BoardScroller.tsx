import { createContext, type ReactNode, type Ref, use } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

export const BoardTop = createContext<{ controls: ReactNode; chips: ReactNode }>({ controls: null, chips: null });

/**
 * The list's scroll view, with the controls and the chips ahead of the rows. The list's own sticky rows are copies,
 * which would lose the chips' sideways scroll and be read out twice.
 */
export function BoardScroller({
  children,
  maintainVisibleContentPosition,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const { controls, chips } = use(BoardTop);
  return (
    <ScrollView
      {...rest}
      stickyHeaderIndices={[1]}
      maintainVisibleContentPosition={maintainVisibleContentPosition && { minIndexForVisible: 2 }}
    >
      <View>{controls}</View>
      <View>{chips}</View>
      {children}
    </ScrollView>
  );
}
