import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import type { ColorRole } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font as Record<string, number>;

/** Draws the glyph itself: the library's component checks its font at every mount, which a long list feels. */
export function Icon({ name, size = 20, color = 'text' }: { name: IconName; size?: number; color?: ColorRole }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, color: usePalette()[color] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });
