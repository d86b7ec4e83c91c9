import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function backendAddress(): string {
  const given = process.env.EXPO_PUBLIC_API_URL;
  if (given) return given.replace(/\/+$/, '');
  if (Platform.OS === 'web') return '';
  const devMachine = __DEV__ && Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!devMachine) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built for a phone');
  return `http://${devMachine}:8080`;
}
