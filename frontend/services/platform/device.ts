import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device } from '../services';
import { createSignal } from '../signal';

const [wake, sleep] = [createSignal(), createSignal()];
let wasConnected: boolean | null = null;

// Left alone, NetInfo probes a Google host. It is only a hint: the backend is tried whatever it says.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => {
  if (wasConnected !== null && isConnected !== wasConnected) void wake.emit();
  wasConnected = isConnected;
});
AppState.addEventListener('change', (state) => void (state === 'active' ? wake : sleep).emit());

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '0',
  languages: getLocales().map(({ languageCode }) => languageCode),
  isInForeground: () => AppState.currentState === 'active',
  isOnline: () =>
    NetInfo.refresh().then(
      ({ isConnected }) => isConnected !== false,
      () => true,
    ),
  onWake: wake.on,
  onSleep: sleep.on,
};
