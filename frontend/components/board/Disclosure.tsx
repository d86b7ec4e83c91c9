import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  isOpen: boolean;
  /** Where the hidden part appears. */
  opens: 'up' | 'down';
  onPress: () => void;
}

/** A labelled rule that shows or hides part of the list. */
export function Disclosure({ label, isOpen, opens, onPress }: Props) {
  return (
    <Touchable aria-expanded={isOpen} onPress={onPress} style={styles.row}>
      <Icon name={(opens === 'up') === isOpen ? 'chevron-down' : 'chevron-up'} size={14} color="soft" />
      <Text type="secondary" color="soft" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.rule, { backgroundColor: usePalette().outline }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flexShrink: 1 },
  rule: { flex: 1, height: 1 },
});
