import { type Glance, glanceOf } from '@gyd/domain/glance/glance';
import { oneAtATime } from '@gyd/domain/oneAtATime';
import { currentTime } from '../../stores/clock';
import { heldFlights } from '../../stores/flights';
import { followedIds, markFollows, useFollows } from '../../stores/follows';
import { currentWords } from '../../stores/settings';
import { services } from '../services';

export const currentGlance = (): Glance =>
  glanceOf(heldFlights(followedIds()), currentWords(), currentTime(), followedIds().length);

export const syncWidgets = oneAtATime(async () => {
  if (!services.widgets) return;
  const known = Object.fromEntries(
    useFollows.getState().follows.flatMap((it) => (it.liveActivityId ? [[it.flightId, it.liveActivityId]] : [])),
  );
  // The widgets say how old they are, and the next refresh tries again.
  const running = await services.widgets.show(currentGlance(), known).catch(() => known);
  markFollows('liveActivityId', (flightId) => running[flightId] ?? null);
});
