import type { Card } from '@gyd/domain/glance/card';
import { after, type LiveActivity as SystemActivity } from 'expo-widgets';
import { createSignal } from '../../services/signal';
import type { LiveActivities, LiveActivity } from '../widgets';
import { flightActivity } from './FlightActivity';

const tokenChanges = createSignal();
/** Holding an activity also keeps alive the native object that watches its token. */
const held = new Map<string, LiveActivity>();

function hold(system: SystemActivity<Card>): LiveActivity {
  const id = system.getId();
  const known = held.get(id);
  if (known) return known;
  system.addPushTokenListener(() => void tokenChanges.emit());
  const activity: LiveActivity = {
    id,
    show: ({ card, staleAt, isOver }) =>
      isOver ? system.end(after(new Date(staleAt)), card) : system.update(card, new Date(staleAt)),
    remove: () => system.end('immediate'),
    async getToken() {
      const token = await system.getPushToken().catch(() => null);
      return token && `activity:${token}`;
    },
  };
  held.set(id, activity);
  return activity;
}

export const activities: LiveActivities = {
  running: () => flightActivity.getInstances().map(hold),
  start({ card, staleAt }) {
    try {
      return hold(flightActivity.start(card, card.url, new Date(staleAt))).id;
    } catch {
      // Live activities are switched off, or iOS has all that it allows.
      return null;
    }
  },
  onTokenChange: tokenChanges.on,
};
