import type { Summary } from '@gyd/domain/board/lines';
import { buildingName } from '@gyd/domain/i18n/phrases';
import { unbroken } from '@gyd/domain/text';
import { StyleSheet, View } from 'react-native';
import { MOST_CONTROL_SCALE, useRoom } from '../../hooks/useRoom';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SMALL = { type: 'secondary', maxFontSizeMultiplier: MOST_CONTROL_SCALE } as const;
const TROUBLES = [
  ['delayed', 'amber'],
  ['cancelled', 'red'],
] as const;

function SummaryText({ summary }: { summary: Summary }) {
  const words = useWords();
  const { t } = words;
  const { isNarrow } = useRoom();
  const flights = t(summary.isToCome ? 'board.toCome' : 'terminal.flights', { count: summary.flights });
  return (
    <Text {...SMALL} color="soft" testID="terminal-summary" aria-live="polite" style={styles.summary}>
      {isNarrow ? '' : `${buildingName(words, summary.terminal)} · `}
      {unbroken(flights)}
      {TROUBLES.filter(([trouble]) => summary[trouble] > 0).map(([trouble, color]) => (
        <Text key={trouble} {...SMALL} color="soft">
          {' · '}
          <Text {...SMALL} color={color}>
            {unbroken(t(`terminal.${trouble}`, { count: summary[trouble] }))}
          </Text>
        </Text>
      ))}
    </Text>
  );
}

interface Props {
  earlier: number;
  summary: Summary | null;
  isOpen: boolean;
  onToggle: () => void;
}

/** The line between the flights that are over, which it folds away, and the rest, which it sums up. */
export function Present({ earlier: count, summary, isOpen, onToggle }: Props) {
  const { t } = useWords();
  const { outline } = usePalette();
  const label = t('board.earlier', { count });
  return (
    <View style={styles.line}>
      {summary && <SummaryText summary={summary} />}
      {count > 0 && (
        <Touchable
          aria-expanded={isOpen}
          spoken={label}
          onPress={onToggle}
          style={[styles.line, styles.toggle, !summary && styles.fill]}
        >
          <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} size={14} color="soft" />
          <Text {...SMALL} color="soft">
            {summary ? t('board.earlierBrief', { number: count }) : label}
          </Text>
          {!summary && <View style={[styles.fill, styles.rule, { backgroundColor: outline }]} />}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  summary: { flex: 1, paddingVertical: 2 },
  // The target keeps its full height by reaching into its neighbours' padding.
  toggle: { marginVertical: -space.xs, gap: space.xs },
  fill: { flex: 1 },
  rule: { height: 1, marginLeft: space.xs },
});
