import type { Chip } from '@gyd/domain/board/chips';
import type { BoardView } from '@gyd/domain/board/view';
import { type Building, buildingCode } from '@gyd/domain/flights/terminal';
import { buildingName, hallName } from '@gyd/domain/i18n/phrases';
import { Fragment, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MOST_CONTROL_SCALE } from '../../hooks/useRoom';
import { useWords } from '../../hooks/useWords';
import { chooseTerminal } from '../../stores/settings';
import { radius, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** How much of the chips before the chosen one stays in view. */
const LEAD_IN = 72;

interface Props {
  view: BoardView;
  chosen: Building | null;
}

export function TerminalChips({ view, chosen }: Props) {
  const hasCounts = view.total !== null;
  const palette = usePalette();
  const words = useWords();
  const { t } = words;
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosenChip = useRef<View>(null);
  const windowWidth = useRef(0);
  const isHall = Boolean(chosen?.terminalHall);
  const chosenCode = chosen && buildingCode(chosen);

  const revealChosen = useCallback(() => {
    // A terminal goes to the start, to show its halls; a hall to the end, to show its terminal.
    const reveal = (x: number, _y = 0, width = 0) => {
      const offset = isHall ? x + width + space.sm - windowWidth.current : x - LEAD_IN;
      scroller.current?.scrollTo({ x: Math.max(0, offset), animated: false });
    };
    if (row.current && chosenChip.current) chosenChip.current.measureLayout(row.current, reveal);
    else reveal(0);
  }, [isHall]);
  useEffect(revealChosen, [chosenCode, revealChosen]);

  function chip(building: Building | null, count: number) {
    const code = building && buildingCode(building);
    const hall = building?.terminalHall;
    const isLit = code === chosenCode || code === chosen?.terminal;
    const name = building ? buildingName(words, building) : t('terminal.allSpoken');
    const ink = isLit ? 'page' : 'text';
    return (
      <Touchable
        key={code}
        ref={building && code === chosenCode ? chosenChip : undefined}
        testID={`terminal-chip-${code?.replaceAll(' ', '-') ?? 'all'}`}
        role="tab"
        aria-selected={isLit}
        spoken={hasCounts ? `${name}, ${t('terminal.flights', { count })}` : name}
        onPress={() => chooseTerminal(hall && isLit ? { terminal: building.terminal, terminalHall: null } : building)}
        style={[
          styles.chip,
          hall ? styles.hall : null,
          { backgroundColor: palette[isLit ? 'text' : hall ? 'page' : 'chip'], borderColor: palette.outline },
        ]}
      >
        <Text type="control" color={ink} maxFontSizeMultiplier={MOST_CONTROL_SCALE}>
          {hall ? hallName(words, hall) : (code ?? t('terminal.all'))}
        </Text>
        {hasCounts && (
          <Text type="secondary" color={isLit ? ink : 'soft'} tabular maxFontSizeMultiplier={MOST_CONTROL_SCALE}>
            {count}
          </Text>
        )}
      </Touchable>
    );
  }
  const withHalls = ({ building, count }: Chip) => (
    <Fragment key={building.terminal}>
      {chip(building, count)}
      {building.terminal === chosen?.terminal && view.halls.length > 0 && (
        <>
          <View style={[styles.divider, { backgroundColor: palette.outline }]} />
          {view.halls.map((hall) => chip(hall.building, hall.count))}
        </>
      )}
    </Fragment>
  );

  // All stands outside the scrolling part, so that clearing the filter is always one tap.
  return (
    <View role="tablist" aria-label={t('terminal.label')} style={[styles.bar, { backgroundColor: palette.page }]}>
      {chip(null, view.total ?? 0)}
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealChosen}
        onLayout={({ nativeEvent }) => {
          windowWidth.current = nativeEvent.layout.width;
          revealChosen();
        }}
      >
        <View ref={row} style={styles.row}>
          {view.terminals.map(withHalls)}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 5, paddingLeft: space.gutter, paddingVertical: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingRight: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  hall: { paddingHorizontal: 9 },
  divider: { width: 1, height: space.lg },
});
