import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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

const useBarBottom = () => Math.max(useSafeAreaInsets().bottom, space.md);

/** How much room content must leave at the foot of the screen. */
export const useTabBarClearance = () => useBarBottom() + size.tabBar + space.md;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const palette = usePalette();
  const { t } = useWords();
  return (
    <View role="navigation" style={[styles.frame, { bottom: useBarBottom() }]}>
      <View role="tablist" style={[styles.bar, { backgroundColor: palette.chip, borderColor: palette.outline }]}>
        {TABS.map(({ route, label, icon }) => {
          const isChosen = state.routes[state.index]?.name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isChosen}
              aria-label={t(label)}
              onPress={() => navigation.navigate(route)}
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
  frame: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.widest,
    paddingHorizontal: space.gutter,
  },
  bar: { flexDirection: 'row', height: size.tabBar, borderWidth: 1, borderRadius: radius.pass },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  underline: { position: 'absolute', bottom: 11, width: 20, height: 3, borderRadius: radius.pill },
});
