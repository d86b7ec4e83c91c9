import type { Language } from '@gyd/domain/language';
import { Linking } from 'react-native';
import { backendAddress } from '../api/address';

/** Opens the backend's page in the browser. Settings shows its summary, also on a phone that has no browser. */
export const openPrivacyPage = (language: Language): void =>
  void Linking.openURL(`${backendAddress()}/privacy?lang=${language}`).catch(() => {});
