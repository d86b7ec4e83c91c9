import { HOME, placeByCode } from '@gyd/domain/reference/places';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawRoute } from './geometry';

const [WIDTH, HEIGHT] = [358, 214];
const off = fc.double({ min: -8, max: 8, noNaN: true });

test('both ends and the aircraft are in view, however far it is off its route', () =>
  fc.assert(
    fc.property(fc.constantFrom('GNJ', 'TBS', 'IST', 'LHR'), off, off, (code, north, east) => {
      const position = { lat: HOME.lat + north, lon: HOME.lon + east };
      const { ends, aircraft } = drawRoute(placeByCode(code), HOME, position, WIDTH, HEIGHT);
      const margins = [...ends, aircraft].flatMap(({ x, y }) => [x, y, WIDTH - x, HEIGHT - y]);
      expect(Math.min(...margins)).toBeGreaterThan(40);
    }),
    { seed: 1, numRuns: 30 },
  ));
