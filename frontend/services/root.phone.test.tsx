import 'react-native-gesture-handler/jestSetup';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { alertNotification } from '../../backend/alerts/gatewayPayload';
import { at, flight, ms } from '../../testing/flights';

// The whole app as a phone resolves it. Its native modules are stand-ins, so this shows our side of each call.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(80),
  };
});
jest.mock('../widgets/adapter', () => ({ widgets: null }));
jest.mock('../components/map/MapThumbnail', () => ({ MapThumbnail: () => null }));
jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: class {
    set = (key, value) => (globalThis.appGroup = { [key]: value });
  },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => {
  let permission = { status: 'denied', canAskAgain: true };
  const listener = () => jest.fn(() => ({ remove() {} }));
  return {
    PermissionStatus: { GRANTED: 'granted' },
    AndroidImportance: { HIGH: 6, LOW: 4 },
    BackgroundNotificationTaskResult: { NewData: 0 },
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: jest.fn(async () => (permission = { status: 'granted' })),
    getDevicePushTokenAsync: async () => ({ data: 'first' }),
    getPresentedNotificationsAsync: async () => [],
    registerTaskAsync: async () => {},
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addPushTokenListener: listener(),
    addNotificationReceivedListener: listener(),
    addNotificationResponseReceivedListener: listener(),
  };
});

const served = flight('J2 075', { terminal: 'T1', gate: 'A5' });
const writes = [];
const alert = (id, kind) => ({
  id,
  kind,
  at: at('10:00'),
  flightId: served.id,
  title: 'J2 075 to Istanbul',
  body: `Alert ${id}`,
  quiet: false,
});

/** The gateway sender's own payload, as expo-notifications hands it to a background task. */
function push(message) {
  const payload = alertNotification(Platform.OS, [], { message, expiresAt: ms('15:00') }, 'app', ms('10:00'));
  const data =
    Platform.OS === 'ios'
      ? {
          notification: { title: payload.title, body: payload.message },
          data: { dataString: JSON.stringify(payload.data.body) },
        }
      : { notification: null, data: { dataString: payload.data.body } };
  return act(() => TaskManager.defineTask.mock.calls[0][1]({ data }));
}

test('a tapped notification opens its flight cold; Follow asks and registers; pushes, switches and a new token work', async () => {
  jest.useFakeTimers({ now: ms('10:00') });
  process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:1';
  AppState.currentState = 'active';
  globalThis.fetch = async (url, { method }) => {
    const path = decodeURIComponent(url.slice(process.env.EXPO_PUBLIC_API_URL.length));
    if (method !== 'GET')
      return (writes.push(`${method} ${path}`), { ok: true, status: 204, text: async () => '', headers: new Map() });
    const value = path.endsWith(served.id) ? served : path.includes('2025-06-01&direction=dep') ? [served] : [];
    return {
      ok: !path.startsWith('/weather'),
      status: 200,
      text: async () => JSON.stringify(value),
      headers: new Map(Object.entries({ 'x-fetched-at': at('10:00'), 'x-fresh-for': '180' })),
    };
  };
  const { title, body, ...data } = alert('0', 'gate');
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { title, body, data } } },
  });
  require('./root');
  renderRouter(`${__dirname}/../app`);
  jest.setSystemTime(ms('10:00'));

  expect(await screen.findByText('Be at the airport by 12:00')).toBeTruthy();
  expect([Notifications.requestPermissionsAsync.mock.calls.length, writes]).toEqual([0, []]);
  fireEvent.press(screen.getByTestId('follow-button'));
  await waitFor(() => expect(writes).toEqual([`PUT /devices/${Platform.OS}:first`]));
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);

  served.gate = 'B2';
  await push(alert('1', 'gate'));
  expect([screen.getByText('Alert 1'), screen.getByText('B2')]).toHaveLength(2);

  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByLabelText(/^J2 075 to Istanbul.*Gate B2.*Following/)).toBeTruthy();
  fireEvent.press(screen.getByLabelText('My Flights'));
  expect(await screen.findByLabelText('Unfollow J2 075')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Settings'));
  fireEvent(await screen.findByLabelText('Gate changes'), 'valueChange', false);
  expect(screen.getByText('Open system settings')).toBeTruthy();
  expect(globalThis.appGroup).toEqual(Platform.OS === 'ios' ? { silencedKinds: 'gate' } : undefined);

  AppState.currentState = 'background';
  await push(alert('2', 'gate'));
  await push(alert('3', 'time'));
  expect(Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.body)).toEqual(
    Platform.OS === 'android' ? ['Alert 3'] : [],
  );

  await act(async () => Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'second' }));
  await waitFor(() =>
    expect(writes.slice(1)).toEqual([`PUT /devices/${Platform.OS}:second`, `DELETE /devices/${Platform.OS}:first`]),
  );
});
