import type { Stamp } from '@gyd/domain/api/freshness';
import { MINUTE } from '@gyd/domain/time';
import { useMemo } from 'react';
import type { Failure } from '../services/api/transport';
import { useClock } from './clock';
import { useConnection } from './connection';
import { stampOf, useFlights } from './flights';

/** How far the flights on a screen can be trusted. Screens read `fetchedAt` and `failure`, and pass the rest on. */
export interface DataState {
  /** When the source was last read for them; undefined while the device has none. */
  fetchedAt: string | undefined;
  failure: Failure | undefined;
  stamp: Stamp | undefined;
}

/** The one judge of staleness: why flights cannot be called live, or null when they can. */
export function doubtAbout({ stamp, failure }: Omit<DataState, 'fetchedAt'>, now: number) {
  if (failure === 'offline') return 'offline';
  if (failure || (stamp && stamp.staleAt <= stamp.servedAt)) return 'error';
  // A reply from the future means that the clock was set back, so its age is unknown.
  return !stamp || now >= stamp.staleAt || now < stamp.servedAt - MINUTE ? 'updating' : null;
}

export const useDoubt = (state: DataState) => useClock(({ now }) => doubtAbout(state, now));

/** The state of the worst of these boards and flights. */
export function useDataState(keys: string[]): DataState {
  const stamp = useFlights(
    (state) => keys.flatMap((key) => stampOf(state, key) ?? []).sort((a, b) => a.staleAt - b.staleAt)[0],
  );
  const failure = useConnection(({ failures }) => keys.map((key) => failures[key]).find(Boolean));
  return useMemo(() => ({ fetchedAt: stamp?.fetchedAt, failure, stamp }), [stamp, failure]);
}
