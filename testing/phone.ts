import { setImmediate } from 'node:timers/promises';
import { SECOND } from '@gyd/domain/time';
import { vi } from 'vitest';
import type { Api } from '../frontend/services/api/transport';
import type { Permission } from '../frontend/services/push/pushService';
import type { KeyValueStorage } from '../frontend/services/services';
import { createSignal } from '../frontend/services/signal';
import { atCleanUp } from './scratch';
import type { StandIn } from './standIn';

/** What lasts on a phone between launches, and the conditions that a test can change. */
export const newPhone = (saved: Record<string, string> = {}) => ({
  saved,
  /** How many characters storage holds. */
  capacity: Infinity,
  /** How far its clock is ahead of the server's. */
  clockError: 0,
  isOnline: true,
  isInForeground: true,
  permission: 'granted' as Permission,
  /** Null for a browser, which makes its own. */
  getToken: (() => Promise.resolve('ios:one')) as (() => Promise<string>) | null,
  /** Stands between the app and the real backend. */
  network: (send: () => ReturnType<Api>, _route: string) => send(),
  calls: [] as string[],
  /** The routes of the requests that have yet to end. */
  waiting: [] as string[],
  writes: [] as string[],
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
    phone.writes.push(key);
    return Promise.resolve(void (phone.saved[key] = value));
  },
  onChange: () => () => {},
});

async function freshModules() {
  vi.resetModules();
  return {
    ...(await import('../frontend/services/api/transport')),
    ...(await import('../frontend/services/flows/following')),
    ...(await import('../frontend/services/flows/live')),
    ...(await import('../frontend/services/flows/refresh')),
    ...(await import('../frontend/services/flows/registration')),
    ...(await import('../frontend/services/flows/start')),
    ...(await import('../frontend/services/push/localPush')),
    ...(await import('../frontend/stores/alertStatus')),
    ...(await import('../frontend/stores/boardChoice')),
    ...(await import('../frontend/stores/clock')),
    ...(await import('../frontend/stores/connection')),
    ...(await import('../frontend/stores/dataState')),
    ...(await import('../frontend/stores/flights')),
    ...(await import('../frontend/stores/follows')),
    ...(await import('../frontend/stores/settings')),
    ...(await import('../frontend/stores/toasts')),
  };
}

/** Starts the app's stores and flows anew, with no screens, against the real backend and on its clock. */
export async function launch(phone: Phone, server: StandIn) {
  const app = await freshModules();
  const clock = () => server.clock() + phone.clockError;
  const [wake, sleep] = [createSignal(), createSignal()];
  const device = {
    appVersion: '1.0.0',
    languages: ['en'],
    isInForeground: () => phone.isInForeground,
    isOnline: () => Promise.resolve(phone.isOnline),
    onWake: wake.on,
    onSleep: sleep.on,
  };
  const api = (async (route, ...request) => {
    phone.calls.push(route);
    if (!phone.isOnline) return { ok: false, failure: 'offline' };
    phone.waiting.push(route);
    const result = await phone.network(
      () => app.createApi(server.url, clock, device.isOnline)(route, ...request),
      route,
    );
    phone.waiting.splice(phone.waiting.indexOf(route), 1);
    return result;
  }) as Api;
  const isRegistered = () => app.useFollows.getState().serverTokens.length > 0;
  const local = app.createLocalPush({ api, device, isRegistered, onNews: app.followedNews.on }, () => phone.permission);
  const push = {
    ...local,
    getToken: () => phone.getToken?.() ?? local.getToken(),
    present: (message: unknown) => Promise.resolve(void phone.presented.push(message)),
  };
  atCleanUp(local.stop);
  await app.startApp({ api, clock, device, push, storage: storageOf(phone), widgets: null });

  /** Resolves once no request is under way but one for changes. */
  async function settled() {
    do await setImmediate();
    while (phone.waiting.some((route) => route !== 'changes'));
  }
  return {
    ...app,
    emit: local.emit,
    onMessage: local.onMessage,
    settled,
    held: (id: string) => app.useFlights.getState().flights.get(id),
    board: (key: string) => app.useFlights.getState().boards[key]?.flights,
    /** Why a screen of this board or flight would show a banner. */
    doubt: (key: string) =>
      app.doubtAbout(
        { stamp: app.stampOf(app.useFlights.getState(), key), failure: app.useConnection.getState().failures[key] },
        app.currentTime(),
      ),
    /** Does what the app does once it has a screen. */
    open() {
      atCleanUp(app.runWhileOpen());
      return settled();
    },
    setForeground(isInForeground: boolean) {
      phone.isInForeground = isInForeground;
      return (isInForeground ? wake : sleep).emit().then(settled);
    },
    /** Under fake timers: lets this many seconds pass for the server and the phone, one by one. */
    async pass(seconds: number) {
      for (let second = 0; second < seconds; second++) {
        await server.moveTo(server.clock() + SECOND);
        await vi.advanceTimersByTimeAsync(SECOND);
        await settled();
      }
    },
  };
}
