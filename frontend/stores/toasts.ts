import { SECOND } from '@gyd/domain/time';
import { create } from 'zustand';

const MOST_AT_ONCE = 2;

export interface Toast {
  /** A toast replaces the one with its tag. */
  tag: string;
  text: string;
  /** Makes it an alert, which stays longer and opens its flight. */
  alert?: { title: string; flightId: string };
  action?: { label: string; run: () => void };
}

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export const dismissToast = (toast: Toast) =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((it) => it !== toast) }));

export function showToast(given: Omit<Toast, 'tag'> & { tag?: string }): void {
  const toast = { tag: 'notice', ...given };
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ tag }) => tag !== toast.tag), toast].slice(-MOST_AT_ONCE),
  }));
  setTimeout(() => dismissToast(toast), (toast.alert ? 20 : 7) * SECOND);
}
