import { QUERY_LENGTH_LIMIT } from '@gyd/domain/board/search';
import { DIRECTIONS } from '@gyd/domain/flights/flight';
import { inBakuTime } from '@gyd/domain/i18n/phrases';
import { bakuClock, DAYS } from '@gyd/domain/time';
import { memo, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useUpdatedText } from '../../hooks/useUpdatedText';
import { useWords } from '../../hooks/useWords';
import { chooseBoard, useBoardChoice } from '../../stores/boardChoice';
import { useMinute } from '../../stores/clock';
import type { DataState } from '../../stores/dataState';
import { radius, size, space, typeScale } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { ScreenTitle } from '../navigation/Screen';
import { RoundButton } from '../ui/Button';
import { Choices } from '../ui/Choices';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

function SearchField() {
  const palette = usePalette();
  const { t } = useWords();
  const [hasFocus, setHasFocus] = useState(false);
  const query = useBoardChoice((choice) => choice.query);
  const type = (text: string) => chooseBoard({ query: text });
  return (
    <View
      style={[styles.search, { backgroundColor: palette.chip, borderColor: palette[hasFocus ? 'accent' : 'outline'] }]}
    >
      <Icon name="search" size={18} color="cyan" />
      <TextInput
        testID="board-search"
        role="searchbox"
        aria-label={t('board.search')}
        placeholder={t('board.search')}
        placeholderTextColor={palette.faint}
        value={query}
        onChangeText={type}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        maxLength={QUERY_LENGTH_LIMIT}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.text }]}
      />
      {query !== '' && (
        <Touchable aria-label={t('board.clearSearch')} onPress={() => type('')} style={styles.clear}>
          <Icon name="close-circle" size={18} color="grey" />
        </Touchable>
      )}
    </View>
  );
}

interface Props {
  dataState: DataState;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export const BoardControls = memo(function BoardControls({ dataState, isRefreshing, onRefresh }: Props) {
  const words = useWords();
  const { t } = words;
  const now = useMinute();
  const day = useBoardChoice((choice) => choice.day);
  const direction = useBoardChoice((choice) => choice.direction);
  const updated = useUpdatedText(dataState);
  return (
    <View style={styles.controls}>
      <ScreenTitle
        title={t('board.title')}
        subline={[inBakuTime(words, bakuClock(now)), updated].filter(Boolean).join(' · ')}
      >
        <RoundButton icon="refresh" label={t('board.refresh')} disabled={isRefreshing} onPress={onRefresh} />
      </ScreenTitle>
      <Choices
        look="track"
        label={t('direction.label')}
        options={DIRECTIONS}
        labelOf={(it) => t(`direction.${it}`)}
        chosen={direction}
        onChoose={(it) => chooseBoard({ direction: it })}
      />
      <Choices
        look="pills"
        label={t('day.label')}
        options={DAYS}
        labelOf={(it) => t(`day.${it}`)}
        chosen={day}
        onChoose={(it) => chooseBoard({ day: it })}
      />
      <SearchField />
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, gap: space.sm },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  // The field's own outline shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
});
