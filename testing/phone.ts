import { vi } from 'vitest';
import type { Api } from '../frontend/services/api/transport';
import type { Permission } from '../frontend/services/push/pushService';
import type { KeyValueStorage } from '../frontend/services/services';
import { atCleanUp } from './scratch';
import type { StandIn } from './standIn';

/** What lasts on a phone between launches, and the conditions that a test can change. */
export const newPhone = (saved: Record<string, string> = {}) => ({
  saved,
  /** How many characters storage holds. */
  capacity: Infinity,
  isOnline: true,
  isInForeground: true,
  permission: 'granted' as Permission,
  getToken: () => Promise.resolve('ios:one'),
  /** Stands between the app and the real backend. */
  network: (send: () => ReturnType<Api>, _route: string) => send(),
  calls: [] as string[],
  presented: [] as unknown[],
});
type Phone = ReturnType<typeof newPhone>;

const storageOf = (phone: Phone): KeyValueStorage => ({
  getItem: (key) => Promise.resolve(phone.saved[key] ?? null),
  getAllKeys: () => Promise.resolve(Object.keys(phone.saved)),
  removeItem: (key) => Promise.resolve(void delete phone.saved[key]),
  setItem(key, value) {
    if (Object.values({ ...phone.saved, [key]: value }).join('').length > phone.capacity)
      return Promise.reject(new Error('full'));
    return Promise.resolve(void (phone.saved[key] = value));
  },
  onChange: () => () => {},
});

async function freshModules() {
  vi.resetModules();
  return {
    ...(await import('../frontend/services/api/transport')),
    ...(await import('../frontend/services/flows/following')),
    ...(await import('../frontend/services/flows/refresh')),
    ...(await import('../frontend/services/flows/registration')),
    ...(await import('../frontend/services/flows/start')),
    ...(await import('../frontend/services/push/localPush')),
    ...(await import('../frontend/stores/alertStatus')),
    ...(await import('../frontend/stores/connection')),
    ...(await import('../frontend/stores/flights')),
    ...(await import('../frontend/stores/follows')),
    ...(await import('../frontend/stores/settings')),
    ...(await import('../frontend/stores/toasts')),
  };
}

/** Starts the app's stores and flows anew, with no screens, against the real backend and on its clock. */
export async function launch(phone: Phone, server: StandIn) {
  const app = await freshModules();
  const clock = vi.spyOn(Date, 'now').mockImplementation(server.clock);
  const api = ((route, params, body) => {
    phone.calls.push(route);
    if (!phone.isOnline) return Promise.resolve({ ok: false, failure: 'offline' });
    return phone.network(() => app.createApi(server.url)(route, params, body), route);
  }) as Api;
  const device = {
    appVersion: '1.0.0',
    languages: ['en'],
    isInForeground: () => phone.isInForeground,
    onWake: () => () => {},
  };
  const local = app.createLocalPush({ api, device, isRegistered: () => false }, () => phone.permission);
  const push = {
    ...local,
    getToken: () => phone.getToken(),
    present: (message: unknown) => Promise.resolve(void phone.presented.push(message)),
  };
  atCleanUp(() => (local.stop(), clock.mockRestore()));
  await app.startApp({ api, device, push, storage: storageOf(phone), widgets: null });
  return { ...app, emit: local.emit };
}
