import type { FlightGlance } from '@gyd/domain/glance/card';
import type { Glance } from '@gyd/domain/glance/glance';
import type { Unsubscribe } from '../services/signal';

export interface LiveActivity {
  id: string;
  /** Updates it, or ends it if the flight is over. */
  show(glance: FlightGlance): Promise<void>;
  /** Takes it off the Lock Screen at once. */
  remove(): Promise<void>;
  /** Its own push token, with our prefix. Null until the system has issued one. */
  getToken(): Promise<string | null>;
}

export interface LiveActivities {
  /** Leaves out those that have ended or that the user has dismissed. */
  running(): LiveActivity[];
  /** Gives the new activity's id, or null when the system refuses. */
  start(glance: FlightGlance): string | null;
  onTokenChange(handler: () => void): Unsubscribe;
}

export interface Widgets {
  show(timeline: Glance['timeline']): void | Promise<void>;
  /** Only iOS has them. */
  activities?: LiveActivities;
}
