import { StyleSheet, View } from 'react-native';
import { MOST_CONTROL_SCALE, useRoom } from '../../hooks/useRoom';
import { radius } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Gradient } from './Gradient';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  labelOf: (value: Value) => string;
  /** A smaller line under the label. */
  detailOf?: (value: Value) => string;
  chosen: Value;
  onChoose: (value: Value) => void;
  /** A track with a gradient edge on the choice, or separate pills with a violet one. */
  look: 'track' | 'pills';
}

export function Choices<Value extends string>(props: Props<Value>) {
  const { label, options, labelOf, detailOf, chosen, onChoose, look } = props;
  const palette = usePalette();
  const outlined = { backgroundColor: palette.chip, borderColor: palette.outline };
  const filled = { backgroundColor: palette.accentFill, borderColor: palette.accentFill };
  const { isNarrow } = useRoom();
  const isTrack = look === 'track';
  return (
    <View role="tablist" aria-label={label} style={[styles.row, isTrack ? [styles.outline, outlined] : styles.spaced]}>
      {options.map((value) => {
        const isChosen = value === chosen;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChoose(value)}
            style={[styles.option, !isTrack && [styles.outline, isChosen ? filled : outlined]]}
          >
            {isTrack && isChosen && (
              <Gradient style={styles.edge}>
                <View style={[styles.inside, { backgroundColor: palette.chip }]} />
              </Gradient>
            )}
            <Text
              type={isNarrow ? 'tag' : 'control'}
              color={isTrack ? (isChosen ? 'text' : 'faint') : isChosen ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={MOST_CONTROL_SCALE}
              style={styles.label}
            >
              {labelOf(value)}
            </Text>
            {detailOf && (
              <Text
                type="secondary"
                color={isChosen ? 'onAccent' : 'soft'}
                maxFontSizeMultiplier={MOST_CONTROL_SCALE}
                style={[styles.label, styles.detail]}
              >
                {detailOf(value)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spaced: { gap: 6 },
  outline: { borderWidth: 1, borderRadius: radius.pill },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  label: { textAlign: 'center', maxWidth: '100%' },
  detail: { fontSize: 11, lineHeight: 14, marginTop: -2 },
  edge: { position: 'absolute', inset: 3, padding: 1.5, borderRadius: radius.pill },
  inside: { flex: 1, borderRadius: radius.pill },
});
