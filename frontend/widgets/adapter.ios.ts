import type { Glance } from '@gyd/domain/glance/glance';
import { deepEqual } from 'fast-equals';
import { type Widgets } from '../services/services';
import { device } from '../services/platform/device';
import { flightActivity } from './ios/FlightActivity';
import { nextFlightWidget } from './ios/NextFlightWidget';

let written: unknown;

/** iOS allows a widget few reloads a day, so a timeline that says the same is not written again. */
function writeTimeline(timeline: Glance['timeline']) {
  const content = timeline.map(({ at, card }, index) => [index && at, card]);
  if (deepEqual(content, written)) return;
  nextFlightWidget.updateTimeline(timeline.map(({ at, card }) => ({ date: new Date(at), props: card })));
  written = content;
}

function startActivity({ card, staleAt }: Glance['activities'][number]): string | null {
  try {
    return flightActivity.start(card, card.url, new Date(staleAt)).getId();
  } catch {
    // Live activities are switched off, or iOS has all that it allows.
    return null;
  }
}

export const widgets: Widgets = {
  async show({ timeline, activities }, activityIds) {
    writeTimeline(timeline);
    const unclaimed = new Map(flightActivity.getInstances().map((activity) => [activity.getId(), activity]));
    const running: Record<string, string> = {};
    for (const wanted of activities) {
      const activity = unclaimed.get(activityIds[wanted.flightId] ?? '');
      unclaimed.delete(activityIds[wanted.flightId] ?? '');
      if (wanted.isOver) {
        await activity?.end('default', wanted.card);
        continue;
      }
      await activity?.update(wanted.card, new Date(wanted.staleAt));
      const id = activity?.getId() ?? (wanted.canStart && device.isInForeground() ? startActivity(wanted) : null);
      if (id) running[wanted.flightId] = id;
    }
    for (const activity of unclaimed.values()) await activity.end('immediate');
    return running;
  },
};
