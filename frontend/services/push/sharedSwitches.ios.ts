import { ExtensionStorage } from '@bacons/apple-targets';
import { type AlertSwitches, SWITCHED_KINDS } from '@gyd/domain/alerts/alert';
import Constants from 'expo-constants';

/** targets/alert-switches reads this key from the app group. */
export function shareSwitches(switches: AlertSwitches): void {
  const storage = new ExtensionStorage(`group.${Constants.expoConfig?.ios?.bundleIdentifier}`);
  storage.set('silencedKinds', SWITCHED_KINDS.filter((kind) => !switches[kind]).join(','));
}
