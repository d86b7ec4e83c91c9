import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';

export function Card({ style, ...rest }: ViewProps) {
  const palette = usePalette();
  return (
    <View {...rest} style={[styles.card, { backgroundColor: palette.card, borderColor: palette.outline }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, padding: space.gutter, gap: 2 },
});
