import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../services';

export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  onChange(handler) {
    if (Platform.OS !== 'web') return () => {};
    const listener = ({ key }: StorageEvent) => key && handler(key);
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
};
