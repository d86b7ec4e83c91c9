import { toMs } from '@gyd/domain/time';
import { useConnection } from '../stores/connection';
import { dataStateOf } from '../stores/dataState';
import { useFlights } from '../stores/flights';
import { useFollows } from '../stores/follows';

/** The followed flights, and the ids of those of which the device knows nothing yet. */
export function useFollowed() {
  const ids = useFollows(({ follows }) => follows).map(({ flightId }) => flightId);
  const watched = useFlights((state) => state.watched);
  const failure = useConnection(({ failures }) => ids.map((id) => watched[id] && failures[id]).find(Boolean));
  const known = ids.flatMap((id) => watched[id] ?? []);
  const oldest = [...known].sort((a, b) => toMs(a.freshness.fetchedAt) - toMs(b.freshness.fetchedAt))[0];
  return {
    flights: known.map(({ flight }) => flight),
    unknownIds: ids.filter((id) => !watched[id]),
    dataState: dataStateOf(oldest, failure),
  };
}
