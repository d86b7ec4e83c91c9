import { create } from 'zustand';
import type { Failure } from '../services/api/transport';
import type { Permission } from '../services/push/pushService';

interface Connection {
  /** How the last request went, by board key or flight id. */
  failures: Record<string, Failure | undefined>;
  /** Null until the system has told. */
  permission: Permission | null;
  /** The last try at registering for alerts failed. */
  registrationFailed: boolean;
}

export const useConnection = create<Connection>(() => ({ failures: {}, permission: null, registrationFailed: false }));

export function noteOutcome(key: string, failure: Failure | undefined): void {
  const { failures } = useConnection.getState();
  if (failures[key] !== failure) useConnection.setState({ failures: { ...failures, [key]: failure } });
}
