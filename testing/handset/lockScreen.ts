// A stand-in for widgets and live activities as expo-widgets and react-native-android-widget present them.
import type { Card } from '@gyd/domain/glance/card';
import type { Push } from './notificationCentre';

interface Activity {
  id: string;
  name: string;
  card: Card;
  staleAt: number;
  state: 'active' | 'ended' | 'dismissed';
  /** When an ended one leaves the Lock Screen. */
  leavesAt?: number;
  token: string | null;
}

interface AndroidWidget {
  props: { card: Card };
}

export function createLockScreen() {
  let androidTask: ((call: object) => Promise<void>) | undefined;
  const activities: Activity[] = [];
  const tokenListeners = new Map<Activity, () => void>();

  const instanceOf = (activity: Activity) => ({
    getId: () => activity.id,
    getPushToken: () => Promise.resolve(activity.token),
    addPushTokenListener: (listener: () => void) => tokenListeners.set(activity, listener),
    update: (card: Card, stale: Date) => Promise.resolve(Object.assign(activity, { card, staleAt: stale.getTime() })),
    end(policy: 'immediate' | { after: Date }, card = activity.card) {
      const end =
        policy === 'immediate' ? { state: 'dismissed' } : { state: 'ended', leavesAt: policy.after.getTime() };
      return Promise.resolve(Object.assign(activity, { card, ...end }));
    },
  });

  const screen = {
    activities,
    /** The card that the widget was last told to show. */
    widget: undefined as Card | undefined,
    /** When, by the phone's clock, the iOS widget turns to each card. */
    widgetTurns: [] as number[],

    /** iOS issues a token a while after the start, and may replace it. */
    issueToken(activity: Activity, token: string) {
      activity.token = token;
      tokenListeners.get(activity)?.();
    },
    receive(push: Push) {
      const { name, props } = push['content-state'] as { name: string; props: string };
      const activity = activities.find((it) => it.state === 'active' && push.tokens.includes(it.token ?? ''));
      if (activity?.name !== name) return;
      Object.assign(activity, { card: JSON.parse(props) as Card, staleAt: Number(push['stale-date']) * 1000 });
      if (push.event === 'end')
        Object.assign(activity, { state: 'ended', leavesAt: Number(push['dismissal-date']) * 1000 });
    },
    runAndroidTask: () =>
      androidTask?.({
        widgetAction: 'WIDGET_UPDATE',
        renderWidget: ({ props }: AndroidWidget) => (screen.widget = props.card),
      }),
    forgetApp: () => tokenListeners.clear(),

    iosLibrary: {
      after: (date: Date) => ({ after: date }),
      createWidget: () => ({
        updateTimeline(entries: { date: Date; props: Card }[]) {
          screen.widget = entries[0]?.props;
          screen.widgetTurns = entries.map(({ date }) => date.getTime());
        },
      }),
      createLiveActivity: (name: string) => ({
        getInstances: () => activities.filter(({ state }) => state === 'active').map(instanceOf),
        start(card: Card, _url: string, stale: Date) {
          const id = `activity-${activities.length}`;
          const activity: Activity = { id, name, card, staleAt: stale.getTime(), state: 'active', token: null };
          activities.push(activity);
          return instanceOf(activity);
        },
      }),
    },
    androidLibrary: {
      registerWidgetTaskHandler: (task: typeof androidTask) => (androidTask = task),
      requestWidgetUpdate: ({ renderWidget }: { renderWidget: () => AndroidWidget }) =>
        Promise.resolve(void (screen.widget = renderWidget().props.card)),
    },
  };
  return screen;
}
