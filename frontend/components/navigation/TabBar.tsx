import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRoom } from '../../hooks/useRoom';
import { useWords } from '../../hooks/useWords';
import { radius, size, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { route: 'index', label: 'tabs.board', icon: 'airplane' },
  { route: 'follows', label: 'tabs.follows', icon: 'bookmark' },
  { route: 'settings', label: 'tabs.settings', icon: 'settings' },
] as const;

const SHORT_BAR = 52;

function useBarFrame() {
  const { isShort } = useRoom();
  const bottom = Math.max(useSafeAreaInsets().bottom, isShort ? space.xs : space.md);
  return { bottom, height: isShort ? SHORT_BAR : size.tabBar };
}

/** How much room content must leave at the foot of the screen. */
export function useTabBarClearance(): number {
  const { bottom, height } = useBarFrame();
  return bottom + height + space.md;
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const palette = usePalette();
  const { t } = useWords();
  const { bottom, height } = useBarFrame();

  /** A screen hears of the press, so that its own tab can take it back to the top. */
  function press(route: string) {
    const target = state.routes.find(({ name }) => name === route)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(route);
  }

  return (
    <View role="navigation" style={[styles.frame, { paddingBottom: bottom, backgroundColor: palette.page }]}>
      <View
        role="tablist"
        style={[styles.bar, { height, backgroundColor: palette.chip, borderColor: palette.outline }]}
      >
        {TABS.map(({ route, label, icon }) => {
          const isChosen = state.routes[state.index]?.name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isChosen}
              aria-label={t(label)}
              onPress={() => press(route)}
              style={styles.tab}
            >
              <Icon name={isChosen ? icon : `${icon}-outline`} size={26} color={isChosen ? 'accent' : 'faint'} />
              {isChosen && <Gradient style={styles.underline} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame is opaque, so that content ends at the bar and does not show again around it.
  frame: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.widest,
    paddingHorizontal: space.gutter,
  },
  bar: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.pass },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  underline: { position: 'absolute', top: '50%', marginTop: 17, width: 20, height: 3, borderRadius: radius.pill },
});
