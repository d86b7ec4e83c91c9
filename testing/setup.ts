import fc from 'fast-check';
import { afterEach } from 'vitest';
import { cleanUp } from './scratch';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20250601), numRuns: 200 });
afterEach(cleanUp);
