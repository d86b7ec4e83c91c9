import { parseFlightId } from '@gyd/domain/flights/id';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { refreshFlight } from '../services/flows/refresh';
import { useConnection } from '../stores/connection';
import { dataStateOf } from '../stores/dataState';
import { findOnBoards, useFlights, watchFlight } from '../stores/flights';
import { useKeepFresh } from './useKeepFresh';

/** The flight that the route names: from the cache at once, and kept fresh while in view. */
export function useFlight() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isValid = parseFlightId(id) !== null;
  const held = useFlights(({ watched }) => (isValid ? watched[id] : undefined));
  const boards = useFlights((state) => (held ? null : state.boards));
  const failure = useConnection(({ failures }) => failures[id]);
  const refresh = useCallback(async () => {
    if (!isValid) return true;
    watchFlight(id);
    return refreshFlight(id);
  }, [id, isValid]);
  useKeepFresh(refresh);
  const watched = useMemo(() => (boards ? findOnBoards(boards, id) : held), [boards, held, id]);
  const dataState = dataStateOf(watched, isValid ? failure : 'missing');
  return { flight: watched?.flight, history: watched?.history ?? null, dataState, refresh };
}
