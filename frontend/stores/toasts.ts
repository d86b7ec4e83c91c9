import type { AlertMessage } from '@gyd/domain/alerts/alert';
import { digestOf, type Received } from '@gyd/domain/alerts/digest';
import { create } from 'zustand';

export interface Toast {
  /** A toast replaces the one with its tag. */
  tag: string;
  text: string;
  /** Makes it a flight's news, which stays longer and opens the flight. */
  alert?: { title: string; flightId: string; facts: string; received: Received[] };
  action?: { label: string; run: () => void };
}

/** At most one notice, and one toast for each flight. None leaves before it has been on screen. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export const dismissToast = (toast: Toast) =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((it) => it !== toast) }));

export function showToast(given: Omit<Toast, 'tag'> & { tag?: string }): void {
  const toast = { tag: 'notice', ...given };
  useToasts.setState(({ toasts }) => ({
    toasts: toasts.some(({ tag }) => tag === toast.tag)
      ? toasts.map((it) => (it.tag === toast.tag ? toast : it))
      : [...toasts, toast],
  }));
}

/** Adds an alert to its flight's toast. One that is not to be told only brings that toast up to date. */
export function noteAlert(message: AlertMessage, isTold: boolean): void {
  const { flightId, title } = message;
  const held = useToasts.getState().toasts.find(({ tag }) => tag === flightId);
  const received = [...(held?.alert?.received ?? []), { ...message, isTold }];
  const digest = digestOf(received);
  if (digest)
    showToast({ tag: flightId, text: digest.news, alert: { title, flightId, facts: digest.facts, received } });
  else if (held) dismissToast(held);
}
