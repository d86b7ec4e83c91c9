import { idOf, row } from '../flights';
import { forkBackend } from './backend';
import { startHandset } from './handset';
import { load } from './modules';
import type { Platform } from './notificationCentre';

declare const beforeAll: (run: () => unknown) => void;
declare const afterEach: typeof beforeAll;
declare const afterAll: typeof beforeAll;

export const FLIGHT_ID = idOf('J2 075');
export const FLIGHT_LINK = `bakuflights://flight/${encodeURIComponent(FLIGHT_ID)}`;
const ROWS = [row('J2 075', { terminal: 'T1', gate: 'A5' }), row('J2 9', { terminal: 'T2' })];

/** Call it at the top of a Jest file. Gives the function that makes each test's phone and backend. */
export function handsets() {
  let backend: ReturnType<typeof forkBackend>;
  let phone: Awaited<ReturnType<typeof startHandset>> | undefined;
  const platform = load<{ Platform: { OS: Platform } }>('react-native').Platform.OS;
  beforeAll(() => (backend = forkBackend()));
  afterEach(() => phone?.quit());
  afterAll(() => backend.stop());
  return async (env?: Record<string, string>) => (phone = await startHandset(platform, backend, ROWS, env));
}
