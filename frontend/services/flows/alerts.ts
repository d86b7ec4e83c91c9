import { type AlertMessage, isWanted } from '@gyd/domain/alerts/alert';
import { followedIds } from '../../stores/follows';
import { useSettings } from '../../stores/settings';
import { noteAlert } from '../../stores/toasts';
import { services } from '../services';
import { refreshFlight } from './refresh';
import { syncWidgets } from './widgets';

/** An alert that is switched off is not shown, but it is still news for the flight, its toast and its widgets. */
export async function receiveAlert(message: AlertMessage): Promise<void> {
  if (!followedIds().includes(message.flightId)) return;
  const wanted = isWanted(message.kind, useSettings.getState().alerts);
  const isOpen = services.device.isInForeground();
  noteAlert(message, wanted && isOpen);
  if (wanted && !isOpen) await services.push.present(message);
  await refreshFlight(message.flightId);
  await syncWidgets();
}
