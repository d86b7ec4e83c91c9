import { QUERY_LENGTH_LIMIT } from '@gyd/domain/board/query';
import { dateOfDayText } from '@gyd/domain/board/wording';
import { DIRECTIONS } from '@gyd/domain/flights/flight';
import { inBakuTime } from '@gyd/domain/i18n/phrases';
import { bakuClock, bakuDate, DAYS } from '@gyd/domain/time';
import { memo, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MOST_CONTROL_SCALE, useRoom } from '../../hooks/useRoom';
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
import { Text } from '../ui/Text';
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
        maxFontSizeMultiplier={MOST_CONTROL_SCALE}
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
  const { isShort } = useRoom();
  const updated = useUpdatedText(dataState);
  const subline = [inBakuTime(words, bakuClock(now)), updated].filter(Boolean).join(' · ');
  const refresh = <RoundButton icon="refresh" label={t('board.refresh')} disabled={isRefreshing} onPress={onRefresh} />;
  // On a short screen the title gives its room to flights.
  return (
    <View style={[styles.controls, isShort && styles.tight]}>
      {isShort ? (
        <Text type="secondary" color="soft" role="heading" maxFontSizeMultiplier={MOST_CONTROL_SCALE}>
          {subline}
        </Text>
      ) : (
        <View style={styles.title}>
          <ScreenTitle title={t('board.title')} subline={subline}>
            {refresh}
          </ScreenTitle>
        </View>
      )}
      <View style={styles.beside}>
        <View style={styles.fill}>
          <Choices
            look="track"
            label={t('direction.label')}
            options={DIRECTIONS}
            labelOf={(it) => t(`direction.${it}`)}
            chosen={direction}
            onChoose={(it) => chooseBoard({ direction: it })}
          />
        </View>
        {isShort && refresh}
      </View>
      <Choices
        look="pills"
        label={t('day.label')}
        options={DAYS}
        labelOf={(it) => t(`day.${it}`)}
        detailOf={(it) => dateOfDayText(words, it, bakuDate(now))}
        chosen={day}
        onChoose={(it) => chooseBoard({ day: it })}
      />
      <SearchField />
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, gap: 6 },
  tight: { gap: space.xs, paddingTop: space.xs },
  title: { marginTop: -space.xs, marginBottom: -2 },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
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
