import { datedDay } from '@gyd/domain/board/wording';
import { StyleSheet, View } from 'react-native';
import { MOST_CONTROL_SCALE } from '../../hooks/useRoom';
import { useWords } from '../../hooks/useWords';
import { useBoardChoice } from '../../stores/boardChoice';
import { useToday } from '../../stores/clock';
import { space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../ui/Text';

/** Says which board this is once its controls have scrolled away. */
export function BoardCaption() {
  const palette = usePalette();
  const words = useWords();
  const { day, direction, query } = useBoardChoice();
  const typed = query.trim() && words.t('board.quoted', { text: query.trim() });
  return (
    <View style={[styles.caption, { backgroundColor: palette.page, borderColor: palette.outline }]}>
      <Text type="secondary" color="soft" testID="board-caption" maxFontSizeMultiplier={MOST_CONTROL_SCALE}>
        <Text type="control" maxFontSizeMultiplier={MOST_CONTROL_SCALE} style={styles.direction}>
          {words.t(`direction.${direction}`)}
        </Text>
        {['', datedDay(words, day, useToday()), ...(typed ? [typed] : [])].join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.gutter, paddingBottom: space.xs, borderBottomWidth: 1 },
  direction: { fontSize: 13, lineHeight: 18 },
});
