import { create } from 'zustand';
import type { Failure } from '../services/api/transport';

interface Connection {
  /** How the last request went, by board key or flight id. */
  failures: Record<string, Failure | undefined>;
}

export const useConnection = create<Connection>(() => ({ failures: {} }));

export function noteOutcome(key: string, failure: Failure | undefined): void {
  const { failures } = useConnection.getState();
  if (failures[key] !== failure) useConnection.setState({ failures: { ...failures, [key]: failure } });
}
