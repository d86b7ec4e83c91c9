import type { AlertSwitches } from '@gyd/domain/alerts/alert';

/** Only iOS has an extension to tell. Android's background task reads the app's own settings. */
export const shareSwitches: (switches: AlertSwitches) => void = () => {};
