import type { Failure } from '../services/api/transport';
import type { Received } from './flights';

/** How far the flights on a screen can be trusted. Screens read `fetchedAt` and `failure`, and pass the rest on. */
export interface DataState {
  /** When the source was last read for them; undefined while the device has none. */
  fetchedAt: string | undefined;
  failure: Failure | undefined;
  received: Received | undefined;
}

export const dataStateOf = (received: Received | undefined, failure: Failure | undefined): DataState => ({
  fetchedAt: received?.freshness.fetchedAt,
  failure,
  received,
});
