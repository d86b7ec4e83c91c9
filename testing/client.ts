import type { AlertMessage } from '@gyd/domain/alerts/alert';
import type { ReplyOf } from '@gyd/domain/api/routes';
import type { Flight, HistoryEntry } from '@gyd/domain/flights/flight';

/** Calls the API as an outside program would. */
export function clientOf(url: () => string) {
  const get = async <T>(path: string) => (await fetch(url() + path)).json() as Promise<T>;
  return {
    get,
    board: (day = 'today', direction = 'dep') =>
      get<(Flight & { fetchedAt: string })[]>(`/flights?day=${day}&direction=${direction}`),
    flight: (id: string) => get<Flight & { fetchedAt: string }>(`/flights/${encodeURIComponent(id)}`),
    history: (id: string) => get<HistoryEntry[]>(`/flights/${encodeURIComponent(id)}/history`),
    messages: (token: string) => get<AlertMessage[]>(`/devices/${token}/messages`),
    health: () => get<ReplyOf<'health'>>('/health'),
    register: (token: string, flightIds: string[], language = 'en') =>
      fetch(`${url()}/devices/${token}`, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ language, appVersion: '1.0.0', flightIds }),
      }),
  };
}
