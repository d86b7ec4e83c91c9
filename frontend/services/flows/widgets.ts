import { type Glance, glanceOf } from '@gyd/domain/glance/glance';
import { oneAtATime } from '@gyd/domain/oneAtATime';
import { deepEqual } from 'fast-equals';
import { currentTime, useClockOffset } from '../../stores/clock';
import { heldFlights, useFlights } from '../../stores/flights';
import { followedIds, useFollows } from '../../stores/follows';
import { currentWords, useSettings } from '../../stores/settings';
import type { Widgets } from '../../widgets/widgets';
import { services } from '../services';
import { syncActivities } from './activities';
import { keepFresh } from './schedule';

export const currentGlance = (): Glance =>
  glanceOf(heldFlights(followedIds()), currentWords(), currentTime(), followedIds().length);

let written: unknown;

/** iOS allows a widget few reloads a day, so a timeline that says the same is not written again. */
async function writeTimeline(widgets: Widgets, byServerClock: Glance['timeline']) {
  // The system turns the pages by the phone's own clock.
  const { offset } = useClockOffset.getState();
  const timeline = byServerClock.map(({ at, card }) => ({ at: at - offset, card }));
  const content = timeline.map(({ at, card }, index) => [index && at, card]);
  if (deepEqual(content, written)) return;
  await widgets.show(timeline);
  written = content;
}

export const syncWidgets = oneAtATime(async () => {
  const { widgets } = services;
  if (!widgets) return;
  const glance = currentGlance();
  // What the system refuses still says how old it is, and the next refresh tries again.
  await Promise.allSettled([
    writeTimeline(widgets, glance.timeline),
    widgets.activities && syncActivities(widgets.activities, glance.activities),
  ]);
});

/** Follows the stores, and the clock too: an activity's window opens with no news, even offline. */
export function keepWidgetsInLine(): () => void {
  const stops = [
    ...[useFollows, useSettings, useFlights].map((store) => store.subscribe(() => void syncWidgets())),
    keepFresh(() => syncWidgets().then(() => true)),
  ];
  return () => stops.forEach((stop) => stop());
}
