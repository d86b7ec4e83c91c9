import { FOLLOW_LIMIT } from '@gyd/domain/api/routes';
import { parseFlightId } from '@gyd/domain/flights/id';
import { followEndsAt } from '@gyd/domain/flights/relevance';
import { bakuMidnight, DAY, toIso } from '@gyd/domain/time';
import { currentTime } from '../../stores/clock';
import { useFlights } from '../../stores/flights';
import { followedIds, removeFollows, useFollows } from '../../stores/follows';
import { currentWords } from '../../stores/settings';
import { showToast } from '../../stores/toasts';
import { askForAlerts } from './registration';

/** With no record of the flight, the end of its day stands in for its time. */
function endOfFollow(id: string): number {
  const flight = useFlights.getState().flights.get(id)?.flight;
  const date = parseFlightId(id)?.date;
  return flight ? followEndsAt(flight) : date ? bakuMidnight(date) + 2 * DAY : 0;
}

/** Saves the follow first, so that nothing about permission or the network can lose it. */
export async function follow(flightId: string): Promise<void> {
  const { t } = currentWords();
  const ids = followedIds();
  if (ids.includes(flightId)) return;
  if (ids.length >= FOLLOW_LIMIT) return showToast({ text: t('follows.limit', { limit: FOLLOW_LIMIT }) });
  if (endOfFollow(flightId) <= currentTime()) return showToast({ text: t('follows.ended') });
  const added = { flightId, addedAt: toIso(currentTime()), serverRegistered: false, liveActivityId: null };
  useFollows.setState(({ follows }) => ({ follows: [...follows, added] }));
  if (ids.length === 0) await askForAlerts();
}

export const unfollow = (flightId: string): void => removeFollows([flightId]);

export function unfollowWithUndo(flightId: string): void {
  const { t } = currentWords();
  unfollow(flightId);
  showToast({
    text: t('follows.unfollowed', { number: parseFlightId(flightId)?.number ?? flightId }),
    action: { label: t('follows.undo'), run: () => void follow(flightId) },
  });
}

export const endOldFollows = (): void => removeFollows(followedIds().filter((id) => endOfFollow(id) <= currentTime()));
