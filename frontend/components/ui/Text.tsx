import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import type { ColorRole } from '../../theme/palettes';
import { type TypeRole, typeScale } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';

interface Props extends TextProps {
  type?: TypeRole;
  color?: ColorRole;
  /** Digits of one width, for times. */
  tabular?: boolean;
}

export function Text({ type = 'body', color = 'text', tabular, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[styles[type], tabular && styles.tabular, { color: usePalette()[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, tabular: { fontVariant: ['tabular-nums'] } });
