import { expect, test } from 'vitest';
import { airportByCode } from './airports';

test.each([
  ['SKD', { lat: 39.7, lon: 66.99, icao: 'UTSS', city: 'Samarkand' }],
  ['GYD', { lat: 40.47, lon: 50.05, icao: 'UBBB', city: 'Baku' }],
  ['MOW', { city: 'Moscow' }],
  ['SCL', { lat: expect.closeTo(-33.4, 1), lon: expect.closeTo(-70.8, 1), icao: 'SCEL' }],
])('%s', (code, airport) => expect(airportByCode(code)).toMatchObject(airport));

test.each(['XYZ', '', 'SK', 'UTSS', 'SKD\tUTSS'])('"%s" is no airport', (code) =>
  expect(airportByCode(code)).toBeUndefined(),
);
