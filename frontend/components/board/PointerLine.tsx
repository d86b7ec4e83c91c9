import type { Pointer } from '@gyd/domain/board/pointers';
import { pointerWording, type Setting } from '@gyd/domain/board/wording';
import { flightTitle } from '@gyd/domain/i18n/phrases';
import type { Translator } from '@gyd/domain/i18n/translator';
import { unbroken } from '@gyd/domain/text';
import { bakuDate, bakuMidnight, dateOfDay } from '@gyd/domain/time';
import { StyleSheet, View } from 'react-native';
import { chooseBoard } from '../../stores/boardChoice';
import { chooseTerminal } from '../../stores/settings';
import { tinted } from '../../theme/palettes';
import { radius, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { FlightPlace } from '../flight/FlightPlace';
import { FlightTime } from '../flight/FlightTime';
import { StatusPill } from '../flight/StatusPill';
import { openFlight } from '../navigation/links';
import type { IconName } from '../ui/Icon';
import { Strip } from '../ui/Strip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS: Record<Exclude<Pointer['kind'], 'grouped'>, IconName> = {
  terminalNamed: 'business-outline',
  otherTerminal: 'search',
  otherBoard: 'search',
  allHidden: 'business-outline',
  followed: 'notifications',
  manyFollowed: 'notifications',
  next: 'time-outline',
  tomorrow: 'moon-outline',
  moved: 'swap-horizontal',
  unplaced: 'help-circle-outline',
};

export function followPointer(pointer: Pointer): void {
  if (pointer.to) {
    const { terminal, ...board } = { terminal: undefined, ...pointer.to };
    chooseBoard(board);
    if (terminal !== undefined) chooseTerminal(terminal);
  } else if ('flight' in pointer) openFlight(pointer.flight.id);
}

interface Props {
  pointer: Pointer;
  setting: Setting;
  words: Translator;
}

/** Every pointer has a violet outline, so that none passes for one of the board's own rows. */
export function PointerLine({ pointer, setting, words }: Props) {
  const palette = usePalette();
  const { text, action } = pointerWording(words, pointer, setting);
  const run = () => followPointer(pointer);
  if (pointer.kind !== 'grouped') {
    return (
      <View style={styles.apart}>
        <Strip testID="board-note" icon={ICONS[pointer.kind]} text={text} action={{ label: action, run }} />
      </View>
    );
  }
  const { flight } = pointer;
  const shownDay = bakuMidnight(dateOfDay(setting.day, bakuDate(setting.now)));
  return (
    <Touchable
      testID="board-note"
      spoken={text}
      onPress={run}
      style={[styles.card, tinted(palette, 'accent'), { backgroundColor: palette.card }]}
    >
      <View style={styles.times}>
        <FlightTime flight={flight} type="control" day={shownDay} />
      </View>
      <View style={styles.facts}>
        <Text type="control">{flightTitle(words, { ...flight, number: unbroken(flight.number) })}</Text>
        <View style={styles.line}>
          <FlightPlace flight={flight} words={words} isBrief />
          <StatusPill flight={flight} words={words} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  apart: { paddingVertical: space.xs },
  card: {
    flexDirection: 'row',
    gap: space.sm,
    marginVertical: 2,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  times: { minWidth: 66 },
  facts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.xs, rowGap: 2 },
});
