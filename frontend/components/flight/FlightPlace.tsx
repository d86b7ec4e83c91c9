import type { Flight } from '@gyd/domain/flights/flight';
import { buildingTag, deskText, gateText, wasGateMark, wasMark } from '@gyd/domain/i18n/phrases';
import type { Translator } from '@gyd/domain/i18n/translator';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radius } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../ui/Text';

interface Props {
  flight: Flight;
  words: Translator;
  /** Only the terminal, and the gate if there is one. */
  isBrief?: boolean;
  /** Follows the desk. */
  extra?: string | null;
  style?: ViewStyle;
}

const afterGate = ({ flight, words, isBrief, extra }: Props) =>
  [!isBrief && flight.direction === 'dep' && deskText(words, flight), extra].filter(Boolean) as string[];

/** The gate and what follows it, to be read out. */
export const spokenStand = (props: Props): (string | null)[] => [
  gateText(props.words, props.flight),
  wasGateMark(props.words, props.flight),
  ...afterGate(props),
];

/** Terminal, gate and desk, with a mark on what has changed. */
export function FlightPlace(props: Props) {
  const { flight, words, isBrief, style } = props;
  const { raised } = usePalette();
  const was = wasMark(words, flight);
  const wasGate = wasGateMark(words, flight);
  return (
    <View style={[styles.line, style]}>
      <Text type="tag" testID="terminal" style={[styles.tag, { backgroundColor: raised }]}>
        {buildingTag(words, flight)}
      </Text>
      {was && (
        <Text type="secondary" color="accent">
          {was}
        </Text>
      )}
      {(!isBrief || flight.gate) && (
        <Text type="secondary" style={styles.shrinks}>
          {gateText(words, flight)}
          {wasGate ? <Text type="secondary" color="accent">{` ${wasGate}`}</Text> : null}
          {['', ...afterGate(props)].join(' · ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', columnGap: 6, rowGap: 2 },
  shrinks: { maxWidth: '100%' },
  tag: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.tag, overflow: 'hidden' },
});
