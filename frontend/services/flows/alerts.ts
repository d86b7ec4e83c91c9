import { type AlertMessage, isWanted, notificationTag } from '@gyd/domain/alerts/alert';
import { followedIds } from '../../stores/follows';
import { useSettings } from '../../stores/settings';
import { showToast, useToasts } from '../../stores/toasts';
import { services } from '../services';
import { refreshFlight } from './refresh';
import { syncWidgets } from './widgets';

async function showAlert(message: AlertMessage) {
  const { title, body, flightId, quiet } = message;
  const tag = notificationTag(message);
  if (!services.device.isInForeground()) return services.push.present(message);
  if (!quiet || useToasts.getState().toasts.some((toast) => toast.tag === tag))
    showToast({ tag, text: body, alert: { title, flightId } });
}

/** An alert that is switched off is not shown, but it is still news for the flight and its widgets. */
export async function receiveAlert(message: AlertMessage): Promise<void> {
  if (!followedIds().includes(message.flightId)) return;
  if (isWanted(message.kind, useSettings.getState().alerts)) await showAlert(message);
  await refreshFlight(message.flightId);
  await syncWidgets();
}
