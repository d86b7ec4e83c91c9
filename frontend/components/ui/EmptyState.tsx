import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View style={styles.empty} testID="empty-state">
      <View style={[styles.disc, tinted(usePalette(), 'accent')]}>
        <Icon name={icon} size={30} color="accent" />
      </View>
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
