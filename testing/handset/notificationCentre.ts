// A stand-in for a phone's notifications as expo-notifications presents them, written from that library's Kotlin and
// Swift and from gorush's Go. It shows our side of each call, and not that a phone behaves so.

export type Platform = 'ios' | 'android';
type Data = Record<string, unknown>;
type Listener = (value: never) => unknown;

/** A notification in gorush's format. */
export interface Push extends Data {
  tokens: string[];
  title?: string;
  message?: string;
  sound?: string;
  collapse_id?: string;
  data?: Data;
}

interface Request {
  identifier: string;
  content: { title: unknown; body: unknown; data: unknown; sound?: boolean };
  trigger: { type?: string; channelId?: unknown };
}

interface Behavior {
  shouldShowList: boolean;
  shouldPlaySound: boolean;
}

const PERMISSIONS = {
  allow: { status: 'granted', canAskAgain: true },
  deny: { status: 'denied', canAskAgain: false },
  // Android 13 also reports this before it has asked.
  dismiss: { status: 'denied', canAskAgain: true },
};
type Answer = keyof typeof PERMISSIONS;

function requestOf(platform: Platform, { title, message, sound, collapse_id = '', data = {} }: Push): Request {
  if (platform === 'ios') {
    const content = { title, body: message, data: data.body, sound: sound !== undefined };
    return { identifier: collapse_id, content, trigger: { type: 'push' } };
  }
  return {
    identifier: (data.tag as string | undefined) ?? 'message-id',
    content: { title: data.title ?? null, body: data.message ?? null, data: JSON.parse(data.body as string) },
    trigger: { type: 'push', channelId: data.channelId },
  };
}

function taskDataOf(platform: Platform, { title, message, data = {} }: Push) {
  return platform === 'ios'
    ? { notification: { title, body: message }, data: { ...data, dataString: JSON.stringify(data.body) } }
    : { notification: null, data: { ...data, dataString: data.body } };
}

export function createNotificationCentre(platform: Platform, countsAsOpen: () => boolean) {
  const channels = new Map<unknown, { name: string; importance: number }>();
  const tray = new Map<string, Request>();
  const listeners = { token: new Set<Listener>(), received: new Set<Listener>(), tapped: new Set<Listener>() };
  let task: Listener | undefined;
  let handle: ((notification: { request: Request }) => Promise<Behavior>) | undefined;
  let lastTap: unknown = null;

  const emit = (name: keyof typeof listeners, value: unknown) => listeners[name].forEach((it) => it(value as never));
  const listen = (name: keyof typeof listeners) => (listener: Listener) => {
    listeners[name].add(listener);
    return { remove: () => listeners[name].delete(listener) };
  };

  function draw(request: Request, maySound = true) {
    tray.set(request.identifier, request);
    // Android falls back to a loud channel.
    const isLoud = platform === 'ios' || (channels.get(request.trigger.channelId)?.importance ?? 6) >= 5;
    if (maySound && isLoud && request.content.sound !== false) centre.sounds++;
  }

  async function arrive(request: Request) {
    if (!countsAsOpen()) return request.content.title ? draw(request) : undefined;
    emit('received', { request });
    if (platform === 'android' && request.trigger.type === 'push') return;
    const behavior = await handle?.({ request });
    if (behavior?.shouldShowList) draw(request, behavior.shouldPlaySound);
  }

  const centre = {
    token: 'first',
    permission: 'dismiss' as Answer,
    /** What the user does with the permission dialog. */
    answer: 'allow' as Answer,
    dialogs: 0,
    tokenRequests: 0,
    sounds: 0,
    channelNames: () => [...channels.values()].map(({ name }) => name),
    shown: () => [...tray.values()].map(({ content }) => content.body),
    clear: () => tray.clear(),

    /** What the system does by itself, before any of the app's code has run for this push. */
    receive: (push: Push) => arrive(requestOf(platform, push)),
    runTask: (push: Push) => task?.({ data: taskDataOf(platform, push) } as never),
    tapLatest() {
      lastTap = { notification: { request: [...tray.values()].at(-1) } };
      emit('tapped', lastTap);
    },
    changeToken: (token: string) => emit('token', { data: (centre.token = token) }),
    forgetApp() {
      for (const set of Object.values(listeners)) set.clear();
      task = handle = undefined;
    },

    taskManager: { defineTask: (_name: string, run: Listener) => (task = run) },
    library: {
      PermissionStatus: { GRANTED: 'granted' },
      AndroidImportance: { HIGH: 6, LOW: 4 },
      BackgroundNotificationTaskResult: { NewData: 0 },
      getPermissionsAsync: () => Promise.resolve(PERMISSIONS[centre.permission]),
      requestPermissionsAsync() {
        if (centre.permission === 'dismiss' && (platform === 'ios' || channels.size > 0)) {
          centre.dialogs++;
          centre.permission = centre.answer;
        }
        return Promise.resolve(PERMISSIONS[centre.permission]);
      },
      getDevicePushTokenAsync() {
        centre.tokenRequests++;
        emit('token', { data: centre.token });
        return Promise.resolve({ data: centre.token });
      },
      registerTaskAsync: () => Promise.resolve(),
      setNotificationChannelAsync: (id: string, channel: never) => Promise.resolve(channels.set(id, channel)),
      scheduleNotificationAsync: arrive,
      setNotificationHandler: (handler: { handleNotification: typeof handle }) => (handle = handler.handleNotification),
      getLastNotificationResponse: () => lastTap,
      clearLastNotificationResponse: () => (lastTap = null),
      addPushTokenListener: listen('token'),
      addNotificationReceivedListener: listen('received'),
      addNotificationResponseReceivedListener: listen('tapped'),
    },
  };
  return centre;
}
