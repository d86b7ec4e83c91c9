import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { radius, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';

export function Card({ style, ...rest }: ViewProps) {
  const palette = usePalette();
  return (
    <View {...rest} style={[styles.card, { backgroundColor: palette.card, borderColor: palette.outline }, style]} />
  );
}

interface GradientProps {
  /** Replaces the gradient with one colour. */
  solid?: string;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The brand gradient, for thin edges and underlines only. */
export function Gradient({ solid, ...rest }: GradientProps) {
  const { gradient } = usePalette();
  return (
    <LinearGradient colors={solid ? [solid, solid] : gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, padding: space.gutter, gap: 2 },
});
