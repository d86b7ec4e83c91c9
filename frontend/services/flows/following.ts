import { FOLLOW_LIMIT } from '@gyd/domain/api/routes';
import { parseFlightId } from '@gyd/domain/flights/id';
import { followEndsAt } from '@gyd/domain/flights/relevance';
import { bakuDate, bakuMidnight, DAY, toIso } from '@gyd/domain/time';
import { boardKey, boardsAround, keep, useFlights, watchFlight } from '../../stores/flights';
import { followedIds, removeFollows, useFollows } from '../../stores/follows';
import { currentWords } from '../../stores/settings';
import { showToast } from '../../stores/toasts';
import { askForAlerts } from './registration';

/** With no record of the flight, the end of its day stands in for its time. */
function hasEnded(id: string, now: number): boolean {
  const flight = useFlights.getState().watched[id]?.flight;
  const date = parseFlightId(id)?.date;
  return (flight ? followEndsAt(flight) : date ? bakuMidnight(date) + 2 * DAY : 0) <= now;
}

/** Saves the follow first, so that nothing about permission or the network can lose it. */
export async function follow(flightId: string): Promise<void> {
  const { t } = currentWords();
  const ids = followedIds();
  if (ids.includes(flightId)) return;
  if (ids.length >= FOLLOW_LIMIT) return showToast({ text: t('follows.limit', { limit: FOLLOW_LIMIT }) });
  watchFlight(flightId);
  if (hasEnded(flightId, Date.now())) return showToast({ text: t('follows.ended') });
  const added = { flightId, addedAt: toIso(Date.now()), serverRegistered: false, liveActivityId: null };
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

/** Ends the follows that are a day past their flight, and drops the boards that are out of the three days. */
export function dropExpired(): void {
  const now = Date.now();
  removeFollows(followedIds().filter((id) => hasEnded(id, now)));
  const current = boardsAround(bakuDate(now)).map(({ date, direction }) => boardKey(date, direction));
  const { boards } = useFlights.getState();
  if (Object.keys(boards).some((key) => !current.includes(key)))
    useFlights.setState({ boards: keep(boards, (key) => current.includes(key)) });
}
