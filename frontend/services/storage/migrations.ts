import { NO_REVISION } from '../../stores/flights';

interface FirstCache {
  freshness: object;
  receivedAt: number;
}

/** Each turns a record of one version into the next, starting from version 1. What is stored is not yet checked. */
const MIGRATIONS: ((name: string, data: unknown) => unknown)[] = [
  function stampCachedFlights(name, data) {
    if (!/^(board|flight)\//.test(name)) return data;
    const { freshness, receivedAt, ...content } = data as FirstCache;
    return { ...content, copy: name, stamp: { ...freshness, revision: NO_REVISION, servedAt: receivedAt } };
  },
];

export const VERSION = MIGRATIONS.length + 1;

export const migrate = (name: string, version: number, stored: unknown): unknown =>
  MIGRATIONS.slice(version - 1).reduce((data, step) => step(name, data), stored);
