import { createHash } from 'node:crypto';
import type { Database, Scope } from '../core/tables';
import { latestReading, loadFlights, readingOf } from './queries';
import type { AirportState, Reading } from './state';

/** The committed flights of the configured source, held in memory. Each change makes a new `state` object. */
export class Airport {
  /** Null until this source has been read well once. */
  state: AirportState | null = null;
  readonly feed: string;

  constructor(
    private readonly db: Database,
    feedSetting: string,
  ) {
    this.feed = createHash('sha256').update(feedSetting).digest('hex').slice(0, 16);
  }

  show(reading: Reading, flights: AirportState['flights']): void {
    this.state = { reading, flights };
  }

  /** A scope as the database has it now. */
  async stateOf(scope: Scope): Promise<AirportState | null> {
    return this.withFlights(await readingOf(this.db, scope));
  }

  /** Catches up with what an earlier run, or the instance that polls, has committed. */
  async reload(): Promise<void> {
    const reading = await latestReading(this.db, this.feed);
    const shown = this.state?.reading;
    if (reading?.polledAt !== shown?.polledAt || reading?.revision !== shown?.revision)
      this.state = await this.withFlights(reading);
  }

  private async withFlights(reading: Reading | undefined): Promise<AirportState | null> {
    if (!reading) return null;
    const held = this.state;
    const isCurrent = held?.reading.scope === reading.scope && held.reading.revision === reading.revision;
    return { reading, flights: isCurrent ? held.flights : await loadFlights(this.db, reading.scope) };
  }
}
