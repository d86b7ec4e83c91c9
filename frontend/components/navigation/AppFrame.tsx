import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useWords } from '../../hooks/useWords';
import { runWhileOpen, useIsRestored } from '../../services/flows/start';
import { preparePage } from '../../services/platform/page';
import { services } from '../../services/services';
import { usePalette } from '../../theme/usePalette';
import { ICON_FONT } from '../ui/Icon';
import { openFlight } from './links';
import { Toasts } from './Toasts';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold, ...ICON_FONT };

function Screens() {
  const { t, language } = useWords();
  const { page } = usePalette();
  useEffect(() => runWhileOpen(), []);
  useEffect(() => services.push.onOpen(openFlight), []);
  useEffect(() => preparePage(language, t('app.name')), [language, t]);
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }} />
      <Toasts />
    </>
  );
}

/** Shows the screens once the fonts and what the device saved are in. */
export function AppFrame() {
  const palette = usePalette();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isRestored = useIsRestored();
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: palette.page }]}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {isRestored && (hasFonts || fontError) && <Screens />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
