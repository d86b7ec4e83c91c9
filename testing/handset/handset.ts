import { resolve } from 'node:path';
import { runInThisContext } from 'node:vm';
import type { RawRow } from '../../backend/demo/script';
import type { forkBackend } from './backend';
import type { BackendCalls } from './backendProcess';
import { createLockScreen } from './lockScreen';
import { load, resetModules } from './modules';
import { createNotificationCentre, type Platform, type Push } from './notificationCentre';
import { dropTimers } from './timers';

const FRONTEND = resolve(__dirname, '../../frontend');
const SCREEN = { width: 390, height: 844 };
/** From outside Jest's sandbox, where it is still Node's own. */
const nodeFetch = runInThisContext('fetch') as typeof fetch;

type AppState = 'active' | 'background';
type Listener<Value> = (value: Value) => void;

interface TestingLibrary {
  render(element: unknown): unknown;
  cleanup(): void;
  configure(options: object): void;
  fireEvent(element: unknown, name: string, ...details: unknown[]): void;
  screen: { findByTestId(id: string): Promise<unknown> };
}

function subscribe<Value>(listeners: Set<Listener<Value>>) {
  return (event: string, listener: Listener<Value>) => {
    if (event === 'change' || event === 'url') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

const storageOf = (saved: Map<string, string>) => ({
  getItem: (key: string) => Promise.resolve(saved.get(key) ?? null),
  setItem: (key: string, value: string) => Promise.resolve(void saved.set(key, value)),
  removeItem: (key: string) => Promise.resolve(void saved.delete(key)),
  getAllKeys: () => Promise.resolve([...saved.keys()]),
});

/**
 * A phone that runs the whole app, as its platform resolves it, against the real backend over HTTP and on its clock.
 * The native modules are stand-ins, and what they hold outlasts the app's process.
 */
export async function startHandset(
  platform: Platform,
  backend: ReturnType<typeof forkBackend>,
  rows: RawRow[],
  env?: Record<string, string>,
) {
  const server = await backend.call('start', rows, env);
  const saved = new Map<string, string>();
  const [stateListeners, linkListeners] = [new Set<Listener<AppState>>(), new Set<Listener<{ url: string }>>()];
  let state: AppState = 'background';
  let ui: TestingLibrary | undefined;
  let running: AbortController | undefined;
  let ahead = server.now - performance.now();
  process.env.EXPO_PUBLIC_API_URL = server.url;

  const notifications = createNotificationCentre(platform, () => state === 'active' || phone.isJustLeft);
  const lockScreen = createLockScreen();

  function startProcess(link: string | null) {
    resetModules({
      'expo-notifications': notifications.library,
      'expo-task-manager': notifications.taskManager,
      'expo-widgets': lockScreen.iosLibrary,
      'react-native-android-widget': lockScreen.androidLibrary,
      '@expo/ui/swift-ui': {},
      '@expo/ui/swift-ui/modifiers': {},
      '@react-native-async-storage/async-storage': storageOf(saved),
      'expo-localization': { getLocales: () => [{ languageCode: phone.language }] },
      '@bacons/apple-targets': {
        ExtensionStorage: class {
          set = (key: string, value: string) => (phone.appGroup[key] = value);
        },
      },
      'expo-linking': {
        createURL: (path: string) => `bakuflights://${path}`,
        getLinkingURL: () => link,
        addEventListener: subscribe(linkListeners),
        openSettings: () => phone.opened.push('system settings'),
      },
    });
    const native = load<Record<'AppState' | 'Linking' | 'Share', object>>('react-native');
    Object.defineProperty(native.AppState, 'currentState', { get: () => state });
    Object.assign(native.AppState, { addEventListener: subscribe(stateListeners) });
    Object.assign(native.Linking, {
      getInitialURL: () => Promise.resolve(link),
      openURL: (url: string) => Promise.resolve(phone.opened.push(url)),
    });
    Object.assign(native.Share, { share: (content: object) => Promise.resolve(phone.shared.push(content)) });
    // Loading Expo puts its own `fetch` in place.
    load('expo');
    const { signal } = (running = new AbortController());
    globalThis.fetch = (url, options) => {
      if (!phone.isOnline) return Promise.reject(new Error('offline'));
      if (options?.method !== 'GET')
        phone.writes.push(
          `${options?.method} ${decodeURIComponent(url as string)
            .split('/')
            .at(-1)}`,
        );
      return nodeFetch(url, { ...options, signal: AbortSignal.any([signal, options?.signal ?? signal]) });
    };
    load(`${FRONTEND}/services/root`);
  }

  function setState(newState: AppState) {
    state = newState;
    stateListeners.forEach((listener) => listener(state));
  }

  const phone = {
    notifications,
    lockScreen,
    serverUrl: server.url,
    language: 'en',
    isOnline: true,
    clockError: 0,
    /** The moment after the app has left the screen, when the system still counts it as open. */
    isJustLeft: false,
    appGroup: {} as Record<string, string>,
    opened: [] as string[],
    shared: [] as object[],
    /** Each PUT and DELETE that left the phone. */
    writes: [] as string[],

    /** Starts the app anew with its screens, and gives the testing library that belongs to them. */
    launch(link: string | null = null) {
      phone.quit();
      state = 'active';
      startProcess(link);
      ui = load<TestingLibrary>('@testing-library/react-native/pure');
      // Replies come over real sockets, whenever they come, so the tests wait for results and use no `act`.
      Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
      ui.configure({ asyncUtilTimeout: 60_000 });
      const { getMockContext } = load<{ getMockContext: (folder: string) => unknown }>(
        'expo-router/build/testing-library/mock-config',
      );
      const { createElement } = load<{ createElement: (...args: unknown[]) => unknown }>('react');
      process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
      ui.render(
        createElement(load<{ ExpoRoot: unknown }>('expo-router').ExpoRoot, {
          context: getMockContext(`${FRONTEND}/app`),
        }),
      );
      return ui;
    },
    /** Jest lays nothing out, and a list draws its rows only once it knows its size. */
    async layOutBoard() {
      const list = await ui?.screen.findByTestId('board-list');
      ui?.fireEvent(list, 'layout', { nativeEvent: { layout: SCREEN } });
      ui?.fireEvent(list, 'contentSizeChange', SCREEN.width, SCREEN.height);
    },
    startWithNoScreen: () => startProcess(null),
    leave: () => setState('background'),
    comeBack: () => setState('active'),
    openLink: (url: string) => linkListeners.forEach((listener) => listener({ url })),
    quit() {
      ui?.cleanup();
      running?.abort();
      dropTimers();
      ui = running = undefined;
      state = 'background';
      for (const listeners of [stateListeners, linkListeners]) listeners.clear();
      notifications.forgetApp();
      lockScreen.forgetApp();
    },

    /** Each of these gives what the server then asked the gateway to send. */
    async change(...args: Parameters<BackendCalls['change']>) {
      await backend.call('change', ...args);
      return backend.call('takePushes');
    },
    async moveTo(time: number) {
      ahead = time - performance.now();
      await backend.call('moveTo', time);
      return backend.call('takePushes');
    },
    addGateway: () => backend.call('addGateway'),
    registrations: () => backend.call('registrations'),

    /** Hands over the pushes for this phone. One that finds no process starts it with no screen, unless told not to. */
    async deliver(pushes: Push[], { runsApp = true } = {}) {
      for (const push of pushes) {
        if (push.push_type === 'liveactivity') lockScreen.receive(push);
        if (!push.tokens.includes(notifications.token)) continue;
        await notifications.receive(push);
        if (!runsApp) continue;
        if (!running) startProcess(null);
        await notifications.runTask(push);
      }
    },
  };
  Date.now = () => Math.floor(ahead + performance.now()) + phone.clockError;
  return phone;
}
