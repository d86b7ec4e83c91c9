import type { AlertSwitches } from '@gyd/domain/alerts/alert';
import { LEAD_MINUTES } from '@gyd/domain/flights/advice';
import type { Building } from '@gyd/domain/flights/terminal';
import { translatorFor } from '@gyd/domain/i18n/translator';
import { type Language, pickLanguage } from '@gyd/domain/language';
import { create } from 'zustand';
import { services } from '../services/services';

interface Settings {
  /** Null until the user picks one; the device's language applies. */
  language: Language | null;
  leadMinutes: number;
  alerts: AlertSwitches;
  /** The board's filter. */
  terminal: Building | null;
}

export const useSettings = create<Settings>(() => ({
  language: null,
  leadMinutes: LEAD_MINUTES.initial,
  alerts: { gate: true, checkin: true, boarding: true, time: true, landed: true },
  terminal: null,
}));

export const currentWords = () =>
  translatorFor(useSettings.getState().language ?? pickLanguage(services.device.languages));

export const chooseTerminal = (terminal: Building | null) => useSettings.setState({ terminal });
