import { parseFlightId } from '@gyd/domain/flights/id';
import { MINUTE } from '@gyd/domain/time';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { loadFlight, loadHistory } from '../services/flows/refresh';
import { type DataState, useDataState } from '../stores/dataState';
import { isRevised, keyOfFlight, useFlights } from '../stores/flights';
import { markOpen, useOpenFlights } from '../stores/openFlights';
import { useKeepFresh } from './useKeepFresh';

const NO_SUCH_FLIGHT: DataState = { fetchedAt: undefined, failure: 'missing', stamp: undefined };
/** The history is loaded again whenever the flight changes, so this only catches a change that was undone unseen. */
const HISTORY_EVERY = 10 * MINUTE;

/** The flight that the route names: from the store at once, and kept fresh while it is open. */
export function useFlight() {
  const { id: linked } = useLocalSearchParams<{ id: string }>();
  const id = useOpenFlights(({ mergedInto }) => (parseFlightId(linked) ? (mergedInto[linked] ?? linked) : ''));
  const flight = useFlights(({ flights }) => flights.get(id)?.flight);
  const history = useFlights(({ flights }) => flights.get(id)?.history ?? null);
  const dataState = useDataState([useFlights((state) => keyOfFlight(state, id))]);
  const isCurrent = useFlights((state) => isRevised(state, id));
  const refresh = useCallback(
    async () => !id || (flight && isCurrent ? loadHistory(id) : loadFlight(id)),
    [id, flight, isCurrent],
  );
  useKeepFresh(refresh, HISTORY_EVERY);
  useEffect(() => (id ? markOpen(id) : undefined), [id]);
  return { flight, history, dataState: id ? dataState : NO_SUCH_FLIGHT, refresh };
}
