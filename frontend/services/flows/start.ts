import { i18n } from '@gyd/domain/i18n/translator';
import { create } from 'zustand';
import { runClock, tick } from '../../stores/clock';
import { currentWords, useSettings } from '../../stores/settings';
import { services, type Services } from '../services';
import { restoreAndKeepStores } from '../storage/persist';
import { receiveAlert } from './alerts';
import { keepLive } from './live';
import { keepRegistered } from './registration';
import { keepWidgetsInLine } from './widgets';

export const useIsRestored = create(() => false);

/** Resolves once the stores hold what the device saved. */
export const restored = new Promise<void>((resolve) => useIsRestored.subscribe(() => resolve()));

function applySettings() {
  const words = currentWords();
  if (i18n.language !== words.language) void i18n.changeLanguage(words.language);
  services.push.configure(useSettings.getState().alerts, words);
}

/** The part of the app that needs no screen. */
export async function startApp(adapters: Services): Promise<void> {
  Object.assign(services, adapters);
  services.push.onMessage((message) => restored.then(() => receiveAlert(message)));
  await restoreAndKeepStores();
  tick();
  applySettings();
  useSettings.subscribe(applySettings);
  useIsRestored.setState(true);
}

/** The work that goes on while the app has a screen. Gives the function that ends it. */
export function runWhileOpen(): () => void {
  const stops = [runClock(), services.device.onWake(tick), keepRegistered(), keepWidgetsInLine(), keepLive()];
  return () => stops.forEach((stop) => stop());
}
