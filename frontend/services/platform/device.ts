import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device } from '../services';
import { createSignal } from '../signal';

const wake = createSignal();
let wasConnected: boolean | null = null;

// Left alone, NetInfo probes a Google host. It is only a hint to try the backend: requests decide what is offline.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => {
  if (wasConnected !== null && isConnected !== wasConnected) void wake.emit();
  wasConnected = isConnected;
});
AppState.addEventListener('change', (state) => state === 'active' && void wake.emit());

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '0',
  languages: getLocales().map(({ languageCode }) => languageCode),
  isInForeground: () => AppState.currentState === 'active',
  onWake: wake.on,
};
