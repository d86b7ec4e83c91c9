import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../hooks/useWords';
import { useFlights } from '../../stores/flights';
import { tinted } from '../../theme/palettes';
import { size, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { RoundButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { useTabBarClearance } from './TabBar';

/** Every screen's frame. It carries the demo label, so that no screen can lack it. */
export function Screen({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const { t } = useWords();
  const isDemo = useFlights(({ demo }) => demo);
  return (
    <View role="main" style={[styles.fill, { backgroundColor: palette.page, paddingTop: useSafeAreaInsets().top }]}>
      {isDemo && (
        <Text type="tag" color="accent" style={[styles.demo, tinted(palette, 'accent')]}>
          {t('app.demo')}
        </Text>
      )}
      <View style={[styles.fill, styles.column]}>{children}</View>
    </View>
  );
}

export function ScreenTitle({ title, subline, children }: { title: string; subline: string; children?: ReactNode }) {
  return (
    <View style={styles.title}>
      <View style={styles.fill}>
        <Text type="screen" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text type="secondary" color="soft">
          {subline}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function BackHeader({ title, onBack, children }: { title: string; onBack: () => void; children?: ReactNode }) {
  return (
    <View style={[styles.title, styles.header]}>
      <RoundButton icon="chevron-back" label={useWords().t('app.back')} onPress={onBack} />
      <Text type="card" role="heading" numberOfLines={2} style={styles.headerTitle}>
        {title}
      </Text>
      {children ?? <View style={styles.spacer} />}
    </View>
  );
}

/** A tab's scrolling content, clear of the floating tab bar. */
export function TabScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView contentContainerStyle={[styles.scroll, { paddingBottom: useTabBarClearance() }]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.widest, alignSelf: 'center' },
  demo: { textAlign: 'center', paddingVertical: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  header: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  headerTitle: { flex: 1, textAlign: 'center' },
  spacer: { width: size.target },
  scroll: { paddingHorizontal: space.gutter, gap: space.md },
});
