import { useShallow } from 'zustand/react/shallow';
import { useDataState } from '../stores/dataState';
import { keyOfFlight, useFlights } from '../stores/flights';
import { useFollows } from '../stores/follows';

/** The followed flights, and the ids of those of which the device knows nothing yet. */
export function useFollowed() {
  const ids = useFollows(({ follows }) => follows).map(({ flightId }) => flightId);
  const flights = useFlights(useShallow((state) => ids.flatMap((id) => state.flights.get(id)?.flight ?? [])));
  const keys = useFlights(useShallow((state) => flights.map(({ id }) => keyOfFlight(state, id))));
  return {
    flights,
    unknownIds: ids.filter((id) => !flights.some((flight) => flight.id === id)),
    dataState: useDataState(keys),
  };
}
