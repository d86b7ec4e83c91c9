import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

/** Null in a browser, whose settings a page cannot open. */
export const openSystemSettings = Platform.OS === 'web' ? null : () => void Linking.openSettings();
