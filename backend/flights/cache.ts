import { createHash } from 'node:crypto';
import { oneAtATime } from '@gyd/domain/oneAtATime';
import { deepEqual } from 'fast-equals';
import { ApiError } from '../core/errors';
import type { Database } from '../core/tables';
import { loadFlights, loadStatuses } from './queries';
import type { AirportState, SourceStatus, StoredFlight } from './state';

/** The committed flights of the configured source, held in memory. Each change makes a new `state` object. */
export class FlightCache {
  /** Null until this source has been read well once. */
  state: AirportState | null = null;
  readonly feed: string;
  private readonly listeners: (() => void)[] = [];

  constructor(
    private readonly db: Database,
    feedSetting: string,
  ) {
    this.feed = createHash('sha256').update(feedSetting).digest('hex').slice(0, 16);
  }

  get stateToServe(): AirportState {
    if (!this.state) throw new ApiError(503, 'source_unavailable', 'The flight source has not been read yet.');
    return this.state;
  }

  show(state: AirportState): void {
    const isNews = state.status.revision !== this.state?.status.revision;
    this.state = state;
    if (isNews) for (const listener of this.listeners) listener();
  }

  onRevision(listener: () => void): void {
    this.listeners.push(listener);
  }

  /** The flight with this id, or the one into which a twin with this id was merged. */
  find(id: string): StoredFlight | undefined {
    const flights = this.state?.flights;
    return flights && (flights.get(id) ?? byFormerId(flights).get(id));
  }

  /** Catches up with what an earlier run, or the instance that polls, has committed. */
  readonly reload = oneAtATime(async () => {
    const held = this.state;
    const status = (await loadStatuses(this.db)).find(({ feed }) => feed === this.feed);
    if (!status || status.revision < (held?.status.revision ?? 0) || deepEqual(status, held?.status)) return;
    const state = await this.withFlights(status);
    if (this.state === held) this.show(state);
  });

  /** A stored status with the flights that go with it. */
  async withFlights(status: SourceStatus): Promise<AirportState> {
    const held = this.state;
    const isCurrent = held?.status.scope === status.scope && held.status.revision === status.revision;
    return { status, flights: isCurrent ? held.flights : await loadFlights(this.db, status.scope) };
  }
}

const formerIdIndexes = new WeakMap<AirportState['flights'], Map<string, StoredFlight>>();

function byFormerId(flights: AirportState['flights']) {
  const index =
    formerIdIndexes.get(flights) ??
    new Map([...flights.values()].flatMap((stored) => stored.formerIds.map((id) => [id, stored] as const)));
  formerIdIndexes.set(flights, index);
  return index;
}
