import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePalette } from '../../theme/usePalette';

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
