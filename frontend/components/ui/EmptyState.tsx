import { type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useRoom } from '../../hooks/useRoom';
import { tinted } from '../../theme/palettes';
import { radius, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

function watchKeyboard(onChange: () => void) {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((it) => Keyboard.addListener(it, onChange));
  return () => listeners.forEach((listener) => listener.remove());
}

/** On a short screen, or above a keyboard, the picture makes way for the button. */
export function EmptyState({ icon, title, hint, children }: Props) {
  const palette = usePalette();
  const hasKeyboard = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const isTight = useRoom().isShort || hasKeyboard;
  return (
    <View style={[styles.empty, isTight && styles.tight]} testID="empty-state">
      {!isTight && (
        <View style={[styles.disc, tinted(palette, 'accent')]}>
          <Icon name={icon} size={30} color="accent" />
        </View>
      )}
      <Text type="card" style={styles.centred}>
        {title}
      </Text>
      {hint ? (
        <Text type="small" color="soft" style={styles.centred}>
          {hint}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xl },
  tight: { gap: space.xs, paddingHorizontal: 0, paddingVertical: space.sm },
  disc: {
    width: 72,
    height: 72,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  centred: { textAlign: 'center', maxWidth: '100%' },
  actions: { marginTop: space.sm, gap: space.sm, maxWidth: '100%' },
});
