import { type Glance, glanceOf } from '@gyd/domain/glance/glance';
import { oneAtATime } from '@gyd/domain/oneAtATime';
import { currentTime } from '../../stores/clock';
import { heldFlights } from '../../stores/flights';
import { followedIds } from '../../stores/follows';
import { currentWords } from '../../stores/settings';
import { services } from '../services';
import { syncActivities } from './activities';

export const currentGlance = (): Glance =>
  glanceOf(heldFlights(followedIds()), currentWords(), currentTime(), followedIds().length);

export const syncWidgets = oneAtATime(async () => {
  const { widgets } = services;
  if (!widgets) return;
  const glance = currentGlance();
  const show = async () => widgets.show(glance.timeline);
  // What the system refuses still says how old it is, and the next refresh tries again.
  await Promise.allSettled([show(), widgets.activities && syncActivities(widgets.activities, glance.activities)]);
});
